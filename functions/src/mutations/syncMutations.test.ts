import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { requireIndex } from '../../../dev/fakes/fakeServer/queryIndexes';
import { createEnvelope } from '../../../dev/serverCalls';
import { MUTATIONS } from '../../../src/domain';
import { listEveryMutation } from '../../../test/support/everyMutation';
import { getOutcome, sendEnvelopes, sendInRequests } from '../../../test/support/functionCalls';
import {
  buildExpense,
  buildPayment,
  buildPlan,
  buildRefund,
  buildSeats,
} from '../../../test/support/mutationBuilders';
import { SeededLibrary, seedLibrary } from '../../../test/support/seedLibrary';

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

test('stops at the first failed query, and commits the mutations before it', async () => {
  jest.spyOn(server.database, 'queryDocuments').mockRejectedValue(new Error('unavailable'));
  // Of these, only addPlan runs a query.
  const mutations = [buildExpense(), buildPlan(), buildExpense()];

  const batch = await sendBatch(mutations.map((mutation) => createEnvelope(server, mutation)));

  jest.restoreAllMocks();
  expect(batch).toEqual({ outcomes: ['accepted'], stopReason: 'serverError' });
  expect(await library.listRecords('expenses')).toHaveLength(1);
  expect(server.reportedErrors).toHaveLength(1);
});

test('stores no result for a mutation whose record cannot be read, so a retry saves it', async () => {
  const envelope = createEnvelope(server, buildExpense());
  const getDocument = server.database.getDocument.bind(server.database);
  jest
    .spyOn(server.database, 'getDocument')
    .mockImplementation((path) =>
      path.includes('/expenses/') ? Promise.reject(new Error('unavailable')) : getDocument(path),
    );

  const failedBatch = await sendBatch([envelope]);
  jest.restoreAllMocks();

  expect(failedBatch).toEqual({ outcomes: [], stopReason: 'serverError' });
  expect((await sendBatch([envelope])).outcomes).toEqual(['accepted']);
});

describe('a mutator that throws', () => {
  beforeEach(() => {
    jest.spyOn(MUTATIONS.addExpense, 'applyMutation').mockRejectedValue(new TypeError('defect'));
  });

  afterEach(() => jest.restoreAllMocks());

  test('is rejected and reported, and the mutations after it are saved', async () => {
    const batch = await sendBatch([createEnvelope(server, buildExpense()), buildEnvelope()]);

    expect(batch).toEqual({ outcomes: ['serverDefect', 'accepted'], stopReason: null });
    expect(server.reportedErrors).toHaveLength(1);
  });

  test('stays rejected when a delayed copy arrives after the defect is fixed', async () => {
    const envelope = createEnvelope(server, buildExpense());
    await sendBatch([envelope]);
    jest.restoreAllMocks();

    const batch = await sendBatch([envelope, { ...envelope, mutationId: server.generateId() }]);

    expect(batch.outcomes).toEqual(['serverDefect', 'accepted']);
    expect(await library.listRecords('expenses')).toHaveLength(1);
  });

  test('is also rejected when its input schema is what throws', async () => {
    const throwingSchema = MUTATIONS.addExpense.inputSchema.refine(() => {
      throw new TypeError('defect');
    });
    jest.replaceProperty(MUTATIONS.addExpense, 'inputSchema', throwingSchema);

    const batch = await sendBatch([createEnvelope(server, buildExpense())]);

    expect(batch.outcomes).toEqual(['serverDefect']);
  });
});

test('returns no result when the transaction fails', async () => {
  jest.spyOn(server.database, 'runTransaction').mockRejectedValueOnce(new Error('aborted'));

  expect(await sendBatch([buildEnvelope()])).toEqual({ outcomes: [], stopReason: 'serverError' });
});

test('leaves the rest of a request unanswered once a transaction is large', async () => {
  const labels = Array.from({ length: 400 }, (_, index) => `A${index}`);

  const batch = await sendBatch([createEnvelope(server, buildSeats(labels)), buildEnvelope()]);

  expect(batch).toEqual({ outcomes: ['accepted'], stopReason: null });
});

