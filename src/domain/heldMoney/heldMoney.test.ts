import { randomUUID } from 'node:crypto';

import {
  prepareCorrection,
  prepareInvoiceEdit,
  prepareRefund,
  prepareVoid,
} from '../../../test/support/billingActions';
import {
  buildDeparture,
  buildManager,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { listDrawerMovements } from '../../../test/support/listDrawerMovements';
import { buildAdvance, buildDeposit } from '../../../test/support/mutations/heldMoneyMutations';
import {
  calculateCollections,
  getCollectionReport,
  getCollectTarget,
  getFeeHistory,
  EMPTY_FEE_FILTER,
  getLastOpenDate,
  sumMovements,
} from '../index';
import { buildHeldAction, getHeldOverview, proposeHeldSettlement, type HeldAction } from '.';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;
let depositId: string;

// On 10 Jan a student pays ₹600 of ₹800, and a ₹300 deposit. It is now 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId } = await library.admitStudent({ paidPaise: 600_00 }));
  const deposit = buildDeposit(studentId, library.today, 300_00);
  await library.acceptMutation(deposit);
  depositId = deposit.input.heldPaymentId;
  library.today = '2027-01-20';
});

function getTarget() {
  return getCollectTarget(library.view, { studentId });
}

function getDayFigures(date = library.today) {
  const period = { startDate: date, endDate: date };
  return {
    collectedPaise: calculateCollections(library.view, period).totalPaise,
    cashPaise: sumMovements(listDrawerMovements(library.view, period)),
    held: getHeldOverview(library.view).totals,
  };
}

function buildSettlement(amounts, paidOn = library.today) {
  const fields = { id: randomUUID(), studentId, mode: 'cash', paidOn, note: '' };
  return { type: 'settleHeldMoney', input: { ...fields, ...amounts } };
}

function prepareAction(action: HeldAction, amountPaise: number, paidOn?: string) {
  const amounts = buildHeldAction(getTarget(), { kind: 'deposit', action }, amountPaise);
  return buildSettlement(amounts, paidOn);
}

function findEntryFromDeposit() {
  return library.view.listRecords('payments').find(({ mode }) => mode === 'deposit');
}

test('a deposit is in the drawer on the day that it is taken, and is no income', () => {
  expect(getDayFigures('2027-01-10')).toEqual({
    collectedPaise: 600_00,
    cashPaise: 900_00,
    held: { deposit: 300_00, advance: 0 },
  });
});

test('a 300 deposit with 200 due applies 200 and returns 100', async () => {
  const { heldBalances, invoices } = getTarget();

  await library.acceptMutation(buildSettlement(proposeHeldSettlement(heldBalances, invoices)));

  expect(getDayFigures()).toEqual({
    collectedPaise: 200_00,
    cashPaise: -100_00,
    held: { deposit: 0, advance: 0 },
  });
});

test('a settlement spends the advance before the deposit', async () => {
  await library.acceptMutation(buildAdvance(studentId, library.today, 150_00));
  const { heldBalances, invoices } = getTarget();
  const amounts = { ...proposeHeldSettlement(heldBalances, invoices), returnedPaise: 0 };

  await library.acceptMutation(buildSettlement(amounts));

  expect(getTarget().heldBalances).toEqual({ deposit: 250_00, advance: 0 });
});

describe('a kept deposit', () => {
  beforeEach(() => library.acceptMutation(prepareAction('keep', 300_00)));

  test('is income on that day, and moves no cash', () => {
    expect(getDayFigures()).toMatchObject({ collectedPaise: 300_00, cashPaise: 0 });
  });

  test("counts in Fee History's total", () => {
    expect(getFeeHistory(library.view, library.today, EMPTY_FEE_FILTER).totalPaidPaise).toBe(
      900_00,
    );
  });

  test('stays kept when a later cash payment on its raised invoice is voided', async () => {
    const keptInvoiceId = findEntryFromDeposit().invoiceId;
    await library.acceptMutation(prepareInvoiceEdit(library, keptInvoiceId, 400_00));
    const id = randomUUID();
    await library.acceptMutation(
      buildPayment({ id, studentId, invoiceId: keptInvoiceId, amountPaise: 100_00 }),
    );

    await library.acceptMutation(prepareVoid(library, id));

    expect(library.getRecord('invoices', keptInvoiceId).cancelledOn).toBeUndefined();
  });

  test('is held again once voided, and is not owed', async () => {
    await library.acceptMutation(prepareVoid(library, findEntryFromDeposit().id));

    expect(getTarget()).toMatchObject({ duePaise: 200_00, heldBalances: { deposit: 300_00 } });
  });
});

