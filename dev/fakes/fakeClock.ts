import type { Clock } from '../../src/services/interfaces';

export interface FakeClock extends Clock {
  setNowMs(nowMs: number): void;
  advanceTime(durationMs: number): void;
}

/** The clock stands still until a test moves it. */
export function createFakeClock(initialNowMs: number): FakeClock {
  let currentNowMs = initialNowMs;
  return {
    getNowMs: () => currentNowMs,
    setNowMs(nowMs) {
      currentNowMs = nowMs;
    },
    advanceTime(durationMs) {
      currentNowMs += durationMs;
    },
  };
}
