/** Under the 50 ms at which a touch feels late. A timer on a phone costs up to a frame. */
const TIME_SLICE_MS = 40;

/** Lets rendering and touches run between two steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets a progress state be drawn before a computation that blocks the thread. */
export function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Measures how long a computation has held the thread since it last yielded. */
export class TimeSlice {
  private startMs = performance.now();

  get isElapsed(): boolean {
    return performance.now() - this.startMs >= TIME_SLICE_MS;
  }

  async yieldThread(): Promise<void> {
    await yieldToEventLoop();
    this.startMs = performance.now();
  }
}
