import type { LocalDate } from '../../common/dates';
import { listTrialsBySeat, type Enquiry } from '../../enquiries';
import type { Membership, SeatedMembership } from '../../memberships/records';
import type { Shift } from '../../plans/records';
import { hasShiftIdOverlap, toShiftIds } from '../../plans/shifts';
import {
  getStudentRoster,
  getStudentSummary,
  type StudentRoster,
  type StudentSummary,
} from '../../students/lists/studentRoster';
import type { LibraryView } from '../../view/LibraryView';
import { getSeatAlert } from './seatAlerts';
import { getSeatMap, type SeatSummary } from './seatMap';
import { getSeatSearchKey, searchSeats } from './seatSearch';

export const SEAT_STATUS_FILTERS = [
  'all',
  'available',
  'partial',
  'occupied',
  'toPay',
  'inactive',
] as const;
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
  /** Students within their grace whose seat and hours nobody has taken since. It counts as free. */
  lateStudents: readonly StudentSummary[];
  /** An enquiry that has the seat on trial in the shift. It counts as free too. */
  trial: Enquiry | undefined;
  /** The first booking after today whose hours overlap the shift. */
  nextBooking: Membership | undefined;
  searchKey: string;
}

export function listSeatHolders(
  view: LibraryView,
  today: LocalDate,
  memberships: readonly SeatedMembership[],
): SeatHolder[] {
  const holders: SeatHolder[] = [];
  for (const membership of memberships) {
    const studentSummary = getStudentSummary(view, today, membership.studentId);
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

function groupLateStudents(roster: StudentRoster): Map<string, StudentSummary[]> {
  const summariesBySeatId = new Map<string, StudentSummary[]>();
  for (const summary of roster.summariesByStatus.expired) {
    const seatId = summary.latestMembership?.seatId;
    if (seatId && summary.lateDays > 0)
      summariesBySeatId.set(seatId, [...(summariesBySeatId.get(seatId) ?? []), summary]);
  }
  return summariesBySeatId;
}

/** Every seat in natural order. A `null` `shiftId` covers all shifts. */
export function listSeatRows(
  view: LibraryView,
  today: LocalDate,
  shiftId: string | null,
): SeatRow[] {
  const roster = getStudentRoster(view, today);
  const shifts = view.listRecords('shifts');

  const lateStudentsBySeatId = groupLateStudents(roster);
  const trialsBySeatId = listTrialsBySeat(view, today);

  function isInShift({ shiftIds }: { shiftIds: readonly string[] }): boolean {
    return hasShiftIdOverlap(shifts, toShiftIds(shiftId), shiftIds);
  }

  function listLateStudents({ seat, occupants }: SeatSummary): StudentSummary[] {
    return (lateStudentsBySeatId.get(seat.id) ?? []).filter(({ latestMembership }) => {
      const shiftIds = latestMembership?.shiftIds ?? [];
      const isTaken = occupants.some((other) =>
        hasShiftIdOverlap(shifts, shiftIds, other.shiftIds),
      );
      return !isTaken && isInShift({ shiftIds });
    });
  }

  return getSeatMap(view, today).summaries.map((summary) => {
    const occupants = summary.occupants.filter(isInShift);
    return {
      summary,
      occupancy: getOccupancy(summary, occupants.length, shiftId),
      holders: listSeatHolders(view, today, occupants),
      lateStudents: listLateStudents(summary),
      trial: trialsBySeatId.get(summary.seat.id)?.find(isInShift),
      nextBooking: summary.laterBookings.find(isInShift),
      searchKey: getSeatSearchKey(summary.seat),
    };
  });
}

/** The holders of the seat, and then those who are late on it. */
export function listSeatStudents({ holders, lateStudents }: SeatRow): StudentSummary[] {
  return [...holders.map(({ studentSummary }) => studentSummary), ...lateStudents];
}

function hasStudentToPay(row: SeatRow): boolean {
  const alerts = listSeatStudents(row).map(getSeatAlert);
  return alerts.includes('late') || alerts.includes('owing');
}

/** The matches of each filter, exact ones first. `available`, `partial` and `occupied` make `all`. */
export function filterSeatRows(
  rows: readonly SeatRow[],
  searchText: string,
): Record<SeatStatusFilter, SeatRow[]> {
  const matches = searchSeats(rows, searchText);
  const activeRows = matches.filter(({ occupancy }) => occupancy !== 'inactive');
  return {
    all: activeRows,
    available: activeRows.filter(({ occupancy }) => occupancy === 'free'),
    partial: activeRows.filter(({ occupancy }) => occupancy === 'partial'),
    occupied: activeRows.filter(({ occupancy }) => occupancy === 'full'),
    toPay: activeRows.filter(hasStudentToPay),
    inactive: matches.filter(({ occupancy }) => occupancy === 'inactive'),
  };
}
