import { LibraryGate } from '../../src/components';
import { CashSummaryScreen } from '../../src/features/cashSummary/CashSummaryScreen';
import { t } from '../../src/i18n';

export default function CashSummaryRoute() {
  return (
    <LibraryGate title={t('cashSummary:title')} requirement="finance_view" skeletonShape="panel">
      <CashSummaryScreen />
    </LibraryGate>
  );
}
