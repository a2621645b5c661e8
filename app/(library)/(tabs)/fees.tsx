import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { FeeHistoryScreen } from '../../../src/features/fees/history/FeeHistoryScreen';
import { t } from '../../../src/i18n';

export default function FeesRoute() {
  const link = useLocalSearchParams<{ status?: string; period?: string }>();
  return (
    <LibraryGate title={t('fees:history.title')} requirement="fees" isTab skeletonShape="panel">
      <FeeHistoryScreen link={link} />
    </LibraryGate>
  );
}
