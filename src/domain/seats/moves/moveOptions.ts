import { getLaterDate, type LocalDate } from '../../common/dates';
import { getExpectedMemberships } from '../../memberships/membershipChanges';
import type { SeatedMembership } from '../../memberships/records';
import { hasSameShifts } from '../../plans/shifts';
import type { Student } from '../../students/records';
import type { LibraryView } from '../../view/LibraryView';
import { getSeatMap } from '../map/seatMap';
import type { SeatRequest } from '../seatAvailability';
import { isHigherPricedShift, listMovableMemberships, relocateMembership } from './relocation';
import type { SeatOccupant } from './relocationMutations';

function listMoved(view: LibraryView, today: LocalDate, { studentId, seatId }: SeatedMembership) {
  return listMovableMemberships(view.listStudentRecords('memberships', studentId), seatId, today);
}

export function getMembershipStudent(
  view: LibraryView,
  _today: LocalDate,
  { studentId }: SeatedMembership,
): Student | undefined {
  return view.getRecord('students', studentId);
}

/** The input of a move or an exchange, with the memberships that the user saw on the seat. */
export function getSeatOccupant(
  view: LibraryView,
  today: LocalDate,
  membership: SeatedMembership,
): SeatOccupant {
  const { studentId, seatId, shiftIds } = membership;
  const expectedMemberships = getExpectedMemberships(listMoved(view, today, membership));
  return { studentId, seatId, shiftIds, expectedMemberships };
}

/** A move needs the new seat for the days left of `membership` and for each renewal, in its shift. */
export function getMoveRequest(
  view: LibraryView,
  today: LocalDate,
  membership: SeatedMembership,
  shiftIds: string[],
): SeatRequest {
  const { studentId, seatId } = membership;
  const claims = listMoved(view, today, membership).map((moved) =>
    relocateMembership(moved, membership, { seatId, shiftIds }, today),
  );
  const { endDate } = claims.at(-1) ?? membership;
  return {
    studentId,
    shiftIds,
    startDate: getLaterDate(membership.startDate, today),
    endDate,
    claims,
  };
}

export function isHigherPricedMove(
  view: LibraryView,
  today: LocalDate,
  membership: SeatedMembership,
  shiftIds: string[],
): boolean {
  return listMoved(view, today, membership)
    .filter((moved) => hasSameShifts(moved.shiftIds, membership.shiftIds))
    .some((moved) =>
      isHigherPricedShift(view.getRecord('plans', moved.planId), moved.shiftIds, shiftIds),
    );
}

export interface MoveShift {
  shiftId: string;
  /** Seats that are free in this shift today. */
  freeCount: number;
  isHigherPriced: boolean;
}

/** The other shifts to which `membership` can move. Only a membership of one shift has any. */
export function listMoveShifts(
  view: LibraryView,
  today: LocalDate,
  membership: SeatedMembership,
): MoveShift[] {
  if (membership.shiftIds.length !== 1) return [];
  return getSeatMap(view, today).shiftCounts.flatMap(({ shiftId, freeCount }) =>
    shiftId === null || membership.shiftIds.includes(shiftId)
      ? []
      : [
          {
            shiftId,
            freeCount,
            isHigherPriced: isHigherPricedMove(view, today, membership, [shiftId]),
          },
        ],
  );
}
