import {
  toLocalDate,
  type Library,
  type LibraryView,
  type Member,
  type RecordChange,
} from '../../domain';
import type { Manifest } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import type { MutationQueue } from '../queue/MutationQueue';
import { createLock } from '../scheduling/lock';
import { createRetryTask, PERSISTENT_FAILURE_COUNT, type RetryTask } from '../scheduling/retryTask';
import type { CancelTimer } from '../scheduling/timers';
import type { SyncContext } from '../syncContext';
import type { EnqueueResult, OpenLibraryState, QueueEntry } from '../syncTypes';
import { ChangeFetcher } from './ChangeFetcher';
import { buildDownloadedView, loadCachedView } from './loadView';
import { isJsonEqual, OptimisticView } from './OptimisticView';
import { PartialViewPublisher } from './PartialViewPublisher';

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

/** The phone's copy of one library, for one set of readable collections. */
export class Replica {
  member: Member;

  /** Serialises the updates of the view: saves, replays and fetched changes. */
  private readonly viewLock = createLock();
  private readonly fetcher: ChangeFetcher;
  private readonly fetchTask: RetryTask;
  private readonly commitTask: RetryTask;
  private readonly partialView = new PartialViewPublisher({
    getReplayInput: (library) => {
      const entries = this.options.queue.listEntriesAfter(library.sequenceNumber);
      return { library, member: this.member, entries };
    },
    publishState: (changes) => this.publishState(changes),
  });
  private optimisticView: OptimisticView | null = null;
  private cancelReplayTimer: CancelTimer | null = null;
  private watchedLibrary: Library | null = null;
  /** No stored cache is older than this cursor. */
  private durableCursor = 0;
  private lastSyncedAtMs: number;
  private isFetchRequired = true;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly options: ReplicaOptions,
  ) {
    const { timers, connection, reportError } = context;
    const { cache, member } = options;
    this.member = member;
    this.lastSyncedAtMs = cache.manifest?.lastSyncedAtMs ?? 0;
    this.fetcher = new ChangeFetcher(context, {
      libraryId: cache.libraryId,
      member,
      cursor: cache.manifest?.library.sequenceNumber ?? 0,
      onProgress: (downloadProgress) => this.publishState({ downloadProgress }),
    });
    this.fetchTask = createRetryTask({
      timers,
      connection,
      runAttempt: () => this.fetchChanges(),
      onFailure: (error, failureCount) => {
        this.publishState({ isFetchFailing: true });
        const isPersistent = connection.isOnline() && failureCount === PERSISTENT_FAILURE_COUNT;
        if (isPersistent) reportError('fetchChanges', error);
      },
    });
    this.commitTask = createRetryTask({
      timers,
      runAttempt: () => this.commitCache(),
      onFailure: (error) => reportError('writeCache', error),
    });
    cache.onSuspensionChange = () =>
      this.publishState({ isStorageFull: cache.suspension === 'storageFull' });
  }

  async startReplica(): Promise<void> {
    const { manifest } = this.options.cache;
    if (manifest) await this.loadCache(manifest);
    this.fetchTask.requestRun();
  }

  stopReplica(): void {
    this.isStopped = true;
    this.fetcher.stopFetching();
    this.fetchTask.stopTask();
    this.commitTask.stopTask();
    this.cancelReplayTimer?.();
    this.context.caches.closeCache(this.options.cache);
  }

  /** `member` must have the same readable collections as the one that it replaces. */
  setMember(member: Member): void {
    this.member = member;
    void this.viewLock.runExclusive(async () => this.stageChanges([]));
    this.replayQueue();
  }

  setWatchedLibrary(library: Library): void {
    this.watchedLibrary = library;
    this.fetchTask.requestRun();
  }

  addEntries(
    entries: readonly QueueEntry[],
    replacedMutationId?: string,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    return this.updateView((optimisticView) =>
      optimisticView.addEntries(
        entries,
        this.member,
        (acceptedEntries) => this.options.queue.appendEntries(acceptedEntries, replacedMutationId),
        onProgress,
      ),
    );
  }

  /** Brings the view up to date with the queue. It costs little when nothing has changed. */
  replayQueue(): void {
    if (this.isStopped) return;
    if (!this.optimisticView) return this.partialView.withdrawOutdatedView();
    this.updateView((optimisticView) => this.replayEntries(optimisticView)).catch(
      (error: unknown) => this.context.reportError('replayQueue', error),
    );
  }

  /** Call it when the server has answered entries of the queue. */
  handleResults(): void {
    this.options.queue.removeAcceptedEntries(this.durableCursor);
    this.replayQueue();
    this.fetchTask.requestRun();
  }

  fetchNow(): Promise<void> {
    this.isFetchRequired = true;
    return this.fetchTask.runNow();
  }

  fetchIfBehind(): Promise<void> {
    return this.fetchTask.runNow();
  }

  /** Also tries again to store a cache that did not fit. */
  async storeCacheNow(): Promise<void> {
    await this.context.caches.resumeCache(this.options.cache);
    await this.commitTask.runNow();
  }

  private publishState(changes: Partial<OpenLibraryState>): void {
    if (!this.isStopped) this.options.onStateChange(changes);
  }

  private updateView<Result>(update: (view: OptimisticView) => Promise<Result>): Promise<Result> {
    return this.viewLock.runExclusive(async () => {
      const { optimisticView } = this;
      if (!optimisticView) throw new Error('The view cannot change before it has loaded');
      const { view } = optimisticView;
      const previousVersion = view.version;
      const result = await update(optimisticView);
      if (view.version !== previousVersion) {
        this.publishState({ view });
        this.storeReplay(optimisticView);
      }
      return result;
    });
  }

  /** The timer lets the screen render first, and a save does not wait for the write. */
  private storeReplay(optimisticView: OptimisticView): void {
    const { timers, caches, reportError } = this.context;
    this.cancelReplayTimer ??= timers.startTimer(0, () => {
      this.cancelReplayTimer = null;
      caches
        .storeReplay(this.options.cache, () => optimisticView.serializeReplay())
        .catch((error: unknown) => reportError('writeCache', error));
    });
  }

  private replayEntries(
    optimisticView: OptimisticView,
    library = optimisticView.confirmedLibrary,
    changes: readonly RecordChange[] = [],
  ): Promise<void> {
    const entries = this.options.queue.listEntriesAfter(library.sequenceNumber);
    return optimisticView.replayEntries(entries, this.member, library, changes);
  }

  private async publishWholeView(view: LibraryView): Promise<void> {
    const optimisticView = new OptimisticView(view, this.context.reportError);
    await this.replayEntries(optimisticView);
    this.optimisticView = optimisticView;
    this.publishState({ status: 'ready', view, downloadProgress: null });
    this.storeReplay(optimisticView);
    // The queue can change while the first replay runs.
    this.replayQueue();
  }

  private async loadCache(manifest: Manifest): Promise<void> {
    const { cache } = this.options;
    try {
      const replay = await cache.readReplay();
      const view = await loadCachedView(cache, manifest, {
        today: toLocalDate(this.context.clock.getNowMs()),
        isCancelled: () => this.isStopped,
        onHomeRecords: (buildView) =>
          this.partialView.publishView(manifest.library, replay, buildView),
      });
      if (!view || this.isStopped) return;
      this.durableCursor = manifest.library.sequenceNumber;
      await this.publishWholeView(view);
    } catch (error) {
      if (this.isStopped) return;
      this.context.reportError('readCache', error);
      this.options.onCacheInvalid();
    }
  }

  private isBehindServer(): boolean {
    const library = this.optimisticView?.confirmedLibrary;
    if (!library || this.isFetchRequired) return true;
    if (this.options.queue.getLastAcceptedNumber() > library.sequenceNumber) return true;
    const { watchedLibrary } = this;
    // The whole document is compared, so that a field without a new `sequenceNumber` also arrives.
    return watchedLibrary !== null && !isJsonEqual(watchedLibrary, library);
  }

  private async fetchChanges(): Promise<void> {
    const { cache, isFetchDeferred, onCacheInvalid, onLibraryDeleted } = this.options;
    // While the cache loads or a long queue drains, the end of that work requests the fetch.
    if (this.optimisticView ? isFetchDeferred() : cache.manifest) return;
    if (!this.isBehindServer()) return;

    this.isFetchRequired = false;
    const result = await this.fetcher.fetchChanges(this.watchedLibrary).catch((error: unknown) => {
      this.isFetchRequired = true;
      throw error;
    });
    if (this.isStopped) return;
    if (result.status === 'libraryDeleted') return onLibraryDeleted();
    if (result.status === 'cursorInvalid') return onCacheInvalid();

    const { library, changes } = result;
    this.lastSyncedAtMs = this.context.clock.getNowMs();
    if (this.optimisticView) {
      await this.updateView(async (optimisticView) => {
        await this.replayEntries(optimisticView, library, changes);
        this.stageChanges(changes);
      });
    } else {
      const view = await buildDownloadedView(library, changes, toLocalDate(this.lastSyncedAtMs));
      await this.viewLock.runExclusive(async () => {
        await this.publishWholeView(view);
        this.stageChanges(changes);
      });
    }
    this.publishState({ isFetchFailing: false, lastSyncedAtMs: this.lastSyncedAtMs });
  }

  /** Runs under `viewLock`, so that a cursor is never staged before its records. */
  private stageChanges(changes: readonly RecordChange[]): void {
    const library = this.optimisticView?.confirmedLibrary;
    if (!library || this.isStopped) return;
    const { member, lastSyncedAtMs } = this;
    this.options.cache.stageChanges({ library, member, lastSyncedAtMs }, changes);
    this.commitTask.requestRun();
  }

  private async commitCache(): Promise<void> {
    const cursor = await this.context.caches.commitCache(this.options.cache);
    if (cursor === null || this.isStopped) return;
    this.durableCursor = cursor;
    this.options.queue.removeAcceptedEntries(cursor);
  }
}
