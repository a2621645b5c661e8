import { router } from 'expo-router';

import { Banner, Panel, ProgressBar, Text } from '../../components';
import { useIsOnline } from '../../hooks/useSession';
import { useWakeLock } from '../../hooks/useWakeLock';
import { t } from '../../i18n';
import { useImportProgress } from './useImportProgress';

/** Follows the queue, and renders nothing once every imported student has synced. */
export function ImportProgress() {
  const { totalCount, unsentCount, rejectedCount } = useImportProgress();
  const isOnline = useIsOnline();
  useWakeLock(isOnline && unsentCount > 0);
  return (
    <>
      {unsentCount > 0 && (
        <Panel label={t('importExport:progress.label')}>
          <ProgressBar
            label={
              isOnline ? t('importExport:progress.syncing') : t('importExport:progress.offline')
            }
            completedCount={totalCount - unsentCount}
            totalCount={totalCount}
          />
          <Text variant="secondary">{t('importExport:progress.text')}</Text>
        </Panel>
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          message={t('importExport:progress.rejected', { count: rejectedCount })}
          action={{ label: t('importExport:progress.review'), onPress: () => router.push('/sync') }}
        />
      )}
    </>
  );
}