describe('the activity entry of a rejected', () => {
  async function fetchRejectedDetails(mutation) {
    await sendBatch([createEnvelope(server, mutation)]);
    const entries = await server.database.queryDocuments({
      collectionPath: `libraries/${library.libraryId}/mutations`,
    });
    return entries.find((entry) => !entry.isAccepted).details;
  }

  test('payment holds its student, amount and mode, and not its note', async () => {
    const { studentId, invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
    const payment = buildPayment({ studentId, invoiceId, amountPaise: 300_00, note: 'From Asha' });

    expect(await fetchRejectedDetails(payment)).toEqual({
      studentId,
      rejectedPaymentId: payment.input.allocations[0].paymentId,
      paidPaise: 300_00,
      mode: 'cash',
    });
  });

  test('admission holds its payment, and no name or number', async () => {
    await library.admitStudent();
    const admission = library.buildAdmission({ paidPaise: 500_00, mode: 'upi' });

    expect(await fetchRejectedDetails(admission)).toEqual({
      studentId: admission.input.student.id,
      rejectedPaymentId: admission.input.payment.id,
      paidPaise: 500_00,
      mode: 'upi',
    });
  });

  test('refund holds its invoice, amount and mode', async () => {
    const { invoiceId } = await library.admitStudent();
    const refund = buildRefund({ invoiceId, amountPaise: 100_00 });

    expect(await fetchRejectedDetails(refund)).toEqual({
      rejectedPaymentId: refund.input.id,
      invoiceId,
      amountPaise: 100_00,
      mode: 'cash',
    });
  });
});

test('runs a mutation once when one request lists it twice', async () => {
  const envelope = buildEnvelope();

  const { results } = await sendEnvelopes(library, [envelope, envelope]);

  expect(results.map((result) => result.sequenceNumber)).toEqual([3, 3]);
});

test('runs only the new mutations of a request that was partly sent before', async () => {
  const sentEnvelope = buildEnvelope();
  await sendBatch([sentEnvelope]);

  const { results } = await sendEnvelopes(library, [sentEnvelope, buildEnvelope()]);

  expect(results.map((result) => result.sequenceNumber)).toEqual([3, 4]);
});

test('checks a mutation against those before it in the same request', async () => {
  const admissions = ['S1', 'S1', 'S2'].map((seatLabel) => library.buildAdmission({ seatLabel }));

  const { outcomes } = await sendBatch(
    admissions.map((mutation) => createEnvelope(server, mutation)),
  );

  expect(outcomes).toEqual(['accepted', 'seatConflict', 'accepted']);
  expect(await library.fetchLibrary()).toMatchObject({ sequenceNumber: 4, nextReceiptNo: 3 });
});

test('stores the same documents for full requests as for one request a mutation', async () => {
  const envelopes = listEveryMutation(library).map((mutation) => createEnvelope(server, mutation));
  const otherServer = createFakeServer({ clock: server });
  otherServer.database.writeDocuments(server.database.listAllDocuments());
  const otherLibrary = new SeededLibrary(otherServer, library.owner, library.libraryId);

  await sendInRequests(library, envelopes);
  for (const envelope of envelopes) await sendEnvelopes(otherLibrary, [envelope]);

  expect(new Map(server.database.listAllDocuments())).toEqual(
    new Map(otherServer.database.listAllDocuments()),
  );
});

test('stops at an unsupported protocolVersion, whatever the rest of its envelope', async () => {
  const batch = await sendBatch([buildEnvelope(), { protocolVersion: 1 }, buildEnvelope()]);

  expect(batch).toEqual({ outcomes: ['accepted'], stopReason: 'unsupportedProtocol' });
});

test.each([
  ['2026-12-01', 'accepted'],
  ['2027-01-11', 'accepted'],
  ['2027-01-12', 'clockAhead'],
])('on 10 Jan, a device date of %s gives %s', async (localDate, expectedOutcome) => {
  expect((await sendBatch([buildEnvelope({ localDate })])).outcomes).toEqual([expectedOutcome]);
});

test('reads the same number of documents for an admission, whatever the history', async () => {
  async function countAdmissionReads(seatLabel) {
    const readCount = server.database.readCount;
    await library.admitStudent({ seatLabel, paidPaise: 100_00 });
    return server.database.readCount - readCount;
  }
  const emptyReadCount = await countAdmissionReads('S1');
  for (let year = 2001; year <= 2026; year += 1) {
    await library.admitStudent({ seatLabel: 'S2', startDate: `${year}-01-01` });
  }

  expect([emptyReadCount, await countAdmissionReads('S2')]).toEqual([14, 14]);
});

describe('firestore.indexes.json', () => {
  // The fake database throws for a query that production would refuse.
  test('covers the queries of every mutation type', async () => {
    const envelopes = listEveryMutation(library).map((mutation) =>
      createEnvelope(server, mutation),
    );

    const results = await sendInRequests(library, envelopes);

    expect(server.reportedErrors).toEqual([]);
    expect(results.map(getOutcome)).toEqual(envelopes.map(() => 'accepted'));
  });

  test.each([
    { collectionPath: 'students', isCollectionGroup: true },
    { collectionPath: 'libraries/a/students', orderBy: { fields: ['name'], direction: 'asc' } },
  ])('is found to lack an index for %j with a filter', (query) => {
    const filters = [{ field: 'mobile', operator: '==', value: '9123400001' }];

    expect(() => requireIndex({ ...query, filters })).toThrow('firestore.indexes.json has no');
  });
});
