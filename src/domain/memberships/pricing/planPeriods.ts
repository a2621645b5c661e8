import {
  addDaysToDate,
  calculateEndDate,
  countDaysBetween,
  countPeriodDays,
  type Duration,
  type LocalDate,
} from '../../common/dates';
import { LIMITS } from '../../common/limits';
import { calculateProratedPaise } from '../../common/money';

/** How many periods of a plan one sale can have. */
export const PERIOD_COUNTS = [1, 2, 3, 6, 12] as const;

const MAX_MONTH_DAYS = 31;

/** Consecutive periods of `plan` from `startDate`. */
export interface PeriodSeries {
  plan: Duration;
  startDate: LocalDate;
  billingDay: number;
}

export function multiplyDuration({ unitCount, durationUnit }: Duration, count: number): Duration {
  return { unitCount: unitCount * count, durationUnit };
}

export function calculateSeriesEndDate(series: PeriodSeries, periodCount: number): LocalDate {
  const { plan, startDate, billingDay } = series;
  return calculateEndDate(startDate, multiplyDuration(plan, periodCount), billingDay);
}

function countWholePeriods(series: PeriodSeries, endDate: LocalDate): number {
  const { plan, startDate } = series;
  const maxPeriodDays = plan.unitCount * (plan.durationUnit === 'month' ? MAX_MONTH_DAYS : 1);
  let count = Math.max(0, Math.floor(countPeriodDays({ startDate, endDate }) / maxPeriodDays));
  while (calculateSeriesEndDate(series, count + 1) <= endDate) count += 1;
  return count;
}

/** Returns `null` unless a period of `series` ends on `endDate`. */
export function findPeriodCount(series: PeriodSeries, endDate: LocalDate): number | null {
  const count = countWholePeriods(series, endDate);
  return count > 0 && calculateSeriesEndDate(series, count) === endDate ? count : null;
}

/** Whole periods at `pricePaise`, and the remaining days as their share of the next period. */
export function calculateSeriesPaise(
  series: PeriodSeries,
  endDate: LocalDate,
  pricePaise: number,
): number {
  const count = countWholePeriods(series, endDate);
  const wholeEndDate =
    count > 0 ? calculateSeriesEndDate(series, count) : addDaysToDate(series.startDate, -1);
  const remainingDays = Math.max(0, countDaysBetween(wholeEndDate, endDate));
  const periodDays = countDaysBetween(wholeEndDate, calculateSeriesEndDate(series, count + 1));
  return count * pricePaise + calculateProratedPaise(pricePaise, remainingDays, periodDays);
}

/** The counts whose dates fit in one membership. */
export function listPeriodCounts(series: PeriodSeries): number[] {
  const lastDate = addDaysToDate(series.startDate, LIMITS.membershipDays - 1);
  return PERIOD_COUNTS.filter((count) => calculateSeriesEndDate(series, count) <= lastDate);
}
