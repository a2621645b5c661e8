import type { LocalDate, PaymentMode, ShiftHours } from '../../domain';

/** A `null` id is the full day. `hours` creates a shift. */
export type ShiftChoice = { shiftId: string | null } | { hours: ShiftHours };

/** What the user decides for the values that a register lacks or that the library does not know. */
export interface ImportChoices {
  /** Each map is keyed by the `key` of a group. */
  seatIdsByKey: ReadonlyMap<string, string>;
  shiftsByKey: ReadonlyMap<string, ShiftChoice>;
  planIdsByKey: ReadonlyMap<string, string>;
  defaultStartDate: LocalDate;
  defaultMode: PaymentMode;
  firstReceiptNo: number | null;
}

export function createImportChoices(today: LocalDate): ImportChoices {
  return {
    seatIdsByKey: new Map(),
    shiftsByKey: new Map(),
    planIdsByKey: new Map(),
    defaultStartDate: today,
    defaultMode: 'cash',
    firstReceiptNo: null,
  };
}

/** Returns a copy of `choices` with `value` under `key`, or without `key` when `value` is `null`. */
export function replaceChoice<Value>(
  choices: ReadonlyMap<string, Value>,
  key: string,
  value: Value | null,
): ReadonlyMap<string, Value> {
  const copy = new Map(choices);
  if (value === null) copy.delete(key);
  else copy.set(key, value);
  return copy;
}
