import { TimeSlice } from './yielding';

export interface BatchOptions {
  /** Once it is aborted, the remaining items are left out and the result must be discarded. */
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
  /** Lets calls in a row share their slices, so that many short ones still yield. */
  timeSlice?: TimeSlice;
}

/** Maps `items` in order, and lets rendering and touches run after each time slice. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  { signal, onProgress, timeSlice = new TimeSlice() }: BatchOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (signal?.aborted) break;
    const result = mapItem(item);
    results.push(result instanceof Promise ? await result : result);
    if (timeSlice.isElapsed) {
      onProgress?.(results.length, items.length);
      await timeSlice.yieldThread();
    }
  }
  return results;
}
