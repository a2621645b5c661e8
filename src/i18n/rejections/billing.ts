import { formatRupees, LIMITS, type BillingRejection, type InvoiceChange } from '../../domain';
import { formatDate } from '../dateFormat';
import { t } from '../translate';
import { formatAttribution, type RejectionContext, type RejectionDescribers } from './describers';

/** Follows `message` with the sentence that names `change`. */
function appendChange(
  message: string,
  change: InvoiceChange | undefined,
  context: RejectionContext,
) {
  if (!change) return message;
  return `${message} ${t(`fees:change.${change.action}`, formatAttribution(change, context))}`;
}

export const BILLING_DESCRIBERS: RejectionDescribers<BillingRejection> = {
  discountAboveAmount: () => t('fees:rejection.discountAboveAmount'),
  paymentShared: () => t('fees:rejection.paymentShared'),
  refundedPaymentMissing: () => t('fees:rejection.refundedPaymentMissing'),
  alreadyVoided: ({ voided }, context) =>
    appendChange(
      t('fees:rejection.alreadyVoided'),
      voided && { ...voided, action: 'void' },
      context,
    ),
  voidBelowRefunds: ({ refunded }, context) =>
    appendChange(
      t('fees:rejection.voidBelowRefunds'),
      refunded && { ...refunded, action: 'refund' },
      context,
    ),
  amountAboveLimit: () =>
    t('fees:rejection.amountAboveLimit', { amount: formatRupees(LIMITS.amountPaise) }),
  paymentAboveDue: ({ duePaise, change }, context) => {
    const message =
      duePaise === 0
        ? t('fees:rejection.nothingDue')
        : t('fees:rejection.paymentAboveDue', { amount: formatRupees(duePaise) });
    return appendChange(message, change, context);
  },
  dueChanged: ({ duePaise, change }, context) =>
    appendChange(
      t('fees:rejection.dueChanged', { amount: formatRupees(duePaise) }),
      change,
      context,
    ),
  invoiceChanged: ({ totalPaise, paidPaise, change }, context) => {
    const amounts = { total: formatRupees(totalPaise), paid: formatRupees(paidPaise) };
    return appendChange(t('fees:rejection.invoiceChanged', amounts), change, context);
  },
  invoiceCancelled: ({ change }, context) =>
    appendChange(t('fees:rejection.invoiceCancelled'), change, context),
  invoiceHasPayments: ({ paidPaise, change }, context) =>
    appendChange(
      t('fees:rejection.invoiceHasPayments', { amount: formatRupees(paidPaise) }),
      change,
      context,
    ),
  heldMoneyChanged: ({ balances, changed }, context) => {
    const message = t('fees:rejection.heldMoneyChanged', {
      deposit: formatRupees(balances.deposit),
      advance: formatRupees(balances.advance),
    });
    if (!changed) return message;
    return `${message} ${t('fees:rejection.heldMoneyChangedBy', formatAttribution(changed, context))}`;
  },
  heldMoneyUsedEarly: ({ kind, date }, { today }) =>
    t(`fees:rejection.usedEarly.${kind}`, { date: formatDate(date, today) }),
  paymentDateTooEarly: ({ earliestDate }, { today }) =>
    t('fees:rejection.paymentDateTooEarly', { date: formatDate(earliestDate, today) }),
  refundAbovePaid: ({ paidPaise }) =>
    t('fees:rejection.refundAbovePaid', { amount: formatRupees(paidPaise) }),
  refundBeforePayment: ({ paidOn }, { today }) =>
    t('fees:rejection.refundBeforePayment', { date: formatDate(paidOn, today) }),
};
