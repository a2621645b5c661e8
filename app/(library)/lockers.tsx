import { LibraryGate } from '../../src/components';
import { LockersScreen } from '../../src/features/lockers/LockersScreen';
import { t } from '../../src/i18n';

export default function LockersRoute() {
  return (
    <LibraryGate title={t('lockers:title')} requirement={['students', 'seats']} dataScope="desk">
      <LockersScreen />
    </LibraryGate>
  );
}
