import {
  addDaysToDate,
  countDaysBetween,
  countPeriodDays,
  getEarlierDate,
  hasPeriodOverlap,
  isDateInPeriod,
  type LocalDate,
} from '../common/dates';
import { LIMITS } from '../common/limits';
import { compareMemberships, isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { clipPeriods, countBilledDays, findLastBilledDate, subtractPeriods } from './pausedDays';
import type { Pause } from './records';

/** A membership and its later renewals, before and after their pauses change. */
export interface Schedule {
  isAccepted: true;
  previous: Membership[];
  rescheduled: Membership[];
}

/**
 * The student's unreleased memberships since their last past gap, the earliest first. Days added
 * before such a gap would move a renewal that has started out of today.
 */
function listContinuousMemberships(
  studentMemberships: readonly Membership[],
  today: LocalDate,
): Membership[] {
  let memberships: Membership[] = [];
  for (const membership of studentMemberships.filter(isUnreleased).sort(compareMemberships)) {
    const last = memberships.at(-1);
    const hasGap = last && countDaysBetween(last.endDate, membership.startDate) > 1;
    if (hasGap && membership.startDate <= today) memberships = [];
    memberships.push(membership);
  }
  return memberships;
}

function listPauses(memberships: readonly Membership[]): Pause[] {
  return memberships.flatMap(({ pauses = [] }) => pauses);
}

/**
 * Lays `previous` out around `pauses`. Each membership keeps its number of billed days and its
 * distance from the one before. A pause keeps its dates, and joins the membership that covers them.
 */
function buildSchedule(previous: Membership[], pauses: readonly Pause[]): Schedule {
  let offsetDayCount = 0;
  const rescheduled = previous.map((membership) => {
    const startDate = addDaysToDate(membership.startDate, offsetDayCount);
    const endDate = findLastBilledDate(startDate, countBilledDays(membership), pauses);
    offsetDayCount = countDaysBetween(membership.endDate, endDate);
    return {
      ...membership,
      startDate,
      endDate,
      pauses: clipPeriods(pauses, { startDate, endDate }),
    };
  });
  return { isAccepted: true, previous, rescheduled };
}

/** A pause starts within a membership. A closure needs only to overlap one. */
export function schedulePause(
  studentMemberships: readonly Membership[],
  pause: Pause,
  today: LocalDate,
): Schedule | Rejected {
  const dayCount = countPeriodDays(pause);
  if (dayCount < 1 || dayCount > LIMITS.pauseDays) return rejectWith({ code: 'invalidPause' });
  const previous = listContinuousMemberships(studentMemberships, today).filter(
    ({ endDate }) => endDate >= pause.startDate,
  );
  const [first] = previous;
  const isClosure = pause.kind === 'closure';
  const isCovered =
    first && (isClosure ? hasPeriodOverlap(first, pause) : isDateInPeriod(pause.startDate, first));
  if (!isCovered) return rejectWith({ code: 'pauseOutsideMembership' });

  const pauses = listPauses(previous);
  const overlaps = pauses.filter(
    (other) => other.kind === pause.kind && hasPeriodOverlap(other, pause),
  );
  const isClosed = clipPeriods(subtractPeriods(pause, overlaps), first).length === 0;
  if (pauses.some(({ id }) => id === pause.id) || (isClosure && isClosed)) {
    return rejectWith({ code: 'alreadyExists' });
  }
  if (overlaps[0] && !isClosure) {
    const { startDate, endDate } = overlaps[0];
    return rejectWith({ code: 'pauseOverlap', startDate, endDate });
  }
  return buildSchedule(previous, [...pauses, pause]);
}

/** The student is back on `returnDate`. On or before the pause's first day, that removes it. */
export function scheduleReturn(
  studentMemberships: readonly Membership[],
  { pauseId, returnDate }: { pauseId: string; returnDate: LocalDate },
  today: LocalDate,
): (Schedule & { pause: Pause }) | Rejected {
  const memberships = listContinuousMemberships(studentMemberships, today);
  const pause = listPauses(memberships).find(({ id }) => id === pauseId);
  if (!pause || pause.endDate < returnDate) return rejectWith({ code: 'pauseEnded' });
  const previous = memberships.filter(({ endDate }) => endDate >= pause.startDate);
  const pauses = listPauses(previous).filter((other) => other !== pause);
  if (returnDate > pause.startDate)
    pauses.push({ ...pause, endDate: addDaysToDate(returnDate, -1) });
  return { ...buildSchedule(previous, pauses), pause };
}

/** By how many days the student's last end date moves. It is negative after an early return. */
export function countAddedDays({ previous, rescheduled }: Schedule): number {
  const [before, after] = [previous.at(-1), rescheduled.at(-1)];
  return before && after ? countDaysBetween(before.endDate, after.endDate) : 0;
}

/** The first day whose seat must be checked: today, or an earlier day that the schedule adds. */
export function getFirstClaimedDate({ previous: [first] }: Schedule, today: LocalDate): LocalDate {
  return first ? getEarlierDate(today, addDaysToDate(first.endDate, 1)) : today;
}
