import type { LocalDate, Period } from '../common/dates';
import { compareText } from '../common/text';
import type { LibraryView } from '../view/LibraryView';
import type { Expense } from './records';
import { listPeriodExpenses, sumExpenses, type ExpenseTotals } from './totals';

export interface ExpenseList {
  /** Newest first. */
  expenses: readonly Expense[];
  totals: ExpenseTotals;
}

function compareNewestFirst(first: Expense, second: Expense): number {
  return (
    compareText(second.date, first.date) ||
    second.recordedAtMs - first.recordedAtMs ||
    compareText(first.id, second.id)
  );
}

export function getExpenseList(view: LibraryView, _today: LocalDate, period: Period): ExpenseList {
  const expenses = listPeriodExpenses(view, period).sort(compareNewestFirst);
  return { expenses, totals: sumExpenses(expenses) };
}

export function getExpense(
  view: LibraryView,
  _today: LocalDate,
  expenseId: string | undefined,
): Expense | undefined {
  return view.getRecord('expenses', expenseId);
}
