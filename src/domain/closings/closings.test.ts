import { randomUUID } from 'node:crypto';

import {
  prepareCorrection,
  prepareRefund,
  prepareVoid,
} from '../../../test/support/billingActions';
import {
  buildExpense,
  buildManager,
  buildMember,
  buildPayment,
  createLibraryFixture,
  LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildClosing, prepareClosing } from '../../../test/support/mutations/cashMutations';
import { buildDeposit } from '../../../test/support/mutations/heldMoneyMutations';
import { LIMITS } from '../common/limits';
import { getCashSummary } from '../finance/cashSummary';
import { proposeHeldSettlement } from '../heldMoney/heldSettlement';
import { createRecord } from '../mutations/definition';
import { getClosingAlerts, listClosings } from './closingHistory';
import { getDrawer, listOpenDrawers, proposeHandover } from './drawer';
import { calculateCashDifference, calculateExpectedCash, calculateKeptCash } from './records';

const asCashier = { member: buildManager(['students', 'fees', 'expenses']) };
const asColleague = { member: { ...asCashier.member, userId: 'colleague' } };

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

async function closeDrawer(count?: Parameters<typeof prepareClosing>[2]) {
  const mutation = prepareClosing(library, 'manager', count);
  await library.acceptMutation(mutation, asCashier);
  return library.getRecord('closings', mutation.input.id);
}

function getExpectedPaise() {
  const { openingPaise, contents } = getDrawer(library.view, library.today, { userId: 'manager' });
  return calculateExpectedCash({ openingPaise, ...contents });
}

function listChangedEntries() {
  return listClosings(library.view, library.today, buildMember())[0].changedEntries;
}

describe('₹500 kept, ₹1,850 fees, ₹300 deposit, ₹120 expense and ₹600 refund', () => {
  beforeEach(async () => {
    const refunded = await library.admitStudent({ paidPaise: 800_00 });
    await closeDrawer({ openingPaise: 500_00 });
    library.today = '2027-01-11';
    const admitted = await library.admitStudent({ seatLabel: 'S2', paidPaise: 800_00 }, asCashier);
    await library.admitStudent({ seatLabel: 'S3', paidPaise: 800_00 }, asCashier);
    await library.admitStudent({ seatLabel: 'S4', paidPaise: 250_00 }, asCashier);
    await library.admitStudent({ seatLabel: 'S5', paidPaise: 700_00, mode: 'upi' }, asCashier);
    for (const mutation of [
      buildDeposit(admitted.studentId, library.today, 300_00),
      buildExpense({ date: library.today, amountPaise: 120_00 }),
      prepareRefund(library, refunded.invoiceId, 600_00),
    ]) {
      await library.acceptMutation(mutation, asCashier);
    }
  });

  test('expect ₹1,930', () => {
    expect(getExpectedPaise()).toBe(1_930_00);
  });

  test('are ₹30 short when ₹1,900 is counted', async () => {
    expect(calculateCashDifference(await closeDrawer({ countedPaise: 1_900_00 }))).toBe(-30_00);
  });

  test('keep ₹500 when ₹1,400 of that is handed over', async () => {
    const closing = await closeDrawer({ countedPaise: 1_900_00, handedOverPaise: 1_400_00 });

    expect([calculateKeptCash(closing), getExpectedPaise()]).toEqual([500_00, 500_00]);
  });

  test('propose a handover of ₹1,400', () => {
    expect(proposeHandover({ openingPaise: 500_00, countedPaise: 1_900_00 })).toBe(1_400_00);
  });

  test('are itemised, with UPI apart', async () => {
    expect(await closeDrawer()).toMatchObject({
      cashByKind: { payment: 1_850_00, deposit: 300_00, expense: -120_00, refund: -600_00 },
      cashlessTotals: [{ mode: 'upi', entryCount: 1, amountPaise: 700_00 }],
    });
  });

  test('agree with Daily cash, which leaves out the ₹500', () => {
    expect(getCashSummary(library.view, library.today, library.today).staff).toMatchObject([
      { cashReceivedPaise: 1_850_00, cashHeldPaise: 300_00, cashBalancePaise: 1_430_00 },
    ]);
  });
});

