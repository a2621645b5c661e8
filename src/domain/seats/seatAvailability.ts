import { compareStartDates, getEarlierDate, type LocalDate, type Period } from '../common/dates';
import { findLatestMembership, isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { hasShiftIdOverlap } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { getSeatMap } from './map/seatMap';
import { getSeatSearchKey } from './map/seatSearch';
import type { Seat } from './records';
import type { SeatConflict } from './rejections';
import { listSeatHoldsFrom } from './seatHolds';
import {
  findSeatConflict,
  getEarliestRecentDate,
  getSeatHoldPeriod,
  type SeatClaim,
} from './seats';

/** The dates and shift for which a student needs a seat. */
export interface SeatRequest extends Period {
  /** Empty for the full day. */
  shiftIds: string[];
  /** The student's own memberships never conflict. */
  studentId: string;
  /** The parts of the request, where it has gaps or several shifts. By default it is one part. */
  claims?: readonly SeatClaim[];
}

export interface SeatOption {
  seat: Seat;
  searchKey: string;
  /** `null` when the seat is free for the whole request. */
  conflict: SeatConflict | null;
  /** Ends before the request, within `expiringDays` or the grace, and its student may still renew. */
  recentHolder: Membership | null;
  /** The first booking that starts after the request ends. */
  laterBooking: Membership | null;
}

export interface SeatAvailability {
  /** The active seats in natural order. */
  options: readonly SeatOption[];
  freeCount: number;
  /** The first free seat without a recent holder. */
  suggestedSeatId: string | null;
}

function isLatestMembership(view: LibraryView, membership: Membership): boolean {
  const memberships = view.listStudentRecords('memberships', membership.studentId);
  return findLatestMembership(memberships.filter(isUnreleased)) === membership;
}

/** Of `holds`, the last to end before `date` whose student has not renewed. */
export function findRecentHolder(
  view: LibraryView,
  holds: readonly Membership[],
  date: LocalDate,
): Membership | null {
  let recentHolder: Membership | null = null;
  for (const hold of holds) {
    const isMoreRecent = !recentHolder || hold.endDate > recentHolder.endDate;
    if (hold.endDate < date && isMoreRecent && isLatestMembership(view, hold)) recentHolder = hold;
  }
  return recentHolder;
}

function getSeatOption(
  view: LibraryView,
  today: LocalDate,
  seat: Seat,
  request: SeatRequest,
): SeatOption {
  const { startDate, endDate, shiftIds, studentId } = request;
  const shifts = view.listRecords('shifts');
  const earliestDate = getEarlierDate(startDate, getEarliestRecentDate(view.library, today));
  const claims = request.claims ?? [{ id: '', shiftIds, startDate, endDate, seatAssignedOn: null }];
  const holds = listSeatHoldsFrom(view, today, seat.id, earliestDate)
    .filter((hold) => hold.studentId !== studentId)
    .filter((hold) =>
      claims.some((claim) => hasShiftIdOverlap(shifts, claim.shiftIds, hold.shiftIds)),
    );
  const unendedHolds = holds.filter((hold) => hold.endDate >= startDate).sort(compareStartDates);
  const isLater = (hold: Membership) => getSeatHoldPeriod(hold).startDate > endDate;
  const holders = unendedHolds.filter((hold) => !isLater(hold));
  return {
    seat,
    searchKey: getSeatSearchKey(seat),
    conflict: claims.map((claim) => findSeatConflict(claim, holders, shifts)).find(Boolean) ?? null,
    recentHolder: findRecentHolder(view, holds, startDate),
    laterBooking: unendedHolds.find(isLater) ?? null,
  };
}

export function getSeatAvailability(
  view: LibraryView,
  today: LocalDate,
  request: SeatRequest,
): SeatAvailability {
  const options = getSeatMap(view, today)
    .summaries.filter(({ seat }) => seat.isActive)
    .map(({ seat }) => getSeatOption(view, today, seat, request));
  const freeOptions = options.filter((option) => !option.conflict);
  return {
    options,
    freeCount: freeOptions.length,
    suggestedSeatId: freeOptions.find((option) => !option.recentHolder)?.seat.id ?? null,
  };
}
