import { LibraryGate } from '../../src/components';
import { CASH_PERMISSIONS } from '../../src/domain/closings';
import { ClosingsScreen } from '../../src/features/closings/ClosingsScreen';
import { t } from '../../src/i18n';

export default function ClosingsRoute() {
  return (
    <LibraryGate
      title={t('closings:list.title')}
      requirement={[...CASH_PERMISSIONS, 'finance_view']}
    >
      <ClosingsScreen />
    </LibraryGate>
  );
}
