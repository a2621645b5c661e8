import { addDaysToDate, getEarlierDate, type LocalDate } from '../common/dates';
import { joinLists } from '../common/lists';
import type { Membership } from '../memberships/records';
import type { Shift } from '../plans/records';
import { hasShiftIdOverlap } from '../plans/shifts';
import { getSeatMap, type SeatSummary } from '../seats/map/seatMap';
import type { Seat } from '../seats/records';
import { findRecentHolder } from '../seats/seatAvailability';
import { listSeatHoldsFrom } from '../seats/seatHolds';
import { findSeatConflict, getEarliestRecentDate } from '../seats/seats';
import { getStudentSummary } from '../students/lists/studentRoster';
import { ALWAYS, findLastDate } from '../view/deskDates';
import { splitIntoGroups } from '../view/groups';
import type { LibraryView } from '../view/LibraryView';
import { deriveOnce, memoize } from '../view/memoize';
import type { Enquiry } from './records';
import { listTrialsBySeat } from './trials';

/** An offered seat is free for a whole month from today. */
const OFFER_DAY_COUNT = 31;
const SEATS_PER_GROUP = 32;

export interface SeatOffer {
  seat: Seat;
  /** The end date of a student who had the seat a few days ago, and has neither renewed nor left. */
  recentEndDate: LocalDate | null;
}

/** Equal for two enquiries that wait in the same line. */
export const getLineKey = memoize(({ shiftIds }: Enquiry) => [...shiftIds].sort().join('+'));

/** The seat's last booked date in the shifts of `enquiry`, or `null` if it is free until `endDate`. */
function findLastBookedDate(
  summary: SeatSummary,
  shifts: readonly Shift[],
  { shiftIds }: Enquiry,
  today: LocalDate,
  endDate: LocalDate,
): LocalDate | null {
  const isInShifts = (hold: Membership) => hasShiftIdOverlap(shifts, shiftIds, hold.shiftIds);
  const occupants = summary.occupants.filter(isInShifts);
  const laterBookings = summary.laterBookings.filter(isInShifts);
  const claim = { id: '', shiftIds, startDate: today, endDate, seatAssignedOn: null };
  if (occupants.length === 0 && !findSeatConflict(claim, laterBookings, shifts)) return null;
  return findLastDate(occupants.concat(laterBookings).map((hold) => hold.endDate));
}

/** The unbooked seats for `dayCount` days from today, and the first date on which another is. */
function scanSeats(view: LibraryView, today: LocalDate, enquiry: Enquiry, dayCount: number) {
  const shifts = view.listRecords('shifts');
  const endDate = addDaysToDate(today, dayCount - 1);
  const areShiftsSold = enquiry.shiftIds.every(
    (id) => view.getRecord('shifts', id)?.isArchived === false,
  );

  function scanGroup(summaries: readonly SeatSummary[]) {
    const freeSeats: Seat[] = [];
    let firstEndDate = ALWAYS;
    for (const summary of summaries.filter(({ seat }) => seat.isActive)) {
      const lastDate = findLastBookedDate(summary, shifts, enquiry, today, endDate);
      if (lastDate) firstEndDate = getEarlierDate(lastDate, firstEndDate);
      else freeSeats.push(summary.seat);
    }
    return { freeSeats, firstEndDate };
  }

  // Home matches seats after every save, and a save replaces the summaries of few seats.
  const scanName = `${getLineKey(enquiry)}/${dayCount}`;
  const summaries = areShiftsSold ? getSeatMap(view, today).summaries : [];
  const scans = splitIntoGroups(summaries, SEATS_PER_GROUP).map((group) =>
    deriveOnce(group, scanName, () => scanGroup(group)),
  );
  const firstEndDate = scans.map((scan) => scan.firstEndDate).reduce(getEarlierDate, ALWAYS);
  return {
    freeSeats: joinLists(scans.map(({ freeSeats }) => freeSeats)),
    openingDate: firstEndDate === ALWAYS ? undefined : addDaysToDate(firstEndDate, 1),
  };
}

