import { z } from 'zod';

import type { Services } from '../services/interfaces';

export type StorageServices = Pick<Services, 'storage' | 'reportError'>;

/** A list without the items that fail `itemSchema`, which a later release may have written. */
export function createKnownItemsSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

/** One JSON value in storage that the app can do without: a failure is reported, not thrown. */
export function createStoredValue<Value>(
  { storage, reportError }: StorageServices,
  key: string,
  schema: z.ZodType<Value>,
) {
  return {
    async readValue(): Promise<Value | null> {
      try {
        const json = await storage.getItem(key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch (error) {
        reportError(`read ${key}`, error);
        return null;
      }
    },

    /** `null` removes the value. */
    async writeValue(value: Value | null): Promise<void> {
      try {
        await (value === null
          ? storage.removeItems([key])
          : storage.setItem(key, JSON.stringify(value)));
      } catch (error) {
        reportError(`write ${key}`, error);
      }
    },
  };
}
