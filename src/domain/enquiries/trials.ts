import { isDateInPeriod, type LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { listSeatHolds } from '../seats/seatHolds';
import { findSeatConflict } from '../seats/seats';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { isEnquiryOpen, type Enquiry } from './records';

const sortOpenEnquiries = memoize((enquiries: readonly Enquiry[]) =>
  enquiries
    .filter(isEnquiryOpen)
    .sort(
      (first, second) => first.askedAtMs - second.askedAtMs || compareText(first.id, second.id),
    ),
);

/** Waiting or on trial, in order of asking. */
export function listOpenEnquiries(view: LibraryView): readonly Enquiry[] {
  return sortOpenEnquiries(view.listRecords('enquiries'));
}

const groupTrials = memoize((openEnquiries: readonly Enquiry[], date: LocalDate) => {
  const enquiriesBySeatId = new Map<string, Enquiry[]>();
  for (const enquiry of openEnquiries) {
    const { trial } = enquiry;
    if (!trial || !isDateInPeriod(date, trial)) continue;
    enquiriesBySeatId.set(trial.seatId, [...(enquiriesBySeatId.get(trial.seatId) ?? []), enquiry]);
  }
  return enquiriesBySeatId;
});

/** The enquiries whose trial covers `date`, by `seatId`. Each uses the seat in its `shiftIds`. */
export function listTrialsBySeat(
  view: LibraryView,
  date: LocalDate,
): ReadonlyMap<string, readonly Enquiry[]> {
  return groupTrials(listOpenEnquiries(view), date);
}

/** Whether the lent seat has been sold or taken out of use for the trial's remaining days. */
export function isTrialSeatTaken(view: LibraryView, today: LocalDate, enquiry: Enquiry): boolean {
  const { trial, shiftIds } = enquiry;
  if (!trial || trial.endDate < today) return false;
  if (!view.getRecord('seats', trial.seatId)?.isActive) return true;
  const claim = { id: '', shiftIds, ...trial, seatAssignedOn: today };
  const holders = listSeatHolds(view, trial.seatId);
  return findSeatConflict(claim, holders, view.listRecords('shifts')) !== null;
}
