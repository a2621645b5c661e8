import { z } from 'zod';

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

export interface SegmentLocation {
  libraryId: string;
  /** Orders the segments of one queue. */
  position: number;
}

/** The key ends in an id, so that a new segment can never overwrite a stored one. */
export function formatSegmentKey(userId: string, location: SegmentLocation, id: string): string {
  return `${getQueueKeyPrefix(userId)}${location.libraryId}/${location.position}/${id}`;
}

export function parseSegmentKey(key: string): SegmentLocation {
  const [, , libraryId = '', position] = key.split('/');
  return { libraryId, position: Number(position) || 0 };
}

export function serializeSegment(items: readonly QueueItem[]): string {
  return JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, items });
}

export function splitIntoSegments(items: readonly QueueItem[]): QueueItem[][] {
  const segments: QueueItem[][] = [];
  let segment: QueueItem[] = [];
  let segmentLength = 0;
  for (const item of items) {
    if (segment.length === 0) segments.push(segment);
    segment.push(item);
    segmentLength += JSON.stringify(item).length;
    if (segment.length >= MAX_SEGMENT_ITEM_COUNT || segmentLength >= MAX_SEGMENT_LENGTH) {
      segment = [];
      segmentLength = 0;
    }
  }
  return segments;
}

// The server validates an entry's type and input, so a stored entry opens whatever they hold.
const segmentSchema = z.object({
  formatVersion: z.int().min(1).max(QUEUE_FORMAT_VERSION),
  items: z.array(
    z.object({
      entry: z.object({ mutationId: z.string(), type: z.string() }),
      rejection: z.object({ code: z.string() }).optional(),
    }),
  ),
});

const newerSegmentSchema = z.object({ formatVersion: z.number().gt(QUEUE_FORMAT_VERSION) });

export type ParsedSegment =
  | { isReadable: true; items: QueueItem[] }
  | { isReadable: false; isNewerFormat: boolean; error: unknown };

/** A value of an earlier release is migrated in memory, and stored anew when an item changes. */
export function parseSegment(value: string): ParsedSegment {
  let json: unknown;
  try {
    json = JSON.parse(value);
    const { formatVersion } = segmentSchema.parse(json);
    const storedItems = (json as { items: StoredItem[] }).items;
    const items = storedItems.map((item) => migrateItem(item, formatVersion));
    return { isReadable: true, items: items as QueueItem[] };
  } catch (error) {
    return { isReadable: false, isNewerFormat: newerSegmentSchema.safeParse(json).success, error };
  }
}
