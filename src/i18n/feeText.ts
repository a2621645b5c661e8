import {
  formatRupees,
  getVoidReasonCode,
  PAYMENT_MODES,
  type EntryMode,
  type Invoice,
  type InvoiceLine,
  type InvoiceState,
  type Payment,
  type PaymentAct,
  type PaymentMode,
  type Refund,
} from '../domain';
import { isHeldKind } from '../domain/heldMoney';
import { t } from './translate';

export function formatReceiptNumber({ receiptNo }: Pick<Invoice, 'receiptNo'>): string {
  return receiptNo === null
    ? t('common:receiptNumberPending')
    : t('common:receiptNumber', { receiptNo });
}

/** A later release can store a mode that this one does not know. */
function getKnownMode(mode: EntryMode): EntryMode {
  return isHeldKind(mode) || PAYMENT_MODES.includes(mode) ? mode : 'other';
}

export function getPaymentModeLabel(mode: EntryMode): string {
  return t(`common:paymentMode.${getKnownMode(mode)}`);
}

export function listPaymentModeOptions(): { value: PaymentMode; label: string }[] {
  return PAYMENT_MODES.map((mode) => ({ value: mode, label: getPaymentModeLabel(mode) }));
}

export function listRefundModeOptions(): { value: Refund['mode']; label: string }[] {
  return [...listPaymentModeOptions(), { value: 'advance', label: t('fees:keepAsAdvance') }];
}

/** UPI, Cash refund, or Deposit · Cash */
export function formatPaymentMode(payment: Pick<Payment, 'kind' | 'mode' | 'heldAs'>): string {
  const { kind, mode, heldAs } = payment;
  const label = getPaymentModeLabel(mode);
  if (heldAs) return `${t(`fees:held.${kind}.${heldAs}`)} · ${label}`;
  if (kind === 'payment') return label;
  return mode === 'advance'
    ? t('fees:held.keptAsAdvance')
    : t('common:refundMode', { mode: label });
}

/** A refund has a minus sign. */
export function formatPaymentAmount(payment: Pick<Payment, 'kind' | 'amountPaise'>): string {
  return formatRupees(payment.kind === 'refund' ? -payment.amountPaise : payment.amountPaise);
}

/** ₹500 by UPI, or ₹500 cash + ₹300 UPI */
export function formatPaymentPhrase(
  payment: Pick<Payment, 'amountPaise' | 'mode'> & Pick<PaymentAct, 'upiPaise'>,
): string {
  const { amountPaise, mode, upiPaise } = payment;
  if (upiPaise) {
    const cash = formatRupees(amountPaise - upiPaise);
    return t('fees:tender.phrase', { cash, upi: formatRupees(upiPaise) });
  }
  return t(`common:amountByMode.${getKnownMode(mode)}`, { amount: formatRupees(amountPaise) });
}

/** The phrases for the held money in an act of paying, which are none for most. */
export function listHeldPhrases({
  advanceUsedPaise,
  depositPaise,
  advancePaise,
}: Pick<PaymentAct, 'advanceUsedPaise' | 'depositPaise' | 'advancePaise'>): string[] {
  return [
    depositPaise && t('heldMoney:part.deposit', { amount: formatRupees(depositPaise) }),
    advancePaise && t('heldMoney:part.advance', { amount: formatRupees(advancePaise) }),
    advanceUsedPaise && formatPaymentPhrase({ amountPaise: advanceUsedPaise, mode: 'advance' }),
  ].filter((phrase) => typeof phrase === 'string');
}

export function getInvoiceLineLabel({ kind, name }: Pick<InvoiceLine, 'kind' | 'name'>): string {
  if (kind === 'locker') return t('fees:line.locker', { name }).trim();
  return name || t(`fees:line.${kind}`);
}

export function getInvoiceStateLabel(state: InvoiceState): string {
  const isStatus = state === 'due' || state === 'partial' || state === 'paid';
  return isStatus ? t(`common:invoiceStatus.${state}`) : t(`fees:state.${state}`);
}

export function formatVoidReason(voidReason: string): string {
  const code = getVoidReasonCode(voidReason);
  return code ? t(`fees:voidReason.${code}`) : voidReason;
}
