import { LibraryGate } from '../../src/components';
import { ProfitScreen } from '../../src/features/profit/ProfitScreen';
import { t } from '../../src/i18n';

export default function ProfitRoute() {
  return (
    <LibraryGate title={t('profit:title')} requirement="finance_view" skeletonShape="panel">
      <ProfitScreen />
    </LibraryGate>
  );
}
