import { comparePayments } from '../billing/invoices/invoices';
import type { Payment } from '../billing/records';
import {
  getEarlierDate,
  hasPeriodOverlap,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { getHeldBalances, sumHeldBalances } from '../heldMoney/heldBalances';
import type { StudentStatus } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import {
  compareStudentNames,
  listStudentSummaries,
  type StudentSummary,
} from '../students/lists/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { listPeriodPayments, sumPayments, type CollectionTotals } from './totals';

/** Covers every date that `dateSchema` accepts. */
export const ALL_DATES: Period = { startDate: '2000-01-01', endDate: '2099-12-31' };

export interface StudentReport {
  /** By name. Status, seat and dues are today's, whichever period is chosen. */
  summaries: StudentSummary[];
  countsByStatus: Record<StudentStatus, number>;
  totalDuePaise: number;
}

function isMembershipInPeriod(membership: Membership, period: Period): boolean {
  const { startDate, endDate, releasedOn, cancelledOn } = membership;
  if (cancelledOn) return false;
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
  listStudentSummaries(view, today).forEach((summary) => {
    const isListed =
      isDateInPeriod(summary.student.joinedOn, period) ||
      view
        .listStudentRecords('memberships', summary.student.id)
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
  /** Deposits and advances taken, less those returned, applied or kept. No part of `collections`. */
  heldChangePaise: number;
}

export function getCollectionReport(
  view: LibraryView,
  _today: LocalDate,
  period: Period,
): CollectionReport {
  const entries = listPeriodPayments(view, period);
  const payments = entries.filter(({ heldAs }) => !heldAs).sort(comparePayments);
  const heldChangePaise = sumHeldBalances(getHeldBalances(entries));
  return { payments, collections: sumPayments(payments), heldChangePaise };
}
