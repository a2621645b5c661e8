import { sumInvoiceDues } from '../billing/invoices';
import type { LocalDate, Period } from '../common/dates';
import { compareText } from '../common/text';
import {
  findCurrentMembership,
  findLatestMembership,
  getExpiringPeriod,
  getStudentStatus,
  STUDENT_STATUSES,
  type StudentStatus,
} from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { isPendingSync } from '../records';
import { createSteppedQuery } from '../view/incrementalQuery';
import type { AppliedChange, LibraryView } from '../view/LibraryView';
import { replaceSortedRow } from '../view/sortedRows';
import type { Student } from './records';

/** What lists show of a student. The object is replaced only when one of their records changes. */
export interface StudentSummary {
  student: Student;
  status: StudentStatus;
  /** For a left student, both are the last membership that they had. */
  currentMembership: Membership | null;
  latestMembership: Membership | null;
  seatLabel: string;
  planName: string;
  duePaise: number;
  isPendingSync: boolean;
  /** The name in lower case, for search and sorting. */
  nameKey: string;
  /** The latest end date, or for a left student the date of leaving. */
  dateKey: string;
}

export interface StudentRoster {
  /** Updated in place: a memo must depend on the roster, not on this map. */
  summariesById: ReadonlyMap<string, StudentSummary>;
  /** Active and expiring students by the earliest date first; the others by the latest first. */
  summariesByStatus: Record<StudentStatus, readonly StudentSummary[]>;
  /** Students of any status who owe money, the largest due first. */
  debtors: readonly StudentSummary[];
  totalDuePaise: number;
}

function summarizeStudent(
  view: LibraryView,
  student: Student,
  expiringPeriod: Period,
): StudentSummary {
  const allMemberships = view.listStudentRecords('memberships', student.id);
  const invoices = view.listStudentRecords('invoices', student.id);
  const hasLeft = student.leftAt !== null;
  // The unreleased memberships, or for a left student those released at the latest departure.
  const memberships = allMemberships.filter(({ releasedOn }) => releasedOn === student.leftAt);
  const latestMembership = findLatestMembership(memberships);
  const currentMembership = hasLeft
    ? latestMembership
    : findCurrentMembership(memberships, expiringPeriod.startDate);
  return {
    student,
    status: getStudentStatus(student, latestMembership?.endDate ?? null, expiringPeriod),
    currentMembership,
    latestMembership,
    seatLabel: view.getRecord('seats', currentMembership?.seatId)?.label ?? '',
    planName: view.getRecord('plans', currentMembership?.planId)?.name ?? '',
    duePaise: sumInvoiceDues(invoices),
    isPendingSync:
      isPendingSync(student) || allMemberships.some(isPendingSync) || invoices.some(isPendingSync),
    nameKey: student.name.toLowerCase(),
    dateKey: student.leftAt ?? latestMembership?.endDate ?? '',
  };
}

export function compareStudentNames(first: StudentSummary, second: StudentSummary): number {
  return (
    compareText(first.nameKey, second.nameKey) || compareText(first.student.id, second.student.id)
  );
}

function compareEarliestFirst(first: StudentSummary, second: StudentSummary): number {
  return compareText(first.dateKey, second.dateKey) || compareStudentNames(first, second);
}

function compareLatestFirst(first: StudentSummary, second: StudentSummary): number {
  return compareText(second.dateKey, first.dateKey) || compareStudentNames(first, second);
}

export function compareStudentDues(first: StudentSummary, second: StudentSummary): number {
  return second.duePaise - first.duePaise || compareStudentNames(first, second);
}

export const STATUS_ORDERS = {
  active: compareEarliestFirst,
  expiring: compareEarliestFirst,
  expired: compareLatestFirst,
  left: compareLatestFirst,
};

/** Returns `null` when a change can affect every student's summary. */
export function listChangedStudentIds(changes: readonly AppliedChange[]): Set<string> | null {
  const studentIds = new Set<string>();
  for (const { collectionName, previous, next } of changes) {
    if (collectionName === 'seats' && previous?.label !== next?.label) return null;
    if (collectionName === 'plans' && previous?.name !== next?.name) return null;
    if (collectionName === 'students') {
      const student = next ?? previous;
      if (student) studentIds.add(student.id);
    } else if (collectionName === 'memberships' || collectionName === 'invoices') {
      const record = next ?? previous;
      if (record) studentIds.add(record.studentId);
    }
  }
  return studentIds;
}

type MutableRoster = StudentRoster & { summariesById: Map<string, StudentSummary> };

function replaceSummary(
  roster: MutableRoster,
  studentId: string,
  next: StudentSummary | undefined,
): void {
  const { summariesById, summariesByStatus } = roster;
  const previous = summariesById.get(studentId);
  if (next) summariesById.set(studentId, next);
  else summariesById.delete(studentId);

  for (const status of STUDENT_STATUSES) {
    summariesByStatus[status] = replaceSortedRow(
      summariesByStatus[status],
      previous?.status === status ? previous : undefined,
      next?.status === status ? next : undefined,
      STATUS_ORDERS[status],
    );
  }
  roster.debtors = replaceSortedRow(
    roster.debtors,
    previous?.duePaise ? previous : undefined,
    next?.duePaise ? next : undefined,
    compareStudentDues,
  );
  roster.totalDuePaise += (next?.duePaise ?? 0) - (previous?.duePaise ?? 0);
}

const STUDENTS_PER_STEP = 1000;

const rosterQuery = createSteppedQuery<MutableRoster>({
  *computeInSteps(view, today) {
    const expiringPeriod = getExpiringPeriod(today, view.library.expiringDays);
    const summariesById = new Map<string, StudentSummary>();
    const summariesByStatus: Record<StudentStatus, StudentSummary[]> = {
      active: [],
      expiring: [],
      expired: [],
      left: [],
    };
    const debtors: StudentSummary[] = [];
    let totalDuePaise = 0;
    for (const student of view.listRecords('students')) {
      const summary = summarizeStudent(view, student, expiringPeriod);
      summariesById.set(student.id, summary);
      summariesByStatus[summary.status].push(summary);
      if (summary.duePaise > 0) debtors.push(summary);
      totalDuePaise += summary.duePaise;
      if (summariesById.size % STUDENTS_PER_STEP === 0) yield;
    }
    for (const status of STUDENT_STATUSES) summariesByStatus[status].sort(STATUS_ORDERS[status]);
    debtors.sort(compareStudentDues);
    return { summariesById, summariesByStatus, debtors, totalDuePaise };
  },

  updateResult(previous, changes, view, today) {
    const studentIds = listChangedStudentIds(changes);
    if (!studentIds) return null;
    if (studentIds.size === 0) return previous;
    const expiringPeriod = getExpiringPeriod(today, view.library.expiringDays);
    const roster = { ...previous, summariesByStatus: { ...previous.summariesByStatus } };
    for (const studentId of studentIds) {
      const student = view.getRecord('students', studentId);
      replaceSummary(roster, studentId, student && summarizeStudent(view, student, expiringPeriod));
    }
    return roster;
  },
});

export const getStudentRoster: (view: LibraryView, today: LocalDate) => StudentRoster =
  rosterQuery.getResult;
export const prepareStudentRoster = rosterQuery.prepareResult;

export function getStudentSummary(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): StudentSummary | undefined {
  return getStudentRoster(view, today).summariesById.get(studentId);
}
