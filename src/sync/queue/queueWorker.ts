import { ClosedLibrary } from '../library/ClosedLibrary';
import type { LibrarySession } from '../library/LibrarySession';
import { createRetryTask } from '../scheduling/retryTask';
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
  let isStopped = false;
  const closedLibrary = new ClosedLibrary(context, queue, () => !getSession() && !isStopped);

  const sender = createSender(context, queue, {
    onStatusChange: publishState,
    async onCheckpoint() {
      await getSession()?.replica?.fetchScheduler.fetchNow();
    },
    onPause: handleResults,
  });

  const cleanupTask = createRetryTask({
    timers: context.timers,
    connection: context.connection,
    runAttempt: () => closedLibrary.removeAcceptedEntries(),
    onPersistentFailure: (error) => context.reportError('refreshStoredCache', error),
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

  return {
    queue,
    closedLibrary,
    isDraining: sender.isDraining,

    /** Call it after the state of the library's session has changed. */
    handleSessionState(): void {
      eraseStudentDetails();
      if (getSession()?.state.fetchBlock) publishState();
    },

    /** Call it after entries were loaded or added. */
    handleNewEntries(): void {
      if (queue.unsentCount > 0) sender.requestRun();
      getSession()?.replica?.publisher.replayQueue();
    },

    handleSessionChange(): void {
      closedLibrary.cancelOperation();
      handleResults();
    },

    async retryNow(): Promise<void> {
      await sender.runNow();
      await cleanupTask.runNow();
    },

    stopWorker(): Promise<void> {
      isStopped = true;
      closedLibrary.cancelOperation();
      sender.stopTask();
      cleanupTask.stopTask();
      return queue.stopQueue();
    },
  };
}
