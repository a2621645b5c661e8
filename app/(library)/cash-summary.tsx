import { LibraryGate } from '../../src/components';
import { CashSummaryScreen } from '../../src/features/cashSummary/CashSummaryScreen';

export default function CashSummaryRoute() {
  return (
    <LibraryGate title="Daily cash" requirement="finance_view" skeletonShape="panel">
      <CashSummaryScreen />
    </LibraryGate>
  );
}
