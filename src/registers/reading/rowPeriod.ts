import { addMonths } from 'date-fns/addMonths';

import {
  addDaysToDate,
  calculateEndDate,
  countDaysBetween,
  countPeriodDays,
  getDayOfMonth,
  getEarlierDate,
  getMonthPeriod,
  toDate,
  toLocalDate,
  type Duration,
  type LocalDate,
  type Period,
} from '../../domain';
import type { AskQuestion } from '../questions';

export const ONE_MONTH: Duration = { unitCount: 1, durationUnit: 'month' };

const AVERAGE_MONTH_DAY_COUNT = 30.4;

/** What a row says about its dates, and the amounts that hint at their length. */
interface PeriodHints {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  dueDate: LocalDate | null;
  joinedOn: LocalDate | null;
  paidOn: LocalDate | null;
  /** The first day of the last paid month. */
  paidMonth: LocalDate | null;
  /** From a column of lengths. */
  duration: Duration | null;
  /** From the plan's name. */
  planDuration: Duration | null;
  /** A date within the current period: the day of leaving or of the last payment, else today. */
  currentDate: LocalDate;
  isExpired: boolean;
  monthlyFeePaise: number | null;
  /** How many months the row's amounts seem to be for, out of `spanMonthCount`. */
  countFeeMonths: (spanMonthCount: number) => number;
}

/** A `null` date is left to the plan. */
export interface RowPeriod {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  joinedOn: LocalDate | null;
  /** The row gives no current period, so this one is no evidence of a renewal. */
  isPeriodAssumed: boolean;
}

export function estimateDayCount({ unitCount, durationUnit }: Duration): number {
  return durationUnit === 'month' ? unitCount * AVERAGE_MONTH_DAY_COUNT : unitCount;
}

export function estimateMonthCount(dayCount: number): number {
  return Math.max(1, Math.round(dayCount / AVERAGE_MONTH_DAY_COUNT));
}

function addDuration(date: LocalDate, { unitCount, durationUnit }: Duration, count: number) {
  if (durationUnit === 'day') return addDaysToDate(date, unitCount * count);
  return toLocalDate(addMonths(toDate(date), unitCount * count));
}

export function calculateStartDate(endDate: LocalDate, duration: Duration): LocalDate {
  return addDuration(addDaysToDate(endDate, 1), duration, -1);
}

/** A due date starts the next period, unless it is already the last day of this one. */
function getEndBeforeDue(firstDate: LocalDate | null, dueDate: LocalDate): LocalDate {
  const isLastDay =
    firstDate !== null &&
    (getDayOfMonth(addDaysToDate(dueDate, 1)) === getDayOfMonth(firstDate) ||
      (countDaysBetween(firstDate, dueDate) === 29 && dueDate.slice(8) !== firstDate.slice(8)));
  return isLastDay ? dueDate : addDaysToDate(dueDate, -1);
}

function getPaidMonthPeriod(paidMonth: LocalDate, billingDay: number): Period {
  const lastDate = getMonthPeriod(paidMonth).endDate;
  const startDate = getEarlierDate(addDaysToDate(paidMonth, billingDay - 1), lastDate);
  return { startDate, endDate: calculateEndDate(startDate, ONE_MONTH) };
}

/** For a row with only a joining date. Returns `null` while the first period is the current one. */
function findCurrentPeriod(joinedOn: LocalDate, hints: PeriodHints): Period | null {
  const duration = hints.duration ?? hints.planDuration ?? ONE_MONTH;
  const elapsedDayCount = countDaysBetween(joinedOn, hints.currentDate);
  let count = Math.floor(elapsedDayCount / estimateDayCount(duration)) + 1;
  while (count > 0 && addDuration(joinedOn, duration, count) > hints.currentDate) count -= 1;
  if (hints.isExpired) count -= 1;
  if (count <= 0) return null;
  const endDate = addDaysToDate(addDuration(joinedOn, duration, count + 1), -1);
  return { startDate: addDuration(joinedOn, duration, count), endDate };
}

/** The start of the last period between a joining date and an end date. */
function findLastStartDate(span: Period, hints: PeriodHints, askQuestion: AskQuestion): LocalDate {
  const dayCount = countPeriodDays(span);
  const statedDuration = hints.duration ?? hints.planDuration;
  if (dayCount < estimateDayCount(statedDuration ?? ONE_MONTH) * 1.5) return span.startDate;
  const answer = askQuestion('joiningSpan');
  const monthCount = estimateMonthCount(dayCount);
  const unitCount = answer === 'byFee' ? hints.countFeeMonths(monthCount) : 1;
  if (answer === 'byFee' && statedDuration) return calculateStartDate(span.endDate, statedDuration);
  if (answer === 'wholeSpan' || unitCount >= monthCount) return span.startDate;
  return calculateStartDate(span.endDate, { ...ONE_MONTH, unitCount });
}

/** The current period of a row. The joining date starts it only when nothing says otherwise. */
export function resolvePeriod(hints: PeriodHints, askQuestion: AskQuestion): RowPeriod {
  const { startDate, joinedOn, dueDate, duration, paidMonth } = hints;
  const hasEnd = hints.endDate !== null || dueDate !== null;
  const firstDate = startDate ?? joinedOn ?? (hasEnd ? null : hints.paidOn);
  const endDate = hints.endDate ?? (dueDate && getEndBeforeDue(firstDate, dueDate));
  const joining = { joinedOn: joinedOn ?? startDate, isPeriodAssumed: false };

  if (paidMonth && !endDate)
    return {
      ...joining,
      ...getPaidMonthPeriod(paidMonth, firstDate ? getDayOfMonth(firstDate) : 1),
    };
  if (!firstDate) {
    const derivedDate = endDate && duration && calculateStartDate(endDate, duration);
    return { ...joining, startDate: derivedDate, endDate };
  }
  if (!endDate) {
    const current = startDate ? null : findCurrentPeriod(firstDate, hints);
    if (current && askQuestion('currentPeriod') === 'coveringToday')
      return { ...joining, ...current, isPeriodAssumed: true };
    const derivedDate = duration && calculateEndDate(firstDate, duration);
    return { ...joining, startDate: firstDate, endDate: derivedDate };
  }
  // Beside a monthly fee or a due date, a lone start date that lies months back is a joining date too.
  const isMonthlyDue =
    (hints.monthlyFeePaise !== null || dueDate !== null) &&
    joinedOn === null &&
    calculateStartDate(endDate, ONE_MONTH) <= hints.currentDate;
  if (startDate && !isMonthlyDue) return { ...joining, startDate, endDate };
  const span = { startDate: firstDate, endDate };
  return { ...joining, startDate: findLastStartDate(span, hints, askQuestion), endDate };
}
