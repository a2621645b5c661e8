import type { LocalDate } from '../common/dates';
import { formatMobile } from '../common/mobile';
import { formatRupees } from '../common/money';
import { formatFullDate, formatFullPeriod } from '../dateFormat';
import { formatPaymentAmount, formatPaymentMode, formatReceiptNumber } from '../feeText';
import type { Library } from '../library/library';
import { isPendingSync } from '../records';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { getInvoiceSummary, listMatchingPayments, type InvoiceSummary } from './feeHistory';
import {
  calculateInvoiceOverpayment,
  calculateInvoiceTotal,
  splitInvoiceAmount,
  type InvoiceStatus,
} from './invoices';

export interface ReceiptLine {
  label: string;
  value: string;
}

export interface ReceiptPayment {
  id: string;
  dateText: string;
  modeText: string;
  amountText: string;
  isVoided: boolean;
}

/** The one view model of the preview, the PDF and the WhatsApp message. */
export interface Receipt {
  library: Pick<Library, 'name' | 'address'>;
  student: Student;
  numberText: string;
  fileName: string;
  issuedText: string;
  details: ReceiptLine[];
  charges: ReceiptLine[];
  /** Oldest first. Notes and void reasons are for staff, and are left out. */
  payments: ReceiptPayment[];
  status: InvoiceStatus;
  paid: ReceiptLine;
  /** What is due, or what was overpaid. */
  balance: ReceiptLine;
  isPendingSync: boolean;
}

const PAID_LABELS: Record<InvoiceStatus, string> = {
  due: 'Paid',
  partial: 'Paid so far',
  paid: 'Paid in full',
};

function listDetails({ invoice, student }: InvoiceSummary): ReceiptLine[] {
  const details = [
    { label: 'Student', value: student.name },
    { label: 'Mobile', value: formatMobile(student.mobile) },
    { label: 'Plan and seat', value: `${invoice.planName} · ${invoice.seatLabel}` },
    { label: 'Shift', value: invoice.shiftName ?? '' },
    { label: 'Period', value: formatFullPeriod(invoice) },
  ];
  return details.filter(({ value }) => value !== '');
}

function listCharges({ invoice, payments }: InvoiceSummary): ReceiptLine[] {
  const isReduced = payments.some(
    (payment) => payment.invoiceReductionPaise > 0 && payment.voidReason === null,
  );
  const { feePaise, registrationFeePaise, earlierDuePaise } = splitInvoiceAmount(invoice);
  const fee = { label: isReduced ? 'Fee after refund' : 'Fee', value: formatRupees(feePaise) };
  const adjustments = [
    { label: 'Registration fee', amountPaise: registrationFeePaise },
    { label: 'Earlier dues', amountPaise: earlierDuePaise },
    { label: 'Discount', amountPaise: -invoice.discountPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);
  if (adjustments.length === 0) return [fee];
  return [
    fee,
    ...adjustments.map(({ label, amountPaise }) => ({ label, value: formatRupees(amountPaise) })),
    { label: 'Total', value: formatRupees(calculateInvoiceTotal(invoice)) },
  ];
}

export function getReceipt(view: LibraryView, today: LocalDate, invoiceId: string): Receipt | null {
  const summary = getInvoiceSummary(view, today, invoiceId);
  if (!summary) return null;
  const { invoice, student, status } = summary;
  const overpaidPaise = calculateInvoiceOverpayment(invoice);
  return {
    library: view.library,
    student,
    numberText: formatReceiptNumber(invoice),
    fileName: `Receipt ${invoice.receiptNo ?? formatFullDate(invoice.issuedOn)} - ${student.name}`,
    issuedText: `Issued ${formatFullDate(invoice.issuedOn)}`,
    details: listDetails(summary),
    charges: listCharges(summary),
    payments: listMatchingPayments(summary.payments).map((payment) => ({
      id: payment.id,
      dateText: formatFullDate(payment.paidOn),
      modeText: formatPaymentMode(payment),
      amountText: formatPaymentAmount(payment),
      isVoided: payment.voidReason !== null,
    })),
    status,
    paid: { label: PAID_LABELS[status], value: formatRupees(invoice.paidPaise) },
    balance:
      overpaidPaise > 0
        ? { label: 'Overpaid', value: formatRupees(overpaidPaise) }
        : { label: 'Due', value: formatRupees(summary.duePaise) },
    isPendingSync: isPendingSync(invoice),
  };
}

function formatLine({ label, value }: ReceiptLine): string {
  return `${label}: ${value}`;
}

/** Plain text cannot strike an entry through, so voided ones are left out. */
export function formatReceiptMessage(receipt: Receipt): string {
  const paymentLines = receipt.payments
    .filter(({ isVoided }) => !isVoided)
    .map(({ dateText, modeText, amountText }) => `${dateText} · ${modeText}: ${amountText}`);
  const paragraphs = [
    [receipt.library.name, `Receipt · ${receipt.numberText}`],
    receipt.details.map(formatLine),
    [...receipt.charges.map(formatLine), ...paymentLines],
    [formatLine(receipt.paid), formatLine(receipt.balance)],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
