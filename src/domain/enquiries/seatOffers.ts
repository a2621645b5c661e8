import { addDaysToDate, type LocalDate, type Period } from '../common/dates';
import { compareText } from '../common/text';
import { hasShiftIdOverlap } from '../plans/shifts';
import type { Seat } from '../seats/records';
import { getSeatAvailability, type SeatOption } from '../seats/seatAvailability';
import { getStudentSummary } from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import type { Enquiry } from './records';
import { listTrialsBySeat } from './trials';

/** An offered seat is free for a whole month from today. */
const OFFER_DAY_COUNT = 31;

export interface SeatOffer {
  seat: Seat;
  /** The end date of a student who had the seat a few days ago, and has neither renewed nor left. */
  recentEndDate: LocalDate | null;
}

/** Equal for two enquiries that wait in the same line. */
export function getLineKey({ shiftIds }: Pick<Enquiry, 'shiftIds'>): string {
  return [...shiftIds].sort().join('+');
}

function listSeatOptions(view: LibraryView, today: LocalDate, shiftIds: string[], period: Period) {
  const areShiftsSold = shiftIds.every((id) => view.getRecord('shifts', id)?.isArchived === false);
  if (!areShiftsSold) return [];
  return getSeatAvailability(view, today, { ...period, shiftIds, studentId: '' }).options;
}

function isLentToOther(view: LibraryView, today: LocalDate, seatId: string, enquiry: Enquiry) {
  const shifts = view.listRecords('shifts');
  return (listTrialsBySeat(view, today).get(seatId) ?? []).some(
    ({ id, shiftIds }) =>
      id !== enquiry.id && hasShiftIdOverlap(shifts, shiftIds, enquiry.shiftIds),
  );
}

/** The free seats that are not lent for a trial. Those that nobody may renew come first. */
function listFreeOptions(
  view: LibraryView,
  today: LocalDate,
  enquiry: Enquiry,
  options: readonly SeatOption[],
): SeatOption[] {
  const freeOptions = options.filter(
    ({ seat, conflict, recentHolder }) =>
      !conflict &&
      !(recentHolder && getStudentSummary(view, today, recentHolder.studentId)?.lateDays) &&
      !isLentToOther(view, today, seat.id, enquiry),
  );
  return [
    ...freeOptions.filter(({ recentHolder }) => !recentHolder),
    ...freeOptions.filter(({ recentHolder }) => recentHolder),
  ];
}

/** The seats that can be lent to `enquiry` for `dayCount` days from today. */
export function listTrialSeats(
  view: LibraryView,
  today: LocalDate,
  { enquiry, dayCount }: { enquiry: Enquiry; dayCount: number },
): Seat[] {
  const period = { startDate: today, endDate: addDaysToDate(today, dayCount - 1) };
  const options = listSeatOptions(view, today, enquiry.shiftIds, period);
  return listFreeOptions(view, today, enquiry, options).map(({ seat }) => seat);
}

/** The first day after a seat's last booking that overlaps the offer period. */
function findOpeningDate(view: LibraryView, today: LocalDate, options: readonly SeatOption[]) {
  const endDates = options.flatMap(({ conflict }) => {
    if (!conflict) return [];
    const latestMembership = getStudentSummary(view, today, conflict.studentId)?.latestMembership;
    const isRenewed = latestMembership && latestMembership.endDate > conflict.endDate;
    return isRenewed ? [] : conflict.endDate;
  });
  const [firstEndDate] = endDates.sort(compareText);
  return firstEndDate ? addDaysToDate(firstEndDate, 1) : null;
}

export interface SeatMatches {
  offersByEnquiryId: ReadonlyMap<string, SeatOffer>;
  /** The first date on which a seat comes free unless its student renews. */
  openingDatesByLine: ReadonlyMap<string, LocalDate | null>;
}

/** Offers each free shift of a seat to one of `waitingEnquiries`, which are in order of asking. */
export function matchSeats(
  view: LibraryView,
  today: LocalDate,
  waitingEnquiries: readonly Enquiry[],
): SeatMatches {
  const shifts = view.listRecords('shifts');
  const period = { startDate: today, endDate: addDaysToDate(today, OFFER_DAY_COUNT - 1) };
  const offersByEnquiryId = new Map<string, SeatOffer>();
  const openingDatesByLine = new Map<string, LocalDate | null>();
  const remainingOptionsByLine = new Map<string, SeatOption[]>();
  const offereesBySeatId = new Map<string, Enquiry[]>();

  function getRemainingOptions(enquiry: Enquiry): SeatOption[] {
    const lineKey = getLineKey(enquiry);
    const knownOptions = remainingOptionsByLine.get(lineKey);
    if (knownOptions) return knownOptions;
    const options = listSeatOptions(view, today, enquiry.shiftIds, period);
    const freeOptions = listFreeOptions(view, today, enquiry, options);
    remainingOptionsByLine.set(lineKey, freeOptions);
    openingDatesByLine.set(lineKey, findOpeningDate(view, today, options));
    return freeOptions;
  }

  for (const enquiry of waitingEnquiries) {
    const options = getRemainingOptions(enquiry);
    // An option that is skipped here is taken for the rest of the line too.
    for (let option = options.shift(); option; option = options.shift()) {
      const { seat, recentHolder } = option;
      const offerees = offereesBySeatId.get(seat.id) ?? [];
      if (offerees.some(({ shiftIds }) => hasShiftIdOverlap(shifts, shiftIds, enquiry.shiftIds)))
        continue;
      offereesBySeatId.set(seat.id, [...offerees, enquiry]);
      offersByEnquiryId.set(enquiry.id, { seat, recentEndDate: recentHolder?.endDate ?? null });
      break;
    }
  }
  return { offersByEnquiryId, openingDatesByLine };
}
