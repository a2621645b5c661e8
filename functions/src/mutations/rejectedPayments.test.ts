import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { createEnvelope } from '../../../dev/serverCalls';
import { LIMITS } from '../../../src/domain';
import { sendEnvelopes, sendMutation } from '../../../test/support/functionCalls';
import { buildDeparture, buildPayment, buildRefund } from '../../../test/support/mutationBuilders';
import { seedLibrary } from '../../../test/support/seedLibrary';

const PAYMENT_ID = randomUUID();

let library;
let manager;
let ids;

beforeEach(async () => {
  const server = createFakeServer({ clock: createFakeClock(Date.parse('2027-01-10T12:00:00Z')) });
  library = await seedLibrary(server);
  manager = await library.addManager(['students', 'fees', 'expenses']);
  ids = await library.admitStudent({ paidPaise: 50_00 });
});

function buildCollection(amountPaise, id = PAYMENT_ID) {
  const { studentId, invoiceId } = ids;
  return buildPayment({ studentId, invoiceId, amountPaise, id, paidOn: '2027-01-08' });
}

function buildResolution(outcome, unrecordedPaise = 750_00, type = 'resolveRejectedPayment') {
  return { type, input: { rejectedPaymentId: PAYMENT_ID, unrecordedPaise, outcome } };
}

function buildRecording(amountPaise, unrecordedPaise = 750_00) {
  const { studentId, allocations } = buildCollection(amountPaise).input;
  const rejectedPaymentId = allocations[0].paymentId;
  return {
    type: 'recordRejectedPayment',
    input: { rejectedPaymentId, unrecordedPaise, studentId, allocations },
  };
}

function listLibraryDocuments() {
  return library.server.database
    .listAllDocuments()
    .filter(([path]) => path.startsWith('libraries/'));
}

function listRejectedPayments() {
  return library.listRecords('rejectedPayments');
}

describe('₹750 of which only ₹300 is still due', () => {
  beforeEach(async () => {
    await library.runMutations([buildCollection(450_00, randomUUID())]);
    await sendMutation(library, buildCollection(750_00), manager);
  });

  test('is stored with its collector, date and reason', async () => {
    expect(await listRejectedPayments()).toMatchObject([
      {
        kind: 'payment',
        studentId: ids.studentId,
        amountPaise: 750_00,
        paidOn: '2027-01-08',
        recordedBy: manager.userId,
        rejection: { code: 'paymentAboveDue' },
        resolution: null,
      },
    ]);
  });

  test('is stored once when it is sent again', async () => {
    await sendMutation(library, buildCollection(750_00), manager);

    expect(await listRejectedPayments()).toMatchObject([{ amountPaise: 750_00 }]);
  });

  test('stays unresolved after a correction that records a part', async () => {
    await sendMutation(library, buildCollection(300_00), manager);

    expect(await listRejectedPayments()).toMatchObject([
      { recordedPaise: 300_00, resolution: null },
    ]);
  });

  test('names the collector who says that it was returned', async () => {
    await sendMutation(library, buildResolution('returned'), manager);

    expect(await listRejectedPayments()).toMatchObject([
      { resolution: { outcome: 'returned', resolvedBy: manager.userId, resolvedOn: '2027-01-10' } },
    ]);
  });

  test('cannot be written off by its collector', async () => {
    expect(await sendMutation(library, buildResolution('writtenOff'), manager)).toBe(
      'permissionDenied',
    );
  });

  test('cannot be resolved by another manager', async () => {
    const colleague = await library.addManager(['fees']);

    expect(await sendMutation(library, buildResolution('returned'), colleague)).toBe(
      'permissionDenied',
    );
  });

  test('refuses a late "returned" after the owner has recorded a part', async () => {
    await library.runMutations([buildRecording(300_00)]);

    expect(await sendMutation(library, buildResolution('returned'), manager)).toBe(
      'rejectedPaymentChanged',
    );
  });

  test('refuses a late recording after it was returned', async () => {
    await sendMutation(library, buildResolution('returned'), manager);

    expect(await sendMutation(library, buildRecording(300_00))).toBe('rejectedPaymentChanged');
  });

  test.each(['returned', 'duplicate'])(
    "refuses its collector's correction once the owner has settled it as %s",
    async (outcome) => {
      await library.runMutations([buildResolution(outcome)]);

      await expect(
        library.runMutations([buildCollection(300_00)], { user: manager }),
      ).rejects.toThrow('rejectedPaymentChanged');
    },
  );

  test('can be reopened by the owner', async () => {
    await sendMutation(library, buildResolution('duplicate'), manager);

    await library.runMutations([buildResolution('duplicate', 750_00, 'reopenRejectedPayment')]);

    expect(await listRejectedPayments()).toMatchObject([{ resolution: null }]);
  });
});

