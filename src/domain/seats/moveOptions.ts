import { getLaterDate, type LocalDate } from '../common/dates';
import { getExpectedMemberships } from '../memberships/membershipChanges';
import type { Membership } from '../memberships/records';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { isDearerShift, listMovableMemberships, relocateMembership } from './relocation';
import type { SeatOccupant } from './relocationMutations';
import type { SeatRequest } from './seatAvailability';
import { getSeatMap } from './seatMap';

function listMoved(view: LibraryView, today: LocalDate, { studentId, seatId }: Membership) {
  return listMovableMemberships(view.listStudentRecords('memberships', studentId), seatId, today);
}

export function getMembershipStudent(
  view: LibraryView,
  _today: LocalDate,
  { studentId }: Membership,
): Student | undefined {
  return view.getRecord('students', studentId);
}

/** The input of a move or an exchange, with the memberships that the user saw on the seat. */
export function getSeatOccupant(
  view: LibraryView,
  today: LocalDate,
  membership: Membership,
): SeatOccupant {
  const { studentId, seatId, shiftId } = membership;
  const expectedMemberships = getExpectedMemberships(listMoved(view, today, membership));
  return { studentId, seatId, shiftId, expectedMemberships };
}

/** A move needs the new seat for the days left of `membership` and for each renewal, in its shift. */
export function getMoveRequest(
  view: LibraryView,
  today: LocalDate,
  membership: Membership,
  shiftId: string | null,
): SeatRequest {
  const { studentId, seatId } = membership;
  const claims = listMoved(view, today, membership).map((moved) =>
    relocateMembership(moved, membership, { seatId, shiftId }, today),
  );
  const { endDate } = claims.at(-1) ?? membership;
  return {
    studentId,
    shiftId,
    startDate: getLaterDate(membership.startDate, today),
    endDate,
    claims,
  };
}

export function isDearerMove(
  view: LibraryView,
  today: LocalDate,
  membership: Membership,
  shiftId: string | null,
): boolean {
  return listMoved(view, today, membership)
    .filter((moved) => moved.shiftId === membership.shiftId)
    .some((moved) => isDearerShift(view.getRecord('plans', moved.planId), moved.shiftId, shiftId));
}

export interface MoveShift {
  shiftId: string;
  /** Seats that are free in this shift today. */
  freeCount: number;
  isDearer: boolean;
}

/** The other shifts to which `membership` can move. A full-day membership has none. */
export function listMoveShifts(
  view: LibraryView,
  today: LocalDate,
  membership: Membership,
): MoveShift[] {
  if (membership.shiftId === null) return [];
  return getSeatMap(view, today).shiftCounts.flatMap(({ shiftId, freeCount }) =>
    shiftId === null || shiftId === membership.shiftId
      ? []
      : [{ shiftId, freeCount, isDearer: isDearerMove(view, today, membership, shiftId) }],
  );
}
