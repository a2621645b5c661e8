import { PROTOCOL_VERSION, type Rejection } from '../../domain';
import type { QueueEntry } from '../syncTypes';
import { migrateItem, type StoredItem } from './migrateItem';

export const QUEUE_KEY_PREFIX = 'queue/';

/** A stored entry is a request to the server, so the two formats change together. */
const QUEUE_FORMAT_VERSION = PROTOCOL_VERSION;
const MAX_SEGMENT_ITEM_COUNT = 50;
const MAX_SEGMENT_LENGTH = 100_000;

export interface QueueItem {
  entry: QueueEntry;
  rejection?: Rejection;
  /** The rejected entry that this one supersedes, so that one write replaces it. */
  replacedMutationId?: string;
}

export function getQueueKeyPrefix(userId: string): string {
  return `${QUEUE_KEY_PREFIX}${userId}/`;
}

/**
 * `position` orders the segments of one queue. The key ends in an `id`, so that a new segment can
 * never overwrite a stored one.
 */
export function formatSegmentKey(userId: string, libraryId: string, position: number, id: string) {
  return `${getQueueKeyPrefix(userId)}${libraryId}/${position}/${id}`;
}

export function parseSegmentKey(key: string): { libraryId: string; position: number } {
  const [, , libraryId = '', position] = key.split('/');
  return { libraryId, position: Number(position) || 0 };
}

export function serializeSegment(items: readonly QueueItem[]): string {
  return JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, items });
}

export function splitIntoSegments(items: readonly QueueItem[]): QueueItem[][] {
  const segments: QueueItem[][] = [];
  let segment: QueueItem[] = [];
  let segmentLength = Infinity;
  for (const item of items) {
    if (segment.length >= MAX_SEGMENT_ITEM_COUNT || segmentLength >= MAX_SEGMENT_LENGTH) {
      segment = [];
      segmentLength = 0;
      segments.push(segment);
    }
    segment.push(item);
    segmentLength += JSON.stringify(item).length;
  }
  return segments;
}

/** The server validates an entry's type and input, so a stored entry opens whatever they hold. */
function isWellFormed({ entry, rejection }: StoredItem): boolean {
  const texts = [entry.mutationId, entry.type, rejection === undefined ? '' : rejection.code];
  return texts.every((text) => typeof text === 'string');
}

export class NewerFormatError extends Error {}

/**
 * A value of an earlier release is migrated in memory, and stored anew when an item changes. Throws
 * a `NewerFormatError` for one of a later release, and any other error for a damaged one.
 */
export function parseSegment(value: string): QueueItem[] {
  const { formatVersion, items } = JSON.parse(value) as {
    formatVersion: number;
    items: StoredItem[];
  };
  const description = `A queue value of formatVersion ${formatVersion}`;
  if (formatVersion > QUEUE_FORMAT_VERSION) throw new NewerFormatError(`${description} is too new`);
  if (!Number.isInteger(formatVersion) || formatVersion < 1 || !items.every(isWellFormed)) {
    throw new Error(`${description} is damaged`);
  }
  return items.map((item) => migrateItem(item, formatVersion) as QueueItem);
}
