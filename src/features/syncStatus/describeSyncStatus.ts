import { formatInteger } from '../../domain';
import type { SyncStatus } from '../../hooks/useSyncStatus';

export function describeSyncStatus(status: SyncStatus): string {
  if (status.rejectedCount > 0) return `${formatInteger(status.rejectedCount)} not saved`;
  if (status.pendingCount > 0) return `${formatInteger(status.pendingCount)} waiting to sync`;
  if (!status.isOnline) return 'Offline';
  if (status.isFailing) return 'Not connected';
  return status.isLoaded ? 'All changes synced' : 'Loading';
}