describe('the expected cash', () => {
  test("leaves out a colleague's entries", async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asColleague);

    expect(getExpectedPaise()).toBe(0);
  });

  test('includes a payment that is dated before the last closing', async () => {
    const admission = await library.admitStudent();
    library.today = '2027-01-12';
    await closeDrawer();
    const payment = buildPayment({ ...admission, amountPaise: 300_00, paidOn: '2027-01-10' });
    await library.acceptMutation(payment, asCashier);

    expect(getExpectedPaise()).toBe(300_00);
  });

  test('leaves out an import', async () => {
    const { input } = library.buildAdmission({ paidPaise: 800_00 });
    const dates = { issuedOn: library.today, seatAssignedOn: null, leftAt: null };
    await library.acceptMutation({ type: 'importStudent', input: { ...input, ...dates } });

    expect(getDrawer(library.view, library.today, { userId: 'owner' }).entries).toEqual([]);
  });

  test('falls by ₹100 when a ₹300 deposit pays ₹200 and the rest is returned', async () => {
    const { studentId } = await library.admitStudent({ paidPaise: 600_00 });
    await library.acceptMutation(buildDeposit(studentId, library.today, 300_00));
    const invoices = library.view.listStudentRecords('invoices', studentId);
    const fields = { id: randomUUID(), studentId, mode: 'cash', paidOn: library.today, note: '' };
    const input = { ...fields, ...proposeHeldSettlement({ deposit: 300_00 }, invoices) };
    await library.acceptMutation({ type: 'settleHeldMoney', input }, asCashier);

    expect(getExpectedPaise()).toBe(-100_00);
  });
});

describe('a first closing', () => {
  test("cannot pull earlier years into everyone's drawer", async () => {
    expect(
      await library.getRejection(buildClosing({ startDate: '2020-01-01' }), asCashier),
    ).toEqual({ code: 'closingOutdated' });
  });

  test("leaves out the entries from before the library's first closing", async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asCashier);
    library.today = '2029-01-10';
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00 }, asCashier);

    expect(getExpectedPaise()).toBe(300_00);
  });

  test("leaves out today's correction of such an entry", async () => {
    const { paymentId } = await library.admitStudent({ paidPaise: 800_00 }, asCashier);
    library.today = '2027-02-10';
    await library.acceptMutation(prepareCorrection(library, paymentId, { amountPaise: 700_00 }));

    expect(getExpectedPaise()).toBe(0);
  });

  test('cannot be delayed to escape the days since a colleague began closing', async () => {
    await library.acceptMutation(buildClosing(), asColleague);
    await library.admitStudent({ paidPaise: 800_00 }, asCashier);
    library.today = '2027-01-20';

    expect(getExpectedPaise()).toBe(800_00);
  });
});

test('entries beyond the limit wait for the next closing', async () => {
  const { id } = buildExpense().input;
  await library.acceptMutation(buildExpense({ id, amountPaise: 1_00 }), asCashier);
  const expense = library.getRecord('expenses', id);
  library.view = library.view.withChanges(
    Array.from({ length: LIMITS.closingEntryCount }, (_, index) =>
      createRecord('expenses', { ...expense, id: `copy-${index}` }),
    ),
  );
  await closeDrawer();

  expect(getExpectedPaise()).toBe(-1_00);
});

describe('one person on two phones', () => {
  test.each([0, 1])('cannot close twice after %i earlier closings', async (closingCount) => {
    if (closingCount > 0) await closeDrawer();
    const secondClosing = prepareClosing(library, 'manager');
    await closeDrawer();

    expect(await library.getRejection(secondClosing, asCashier)).toEqual({
      code: 'closingOutdated',
    });
  });

  test("finds the other phone's late entry in the next closing", async () => {
    const lateExpense = buildExpense({ amountPaise: 120_00 });
    await closeDrawer({ openingPaise: 500_00 });
    await library.acceptMutation(lateExpense, asCashier);
    library.today = '2027-01-11';

    expect(getExpectedPaise()).toBe(380_00);
  });
});

test('a closing cannot start from less than the last one kept', async () => {
  await closeDrawer({ openingPaise: 500_00 });
  const closing = prepareClosing(library, 'manager', { openingPaise: 100_00 });

  expect(await library.getRejection(closing, asCashier)).toEqual({ code: 'closingOutdated' });
});

test('more than was counted cannot be handed over', async () => {
  const closing = buildClosing({ countedPaise: 100_00, handedOverPaise: 101_00 });

  expect(await library.getRejection(closing)).toMatchObject({
    issue: { code: 'handoverAboveCount' },
  });
});

