import { LibraryGate } from '../../src/components';
import { LibraryProfileScreen } from '../../src/features/libraries/LibraryProfileScreen';

export default function LibraryProfileRoute() {
  return (
    <LibraryGate title="Library profile" requirement="owner">
      <LibraryProfileScreen />
    </LibraryGate>
  );
}