test('voiding an applied deposit restores the deposit and the due', async () => {
  await library.acceptMutation(prepareAction('apply', 200_00));

  await library.acceptMutation(prepareVoid(library, findEntryFromDeposit().id));

  expect(getTarget()).toMatchObject({ duePaise: 200_00, heldBalances: { deposit: 300_00 } });
});

test('voiding a deposit takes it out of the drawer', async () => {
  await library.acceptMutation(prepareVoid(library, depositId));

  expect(getDayFigures('2027-01-10')).toMatchObject({ cashPaise: 600_00, held: { deposit: 0 } });
});

test('a refund that is kept as an advance moves no cash', async () => {
  const { type, input } = prepareRefund(library, invoiceId, 100_00);

  await library.acceptMutation({ type, input: { ...input, mode: 'advance' } });

  expect(getDayFigures()).toEqual({
    collectedPaise: -100_00,
    cashPaise: 0,
    held: { deposit: 300_00, advance: 100_00 },
  });
});

describe('held money never goes below 0:', () => {
  test('more than is held cannot be returned', async () => {
    expect(await library.getRejection(prepareAction('return', 300_01))).toMatchObject({
      code: 'heldMoneyChanged',
    });
  });

  test('a deposit that was partly returned cannot be voided', async () => {
    await library.acceptMutation(prepareAction('return', 100_00));

    expect(await library.getRejection(prepareVoid(library, depositId))).toMatchObject({
      code: 'heldMoneyChanged',
    });
  });

  test('a deposit cannot be corrected to less than was returned', async () => {
    await library.acceptMutation(prepareAction('return', 100_00));
    const correction = prepareCorrection(library, depositId, { amountPaise: 50_00 });

    expect(await library.getRejection(correction)).toMatchObject({ code: 'heldMoneyChanged' });
  });
});

test("a return that was made before another phone's is refused, and names that user", async () => {
  const lateReturn = prepareAction('return', 100_00);
  await library.acceptMutation(prepareAction('return', 100_00), { member: buildManager(['fees']) });

  expect(await library.getRejection(lateReturn)).toEqual({
    code: 'heldMoneyChanged',
    balances: { deposit: 200_00, advance: 0 },
    changed: { userId: 'manager', date: '2027-01-20' },
  });
});

test('a deposit cannot be returned before the day that it was taken', async () => {
  expect(await library.getRejection(prepareAction('return', 100_00, '2027-01-09'))).toEqual({
    code: 'refundBeforePayment',
    paidOn: '2027-01-10',
  });
});

test('a student with only a deposit cannot be deleted', async () => {
  const other = await library.admitStudent({ seatLabel: 'S2' });
  await library.acceptMutation(buildDeposit(other.studentId, library.today, 300_00));
  const deletion = { type: 'deleteStudent', input: { studentId: other.studentId } };

  expect(await library.getRejection(deletion)).toEqual({ code: 'studentHasPayments' });
});

test('the ledger of a student who left is not archived while it holds money', async () => {
  await library.acceptMutation(prepareAction('apply', 200_00));
  await library.acceptMutation(buildDeparture(studentId));

  expect(getLastOpenDate(library.view.getLedger(studentId))).toBe('9999-12-31');
});

test('the fee report states held money apart from its rows', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-01-31' };

  expect(getCollectionReport(library.view, library.today, period)).toMatchObject({
    payments: [{ amountPaise: 600_00 }],
    heldChangePaise: 300_00,
  });
});
