import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { ReportsScreen } from '../../src/features/reports/ReportsScreen';

export default function ReportsRoute() {
  const link = useLocalSearchParams<{ kind?: string; period?: string }>();
  return (
    <LibraryGate title="Reports" requirement="reports" skeletonShape="panel">
      <ReportsScreen link={link} />
    </LibraryGate>
  );
}
