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

/** A `null` id is the full day, which overlaps every shift. */
export function hasShiftIdOverlap(
  shifts: readonly Shift[],
  firstShiftId: string | null,
  secondShiftId: string | null,
): boolean {
  const first = shifts.find((shift) => shift.id === firstShiftId);
  const second = shifts.find((shift) => shift.id === secondShiftId);
  return !first || !second || hasShiftOverlap(first, second);
}

export function compareShifts(first: Shift, second: Shift): number {
  return compareText(first.startTime, second.startTime) || compareText(first.name, second.name);
}
