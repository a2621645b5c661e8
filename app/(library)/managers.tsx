import { LibraryGate } from '../../src/components';
import { ManagersScreen } from '../../src/features/managers/ManagersScreen';

export default function ManagersRoute() {
  return (
    <LibraryGate title="Managers" requirement="owner">
      <ManagersScreen />
    </LibraryGate>
  );
}
