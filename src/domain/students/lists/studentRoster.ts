import { sumInvoiceDues } from '../../billing/invoices/invoices';
import type { LocalDate, Period } from '../../common/dates';
import { joinLists } from '../../common/lists';
import { sumBy } from '../../common/sums';
import { compareText } from '../../common/text';
import {
  countLateDays,
  findCurrentMembership,
  findLatestMembership,
  getExpiringPeriod,
  getStudentStatus,
  type StudentStatus,
} from '../../memberships/memberships';
import type { Membership } from '../../memberships/records';
import { findPauseOn } from '../../pauses/pausedDays';
import type { Pause } from '../../pauses/records';
import type { Plan, Shift } from '../../plans/records';
import { joinShiftNames } from '../../plans/shifts';
import { isPendingSync } from '../../records';
import type { Seat } from '../../seats/records';
import type { Ledger } from '../../view/ledger';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import type { Student } from '../records';

/** What lists show of a student. The object is replaced only when one of their records changes. */
export interface StudentSummary {
  student: Student;
  status: StudentStatus;
  /** Above 0 for an expired student within the library's grace. */
  lateDays: number;
  /** The pause that covers today. It leaves `status` alone. */
  pause: Pause | null;
  /** For a left student, both are their last membership, or `null` until the archive has loaded. */
  currentMembership: Membership | null;
  latestMembership: Membership | null;
  /** Empty on an unreserved plan. */
  seatLabel: string;
  planName: string;
  /** Empty for the full day. */
  shiftName: string;
  duePaise: number;
  isPendingSync: boolean;
  /** The name in lower case, for search and sorting. */
  nameKey: string;
  /** The latest end date, or for a left student the date of leaving. */
  dateKey: string;
}

export interface StudentRoster {
  /** Every student who has not left, and those others whose ledger is open. */
  openSummaries: readonly StudentSummary[];
  countsByStatus: Record<StudentStatus, number>;
  /** Active and expiring students by the earliest date first; the others by the latest first. */
  summariesByStatus: Record<StudentStatus, readonly StudentSummary[]>;
  /** Students of any status who owe money, the largest due first. */
  debtors: readonly StudentSummary[];
  totalDuePaise: number;
}

/** All that a summary needs besides its ledger. */
interface RosterContext {
  seatLabels: ReadonlyMap<string | null | undefined, string>;
  planNames: ReadonlyMap<string | undefined, string>;
  shifts: readonly Shift[];
  expiringPeriod: Period;
  graceDays: number;
}

const createContext = memoize(
  (
    seats: readonly Seat[],
    plans: readonly Plan[],
    shifts: readonly Shift[],
    today: LocalDate,
    expiringDays: number,
    graceDays: number,
  ): RosterContext => ({
    seatLabels: new Map(seats.map(({ id, label }) => [id, label])),
    planNames: new Map(plans.map(({ id, name }) => [id, name])),
    shifts,
    expiringPeriod: getExpiringPeriod(today, expiringDays),
    graceDays,
  }),
);

const getContext = memoize((view: LibraryView, today: LocalDate): RosterContext => {
  const { expiringDays, graceDays } = view.library;
  return createContext(
    view.listRecords('seats'),
    view.listRecords('plans'),
    view.listRecords('shifts'),
    today,
    expiringDays,
    graceDays,
  );
});

const summarizeLedger = memoize((ledger: Ledger, context: RosterContext): StudentSummary => {
  const { student, memberships: allMemberships, invoices } = ledger;
  const { expiringPeriod } = context;
  const hasLeft = student.leftAt !== null;
  // The unreleased memberships, or for a left student those released at the latest departure.
  const memberships = allMemberships.filter(
    ({ releasedOn, cancelledOn }) => releasedOn === student.leftAt && !cancelledOn,
  );
  const latestMembership = findLatestMembership(memberships);
  const currentMembership = hasLeft
    ? latestMembership
    : findCurrentMembership(memberships, expiringPeriod.startDate);
  return {
    student,
    status: getStudentStatus(student, latestMembership?.endDate ?? null, expiringPeriod),
    lateDays:
      latestMembership && !hasLeft
        ? countLateDays(latestMembership.endDate, expiringPeriod.startDate, context.graceDays)
        : 0,
    pause: hasLeft ? null : findPauseOn(currentMembership, expiringPeriod.startDate),
    currentMembership,
    latestMembership,
    seatLabel: context.seatLabels.get(currentMembership?.seatId) ?? '',
    planName: context.planNames.get(currentMembership?.planId) ?? '',
    shiftName: joinShiftNames(context.shifts, currentMembership?.shiftIds ?? []) ?? '',
    duePaise: sumInvoiceDues(invoices),
    isPendingSync:
      isPendingSync(student) || allMemberships.some(isPendingSync) || invoices.some(isPendingSync),
    nameKey: student.name.toLowerCase(),
    dateKey: student.leftAt ?? latestMembership?.endDate ?? '',
  };
});