/**
 * Yields the seats that nobody may renew first. It leaves out a seat that is lent to another
 * enquiry, or whose student is late within the grace.
 */
function* iterateOffers(
  view: LibraryView,
  today: LocalDate,
  { id, shiftIds }: Enquiry,
  freeSeats: readonly Seat[],
): Generator<SeatOffer, void> {
  const shifts = view.listRecords('shifts');
  const trialsBySeatId = listTrialsBySeat(view, today);
  const recentDate = getEarliestRecentDate(view.library, today);
  const laterOffers: SeatOffer[] = [];
  for (const seat of freeSeats) {
    const isLent = trialsBySeatId
      .get(seat.id)
      ?.some((other) => other.id !== id && hasShiftIdOverlap(shifts, other.shiftIds, shiftIds));
    if (isLent) continue;
    const endedHolds = listSeatHoldsFrom(view, today, seat.id, recentDate).filter(
      (hold) => hold.endDate < today && hasShiftIdOverlap(shifts, shiftIds, hold.shiftIds),
    );
    const recentHolder = findRecentHolder(view, endedHolds, today);
    if (!recentHolder) yield { seat, recentEndDate: null };
    else if (!getStudentSummary(view, today, recentHolder.studentId)?.lateDays)
      laterOffers.push({ seat, recentEndDate: recentHolder.endDate });
  }
  yield* laterOffers;
}

/** The seats that can be lent to `enquiry` for `dayCount` days from today. */
export function listTrialSeats(
  view: LibraryView,
  today: LocalDate,
  { enquiry, dayCount }: { enquiry: Enquiry; dayCount: number },
): Seat[] {
  const { freeSeats } = scanSeats(view, today, enquiry, dayCount);
  return Array.from(iterateOffers(view, today, enquiry, freeSeats), ({ seat }) => seat);
}

export interface SeatMatch {
  /** From 1, among those who wait for the same shifts. */
  position: number;
  offer?: SeatOffer;
  /** For the first in a line who has no offer: when a seat comes free unless its student renews. */
  openingDate?: LocalDate;
}

interface Line {
  length: number;
  offers: Iterator<SeatOffer, void>;
  openingDate: LocalDate | undefined;
}

/**
 * Returns a function to call for each waiting enquiry, in order of asking. It offers each free
 * shift of a seat once.
 */
export function createSeatMatcher(view: LibraryView, today: LocalDate) {
  const shifts = view.listRecords('shifts');
  const linesByKey = new Map<string, Line>();
  const offeredShiftsBySeatId = new Map<string, string[][]>();

  function createLine(enquiry: Enquiry): Line {
    const { freeSeats, openingDate } = scanSeats(view, today, enquiry, OFFER_DAY_COUNT);
    const line = { length: 0, offers: iterateOffers(view, today, enquiry, freeSeats), openingDate };
    linesByKey.set(getLineKey(enquiry), line);
    return line;
  }

  function takeOffer({ offers }: Line, { shiftIds }: Enquiry): SeatOffer | undefined {
    for (let offer = offers.next().value; offer; offer = offers.next().value) {
      const offeredShifts = offeredShiftsBySeatId.get(offer.seat.id) ?? [];
      if (offeredShifts.some((otherIds) => hasShiftIdOverlap(shifts, otherIds, shiftIds))) continue;
      offeredShiftsBySeatId.set(offer.seat.id, [...offeredShifts, shiftIds]);
      return offer;
    }
    return undefined;
  }

  return function matchSeat(enquiry: Enquiry): SeatMatch {
    const line = linesByKey.get(getLineKey(enquiry)) ?? createLine(enquiry);
    line.length += 1;
    const offer = takeOffer(line, enquiry);
    if (offer) return { position: line.length, offer };
    const { openingDate } = line;
    line.openingDate = undefined;
    return { position: line.length, openingDate };
  };
}
