import type { LocalDate } from '../common/dates';
import type { Membership, SeatedMembership } from '../memberships/records';
import type { Shift } from '../plans/records';
import { hasShiftIdOverlap, toShiftIds } from '../plans/shifts';
import {
  getStudentRoster,
  type StudentRoster,
  type StudentSummary,
} from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { getSeatMap, type SeatSummary } from './seatMap';
import { getSeatSearchKey, searchSeats } from './seatSearch';

export const SEAT_STATUS_FILTERS = ['all', 'available', 'occupied', 'inactive'] as const;
export type SeatStatusFilter = (typeof SEAT_STATUS_FILTERS)[number];

export interface SeatHolder {
  membership: SeatedMembership;
  studentSummary: StudentSummary;
  /** Empty for the full day. */
  shifts: Shift[];
}

/** A seat today, in one shift or across all of them. */
export interface SeatRow {
  summary: SeatSummary;
  /** `partial` occurs only across all shifts. */
  occupancy: 'free' | 'partial' | 'full' | 'inactive';
  /** The occupants whose hours overlap the shift. */
  holders: readonly SeatHolder[];
  /** The first booking after today whose hours overlap the shift. */
  nextBooking: Membership | undefined;
  searchKey: string;
}

export function listSeatHolders(
  view: LibraryView,
  roster: StudentRoster,
  memberships: readonly SeatedMembership[],
): SeatHolder[] {
  const holders: SeatHolder[] = [];
  for (const membership of memberships) {
    const studentSummary = roster.openSummariesById.get(membership.studentId);
    if (studentSummary)
      holders.push({
        membership,
        studentSummary,
        shifts: membership.shiftIds.flatMap((id) => view.getRecord('shifts', id) ?? []),
      });
  }
  return holders;
}

function getOccupancy(
  summary: SeatSummary,
  occupantCount: number,
  shiftId: string | null,
): SeatRow['occupancy'] {
  if (!summary.seat.isActive) return 'inactive';
  if (occupantCount === 0) return 'free';
  return shiftId === null && summary.takenShifts.includes(false) ? 'partial' : 'full';
}

/** Every seat in natural order. A `null` `shiftId` covers all shifts. */
export function listSeatRows(
  view: LibraryView,
  today: LocalDate,
  shiftId: string | null,
): SeatRow[] {
  const roster = getStudentRoster(view, today);
  const shifts = view.listRecords('shifts');

  function isInShift(membership: Membership): boolean {
    return hasShiftIdOverlap(shifts, toShiftIds(shiftId), membership.shiftIds);
  }

  return getSeatMap(view, today).summaries.map((summary) => {
    const occupants = summary.occupants.filter(isInShift);
    return {
      summary,
      occupancy: getOccupancy(summary, occupants.length, shiftId),
      holders: listSeatHolders(view, roster, occupants),
      nextBooking: summary.laterBookings.find(isInShift),
      searchKey: getSeatSearchKey(summary.seat),
    };
  });
}

/** The matches of each filter, exact ones first. A partly taken seat is available and occupied. */
export function filterSeatRows(
  rows: readonly SeatRow[],
  searchText: string,
): Record<SeatStatusFilter, SeatRow[]> {
  const matches = searchSeats(rows, searchText);
  const activeRows = matches.filter(({ occupancy }) => occupancy !== 'inactive');
  return {
    all: activeRows,
    available: activeRows.filter(({ occupancy }) => occupancy !== 'full'),
    occupied: activeRows.filter(({ occupancy }) => occupancy !== 'free'),
    inactive: matches.filter(({ occupancy }) => occupancy === 'inactive'),
  };
}
