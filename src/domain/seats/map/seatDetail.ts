import { type LocalDate } from '../../common/dates';
import { listTrialsBySeat, type Enquiry } from '../../enquiries';
import { type StudentStatus } from '../../memberships/memberships';
import { isUsedByMembership } from '../../plans/planCatalogue';
import { getStudentRoster, type StudentSummary } from '../../students/lists/studentRoster';
import { createStudentFilter } from '../../students/lists/studentSearch';
import type { LibraryView } from '../../view/LibraryView';
import type { Seat } from '../records';
import { getEarliestRecentDate } from '../seats';
import { getSeatMap } from './seatMap';
import { listSeatHolders, type SeatHolder } from './seatRows';

export interface SeatDetail {
  seat: Seat;
  occupants: readonly SeatHolder[];
  laterBookings: readonly SeatHolder[];
  /** Students whose last membership ended here within `expiringDays` or the grace, and who may renew. */
  recentHolders: readonly SeatHolder[];
  trials: readonly Enquiry[];
  /** What can be assigned today. `null` is the full day, and comes first. */
  freeShiftIds: readonly (string | null)[];
  /** No membership refers to the seat, past ones included. */
  canDelete: boolean;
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
  const earliestRecentDate = getEarliestRecentDate(view.library, today);
  const recentMemberships = roster.summariesByStatus.expired
    .filter(({ dateKey }) => dateKey >= earliestRecentDate)
    .flatMap(({ latestMembership }) =>
      latestMembership?.seatId === seatId ? [{ ...latestMembership, seatId }] : [],
    );
  const fullDay = summary.occupants.length === 0 ? [null] : [];
  const freeShiftIds = shiftCounts
    .filter(({ shiftId }, index) => shiftId !== null && !summary.takenShifts[index])
    .map(({ shiftId }) => shiftId);
  return {
    seat: summary.seat,
    occupants: listSeatHolders(view, today, summary.occupants),
    laterBookings: listSeatHolders(view, today, summary.laterBookings),
    recentHolders: listSeatHolders(view, today, recentMemberships),
    trials: listTrialsBySeat(view, today).get(seatId) ?? [],
    freeShiftIds: summary.seat.isActive ? [...fullDay, ...freeShiftIds] : [],
    canDelete: summary.occupants.length === 0 && !isUsedByMembership(view, today, seatId),
  };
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
    .filter(
      ({ student, status, currentMembership }) =>
        !student.isErased &&
        (ASSIGNMENT_ACTIONS[status] !== 'move' || currentMembership?.seatId !== null),
    );
}
