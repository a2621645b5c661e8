import { calculateInvoiceDue, listOpenInvoices, type Allocation } from '../billing/invoices';
import { PAYMENT_MODES, type Invoice, type PaymentMode } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { sumPayments } from '../finance/totals';
import type { Membership } from '../memberships/records';
import { getShiftName } from '../plans/catalogue';
import type { LibraryView } from '../view/LibraryView';
import { getStudentSummary, type StudentSummary } from './studentRoster';

export interface StudentHistoryEntry {
  membership: Membership;
  /** `null` for resumed days, and for a member who cannot read invoices. */
  invoice: Invoice | null;
  seatLabel: string;
  planName: string;
  /** The modes in which the invoice has a net payment. */
  paidModes: PaymentMode[];
}

export interface StudentDetail {
  summary: StudentSummary;
  /** `null` for a full-day membership. */
  shiftName: string | null;
  paidPaise: number;
  /** Voided entries count: any entry rules out deleting the student. */
  hasPayments: boolean;
  /** The due of each open invoice, oldest first. */
  dues: Allocation[];
  /** The latest membership first. */
  history: StudentHistoryEntry[];
}

/** Returns `null` when there is no such student. */
export function getStudentDetail(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): StudentDetail | null {
  const summary = getStudentSummary(view, today, studentId);
  if (!summary) return null;
  const invoices = view.listStudentRecords('invoices', studentId);
  const payments = view.listStudentRecords('payments', studentId);
  const shiftId = summary.currentMembership?.shiftId;

  function buildHistoryEntry(membership: Membership): StudentHistoryEntry {
    const invoice = invoices.find(({ membershipId }) => membershipId === membership.id) ?? null;
    const { paiseByMode } = sumPayments(
      payments.filter(({ invoiceId }) => invoiceId === invoice?.id),
    );
    return {
      membership,
      invoice,
      seatLabel: view.getRecord('seats', membership.seatId)?.label ?? '',
      planName: view.getRecord('plans', membership.planId)?.name ?? '',
      paidModes: PAYMENT_MODES.filter((mode) => paiseByMode[mode] > 0),
    };
  }

  return {
    summary,
    shiftName: shiftId ? getShiftName(view, shiftId) : null,
    paidPaise: sumPayments(payments).totalPaise,
    hasPayments: payments.length > 0,
    dues: listOpenInvoices(invoices).map((invoice) => ({
      invoiceId: invoice.id,
      amountPaise: calculateInvoiceDue(invoice),
    })),
    history: [...view.listStudentRecords('memberships', studentId)]
      .sort((first, second) => compareText(second.startDate, first.startDate))
      .map(buildHistoryEntry),
  };
}
