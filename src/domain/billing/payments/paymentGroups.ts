import type { LocalDate } from '../../common/dates';
import { sumAmounts } from '../../common/sums';
import { getHeldBalances, isHeldKind, type HeldBalances } from '../../heldMoney/heldBalances';
import type { Student } from '../../students/records';
import type { LibraryView } from '../../view/LibraryView';
import {
  calculateInvoiceDue,
  compareInvoices,
  distributeAmount,
  listOpenInvoices,
  type Allocation,
} from '../invoices/invoices';
import { HELD_KINDS, PAYMENT_MODES, type HeldKind, type Invoice, type Payment } from '../records';
import type { PaymentAct } from './paymentAct';
import type { PaymentSource } from './paymentParts';
import { listPaymentGroup } from './payments';
import type { Tender } from './tenders';

/** What one act of paying put on one invoice. */
export interface PaymentPart {
  invoice: Invoice;
  amountPaise: number;
}

/** One act of paying, or one refund. It is proved, corrected and voided whole. */
export interface PaymentGroup {
  student: Student;
  /** The entry that was asked for. All entries share their date, note and collector. */
  payment: Payment;
  entries: Payment[];
  /** The student's, at present. */
  heldBalances: HeldBalances;
  /** Oldest invoice first. */
  parts: PaymentPart[];
  /** The sum of `entries`, held money included. */
  amountPaise: number;
}

export function getPaymentGroup(
  view: LibraryView,
  _today: LocalDate,
  paymentId: string,
): PaymentGroup | null {
  const payment = view.getRecord('payments', paymentId);
  const student = view.getRecord('students', payment?.studentId);
  if (!payment || !student) return null;
  const studentPayments = view.listStudentRecords('payments', student.id);
  const entries = listPaymentGroup(studentPayments, payment);
  const parts = [...new Set(entries.map(({ invoiceId }) => invoiceId))]
    .flatMap((invoiceId) => view.getRecord('invoices', invoiceId) ?? [])
    .sort(compareInvoices)
    .map((invoice) => ({
      invoice,
      amountPaise: sumAmounts(entries.filter(({ invoiceId }) => invoiceId === invoice.id)),
    }));
  const heldBalances = getHeldBalances(studentPayments);
  return { student, payment, entries, heldBalances, parts, amountPaise: sumAmounts(entries) };
}

/** The sum of a group's entries in each mode, held money first. */
export function listGroupSources({ entries }: PaymentGroup): PaymentSource[] {
  return [...HELD_KINDS, ...PAYMENT_MODES]
    .map((mode) => ({
      mode,
      amountPaise: sumAmounts(entries.filter((entry) => entry.mode === mode)),
    }))
    .filter(({ amountPaise }) => amountPaise > 0);
}

export function sumHeldEntries({ entries }: PaymentGroup, kind: HeldKind): number {
  return sumAmounts(entries.filter(({ heldAs }) => heldAs === kind));
}

/** The money that changed hands, or `null` when held money paid for everything. */
export function getGroupTender(group: PaymentGroup): (Tender & { amountPaise: number }) | null {
  const tenders = listGroupSources(group).flatMap(({ mode, amountPaise }) =>
    isHeldKind(mode) ? [] : [{ mode, amountPaise }],
  );
  const [first, upi] = tenders;
  if (!first) return null;
  const amountPaise = sumAmounts(tenders);
  return { mode: first.mode, amountPaise, ...(upi && { upiPaise: upi.amountPaise }) };
}

/** Where the money of a corrected payment can go. */
export interface CorrectionTarget {
  group: PaymentGroup;
  /** As they stand without the payment: its own invoices, then the student's other open ones. */
  invoices: Invoice[];
  /** The most that each of `invoices` can take, in the same order. */
  capacities: Allocation[];
  /** What was handed over. A correction changes it, and leaves the advance that was used. */
  tender: Tender & { amountPaise: number };
  maximumPaise: number;
}

export function getCorrectionTarget(
  view: LibraryView,
  today: LocalDate,
  paymentId: string,
): CorrectionTarget | null {
  const group = getPaymentGroup(view, today, paymentId);
  const tender = group && getGroupTender(group);
  if (!group || !tender) return null;
  const findPart = (invoiceId: string) =>
    group.parts.find(({ invoice }) => invoice.id === invoiceId);
  const openInvoices = listOpenInvoices(view.listStudentRecords('invoices', group.student.id));
  const invoices = [
    ...group.parts.map(({ invoice, amountPaise }) => ({
      ...invoice,
      paidPaise: invoice.paidPaise - amountPaise,
    })),
    ...openInvoices.filter(({ id }) => !findPart(id)),
  ];
  const capacities = invoices.map((invoice) => ({
    invoiceId: invoice.id,
    amountPaise: Math.max(calculateInvoiceDue(invoice), findPart(invoice.id)?.amountPaise ?? 0),
  }));
  const maximumPaise = tender.amountPaise + sumAmounts(capacities) - sumAmounts(group.parts);
  return { group, invoices, capacities, tender, maximumPaise };
}

/**
 * Where `amountPaise` goes in place of the corrected amount. An unchanged amount keeps its split.
 * A lower one comes off the advance first, then off the invoices, then off the deposit.
 */
export function allocateCorrection(
  { group, capacities, tender }: CorrectionTarget,
  amountPaise: number,
): Pick<PaymentAct, 'advanceUsedPaise' | 'depositPaise' | 'advancePaise'> & { dues: Allocation[] } {
  const advanceUsedPaise = group.amountPaise - tender.amountPaise;
  const reductionPaise = Math.max(0, tender.amountPaise - amountPaise);
  const depositPaise = Math.min(sumHeldEntries(group, 'deposit'), amountPaise);
  const advancePaise = Math.max(0, sumHeldEntries(group, 'advance') - reductionPaise);
  const paidPaise = amountPaise + advanceUsedPaise - depositPaise - advancePaise;
  const parts = group.parts.map((part) => ({
    invoiceId: part.invoice.id,
    amountPaise: part.amountPaise,
  }));
  return {
    dues: paidPaise === sumAmounts(parts) ? parts : distributeAmount(capacities, paidPaise),
    ...(advanceUsedPaise > 0 && { advanceUsedPaise }),
    ...(depositPaise > 0 && { depositPaise }),
    ...(advancePaise > 0 && { advancePaise }),
  };
}
