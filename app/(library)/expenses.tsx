import { LibraryGate } from '../../src/components';
import { ExpensesScreen } from '../../src/features/expenses/ExpensesScreen';

export default function ExpensesRoute() {
  return (
    <LibraryGate title="Expenses" requirement="expenses">
      <ExpensesScreen />
    </LibraryGate>
  );
}
