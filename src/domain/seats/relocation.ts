import type { LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import type { Plan } from '../plans/records';

export interface SeatPosition {
  seatId: string;
  /** `null` is the full day. */
  shiftId: string | null;
}

/** A student's memberships that a move from `seatId` takes along: the current one and renewals. */
export function listMovableMemberships(
  studentMemberships: readonly Membership[],
  seatId: string,
  today: LocalDate,
): Membership[] {
  return studentMemberships
    .filter(
      (membership) =>
        isUnreleased(membership) && membership.endDate >= today && membership.seatId === seatId,
    )
    .sort((first, second) => compareText(first.startDate, second.startDate));
}

/** A renewal in a shift other than that of `origin` keeps its shift. */
export function relocateMembership(
  membership: Membership,
  origin: SeatPosition,
  target: SeatPosition,
  today: LocalDate,
): Membership {
  const shiftId = membership.shiftId === origin.shiftId ? target.shiftId : membership.shiftId;
  return { ...membership, seatId: target.seatId, shiftId, seatAssignedOn: today };
}

/** A shift without a price on `plan` cannot be shown to cost the same, so it counts as dearer. */
export function isDearerShift(
  plan: Plan | null | undefined,
  previousShiftId: string | null,
  shiftId: string | null,
): boolean {
  if (previousShiftId === null || shiftId === null || shiftId === previousShiftId) return false;
  const previousPricePaise = plan?.shiftPricesPaise[previousShiftId];
  const pricePaise = plan?.shiftPricesPaise[shiftId];
  return (
    previousPricePaise === undefined || pricePaise === undefined || pricePaise > previousPricePaise
  );
}

/** A move cannot turn a full-day membership into a shift one or the reverse: the fees differ. */
export function getMoveTarget(occupant: SeatPosition, requested: SeatPosition): SeatPosition {
  const isSameKind = (occupant.shiftId === null) === (requested.shiftId === null);
  return { seatId: requested.seatId, shiftId: isSameKind ? requested.shiftId : occupant.shiftId };
}

/** Where `occupant` sits after an exchange. Shifts are swapped only between two shift memberships. */
export function getExchangeTarget(occupant: SeatPosition, other: SeatPosition): SeatPosition {
  const isShiftSwapped = occupant.shiftId !== null && other.shiftId !== null;
  return { seatId: other.seatId, shiftId: isShiftSwapped ? other.shiftId : occupant.shiftId };
}
