import { LibraryGate } from '../../src/components';
import { TemplatesScreen } from '../../src/features/templates/TemplatesScreen';

export default function TemplatesRoute() {
  return (
    <LibraryGate title="Templates" requirement="templates" skeletonShape="panel">
      <TemplatesScreen />
    </LibraryGate>
  );
}
