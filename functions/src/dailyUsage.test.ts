import { createEnvelope } from '../../dev/serverCalls';
import { callFunction, getOutcome, sendEnvelopes } from '../../test/support/functionCalls';
import { buildExpense } from '../../test/support/mutationBuilders';
import { advanceTime, seedSyncLibrary, startPhone } from '../../test/support/SyncPhone';

let library;
let server;

beforeEach(async () => {
  library = await seedSyncLibrary();
  server = library.server;
});

function setUsage(
  { userId },
  counts,
  utcDate = new Date(server.getNowMs()).toISOString().slice(0, 10),
) {
  server.database.writeDocuments([[`dailyUsage/${userId}`, { utcDate, counts }]]);
}

function buildEnvelopes(envelopeCount) {
  return Array.from({ length: envelopeCount }, () => createEnvelope(server, buildExpense()));
}

async function createLibrary() {
  const request = { libraryId: server.generateId(), name: 'Hall', address: '', seatCount: 1 };
  const response = await callFunction(server, library.owner, 'createLibrary', request);
  return { libraryId: request.libraryId, outcome: getOutcome(response) };
}

describe('a manager with one mutation left for the day', () => {
  let manager;

  beforeEach(async () => {
    manager = await library.addManager(['expenses']);
    setUsage(manager, { managerMutationCount: 2999 });
  });

  test('gets no result for the second', async () => {
    expect(await sendEnvelopes(library, buildEnvelopes(2), manager)).toMatchObject({
      results: [{ isAccepted: true }],
      stopReason: 'dailyLimitReached',
    });
  });

  test('still gets the stored result of one that is sent again', async () => {
    const envelopes = buildEnvelopes(1);
    await sendEnvelopes(library, envelopes, manager);

    expect(await sendEnvelopes(library, envelopes, manager)).toMatchObject({
      results: [{ isAccepted: true }],
      stopReason: null,
    });
  });
});

test('an owner can save after three imports of 5,000 rows', async () => {
  setUsage(library.owner, { ownerMutationCount: 15_000 });

  expect((await sendEnvelopes(library, buildEnvelopes(2))).results).toHaveLength(2);
});

test('a phone keeps an entry beyond the limit, and sends it once on the next day', async () => {
  const phone = await startPhone(library);
  setUsage(library.owner, { ownerMutationCount: 25_000 });
  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(120_000);
  expect(phone.queue).toMatchObject({ sendStatus: 'dailyLimitReached', rejectedEntries: [] });

  setUsage(library.owner, { ownerMutationCount: 25_000 }, '2000-01-01');
  await advanceTime(30_000);

  expect(phone.queue).toMatchObject({ sendStatus: 'idle', pendingEntries: [] });
  expect(await library.listRecords('expenses')).toHaveLength(1);
});

test('deleting a library does not restore the limit of creations', async () => {
  setUsage(library.owner, { libraryCreationCount: 29 });
  const { libraryId } = await createLibrary();
  await callFunction(server, library.owner, 'deleteLibrary', { libraryId, confirmedName: 'Hall' });

  expect((await createLibrary()).outcome).toBe('dailyLimitReached');
});

test.each([
  ['updateManager', 'dailyLimitReached'],
  ['revokeManager', 'accepted'],
])('beyond the limit of calls, %s is %s', async (name, expectedOutcome) => {
  const { userId } = await library.addManager([]);
  setUsage(library.owner, { callCount: 300 });

  const response = await callFunction(server, library.owner, name, {
    libraryId: library.libraryId,
    userId,
  });

  expect(getOutcome(response)).toBe(expectedOutcome);
});
