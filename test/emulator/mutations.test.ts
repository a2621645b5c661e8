import { createEnvelope } from '../../dev/serverCalls';
import { MUTATIONS } from '../../src/domain';
import { REJECTED_PAYMENT_MUTATIONS } from '../../src/domain/rejectedPayments';
import { REVIEW_MUTATIONS, buildReviewMutations } from '../../src/domain/review';
import { listEveryMutation } from '../support/everyMutation';
import { getOutcome, sendEnvelopes, sendInRequests, sendMutation } from '../support/functionCalls';
import { buildExpense, buildPayment, buildPlan, buildVoid } from '../support/mutationBuilders';
import { listRejectedPaymentMutations } from '../support/mutations/rejectedPaymentMutations';
import { seedLibrary } from '../support/seedLibrary';
import { fetchLibraryDocuments, server } from './support/emulators';

async function listReceiptNumbers(library) {
  return (await library.listRecords('invoices')).map((invoice) => invoice.receiptNo).sort();
}

describe('one mutation of every type', () => {
  let library;
  let mutations;
  let results;

  beforeAll(async () => {
    library = await seedLibrary(server);
    mutations = listEveryMutation(library);
    const envelopes = mutations.map((mutation) => createEnvelope(server, mutation));
    results = await sendInRequests(library, envelopes);
  });

  test('is accepted', () => {
    const acceptedTypes = mutations
      .filter((_, index) => results[index]?.isAccepted)
      .map(({ type }) => type);

    expect(new Set(acceptedTypes)).toEqual(
      new Set(
        Object.keys(MUTATIONS).filter(
          (type) => !(type in { ...REJECTED_PAYMENT_MUTATIONS, ...REVIEW_MUTATIONS }),
        ),
      ),
    );
  });

  test('numbers receipts from the first number, without reusing a deleted one', async () => {
    expect(await listReceiptNumbers(library)).toEqual([101, 102, 103, 105, 106, 107, 109]);
  });

  test("leaves no student's name, number or note in the activity log", async () => {
    const { docs } = await server.firestore
      .collection(`libraries/${library.libraryId}/mutations`)
      .get();

    expect(docs).toHaveLength(mutations.length + 1);
    expect(JSON.stringify(docs.map((entry) => entry.data()))).not.toMatch(
      /Asha|Bela|Chand|Dhruv|91234000|Private/,
    );
  });

  test('leaves no trace of a deleted or an erased student', async () => {
    const documents = await fetchLibraryDocuments(library.libraryId);

    expect(JSON.stringify(documents)).not.toMatch(/Chand|9123400003|Dhruv|9123400004/);
  });
});

test('a rejected payment, refund and expense are recorded', async () => {
  const library = await seedLibrary(server);
  const envelopes = listRejectedPaymentMutations(library).map((mutation) =>
    createEnvelope(server, mutation),
  );

  await sendEnvelopes(library, envelopes);

  const records = await library.listRecords('rejectedPayments');
  expect(records.sort((first, second) => first.amountPaise - second.amountPaise)).toMatchObject([
    { kind: 'refund', recordedPaise: 100_00 },
    { kind: 'expense', recordedPaise: 500_00 },
    { amountPaise: 900_00, recordedPaise: 800_00, resolution: null },
  ]);
});

test("a manager's void reaches the owner, who ticks it off", async () => {
  const library = await seedLibrary(server);
  const { paymentId } = await library.admitStudent({ paidPaise: 500_00 });
  await library.runMutations([buildVoid(paymentId)], { user: await library.addManager(['fees']) });
  const [{ id }] = await library.listRecords('reviewItems');

  await library.runMutations(buildReviewMutations([id], true));

  expect(await library.listRecords('reviewItems')).toMatchObject([
    { findings: [{ kind: 'void' }], reviewedOn: library.today },
  ]);
});

