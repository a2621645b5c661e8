import type { DocumentListener, Unsubscribe } from '../../services/interfaces';
import { getRetryDelayMs } from '../scheduling/retryTask';
import type { CancelTimer, Timers } from '../scheduling/timers';

export interface DocumentWatch {
  /** Attaches a failed listener again without waiting for its backoff. */
  retryNow(): void;
  /** Replaces the listener, which then reads the document afresh. */
  restartWatch(): void;
  stopWatch(): void;
}

/** A failed listener delivers nothing more, so it is attached again with backoff. */
export function watchDocument<Document>(
  timers: Timers,
  attachListener: (listener: DocumentListener<Document>) => Unsubscribe,
  listener: DocumentListener<Document>,
): DocumentWatch {
  let unsubscribe: Unsubscribe | null = null;
  let cancelRetry: CancelTimer | null = null;
  let failureCount = 0;
  let isStopped = false;

  function detachListener() {
    cancelRetry?.();
    cancelRetry = null;
    unsubscribe?.();
    unsubscribe = null;
  }

  function startListening() {
    detachListener();
    unsubscribe = attachListener({
      onChange(document) {
        failureCount = 0;
        if (!isStopped) listener.onChange(document);
      },
      onError(error) {
        if (isStopped) return;
        failureCount += 1;
        cancelRetry ??= timers.startTimer(getRetryDelayMs(failureCount), startListening);
        listener.onError(error);
      },
    });
  }

  startListening();
  return {
    retryNow() {
      if (cancelRetry) startListening();
    },
    restartWatch: startListening,
    stopWatch() {
      isStopped = true;
      detachListener();
    },
  };
}
