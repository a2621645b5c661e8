import { LibraryGate } from '../../src/components';
import { TemplatesScreen } from '../../src/features/templates/TemplatesScreen';
import { t } from '../../src/i18n';

export default function TemplatesRoute() {
  return (
    <LibraryGate title={t('templates:title')} requirement="templates" skeletonShape="panel">
      <TemplatesScreen />
    </LibraryGate>
  );
}
