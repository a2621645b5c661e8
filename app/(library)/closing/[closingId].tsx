import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { CASH_PERMISSIONS } from '../../../src/domain/closings';
import { ClosingScreen } from '../../../src/features/closings/ClosingScreen';
import { t } from '../../../src/i18n';

export default function ClosingRoute() {
  const { closingId } = useLocalSearchParams<{ closingId: string }>();
  return (
    <LibraryGate
      title={t('closings:detail.title')}
      requirement={[...CASH_PERMISSIONS, 'finance_view']}
      skeletonShape="panel"
    >
      <ClosingScreen closingId={closingId} />
    </LibraryGate>
  );
}
