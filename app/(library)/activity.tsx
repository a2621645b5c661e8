import { LibraryGate } from '../../src/components';
import { ActivityScreen } from '../../src/features/activity/ActivityScreen';
import { t } from '../../src/i18n';

export default function ActivityRoute() {
  return (
    <LibraryGate title={t('activity:title')} requirement="owner">
      <ActivityScreen />
    </LibraryGate>
  );
}
