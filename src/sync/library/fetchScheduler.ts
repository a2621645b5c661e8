import { isSameValue, type Library } from '../../domain';
import { createRetryTask } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import type { ChangeFetcher, FetchResult } from './ChangeFetcher';

interface FetchSchedulerOptions {
  fetcher: ChangeFetcher;
  /** Whatever defers a fetch requests one when it ends. */
  isDeferred(): boolean;
  getConfirmedLibrary(): Library | undefined;
  /** The highest `sequenceNumber` that the server has given an entry of the queue. */
  getLastAcceptedNumber(): number;
  onResult(result: FetchResult): Promise<void>;
  onFailure(): void;
}

/** Fetches whenever the phone is behind the server, one fetch at a time and with backoff. */
export function createFetchScheduler(context: SyncContext, options: FetchSchedulerOptions) {
  const { timers, connection, reportError } = context;
  let watchedLibrary: Library | null = null;
  let isFetchRequired = true;

  function isBehindServer(): boolean {
    const library = options.getConfirmedLibrary();
    if (!library || isFetchRequired) return true;
    if (options.getLastAcceptedNumber() > library.sequenceNumber) return true;
    // The whole document is compared, so that a field without a new `sequenceNumber` also arrives.
    return watchedLibrary !== null && !isSameValue(watchedLibrary, library);
  }

  async function fetchChanges(): Promise<void> {
    if (options.isDeferred() || !isBehindServer()) return;
    isFetchRequired = false;
    const result = await options.fetcher.fetchChanges(watchedLibrary).catch((error: unknown) => {
      isFetchRequired = true;
      throw error;
    });
    await options.onResult(result);
  }

  const fetchTask = createRetryTask({
    timers,
    connection,
    runAttempt: fetchChanges,
    onFailure: options.onFailure,
    onPersistentFailure: (error) => reportError('fetchChanges', error),
  });

  return {
    requestFetch: fetchTask.requestRun,
    fetchIfBehind: fetchTask.runNow,
    fetchNow(): Promise<void> {
      isFetchRequired = true;
      return fetchTask.runNow();
    },
    setWatchedLibrary(library: Library): void {
      watchedLibrary = library;
      fetchTask.requestRun();
    },
    stopFetching(): void {
      options.fetcher.stopFetching();
      fetchTask.stopTask();
    },
  };
}
