import type { CollectionName, RecordChange, StoredRecord } from '../../domain';
import type { SyncClientOptions } from '../syncTypes';
import {
  getLibraryCachePrefix,
  getManifestKey,
  serializeManifest,
  type CachedRecord,
  type CacheSnapshot,
  type Chunk,
  type ChunkDescriptor,
  type Manifest,
} from './cacheFormat';
import { indexRecordsById, packRows, planRewrite } from './chunks';
import type { StoredReplay } from './storedReplay';

type ChangesByCollection = Map<CollectionName, Map<string, StoredRecord>>;

/**
 * The confirmed records of one library: its stored chunks and the changes staged for the next
 * commit. `CacheStore` creates it and serialises its writes.
 */
export class LibraryCache {
  /** Set while the cache is not stored, with the reason. */
  suspension: 'storageFull' | 'purged' | null = null;
  onSuspensionChange?: () => void;

  private chunks: Chunk[] = [];
  private stagedChanges: ChangesByCollection = new Map();
  private stagedSnapshot: CacheSnapshot | null = null;

  constructor(
    private readonly options: SyncClientOptions,
    readonly libraryId: string,
    /** The manifest at the time of opening. Read each of its chunks before the first commit. */
    readonly manifest: Manifest | null,
  ) {}

  /** The cursor of the latest staged changes, or `null` before the first. */
  get stagedCursor(): number | null {
    return this.stagedSnapshot?.library.sequenceNumber ?? null;
  }

  /** Rejects when a chunk is missing or damaged. */
  async readChunks(descriptors: readonly ChunkDescriptor[]) {
    if (descriptors.length === 0) return [];
    const keys = descriptors.map(({ id }) => this.getChunkKey(id));
    const values = await this.options.storage.getItems(keys);
    return descriptors.map((descriptor, index) => {
      const value = values[index];
      if (value?.length !== descriptor.length) {
        throw new Error(
          `Cache chunk ${descriptor.id} has length ${value?.length}, expected ${descriptor.length}`,
        );
      }
      const records = JSON.parse(value) as CachedRecord[];
      this.chunks.push({ ...descriptor, recordsById: indexRecordsById(records) });
      return { collectionName: descriptor.collectionName, records };
    });
  }

  /** Resolves with `null` when none is stored or it cannot be read. */
  async readReplay(): Promise<StoredReplay | null> {
    try {
      const value = await this.options.storage.getItem(this.getReplayKey());
      return value === null ? null : (JSON.parse(value) as StoredReplay);
    } catch (error) {
      this.options.reportError('readCache', error);
      return null;
    }
  }

  /** `null` removes the stored replay. */
  writeReplay(value: string | null): Promise<void> {
    const { storage } = this.options;
    const key = this.getReplayKey();
    return value === null ? storage.removeItems([key]) : storage.setItem(key, value);
  }

  stageChanges(snapshot: CacheSnapshot, changes: readonly RecordChange[] = []): void {
    this.stagedSnapshot = snapshot;
    for (const { collectionName, record } of changes) {
      this.getStagedRecords(collectionName).set(record.id, record);
    }
  }

  /** Writes new chunks under new keys, then the manifest, which is the one commit point. */
  async commitChanges(): Promise<void> {
    const { storage, userId } = this.options;
    const { stagedSnapshot, stagedChanges } = this;
    if (!stagedSnapshot) return;
    this.stagedChanges = new Map();
    try {
      const chunks = await this.writeChunks(stagedChanges);
      const descriptors = chunks.map(({ recordsById, ...descriptor }) => descriptor);
      const manifest = serializeManifest({ ...stagedSnapshot, chunks: descriptors });
      await storage.setItem(getManifestKey(userId, this.libraryId), manifest);
      this.chunks = chunks;
    } catch (error) {
      for (const [collectionName, records] of stagedChanges)
        this.restageRecords(collectionName, records);
      throw error;
    }
  }

  /** Removes replaced chunks, and those of a commit that failed or was interrupted. */
  async removeUnusedChunks(): Promise<void> {
    const { storage, userId } = this.options;
    const prefix = getLibraryCachePrefix(userId, this.libraryId);
    const usedKeys = new Set(this.chunks.map(({ id }) => this.getChunkKey(id)));
    usedKeys.add(getManifestKey(userId, this.libraryId)).add(this.getReplayKey());
    const keys = await storage.listKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(prefix) && !usedKeys.has(key));
    if (unusedKeys.length > 0) await storage.removeItems(unusedKeys);
  }

  setSuspension(suspension: LibraryCache['suspension']): void {
    this.suspension = suspension;
    this.onSuspensionChange?.();
  }

  /** Stages every record, for a commit after the stored chunks were removed. */
  restageChunks(): void {
    for (const chunk of this.chunks) this.restageRecords(chunk.collectionName, chunk.recordsById);
    this.chunks = [];
  }

  private getChunkKey(chunkId: string): string {
    return getLibraryCachePrefix(this.options.userId, this.libraryId) + chunkId;
  }

  private getReplayKey(): string {
    return `${getLibraryCachePrefix(this.options.userId, this.libraryId)}replay`;
  }

  private getStagedRecords(collectionName: CollectionName): Map<string, StoredRecord> {
    const records = this.stagedChanges.get(collectionName) ?? new Map<string, StoredRecord>();
    this.stagedChanges.set(collectionName, records);
    return records;
  }

  /** A version that is already staged is newer, and stays. */
  private restageRecords(
    collectionName: CollectionName,
    records: ReadonlyMap<string, StoredRecord>,
  ) {
    const stagedRecords = this.getStagedRecords(collectionName);
    for (const [id, record] of records) if (!stagedRecords.has(id)) stagedRecords.set(id, record);
  }

  /** Resolves with the chunks of the whole cache after `changes`. */
  private async writeChunks(changes: ChangesByCollection): Promise<Chunk[]> {
    const { storage, generateId } = this.options;
    const chunks = new Set(this.chunks);
    for (const [collectionName, changesById] of changes) {
      const collectionChunks = this.chunks.filter(
        (chunk) => chunk.collectionName === collectionName,
      );
      for (const partition of planRewrite(collectionName, collectionChunks, changesById)) {
        for (const chunk of partition.replacedChunks) chunks.delete(chunk);
        for (const { records, value, homeExpiryDate } of packRows(partition.rows)) {
          const id = generateId();
          await storage.setItem(this.getChunkKey(id), value);
          const recordsById = indexRecordsById(records);
          chunks.add({ id, collectionName, homeExpiryDate, length: value.length, recordsById });
        }
      }
    }
    return [...chunks];
  }
}
