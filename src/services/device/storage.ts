import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../interfaces';

// AsyncStorage treats an empty list as an error in multiSet and, on Android, in multiRemove.
export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
