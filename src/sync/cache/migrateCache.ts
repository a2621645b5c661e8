import {
  addStoredDefaults,
  type LibraryView,
  type LocalDate,
  type RecordChange,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import { buildView } from '../library/buildView';
import type { Manifest } from './cacheFormat';
import type { LibraryCache } from './LibraryCache';

/**
 * Reads a cache of version 1, whose chunks hold the records of one collection each. The next commit
 * writes the view in the present format, and the earlier cache stays whole until then.
 */
export async function migrateCache(
  cache: LibraryCache,
  { library, chunks }: Manifest,
  today: LocalDate,
): Promise<LibraryView> {
  const changes: RecordChange[] = [];
  for (const chunk of chunks) {
    const { collectionName } = chunk;
    const [{ rows = [] } = {}] = await cache.readChunks([chunk]);
    for (const row of rows) {
      const record = addStoredDefaults(collectionName, row);
      changes.push({ collectionName, record } as RecordChange);
    }
    await yieldToEventLoop();
  }
  return buildView(library, changes, today);
}
