import { getExpectedExpense } from '../../finance/records';
import { pickChangedFields } from '../../records';
import { createFinding, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding } from '../records';

function findBackdatedExpenses(diff: MutationDiff): Finding[] {
  const { today } = diff.context;
  return diff
    .listCreated('expenses')
    .filter(({ date }) => date < today)
    .map((expense) =>
      createFinding('backdatedExpense', expense, { date: today }, getExpectedExpense(expense)),
    );
}

/** An edit of the note alone moves no money. */
function findExpenseEdits(diff: MutationDiff): Finding[] {
  return diff.listUpdated('expenses').flatMap((versions) => {
    const previous = getExpectedExpense(versions.previous);
    const next = getExpectedExpense(versions.next);
    const isChanged = Object.keys(pickChangedFields(previous, next)).length > 0;
    return isChanged ? [createFinding('expenseEdit', versions.next, previous, next)] : [];
  });
}

function findExpenseDeletions(diff: MutationDiff): Finding[] {
  return diff
    .listDeleted('expenses')
    .map((expense) =>
      createFinding('expenseDeletion', expense, getExpectedExpense(expense), { amountPaise: 0 }),
    );
}

export const EXPENSE_RULES: ReviewRule[] = [
  findBackdatedExpenses,
  findExpenseEdits,
  findExpenseDeletions,
];
