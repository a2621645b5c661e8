import { yieldToEventLoop } from './yielding';

const BATCH_SIZE = 50;

export interface BatchOptions {
  /** Once it is aborted, the remaining items are left out and the result must be discarded. */
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Maps `items` in order, and lets rendering and touches run between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  { signal, onProgress }: BatchOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (signal?.aborted) break;
    results.push(await mapItem(item));
    if (results.length % BATCH_SIZE === 0) {
      onProgress?.(results.length, items.length);
      await yieldToEventLoop();
    }
  }
  return results;
}
