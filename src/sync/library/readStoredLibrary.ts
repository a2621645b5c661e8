import { toLocalDate } from '../../domain';
import { loadCachedView } from '../cache/loadCachedView';
import type { MutationQueue } from '../queue/MutationQueue';
import type { SyncContext } from '../syncContext';
import type { StoredLibrary } from '../syncTypes';
import { OptimisticView } from './OptimisticView';

/**
 * The stored cache of a library that is not open, with its queue replayed. It makes no request.
 * Resolves with `null` when cancelled, or when no readable cache is stored.
 */
export async function readStoredLibrary(
  { caches, clock, reportError }: SyncContext,
  libraryId: string,
  queue: MutationQueue,
  isCancelled: () => boolean,
): Promise<StoredLibrary | null> {
  const cache = await caches.openCache(libraryId);
  try {
    const { manifest } = cache;
    if (!manifest) return null;
    const loadOptions = { today: toLocalDate(clock.getNowMs()), isCancelled };
    const confirmedView = await loadCachedView(cache, manifest, loadOptions).catch(
      (error: unknown) => reportError('readCache', error),
    );
    if (!confirmedView) return null;
    const optimisticView = new OptimisticView(confirmedView, reportError);
    const entries = queue.listEntriesAfter(manifest.library.sequenceNumber);
    await optimisticView.replayEntries(entries, manifest.member);
    return { view: optimisticView.view, lastSyncedAtMs: manifest.lastSyncedAtMs };
  } finally {
    caches.closeCache(cache);
  }
}
