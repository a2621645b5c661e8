import { createLock } from '../scheduling/lock';
import type { SyncClientOptions } from '../syncTypes';
import {
  CACHE_KEY_PREFIX,
  getLibraryCachePrefix,
  getManifestKey,
  getUserCachePrefix,
  MANIFEST_KEY_SUFFIX,
  parseManifest,
  type Manifest,
} from './cacheFormat';
import { LibraryCache, type CacheState } from './LibraryCache';

/** Opens, commits and removes caches, one operation at a time, and evicts them when storage is full. */
export class CacheStore {
  private readonly lock = createLock();
  /** Only the cache that was opened last for a library may commit. */
  private readonly openCaches = new Map<string, LibraryCache>();

  constructor(private readonly options: SyncClientOptions) {}

  /** The result has no manifest when no readable one is stored. */
  openCache(libraryId: string): Promise<LibraryCache> {
    return this.lock.runExclusive(async () => {
      const cache = new LibraryCache(this.options, libraryId, await this.readManifest(libraryId));
      this.openCaches.set(libraryId, cache);
      return cache;
    });
  }

  /** Returns an empty cache, and removes the stored one before the first commit. */
  resetCache(libraryId: string): LibraryCache {
    const cache = new LibraryCache(this.options, libraryId, null);
    this.lock
      .runExclusive(() => {
        this.openCaches.set(libraryId, cache);
        return this.removeKeys((key) => this.isKeyOf(key, [libraryId]));
      })
      .catch((error: unknown) => this.options.reportError('removeCache', error));
    return cache;
  }

  closeCache(cache: LibraryCache): void {
    void this.lock.runExclusive(async () => {
      if (this.isOpen(cache)) this.openCaches.delete(cache.libraryId);
    });
  }

  /**
   * Stores `state`, or removes the cache when it does not fit. Resolves with a cursor that no stored
   * cache of the library is older than, or with `null` when nothing was done.
   */
  commitCache(cache: LibraryCache, state: CacheState): Promise<number | null> {
    return this.lock.runExclusive(async () => {
      if (!this.isOpen(cache)) return null;
      if (!cache.suspension) await this.commitOrSuspend(cache, state);
      if (cache.suspension) await this.removeKeys((key) => this.isKeyOf(key, [cache.libraryId]));
      else await cache.removeUnusedChunks();
      return state.view.library.sequenceNumber;
    });
  }

  /** Lets the next commit try again to store a cache that did not fit. */
  resumeCache(cache: LibraryCache): Promise<void> {
    return this.lock.runExclusive(async () => {
      if (cache.suspension !== 'storageFull') return;
      cache.stored = null;
      cache.suspension = null;
    });
  }

  /** If `writeValue` fails, evicts caches and runs it again, the open ones last. */
  async writeWithEviction(writeValue: () => Promise<void>): Promise<void> {
    try {
      await writeValue();
    } catch {
      await this.lock.runExclusive(async () => {
        try {
          await this.removeClosedCaches();
          await writeValue();
        } catch {
          for (const cache of this.openCaches.values()) {
            cache.setSuspension(cache.suspension ?? 'storageFull');
          }
          await this.removeKeys(() => true);
          await writeValue();
        }
      });
    }
  }

  removeCache(libraryId: string): Promise<void> {
    return this.purgeKeys((key) => this.isKeyOf(key, [libraryId]));
  }

  removeCachesExcept(keptLibraryIds: readonly string[]): Promise<void> {
    const userPrefix = getUserCachePrefix(this.options.userId);
    return this.purgeKeys(
      (key) => key.startsWith(userPrefix) && !this.isKeyOf(key, keptLibraryIds),
    );
  }

  waitUntilIdle(): Promise<unknown> {
    return this.lock.waitUntilIdle();
  }

  private isOpen(cache: LibraryCache): boolean {
    return this.openCaches.get(cache.libraryId) === cache;
  }

  private isKeyOf(key: string, libraryIds: readonly string[]): boolean {
    return libraryIds.some((id) => key.startsWith(getLibraryCachePrefix(this.options.userId, id)));
  }

  private removeClosedCaches(): Promise<void> {
    return this.removeKeys((key) => !this.isKeyOf(key, [...this.openCaches.keys()]));
  }

  private async readManifest(libraryId: string): Promise<Manifest | null> {
    const { storage, userId, reportError } = this.options;
    try {
      const value = await storage.getItem(getManifestKey(userId, libraryId));
      return value === null ? null : parseManifest(value);
    } catch (error) {
      reportError('readCache', error);
      return null;
    }
  }

  private async commitOrSuspend(cache: LibraryCache, state: CacheState): Promise<void> {
    try {
      await cache.commitState(state).catch(async () => {
        await cache.removeUnusedChunks();
        await this.removeClosedCaches();
        await cache.commitState(state);
      });
      cache.setSuspension(null);
    } catch (error) {
      this.options.reportError('writeCache', error);
      cache.setSuspension('storageFull');
    }
  }

  private purgeKeys(isPurged: (key: string) => boolean): Promise<void> {
    return this.lock.runExclusive(() => {
      for (const [libraryId, cache] of this.openCaches) {
        if (isPurged(getManifestKey(this.options.userId, libraryId))) cache.setSuspension('purged');
      }
      return this.removeKeys(isPurged);
    });
  }

  /** Removes manifests first, so that an interruption leaves only unused chunks. */
  private async removeKeys(isRemoved: (key: string) => boolean): Promise<void> {
    const { storage } = this.options;
    const allKeys = await storage.listKeys();
    const keys = allKeys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && isRemoved(key));
    if (keys.length === 0) return;
    await storage.removeItems(keys.filter((key) => key.endsWith(MANIFEST_KEY_SUFFIX)));
    await storage.removeItems(keys.filter((key) => !key.endsWith(MANIFEST_KEY_SUFFIX)));
  }
}
