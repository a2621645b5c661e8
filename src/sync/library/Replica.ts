import {
  isSameValue,
  listReadableCollections,
  prepareHomeSelectors,
  toLocalDate,
  type Member,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import { CACHE_FORMAT_VERSION, type Manifest } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import { loadCachedView } from '../cache/loadCachedView';
import type { MutationQueue } from '../queue/MutationQueue';
import { createRetryTask, type RetryTask } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import type { OpenLibraryState } from '../syncTypes';
import { buildView } from './buildView';
import { ChangeFetcher, type FetchResult } from './ChangeFetcher';
import { createFetchScheduler } from './fetchScheduler';
import { ViewPublisher } from './ViewPublisher';

export interface ReplicaOptions {
  queue: MutationQueue;
  cache: LibraryCache;
  member: Member;
  isFetchDeferred(): boolean;
  onStateChange(changes: Partial<OpenLibraryState>): void;
  /** The cache cannot be used, and the library must be downloaded again. */
  onCacheInvalid(): void;
  onLibraryDeleted(): void;
}

/**
 * The phone's copy of one library, for one set of readable collections. It takes the confirmed view
 * from the cache and then from each fetch, and hands it to the publisher and the cache.
 */
export class Replica {
  member: Member;
  readonly publisher: ViewPublisher;
  readonly fetchScheduler: ReturnType<typeof createFetchScheduler>;

  private readonly commitTask: RetryTask;
  /** No stored cache is older than this cursor. */
  private durableCursor = 0;
  /** The fetch that the confirmed view comes from. */
  private lastFetch: Pick<Manifest, 'lastSyncedAtMs' | 'readableCollections'> | null;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly options: ReplicaOptions,
  ) {
    const { cache, member, queue } = options;
    const { libraryId, manifest } = cache;
    this.member = member;
    this.lastFetch = manifest;
    this.publisher = new ViewPublisher({
      queue,
      reportError: context.reportError,
      getMember: () => this.member,
      publishState: (changes) => this.publishState(changes),
    });
    this.fetchScheduler = createFetchScheduler(context, {
      fetcher: new ChangeFetcher(context, {
        libraryId,
        member,
        cached: manifest,
        onProgress: (downloadProgress) => this.publishState({ downloadProgress }),
      }),
      // A fetch waits while the cache loads, and while a long queue drains.
      isDeferred: () =>
        this.publisher.wholeConfirmedView ? options.isFetchDeferred() : manifest !== null,
      getConfirmedLibrary: () => this.publisher.wholeConfirmedView?.library,
      getLastAcceptedNumber: () => queue.getLastAcceptedNumber(),
      onResult: (result) => this.applyFetchResult(result),
      onFailure: () => this.publishState({ isFetchFailing: true }),
    });
    this.commitTask = createRetryTask({
      timers: context.timers,
      runAttempt: () => this.commitCache(),
      onFailure: (error) => context.reportError('writeCache', error),
    });
    cache.onSuspensionChange = () =>
      this.publishState({ isStorageFull: cache.suspension === 'storageFull' });
  }

  async startReplica(): Promise<void> {
    const { manifest } = this.options.cache;
    if (manifest) await this.loadCache(manifest);
    this.fetchScheduler.requestFetch();
  }

  stopReplica(): void {
    this.isStopped = true;
    this.fetchScheduler.stopFetching();
    this.commitTask.stopTask();
    this.context.caches.closeCache(this.options.cache);
  }

  /** `member` must have the same readable collections as the one that it replaces. */
  setMember(member: Member): void {
    this.member = member;
    this.commitTask.requestRun();
    this.publisher.replayQueue();
  }

  /** Call it when the server has answered entries of the queue. */
  handleResults(): void {
    this.options.queue.removeAcceptedEntries(this.durableCursor);
    this.publisher.replayQueue();
    this.fetchScheduler.requestFetch();
  }

  /** Also tries again to store a cache that did not fit. */
  async storeCacheNow(): Promise<void> {
    await this.context.caches.resumeCache(this.options.cache);
    await this.commitTask.runNow();
  }

  private publishState(changes: Partial<OpenLibraryState>): void {
    if (!this.isStopped) this.options.onStateChange(changes);
  }

  private async loadCache(manifest: Manifest): Promise<void> {
    const today = toLocalDate(this.context.clock.getNowMs());
    try {
      const view = await loadCachedView(this.options.cache, manifest, {
        today,
        isCancelled: () => this.isStopped,
        onDeskView: (deskView) => this.publisher.setConfirmedView(deskView),
      });
      if (!view || this.isStopped) return;
      const steps = prepareHomeSelectors(view, today);
      while (!steps.next().done) await yieldToEventLoop();
      await this.publisher.setConfirmedView(view);
      this.durableCursor = manifest.library.sequenceNumber;
      const isOutdated =
        manifest.formatVersion < CACHE_FORMAT_VERSION || this.member !== manifest.member;
      if (isOutdated) this.commitTask.requestRun();
    } catch (error) {
      if (this.isStopped) return;
      this.context.reportError('readCache', error);
      this.options.onCacheInvalid();
    }
  }

  private async applyFetchResult(result: FetchResult): Promise<void> {
    if (this.isStopped) return;
    if (result.status === 'libraryDeleted') return this.options.onLibraryDeleted();
    if (result.status === 'blocked') {
      this.fetchScheduler.stopFetching();
      return this.publishState({ fetchBlock: result.fetchBlock, isFetchFailing: false });
    }

    const { library, changes } = result;
    const nowMs = this.context.clock.getNowMs();
    const view = this.publisher.wholeConfirmedView;
    if (!view) {
      await this.publisher.setConfirmedView(await buildView(library, changes, toLocalDate(nowMs)));
    } else if (changes.length > 0 || !isSameValue(library, view.library)) {
      await this.publisher.setConfirmedView(view.withChanges(changes, library));
    }
    const readableCollections = listReadableCollections(this.member);
    this.lastFetch = { lastSyncedAtMs: nowMs, readableCollections };
    this.commitTask.requestRun();
    this.publishState({ isFetchFailing: false, lastSyncedAtMs: nowMs });
  }

  private async commitCache(): Promise<void> {
    const view = this.publisher.wholeConfirmedView;
    if (!view || !this.lastFetch) return;
    const { lastSyncedAtMs, readableCollections } = this.lastFetch;
    const state = { view, member: this.member, lastSyncedAtMs, readableCollections };
    const cursor = await this.context.caches.commitCache(this.options.cache, state);
    if (cursor === null || this.isStopped) return;
    this.durableCursor = cursor;
    this.options.queue.removeAcceptedEntries(cursor);
  }
}
