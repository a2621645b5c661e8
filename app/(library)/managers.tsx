import { LibraryGate } from '../../src/components';
import { ManagersScreen } from '../../src/features/managers/ManagersScreen';
import { t } from '../../src/i18n';

export default function ManagersRoute() {
  return (
    <LibraryGate title={t('managers:title')} requirement="owner">
      <ManagersScreen />
    </LibraryGate>
  );
}
