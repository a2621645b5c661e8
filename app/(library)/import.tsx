import { LibraryGate } from '../../src/components';
import { ImportScreen } from '../../src/features/importExport/ImportScreen';

export default function ImportRoute() {
  return (
    <LibraryGate title="Import students" requirement="owner" skeletonShape="panel">
      <ImportScreen />
    </LibraryGate>
  );
}
