import type { LocalDate, Period } from '../dates';
import { getCollectedPaise } from '../invoices';
import { PAYMENT_MODES, type ExpenseCategory, type PaymentMode } from '../recordSchemas';
import type { Expense, Payment } from '../records';
import type { LibraryView } from '../view/LibraryView';

export interface CollectionTotals {
  totalPaise: number;
  paiseByMode: Record<PaymentMode, number>;
}

export interface ExpenseTotals {
  totalPaise: number;
  paiseByCategory: Record<ExpenseCategory, number>;
}

export interface ProfitSummary {
  collections: CollectionTotals;
  expenses: ExpenseTotals;
  /** Negative for a loss. */
  netProfitPaise: number;
}

/** Payments less refunds, without voided entries. Every collected figure comes from here. */
export function sumPayments(payments: readonly Payment[]): CollectionTotals {
  const paiseByMode = { cash: 0, upi: 0, card: 0, bank: 0, other: 0 };
  let totalPaise = 0;
  for (const payment of payments) {
    const collectedPaise = getCollectedPaise(payment);
    paiseByMode[payment.mode] += collectedPaise;
    totalPaise += collectedPaise;
  }
  return { totalPaise, paiseByMode };
}

export function sumExpenses(expenses: readonly Expense[]): ExpenseTotals {
  const paiseByCategory = {
    rent: 0,
    electricity: 0,
    internet: 0,
    salary: 0,
    maintenance: 0,
    supplies: 0,
    other: 0,
  };
  let totalPaise = 0;
  for (const expense of expenses) {
    paiseByCategory[expense.category] += expense.amountPaise;
    totalPaise += expense.amountPaise;
  }
  return { totalPaise, paiseByCategory };
}

function listDayGroups<Row>(
  index: ReadonlyMap<LocalDate, readonly Row[]>,
  { startDate, endDate }: Period,
): (readonly Row[])[] {
  const groups: (readonly Row[])[] = [];
  // This runs for every day of history on every save, where a call to `isDateInPeriod` doubles it.
  index.forEach((group, date) => {
    if (date >= startDate && date <= endDate) groups.push(group);
  });
  return groups;
}

/** In no particular order. */
export function listPeriodExpenses(view: LibraryView, period: Period): Expense[] {
  return listDayGroups(view.tables.expenses.getIndex('date'), period).flat();
}

/** Keyed by an index group, which is replaced whenever one of that day's payments changes. */
const dayTotalsCache = new WeakMap<readonly Payment[], CollectionTotals>();

export function calculateCollections(view: LibraryView, period: Period): CollectionTotals {
  const totals = sumPayments([]);
  for (const payments of listDayGroups(view.tables.payments.getIndex('paidOn'), period)) {
    const dayTotals = dayTotalsCache.get(payments) ?? sumPayments(payments);
    dayTotalsCache.set(payments, dayTotals);
    totals.totalPaise += dayTotals.totalPaise;
    for (const mode of PAYMENT_MODES) totals.paiseByMode[mode] += dayTotals.paiseByMode[mode];
  }
  return totals;
}

export function calculateProfit(view: LibraryView, period: Period): ProfitSummary {
  const collections = calculateCollections(view, period);
  const expenses = sumExpenses(listPeriodExpenses(view, period));
  return { collections, expenses, netProfitPaise: collections.totalPaise - expenses.totalPaise };
}
