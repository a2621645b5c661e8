import {
  formatRupees,
  getVoidReasonCode,
  PAYMENT_MODES,
  type Invoice,
  type InvoiceState,
  type Payment,
  type PaymentMode,
} from '../domain';
import { t } from './translate';

export function formatReceiptNumber({ receiptNo }: Pick<Invoice, 'receiptNo'>): string {
  return receiptNo === null
    ? t('common:receiptNumberPending')
    : t('common:receiptNumber', { receiptNo });
}

/** A later release can store a mode that this one does not know. */
function getKnownMode(mode: PaymentMode): PaymentMode {
  return PAYMENT_MODES.includes(mode) ? mode : 'other';
}

export function getPaymentModeLabel(mode: PaymentMode): string {
  return t(`common:paymentMode.${getKnownMode(mode)}`);
}

export function listPaymentModeOptions(): { value: PaymentMode; label: string }[] {
  return PAYMENT_MODES.map((mode) => ({ value: mode, label: getPaymentModeLabel(mode) }));
}

/** UPI, or Cash refund */
export function formatPaymentMode({ kind, mode }: Pick<Payment, 'kind' | 'mode'>): string {
  const label = getPaymentModeLabel(mode);
  return kind === 'refund' ? t('common:refundMode', { mode: label }) : label;
}

/** A refund has a minus sign. */
export function formatPaymentAmount(payment: Pick<Payment, 'kind' | 'amountPaise'>): string {
  return formatRupees(payment.kind === 'refund' ? -payment.amountPaise : payment.amountPaise);
}

/** ₹500 by UPI */
export function formatPaymentPhrase(payment: Pick<Payment, 'amountPaise' | 'mode'>): string {
  return t(`common:amountByMode.${getKnownMode(payment.mode)}`, {
    amount: formatRupees(payment.amountPaise),
  });
}

export function getInvoiceStateLabel(state: InvoiceState): string {
  const isStatus = state === 'due' || state === 'partial' || state === 'paid';
  return isStatus ? t(`common:invoiceStatus.${state}`) : t(`fees:state.${state}`);
}

export function formatVoidReason(voidReason: string): string {
  const code = getVoidReasonCode(voidReason);
  return code ? t(`fees:voidReason.${code}`) : voidReason;
}
