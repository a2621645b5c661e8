import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { requireIndex } from '../../../dev/fakes/fakeServer/queryIndexes';
import { createEnvelope } from '../../../dev/serverCalls';
import { listEveryMutation } from '../../../test/support/everyMutation';
import { getOutcome, sendEnvelopes } from '../../../test/support/functionCalls';
import { buildPlan } from '../../../test/support/mutationBuilders';
import { seedLibrary } from '../../../test/support/seedLibrary';

let server;
let library;

beforeEach(async () => {
  server = createFakeServer({ clock: createFakeClock(Date.parse('2027-01-10T12:00:00Z')) });
  library = await seedLibrary(server);
});

function buildEnvelope(fields = {}) {
  return { ...createEnvelope(server, buildPlan()), ...fields };
}

async function sendBatch(envelopes) {
  const { results, stopReason } = await sendEnvelopes(library, envelopes);
  return { outcomes: results.map(getOutcome), stopReason };
}

it('stops at the first exception and returns the results so far', async () => {
  const runTransaction = server.database.runTransaction.bind(server.database);
  jest
    .spyOn(server.database, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('unavailable'));

  const batch = await sendBatch([buildEnvelope(), buildEnvelope(), buildEnvelope()]);

  expect(batch).toEqual({ outcomes: ['accepted'], stopReason: 'serverError' });
  expect(await library.listRecords('plans')).toHaveLength(2);
  expect(server.reportedErrors).toHaveLength(1);
});

it('stops at an unsupported protocolVersion, whatever the rest of its envelope', async () => {
  const batch = await sendBatch([buildEnvelope(), { protocolVersion: 2 }, buildEnvelope()]);

  expect(batch).toEqual({ outcomes: ['accepted'], stopReason: 'unsupportedProtocol' });
});

it.each([
  ['2026-12-01', 'accepted'],
  ['2027-01-11', 'accepted'],
  ['2027-01-12', 'clockAhead'],
])('on 10 Jan, a device date of %s gives %s', async (localDate, expectedOutcome) => {
  expect((await sendBatch([buildEnvelope({ localDate })])).outcomes).toEqual([expectedOutcome]);
});

it('reads the same number of documents for an admission, whatever the history', async () => {
  async function countAdmissionReads(seatLabel) {
    const readCount = server.database.readCount;
    await library.admitStudent({ seatLabel, paidPaise: 100_00 });
    return server.database.readCount - readCount;
  }
  const emptyReadCount = await countAdmissionReads('S1');
  for (let year = 2001; year <= 2026; year += 1) {
    await library.admitStudent({ seatLabel: 'S2', startDate: `${year}-01-01` });
  }

  expect([emptyReadCount, await countAdmissionReads('S2')]).toEqual([13, 13]);
});

describe('firestore.indexes.json', () => {
  // The fake database throws for a query that production would refuse.
  it('covers the queries of every mutation type', async () => {
    const envelopes = listEveryMutation(library).map((mutation) =>
      createEnvelope(server, mutation),
    );

    const batch = await sendBatch(envelopes);

    expect(server.reportedErrors).toEqual([]);
    expect(batch.outcomes).toEqual(envelopes.map(() => 'accepted'));
  });

  it.each([
    { collectionPath: 'students', isCollectionGroup: true },
    { collectionPath: 'libraries/a/students', orderBy: { fields: ['name'], direction: 'asc' } },
  ])('is found to lack an index for %j with a filter', (query) => {
    const filters = [{ field: 'mobile', operator: '==', value: '9123400001' }];

    expect(() => requireIndex({ ...query, filters })).toThrow('firestore.indexes.json has no');
  });
});
