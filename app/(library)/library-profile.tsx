import { LibraryGate } from '../../src/components';
import { LibraryProfileScreen } from '../../src/features/libraries/LibraryProfileScreen';
import { t } from '../../src/i18n';

export default function LibraryProfileRoute() {
  return (
    <LibraryGate title={t('libraries:profile.title')} requirement="owner">
      <LibraryProfileScreen />
    </LibraryGate>
  );
}
