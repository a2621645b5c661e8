import { replaceShiftId } from '../../domain';

/** An item as an earlier release stored it. Its `input` and `rejection` have that release's shape. */
export interface StoredItem {
  entry: {
    mutationId: string;
    protocolVersion: number;
    type: string;
    input: Record<string, object>;
    isInputParsed?: true;
  };
  rejection?: { code: string };
}

/** By mutation type, the parts of a version 1 input that have a `shiftId`. */
const SHIFT_ID_PARTS: Record<string, string[]> = {
  admitStudent: ['membership'],
  importStudent: ['membership'],
  renewMembership: ['membership'],
  rejoinStudent: ['membership'],
  resumeMembership: ['membership'],
  editMembership: ['changes'],
  moveStudent: ['occupant', 'target'],
  exchangeSeats: ['first', 'second'],
};

function migrateToVersion2(item: StoredItem): StoredItem {
  const { entry, rejection } = item;
  const input = { ...entry.input };
  for (const name of SHIFT_ID_PARTS[entry.type] ?? []) {
    input[name] = replaceShiftId(input[name] ?? {});
  }
  return {
    ...item,
    entry: { ...entry, input, protocolVersion: 2 },
    ...(rejection?.code === 'seatConflict' && { rejection: replaceShiftId(rejection) }),
  };
}

/**
 * The step at index 0 takes version 1 to version 2, and so on. A step is pure, because it can run
 * again at each start. It keeps the `mutationId`.
 */
export const MIGRATION_STEPS = [migrateToVersion2];

/** Brings an item that was stored in `formatVersion` to the current version. */
export function migrateItem(item: StoredItem, formatVersion: number): StoredItem {
  const steps = MIGRATION_STEPS.slice(formatVersion - 1);
  if (steps.length === 0) return item;
  // An earlier release's schema parsed the input, so a replay must parse it again.
  const { isInputParsed, ...entry } = item.entry;
  return steps.reduce<StoredItem>((migrated, migrateStep) => migrateStep(migrated), {
    ...item,
    entry,
  });
}
