import { ViewBuilder, type LibraryView, type LocalDate, type TableName } from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import { CACHE_FORMAT_VERSION, type ChunkDescriptor, type Manifest } from './cacheFormat';
import type { Chunk } from './chunks';
import type { LibraryCache } from './LibraryCache';
import { migrateCache } from './migrateCache';

/** Parsing this many takes about a frame, and their text is freed before the next are read. */
const CHUNKS_PER_READ = 8;

interface LoadOptions {
  today: LocalDate;
  isCancelled(): boolean;
  /** Receives the view without its archive, when there is one to load. */
  onDeskView?(view: LibraryView): Promise<void>;
}

/** Resolves with the whole view, or `null` when cancelled. Rejects when a chunk is damaged. */
export async function loadCachedView(
  cache: LibraryCache,
  manifest: Manifest,
  { today, isCancelled, onDeskView }: LoadOptions,
): Promise<LibraryView | null> {
  if (manifest.formatVersion < CACHE_FORMAT_VERSION) return migrateCache(cache, manifest, today);
  const builder = new ViewBuilder(manifest.library);
  const chunks: Chunk[] = [];

  async function loadChunks(descriptors: ChunkDescriptor[], beforeRead?: () => Promise<void>) {
    for (let index = 0; index < descriptors.length && !isCancelled(); index += CHUNKS_PER_READ) {
      await beforeRead?.();
      const batch = descriptors.slice(index, index + CHUNKS_PER_READ);
      for (const { descriptor, rows } of await cache.readChunks(batch)) {
        const { collectionName } = descriptor;
        if (collectionName === 'ledgers') builder.addLedgers(rows as never);
        else builder.addRecords(collectionName as TableName, rows as never);
        chunks.push({ ...descriptor, rowIds: rows.map(({ id }) => id) });
      }
    }
  }

  await loadChunks(manifest.chunks.filter(({ lastDeskDate }) => lastDeskDate >= today));
  if (isCancelled()) return null;
  const deskView = builder.buildDeskView(today);
  const archiveChunks = manifest.chunks.filter(({ lastDeskDate }) => lastDeskDate < today);
  if (archiveChunks.length > 0) await onDeskView?.(deskView);
  await loadChunks(archiveChunks, yieldToEventLoop);
  if (isCancelled()) return null;
  const view = builder.buildWholeView();
  cache.stored = { view, chunks };
  return view;
}
