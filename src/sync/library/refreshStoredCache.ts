import { listReadableCollections, toLocalDate, type Member } from '../../domain';
import { hasSameReadableCollections } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import { loadCachedView } from '../cache/loadCachedView';
import type { SyncContext } from '../syncContext';
import { buildView } from './buildView';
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

/** A `blocked` cache stays as it is until its library is opened. */
async function stageServerChanges(
  context: SyncContext,
  cache: LibraryCache,
): Promise<'staged' | 'unusable' | 'blocked'> {
  const { libraryId, manifest } = cache;
  if (!manifest) return 'unusable';
  const member = await fetchMember(context, libraryId);
  if (!member || !hasSameReadableCollections(member, manifest.member)) return 'unusable';

  const fetcher = new ChangeFetcher(context, { libraryId, member, cached: manifest });
  const result = await fetcher.fetchChanges();
  if (result.status === 'blocked') return 'blocked';
  if (result.status !== 'fetched') return 'unusable';
  const lastSyncedAtMs = context.clock.getNowMs();
  const loadOptions = { today: toLocalDate(lastSyncedAtMs), isCancelled: () => false };
  const storedView = await loadCachedView(cache, manifest, loadOptions).catch((error: unknown) =>
    context.reportError('readCache', error),
  );
  if (!storedView) return 'unusable';
  const view = storedView.withChanges(result.changes, result.library);
  const readableCollections = listReadableCollections(member);
  cache.stageState({ view, member, lastSyncedAtMs, readableCollections });
  return 'staged';
}

/** Stores a whole library that is not open and has no cache. */
export async function downloadStoredCache(
  context: SyncContext,
  libraryId: string,
  isCancelled: () => boolean,
): Promise<void> {
  const { caches } = context;
  const cache = await caches.openCache(libraryId);
  try {
    const member = await fetchMember(context, libraryId);
    if (member?.status !== 'active') return;
    const fetcher = new ChangeFetcher(context, { libraryId, member, cached: null });
    const result = await fetcher.fetchChanges();
    if (result.status !== 'fetched') return;
    const lastSyncedAtMs = context.clock.getNowMs();
    const view = await buildView(result.library, result.changes, toLocalDate(lastSyncedAtMs));
    const readableCollections = listReadableCollections(member);
    cache.stageState({ view, member, lastSyncedAtMs, readableCollections });
    if (!isCancelled()) await caches.commitCache(cache);
  } finally {
    caches.closeCache(cache);
  }
}

/**
 * Updates the stored cache of a library that is not open, or removes one that cannot be updated.
 * Resolves with a cursor that no stored cache is older than, or `null` when cancelled or blocked.
 */
export async function refreshStoredCache(
  context: SyncContext,
  libraryId: string,
  isCancelled: () => boolean,
): Promise<number | null> {
  const { caches } = context;
  const cache = await caches.openCache(libraryId);
  try {
    const outcome = await stageServerChanges(context, cache);
    if (isCancelled() || outcome === 'blocked') return null;
    if (outcome === 'staged') return await caches.commitCache(cache);
    await caches.removeCache(libraryId);
    return Infinity;
  } finally {
    caches.closeCache(cache);
  }
}
