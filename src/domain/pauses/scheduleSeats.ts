import { z } from 'zod';

import { getLaterDate, type LocalDate } from '../common/dates';
import { idSchema } from '../common/fieldSchemas';
import type { Membership, SeatedMembership } from '../memberships/records';
import type { Shift } from '../plans/records';
import type { Seat } from '../seats/records';
import type { SeatRejection } from '../seats/rejections';
import { findSeatConflict, isSeated, listHeldPeriods } from '../seats/seats';

/** Like Move, it applies from today to the memberships on `fromSeatId`. */
export const seatChangeSchema = z.strictObject({ fromSeatId: idSchema, toSeatId: idSchema });

export type SeatChange = z.infer<typeof seatChangeSchema>;

export type SeatObstacle = Extract<SeatRejection, { code: 'seatConflict' | 'seatInactive' }>;

export function applySeatChange(
  memberships: readonly Membership[],
  seatChange: SeatChange | undefined,
  today: LocalDate,
): Membership[] {
  return memberships.map((membership) =>
    membership.seatId === seatChange?.fromSeatId && membership.endDate >= today
      ? { ...membership, seatId: seatChange.toSeatId, seatAssignedOn: today }
      : membership,
  );
}

/** The days from `fromDate` on for which `memberships` need a seat. */
export function listRemainingClaims(
  memberships: readonly Membership[],
  fromDate: LocalDate,
): SeatedMembership[] {
  return memberships
    .filter(isSeated)
    .map((claim) => ({ ...claim, startDate: getLaterDate(claim.startDate, fromDate) }))
    .filter((claim) => listHeldPeriods(claim).length > 0);
}

/** The student's own memberships among `seatMemberships` move with `claim`, and never conflict. */
export function findSeatObstacle(
  claim: SeatedMembership,
  seat: Seat,
  seatMemberships: readonly Membership[],
  shifts: readonly Shift[],
): SeatObstacle | null {
  if (!seat.isActive) return { code: 'seatInactive', seatId: seat.id };
  const others = seatMemberships.filter(({ studentId }) => studentId !== claim.studentId);
  const conflict = findSeatConflict(claim, others, shifts);
  return conflict && { code: 'seatConflict', ...conflict };
}
