import { compareText } from '../common/text';
import type { Shift } from './records';

/** Times are `HH:mm`. `endTime` is exclusive, and earlier than `startTime` across midnight. */
export interface ShiftHours {
  startTime: string;
  endTime: string;
}

function isTimeInShift(time: string, { startTime, endTime }: ShiftHours): boolean {
  if (startTime < endTime) return startTime <= time && time < endTime;
  return startTime <= time || time < endTime;
}

export function hasShiftOverlap(first: ShiftHours, second: ShiftHours): boolean {
  return isTimeInShift(first.startTime, second) || isTimeInShift(second.startTime, first);
}

/** An empty list is the full day, which overlaps every shift. */
export function hasShiftIdOverlap(
  shifts: readonly Shift[],
  firstShiftIds: readonly string[],
  secondShiftIds: readonly string[],
): boolean {
  if (firstShiftIds.length === 0 || secondShiftIds.length === 0) return true;
  return firstShiftIds.some((firstId) =>
    secondShiftIds.some((secondId) => {
      if (firstId === secondId) return true;
      const first = shifts.find(({ id }) => id === firstId);
      const second = shifts.find(({ id }) => id === secondId);
      return !first || !second || hasShiftOverlap(first, second);
    }),
  );
}

export function hasSameShifts(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((shiftId) => second.includes(shiftId));
}

/** Adds or removes `shift`. An added one replaces those that it overlaps, and the last one stays. */
export function toggleShift(chosenShifts: readonly Shift[], shift: Shift): Shift[] {
  const others = chosenShifts.filter(({ id }) => id !== shift.id);
  if (others.length < chosenShifts.length) return others.length > 0 ? others : [shift];
  return [...others.filter((other) => !hasShiftOverlap(other, shift)), shift].sort(compareShifts);
}

/** Converts one shift, where `null` is the full day. */
export function toShiftIds(shiftId: string | null): string[] {
  return shiftId === null ? [] : [shiftId];
}

/** "Morning + Evening", or `null` for the full day. */
export function joinShiftNames(
  shifts: readonly Shift[],
  shiftIds: readonly string[],
): string | null {
  const names = shiftIds.map((shiftId) => shifts.find(({ id }) => id === shiftId)?.name);
  return names.filter(Boolean).join(' + ') || null;
}

export function compareShifts(first: Shift, second: Shift): number {
  return compareText(first.startTime, second.startTime) || compareText(first.name, second.name);
}
