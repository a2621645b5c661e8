import { LibraryGate } from '../../src/components';
import { ImportScreen } from '../../src/features/importExport/ImportScreen';
import { t } from '../../src/i18n';

export default function ImportRoute() {
  return (
    <LibraryGate title={t('importExport:import.title')} requirement="owner" skeletonShape="panel">
      <ImportScreen />
    </LibraryGate>
  );
}
