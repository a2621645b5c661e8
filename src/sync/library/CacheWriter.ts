import type { CacheState, LibraryCache } from '../cache/LibraryCache';
import { createRetryTask, type RetryTask } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';

/** Commits the open library's cache in the background, and tracks how far it is stored. */
export class CacheWriter {
  /** No stored cache is older than this cursor. */
  durableCursor = 0;

  private readonly commitTask: RetryTask;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly cache: LibraryCache,
    private readonly onCommit: (durableCursor: number) => void,
  ) {
    this.commitTask = createRetryTask({
      timers: context.timers,
      runAttempt: () => this.commitCache(),
      onFailure: (error) => context.reportError('writeCache', error),
    });
  }

  storeState(state: CacheState): void {
    if (this.isStopped) return;
    this.cache.stageState(state);
    this.commitTask.requestRun();
  }

  /** Also tries again to store a cache that did not fit. */
  async storeNow(): Promise<void> {
    await this.context.caches.resumeCache(this.cache);
    await this.commitTask.runNow();
  }

  stopWriter(): void {
    this.isStopped = true;
    this.commitTask.stopTask();
    this.context.caches.closeCache(this.cache);
  }

  private async commitCache(): Promise<void> {
    const cursor = await this.context.caches.commitCache(this.cache);
    if (cursor === null || this.isStopped) return;
    this.durableCursor = cursor;
    this.onCommit(cursor);
  }
}
