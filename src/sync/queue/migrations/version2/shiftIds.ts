import { toShiftIds } from '../../../../domain';
import type { StoredEntry } from '../migrationTypes';

/** Version 1 had one `shiftId`, which was `null` for the full day. */
export function replaceShiftId<Fields extends object>(
  stored: Fields & { shiftId?: string | null },
) {
  const { shiftId, ...fields } = stored;
  return shiftId === undefined ? fields : { ...fields, shiftIds: toShiftIds(shiftId) };
}

/** A migration that applies `replaceShiftId` to each named part of an input. */
export function createShiftIdMigration(...partNames: string[]) {
  return ({ input }: StoredEntry<Record<string, object>>) => {
    const parts = partNames.map((name) => [name, replaceShiftId(input[name] ?? {})] as const);
    return { input: { ...input, ...Object.fromEntries(parts) } };
  };
}
