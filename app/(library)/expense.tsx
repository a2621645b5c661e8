import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { ExpenseFormScreen } from '../../src/features/expenses/ExpenseFormScreen';
import { t } from '../../src/i18n';

export default function ExpenseRoute() {
  const { expenseId, correct, billId, month } = useLocalSearchParams<{
    expenseId?: string;
    correct?: string;
    billId?: string;
    month?: string;
  }>();
  return (
    <LibraryGate title={t('expenses:form.title')} requirement="expenses" skeletonShape="panel">
      <ExpenseFormScreen
        expenseId={expenseId}
        correctedMutationId={correct}
        billId={billId}
        month={month}
      />
    </LibraryGate>
  );
}
