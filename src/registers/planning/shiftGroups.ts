import {
  compareText,
  listActiveShifts,
  SHIFT_PRESETS,
  groupItems,
  type LibraryView,
  type MutationInput,
  type Shift,
  type ShiftHours,
} from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { listShiftHours } from '../reading/valueCells';
import { getShiftKey } from '../reading/wordCells';
import type { ImportChoices } from './importChoices';

type ShiftInput = MutationInput<'addShift'>;

type ShiftTarget =
  | { kind: 'fullDay' }
  | { kind: 'existing' | 'new'; shift: ShiftInput }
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

/** One of the shifts that a row names. `hours` come from a column of their own. */
interface NamedShift {
  text: string;
  hours: ShiftHours | undefined;
}

const MIN_ABBREVIATION_LENGTH = 3;

function isFullDayName(text: string): boolean {
  return /^fullDay(\d|$)/.test(getShiftKey(text));
}

function hasSameHours(first: ShiftHours, second: ShiftHours | undefined): boolean {
  return first.startTime === second?.startTime && first.endTime === second.endTime;
}

/** `Morning + Evening` is two shifts, unless it has one set of hours or the library has it as one. */
function listNamedShifts(
  { shift, shiftHours }: RegisterRow,
  shifts: readonly Shift[],
): NamedShift[] {
  const isOneShift =
    shiftHours.length === 1 ||
    isFullDayName(shift) ||
    shifts.some(({ name }) => getShiftKey(name) === getShiftKey(shift));
  const texts = isOneShift ? [shift] : shift.split(/[+,&/]| and | और /i);
  return texts.map((text, index) => ({
    text: text.trim(),
    hours: texts.length === shiftHours.length ? shiftHours[index] : undefined,
  }));
}

/** The only shift whose name starts with `nameKey`: "Aft" for Afternoon. */
function findAbbreviatedShift(nameKey: string, shifts: readonly Shift[]): Shift | undefined {
  if (nameKey.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const matches = shifts.filter(({ name }) => getShiftKey(name).startsWith(nameKey));
  return matches.length === 1 ? matches[0] : undefined;
}

function findKnownTarget(named: NamedShift, shifts: readonly Shift[]): ShiftTarget | null {
  const nameKey = getShiftKey(named.text);
  const namedShifts = shifts.filter(({ name }) => getShiftKey(name) === nameKey);
  const hours = named.hours ?? listShiftHours(named.text)[0];
  const shift =
    namedShifts.find((candidate) => hasSameHours(candidate, hours)) ??
    namedShifts[0] ??
    shifts.find((candidate) => !named.hours && hasSameHours(candidate, hours)) ??
    (hours ? undefined : findAbbreviatedShift(nameKey, shifts));
  if (shift) return { kind: 'existing', shift };
  const isFullDay = nameKey === '' ? shifts.length === 0 : isFullDayName(named.text);
  return isFullDay && !named.hours ? { kind: 'fullDay' } : null;
}

/** Returns the groups of each row's shifts. Rows with the same cells share one list. */
export function groupRowsByShift(
  view: LibraryView,
  rows: readonly RegisterRow[],
  choices: ImportChoices,
  generateId: () => string,
): Map<RegisterRow, ShiftGroup[]> {
  const shifts = listActiveShifts(view);
  const newShiftKeys = new Set<string>();
  const groupsByKey = new Map<string, ShiftGroup>();

  function chooseTarget({ text, hours: ownHours }: NamedShift, key: string): ShiftTarget {
    const choice = choices.shiftsByKey.get(key);
    if (choice && 'shiftId' in choice) {
      const shift = view.getRecord('shifts', choice.shiftId);
      if (shift) return { kind: 'existing', shift };
      return { kind: choice.shiftId === null ? 'fullDay' : 'undecided' };
    }
    if (text === '') return { kind: 'fullDay' };
    const nameKey = getShiftKey(text);
    const preset = SHIFT_PRESETS.find(({ code }) => code === nameKey);
    const hours = choice?.hours ?? ownHours ?? listShiftHours(text)[0] ?? preset;
    if (!hours) return { kind: 'undecided' };
    const { startTime, endTime } = hours;
    // A register can give one name two sets of hours, and a library's shifts have unique names.
    const name = newShiftKeys.has(nameKey) ? `${text} ${startTime}–${endTime}` : text;
    newShiftKeys.add(nameKey);
    return { kind: 'new', shift: { id: generateId(), name, startTime, endTime } };
  }

  function addToGroup(named: NamedShift, rowCount: number): ShiftGroup {
    const key = [getShiftKey(named.text), named.hours?.startTime, named.hours?.endTime].join(' ');
    let group = groupsByKey.get(key);
    if (!group) {
      const knownTarget = findKnownTarget(named, shifts);
      const target = knownTarget ?? chooseTarget(named, key);
      group = { key, text: named.text, rowCount: 0, isKnown: knownTarget !== null, target };
      groupsByKey.set(key, group);
    }
    group.rowCount += rowCount;
    return group;
  }

  const groupsByRow = new Map<RegisterRow, ShiftGroup[]>();
  const rowsByCells = groupItems(rows, (row) =>
    row.shiftHours.length === 0 ? row.shift : row.shift + JSON.stringify(row.shiftHours),
  );
  for (const sameRows of rowsByCells.values()) {
    const groups = listNamedShifts(sameRows[0], shifts).map((named) =>
      addToGroup(named, sameRows.length),
    );
    for (const row of sameRows) groupsByRow.set(row, groups);
  }
  return groupsByRow;
}

/** The earliest first. An empty list is the full day. */
export function listTargetShifts(groups: readonly ShiftGroup[] = []): ShiftInput[] {
  const shifts = groups.flatMap(({ target }) => ('shift' in target ? [target.shift] : []));
  if (shifts.length < 2) return shifts;
  return [...new Set(shifts)].sort((first, second) =>
    compareText(first.startTime, second.startTime),
  );
}
