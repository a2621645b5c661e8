import { randomUUID } from 'node:crypto';

import { prepareCorrection, prepareRefund } from '../../../test/support/billingActions';
import {
  asCashier,
  asColleague,
  closeDrawer,
  getExpectedPaise,
} from '../../../test/support/drawerActions';
import {
  buildExpense,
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
import { getDrawer, proposeHandover } from './drawer';
import { calculateCashDifference, calculateKeptCash } from './records';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

describe('₹500 kept, ₹1,850 fees, ₹300 deposit, ₹120 expense and ₹600 refund', () => {
  beforeEach(async () => {
    const refunded = await library.admitStudent({ paidPaise: 800_00 });
    await closeDrawer(library, { openingPaise: 500_00 });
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
    expect(getExpectedPaise(library)).toBe(1_930_00);
  });

  test('are ₹30 short when ₹1,900 is counted', async () => {
    expect(calculateCashDifference(await closeDrawer(library, { countedPaise: 1_900_00 }))).toBe(
      -30_00,
    );
  });

  test('keep ₹500 when ₹1,400 of that is handed over', async () => {
    const closing = await closeDrawer(library, {
      countedPaise: 1_900_00,
      handedOverPaise: 1_400_00,
    });

    expect([calculateKeptCash(closing), getExpectedPaise(library)]).toEqual([500_00, 500_00]);
  });

  test('propose a handover of ₹1,400', () => {
    expect(proposeHandover({ openingPaise: 500_00, countedPaise: 1_900_00 })).toBe(1_400_00);
  });

  test('are itemised, with UPI apart', async () => {
    expect(await closeDrawer(library)).toMatchObject({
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

    expect(getExpectedPaise(library)).toBe(0);
  });

  test('includes a payment that is dated before the last closing', async () => {
    const admission = await library.admitStudent();
    library.today = '2027-01-12';
    await closeDrawer(library);
    const payment = buildPayment({ ...admission, amountPaise: 300_00, paidOn: '2027-01-10' });
    await library.acceptMutation(payment, asCashier);

    expect(getExpectedPaise(library)).toBe(300_00);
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

    expect(getExpectedPaise(library)).toBe(-100_00);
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

    expect(getExpectedPaise(library)).toBe(300_00);
  });

  test("leaves out today's correction of such an entry", async () => {
    const { paymentId } = await library.admitStudent({ paidPaise: 800_00 }, asCashier);
    library.today = '2027-02-10';
    await library.acceptMutation(prepareCorrection(library, paymentId, { amountPaise: 700_00 }));

    expect(getExpectedPaise(library)).toBe(0);
  });

  test('cannot be delayed to escape the days since a colleague began closing', async () => {
    await library.acceptMutation(buildClosing(), asColleague);
    await library.admitStudent({ paidPaise: 800_00 }, asCashier);
    library.today = '2027-01-20';

    expect(getExpectedPaise(library)).toBe(800_00);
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
  await closeDrawer(library);

  expect(getExpectedPaise(library)).toBe(-1_00);
});

describe('one person on two phones', () => {
  test.each([0, 1])('cannot close twice after %i earlier closings', async (closingCount) => {
    if (closingCount > 0) await closeDrawer(library);
    const secondClosing = prepareClosing(library, 'manager');
    await closeDrawer(library);

    expect(await library.getRejection(secondClosing, asCashier)).toEqual({
      code: 'closingOutdated',
    });
  });

  test("finds the other phone's late entry in the next closing", async () => {
    const lateExpense = buildExpense({ amountPaise: 120_00 });
    await closeDrawer(library, { openingPaise: 500_00 });
    await library.acceptMutation(lateExpense, asCashier);
    library.today = '2027-01-11';

    expect(getExpectedPaise(library)).toBe(380_00);
  });
});

test('a closing cannot start from less than the last one kept', async () => {
  await closeDrawer(library, { openingPaise: 500_00 });
  const closing = prepareClosing(library, 'manager', { openingPaise: 100_00 });

  expect(await library.getRejection(closing, asCashier)).toEqual({ code: 'closingOutdated' });
});

test('more than was counted cannot be handed over', async () => {
  const closing = buildClosing({ countedPaise: 100_00, handedOverPaise: 101_00 });

  expect(await library.getRejection(closing)).toMatchObject({
    issue: { code: 'handoverAboveCount' },
  });
});
