import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { ClosureScreen } from '../../src/features/pauses/ClosureScreen';
import { t } from '../../src/i18n';

export default function ClosureRoute() {
  const linkedPeriod = useLocalSearchParams<{ startDate?: string; endDate?: string }>();
  return (
    <LibraryGate title={t('pauses:closure.title')} requirement="owner" dataScope="desk">
      <ClosureScreen linkedPeriod={linkedPeriod} />
    </LibraryGate>
  );
}
