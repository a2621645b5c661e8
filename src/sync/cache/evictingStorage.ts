import type { KeyValueStorage } from '../../services/interfaces';
import type { CacheStore } from './CacheStore';

/** Storage for values that outrank every cache: a write that fails evicts caches and runs again. */
export function createEvictingStorage(
  storage: KeyValueStorage,
  caches: CacheStore,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    getItems: (keys) => storage.getItems(keys),
    setItem: (key, value) => caches.writeWithEviction(() => storage.setItem(key, value)),
    setItems: (entries) => caches.writeWithEviction(() => storage.setItems(entries)),
    removeItems: (keys) => storage.removeItems(keys),
    listKeys: () => storage.listKeys(),
  };
}
