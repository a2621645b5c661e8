import type { Member } from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import { hasSameReadableCollections } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import type { SyncContext } from '../syncContext';
import { ChangeFetcher } from './ChangeFetcher';

async function fetchMember(context: SyncContext, libraryId: string): Promise<Member | null> {
  const { backend, connection, userId } = context;
  let unsubscribe: (() => void) | undefined;
  try {
    return await connection.sendRequest(
      () =>
        new Promise<Member | null>((onChange, onError) => {
          unsubscribe = backend.watchMember(libraryId, userId, { onChange, onError });
        }),
    );
  } finally {
    unsubscribe?.();
  }
}

/** Stages the server's changes. Resolves with `false` when the stored cache is of no more use. */
async function stageServerChanges(context: SyncContext, cache: LibraryCache): Promise<boolean> {
  const { libraryId, manifest } = cache;
  if (!manifest) return false;
  const member = await fetchMember(context, libraryId);
  if (!member || !hasSameReadableCollections(member, manifest.member)) return false;

  const cursor = manifest.library.sequenceNumber;
  const result = await new ChangeFetcher(context, { libraryId, member, cursor }).fetchChanges();
  if (result.status !== 'fetched') return false;
  try {
    for (const chunk of manifest.chunks) {
      await yieldToEventLoop();
      await cache.readChunks([chunk]);
    }
  } catch (error) {
    context.reportError('readCache', error);
    return false;
  }
  const lastSyncedAtMs = context.clock.getNowMs();
  cache.stageChanges({ library: result.library, member, lastSyncedAtMs }, result.changes);
  return true;
}

/**
 * Updates the stored cache of a library that is not open, or removes one that cannot be updated.
 * Resolves with a cursor that no stored cache is older than, or with `null` when cancelled.
 */
export async function refreshStoredCache(
  context: SyncContext,
  libraryId: string,
  isCancelled: () => boolean,
): Promise<number | null> {
  const { caches } = context;
  const cache = await caches.openCache(libraryId);
  try {
    const isUsable = await stageServerChanges(context, cache);
    if (isCancelled()) return null;
    if (isUsable) return await caches.commitCache(cache);
    await caches.removeCache(libraryId);
    return Infinity;
  } finally {
    caches.closeCache(cache);
  }
}
