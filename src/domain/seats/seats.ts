import {
  addDaysToDate,
  getLaterDate,
  hasPeriodOverlap,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { normalizeSearchText, sortByText } from '../common/text';
import type { LibraryProfile } from '../library/profile';
import type { Membership, SeatedMembership } from '../memberships/records';
import { subtractPeriods } from '../pauses/pausedDays';
import type { Shift } from '../plans/records';
import { hasShiftIdOverlap } from '../plans/shifts';
import { memoize } from '../view/memoize';
import type { SeatConflict } from './rejections';

/** The fields of a saved or proposed membership that decide when it holds its seat. */
export type SeatClaim = Pick<
  Membership,
  'id' | 'shiftIds' | 'startDate' | 'endDate' | 'seatAssignedOn' | 'pauses'
>;

/** From the first to the last date on which `claim` can hold its seat. */
export function getSeatHoldPeriod({ startDate, endDate, seatAssignedOn }: SeatClaim): Period {
  return { startDate: getLaterDate(startDate, seatAssignedOn ?? startDate), endDate };
}

/**
 * The dates on which `claim` holds its seat, in each of its shifts, the earliest first. Every
 * conflict check, seat count and map goes through this function.
 */
export function listHeldPeriods(claim: SeatClaim): Period[] {
  const releasingPauses = claim.pauses?.filter(({ isSeatKept }) => !isSeatKept) ?? [];
  return subtractPeriods(getSeatHoldPeriod(claim), releasingPauses);
}

export function isHeldOn(claim: SeatClaim, date: LocalDate): boolean {
  return listHeldPeriods(claim).some((period) => isDateInPeriod(date, period));
}

/** Whether `membership` can hold a seat: it has one, and has not been released. */
export function isSeated(membership: Membership): membership is SeatedMembership {
  return membership.seatId !== null && membership.releasedOn === null;
}

/** `seatMemberships` are the memberships of the seat that `claim` asks for. */
export function findSeatConflict(
  claim: SeatClaim,
  seatMemberships: readonly Membership[],
  shifts: readonly Shift[],
): SeatConflict | null {
  const claimedPeriods = listHeldPeriods(claim);
  for (const holder of seatMemberships) {
    if (holder.endDate < claim.startDate || holder.id === claim.id || !isSeated(holder)) continue;
    const { seatId, studentId, shiftIds } = holder;
    const heldPeriod = listHeldPeriods(holder).find((period) =>
      claimedPeriods.some((claimed) => hasPeriodOverlap(claimed, period)),
    );
    if (heldPeriod && hasShiftIdOverlap(shifts, claim.shiftIds, shiftIds))
      return { seatId, studentId, shiftIds, ...heldPeriod };
  }
  return null;
}

/** Two labels name the same seat when their keys are equal. */
export function getSeatLabelKey(label: string): string {
  return normalizeSearchText(label);
}

/** Sorts S2 before S10. */
export function getSeatSortKey(label: string): string {
  return getSeatLabelKey(label).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** Returns seats or lockers in the natural order of their labels. */
export function sortByLabel<Row extends { label: string }>(records: readonly Row[]): Row[] {
  return sortByText(records, ({ label }) => getSeatSortKey(label));
}

/** A student who ended on or after this date may still renew on their seat. */
export const getEarliestRecentDate = memoize((library: LibraryProfile, today: LocalDate) =>
  addDaysToDate(today, -Math.max(library.expiringDays, library.graceDays)),
);
