import type { Connection } from './connection';
import type { CancelTimer, Timers } from './timers';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Fewer failures in a row are usual on a mobile network, and are not reported. */
export const PERSISTENT_FAILURE_COUNT = 3;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

interface RetryTaskOptions {
  timers: Timers;
  /** With a connection, the task runs only once in `MAX_RETRY_DELAY_MS` while it is offline. */
  connection?: Connection;
  runAttempt(): Promise<void>;
  onFailure?(error: unknown, failureCount: number): void;
  onPersistentFailure?(error: unknown): void;
}

export interface RetryTask {
  requestRun(): void;
  /** Runs even when offline. Resolves when the attempt ends, whether or not it succeeded. */
  runNow(): Promise<void>;
  stopTask(): void;
}

/** Runs one attempt at a time, and repeats a failed one with backoff and without limit. */
export function createRetryTask(options: RetryTaskOptions): RetryTask {
  const { timers, connection, runAttempt, onFailure, onPersistentFailure } = options;
  let currentRun: Promise<void> | null = null;
  let cancelRetry: CancelTimer | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;

  function isOffline() {
    return connection !== undefined && !connection.isOnline();
  }

  function scheduleRetry() {
    const delayMs = isOffline() ? MAX_RETRY_DELAY_MS : getRetryDelayMs(failureCount);
    cancelRetry ??= timers.startTimer(delayMs, runNow);
  }

  function clearRetry() {
    cancelRetry?.();
    cancelRetry = null;
  }

  async function runAttempts() {
    try {
      while (isRunRequested && !isStopped) {
        isRunRequested = false;
        await runAttempt();
        failureCount = 0;
      }
    } catch (error) {
      if (isStopped) return;
      failureCount += 1;
      // A request that came during the attempt, such as a reconnection, shortens the backoff.
      if (isRunRequested && !isOffline()) {
        cancelRetry = timers.startTimer(INITIAL_RETRY_DELAY_MS, runNow);
      }
      scheduleRetry();
      onFailure?.(error, failureCount);
      if (failureCount === PERSISTENT_FAILURE_COUNT && !isOffline()) onPersistentFailure?.(error);
    } finally {
      currentRun = null;
    }
  }

  function runNow(): Promise<void> {
    clearRetry();
    isRunRequested = true;
    currentRun ??= Promise.resolve().then(runAttempts);
    return currentRun;
  }

  return {
    runNow,
    requestRun() {
      if (isStopped) return;
      if (isOffline() && !currentRun) scheduleRetry();
      else void runNow();
    },
    stopTask() {
      isStopped = true;
      clearRetry();
    },
  };
}
