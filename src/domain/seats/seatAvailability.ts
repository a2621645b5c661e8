import { getEarlierDate, type LocalDate, type Period } from '../common/dates';
import { compareText } from '../common/text';
import { findLatestMembership, isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { hasShiftIdOverlap } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { listSeatHoldsFrom } from '../view/recordIndexes';
import type { Seat } from './records';
import type { SeatConflict } from './rejections';
import { getSeatMap } from './map/seatMap';
import {
  findSeatConflict,
  getEarliestRecentDate,
  getSeatHoldPeriod,
  type SeatClaim,
} from './seats';
import { getSeatSearchKey } from './map/seatSearch';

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

export function getSeatOption(
  view: LibraryView,
  today: LocalDate,
  seat: Seat,
  request: SeatRequest,
): SeatOption {
  const { startDate, endDate, shiftIds, studentId } = request;
  const shifts = view.listRecords('shifts');
  const earliestDate = getEarlierDate(startDate, getEarliestRecentDate(view.library, today));
  const claims = request.claims ?? [{ id: '', shiftIds, startDate, endDate, seatAssignedOn: null }];
  const holders: Membership[] = [];
  let recentHolder: Membership | null = null;
  let laterBooking: Membership | null = null;

  for (const membership of listSeatHoldsFrom(view, today, seat.id, earliestDate)) {
    if (membership.studentId === studentId) continue;
    if (!claims.some((claim) => hasShiftIdOverlap(shifts, claim.shiftIds, membership.shiftIds)))
      continue;
    if (membership.endDate < startDate) {
      const isMoreRecent = !recentHolder || membership.endDate > recentHolder.endDate;
      if (isMoreRecent && isLatestMembership(view, membership)) recentHolder = membership;
    } else if (getSeatHoldPeriod(membership).startDate <= endDate) {
      holders.push(membership);
    } else if (!laterBooking || membership.startDate < laterBooking.startDate) {
      laterBooking = membership;
    }
  }

  holders.sort((first, second) => compareText(first.startDate, second.startDate));
  const conflict =
    claims.map((claim) => findSeatConflict(claim, holders, shifts)).find(Boolean) ?? null;
  return { seat, searchKey: getSeatSearchKey(seat), conflict, recentHolder, laterBooking };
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
