import { yieldToEventLoop } from './yielding';

/** Runs each step of `steps` in a task of its own, until they end or `signal` is aborted. */
export async function runSteps(steps: Iterator<void>, signal?: AbortSignal): Promise<void> {
  do await yieldToEventLoop();
  while (!signal?.aborted && !steps.next().done);
}
