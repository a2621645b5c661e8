import type { Invoice, Payment } from './billing/records';
import { formatRupees } from './common/money';
import { PAYMENT_MODE_LABELS, PAYMENT_MODE_PHRASES } from './labels';

export function formatReceiptNumber({ receiptNo }: Pick<Invoice, 'receiptNo'>): string {
  return receiptNo === null ? 'Number pending' : `No. ${receiptNo}`;
}

/** UPI, or Cash refund */
export function formatPaymentMode({ kind, mode }: Pick<Payment, 'kind' | 'mode'>): string {
  return kind === 'refund' ? `${PAYMENT_MODE_LABELS[mode]} refund` : PAYMENT_MODE_LABELS[mode];
}

/** A refund has a minus sign. */
export function formatPaymentAmount(payment: Pick<Payment, 'kind' | 'amountPaise'>): string {
  return formatRupees(payment.kind === 'refund' ? -payment.amountPaise : payment.amountPaise);
}

/** ₹500 by UPI */
export function formatPaymentPhrase(payment: Pick<Payment, 'amountPaise' | 'mode'>): string {
  return `${formatRupees(payment.amountPaise)} ${PAYMENT_MODE_PHRASES[payment.mode]}`;
}
