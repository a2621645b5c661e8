import type { KeyValueStorage } from '../../src/services/interfaces';

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, for a test to inspect or corrupt. */
  readonly values: Map<string, string>;
  /** A write that would take the storage past this size rejects. */
  maxByteCount: number;
  getByteCount(): number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Like iOS, `setItems` keeps the entries that it wrote before a failure. */
export function createFakeStorage({ maxByteCount = Infinity } = {}): FakeStorage {
  const values = new Map<string, string>();

  function getByteCount(): number {
    let byteCount = 0;
    for (const value of values.values()) byteCount += countBytes(value);
    return byteCount;
  }

  function writeValue(key: string, value: string): void {
    if (storage.maxByteCount !== Infinity) {
      const growthByteCount = countBytes(value) - countBytes(values.get(key) ?? '');
      if (growthByteCount > 0 && getByteCount() + growthByteCount > storage.maxByteCount) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
    }
    values.set(key, value);
  }

  const storage: FakeStorage = {
    values,
    maxByteCount,
    getByteCount,
    getItem: async (key) => values.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    setItem: async (key, value) => writeValue(key, value),
    setItems: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
  return storage;
}
