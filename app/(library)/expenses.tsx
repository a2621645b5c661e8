import { LibraryGate } from '../../src/components';
import { ExpensesScreen } from '../../src/features/expenses/ExpensesScreen';
import { t } from '../../src/i18n';

export default function ExpensesRoute() {
  return (
    <LibraryGate title={t('expenses:title')} requirement="expenses">
      <ExpensesScreen />
    </LibraryGate>
  );
}
