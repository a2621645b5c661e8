import { LibraryGate } from '../../src/components';
import { PlansScreen } from '../../src/features/plans/PlansScreen';

export default function PlansRoute() {
  return (
    <LibraryGate title="Plans & shifts" requirement="plans" skeletonShape="panel">
      <PlansScreen />
    </LibraryGate>
  );
}
