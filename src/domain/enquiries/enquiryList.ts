import { addDaysToDate, type LocalDate } from '../common/dates';
import { joinLists } from '../common/lists';
import { getMobileSearchDigits } from '../common/mobile';
import { createNameMatcher } from '../common/nameSearch';
import { compareText, normalizeSearchText } from '../common/text';
import { getAdmissionChoices } from '../memberships/drafts/enrolmentDefaults';
import type { Student } from '../students/records';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getIndex } from '../view/recordIndexes';
import { getEnquiryStatus, isEnquiryOpen, type Enquiry, type EnquiryStatus } from './records';
import { createSeatMatcher, getLineKey, type SeatMatch } from './seatOffers';
import { isTrialSeatTaken, listOpenEnquiries } from './trials';

export interface EnquirySummary extends Partial<SeatMatch> {
  enquiry: Enquiry;
  status: EnquiryStatus;
  isTrialSeatTaken?: boolean;
  /** A current student with an open enquiry's number, for example from an import. */
  currentStudent?: Student;
}

/** The students who have not left and have the number of one of `enquiries`. */
const listEnquiredStudents = memoize(
  (ledgers: readonly Ledger[], enquiries: readonly Enquiry[]) => {
    const enquiriesByMobile = getIndex(enquiries, 'mobile');
    return ledgers
      .map(({ student }) => student)
      .filter(({ leftAt, mobile }) => leftAt === null && enquiriesByMobile.has(mobile));
  },
);

/** In order of asking. */
const summarizeOpenEnquiries = memoize((view: LibraryView, today: LocalDate) => {
  const enquiries = listOpenEnquiries(view);
  if (enquiries.length === 0) return [];
  const students = view
    .listOpenLedgerGroups()
    .map((group) => listEnquiredStudents(group, enquiries));
  const studentsByMobile = new Map(joinLists(students).map((student) => [student.mobile, student]));
  const matchSeat = createSeatMatcher(view, today);
  return enquiries.map((enquiry): EnquirySummary => {
    const status = getEnquiryStatus(enquiry);
    const currentStudent = studentsByMobile.get(enquiry.mobile);
    if (currentStudent) return { enquiry, status, currentStudent };
    if (status === 'waiting') return { enquiry, status, ...matchSeat(enquiry) };
    return { enquiry, status, isTrialSeatTaken: isTrialSeatTaken(view, today, enquiry) };
  });
});

/** The most recently closed first. */
const summarizeClosedEnquiries = memoize((enquiries: readonly Enquiry[]) =>
  enquiries
    .filter((enquiry) => !isEnquiryOpen(enquiry))
    .sort(
      (first, second) =>
        compareText(second.closedOn ?? '', first.closedOn ?? '') ||
        second.askedAtMs - first.askedAtMs,
    )
    .map((enquiry): EnquirySummary => ({ enquiry, status: getEnquiryStatus(enquiry) })),
);

/** The waiting enquiries that have a free seat, in order of asking. */
export function listSeatOffers(view: LibraryView, today: LocalDate): EnquirySummary[] {
  return summarizeOpenEnquiries(view, today).filter(({ offer }) => offer);
}

/** Those with a free seat first, then each line from its longest wait. */
function groupByLine(waiting: readonly EnquirySummary[]): EnquirySummary[] {
  const lines = new Map<string, EnquirySummary[]>();
  for (const summary of waiting.filter(({ offer }) => !offer)) {
    const lineKey = getLineKey(summary.enquiry);
    const line = lines.get(lineKey);
    if (line) line.push(summary);
    else lines.set(lineKey, [summary]);
  }
  return waiting.filter(({ offer }) => offer).concat(...lines.values());
}

function createEnquiryFilter(searchText: string) {
  const text = normalizeSearchText(searchText);
  const digits = getMobileSearchDigits(text);
  const matchName = createNameMatcher(text);
  return ({ enquiry }: EnquirySummary) =>
    text === '' || (digits !== null && enquiry.mobile.includes(digits)) || matchName(enquiry);
}

export function searchEnquiries(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): Record<EnquiryStatus, EnquirySummary[]> {
  const matches = summarizeOpenEnquiries(view, today)
    .concat(summarizeClosedEnquiries(view.listRecords('enquiries')))
    .filter(createEnquiryFilter(searchText));
  const listByStatus = (status: EnquiryStatus) => matches.filter((row) => row.status === status);
  return {
    waiting: groupByLine(listByStatus('waiting')),
    onTrial: listByStatus('onTrial'),
    admitted: listByStatus('admitted'),
    closed: listByStatus('closed'),
  };
}

export function getEnquiry(view: LibraryView, _today: LocalDate, enquiryId: string | undefined) {
  return view.getRecord('enquiries', enquiryId);
}

export function getEnquirySummary(
  view: LibraryView,
  today: LocalDate,
  enquiryId: string | undefined,
): EnquirySummary | undefined {
  const enquiry = view.getRecord('enquiries', enquiryId);
  if (!enquiry) return undefined;
  if (!isEnquiryOpen(enquiry)) return { enquiry, status: getEnquiryStatus(enquiry) };
  return summarizeOpenEnquiries(view, today).find((summary) => summary.enquiry === enquiry);
}

/** The open enquiry with this number, or else one that was closed without an admission. */
export function findEnquiryByMobile(view: LibraryView, _today: LocalDate, mobile: string | null) {
  const enquiries = getIndex(view.listRecords('enquiries'), 'mobile').get(mobile) ?? [];
  return enquiries.find(isEnquiryOpen) ?? enquiries.find(({ studentId }) => studentId === null);
}

/** The first choices of the form that admits `enquiry`. */
export function getEnquiryChoices(
  view: LibraryView,
  today: LocalDate,
  { shiftIds }: Enquiry,
  seatId: string | undefined,
) {
  return {
    ...getAdmissionChoices(view, today, { seatId, shiftId: shiftIds[0] ?? null }),
    shiftIds,
  };
}

export function isCallBackDue({ callBackOn }: Enquiry, today: LocalDate): boolean {
  return callBackOn !== null && callBackOn <= today;
}

/** Call-backs that are due, and trials that end by tomorrow. */
export function listEnquiryFollowUps(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): EnquirySummary[] {
  const tomorrow = addDaysToDate(today, 1);
  return summarizeOpenEnquiries(view, today)
    .filter(
      ({ enquiry, currentStudent }) =>
        !currentStudent &&
        (isCallBackDue(enquiry, today) || (enquiry.trial && enquiry.trial.endDate <= tomorrow)),
    )
    .filter(createEnquiryFilter(searchText));
}
