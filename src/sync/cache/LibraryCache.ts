import { LibraryView } from '../../domain';
import type { SyncClientOptions } from '../syncTypes';
import {
  CACHE_FORMAT_VERSION,
  getLibraryCachePrefix,
  getManifestKey,
  type ChunkDescriptor,
  type Manifest,
} from './cacheFormat';
import { packRows, planRewrite, type Chunk } from './chunks';
import { SECTIONS } from './sections';

/** What a commit stores. `view` is whole, and holds only confirmed records. */
export interface CacheState extends Pick<
  Manifest,
  'member' | 'lastSyncedAtMs' | 'readableCollections'
> {
  view: LibraryView;
}

/**
 * The stored copy of one library's confirmed view. A commit writes the chunks that differ from
 * those of the stored view. `CacheStore` creates it and serialises its writes.
 */
export class LibraryCache {
  /** Set while the cache is not stored, with the reason. */
  suspension: 'storageFull' | 'purged' | null = null;
  onSuspensionChange?: () => void;

  /** The view that storage holds, and its chunks. While it is `null`, a commit writes every record. */
  stored: { view: LibraryView; chunks: readonly Chunk[] } | null = null;

  constructor(
    private readonly options: Pick<SyncClientOptions, 'storage' | 'userId' | 'generateId'>,
    readonly libraryId: string,
    /** The manifest at the time of opening. */
    readonly manifest: Manifest | null,
  ) {}

  /** Rejects when a chunk is missing or damaged. */
  async readChunks(descriptors: readonly ChunkDescriptor[]) {
    const keys = descriptors.map(({ id }) => this.getChunkKey(id));
    const values = await this.options.storage.getItems(keys);
    return descriptors.map((descriptor, index) => {
      const value = values[index];
      if (value?.length !== descriptor.length) {
        throw new Error(
          `Cache chunk ${descriptor.id} has length ${value?.length}, expected ${descriptor.length}`,
        );
      }
      return { descriptor, rows: JSON.parse(value) as { id: string }[] };
    });
  }

  /** Writes new chunks under new keys, then the manifest, which is the one commit point. */
  async commitState({ view, ...manifestFields }: CacheState): Promise<void> {
    const { storage, userId } = this.options;
    const chunks = await this.writeChunks(view);
    const manifest: Manifest = {
      formatVersion: CACHE_FORMAT_VERSION,
      library: view.library,
      ...manifestFields,
      chunks: chunks.map(({ rowIds, ...descriptor }) => descriptor),
    };
    await storage.setItem(getManifestKey(userId, this.libraryId), JSON.stringify(manifest));
    this.stored = { view, chunks };
  }

  /** Removes replaced chunks, and those of a commit that failed or was interrupted. */
  async removeUnusedChunks(): Promise<void> {
    const { storage, userId } = this.options;
    const prefix = getLibraryCachePrefix(userId, this.libraryId);
    const usedKeys = new Set(this.stored?.chunks.map(({ id }) => this.getChunkKey(id)));
    usedKeys.add(getManifestKey(userId, this.libraryId));
    const keys = await storage.listKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(prefix) && !usedKeys.has(key));
    if (unusedKeys.length > 0) await storage.removeItems(unusedKeys);
  }

  setSuspension(suspension: LibraryCache['suspension']): void {
    this.suspension = suspension;
    this.onSuspensionChange?.();
  }

  private getChunkKey(chunkId: string): string {
    return getLibraryCachePrefix(this.options.userId, this.libraryId) + chunkId;
  }

  /** Resolves with all of the chunks that hold `view`, in the order of `SECTIONS`. */
  private async writeChunks(view: LibraryView): Promise<readonly Chunk[]> {
    const { storage, generateId } = this.options;
    const stored = this.stored ?? { view: new LibraryView(view.library), chunks: [] };
    if (stored.view === view) return stored.chunks;
    const chunks: Chunk[] = [];
    for (const section of SECTIONS) {
      const collectionName = section.name;
      const sectionChunks = stored.chunks.filter((chunk) => chunk.collectionName === section.name);
      const { keptChunks, rowGroups } = planRewrite(section, sectionChunks, stored.view, view);
      chunks.push(...keptChunks);
      for (const rows of rowGroups) {
        for (const { value, ...fields } of packRows(section, rows)) {
          const id = generateId();
          await storage.setItem(this.getChunkKey(id), value);
          chunks.push({ id, collectionName, length: value.length, ...fields });
        }
      }
    }
    return chunks;
  }
}