test("stamps one sequenceNumber on a mutation's records and collections", async () => {
  const library = await seedLibrary(server);

  await library.admitStudent({ paidPaise: 500_00 });

  expect(await library.listRecords('payments')).toMatchObject([
    { sequenceNumber: 3, recordedBy: library.owner.userId },
  ]);
  expect(await library.fetchLibrary()).toMatchObject({
    sequenceNumber: 3,
    collectionSequenceNumbers: {
      seats: 1,
      plans: 2,
      students: 3,
      memberships: 3,
      invoices: 3,
      payments: 3,
      expenses: 0,
    },
  });
});

describe('a resent payment', () => {
  let library;
  let manager;
  let envelope;
  let firstResponse;

  beforeEach(async () => {
    library = await seedLibrary(server);
    manager = await library.addManager(['fees']);
    const ids = await library.admitStudent();
    envelope = createEnvelope(
      server,
      buildPayment({ ...ids, amountPaise: 300_00, paidOn: library.today }),
    );
    firstResponse = await sendEnvelopes(library, [envelope], manager);
  });

  test('is recorded once', async () => {
    expect(await sendEnvelopes(library, [envelope], manager)).toEqual(firstResponse);
    expect(await library.listRecords('invoices')).toMatchObject([{ paidPaise: 300_00 }]);
  });

  test('is still reported as saved after a revocation', async () => {
    await library.revokeManager(manager);

    const { results } = await sendEnvelopes(library, [envelope], manager);

    expect(results).toEqual([
      { mutationId: envelope.mutationId, isAccepted: true, sequenceNumber: 5 },
    ]);
    expect(await library.listRecords('payments')).toHaveLength(1);
  });

  test("does not give another user the first user's result", async () => {
    const { results } = await sendEnvelopes(library, [envelope], await server.createAccount({}));

    expect(results.map(getOutcome)).toEqual(['notMember']);
  });
});

describe('a rejection', () => {
  test('uses no sequenceNumber and no receipt number', async () => {
    const library = await seedLibrary(server);
    await library.admitStudent();

    expect(await sendMutation(library, library.buildAdmission())).toBe('seatConflict');
    expect(await library.fetchLibrary()).toMatchObject({ sequenceNumber: 3, nextReceiptNo: 2 });
  });

  test('is final for its mutationId, even once its cause is gone', async () => {
    const library = await seedLibrary(server);
    const manager = await library.addManager([]);
    const envelope = createEnvelope(server, buildPlan());
    await sendEnvelopes(library, [envelope], manager);
    await library.updatePermissions(manager, ['plans']);

    const { results } = await sendEnvelopes(library, [envelope], manager);

    expect(results.map(getOutcome)).toEqual(['permissionDenied']);
  });
});

test('a malformed mutation rejects only itself', async () => {
  const library = await seedLibrary(server);
  function buildEnvelope(input = {}, fields = {}) {
    return {
      ...createEnvelope(server, buildExpense({ date: library.today, ...input })),
      ...fields,
    };
  }

  const { results, stopReason } = await sendEnvelopes(library, [
    buildEnvelope({}, { localDate: 'Sunday' }),
    buildEnvelope({}, { type: 'x'.repeat(1_100_000) }),
    buildEnvelope({}, { type: 'constructor' }),
    buildEnvelope({ note: 'x'.repeat(1_100_000) }),
    buildEnvelope({ amountPaise: 10_00_000_01 }),
    buildEnvelope(),
  ]);

  expect([...results.map(getOutcome), stopReason]).toEqual([
    'invalidInput',
    'invalidInput',
    'unknownMutationType',
    'invalidInput',
    'invalidInput',
    'accepted',
    null,
  ]);
  expect(await library.listRecords('expenses')).toHaveLength(1);
});

test("a new library name reaches its members' documents", async () => {
  const library = await seedLibrary(server);
  const manager = await library.addManager([]);

  await library.runMutations([{ type: 'editLibrary', input: { changes: { name: 'South Hall' } } }]);

  expect((await library.fetchMember()).libraryName).toBe('South Hall');
  expect((await library.fetchMember(manager)).libraryName).toBe('South Hall');
});
