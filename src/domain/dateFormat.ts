import {
  addDaysToDate,
  getMonthPeriod,
  toDate,
  toLocalDate,
  type Duration,
  type LocalDate,
  type Period,
} from './common/dates';
import { formatCount } from './common/text';
import type { ShiftHours } from './plans/shifts';

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** January */
export function formatMonthName(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** Jan */
export function formatShortMonthName(date: LocalDate): string {
  return formatMonthName(date).slice(0, 3);
}

/** January 2027 */
export function formatMonth(date: LocalDate): string {
  return `${formatMonthName(date)} ${date.slice(0, 4)}`;
}

/** 13 Jan */
export function formatDayAndMonth(date: LocalDate): string {
  return `${Number(date.slice(8))} ${formatShortMonthName(date)}`;
}

/** 13 Jan 2027 */
export function formatFullDate(date: LocalDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** 13 Jan, with the year when it is not the year of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatFullDate(date);
}

/** Today, Yesterday or 13 Jan */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDaysToDate(today, -1) ? 'Yesterday' : formatDate(date, today);
}

/** Sunday, 10 January */
export function formatWeekdayDate(date: LocalDate): string {
  return `${DAY_NAMES[toDate(date).getDay()]}, ${Number(date.slice(8))} ${formatMonthName(date)}`;
}

/** 15 Dec – 13 Jan, with the year when the period does not end in the year of `today`. */
export function formatPeriod({ startDate, endDate }: Period, today: LocalDate): string {
  const isYearImplied =
    startDate.slice(0, 7) > `${Number(endDate.slice(0, 4)) - 1}${endDate.slice(4, 7)}`;
  const startText = isYearImplied ? formatDayAndMonth(startDate) : formatFullDate(startDate);
  return `${startText} – ${formatDate(endDate, today)}`;
}

/** 15 Dec 2026 – 13 Jan 2027 */
export function formatFullPeriod({ startDate, endDate }: Period): string {
  return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
}

export function isWholeMonth(period: Period): boolean {
  const month = getMonthPeriod(period.startDate);
  return month.startDate === period.startDate && month.endDate === period.endDate;
}

/** Formats `HH:mm` as 6:00 am. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** 6:00 am – 12:00 pm */
export function formatShiftHours({ startTime, endTime }: ShiftHours): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

/** Today, 4:20 pm */
export function formatInstant(instantMs: number, today: LocalDate): string {
  const time = new Date(instantMs).toTimeString().slice(0, 5);
  return `${formatRelativeDate(toLocalDate(instantMs), today)}, ${formatTime(time)}`;
}

/** 30 days, or 1 month */
export function formatDuration({ unitCount, durationUnit }: Duration): string {
  return formatCount(unitCount, durationUnit);
}
