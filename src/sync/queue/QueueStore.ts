import { groupItems } from '../../domain';
import type { KeyValueStorage } from '../../services/interfaces';
import { createLock } from '../scheduling/lock';
import type { SyncContext } from '../syncContext';
import {
  formatSegmentKey,
  getQueueKeyPrefix,
  NewerFormatError,
  parseSegment,
  parseSegmentKey,
  QUEUE_KEY_PREFIX,
  serializeSegment,
  splitIntoSegments,
  type QueueItem,
} from './queueFormat';

export type StoredValue = { key: string; value: string | null | undefined };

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
  const storedValues = keys.map((key, index) => ({ key, value: values[index] }));
  return groupItems(storedValues, ({ key }) => parseSegmentKey(key).libraryId);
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
  loadValues(storedValues: readonly StoredValue[]): void {
    for (const { key, value } of storedValues) {
      if (typeof value !== 'string') continue;
      this.nextPosition = parseSegmentKey(key).position + 1;
      try {
        this.segments.push(createSegment(key, parseSegment(value)));
      } catch (error) {
        if (error instanceof NewerFormatError) this.hasNewerFormat = true;
        else this.damagedValuesByKey.set(key, value);
        this.context.reportError('readQueue', error);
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
      const key = formatSegmentKey(userId, this.libraryId, this.nextPosition++, generateId());
      return createSegment(key, segmentItems);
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
      const isDirty = (segment: Segment) => segment.isDirty;
      const errors: unknown[] = [];
      for (const segment of this.segments.filter(isDirty)) {
        // A replacement must stay stored until the older item that it supersedes is removed.
        if (segment.hasReplacement && this.segments.find(isDirty) !== segment) continue;
        await this.writeSegment(segment).catch((error: unknown) => errors.push(error));
      }
      this.segments = this.segments.filter(
        (segment) => segment.isDirty || segment.items.length > 0,
      );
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

  private async writeSegment(segment: Segment): Promise<void> {
    const { storage, caches } = this.context;
    const { key, items } = segment;
    if (items.length === 0) await storage.removeItems([key]);
    else await caches.writeWithEviction(() => storage.setItem(key, serializeSegment(items)));
    segment.isDirty = segment.items !== items;
  }
}
