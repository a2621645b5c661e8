import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { CASH_PERMISSIONS } from '../../src/domain/closings';
import { CloseDayScreen } from '../../src/features/closings/CloseDayScreen';
import { t } from '../../src/i18n';

export default function CloseDayRoute() {
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  return (
    <LibraryGate title={t('closings:title')} requirement={CASH_PERMISSIONS} skeletonShape="panel">
      <CloseDayScreen correctedMutationId={correct} />
    </LibraryGate>
  );
}
