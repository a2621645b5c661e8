import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/interfaces';

/** AsyncStorage's browser build uses `localStorage`, whose 5 MB cannot hold a large library. */
export const fakeStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  async getItems(itemKeys) {
    const values = await getMany<string | undefined>([...itemKeys]);
    return values.map((value) => value ?? null);
  },
  setItem: (key, value) => set(key, value),
  setItems: (entries) => setMany(entries.map(([key, value]) => [key, value])),
  removeItems: (itemKeys) => delMany([...itemKeys]),
  listKeys: () => keys<string>(),
};
