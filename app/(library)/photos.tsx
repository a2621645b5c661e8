import { LibraryGate } from '../../src/components';
import { PhotoBackupScreen } from '../../src/features/photoBackup/PhotoBackupScreen';
import { t } from '../../src/i18n';

export default function PhotosRoute() {
  return (
    <LibraryGate
      title={t('photos:backup.title')}
      dataScope="desk"
      requirement="students"
      skeletonShape="panel"
    >
      <PhotoBackupScreen />
    </LibraryGate>
  );
}
