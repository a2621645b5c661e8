import { getCollectedPaise } from '../billing/invoices/invoices';
import type { EntryMode, Payment } from '../billing/records';
import type { Period } from '../common/dates';
import { createPeriodIndex, getMonthKey } from '../view/groups';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { collectRecords } from '../view/recordIndexes';
import type { Expense, ExpenseCategory } from './records';

export interface CollectionTotals {
  totalPaise: number;
  paiseByMode: Record<EntryMode, number>;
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
  const paiseByMode = { cash: 0, upi: 0, card: 0, bank: 0, other: 0, deposit: 0, advance: 0 };
  let totalPaise = 0;
  payments.forEach((payment) => {
    const collectedPaise = getCollectedPaise(payment);
    paiseByMode[payment.mode] += collectedPaise;
    totalPaise += collectedPaise;
  });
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

const expenseIndex = createPeriodIndex(
  (expenses: readonly Expense[]) => expenses,
  ({ date }) => date,
);

export const paymentIndex = createPeriodIndex(
  (ledgers: readonly Ledger[]) => collectRecords(ledgers, 'payments'),
  ({ paidOn }) => paidOn,
);

/** In no particular order. */
export function listPeriodExpenses(view: LibraryView, period: Period): Expense[] {
  return expenseIndex.listPeriodRows([view.listRecords('expenses')], period);
}

/** In no particular order, voided entries included. */
export function listPeriodPayments(view: LibraryView, period: Period): Payment[] {
  const isAfterArchive = getMonthKey(period.startDate) >= getMonthKey(view.contents.archivedOn);
  const groups = isAfterArchive ? view.listOpenLedgerGroups() : view.listLedgerGroups();
  return paymentIndex.listPeriodRows(groups, period);
}

export function calculateCollections(view: LibraryView, period: Period): CollectionTotals {
  return sumPayments(listPeriodPayments(view, period));
}

export function calculateProfit(view: LibraryView, period: Period): ProfitSummary {
  const collections = calculateCollections(view, period);
  const expenses = sumExpenses(listPeriodExpenses(view, period));
  return { collections, expenses, netProfitPaise: collections.totalPaise - expenses.totalPaise };
}
