import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';

import {
  Banner,
  Button,
  Columns,
  Header,
  Panel,
  ProgressBar,
  Screen,
  Skeleton,
  StatTile,
  Text,
} from '../../components';
import { formatInteger } from '../../domain';
import { t } from '../../i18n';
import type { RestoreResult } from '../../shared/photos/photoBackup';
import { usePhotoBackup } from './usePhotoBackup';

function RestoreBanner({ result }: { result: RestoreResult }) {
  const { restoredPaths, presentCount, skippedCount, isDamaged } = result;
  const matchedCount = restoredPaths.length + presentCount;
  if (matchedCount === 0) {
    const messageKey = skippedCount > 0 ? 'photos:restore.noMatch' : 'photos:restore.notBackup';
    return <Banner tone="error" message={t(messageKey)} />;
  }
  const sentences = [
    restoredPaths.length > 0 && t('photos:restore.restored', { count: restoredPaths.length }),
    presentCount > 0 && t('photos:restore.present', { count: presentCount }),
    skippedCount > 0 && t('photos:restore.skipped', { count: skippedCount }),
    isDamaged && t('photos:restore.damaged'),
  ];
  return (
    <Banner
      tone={isDamaged ? 'warning' : 'success'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function PhotoBackupScreen() {
  const backup = usePhotoBackup();
  const { presentCount, studentPhotoCount, progress, failedTask, restoreResult } = backup;
  const header = <Header title={t('photos:backup.title')} hasBackButton />;
  if (presentCount === undefined) {
    return (
      <Screen header={header}>
        <Skeleton shape="panel" />
      </Screen>
    );
  }
  const missingCount = studentPhotoCount - presentCount;

  return (
    <Screen header={header}>
      <Columns>
        <StatTile label={t('photos:backup.onThisPhone')} value={formatInteger(presentCount)} />
        <StatTile label={t('photos:backup.elsewhere')} value={formatInteger(missingCount)} />
      </Columns>
      <Panel label={t('photos:backup.label')}>
        <Text variant="subheading">{t('photos:backup.heading')}</Text>
        <Text tone="secondary">
          {t(presentCount > 0 ? 'photos:backup.message' : 'photos:backup.none')}
        </Text>
        {progress?.task === 'backup' && (
          <ProgressBar
            label={t('photos:backup.progress')}
            completedCount={progress.completedCount}
            totalCount={presentCount}
          />
        )}
        {failedTask === 'backup' && <Banner tone="error" message={t('photos:backup.failed')} />}
        {presentCount > 0 && (
          <Button
            variant="accent"
            icon={Share2}
            label={t('photos:backup.action')}
            disabled={progress?.task === 'restore'}
            onPress={backup.backUpPhotos}
          />
        )}
      </Panel>
      <Panel label={t('photos:restore.label')}>
        <Text variant="subheading">{t('photos:restore.heading')}</Text>
        <Text tone="secondary">{t('photos:restore.message')}</Text>
        {progress?.task === 'restore' && (
          <ProgressBar
            label={t('photos:restore.progress')}
            completedCount={progress.completedCount}
          />
        )}
        {failedTask === 'restore' && <Banner tone="error" message={t('photos:restore.failed')} />}
        {restoreResult && <RestoreBanner result={restoreResult} />}
        <Button
          variant={presentCount === 0 ? 'accent' : 'outline'}
          icon={FileDown}
          label={t('photos:restore.action')}
          disabled={progress?.task === 'backup'}
          onPress={backup.restorePhotos}
        />
      </Panel>
    </Screen>
  );
}
