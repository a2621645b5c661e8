import { z } from 'zod';

import {
  addStoredDefaults,
  COLLECTION_NAMES,
  listReadableCollections,
  type CollectionName,
  type Library,
  type Member,
  type RecordTypes,
} from '../../domain';

/** Raise it when a cached record changes shape: the cache is then downloaded again. */
const CACHE_FORMAT_VERSION = 1;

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

/** What the cache holds besides records. The cursor is `library.sequenceNumber`. */
export interface CacheSnapshot {
  library: Library;
  member: Member;
  lastSyncedAtMs: number;
}

export interface ChunkDescriptor {
  id: string;
  collectionName: CollectionName;
  /** Home needs this chunk until the end of the month of this date. */
  homeExpiryDate: string;
  /** The length of the stored JSON, which also reveals a damaged value. */
  length: number;
}

export type CachedRecord = RecordTypes[CollectionName];

export interface Chunk extends ChunkDescriptor {
  recordsById: ReadonlyMap<string, CachedRecord>;
}

export interface Manifest extends CacheSnapshot {
  chunks: ChunkDescriptor[];
}

const manifestSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  library: z.object({ sequenceNumber: z.int() }),
  member: z.object({ permissions: z.array(z.string()) }),
  readableCollections: z.array(z.string()),
  chunks: z.array(z.object({ id: z.string(), collectionName: z.enum(COLLECTION_NAMES) })),
});

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify({
    formatVersion: CACHE_FORMAT_VERSION,
    readableCollections: listReadableCollections(manifest.member),
    ...manifest,
  });
}

/** Throws when `value` is damaged, or was written with another format or access table. */
export function parseManifest(value: string): Manifest {
  const json: unknown = JSON.parse(value);
  const { readableCollections } = manifestSchema.parse(json);
  const { library, member, lastSyncedAtMs, chunks } = json as Manifest;
  if (readableCollections.join() !== listReadableCollections(member).join()) {
    throw new Error(`readableCollections [${readableCollections}] do not match the cached member`);
  }
  return { library: addStoredDefaults('libraries', library), member, lastSyncedAtMs, chunks };
}

export function hasSameReadableCollections(first: Member, second: Member): boolean {
  return listReadableCollections(first).join() === listReadableCollections(second).join();
}
