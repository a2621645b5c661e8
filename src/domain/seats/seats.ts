import { getLaterDate, hasPeriodOverlap, type Period } from '../common/dates';
import { normalizeSearchText } from '../common/text';
import type { Membership } from '../memberships/records';
import type { Shift } from '../plans/records';
import { hasShiftIdOverlap } from '../plans/shifts';
import type { SeatConflict } from './rejections';

/** The fields of a saved or proposed membership that decide when it holds its seat. */
export type SeatClaim = Pick<
  Membership,
  'id' | 'shiftId' | 'startDate' | 'endDate' | 'seatAssignedOn'
>;

export function getSeatHoldPeriod({ startDate, endDate, seatAssignedOn }: SeatClaim): Period {
  return { startDate: getLaterDate(startDate, seatAssignedOn ?? startDate), endDate };
}

/** `seatMemberships` are the memberships of the seat that `claim` asks for. */
export function findSeatConflict(
  claim: SeatClaim,
  seatMemberships: readonly Membership[],
  shifts: readonly Shift[],
): SeatConflict | null {
  const claimedPeriod = getSeatHoldPeriod(claim);
  const holder = seatMemberships.find(
    (membership) =>
      membership.endDate >= claimedPeriod.startDate &&
      membership.releasedOn === null &&
      membership.id !== claim.id &&
      hasPeriodOverlap(claimedPeriod, getSeatHoldPeriod(membership)) &&
      hasShiftIdOverlap(shifts, claim.shiftId, membership.shiftId),
  );
  if (!holder) return null;
  const { seatId, studentId, shiftId } = holder;
  return { seatId, studentId, shiftId, ...getSeatHoldPeriod(holder) };
}

/** Two labels name the same seat when their keys are equal. */
export function getSeatLabelKey(label: string): string {
  return normalizeSearchText(label);
}

/** Sorts S2 before S10. */
export function getSeatSortKey(label: string): string {
  return getSeatLabelKey(label).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}
