import type { KeyValueStorage } from '../../services/interfaces';
import { createLock } from '../scheduling/lock';
import type { SyncContext } from '../syncContext';
import {
  formatSegmentKey,
  getQueueKeyPrefix,
  parseSegment,
  parseSegmentKey,
  QUEUE_KEY_PREFIX,
  serializeSegment,
  splitIntoSegments,
  type QueueItem,
} from './queueFormat';

interface Segment {
  key: string;
  items: QueueItem[];
  hasReplacement: boolean;
  /** `items` differs from the stored value. */
  isDirty: boolean;
}

function createSegment(key: string, items: QueueItem[]): Segment {
  const hasReplacement = items.some((item) => item.replacedMutationId !== undefined);
  return { key, items, hasReplacement, isDirty: false };
}

/** Whether any user has a waiting or "Not saved" entry on this phone. */
export async function hasStoredQueue(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.listKeys()).some((key) => key.startsWith(QUEUE_KEY_PREFIX));
}

/** Reads the user's stored queue values, grouped by library id and in queue order. */
export async function readQueueValues({ storage, userId }: SyncContext) {
  const keys = (await storage.listKeys())
    .filter((key) => key.startsWith(getQueueKeyPrefix(userId)))
    .sort((first, second) => parseSegmentKey(first).position - parseSegmentKey(second).position);
  const values = keys.length > 0 ? await storage.getItems(keys) : [];
  const valuesByLibraryId = new Map<string, Map<string, string>>();
  keys.forEach((key, index) => {
    const value = values[index];
    if (typeof value !== 'string') return;
    const { libraryId } = parseSegmentKey(key);
    const valuesByKey = valuesByLibraryId.get(libraryId) ?? new Map<string, string>();
    valuesByLibraryId.set(libraryId, valuesByKey.set(key, value));
  });
  return valuesByLibraryId;
}

/** The stored items of one queue. Each save adds its own segment and touches no other. */
export class QueueStore {
  hasNewerFormat = false;

  private segments: Segment[] = [];
  private nextPosition = 0;
  private readonly damagedValuesByKey = new Map<string, string>();
  private readonly flushLock = createLock();

  constructor(
    private readonly context: SyncContext,
    private readonly libraryId: string,
  ) {}

  /** An unreadable value is reported, and stays in storage as it is. */
  loadValues(valuesByKey: ReadonlyMap<string, string>): void {
    for (const [key, value] of valuesByKey) {
      this.nextPosition = parseSegmentKey(key).position + 1;
      const parsed = parseSegment(value);
      if (parsed.isReadable) {
        this.segments.push(createSegment(key, parsed.items));
      } else {
        if (parsed.isNewerFormat) this.hasNewerFormat = true;
        else this.damagedValuesByKey.set(key, value);
        this.context.reportError('readQueue', parsed.error);
      }
    }
  }

  listDamagedValues(): string[] {
    return [...this.damagedValuesByKey.values()];
  }

  /** A value in a newer format is not damaged, and stays. */
  async removeDamagedValues(): Promise<void> {
    await this.context.storage.removeItems([...this.damagedValuesByKey.keys()]);
    this.damagedValuesByKey.clear();
  }

  listItems(): QueueItem[] {
    return this.segments.flatMap((segment) => segment.items);
  }

  /** Resolves once `items` are stored. When it rejects, the caller must flush. */
  async appendItems(items: readonly QueueItem[]): Promise<void> {
    const { storage, caches, userId, generateId } = this.context;
    const segments = splitIntoSegments(items).map((segmentItems) => {
      const location = { libraryId: this.libraryId, position: this.nextPosition++ };
      return createSegment(formatSegmentKey(userId, location, generateId()), segmentItems);
    });
    const values = segments.map(({ key, items }) => [key, serializeSegment(items)] as const);
    try {
      await caches.writeWithEviction(() => storage.setItems(values));
    } catch (error) {
      // `setItems` can fail after some of its keys, so the next flush removes them all.
      this.segments.push(...segments.map((segment) => ({ ...segment, items: [], isDirty: true })));
      throw error;
    }
    this.segments.push(...segments);
  }

  /** Replaces or removes items in memory. `flushUpdates` stores the result. */
  updateItems(mapItem: (item: QueueItem) => QueueItem | null): void {
    for (const segment of this.segments) {
      const items = segment.items.map(mapItem);
      if (items.every((item, index) => item === segment.items[index])) continue;
      segment.items = items.filter((item) => item !== null);
      segment.isDirty = true;
    }
  }

  flushUpdates(): Promise<void> {
    return this.flushLock.runExclusive(async () => {
      const errors: unknown[] = [];
      for (const segment of this.segments.filter(({ isDirty }) => isDirty)) {
        // A replacement must stay stored until the older item that it supersedes is removed.
        if (segment.hasReplacement && this.hasDirtySegmentBefore(segment)) continue;
        await this.writeSegment(segment).catch((error: unknown) => errors.push(error));
      }
      this.segments = this.segments.filter(({ items, isDirty }) => isDirty || items.length > 0);
      if (errors.length > 0) throw errors[0];
    });
  }

  /** Drops the items from memory. The caller removes their keys. */
  clearItems(): Promise<void> {
    return this.flushLock.runExclusive(async () => {
      this.segments = [];
      this.damagedValuesByKey.clear();
      this.hasNewerFormat = false;
    });
  }

  private hasDirtySegmentBefore(segment: Segment): boolean {
    return this.segments.find(({ isDirty }) => isDirty) !== segment;
  }

  private async writeSegment(segment: Segment): Promise<void> {
    const { storage, caches } = this.context;
    const { key, items } = segment;
    if (items.length === 0) await storage.removeItems([key]);
    else await caches.writeWithEviction(() => storage.setItem(key, serializeSegment(items)));
    segment.isDirty = segment.items !== items;
  }
}
