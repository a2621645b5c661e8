import { createFakeServer } from '../../../dev/fakes/fakeServer';
import {
  buildDeposit,
  listHeldMoneyMutations,
} from '../../../test/support/mutations/heldMoneyMutations';
import { seedLibrary } from '../../../test/support/seedLibrary';

/** The documents that a deposit and its return read, beside `otherCount` students with deposits. */
async function countReads(otherCount: number) {
  const server = createFakeServer();
  const library = await seedLibrary(server, { seatCount: otherCount + 1 });
  for (let index = 0; index < otherCount; index += 1) {
    const other = await library.admitStudent({ seatLabel: `S${index + 2}`, paidPaise: 800_00 });
    await library.runMutations([buildDeposit(other.studentId, library.today, 300_00)]);
  }
  const { studentId } = await library.admitStudent({ seatLabel: 'S1', paidPaise: 800_00 });
  const previousCount = server.database.readCount;
  await library.runMutations(listHeldMoneyMutations(studentId, library.today));
  return server.database.readCount - previousCount;
}

test('taking and returning a deposit reads no more in a larger library', async () => {
  expect(await countReads(40)).toBe(await countReads(1));
});
