import type { LocalDate } from '../../common/dates';
import { compareStartDates } from '../../common/dates';
import type { Membership, SeatedMembership } from '../../memberships/records';
import { getPlanPricePaise } from '../../plans/plans';
import type { Plan } from '../../plans/records';
import { hasSameShifts } from '../../plans/shifts';
import { isSeated } from '../seats';

export interface SeatPosition {
  seatId: string;
  /** Empty for the full day. */
  shiftIds: string[];
}

/** A student's memberships that a move from `seatId` takes along: the current one and renewals. */
export function listMovableMemberships(
  studentMemberships: readonly Membership[],
  seatId: string,
  today: LocalDate,
): SeatedMembership[] {
  return studentMemberships
    .filter(isSeated)
    .filter((membership) => membership.endDate >= today && membership.seatId === seatId)
    .sort(compareStartDates);
}

/** A renewal in a shift other than that of `origin` keeps its shift. */
export function relocateMembership(
  membership: Membership,
  origin: SeatPosition,
  target: SeatPosition,
  today: LocalDate,
): SeatedMembership {
  const { shiftIds } = hasSameShifts(membership.shiftIds, origin.shiftIds) ? target : membership;
  return { ...membership, seatId: target.seatId, shiftIds, seatAssignedOn: today };
}

/** A shift without a price on `plan` cannot be shown to cost the same, so it counts as more expensive. */
export function isHigherPricedShift(
  plan: Plan | null | undefined,
  previousShiftIds: readonly string[],
  shiftIds: readonly string[],
): boolean {
  if (previousShiftIds.length === 0 || shiftIds.length === 0) return false;
  if (hasSameShifts(previousShiftIds, shiftIds)) return false;
  if (plan?.type !== 'shift') return true;
  const previousPricePaise = getPlanPricePaise(plan, previousShiftIds);
  const pricePaise = getPlanPricePaise(plan, shiftIds);
  return previousPricePaise === null || pricePaise === null || pricePaise > previousPricePaise;
}

/**
 * Where `occupant` sits after a move or an exchange to `requested`. The shifts change only to an
 * equal number of shifts, since the fee depends on it.
 */
export function getMoveTarget(occupant: SeatPosition, requested: SeatPosition): SeatPosition {
  const isSameKind = occupant.shiftIds.length === requested.shiftIds.length;
  return { seatId: requested.seatId, shiftIds: (isSameKind ? requested : occupant).shiftIds };
}
