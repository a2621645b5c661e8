export type CancelTimer = () => void;

export type Timers = ReturnType<typeof createTimers>;

export function createTimers() {
  const stopCallbacks = new Set<() => void>();

  function startTimer(delayMs: number, callback: () => void, onStop?: () => void): CancelTimer {
    const timerId = setTimeout(() => {
      cancelTimer();
      callback();
    }, delayMs);
    function cancelTimer() {
      clearTimeout(timerId);
      stopCallbacks.delete(handleStop);
    }
    function handleStop() {
      cancelTimer();
      onStop?.();
    }
    stopCallbacks.add(handleStop);
    return cancelTimer;
  }

  return {
    startTimer,
    /** Rejects when `promise` is still pending after `timeoutMs`, or when the timers stop. */
    applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
      return new Promise((resolve, reject) => {
        const cancelTimer = startTimer(
          timeoutMs,
          () => reject(new Error(`The operation timed out after ${timeoutMs} ms`)),
          () => reject(new Error('The sync client has stopped')),
        );
        promise.finally(cancelTimer).then(resolve, reject);
      });
    },
    stopTimers() {
      for (const handleStop of [...stopCallbacks]) handleStop();
    },
  };
}
