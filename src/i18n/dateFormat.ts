import {
  addDaysToDate,
  getMonthPeriod,
  toDate,
  toLocalDate,
  type Duration,
  type LocalDate,
  type Period,
  type ShiftHours,
} from '../domain';
import { t } from './translate';

function getListedName(spaceSeparatedNames: string, index: number): string {
  return spaceSeparatedNames.split(' ')[index] ?? '';
}

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** January */
export function formatMonthName(date: LocalDate): string {
  return getListedName(t('dates:months'), getMonthIndex(date));
}

/** Jan */
export function formatShortMonthName(date: LocalDate): string {
  return getListedName(t('dates:shortMonths'), getMonthIndex(date));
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
  if (date === today) return t('dates:today');
  return date === addDaysToDate(today, -1) ? t('dates:yesterday') : formatDate(date, today);
}

/** Sunday, 10 January */
export function formatWeekdayDate(date: LocalDate): string {
  const weekday = getListedName(t('dates:weekdays'), toDate(date).getDay());
  return `${weekday}, ${Number(date.slice(8))} ${formatMonthName(date)}`;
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

function getDayPeriod(hour: number) {
  if (hour < 4) return 'earlyMorning';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Formats `HH:mm` as 6:00 am. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return t(`dates:time.${getDayPeriod(hour)}`, { time: `${hour % 12 || 12}:${time.slice(3)}` });
}

/** 6:00 am – 12:00 pm */
export function formatShiftHours({ startTime, endTime }: ShiftHours): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

/** 6 am–12 pm, or 6:30 am–12 pm */
export function formatShortShiftHours({ startTime, endTime }: ShiftHours): string {
  return [startTime, endTime].map((time) => formatTime(time).replace(':00', '')).join('–');
}

/** 4:20 pm */
export function formatClockTime(instantMs: number): string {
  return formatTime(new Date(instantMs).toTimeString().slice(0, 5));
}

/** Today, 4:20 pm */
export function formatInstant(instantMs: number, today: LocalDate): string {
  return `${formatRelativeDate(toLocalDate(instantMs), today)}, ${formatClockTime(instantMs)}`;
}

/** 30 days, or 1 month */
export function formatDuration({ unitCount, durationUnit }: Duration): string {
  return t(`dates:duration.${durationUnit}`, { count: unitCount });
}
