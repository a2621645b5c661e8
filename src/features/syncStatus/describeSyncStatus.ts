import type { SyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';

/** "All changes synced" holds only when no library has anything left on this phone. */
export function describeSyncStatus(status: SyncStatus): string {
  const { rejectedCount, pendingCount } = status;
  if (rejectedCount > 0) return t('syncStatus:status.rejected', { count: rejectedCount });
  if (status.hasDamagedValues) return t('syncStatus:status.damaged');
  if (pendingCount > 0) return t('syncStatus:status.pending', { count: pendingCount });
  if (status.isUpdateRequired) return t('syncStatus:status.updateRequired');
  if (!status.isOnline) return t('syncStatus:status.offline');
  if (status.isFailing) return t('syncStatus:status.failing');
  if (status.failedLibraryId || status.otherPendingCount > 0)
    return t('syncStatus:status.otherLibrary');
  return t(status.isLoaded ? 'syncStatus:status.synced' : 'syncStatus:status.loading');
}
