import { createStore } from 'zustand/vanilla';

import { canResendEntry, toLocalDate, type Mutation } from '../domain';
import { CacheStore } from './cache/CacheStore';
import { createClockGuard } from './clock/clockGuard';
import { LibrarySession } from './library/LibrarySession';
import { getQueueKeyPrefix } from './queue/queueFormat';
import { readQueueValues } from './queue/QueueStore';
import { createQueueWorker, type QueueWorker } from './queue/queueWorker';
import { createConnection } from './scheduling/connection';
import { createRetryTask } from './scheduling/retryTask';
import { createTimers } from './scheduling/timers';
import type { SyncContext } from './syncContext';
import type { SyncClient, SyncClientOptions, SyncState } from './syncTypes';

/** Starts to load and send the user's queues at once. `docs/sync.md` lists the guarantees. */
export function createSyncClient(options: SyncClientOptions): SyncClient {
  const { storage, network, userId, reportError } = options;
  const store = createStore<SyncState>(() => ({
    isOnline: false,
    areQueuesLoaded: false,
    queues: {},
    openLibrary: null,
  }));
  const timers = createTimers();
  const connection = createConnection(timers, handleConnectionChange);
  const caches = new CacheStore(options);
  const context: SyncContext = { ...options, timers, connection, caches };
  const clockGuard = createClockGuard(context);
  const workers = new Map<string, QueueWorker>();
  let session: LibrarySession | null = null;
  let isStopped = false;

  const loadTask = createRetryTask({
    timers,
    runAttempt: loadQueues,
    onFailure: (error) => reportError('readQueue', error),
  });

  async function loadQueues() {
    if (store.getState().areQueuesLoaded) return;
    const valuesByLibraryId = await readQueueValues(context);
    if (isStopped) return;
    for (const [libraryId, storedValues] of valuesByLibraryId) {
      const worker = getWorker(libraryId);
      worker.queue.loadValues(storedValues);
      worker.handleNewEntries();
    }
    void session?.startSession();
    store.setState({ areQueuesLoaded: true });
  }

  async function loadWorker(libraryId: string): Promise<QueueWorker> {
    if (!store.getState().areQueuesLoaded) await loadTask.runNow();
    if (!store.getState().areQueuesLoaded) throw new Error('The stored queues cannot be read');
    return getWorker(libraryId);
  }

  function getWorker(libraryId: string): QueueWorker {
    const worker =
      workers.get(libraryId) ??
      createQueueWorker(context, {
        libraryId,
        getSession: () =>
          session?.state.libraryId === libraryId && session.state.status !== 'closed'
            ? session
            : null,
        onStateChange: (state) =>
          store.setState(({ queues }) => ({ queues: { ...queues, [libraryId]: state } })),
      });
    workers.set(libraryId, worker);
    return worker;
  }

  function handleConnectionChange() {
    store.setState({ isOnline: connection.isOnline() });
    clockGuard.refreshReading();
    session?.notifyWaiters();
  }

  function handleNetworkReport(isOnline: boolean) {
    connection.setReportedOnline(isOnline);
    if (isOnline && store.getState().areQueuesLoaded) void retryRequests();
  }

  async function retryRequests() {
    clockGuard.refreshReading();
    await Promise.all(
      [...workers].map(async ([libraryId, worker]) => {
        const openSession = session?.state.libraryId === libraryId ? session : null;
        await Promise.all([worker.retryNow(), openSession?.retryNow()]);
        // The first fetch can end before the server has accepted the queue.
        await openSession?.replica?.fetchScheduler.fetchIfBehind();
      }),
    );
  }

  function replaceSession(nextSession: LibrarySession | null) {
    const previousSession = session;
    previousSession?.stopSession();
    session = nextSession;
    if (previousSession) getWorker(previousSession.state.libraryId).handleSessionChange();
    store.setState({ openLibrary: nextSession?.state ?? null });
  }

  function openLibrary(libraryId: string) {
    if (isStopped) return;
    const worker = getWorker(libraryId);
    const nextSession = new LibrarySession(context, {
      queue: worker.queue,
      isFetchDeferred: worker.isDraining,
      onStateChange(state) {
        if (state.status === 'closed') worker.handleSessionChange();
        store.setState({ openLibrary: state });
        worker.handleSessionState();
      },
    });
    replaceSession(nextSession);
    worker.handleSessionChange();
    if (store.getState().areQueuesLoaded) void nextSession.startSession();
  }

  async function enqueueMutations(
    mutations: readonly Mutation[],
    replacedMutationId?: string,
    onProgress?: (checkedCount: number) => void,
  ) {
    const openSession = session;
    if (!openSession) throw new Error('A mutation needs an open library');
    const worker = getWorker(openSession.state.libraryId);
    const clockRejected = await clockGuard.checkNow();
    if (clockRejected) return mutations.map(() => clockRejected);
    const results = await openSession.enqueueMutations(mutations, replacedMutationId, onProgress);
    if (results.some((result) => result.isAccepted)) worker.handleNewEntries();
    return results;
  }

  const unwatchConnection = network.watchConnection(handleNetworkReport);
  loadTask.requestRun();

  return {
    store,
    openLibrary,
    closeLibrary: () => replaceSession(null),

    async enqueueMutation(mutation, { replacedMutationId } = {}) {
      const [result] = await enqueueMutations([mutation], replacedMutationId);
      if (!result) throw new Error(`Mutation ${mutation.type} produced no result`);
      return result;
    },

    enqueueMutations: (mutations, onProgress) => enqueueMutations(mutations, undefined, onProgress),

    async resendRejectedEntries(libraryId, mutationIds) {
      const worker = await loadWorker(libraryId);
      const clockRejected = await clockGuard.checkNow();
      if (clockRejected) return clockRejected;
      const today = toLocalDate(options.clock.getNowMs());
      const selectedIds = new Set(mutationIds);
      await worker.queue.resendRejectedEntries(
        (rejected) => selectedIds.has(rejected.entry.mutationId) && canResendEntry(rejected, today),
      );
      worker.handleNewEntries();
      return { isAccepted: true };
    },

    listDamagedValues: (libraryId) => workers.get(libraryId)?.queue.store.listDamagedValues() ?? [],

    async removeDamagedValues(libraryId) {
      const worker = await loadWorker(libraryId);
      await worker.queue.removeDamagedValues();
    },

    async discardRejectedEntries(libraryId, mutationIds) {
      const worker = await loadWorker(libraryId);
      await worker.queue.discardRejectedEntries(mutationIds);
    },

    downloadRestoredLibrary() {
      if (!session) return;
      session.downloadRestoredLibrary();
      getWorker(session.state.libraryId).handleNewEntries();
    },

    async readStoredLibrary(libraryId) {
      const worker = await loadWorker(libraryId);
      return isStopped ? null : worker.closedLibrary.readLibrary();
    },

    async updateStoredLibrary(libraryId, { canDownload }) {
      if (isStopped || !connection.isOnline()) return false;
      try {
        await getWorker(libraryId).closedLibrary.updateLibrary(canDownload);
        return true;
      } catch (error) {
        reportError('updateStoredLibrary', error);
        return false;
      }
    },

    async syncNow() {
      await loadTask.runNow();
      await retryRequests();
      await session?.replica?.storeCacheNow();
    },

    purgeCaches: (keptLibraryIds) => caches.removeCachesExcept(keptLibraryIds),

    async purgeQueues() {
      await loadTask.runNow();
      await Promise.all([...workers.values()].map(({ queue }) => queue.clearEntries()));
      const keys = await storage.listKeys();
      await storage.removeItems(keys.filter((key) => key.startsWith(getQueueKeyPrefix(userId))));
      session?.replica?.publisher.replayQueue();
    },

    async stopSync() {
      isStopped = true;
      unwatchConnection();
      connection.closeConnection();
      loadTask.stopTask();
      clockGuard.stopGuard();
      const stoppedWorkers = [...workers.values()].map((worker) => worker.stopWorker());
      replaceSession(null);
      timers.stopTimers();
      await Promise.all(stoppedWorkers);
      await caches.waitUntilIdle();
      // A write that failed meanwhile has scheduled its retry.
      timers.stopTimers();
    },
  };
}
