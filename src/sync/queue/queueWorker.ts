import type { LibrarySession } from '../library/LibrarySession';
import { readStoredLibrary } from '../library/readStoredLibrary';
import { downloadStoredCache, refreshStoredCache } from '../library/refreshStoredCache';
import { createLock } from '../scheduling/lock';
import { createRetryTask, PERSISTENT_FAILURE_COUNT } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import type { QueueState } from '../syncTypes';
import { MutationQueue } from './MutationQueue';
import { createSender } from './sender';

interface QueueWorkerOptions {
  libraryId: string;
  /** Returns the session of this library while it is open and has not lost access. */
  getSession(): LibrarySession | null;
  onStateChange(state: QueueState): void;
}

export type QueueWorker = ReturnType<typeof createQueueWorker>;

/** One library's queue with the tasks that empty it, whether or not the library is open. */
export function createQueueWorker(context: SyncContext, options: QueueWorkerOptions) {
  const { libraryId, getSession } = options;
  const queue = new MutationQueue(context, libraryId, publishState);
  /** Increments whenever the library opens or closes. */
  let sessionVersion = 0;
  let isStopped = false;
  const cacheLock = createLock();

  const sender = createSender(context, queue, {
    onStatusChange: publishState,
    async onCheckpoint() {
      await getSession()?.replica?.fetchNow();
    },
    onPause: handleResults,
  });

  const cleanupTask = createRetryTask({
    timers: context.timers,
    connection: context.connection,
    runAttempt: removeAcceptedEntries,
    onFailure(error, failureCount) {
      if (context.connection.isOnline() && failureCount === PERSISTENT_FAILURE_COUNT) {
        context.reportError('refreshStoredCache', error);
      }
    },
  });

  function publishState(): void {
    const { pendingEntries, rejectedEntries, acceptedCount } = queue;
    const unreadableValueCount = queue.store.listDamagedValues().length;
    const hasNewerData = getSession()?.state.fetchBlock?.reason === 'newerData';
    options.onStateChange({
      pendingEntries,
      rejectedEntries,
      sendStatus: hasNewerData ? 'updateRequired' : sender.getStatus(),
      ...(acceptedCount > 0 && { acceptedCount }),
      ...(unreadableValueCount > 0 && { unreadableValueCount }),
    });
  }

  function eraseStudentDetails(): void {
    const state = getSession()?.state;
    if (state?.status === 'ready' && state.view) queue.eraseStudentDetails(state.view);
  }

  function handleResults(): void {
    eraseStudentDetails();
    getSession()?.replica?.handleResults();
    if (!getSession() && queue.acceptedCount > 0) cleanupTask.requestRun();
  }

  /**
   * Only the cache that was opened last may commit. So `operation` runs alone, and never while the
   * library is open; the result is then `null`.
   */
  function runWhileClosed<Result>(operation: (isCancelled: () => boolean) => Promise<Result>) {
    return cacheLock.runExclusive(async () => {
      if (getSession() || isStopped) return null;
      const versionAtStart = sessionVersion;
      return operation(() => sessionVersion !== versionAtStart);
    });
  }

  /** A stored cache without an accepted entry's records would hide it on a later, offline start. */
  async function removeAcceptedEntries(): Promise<void> {
    if (getSession() || queue.acceptedCount === 0) return;
    await runWhileClosed(async (isCancelled) => {
      const lastAcceptedNumber = queue.getLastAcceptedNumber();
      const cursor = await refreshStoredCache(context, libraryId, isCancelled);
      if (cursor === null || isCancelled()) return;
      queue.removeAcceptedEntries(Math.min(cursor, lastAcceptedNumber));
      if (cursor < lastAcceptedNumber) {
        throw new Error(`Cursor ${cursor} is behind accepted sequenceNumber ${lastAcceptedNumber}`);
      }
    });
  }

  return {
    queue,
    isDraining: sender.isDraining,

    /** Call it after the state of the library's session has changed. */
    handleSessionState(): void {
      eraseStudentDetails();
      if (getSession()?.state.fetchBlock) publishState();
    },

    /** Call it after entries were loaded or added. */
    handleNewEntries(): void {
      if (queue.unsentCount > 0) sender.requestRun();
      getSession()?.replica?.replayQueue();
    },

    handleSessionChange(): void {
      sessionVersion += 1;
      handleResults();
    },

    readStoredLibrary: () =>
      runWhileClosed((isCancelled) => readStoredLibrary(context, libraryId, queue, isCancelled)),

    async updateStoredLibrary(canDownload: boolean): Promise<void> {
      await runWhileClosed(async (isCancelled) => {
        const cursor = await refreshStoredCache(context, libraryId, isCancelled);
        const hasNoCache = cursor === Infinity;
        if (canDownload && hasNoCache && !isCancelled()) {
          await downloadStoredCache(context, libraryId, isCancelled);
        }
      });
    },

    async retryNow(): Promise<void> {
      await sender.runNow();
      await cleanupTask.runNow();
    },

    stopWorker(): Promise<void> {
      isStopped = true;
      sessionVersion += 1;
      sender.stopTask();
      cleanupTask.stopTask();
      return queue.stopQueue();
    },
  };
}
