import { addDaysToDate, compareStartDates, type LocalDate } from '../../common/dates';
import { isUnreleased } from '../../memberships/memberships';
import type { Membership } from '../../memberships/records';
import { hasSameShifts } from '../../plans/shifts';
import type { LibraryView } from '../../view/LibraryView';
import type { Student } from '../records';
import type { StudentSummary } from './studentRoster';

export interface IdCard extends Pick<Membership, 'seatId' | 'shiftIds'> {
  student: Student;
  validUntil: LocalDate;
}

/** The end of the unbroken run of renewals on the seat and shifts of `current`. */
function findLastValidDate(view: LibraryView, current: Membership): LocalDate {
  return view
    .listStudentRecords('memberships', current.studentId)
    .filter(isUnreleased)
    .filter(
      ({ seatId, shiftIds }) =>
        seatId === current.seatId && hasSameShifts(shiftIds, current.shiftIds),
    )
    .sort(compareStartDates)
    .reduce(
      (lastDate, { startDate, endDate }) =>
        startDate === addDaysToDate(lastDate, 1) ? endDate : lastDate,
      current.endDate,
    );
}

export function canHaveIdCard({ status }: StudentSummary): boolean {
  return status === 'active' || status === 'expiring';
}

/** In the order of `summaries`, without the students whose membership has ended. */
export function listIdCards(
  view: LibraryView,
  _today: LocalDate,
  summaries: readonly StudentSummary[],
): IdCard[] {
  return summaries.filter(canHaveIdCard).flatMap(({ student, currentMembership }) => {
    if (!currentMembership) return [];
    const { seatId, shiftIds } = currentMembership;
    return { student, seatId, shiftIds, validUntil: findLastValidDate(view, currentMembership) };
  });
}
