import { addDaysToDate, getLaterDate, type LocalDate } from '../common/dates';
import { FULL_DAY_LABEL } from '../labels';
import { findLatestMembership, isUnreleased, type StudentStatus } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { getStudentRoster, type StudentSummary } from '../students/studentRoster';
import { createStudentFilter } from '../students/studentSearch';
import type { LibraryView } from '../view/LibraryView';
import type { Seat } from './records';
import type { SeatOccupant, SeatPosition } from './relocationMutations';
import type { SeatRequest } from './seatAvailability';
import { getSeatMap } from './seatMap';
import { listSeatHolders, type SeatHolder } from './seatRows';

export interface SeatDetail {
  seat: Seat;
  occupants: readonly SeatHolder[];
  laterBookings: readonly SeatHolder[];
  /** Students whose last membership ended here at most `expiringDays` ago, and who may renew. */
  recentHolders: readonly SeatHolder[];
  /** What can be assigned today. A `null` `shiftId` is the full day, and comes first. */
  freeShifts: readonly { shiftId: string | null; name: string }[];
}

export function getSeatDetail(
  view: LibraryView,
  today: LocalDate,
  seatId: string,
): SeatDetail | null {
  const { summaries, shiftCounts } = getSeatMap(view, today);
  const summary = summaries.find(({ seat }) => seat.id === seatId);
  if (!summary) return null;

  const roster = getStudentRoster(view, today);
  const earliestRecentDate = addDaysToDate(today, -view.library.expiringDays);
  const recentMemberships = roster.summariesByStatus.expired
    .filter(({ dateKey }) => dateKey >= earliestRecentDate)
    .flatMap(({ latestMembership }) =>
      latestMembership?.seatId === seatId ? [latestMembership] : [],
    );
  const fullDay = summary.occupants.length === 0 ? [{ shiftId: null, name: FULL_DAY_LABEL }] : [];
  const freeShifts = shiftCounts
    .filter(({ shiftId }, index) => shiftId !== null && !summary.takenShifts[index])
    .map(({ shiftId, name }) => ({ shiftId, name }));
  return {
    seat: summary.seat,
    occupants: listSeatHolders(roster, summary.occupants),
    laterBookings: listSeatHolders(roster, summary.laterBookings),
    recentHolders: listSeatHolders(roster, recentMemberships),
    freeShifts: summary.seat.isActive ? [...fullDay, ...freeShifts] : [],
  };
}

export function toSeatOccupant({ studentId, seatId, shiftId }: Membership): SeatOccupant {
  return { studentId, seatId, shiftId };
}

/** A move covers the days left of `membership` and of the student's renewals on the same seat. */
export function getMoveRequest(
  view: LibraryView,
  today: LocalDate,
  membership: Membership,
  shiftId: string | null,
): SeatRequest {
  const { studentId, seatId } = membership;
  const moved = view
    .listStudentRecords('memberships', studentId)
    .filter((other) => isUnreleased(other) && other.seatId === seatId);
  const { endDate } = findLatestMembership(moved) ?? membership;
  return { studentId, shiftId, startDate: getLaterDate(membership.startDate, today), endDate };
}

/** A move cannot turn a full-day membership into a shift one or the reverse: the fees differ. */
export function getMoveTarget(occupant: SeatPosition, requested: SeatPosition): SeatPosition {
  const isSameKind = (occupant.shiftId === null) === (requested.shiftId === null);
  return { seatId: requested.seatId, shiftId: isSameKind ? requested.shiftId : occupant.shiftId };
}

export const ASSIGNMENT_ACTIONS = {
  expired: 'renew',
  expiring: 'move',
  active: 'move',
  left: 'rejoin',
} as const satisfies Record<StudentStatus, string>;

export interface AssignmentSearch {
  searchText: string;
  /** Renewing and rejoining need the `students` permission. */
  canEnrol: boolean;
}

/** The existing students who can be given a seat, those who most likely need one first. */
export function listAssignableStudents(
  view: LibraryView,
  today: LocalDate,
  { searchText, canEnrol }: AssignmentSearch,
): StudentSummary[] {
  const statuses: StudentStatus[] = canEnrol
    ? ['expired', 'expiring', 'active', 'left']
    : ['expiring', 'active'];
  const { summariesByStatus } = getStudentRoster(view, today);
  const filterStudents = createStudentFilter(view, searchText);
  return statuses
    .flatMap((status) => filterStudents(summariesByStatus[status]))
    .filter(({ student }) => !student.isErased);
}
