import {
  calculateEndDate,
  countPeriodDays,
  LIMITS,
  groupItems,
  type Duration,
  type Period,
} from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { estimateDayCount, estimateMonthCount, ONE_MONTH } from '../reading/rowPeriod';
import { findMostFrequent } from './grouping';

const SAMPLE_ROW_COUNT = 50;

/** No library sells a month for less. */
const MIN_MONTHLY_FEE_PAISE = 200_00;

/** Whether `feePaise` is too little for the months of `period`, as when its start is a joining date. */
export function isFeeImplausiblyLow(period: Period, feePaise: number): boolean {
  if (feePaise === 0) return false;
  const monthCount = estimateMonthCount(countPeriodDays(period));
  return monthCount > 1 && feePaise / monthCount < MIN_MONTHLY_FEE_PAISE;
}

/** How many periods of `duration` make up `period`, give or take a few days; else `null`. */
export function estimatePeriodCount(period: Period, duration: Duration): number | null {
  const dayCount = countPeriodDays(period);
  const count = Math.round(dayCount / estimateDayCount(duration));
  const isNear = Math.abs(dayCount - count * estimateDayCount(duration)) <= 2 + count;
  return count > 0 && isNear ? count : null;
}

/** The length that the rows state, else the usual length of their plausible periods. */
export function inferDuration(rows: readonly RegisterRow[]): Duration {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const statedDurations = sampleRows.flatMap(({ planDuration }) => planDuration ?? []);
  const statedDayCount = findMostFrequent(statedDurations.map(estimateDayCount));
  const stated = statedDurations.find((duration) => estimateDayCount(duration) === statedDayCount);
  if (stated) return stated;

  const periods = sampleRows.flatMap(({ startDate, endDate, feePaise }) =>
    startDate && endDate && !isFeeImplausiblyLow({ startDate, endDate }, feePaise ?? 0)
      ? [{ startDate, endDate }]
      : [],
  );
  const dayCount = findMostFrequent(periods.map(countPeriodDays));
  if (dayCount === undefined || dayCount > LIMITS.durationDays) return ONE_MONTH;
  const months = { ...ONE_MONTH, unitCount: estimateMonthCount(dayCount) };
  // Many registers end a month on the day that it started: 5 January to 5 February.
  const usualPeriods = periods.filter(
    (period) => Math.abs(countPeriodDays(period) - dayCount) <= 4,
  );
  const monthlyPeriods = usualPeriods.filter(
    ({ startDate, endDate }) =>
      endDate === calculateEndDate(startDate, months) || endDate.slice(8) === startDate.slice(8),
  );
  const isMonthly = monthlyPeriods.length * 2 > usualPeriods.length;
  return isMonthly ? months : { unitCount: dayCount, durationUnit: 'day' };
}

/** What one period of `duration` costs in `row`, when its dates are whole periods. */
function findPeriodPrice(row: RegisterRow, duration: Duration): number[] {
  const { startDate, endDate, feePaise, planPricePaise } = row;
  if (planPricePaise !== null) return [planPricePaise];
  if (feePaise === null) return [];
  if (!startDate || !endDate) return [feePaise];
  const count = estimatePeriodCount({ startDate, endDate }, duration);
  const isWhole = count !== null && (count === 1 || feePaise % (count * 100) === 0);
  return isWhole && !isFeeImplausiblyLow({ startDate, endDate }, feePaise)
    ? [feePaise / count]
    : [];
}

function findUsualPrice(rows: readonly RegisterRow[], duration: Duration): number | undefined {
  const sampleRows = rows.slice(0, 4 * SAMPLE_ROW_COUNT);
  return (
    findMostFrequent(sampleRows.flatMap((row) => findPeriodPrice(row, duration))) ??
    findMostFrequent(rows.flatMap(({ feePaise }) => feePaise ?? []))
  );
}

/**
 * Returns `null` when no row gives a fee. Shifts that are only sold together share what their rows
 * pay beyond the shifts that have a price.
 */
export function inferPrices(
  rows: readonly RegisterRow[],
  duration: Duration,
  getShiftIds: (row: RegisterRow) => string[],
) {
  const prices = { pricePaise: 0, shiftPricesPaise: {} as Record<string, number> };
  let hasFee = false;
  const rowGroups = [...groupItems(rows, (row) => getShiftIds(row).join()).values()];
  rowGroups.sort((first, second) => getShiftIds(first[0]).length - getShiftIds(second[0]).length);
  for (const sameRows of rowGroups) {
    let remainingPaise = findUsualPrice(sameRows, duration);
    if (remainingPaise === undefined) continue;
    hasFee = true;
    const shiftIds = getShiftIds(sameRows[0]);
    if (shiftIds.length === 0) prices.pricePaise = remainingPaise;
    const unpricedIds = shiftIds.filter((id) => !(id in prices.shiftPricesPaise));
    for (const id of shiftIds) remainingPaise -= prices.shiftPricesPaise[id] ?? 0;
    for (const id of unpricedIds)
      prices.shiftPricesPaise[id] = Math.max(0, Math.round(remainingPaise / unpricedIds.length));
  }
  return hasFee ? prices : null;
}
