import { compareText } from './text';

export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * 60_000;

/** A calendar date as `YYYY-MM-DD`, which sorts and compares as text. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface Duration {
  unitCount: number;
  durationUnit: 'day' | 'month';
}

function joinDateParts(year: number, monthIndex: number, day: number): LocalDate {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function toLocalDate(instant: Date | number): LocalDate {
  const date = new Date(instant);
  return joinDateParts(date.getFullYear(), date.getMonth(), date.getDate());
}

// A library has a few thousand distinct dates, and a lookup costs a tenth of a conversion.
const dayNumbersByDate = new Map<LocalDate, number>();
const datesByDayNumber = new Map<number, LocalDate>();

/** `Date.parse` reads a date without a time as UTC midnight, so every day has the same length. */
function toDayNumber(date: LocalDate): number {
  let dayNumber = dayNumbersByDate.get(date);
  if (dayNumber === undefined) {
    dayNumber = Date.parse(date) / DAY_MS;
    dayNumbersByDate.set(date, dayNumber);
  }
  return dayNumber;
}

function fromDayNumber(dayNumber: number): LocalDate {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    const instant = new Date(dayNumber * DAY_MS);
    date = joinDateParts(instant.getUTCFullYear(), instant.getUTCMonth(), instant.getUTCDate());
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** Returns local noon, which exists on every date, including daylight-saving transitions. */
export function toDate(date: LocalDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    12,
  );
}

export function getStartOfDayMs(date: LocalDate): number {
  return toDate(date).setHours(0, 0, 0, 0);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(fromDate: LocalDate, untilDate: LocalDate): number {
  return toDayNumber(untilDate) - toDayNumber(fromDate);
}

export function countPeriodDays(period: Period): number {
  return countDaysBetween(period.startDate, period.endDate) + 1;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/**
 * Returns the inclusive end date. Months end the day before `billingDay`, or on the last day of a
 * month that lacks it. A start before `billingDay` belongs to the month that began a month earlier:
 * with `billingDay` 30, one month from 1 Mar ends on 29 Mar.
 */
export function calculateEndDate(
  startDate: LocalDate,
  { unitCount, durationUnit }: Duration,
  billingDay = getDayOfMonth(startDate),
): LocalDate {
  if (durationUnit === 'day') return addDaysToDate(startDate, unitCount - 1);
  const monthOffset = getDayOfMonth(startDate) < billingDay ? unitCount - 1 : unitCount;
  const lastMonth = getMonthPeriod(startDate, monthOffset);
  return getEarlierDate(addDaysToDate(lastMonth.startDate, billingDay - 2), lastMonth.endDate);
}

/** Returns the calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthPeriod(date: LocalDate, monthOffset = 0): Period {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  return {
    startDate: fromDayNumber(Date.UTC(year, monthIndex, 1) / DAY_MS),
    endDate: fromDayNumber(Date.UTC(year, monthIndex + 1, 0) / DAY_MS),
  };
}

export function isDateInPeriod(date: LocalDate, period: Period): boolean {
  return period.startDate <= date && date <= period.endDate;
}

/** A period that ends before it starts is empty and overlaps nothing. */
export function hasPeriodOverlap(first: Period, second: Period): boolean {
  const latestStart = getLaterDate(first.startDate, second.startDate);
  return latestStart <= first.endDate && latestStart <= second.endDate;
}

export function compareStartDates(first: Period, second: Period): number {
  return compareText(first.startDate, second.startDate);
}
