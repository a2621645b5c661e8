import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

export type VirtualTime = ReturnType<typeof installVirtualTime>;

/** Replaces the global timers. Jest's fake timers spend a real millisecond on each async step. */
export function installVirtualTime(startMs: number) {
  const { setTimeout: realSetTimeout, clearTimeout: realClearTimeout } = globalThis;
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let nowMs = startMs;

  Object.assign(globalThis, {
    setTimeout(callback, delayMs = 0) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
  });

  function findNextTimer(untilMs: number) {
    let next;
    for (const timer of timers) {
      if (timer.dueAtMs <= untilMs && (!next || timer.dueAtMs < next.dueAtMs)) next = timer;
    }
    return next;
  }

  return {
    getNowMs: () => nowMs,
    waitFor: (delayMs: number) => new Promise<void>((resolve) => setTimeout(resolve, delayMs)),
    async advanceTime(durationMs: number) {
      const untilMs = nowMs + durationMs;
      await waitForMicrotasks();
      for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
        await waitForMicrotasks();
      }
      nowMs = untilMs;
    },
    /** Moves the date without running a timer, as when every app is suspended. */
    skipTime(durationMs: number) {
      nowMs += durationMs;
      for (const timer of timers) timer.dueAtMs += durationMs;
    },
    restoreTimers() {
      Object.assign(globalThis, { setTimeout: realSetTimeout, clearTimeout: realClearTimeout });
    },
  };
}
