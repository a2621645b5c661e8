import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { callFunction, getOutcome } from '../../../test/support/functionCalls';
import { seedLibrary } from '../../../test/support/seedLibrary';
import { buildPlan } from '../../../test/support/mutationBuilders';

let server;
let library;

beforeEach(async () => {
  server = createFakeServer();
  library = await seedLibrary(server, { name: 'North Hall', seatCount: 3, plan: null });
});

function createLibrary(fields) {
  const { libraryId, owner } = library;
  const request = { libraryId, name: 'North Hall', address: '12 Station Road', seatCount: 3 };
  return callFunction(server, owner, 'createLibrary', { ...request, ...fields });
}

test("a new library has its creator's language and name", async () => {
  const libraryId = server.generateId();

  await createLibrary({ libraryId, studentLanguage: 'hi', ownerName: 'मीरा' });

  expect(server.database.peekDocument(`libraries/${libraryId}`)).toMatchObject({
    studentLanguage: 'hi',
    staffNames: { [library.owner.userId]: 'मीरा' },
  });
});

describe('a repeated call', () => {
  test('applies an edited name', async () => {
    const { member } = await createLibrary({ name: 'South Hall' });

    expect(member.libraryName).toBe('South Hall');
    expect((await library.fetchLibrary()).name).toBe('South Hall');
  });

  test.each([
    [2, ['S1', 'S2']],
    [4, ['S1', 'S2', 'S3', 'S4']],
  ])('applies a seatCount of %d', async (seatCount, expectedLabels) => {
    await createLibrary({ seatCount });

    const seats = await library.listRecords('seats');
    expect(seats.map((seat) => seat.label).sort()).toEqual(expectedLabels);
  });

  test('does not edit a library that is in use', async () => {
    await library.runMutations([buildPlan()]);

    expect(getOutcome(await createLibrary({ seatCount: 1 }))).toBe('libraryInUse');
  });
});
