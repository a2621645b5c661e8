import {
  addDaysToDate,
  countDaysBetween,
  getMonthPeriod,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { compareText } from '../common/text';
import { getStudentSummary } from '../students/lists/studentRoster';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { ABSENT, getMonthStart, PRESENT, UNMARKED, type AttendanceMonth } from './records';

/** A day on which a student was in a round. One present mark in any shift makes it present. */
export interface AttendanceDay {
  date: LocalDate;
  isPresent: boolean;
}

export interface StudentAttendance {
  student: Student;
  /** The earliest first. */
  days: AttendanceDay[];
  presentCount: number;
}

const NOT_SEEN_ROUND_COUNT = 3;
const RECENT_DAY_COUNT = 28;

/** The previous month and this one up to `today`, which the phone loads at start-up. */
export function getRecentPeriod(today: LocalDate): Period {
  return { startDate: getMonthPeriod(today, -1).startDate, endDate: today };
}

export function listAttendanceMonths(view: LibraryView, period: Period): AttendanceMonth[] {
  const firstMonth = getMonthStart(period.startDate);
  return view
    .listRecords('attendance')
    .filter(({ month }) => month >= firstMonth && month <= period.endDate);
}

/** The earliest first. */
export function listAttendanceDays(
  months: readonly AttendanceMonth[],
  studentId: string,
  period: Period,
): AttendanceDay[] {
  const presenceByDate = new Map<LocalDate, boolean>();
  for (const { month, marksByStudentId } of months) {
    Array.from(marksByStudentId[studentId] ?? '').forEach((mark, index) => {
      if (mark === UNMARKED) return;
      const date = month.slice(0, 8) + String(index + 1).padStart(2, '0');
      if (!isDateInPeriod(date, period)) return;
      if (mark !== ABSENT || !presenceByDate.has(date)) presenceByDate.set(date, mark === PRESENT);
    });
  }
  return Array.from(presenceByDate, ([date, isPresent]) => ({ date, isPresent })).sort(
    (first, second) => compareText(first.date, second.date),
  );
}

/**
 * The days from the first missed round through `date`, or `null` unless the student missed their
 * last three. The rounds of one day count as one, so a full-day student is not listed by evening.
 */
export function countUnseenDays(days: readonly AttendanceDay[], date: LocalDate): number | null {
  const missedDays = days.slice(days.map(({ isPresent }) => isPresent).lastIndexOf(true) + 1);
  const [firstMissedDay] = missedDays;
  if (!firstMissedDay || missedDays.length < NOT_SEEN_ROUND_COUNT) return null;
  return countDaysBetween(firstMissedDay.date, date) + 1;
}

/** Every student who was in a round of `period`, by name. */
export function listStudentAttendance(view: LibraryView, period: Period): StudentAttendance[] {
  const months = listAttendanceMonths(view, period);
  const studentIds = new Set(months.flatMap((month) => Object.keys(month.marksByStudentId)));
  const rows: StudentAttendance[] = [];
  for (const studentId of studentIds) {
    const student = view.getRecord('students', studentId);
    if (!student || student.isErased) continue;
    const days = listAttendanceDays(months, studentId, period);
    const presentCount = days.filter(({ isPresent }) => isPresent).length;
    if (days.length > 0) rows.push({ student, days, presentCount });
  }
  return rows.sort((first, second) =>
    compareText(first.student.name.toLowerCase(), second.student.name.toLowerCase()),
  );
}

export function hasAttendance(view: LibraryView): boolean {
  return view.listRecords('attendance').length > 0;
}

export interface RecentAttendance {
  /** Each of the last 28 days, the earliest first. `isPresent` is `null` without a round. */
  days: { date: LocalDate; isPresent: boolean | null }[];
  presentCount: number;
  roundDayCount: number;
  lastSeenOn: LocalDate | null;
  unseenDayCount: number | null;
}

/** `null` for a student who was in no round of the last 28 days, or whose details are erased. */
export function getRecentAttendance(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): RecentAttendance | null {
  const summary = getStudentSummary(view, today, studentId);
  if (!summary || summary.student.isErased) return null;
  const period = getRecentPeriod(today);
  const roundDays = listAttendanceDays(listAttendanceMonths(view, period), studentId, period);
  const days = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = addDaysToDate(today, index + 1 - RECENT_DAY_COUNT);
    return { date, isPresent: roundDays.find((day) => day.date === date)?.isPresent ?? null };
  });
  const roundDayCount = days.filter(({ isPresent }) => isPresent !== null).length;
  if (roundDayCount === 0) return null;
  const isAway = summary.pause !== null || summary.status === 'left';
  return {
    days,
    presentCount: days.filter(({ isPresent }) => isPresent).length,
    roundDayCount,
    lastSeenOn: roundDays.filter(({ isPresent }) => isPresent).at(-1)?.date ?? null,
    unseenDayCount: isAway ? null : countUnseenDays(roundDays, today),
  };
}
