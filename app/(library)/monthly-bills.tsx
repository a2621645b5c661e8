import { LibraryGate } from '../../src/components';
import { MonthlyBillsScreen } from '../../src/features/monthlyBills/MonthlyBillsScreen';
import { t } from '../../src/i18n';

export default function MonthlyBillsRoute() {
  return (
    <LibraryGate title={t('monthlyBills:title')} requirement="expenses" dataScope="desk">
      <MonthlyBillsScreen />
    </LibraryGate>
  );
}
