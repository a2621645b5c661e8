import { getExpectedInvoice } from '../billing/invoiceChanges';
import {
  calculateInvoiceDue,
  getInvoiceState,
  listOpenInvoices,
  type InvoiceState,
} from '../billing/invoices';
import { PAYMENT_MODES, type Invoice, type PaymentMode } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { sumPayments } from '../finance/totals';
import { findMembershipInvoice, isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { getStudentRecords, type StudentRecords } from '../memberships/studentRecords';
import type { MutationInput } from '../mutations/registry';
import { joinShiftNames } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { getStudentSummary, type StudentSummary } from './studentRoster';

/** One membership of a student, with what a screen shows of it. */
export interface StudentPeriod {
  membership: Membership;
  seatLabel: string;
  planName: string;
  /** `null` for a full-day membership. */
  shiftName: string | null;
  /** Resumed days share it with their source. `null` for a member who cannot read invoices. */
  invoice: Invoice | null;
  invoiceState: InvoiceState | null;
  /** The modes in which the invoice has a net payment. */
  paidModes: PaymentMode[];
}

export interface StudentDetail {
  summary: StudentSummary;
  records: StudentRecords;
  paidPaise: number;
  /** Voided entries count: any entry rules out deleting the student. */
  hasPayments: boolean;
  currentPeriod: StudentPeriod | null;
  /** The unreleased periods that start after today, the earliest first. */
  futurePeriods: StudentPeriod[];
  /** Every period, the latest first. */
  history: StudentPeriod[];
}

function buildPeriod(
  view: LibraryView,
  records: StudentRecords,
  membership: Membership,
): StudentPeriod {
  const invoice = findMembershipInvoice(records, membership) ?? null;
  const payments = records.payments.filter(({ invoiceId }) => invoiceId === invoice?.id);
  const { paiseByMode } = sumPayments(payments);
  return {
    membership,
    seatLabel: view.getRecord('seats', membership.seatId)?.label ?? '',
    planName: view.getRecord('plans', membership.planId)?.name ?? '',
    shiftName: joinShiftNames(view.listRecords('shifts'), membership.shiftIds),
    invoice,
    invoiceState: invoice && getInvoiceState(invoice, payments),
    paidModes: PAYMENT_MODES.filter((mode) => paiseByMode[mode] > 0),
  };
}

/** Returns `null` when there is no such student. */
export function getStudentDetail(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): StudentDetail | null {
  const summary = getStudentSummary(view, today, studentId);
  if (!summary) return null;
  const records = getStudentRecords(view, studentId);
  const history = [...records.memberships]
    .sort((first, second) => compareText(second.startDate, first.startDate))
    .map((membership) => buildPeriod(view, records, membership));
  return {
    summary,
    records,
    paidPaise: sumPayments(records.payments).totalPaise,
    hasPayments: records.payments.length > 0,
    currentPeriod:
      history.find(({ membership }) => membership.id === summary.currentMembership?.id) ?? null,
    futurePeriods: history
      .filter(({ membership }) => isUnreleased(membership) && membership.startDate > today)
      .reverse(),
    history,
  };
}

/** The input that waives the whole due of each open invoice, oldest first. */
export function buildWaivers(
  invoices: readonly Invoice[],
): MutationInput<'markStudentLeft'>['waivers'] {
  return listOpenInvoices(invoices).map((invoice) => ({
    invoiceId: invoice.id,
    amountPaise: calculateInvoiceDue(invoice),
    expectedInvoice: getExpectedInvoice(invoice),
  }));
}
