import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { ReportsScreen } from '../../src/features/reports/ReportsScreen';
import { t } from '../../src/i18n';

export default function ReportsRoute() {
  const link = useLocalSearchParams<{ kind?: string; period?: string }>();
  return (
    <LibraryGate title={t('reports:title')} requirement="reports" skeletonShape="panel">
      <ReportsScreen link={link} />
    </LibraryGate>
  );
}
