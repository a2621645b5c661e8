import {
  ArchiveRequiredError,
  isSameValue,
  rejectWith,
  type Library,
  type Member,
  type Mutation,
} from '../../domain';
import { hasSameReadableCollections } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';
import { createQueueEntry } from '../queue/createQueueEntry';
import type { MutationQueue } from '../queue/MutationQueue';
import type { SyncContext } from '../syncContext';
import type { EnqueueResult, OpenLibraryState } from '../syncTypes';
import { Replica } from './Replica';
import { watchDocument, type DocumentWatch } from './watchDocument';

const STATE_WITHOUT_CACHE = {
  view: null,
  downloadProgress: null,
  fetchBlock: null,
  isFetchFailing: false,
  isStorageFull: false,
  lastSyncedAtMs: null,
};

interface LibrarySessionOptions {
  queue: MutationQueue;
  isFetchDeferred(): boolean;
  onStateChange(state: OpenLibraryState): void;
}

/** The open library: it follows the member and the library document, and owns the replica. */
export class LibrarySession {
  state: OpenLibraryState;
  replica: Replica | null = null;

  private watches: DocumentWatch[] = [];
  private stateWaiters: (() => void)[] = [];
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly options: LibrarySessionOptions,
  ) {
    this.state = {
      ...STATE_WITHOUT_CACHE,
      libraryId: options.queue.libraryId,
      status: 'loading',
      member: null,
    };
  }

  /** Call it once the queue has loaded. */
  async startSession(): Promise<void> {
    if (this.isStopped) return;
    const { caches } = this.context;
    const cache = await caches.openCache(this.state.libraryId);
    if (this.isStopped || !cache.manifest) caches.closeCache(cache);
    if (this.isStopped) return;
    if (cache.manifest) {
      const { member, lastSyncedAtMs } = cache.manifest;
      this.startReplica(cache, member, { member, lastSyncedAtMs });
    } else {
      this.updateState({ status: 'downloading' });
    }
    this.startWatches();
  }

  stopSession(): void {
    this.isStopped = true;
    this.replica?.stopReplica();
    this.replica = null;
    for (const watch of this.watches) watch.stopWatch();
    this.notifyWaiters();
  }

  async enqueueMutations(
    mutations: readonly Mutation[],
    replacedMutationId?: string,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    const entries = mutations.map((mutation) => createQueueEntry(this.context, mutation));
    let isArchiveRequired = false;
    for (;;) {
      const { libraryId, status, isFetchFailing, fetchBlock } = this.state;
      if (status === 'closed') return entries.map(() => rejectWith({ code: 'notMember' }));
      if (this.replica && (status === 'ready' || (status === 'deskReady' && !isArchiveRequired))) {
        try {
          return await this.replica.publisher.addEntries(entries, replacedMutationId, onProgress);
        } catch (error) {
          if (!(error instanceof ArchiveRequiredError)) throw error;
          isArchiveRequired = true;
          continue;
        }
      }
      const canDownload = this.context.connection.isOnline() && !isFetchFailing && !fetchBlock;
      if (this.isStopped || (status === 'downloading' && !canDownload)) {
        throw new Error(`Library ${libraryId} cannot take a mutation in status ${status}`);
      }
      await new Promise<void>((resolve) => this.stateWaiters.push(resolve));
    }
  }

  async retryNow(): Promise<void> {
    for (const watch of this.watches) watch.retryNow();
    await this.replica?.fetchScheduler.fetchNow();
  }

  /** Replaces the phone's copy, which the user has had the chance to export. */
  downloadRestoredLibrary(): void {
    if (!this.replica || this.state.fetchBlock?.reason !== 'restored') return;
    this.options.queue.resetAcceptedEntries();
    this.startDownload(this.replica.member);
  }

  /** Lets the saves that wait for `ready` check the state again. */
  notifyWaiters(): void {
    for (const resolve of this.stateWaiters.splice(0)) resolve();
  }

  private updateState(changes: Partial<OpenLibraryState>): void {
    const keys = Object.keys(changes) as (keyof OpenLibraryState)[];
    if (keys.every((key) => changes[key] === this.state[key])) return;
    this.state = { ...this.state, ...changes };
    this.options.onStateChange(this.state);
    this.notifyWaiters();
  }

  private startWatches(): void {
    if (this.isStopped) return;
    const { backend, timers, userId } = this.context;
    const { libraryId } = this.state;
    const memberWatch = watchDocument<Member>(
      timers,
      (listener) => backend.watchMember(libraryId, userId, listener),
      {
        onChange: (member) => this.handleMember(member),
        onError: () => this.handleWatchError(),
      },
    );
    this.watches = [
      memberWatch,
      watchDocument<Library>(timers, (listener) => backend.watchLibrary(libraryId, listener), {
        onChange: (library) =>
          library ? this.replica?.fetchScheduler.setWatchedLibrary(library) : this.closeLibrary(),
        onError: () => {
          this.handleWatchError();
          // Deleting a library denies this listener, and the member listener can miss the deletion.
          memberWatch.restartWatch();
        },
      }),
    ];
  }

  private handleMember(member: Member | null): void {
    if (member?.status !== 'active') return this.closeLibrary();
    if (!this.replica || !hasSameReadableCollections(member, this.replica.member)) {
      return this.startDownload(member);
    }
    if (isSameValue(member, this.replica.member)) return;
    this.replica.setMember(member);
    this.updateState({ member });
  }

  /** With a replica, its own fetch tells whether the server can be read. */
  private handleWatchError(): void {
    if (!this.replica) this.updateState({ isFetchFailing: true });
  }

  private startDownload(member: Member): void {
    this.replica?.stopReplica();
    const cache = this.context.caches.resetCache(this.state.libraryId);
    this.startReplica(cache, member, { ...STATE_WITHOUT_CACHE, status: 'downloading', member });
  }

  private startReplica(cache: LibraryCache, member: Member, state: Partial<OpenLibraryState>) {
    const replica: Replica = new Replica(this.context, {
      queue: this.options.queue,
      isFetchDeferred: this.options.isFetchDeferred,
      cache,
      member,
      onStateChange: (changes) => this.updateState(changes),
      onCacheInvalid: () => this.startDownload(replica.member),
      onLibraryDeleted: () => this.closeLibrary(),
    });
    this.replica = replica;
    this.updateState(state);
    void replica.startReplica();
  }

  private closeLibrary(): void {
    const { caches, reportError } = this.context;
    this.stopSession();
    caches
      .removeCache(this.state.libraryId)
      .catch((error: unknown) => reportError('removeCache', error));
    this.updateState({ ...STATE_WITHOUT_CACHE, status: 'closed', member: null });
  }
}
