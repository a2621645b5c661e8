import type { AreaMigrations, StoredEntry, StoredItem } from './migrationTypes';
import { VERSION_2_MIGRATIONS } from './version2';

/** Applies `areas` to an item of the version before `version`. The `mutationId` never changes. */
export function applyMigrations(
  item: StoredItem,
  version: number,
  areas: readonly AreaMigrations[],
): StoredItem {
  const { entry, rejection } = item;
  const migrateInput = areas.map((area) => area.inputs?.[entry.type]).find(Boolean);
  const migrateRejection =
    rejection && areas.map((area) => area.rejections?.[rejection.code]).find(Boolean);
  const changes = migrateInput?.(entry as StoredEntry<never>);
  return {
    ...item,
    entry: { ...entry, ...changes, protocolVersion: version } as StoredEntry,
    ...(migrateRejection && { rejection: migrateRejection(rejection as never) }),
  };
}

function migrateToVersion2(item: StoredItem): StoredItem {
  return applyMigrations(item, 2, VERSION_2_MIGRATIONS);
}

/** The step at index 0 takes version 1 to version 2, and so on. */
export const MIGRATION_STEPS = [migrateToVersion2];

/** Brings an item that was stored in `formatVersion` to the current version. */
export function migrateItem(item: StoredItem, formatVersion: number): StoredItem {
  return MIGRATION_STEPS.slice(formatVersion - 1).reduce(
    (migratedItem, migrateStep) => migrateStep(migratedItem),
    item,
  );
}
