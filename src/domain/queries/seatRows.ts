import type { LocalDate } from '../dates';
import type { Membership, Seat } from '../records';
import { getSeatLabelKey } from '../seats';
import { hasShiftIdOverlap } from '../shifts';
import type { LibraryView } from '../view/LibraryView';
import { getSeatMap, type SeatSummary } from './seatMap';
import { getStudentRoster, type StudentRoster, type StudentSummary } from './studentRoster';

export const SEAT_STATUS_FILTERS = ['all', 'available', 'occupied', 'inactive'] as const;
export type SeatStatusFilter = (typeof SEAT_STATUS_FILTERS)[number];

export interface SeatHolder {
  membership: Membership;
  studentSummary: StudentSummary;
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
  roster: StudentRoster,
  memberships: readonly Membership[],
): SeatHolder[] {
  const holders: SeatHolder[] = [];
  for (const membership of memberships) {
    const studentSummary = roster.summariesById.get(membership.studentId);
    if (studentSummary) holders.push({ membership, studentSummary });
  }
  return holders;
}

/** Ignores case, spaces, dashes and leading zeros, so that "s 7" finds S-07. */
function toSearchKey(text: string): string {
  return getSeatLabelKey(text)
    .replace(/[ -]/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

const searchKeysBySeat = new WeakMap<Seat, string>();

function getSearchKey(seat: Seat): string {
  const searchKey = searchKeysBySeat.get(seat) ?? toSearchKey(seat.label);
  searchKeysBySeat.set(seat, searchKey);
  return searchKey;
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
  const shifts = view.tables.shifts.listAll();
  const disjointShiftIds = new Set<string | null>(
    shifts.filter(({ id }) => !hasShiftIdOverlap(shifts, shiftId, id)).map(({ id }) => id),
  );

  function isInShift(membership: Membership): boolean {
    return !disjointShiftIds.has(membership.shiftId);
  }

  return getSeatMap(view, today).summaries.map((summary) => {
    const occupants = summary.occupants.filter(isInShift);
    return {
      summary,
      occupancy: getOccupancy(summary, occupants.length, shiftId),
      holders: listSeatHolders(roster, occupants),
      nextBooking: summary.laterBookings.find(isInShift),
      searchKey: getSearchKey(summary.seat),
    };
  });
}

/** S12 is an exact match for "s12" and for "12", and S112 is not. */
function isExactMatch(labelKey: string, searchKey: string): boolean {
  if (!labelKey.endsWith(searchKey)) return false;
  const precedingCharacter = labelKey.charAt(labelKey.length - searchKey.length - 1);
  return precedingCharacter < '0' || precedingCharacter > '9';
}

function searchSeatRows(rows: readonly SeatRow[], searchText: string): readonly SeatRow[] {
  const searchKey = toSearchKey(searchText);
  if (searchKey === '') return rows;
  const matches = rows.filter((row) => row.searchKey.includes(searchKey));
  return [
    ...matches.filter((row) => isExactMatch(row.searchKey, searchKey)),
    ...matches.filter((row) => !isExactMatch(row.searchKey, searchKey)),
  ];
}

/** The matches of each filter, exact ones first. A partly taken seat is available and occupied. */
export function filterSeatRows(
  rows: readonly SeatRow[],
  searchText: string,
): Record<SeatStatusFilter, SeatRow[]> {
  const matches = searchSeatRows(rows, searchText);
  const activeRows = matches.filter(({ occupancy }) => occupancy !== 'inactive');
  return {
    all: activeRows,
    available: activeRows.filter(({ occupancy }) => occupancy !== 'full'),
    occupied: activeRows.filter(({ occupancy }) => occupancy !== 'free'),
    inactive: matches.filter(({ occupancy }) => occupancy === 'inactive'),
  };
}
