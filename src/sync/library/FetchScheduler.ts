import { isSameValue, type Library } from '../../domain';
import { createRetryTask, PERSISTENT_FAILURE_COUNT, type RetryTask } from '../scheduling/retryTask';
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
export class FetchScheduler {
  private readonly fetchTask: RetryTask;
  private watchedLibrary: Library | null = null;
  private isFetchRequired = true;

  constructor(
    { timers, connection, reportError }: SyncContext,
    private readonly options: FetchSchedulerOptions,
  ) {
    this.fetchTask = createRetryTask({
      timers,
      connection,
      runAttempt: () => this.fetchChanges(),
      onFailure(error, failureCount) {
        options.onFailure();
        const isPersistent = connection.isOnline() && failureCount === PERSISTENT_FAILURE_COUNT;
        if (isPersistent) reportError('fetchChanges', error);
      },
    });
  }

  setWatchedLibrary(library: Library): void {
    this.watchedLibrary = library;
    this.requestFetch();
  }

  requestFetch(): void {
    this.fetchTask.requestRun();
  }

  fetchNow(): Promise<void> {
    this.isFetchRequired = true;
    return this.fetchIfBehind();
  }

  fetchIfBehind(): Promise<void> {
    return this.fetchTask.runNow();
  }

  stopFetching(): void {
    this.options.fetcher.stopFetching();
    this.fetchTask.stopTask();
  }

  private isBehindServer(): boolean {
    const library = this.options.getConfirmedLibrary();
    if (!library || this.isFetchRequired) return true;
    if (this.options.getLastAcceptedNumber() > library.sequenceNumber) return true;
    // The whole document is compared, so that a field without a new `sequenceNumber` also arrives.
    return this.watchedLibrary !== null && !isSameValue(this.watchedLibrary, library);
  }

  private async fetchChanges(): Promise<void> {
    const { fetcher, isDeferred, onResult } = this.options;
    if (isDeferred() || !this.isBehindServer()) return;
    this.isFetchRequired = false;
    const result = await fetcher.fetchChanges(this.watchedLibrary).catch((error: unknown) => {
      this.isFetchRequired = true;
      throw error;
    });
    await onResult(result);
  }
}
