import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { FeeHistoryScreen } from '../../../src/features/fees/FeeHistoryScreen';

export default function FeesRoute() {
  const link = useLocalSearchParams<{ status?: string; period?: string }>();
  return (
    <LibraryGate title="Fee history" requirement="fees" isTab skeletonShape="panel">
      <FeeHistoryScreen link={link} />
    </LibraryGate>
  );
}
