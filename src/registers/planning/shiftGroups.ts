import {
  listActiveShifts,
  SHIFT_PRESETS,
  type LibraryView,
  type MutationInput,
  type Shift,
  type ShiftHours,
} from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { parseShiftHours } from '../reading/valueCells';
import { getNameKey, groupItems } from './grouping';
import type { ImportChoices } from './importChoices';

export type ShiftTarget =
  | { kind: 'fullDay' }
  | { kind: 'existing' | 'new'; shift: MutationInput<'addShift'> }
  /** The name gives no hours, so the user must choose. */
  | { kind: 'undecided' };

/** The rows that name one shift. */
export interface ShiftGroup {
  key: string;
  /** As the register spells it; empty for the rows that name none. */
  text: string;
  rowCount: number;
  /** Whether the text alone says which of the library's shifts it is. */
  isKnown: boolean;
  target: ShiftTarget;
}

const FULL_DAY_KEY = /^(full|fullday|fulltime|allday|wholeday|24(hours?|hrs?|x7)|पूरादिन)$/;

const MIN_ABBREVIATION_LENGTH = 3;

function getShiftKey(name: string): string {
  return getNameKey(name).replace(/(.)shift$/, '$1');
}

function getRowKey({ shift, shiftHours }: RegisterRow): string {
  return [getShiftKey(shift), shiftHours?.startTime, shiftHours?.endTime].join(' ');
}

function hasSameHours(first: ShiftHours, second: ShiftHours | null): boolean {
  return first.startTime === second?.startTime && first.endTime === second.endTime;
}

/** The only shift whose name starts with `nameKey`: "Eve" for Evening. */
function findAbbreviatedShift(nameKey: string, shifts: readonly Shift[]): Shift | undefined {
  if (nameKey.length < MIN_ABBREVIATION_LENGTH || FULL_DAY_KEY.test(nameKey)) return undefined;
  const matches = shifts.filter(({ name }) => getShiftKey(name).startsWith(nameKey));
  return matches.length === 1 ? matches[0] : undefined;
}

function findKnownTarget(row: RegisterRow, shifts: readonly Shift[]): ShiftTarget | null {
  const nameKey = getShiftKey(row.shift);
  const namedShifts = shifts.filter(({ name }) => getShiftKey(name) === nameKey);
  const hours = row.shiftHours ?? parseShiftHours(row.shift);
  const shift =
    namedShifts.find((candidate) => hasSameHours(candidate, hours)) ??
    namedShifts[0] ??
    shifts.find((candidate) => !row.shiftHours && hasSameHours(candidate, hours)) ??
    (hours ? undefined : findAbbreviatedShift(nameKey, shifts));
  if (shift) return { kind: 'existing', shift };
  const isFullDay = nameKey === '' ? shifts.length === 0 : FULL_DAY_KEY.test(nameKey);
  return isFullDay && !row.shiftHours ? { kind: 'fullDay' } : null;
}

export function groupRowsByShift(
  view: LibraryView,
  rows: readonly RegisterRow[],
  choices: ImportChoices,
  generateId: () => string,
): Map<RegisterRow, ShiftGroup> {
  const shifts = listActiveShifts(view);

  const newShiftKeys = new Set<string>();

  function chooseTarget(row: RegisterRow, key: string): ShiftTarget {
    const choice = choices.shiftsByKey.get(key);
    if (choice && 'shiftId' in choice) {
      const shift = view.getRecord('shifts', choice.shiftId);
      if (shift) return { kind: 'existing', shift };
      return { kind: choice.shiftId === null ? 'fullDay' : 'undecided' };
    }
    if (row.shift === '') return { kind: 'fullDay' };
    const preset = SHIFT_PRESETS.find(({ code }) => code === getShiftKey(row.shift));
    const hours = choice?.hours ?? row.shiftHours ?? parseShiftHours(row.shift) ?? preset;
    if (!hours) return { kind: 'undecided' };
    const { startTime, endTime } = hours;
    // A register can give one name two sets of hours, and a library's shifts have unique names.
    const isRepeated = newShiftKeys.has(getShiftKey(row.shift));
    newShiftKeys.add(getShiftKey(row.shift));
    const name = isRepeated ? `${row.shift} ${startTime}–${endTime}` : row.shift;
    return { kind: 'new', shift: { id: generateId(), name, startTime, endTime } };
  }

  const groupsByRow = new Map<RegisterRow, ShiftGroup>();
  for (const [key, groupRows] of groupItems(rows, getRowKey)) {
    const [firstRow] = groupRows;
    const knownTarget = findKnownTarget(firstRow, shifts);
    const group: ShiftGroup = {
      key,
      text: firstRow.shift,
      rowCount: groupRows.length,
      isKnown: knownTarget !== null,
      target: knownTarget ?? chooseTarget(firstRow, key),
    };
    for (const row of groupRows) groupsByRow.set(row, group);
  }
  return groupsByRow;
}

/** `null` is the full day. */
export function getTargetShift(group: ShiftGroup | undefined): MutationInput<'addShift'> | null {
  return group && 'shift' in group.target ? group.target.shift : null;
}
