import { LibraryGate } from '../../src/components';
import { ProfitScreen } from '../../src/features/profit/ProfitScreen';

export default function ProfitRoute() {
  return (
    <LibraryGate title="Net profit" requirement="finance_view" skeletonShape="panel">
      <ProfitScreen />
    </LibraryGate>
  );
}
