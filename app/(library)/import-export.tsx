import { LibraryGate } from '../../src/components';
import { ImportExportScreen } from '../../src/features/importExport/ImportExportScreen';

export default function ImportExportRoute() {
  return (
    <LibraryGate title="Import & export" requirement="reports" skeletonShape="panel">
      <ImportExportScreen />
    </LibraryGate>
  );
}