export function compareStudentNames(first: StudentSummary, second: StudentSummary): number {
  if (first.nameKey === second.nameKey) return compareText(first.student.id, second.student.id);
  return first.nameKey < second.nameKey ? -1 : 1;
}

function compareEarliestFirst(first: StudentSummary, second: StudentSummary): number {
  if (first.dateKey === second.dateKey) return compareStudentNames(first, second);
  return first.dateKey < second.dateKey ? -1 : 1;
}

function compareLatestFirst(first: StudentSummary, second: StudentSummary): number {
  if (first.dateKey === second.dateKey) return compareStudentNames(first, second);
  return first.dateKey > second.dateKey ? -1 : 1;
}

export function compareStudentDues(first: StudentSummary, second: StudentSummary): number {
  return second.duePaise - first.duePaise || compareStudentNames(first, second);
}

const summarizeLedgers = memoize((ledgers: readonly Ledger[], context: RosterContext) =>
  ledgers.map((ledger) => summarizeLedger(ledger, context)),
);

const sortLatestFirst = memoize((summaries: readonly StudentSummary[]) =>
  [...summaries].sort(compareLatestFirst),
);

const buildRoster = memoize(
  (
    openGroups: readonly (readonly Ledger[])[],
    archivedLedgers: readonly Ledger[],
    context: RosterContext,
  ): StudentRoster => {
    const summaries = joinLists(openGroups.map((ledgers) => summarizeLedgers(ledgers, context)));
    const listByStatus = (status: StudentStatus) =>
      summaries.filter((summary) => summary.status === status);
    const active = listByStatus('active').sort(compareEarliestFirst);
    const expiring = listByStatus('expiring').sort(compareEarliestFirst);
    const expired = listByStatus('expired').sort(compareLatestFirst);
    const openLeft = listByStatus('left');
    const debtors = summaries.filter(({ duePaise }) => duePaise > 0).sort(compareStudentDues);
    let left: StudentSummary[] | undefined;
    return {
      openSummaries: summaries,
      countsByStatus: {
        active: active.length,
        expiring: expiring.length,
        expired: expired.length,
        left: openLeft.length + archivedLedgers.length,
      },
      summariesByStatus: {
        active,
        expiring,
        expired,
        // The one list that grows with the archive is built only for a screen that reads it.
        get left() {
          left ??= openLeft
            .concat(sortLatestFirst(summarizeLedgers(archivedLedgers, context)))
            .sort(compareLatestFirst);
          return left;
        },
      },
      debtors,
      totalDuePaise: sumBy(debtors, ({ duePaise }) => duePaise),
    };
  },
);

export function getStudentRoster(view: LibraryView, today: LocalDate): StudentRoster {
  return buildRoster(
    view.listOpenLedgerGroups(),
    view.listArchivedLedgers(),
    getContext(view, today),
  );
}

/** Every student, in no particular order. */
export function listStudentSummaries(view: LibraryView, today: LocalDate): StudentSummary[] {
  const archived = summarizeLedgers(view.listArchivedLedgers(), getContext(view, today));
  return getStudentRoster(view, today).openSummaries.concat(sortLatestFirst(archived));
}

export function getStudentSummary(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): StudentSummary | undefined {
  const ledger = view.getLedger(studentId);
  return ledger && summarizeLedger(ledger, getContext(view, today));
}
