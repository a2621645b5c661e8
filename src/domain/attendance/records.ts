import { getDayOfMonth, type LocalDate } from '../common/dates';
import type { BaseRecord } from '../records';

export const PRESENT = 'P';
export const ABSENT = 'A';
/** The student was in no round, which counts as neither present nor absent. */
export const UNMARKED = '-';

export type AttendanceMark = typeof PRESENT | typeof ABSENT | typeof UNMARKED;

/**
 * Every round of one shift in one month, so that a year is 12 reads for each shift. It holds ids
 * and no personal details, and selectors leave out the students who were erased or deleted.
 */
export interface AttendanceMonth extends BaseRecord {
  /** The first day of the month. */
  month: LocalDate;
  /** `null` in a library without shifts. */
  shiftId: string | null;
  /** One `AttendanceMark` for each day from the 1st, up to the student's last round. */
  marksByStudentId: Record<string, string>;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

/** Two phones derive the same id, so their rounds meet in one record. */
export function getAttendanceMonthId(date: LocalDate, shiftId: string | null): string {
  return `${date.slice(0, 7)}_${shiftId ?? 'fullDay'}`;
}

export function getMark(marks: string | undefined, date: LocalDate): AttendanceMark {
  return (marks?.[getDayOfMonth(date) - 1] ?? UNMARKED) as AttendanceMark;
}

export function replaceMark(marks = '', date: LocalDate, mark: AttendanceMark): string {
  const index = getDayOfMonth(date) - 1;
  return marks.slice(0, index).padEnd(index, UNMARKED) + mark + marks.slice(index + 1);
}
