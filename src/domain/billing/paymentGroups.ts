import type { LocalDate } from '../common/dates';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import {
  calculateInvoiceDue,
  compareInvoices,
  distributeAmount,
  listOpenInvoices,
  type Allocation,
} from './invoices';
import { listPaymentGroup, sumAmounts } from './payments';
import type { Invoice, Payment } from './records';

export interface PaymentPart {
  payment: Payment;
  invoice: Invoice;
}

/** One act of paying, or one refund. It is proved, corrected and voided whole. */
export interface PaymentGroup {
  student: Student;
  /** The part that was asked for. All parts share their mode, date, note and collector. */
  payment: Payment;
  /** Oldest invoice first. */
  parts: PaymentPart[];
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
  const payments = listPaymentGroup(view.listStudentRecords('payments', student.id), payment);
  const parts = payments
    .flatMap((part) => {
      const invoice = view.getRecord('invoices', part.invoiceId);
      return invoice ? [{ payment: part, invoice }] : [];
    })
    .sort((first, second) => compareInvoices(first.invoice, second.invoice));
  return { student, payment, parts, amountPaise: sumAmounts(payments) };
}

/** Where the money of a corrected payment can go. */
export interface CorrectionTarget {
  group: PaymentGroup;
  /** As they stand without the payment: its own invoices, then the student's other open ones. */
  invoices: Invoice[];
  /** The most that each of `invoices` can take, in the same order. */
  capacities: Allocation[];
  maximumPaise: number;
}

export function getCorrectionTarget(
  view: LibraryView,
  today: LocalDate,
  paymentId: string,
): CorrectionTarget | null {
  const group = getPaymentGroup(view, today, paymentId);
  if (!group) return null;
  const findPart = (invoiceId: string) =>
    group.parts.find(({ invoice }) => invoice.id === invoiceId);
  const openInvoices = listOpenInvoices(view.listStudentRecords('invoices', group.student.id));
  const invoices = [
    ...group.parts.map(({ invoice, payment }) => ({
      ...invoice,
      paidPaise: invoice.paidPaise - payment.amountPaise,
    })),
    ...openInvoices.filter(({ id }) => !findPart(id)),
  ];
  const capacities = invoices.map((invoice) => ({
    invoiceId: invoice.id,
    amountPaise: Math.max(
      calculateInvoiceDue(invoice),
      findPart(invoice.id)?.payment.amountPaise ?? 0,
    ),
  }));
  return { group, invoices, capacities, maximumPaise: sumAmounts(capacities) };
}

/** An unchanged amount keeps its split. */
export function allocateCorrection(
  { group, capacities }: CorrectionTarget,
  amountPaise: number,
): Allocation[] {
  if (amountPaise !== group.amountPaise) return distributeAmount(capacities, amountPaise);
  return group.parts.map(({ payment }) => ({
    invoiceId: payment.invoiceId,
    amountPaise: payment.amountPaise,
  }));
}
