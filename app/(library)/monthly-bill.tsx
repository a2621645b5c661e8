import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { BillFormScreen } from '../../src/features/monthlyBills/BillFormScreen';
import { t } from '../../src/i18n';

export default function BillFormRoute() {
  const { billId } = useLocalSearchParams<{ billId?: string }>();
  return (
    <LibraryGate
      title={t('monthlyBills:title')}
      requirement="expenses"
      dataScope="desk"
      skeletonShape="panel"
    >
      <BillFormScreen billId={billId} />
    </LibraryGate>
  );
}