test('an accepted resend resolves its money as recorded', async () => {
  await library.updatePermissions(manager, []);
  await sendMutation(library, buildCollection(750_00), manager);
  await library.updatePermissions(manager, ['fees']);

  await sendMutation(library, buildCollection(750_00), manager);

  expect(await listRejectedPayments()).toMatchObject([
    { recordedPaise: 750_00, resolution: { outcome: 'recorded' } },
  ]);
});

test('a rejected copy of a saved payment is not stored', async () => {
  await sendMutation(library, buildCollection(750_00), manager);

  await sendMutation(library, buildCollection(750_00), manager);

  expect(await listRejectedPayments()).toEqual([]);
});

test('a rejected refund is stored with its student', async () => {
  await sendMutation(
    library,
    buildRefund({ invoiceId: ids.invoiceId, amountPaise: 200_00 }),
    manager,
  );

  expect(await listRejectedPayments()).toMatchObject([
    { kind: 'refund', studentId: ids.studentId, amountPaise: 200_00 },
  ]);
});

test('the refund of a rejected cancellation is stored with its student', async () => {
  const settlement = {
    kind: 'refund',
    id: PAYMENT_ID,
    amountPaise: 200_00,
    mode: 'cash',
    paidOn: '2027-01-10',
    note: '',
  };
  const [{ id: membershipId, studentId, planId, seatId, shiftIds, startDate, endDate }] =
    await library.listRecords('memberships');
  const expectedMembership = { planId, seatId, shiftIds, startDate, endDate };
  const input = { studentId, membershipId, expectedMembership, settlement };

  await sendMutation(library, { type: 'cancelMembership', input });

  expect(await listRejectedPayments()).toMatchObject([
    { kind: 'refund', studentId: ids.studentId, amountPaise: 200_00 },
  ]);
});

test('the money of a second admission points to the saved student, and holds no name', async () => {
  const { studentId } = await library.admitStudent({ mobile: '9123400009', seatLabel: 'S2' });

  await sendMutation(
    library,
    library.buildAdmission({ mobile: '9123400009', seatLabel: 'S3', paidPaise: 500_00 }),
  );

  expect(await listRejectedPayments()).toMatchObject([{ studentId, payer: null }]);
});

describe('a revoked manager', () => {
  beforeEach(() => library.revokeManager(manager));

  test('has their payment recorded by the owner, under their name and its date', async () => {
    await sendMutation(library, buildCollection(750_00), manager);

    await library.runMutations([buildRecording(750_00)]);

    expect(await library.listRecords('payments')).toContainEqual(
      expect.objectContaining({
        amountPaise: 750_00,
        recordedBy: manager.userId,
        paidOn: '2027-01-08',
      }),
    );
  });

  test('has their payment recorded under its own id, so a resend cannot double it', async () => {
    await sendMutation(library, buildCollection(300_00), manager);
    await library.runMutations([buildRecording(300_00, 300_00)]);

    expect(await sendMutation(library, buildCollection(300_00))).toBe('alreadyExists');
  });

  test('leaves the name of an admitted student only until the money is resolved', async () => {
    const admission = library.buildAdmission({
      name: 'Bela',
      mobile: '9123400002',
      seatLabel: 'S2',
      paidPaise: 750_00,
    });
    admission.input.payment.id = PAYMENT_ID;
    await sendMutation(library, admission, manager);
    const [unresolved] = await listRejectedPayments();

    await library.runMutations([buildResolution('writtenOff')]);

    const [resolved] = await listRejectedPayments();
    expect([unresolved.payer, resolved.payer]).toEqual([
      { name: 'Bela', mobile: '9123400002' },
      null,
    ]);
  });

  test('stores nothing with an entry that holds no money', async () => {
    const documents = listLibraryDocuments();

    await sendMutation(library, buildDeparture(ids.studentId), manager);

    expect(listLibraryDocuments()).toEqual(documents);
  });

  test('is told which entries the owner sees, up to the limit', async () => {
    const results = [];
    for (let index = 0; index <= LIMITS.formerMemberEntryCount; index += 1) {
      const envelope = createEnvelope(library.server, buildCollection(1_00, randomUUID()));
      results.push(...(await sendEnvelopes(library, [envelope], manager)).results);
    }

    expect(await listRejectedPayments()).toHaveLength(200);
    expect(results.slice(-2).map(({ rejection }) => rejection)).toEqual([
      { code: 'notMember', isShownToOwner: true },
      { code: 'notMember' },
    ]);
  });
});

test('someone who was never a member stores nothing', async () => {
  const nonMember = await library.server.createAccount({});

  expect(await sendMutation(library, buildCollection(750_00), nonMember)).toBe('notMember');
  expect(await listRejectedPayments()).toEqual([]);
});
