import { z } from 'zod';

import {
  addStoredDefaults,
  canReadCollection,
  COLLECTION_NAMES,
  listReadableCollections,
  type CollectionName,
  type Library,
  type LocalDate,
  type Member,
} from '../../domain';

/**
 * Raise it when a release changes this layout or adds a default to a record, and let `migrateCache`
 * read the earlier version. A new collection needs neither.
 */
export const CACHE_FORMAT_VERSION = 2;

export const CACHE_KEY_PREFIX = 'cache/';
export const MANIFEST_KEY_SUFFIX = '/manifest';

export function getUserCachePrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}${userId}/`;
}

export function getLibraryCachePrefix(userId: string, libraryId: string): string {
  return `${getUserCachePrefix(userId)}${libraryId}/`;
}

export function getManifestKey(userId: string, libraryId: string): string {
  return `${getUserCachePrefix(userId)}${libraryId}${MANIFEST_KEY_SUFFIX}`;
}

export interface ChunkDescriptor {
  id: string;
  /** Version 1 has no `ledgers`: it stores each of their collections in chunks of its own. */
  collectionName: CollectionName | 'ledgers';
  /** The last date on which the desk needs one of its rows. Version 1 lacks it. */
  lastDeskDate: LocalDate;
  /** The length of the stored JSON, which also reveals a damaged value. */
  length: number;
}

export interface Manifest {
  formatVersion: number;
  /** Its `sequenceNumber` is the cursor. */
  library: Library;
  member: Member;
  lastSyncedAtMs: number;
  /** Those that are fetched up to the cursor. One that a later release adds is missing at first. */
  readableCollections: readonly CollectionName[];
  chunks: ChunkDescriptor[];
}

const manifestSchema = z.object({
  formatVersion: z.int().min(1).max(CACHE_FORMAT_VERSION),
  library: z.object({ sequenceNumber: z.int() }),
  member: z.object({ permissions: z.array(z.string()) }),
  readableCollections: z.array(z.string()),
  // A wrong `id`, `collectionName` or `length` fails when the chunk is read.
  chunks: z.array(z.unknown()),
});

/** Throws when `value` is damaged, is newer than this release, or holds what its member may not read. */
export function parseManifest(value: string): Manifest {
  const manifest = JSON.parse(value) as Manifest;
  manifestSchema.parse(manifest);
  // A load selects the chunks by this date, and would skip one without it.
  if (manifest.formatVersion > 1 && manifest.chunks.some((chunk) => !chunk.lastDeskDate)) {
    throw new Error('A chunk descriptor of the cache has no lastDeskDate');
  }
  const member = addStoredDefaults('members', manifest.member);
  const readableNames = listReadableCollections(member);
  const deniedName = manifest.readableCollections.find((name) => !readableNames.includes(name));
  if (deniedName) throw new Error(`The cached member cannot read the cached ${deniedName}`);
  return { ...manifest, member, library: addStoredDefaults('libraries', manifest.library) };
}

export function hasSameReadableCollections(first: Member, second: Member): boolean {
  return COLLECTION_NAMES.every(
    (name) => canReadCollection(first, name) === canReadCollection(second, name),
  );
}
