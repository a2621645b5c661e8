import {
  addDaysToDate,
  compareStartDates,
  countPeriodDays,
  getEarlierDate,
  getLaterDate,
  hasPeriodOverlap,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { sumBy } from '../common/sums';
import type { Pause } from './records';

/** A membership, saved or proposed. */
export interface PausablePeriod extends Period {
  pauses?: readonly Pause[];
}

/** The parts of `parts` that lie in `period`, the earliest first. */
export function clipPeriods<Part extends Period>(parts: readonly Part[], period: Period): Part[] {
  return parts
    .filter((part) => hasPeriodOverlap(part, period))
    .map((part) => ({
      ...part,
      startDate: getLaterDate(part.startDate, period.startDate),
      endDate: getEarlierDate(part.endDate, period.endDate),
    }))
    .sort(compareStartDates);
}

/** The parts of `period` that none of `gaps` covers, the earliest first. `gaps` can overlap. */
export function subtractPeriods(period: Period, gaps: readonly Period[]): Period[] {
  const parts: Period[] = [];
  let { startDate } = period;
  for (const gap of gaps.length > 0 ? clipPeriods(gaps, period) : gaps) {
    if (gap.startDate > startDate) {
      parts.push({ startDate, endDate: addDaysToDate(gap.startDate, -1) });
    }
    startDate = getLaterDate(startDate, addDaysToDate(gap.endDate, 1));
  }
  if (startDate <= period.endDate) parts.push({ startDate, endDate: period.endDate });
  return parts;
}

export function countBilledDays(membership: PausablePeriod): number {
  const parts = subtractPeriods(membership, membership.pauses ?? []);
  return sumBy(parts, countPeriodDays);
}

/** A day that is both paused and closed counts once. */
export function countPausedDays(membership: PausablePeriod): number {
  return membership.pauses?.length ? countPeriodDays(membership) - countBilledDays(membership) : 0;
}

/** The date of the last of `dayCount` days from `startDate` that none of `pauses` covers. */
export function findLastBilledDate(
  startDate: LocalDate,
  dayCount: number,
  pauses: readonly Pause[],
): LocalDate {
  let endDate = addDaysToDate(startDate, dayCount - 1);
  let missingDayCount = dayCount - countBilledDays({ startDate, endDate, pauses });
  while (missingDayCount > 0) {
    endDate = addDaysToDate(endDate, missingDayCount);
    missingDayCount = dayCount - countBilledDays({ startDate, endDate, pauses });
  }
  return endDate;
}

/** The student's own pause on `date`. A closure does not make a student read Paused. */
export function findPauseOn(
  membership: PausablePeriod | null | undefined,
  date: LocalDate,
): Pause | null {
  const pauses = membership?.pauses ?? [];
  return pauses.find((pause) => pause.kind === 'pause' && isDateInPeriod(date, pause)) ?? null;
}

/** A pause that starts before `membership`, or that does not end before its last day. */
export function findOutOfRangePause({ startDate, endDate, pauses = [] }: PausablePeriod) {
  return pauses.find((pause) => pause.startDate < startDate || pause.endDate >= endDate);
}
