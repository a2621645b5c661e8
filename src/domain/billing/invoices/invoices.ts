import { sumAmounts } from '../../common/sums';
import { compareText } from '../../common/text';
import type { Invoice, Payment } from '../records';

export const INVOICE_STATUSES = ['due', 'partial', 'paid'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export type InvoiceAmounts = Pick<
  Invoice,
  'amountPaise' | 'discountPaise' | 'paidPaise' | 'cancelledOn'
>;

export interface InvoiceCharges {
  feePaise: number;
  registrationFeePaise: number;
  earlierDuePaise: number;
  /** Lockers and named charges. */
  chargesPaise: number;
}

/**
 * The charges add up to `amountPaise`. A refund or a lower amount reduces the fee first, then the
 * named charges, then the registration fee, then the earlier dues.
 */
export function splitInvoiceAmount(
  invoice: Pick<Invoice, 'amountPaise' | 'registrationFeePaise' | 'earlierDuePaise' | 'charges'>,
): InvoiceCharges {
  const earlierDuePaise = Math.min(invoice.earlierDuePaise ?? 0, invoice.amountPaise);
  const remainingPaise = invoice.amountPaise - earlierDuePaise;
  const registrationFeePaise = Math.min(invoice.registrationFeePaise ?? 0, remainingPaise);
  const chargesPaise = Math.min(
    sumAmounts(invoice.charges ?? []),
    remainingPaise - registrationFeePaise,
  );
  const feePaise = remainingPaise - registrationFeePaise - chargesPaise;
  return { feePaise, registrationFeePaise, earlierDuePaise, chargesPaise };
}

export function isInvoiceCancelled(invoice: Pick<Invoice, 'cancelledOn'>): boolean {
  return invoice.cancelledOn !== undefined;
}

/** The amount after discount, and 0 for a cancelled invoice. */
export function calculateInvoiceTotal(invoice: InvoiceAmounts): number {
  return isInvoiceCancelled(invoice) ? 0 : invoice.amountPaise - invoice.discountPaise;
}

export function calculateInvoiceDue(invoice: InvoiceAmounts): number {
  const balancePaise = calculateInvoiceTotal(invoice) - invoice.paidPaise;
  return balancePaise > 0 ? balancePaise : 0;
}

export function calculateInvoiceOverpayment(invoice: InvoiceAmounts): number {
  return Math.max(0, invoice.paidPaise - calculateInvoiceTotal(invoice));
}

export function getInvoiceStatus(invoice: InvoiceAmounts): InvoiceStatus {
  if (calculateInvoiceDue(invoice) === 0) return 'paid';
  return invoice.paidPaise > 0 ? 'partial' : 'due';
}

/** The status that a user reads. Filters count the last four as `paid`. */
export type InvoiceState = InvoiceStatus | 'waived' | 'refunded' | 'cancelled' | 'noCharge';

/** `payments` are the entries of `invoice`. */
export function getInvoiceState(
  invoice: InvoiceAmounts,
  payments: readonly Payment[],
): InvoiceState {
  if (isInvoiceCancelled(invoice)) return 'cancelled';
  const status = getInvoiceStatus(invoice);
  if (status !== 'paid' || invoice.paidPaise > 0) return status;
  if (payments.some((payment) => getCollectedPaise(payment) < 0)) return 'refunded';
  return invoice.discountPaise > 0 ? 'waived' : 'noCharge';
}

export function sumInvoiceDues(invoices: readonly InvoiceAmounts[]): number {
  let duePaise = 0;
  for (const invoice of invoices) duePaise += calculateInvoiceDue(invoice);
  return duePaise;
}

/** Negative for a refund, and 0 once voided. */
export function getSignedPaise(payment: Payment): number {
  if (payment.voidReason !== null) return 0;
  return payment.kind === 'refund' ? -payment.amountPaise : payment.amountPaise;
}

/** What an entry adds to collections. Money that is only held adds nothing. */
export function getCollectedPaise(payment: Payment): number {
  return payment.heldAs ? 0 : getSignedPaise(payment);
}

/** Orders invoices oldest first. On one date, an invoice without a number is the newest. */
export function compareInvoices(first: Invoice, second: Invoice): number {
  return (
    compareText(first.issuedOn, second.issuedOn) ||
    (first.receiptNo ?? Number.MAX_SAFE_INTEGER) - (second.receiptNo ?? Number.MAX_SAFE_INTEGER) ||
    compareText(first.startDate, second.startDate) ||
    compareText(first.id, second.id)
  );
}

/** Orders payments oldest first. */
export function comparePayments(first: Payment, second: Payment): number {
  return compareText(first.paidOn, second.paidOn) || first.recordedAtMs - second.recordedAtMs;
}

/** Oldest first. */
export function listOpenInvoices(invoices: readonly Invoice[]): Invoice[] {
  return invoices.filter((invoice) => calculateInvoiceDue(invoice) > 0).sort(compareInvoices);
}

export interface Allocation {
  invoiceId: string;
  amountPaise: number;
}

/** Fills `capacities` in their order, as far as they reach. Each result holds its share. */
export function distributeAmount<Share extends { amountPaise: number }>(
  capacities: readonly Share[],
  amountPaise: number,
): Share[] {
  const shares: Share[] = [];
  let remainingPaise = amountPaise;
  for (const capacity of capacities) {
    const sharePaise = Math.min(remainingPaise, capacity.amountPaise);
    if (sharePaise > 0) shares.push({ ...capacity, amountPaise: sharePaise });
    remainingPaise -= sharePaise;
  }
  return shares;
}

/** Spreads `amountPaise` over the open invoices, oldest first; `null` when it exceeds their dues. */
export function allocatePayment(
  invoices: readonly Invoice[],
  amountPaise: number,
): Allocation[] | null {
  if (amountPaise > sumInvoiceDues(invoices)) return null;
  const dues = listOpenInvoices(invoices).map((invoice) => ({
    invoiceId: invoice.id,
    amountPaise: calculateInvoiceDue(invoice),
  }));
  return distributeAmount(dues, amountPaise);
}
