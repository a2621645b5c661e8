import type { DocumentListener, Unsubscribe } from '../../services/interfaces';
import { getRetryDelayMs } from '../scheduling/retryTask';
import type { CancelTimer, Timers } from '../scheduling/timers';

export type DocumentWatch = ReturnType<typeof watchDocument>;

/** A failed listener delivers nothing more, so it is attached again with backoff. */
export function watchDocument<Document>(
  timers: Timers,
  attachListener: (listener: DocumentListener<Document>) => Unsubscribe,
  listener: DocumentListener<Document>,
) {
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
    /** Attaches a failed listener again without waiting for its backoff. */
    retryNow() {
      if (cancelRetry) startListening();
    },
    /** Replaces the listener, which then reads the document afresh. */
    restartWatch: startListening,
    stopWatch() {
      isStopped = true;
      detachListener();
    },
  };
}
