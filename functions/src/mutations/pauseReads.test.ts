import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { buildSeats } from '../../../test/support/mutationBuilders';
import { listPauseMutations } from '../../../test/support/mutations/pauseMutations';
import { buildLockers } from '../../../test/support/pauseActions';
import { seedLibrary } from '../../../test/support/seedLibrary';

const STUDENT_TYPES = [
  'pauseMembership',
  'endPause',
  'addClosureDays',
  'changePlan',
  'giveLocker',
  'returnLocker',
];

/** The documents that each type reads, beside `otherCount` other students, seats and lockers. */
async function countReadsByType(otherCount: number) {
  const server = createFakeServer();
  const labels = Array.from({ length: otherCount }, (_, index) => `B${index}`);
  const library = await seedLibrary(server, {
    mutations: [buildSeats(labels), buildLockers(labels)],
  });
  for (const seatLabel of labels) await library.admitStudent({ seatLabel, paidPaise: 100_00 });
  const readCounts = {};
  for (const mutation of listPauseMutations(library)) {
    const previousCount = server.database.readCount;
    await library.runMutations([mutation]);
    readCounts[mutation.type] = server.database.readCount - previousCount;
  }
  return STUDENT_TYPES.map((type) => [type, readCounts[type]]);
}

test('pauses, changes of plan and locker loans read no more in a larger library', async () => {
  expect(await countReadsByType(40)).toEqual(await countReadsByType(1));
});
