import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { ExpenseFormScreen } from '../../src/features/expenses/ExpenseFormScreen';

export default function ExpenseRoute() {
  const { expenseId, correct } = useLocalSearchParams<{ expenseId?: string; correct?: string }>();
  return (
    <LibraryGate title="Expense" requirement="expenses" skeletonShape="panel">
      <ExpenseFormScreen expenseId={expenseId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
