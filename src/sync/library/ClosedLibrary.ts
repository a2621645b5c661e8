import { listReadableCollections, toLocalDate, type Member } from '../../domain';
import { hasSameReadableCollections } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import { loadCachedView } from '../cache/loadCachedView';
import type { MutationQueue } from '../queue/MutationQueue';
import { createLock } from '../scheduling/lock';
import type { SyncContext } from '../syncContext';
import type { StoredLibrary } from '../syncTypes';
import { buildView } from './buildView';
import { ChangeFetcher } from './ChangeFetcher';
import { replayEntries } from './runEntries';

/** The cursor of a library without a cache: no stored cache is older than any change. */
const NO_CACHE = Infinity;

/** Reads and updates the stored cache of a library while it is not open. */
export class ClosedLibrary {
  private readonly lock = createLock();
  private isCancelled = false;

  constructor(
    private readonly context: SyncContext,
    private readonly queue: MutationQueue,
    private readonly isClosed: () => boolean,
  ) {}

  /** Call it when the library opens or closes, because the running operation is then outdated. */
  cancelOperation(): void {
    this.isCancelled = true;
  }

  /** The stored cache with the queue replayed over it. It makes no request. */
  readLibrary(): Promise<StoredLibrary | null> {
    return this.runWithCache(async (cache) => {
      const confirmedView = await this.loadView(cache);
      if (!cache.manifest || !confirmedView) return null;
      const { library, member, lastSyncedAtMs } = cache.manifest;
      const entries = this.queue.listEntriesAfter(library.sequenceNumber);
      const replay = { confirmedView, entries, member };
      return { view: await replayEntries(replay, this.context.reportError), lastSyncedAtMs };
    });
  }

  async updateLibrary(canDownload: boolean): Promise<void> {
    const cursor = await this.runWithCache((cache) => this.refreshCache(cache));
    if (cursor === NO_CACHE && canDownload) {
      await this.runWithCache((cache) => this.storeServerChanges(cache));
    }
  }

  /** A stored cache without an accepted entry's records would hide it on a later, offline start. */
  async removeAcceptedEntries(): Promise<void> {
    if (!this.isClosed() || this.queue.acceptedCount === 0) return;
    await this.runWithCache(async (cache) => {
      const lastAcceptedNumber = this.queue.getLastAcceptedNumber();
      const cursor = await this.refreshCache(cache);
      if (cursor === null || this.isCancelled) return;
      this.queue.removeAcceptedEntries(Math.min(cursor, lastAcceptedNumber));
      if (cursor < lastAcceptedNumber) {
        throw new Error(`Cursor ${cursor} is behind accepted sequenceNumber ${lastAcceptedNumber}`);
      }
    });
  }

  /**
   * Only the cache that was opened last may commit. So `operation` runs alone, and never while the
   * library is open; the result is then `null`.
   */
  private runWithCache<Result>(operation: (cache: LibraryCache) => Promise<Result>) {
    const { caches } = this.context;
    return this.lock.runExclusive(async () => {
      if (!this.isClosed()) return null;
      this.isCancelled = false;
      const cache = await caches.openCache(this.queue.libraryId);
      return operation(cache).finally(() => caches.closeCache(cache));
    });
  }

  /** Updates the stored cache, or removes one that cannot be updated. */
  private async refreshCache(cache: LibraryCache): Promise<number | null> {
    const cursor = cache.manifest ? await this.storeServerChanges(cache) : NO_CACHE;
    if (this.isCancelled) return null;
    if (cursor === NO_CACHE) await this.context.caches.removeCache(cache.libraryId);
    return cursor;
  }

  /** Resolves with the stored cursor, or with `null` when cancelled or when fetching is blocked. */
  private async storeServerChanges(cache: LibraryCache): Promise<number | null> {
    const { libraryId, manifest } = cache;
    const member = await this.fetchMember();
    if (member?.status !== 'active') return NO_CACHE;
    if (manifest && !hasSameReadableCollections(member, manifest.member)) return NO_CACHE;

    const fetcher = new ChangeFetcher(this.context, { libraryId, member, cached: manifest });
    const result = await fetcher.fetchChanges();
    if (result.status !== 'fetched') return result.status === 'blocked' ? null : NO_CACHE;
    const lastSyncedAtMs = this.context.clock.getNowMs();
    const view = manifest
      ? (await this.loadView(cache))?.withChanges(result.changes, result.library)
      : await buildView(result.library, result.changes, toLocalDate(lastSyncedAtMs));
    if (this.isCancelled) return null;
    if (!view) return NO_CACHE;
    const readableCollections = listReadableCollections(member);
    const state = { view, member, lastSyncedAtMs, readableCollections };
    return this.context.caches.commitCache(cache, state);
  }

  private async loadView(cache: LibraryCache) {
    const { clock, reportError } = this.context;
    if (!cache.manifest) return null;
    const options = { today: toLocalDate(clock.getNowMs()), isCancelled: () => this.isCancelled };
    return loadCachedView(cache, cache.manifest, options).catch((error: unknown) => {
      reportError('readCache', error);
      return null;
    });
  }

  private fetchMember(): Promise<Member | null> {
    const { backend, connection, userId } = this.context;
    let unsubscribe: (() => void) | undefined;
    const watchMember = () =>
      new Promise<Member | null>((onChange, onError) => {
        unsubscribe = backend.watchMember(this.queue.libraryId, userId, { onChange, onError });
      });
    return connection.sendRequest(watchMember).finally(() => unsubscribe?.());
  }
}
