import fc from 'fast-check';

import {
  buildExpense,
  buildManager,
  buildMember,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import {
  buildMutation,
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  type Operation,
} from '../../../test/support/randomOperations';
import { EMPTY_FEE_FILTER, getFeeHistory } from '../billing/history/feeHistory';
import { PAYMENT_MODES } from '../billing/records';
import { addDaysToDate, countPeriodDays, getMonthPeriod } from '../common/dates';
import { getCashSummary } from './cashSummary';
import { getExpenseList } from './expenseList';
import { getHomeFigures } from './homeFigures';
import { getProfitOverview } from './profitOverview';
import { EXPENSE_CATEGORIES } from './records';
import { ALL_DATES, getCollectionReport, getStudentReport } from './reports';

const MEMBERS = [buildMember(), buildManager(['students', 'fees', 'expenses'])];

interface LedgerEntry {
  kind: 'fee' | 'expense';
  date: string;
  mode: string;
  userId: string;
  amountPaise: number;
}

/** The independent sum: it is kept from the inputs of accepted mutations, and reads no record. */
type Ledger = Map<string, LedgerEntry>;

function recordInput(
  ledger: Ledger,
  { type, input }: { type: string; input: any },
  userId: string,
) {
  function recordFee(id: string, { paidOn, mode }: Record<string, string>, amountPaise: number) {
    ledger.set(id, { kind: 'fee', date: paidOn, mode, userId, amountPaise });
  }

  if (input.payment) recordFee(input.payment.id, input.payment, input.payment.amountPaise);
  for (const allocation of input.allocations ?? [])
    recordFee(allocation.paymentId, input, allocation.amountPaise);
  if (type === 'refundPayment') recordFee(input.id, input, -input.amountPaise);
  if (type === 'voidPayment') ledger.delete(input.paymentId);
  if (type === 'addExpense') ledger.set(input.id, { kind: 'expense', userId, ...input });
  if (type === 'editExpense') Object.assign(ledger.get(input.expenseId)!, input.changes);
  if (type === 'deleteExpense') ledger.delete(input.expenseId);
}

function sumLedger(ledger: Ledger, { date = '', ...fields }: Partial<LedgerEntry>): number {
  return Array.from(ledger.values())
    .filter((entry) => entry.date.startsWith(date))
    .filter((entry) =>
      Object.entries(fields).every(([key, value]) => entry[key as keyof LedgerEntry] === value),
    )
    .reduce((sum, { amountPaise }) => sum + amountPaise, 0);
}

function buildExpenseMutation(library: LibraryFixture, operation: Operation) {
  const { recordIndex, seatIndex, dayCount, hour, amountPaise } = operation;
  const fields = {
    amountPaise,
    date: addDaysToDate(library.today, 1 - dayCount),
    mode: PAYMENT_MODES[dayCount % 2],
    category: EXPENSE_CATEGORIES[hour % EXPENSE_CATEGORIES.length],
  };
  const expenses = library.view.listRecords('expenses');
  const expenseId = expenses[recordIndex % expenses.length]?.id;
  if (!expenseId || seatIndex % 4 < 2) return buildExpense(fields);
  if (seatIndex % 4 === 2) return { type: 'editExpense', input: { expenseId, changes: fields } };
  return { type: 'deleteExpense', input: { expenseId } };
}

/** Applies the operation and an expense change, and varies who records them and in which mode. */
async function applyMoneyOperation(library: LibraryFixture, ledger: Ledger, operation: Operation) {
  library.today = addDaysToDate(library.today, operation.elapsedDayCount);
  const member = MEMBERS[operation.hour % MEMBERS.length];
  const feeMutation = buildMutation(library, operation, library.today);
  const feeInput: Record<string, any> = feeMutation?.input ?? {};
  const paymentFields = feeInput.payment ?? feeInput;
  if (paymentFields.mode) paymentFields.mode = PAYMENT_MODES[operation.seatIndex % 3];

  const acceptedTypes = [];
  for (const mutation of [feeMutation, buildExpenseMutation(library, operation)]) {
    if (!mutation || !(await library.applyMutation(mutation, { member })).isAccepted) continue;
    recordInput(ledger, mutation, member.userId);
    acceptedTypes.push(mutation.type);
  }
  return acceptedTypes;
}

function expectMonthAgreement({ view, today }: LibraryFixture, ledger: Ledger) {
  const period = getMonthPeriod(today);
  const date = today.slice(0, 7);
  const home = getHomeFigures(view, today).month;
  const profit = getProfitOverview(view, today, period);
  const cashDays = Array.from({ length: countPeriodDays(period) }, (_, index) =>
    getCashSummary(view, today, addDaysToDate(period.startDate, index)),
  );
  const feePaise = sumLedger(ledger, { kind: 'fee', date });
  const expensePaise = sumLedger(ledger, { kind: 'expense', date });

  expect([
    home.collections.totalPaise,
    getFeeHistory(view, today, { ...EMPTY_FEE_FILTER, period }).totalPaidPaise,
    profit.collections.totalPaise,
    getCollectionReport(view, today, period).collections.totalPaise,
    cashDays.reduce((sum, day) => sum + day.collectedPaise, 0),
  ]).toEqual(Array(5).fill(feePaise));
  expect([
    home.expenses.totalPaise,
    profit.expenses.totalPaise,
    getExpenseList(view, today, period).totals.totalPaise,
  ]).toEqual(Array(3).fill(expensePaise));
  expect([home.netProfitPaise, profit.netProfitPaise]).toEqual(
    Array(2).fill(feePaise - expensePaise),
  );
}

function expectTrendAgreement({ view, today }: LibraryFixture, ledger: Ledger) {
  for (const month of getProfitOverview(view, today, ALL_DATES).trend) {
    const date = month.period.startDate.slice(0, 7);
    expect(month.incomePaise).toBe(sumLedger(ledger, { kind: 'fee', date }));
    expect(month.expensePaise).toBe(sumLedger(ledger, { kind: 'expense', date }));
  }
}

function expectModeAgreement({ view, today }: LibraryFixture, ledger: Ledger) {
  for (const mode of PAYMENT_MODES) {
    expect([
      getFeeHistory(view, today, { ...EMPTY_FEE_FILTER, mode }).totalPaidPaise,
      getProfitOverview(view, today, ALL_DATES).collections.paiseByMode[mode],
      getCollectionReport(view, today, ALL_DATES).collections.paiseByMode[mode],
    ]).toEqual(Array(3).fill(sumLedger(ledger, { kind: 'fee', mode })));
  }
}

function expectCashAgreement({ view, today }: LibraryFixture, ledger: Ledger) {
  const { staff } = getCashSummary(view, today, today);
  for (const { userId } of MEMBERS) {
    const filter = { date: today, mode: 'cash', userId };
    expect(staff.find((summary) => summary.userId === userId)?.cashBalancePaise ?? 0).toBe(
      sumLedger(ledger, { ...filter, kind: 'fee' }) -
        sumLedger(ledger, { ...filter, kind: 'expense' }),
    );
  }
}

function expectDueAgreement({ view, today }: LibraryFixture) {
  const expectedDuePaise = view
    .listRecords('invoices')
    .map((invoice) => invoice.amountPaise - invoice.discountPaise - invoice.paidPaise)
    .reduce((sum, balancePaise) => sum + Math.max(0, balancePaise), 0);
  expect([
    getHomeFigures(view, today).roster.totalDuePaise,
    getFeeHistory(view, today, EMPTY_FEE_FILTER).totalDuePaise,
    getStudentReport(view, today, ALL_DATES).totalDuePaise,
  ]).toEqual(Array(3).fill(expectedDuePaise));
}

test('every screen and report agrees with an independent sum after each money operation', async () => {
  const acceptedTypes = new Set<string>();
  const property = fc.asyncProperty(
    createOperationsArbitrary(MONEY_OPERATION_TYPES),
    async (operations) => {
      const library = await createContendedLibrary();
      const ledger: Ledger = new Map();
      for (const operation of operations) {
        for (const type of await applyMoneyOperation(library, ledger, operation))
          acceptedTypes.add(type);
        expectMonthAgreement(library, ledger);
        expectTrendAgreement(library, ledger);
        expectModeAgreement(library, ledger);
        expectCashAgreement(library, ledger);
        expectDueAgreement(library);
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 30 });

  expect(Array.from(acceptedTypes)).toEqual(
    expect.arrayContaining([...MONEY_OPERATION_TYPES, 'editExpense', 'deleteExpense']),
  );
}, 60_000);
