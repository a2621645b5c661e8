import { getCollectedPaise } from '../billing/invoices';
import { PAYMENT_MODES, type Payment, type PaymentMode } from '../billing/records';
import { isDateInPeriod, type LocalDate, type Period } from '../common/dates';
import type { LibraryView } from '../view/LibraryView';
import type { Expense, ExpenseCategory } from './records';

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

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/**
 * The possible dates of a period within one month, or `null` for a longer one. Home sums its month
 * after every save, which must not pass over every date of the history.
 */
function listMonthDates({ startDate, endDate }: Period): LocalDate[] | null {
  const monthPrefix = startDate.slice(0, 8);
  return endDate.startsWith(monthPrefix) ? DAYS_OF_MONTH.map((day) => monthPrefix + day) : null;
}

function listDayGroups<Row>(
  index: ReadonlyMap<LocalDate, readonly Row[]>,
  period: Period,
): (readonly Row[])[] {
  const groups: (readonly Row[])[] = [];
  for (const date of listMonthDates(period) ?? index.keys()) {
    const group = isDateInPeriod(date, period) && index.get(date);
    if (group) groups.push(group);
  }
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
