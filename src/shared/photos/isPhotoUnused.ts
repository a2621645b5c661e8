import {
  getMutationPhotoPath,
  getSetupProgress,
  getStudentPhotoPaths,
  type LocalDate,
  type Member,
} from '../../domain';
import type { SyncState } from '../../sync/syncTypes';
import type { PhotoFile } from './photoFiles';

export interface PhotoUsage {
  userId: string;
  /** The user's member records, or `null` before they have been fetched. */
  members: readonly Member[] | null;
  syncState: Pick<SyncState, 'areQueuesLoaded' | 'queues' | 'openLibrary'>;
  today: LocalDate;
}

function isPhotoQueued(photoPath: string, queues: SyncState['queues']): boolean {
  return Object.values(queues).some(
    ({ pendingEntries, rejectedEntries }) =>
      pendingEntries.some((entry) => getMutationPhotoPath(entry) === photoPath) ||
      rejectedEntries.some(({ entry }) => getMutationPhotoPath(entry) === photoPath),
  );
}

/** Returns `false` whenever this phone cannot tell, because a photo has no other copy. */
export function isPhotoUnused(
  { photoPath, owner }: PhotoFile,
  { userId, members, syncState, today }: PhotoUsage,
): boolean {
  const { areQueuesLoaded, queues, openLibrary } = syncState;
  if (!areQueuesLoaded || openLibrary?.status !== 'ready' || !openLibrary.view) return false;
  const { view, libraryId, member } = openLibrary;
  if (getStudentPhotoPaths(view, today).has(photoPath)) return false;
  if (isPhotoQueued(photoPath, queues)) return false;

  if (!owner) return true;
  if (owner.userId !== userId) return false;
  if (owner.libraryId !== libraryId) {
    // A deleted library leaves no member record. `deleteRevokedPhotos` handles a revocation.
    return members !== null && !members.some((other) => other.libraryId === owner.libraryId);
  }

  // The server can still reject a pending change, which restores the photo that it replaced.
  const hasPendingEntries = (queues[libraryId]?.pendingEntries.length ?? 0) > 0;
  const canReadStudents = member?.role === 'owner' || getSetupProgress(view).hasStudent;
  return canReadStudents && !hasPendingEntries;
}
