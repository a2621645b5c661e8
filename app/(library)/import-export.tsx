import { LibraryGate } from '../../src/components';
import { ImportExportScreen } from '../../src/features/importExport/ImportExportScreen';
import { t } from '../../src/i18n';

export default function ImportExportRoute() {
  return (
    <LibraryGate title={t('importExport:title')} requirement="reports" skeletonShape="panel">
      <ImportExportScreen />
    </LibraryGate>
  );
}
