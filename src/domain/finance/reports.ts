import { comparePayments } from '../billing/invoices';
import type { Payment } from '../billing/records';
import {
  getEarlierDate,
  hasPeriodOverlap,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { compareText } from '../common/text';
import type { StudentStatus } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import {
  compareStudentNames,
  getStudentRoster,
  type StudentSummary,
} from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { calculateCollections, type CollectionTotals } from './totals';

/** Covers every date that `dateSchema` accepts. */
export const ALL_DATES: Period = { startDate: '2000-01-01', endDate: '2099-12-31' };

export interface StudentReport {
  /** By name. Status, seat and dues are today's, whichever period is chosen. */
  summaries: StudentSummary[];
  countsByStatus: Record<StudentStatus, number>;
  totalDuePaise: number;
}

function isMembershipInPeriod(membership: Membership, period: Period): boolean {
  const { startDate, endDate, releasedOn } = membership;
  const lastDate = getEarlierDate(releasedOn ?? endDate, endDate);
  return hasPeriodOverlap({ startDate, endDate: lastDate }, period);
}

/** The students who joined in `period`, or had a membership on one of its days. */
export function getStudentReport(
  view: LibraryView,
  today: LocalDate,
  period: Period,
): StudentReport {
  const summaries: StudentSummary[] = [];
  const countsByStatus = { active: 0, expiring: 0, expired: 0, left: 0 };
  let totalDuePaise = 0;
  getStudentRoster(view, today).summariesById.forEach((summary, studentId) => {
    const isListed =
      isDateInPeriod(summary.student.joinedOn, period) ||
      view
        .listStudentRecords('memberships', studentId)
        .some((membership) => isMembershipInPeriod(membership, period));
    if (!isListed) return;
    summaries.push(summary);
    countsByStatus[summary.status] += 1;
    totalDuePaise += summary.duePaise;
  });
  return { summaries: summaries.sort(compareStudentNames), countsByStatus, totalDuePaise };
}

export interface PaymentRow {
  payment: Payment;
  studentName: string;
  receiptNo: number | null;
}

export function createPaymentRow(view: LibraryView, payment: Payment): PaymentRow {
  return {
    payment,
    studentName: view.getRecord('students', payment.studentId)?.name ?? '',
    receiptNo: view.getRecord('invoices', payment.invoiceId)?.receiptNo ?? null,
  };
}

export interface CollectionReport {
  /** Oldest first. Voided entries are listed, and count in no total. */
  payments: Payment[];
  collections: CollectionTotals;
}

/** Keyed by an index group, so that a save sorts only the day that it changed. */
const sortedDayCache = new WeakMap<readonly Payment[], readonly Payment[]>();

function sortDayPayments(payments: readonly Payment[]): readonly Payment[] {
  const sortedPayments = sortedDayCache.get(payments) ?? payments.slice().sort(comparePayments);
  sortedDayCache.set(payments, sortedPayments);
  return sortedPayments;
}

export function getCollectionReport(
  view: LibraryView,
  _today: LocalDate,
  period: Period,
): CollectionReport {
  const payments = Array.from(view.tables.payments.getIndex('paidOn'))
    .filter(([date]) => isDateInPeriod(date, period))
    .sort(([firstDate], [secondDate]) => compareText(firstDate, secondDate))
    .flatMap(([, dayPayments]) => sortDayPayments(dayPayments));
  return { payments, collections: calculateCollections(view, period) };
}
