import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { callFunction, getOutcome } from '../../../test/support/functionCalls';
import { purgeAccountDeletions } from './accountDeletions';

const HOUR_MS = 60 * 60 * 1000;

let clock;
let server;
let account;

beforeEach(async () => {
  clock = createFakeClock(10 * HOUR_MS);
  server = createFakeServer({ clock });
  account = server.createAccount({});
  await callFunction(server, account, 'deleteAccount');
});

test.each([
  ['before', 9 * HOUR_MS, 'accountDeleted'],
  ['after', 11 * HOUR_MS, 'accepted'],
])(
  'createLibrary with a sign-in from %s the deletion',
  async (_, signedInAtMs, expectedOutcome) => {
    const request = { libraryId: server.generateId(), name: 'Hall', address: '', seatCount: 1 };

    const response = await callFunction(
      server,
      { ...account, signedInAtMs },
      'createLibrary',
      request,
    );

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test.each([
  [2, 1],
  [24, 0],
])('after %d hours, the purge leaves %d documents', async (hourCount, expectedCount) => {
  jest.spyOn(clock, 'getNowMs').mockReturnValue((10 + hourCount) * HOUR_MS);

  await purgeAccountDeletions(server);

  expect(server.database.listAllDocuments()).toHaveLength(expectedCount);
});
