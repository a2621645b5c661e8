import { addDaysToDate, getExpectedExpense, type Mutation } from '../../../src/domain';
import { buildExpense } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

export function generateExpense({ random, today }: UserContext): Mutation {
  return buildExpense({ date: addDaysToDate(today, -random.nextInteger(0, 40)) });
}

/** Picks the dearest expense, so that two phones change the same one. */
function generateExpenseChange({ random, view }: UserContext) {
  const [expense] = [...view.listRecords('expenses')].sort(
    (first, second) => second.amountPaise - first.amountPaise || (first.id < second.id ? -1 : 1),
  );
  if (!expense) return undefined;
  const input = { expenseId: expense.id, expectedExpense: getExpectedExpense(expense) };
  const changes = { amountPaise: expense.amountPaise + random.nextInteger(1, 99) * 100 };
  return random.pickItem([
    { type: 'editExpense', input: { ...input, changes } },
    { type: 'deleteExpense', input },
  ]);
}

export const FINANCE_GENERATORS: WeightedGenerator[] = [
  [2, generateExpense],
  [1, generateExpenseChange],
];
