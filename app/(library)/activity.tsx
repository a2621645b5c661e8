import { LibraryGate } from '../../src/components';
import { ActivityScreen } from '../../src/features/activity/ActivityScreen';

export default function ActivityRoute() {
  return (
    <LibraryGate title="Activity" requirement="owner">
      <ActivityScreen />
    </LibraryGate>
  );
}
