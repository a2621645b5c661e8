import { LibraryGate } from '../../src/components';
import { PlansScreen } from '../../src/features/plans/PlansScreen';
import { t } from '../../src/i18n';

export default function PlansRoute() {
  return (
    <LibraryGate title={t('plans:title')} requirement="plans" skeletonShape="panel">
      <PlansScreen />
    </LibraryGate>
  );
}