describe('a covered entry', () => {
  const entryClosed = { code: 'entryClosed', closed: { userId: 'manager', date: '2027-01-10' } };
  let paymentId: string;
  let expenseId: string;

  beforeEach(async () => {
    ({ paymentId } = await library.admitStudent({ paidPaise: 800_00 }, asCashier));
    const expense = buildExpense({ amountPaise: 120_00 });
    expenseId = expense.input.id;
    await library.acceptMutation(expense, asCashier);
    await closeDrawer();
  });

  const ALTERATIONS = Object.entries({
    voided: () => prepareVoid(library, paymentId),
    corrected: () => prepareCorrection(library, paymentId, { mode: 'upi' }),
    edited: () => ({ type: 'editExpense', input: { expenseId, changes: { amountPaise: 1_00 } } }),
    deleted: () => ({ type: 'deleteExpense', input: { expenseId } }),
  });

  test.each(ALTERATIONS)('cannot be %s by any manager', async (_name, buildMutation) => {
    expect([
      await library.getRejection(buildMutation(), asCashier),
      await library.getRejection(buildMutation(), asColleague),
    ]).toEqual([entryClosed, entryClosed]);
  });

  test.each(ALTERATIONS)(
    'moves no cash when it is %s by the owner',
    async (_name, buildMutation) => {
      await library.acceptMutation(buildMutation());

      expect(getExpectedPaise()).toBe(680_00);
    },
  );

  test('shows on its closing as changed once the owner has voided it', async () => {
    await library.acceptMutation(prepareVoid(library, paymentId));

    expect(listChangedEntries()).toMatchObject([{ closedCashPaise: 800_00, currentCashPaise: 0 }]);
  });

  test('stays covered after the owner has corrected it', async () => {
    const correction = prepareCorrection(library, paymentId, { amountPaise: 700_00 });
    await library.acceptMutation(correction);
    const mutation = prepareVoid(library, correction.input.allocations[0].paymentId);

    expect(await library.getRejection(mutation, asCashier)).toEqual(entryClosed);
  });

  test('can still be refunded, which the next closing counts', async () => {
    const { invoiceId } = library.getRecord('payments', paymentId);
    await library.acceptMutation(prepareRefund(library, invoiceId, 100_00), asCashier);

    expect(getExpectedPaise()).toBe(580_00);
  });
});

describe('a closing that is queued behind a refused payment', () => {
  let payment: ReturnType<typeof buildPayment>;

  beforeEach(async () => {
    payment = buildPayment({ ...(await library.admitStudent()), amountPaise: 500_00 });
    const phone = new LibraryFixture(library.view);
    await phone.acceptMutation(payment, asCashier);
    await library.acceptMutation(prepareClosing(phone, 'manager'), asCashier);
  });

  test('stands, and shows the money that is in no record', () => {
    expect(listChangedEntries()).toEqual([
      { key: expect.any(String), closedCashPaise: 500_00, currentCashPaise: 0 },
    ]);
  });

  test('covers the payment when it is sent again', async () => {
    await library.acceptMutation(payment, asCashier);

    expect([getExpectedPaise(), listChangedEntries()]).toEqual([500_00, []]);
  });
});

test('cash that was refused before the closing is counted once', async () => {
  const payment = buildPayment({ ...(await library.admitStudent()), amountPaise: 500_00 });
  const key = payment.input.allocations[0].paymentId;
  await closeDrawer({ unsavedCash: [{ key, cashPaise: 500_00, recordedOn: library.today }] });
  await library.acceptMutation(payment, asCashier);

  expect(getExpectedPaise()).toBe(500_00);
});

describe('the owner', () => {
  function buildConfirmation(closingId: string, receivedPaise: number) {
    const input = { closingId, expectedReceivedPaise: null, receivedPaise };
    return { type: 'confirmHandover', input };
  }

  test('sees who took cash and has not closed', async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asColleague);
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00 }, asCashier);
    await closeDrawer();

    expect(listOpenDrawers(library.view, library.today)).toEqual([
      {
        userId: 'colleague',
        sinceDate: '2027-01-10',
        lastDate: '2027-01-10',
        entryCount: 1,
        cashPaise: 800_00,
      },
    ]);
  });

  test('is told of an open drawer from the next day, until a week after its last entry', async () => {
    await closeDrawer();
    await library.admitStudent({ paidPaise: 800_00 }, asColleague);
    const countAlerts = (date: string) =>
      getClosingAlerts(library.view, date).overdueDrawers.length;

    expect(['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'].map(countAlerts)).toEqual([
      0, 1, 1, 0,
    ]);
  });

  test('is told nothing in a library that has never closed', async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asCashier);

    expect(getClosingAlerts(library.view, '2027-01-11').overdueDrawers).toEqual([]);
  });

  test('confirms a handover without changing its figures', async () => {
    const closing = await closeDrawer({ openingPaise: 900_00, handedOverPaise: 400_00 });
    await library.acceptMutation(buildConfirmation(closing.id, 350_00));

    expect(library.getRecord('closings', closing.id)).toEqual({
      ...closing,
      sequenceNumber: expect.any(Number),
      confirmation: { receivedPaise: 350_00, userId: 'owner', date: '2027-01-10' },
    });
  });

  test("does not overwrite another phone's confirmation", async () => {
    const { id } = await closeDrawer({ openingPaise: 900_00, handedOverPaise: 400_00 });
    await library.acceptMutation(buildConfirmation(id, 350_00));

    expect(await library.getRejection(buildConfirmation(id, 400_00))).toEqual({
      code: 'handoverChanged',
    });
  });
});
