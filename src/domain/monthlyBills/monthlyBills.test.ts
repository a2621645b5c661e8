import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildBillRecord, buildMonthlyBill } from '../../../test/support/mutations/cashMutations';
import { getMonthPeriod } from '../common/dates';
import { calculateProfit } from '../finance/totals';
import { listOpenBills, sumBillsToCome } from './dueBills';

const asManager = { member: buildManager(['expenses']) };
const JANUARY = getMonthPeriod('2027-01-01');

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

async function addBill(overrides?: Parameters<typeof buildMonthlyBill>[0]) {
  const mutation = buildMonthlyBill(overrides);
  await library.acceptMutation(mutation);
  return mutation.input;
}

function listDueDates() {
  return listOpenBills(library.view, library.today).map(({ dueDate }) => dueDate);
}

function buildSkip(billId: string, isSkipped: boolean) {
  return { type: 'skipMonthlyBill', input: { billId, month: '2027-01-01', isSkipped } };
}

test('a bill falls due each month, and on the last day of a shorter one', async () => {
  await addBill({ dueDay: 31 });
  library.today = '2027-03-02';

  expect(listDueDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('a bill is not due before its first month', async () => {
  await addBill({ firstMonth: '2027-02-01' });

  expect(listDueDates()).toEqual([]);
});

test('profit counts only the recorded bill, and the other is still to come', async () => {
  const rent = await addBill();
  await addBill({ name: 'Desk staff', amountPaise: 22_000_00, dueDay: 28 });
  await library.acceptMutation(buildBillRecord(rent, library.today));

  expect(calculateProfit(library.view, JANUARY).netProfitPaise).toBe(-32_000_00);
  expect(sumBillsToCome(library.view, library.today, JANUARY)).toBe(22_000_00);
});

test("an overdue bill is still to come in this month's profit, and not in its own", async () => {
  await addBill();
  library.today = '2027-02-01';

  const periods = [JANUARY, getMonthPeriod(library.today)];
  expect(periods.map((period) => sumBillsToCome(library.view, library.today, period))).toEqual([
    0, 64_000_00,
  ]);
});

test('of two phones that record one month, the second is told who was first', async () => {
  const bill = await addBill();
  await library.acceptMutation(buildBillRecord(bill, library.today), asManager);

  expect(await library.getRejection(buildBillRecord(bill, library.today))).toEqual({
    code: 'billSettled',
    month: '2027-01-01',
    isSkipped: false,
    settled: { userId: 'manager', date: '2027-01-10' },
  });
  expect(library.view.listRecords('expenses')).toHaveLength(1);
});

test('a month that has not begun cannot be recorded', async () => {
  const mutation = buildBillRecord(await addBill(), library.today, '2027-02-01');

  expect(await library.getRejection(mutation)).toEqual({ code: 'futureDate' });
});

test('deleting its expense makes the month due again', async () => {
  const mutation = buildBillRecord(await addBill(), library.today);
  await library.acceptMutation(mutation);
  await library.acceptMutation({ type: 'deleteExpense', input: { expenseId: mutation.input.id } });

  expect(listDueDates()).toEqual(['2027-01-05']);
});

test('a skipped month is not due', async () => {
  await library.acceptMutation(buildSkip((await addBill()).id, true));

  expect(listDueDates()).toEqual([]);
});

test('undoing a skip does not reopen a month that was recorded since', async () => {
  const bill = await addBill();
  await library.acceptMutation(buildBillRecord(bill, library.today));

  expect(await library.getRejection(buildSkip(bill.id, false))).toMatchObject({
    code: 'billSettled',
  });
});

test('deleting a bill keeps its expenses', async () => {
  const bill = await addBill();
  await library.acceptMutation(buildBillRecord(bill, library.today));
  await library.acceptMutation({
    type: 'deleteMonthlyBill',
    input: { billId: bill.id, expectedFields: { amountPaise: 32_000_00 } },
  });

  expect(library.view.listRecords('expenses')).toMatchObject([{ amountPaise: 32_000_00 }]);
});

test("a late edit does not overwrite another phone's amount", async () => {
  const { id: billId } = await addBill({ amountPaise: 35_000_00 });
  const input = {
    billId,
    expectedFields: { amountPaise: 32_000_00 },
    changes: { amountPaise: 33_000_00 },
  };

  expect(await library.getRejection({ type: 'editMonthlyBill', input })).toEqual({
    code: 'billChanged',
  });
});

test('a library has up to 50 monthly bills', async () => {
  for (let index = 0; index < 50; index += 1) await addBill();

  expect(await library.getRejection(buildMonthlyBill())).toEqual({
    code: 'limitReached',
    limitName: 'monthlyBillCount',
  });
});
