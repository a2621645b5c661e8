import { formatRupees, LIMITS, type BillingRejection } from '../../domain';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const BILLING_DESCRIBERS: RejectionDescribers<BillingRejection> = {
  discountAboveAmount: () => t('fees:rejection.discountAboveAmount'),
  alreadyVoided: () => t('fees:rejection.alreadyVoided'),
  voidBelowRefunds: () => t('fees:rejection.voidBelowRefunds'),
  amountAboveLimit: () =>
    t('fees:rejection.amountAboveLimit', { amount: formatRupees(LIMITS.amountPaise) }),
  paymentAboveDue: ({ duePaise }) =>
    duePaise === 0
      ? t('fees:rejection.nothingDue')
      : t('fees:rejection.paymentAboveDue', { amount: formatRupees(duePaise) }),
  dueChanged: ({ duePaise }) => t('fees:rejection.dueChanged', { amount: formatRupees(duePaise) }),
  refundAbovePaid: ({ paidPaise }) =>
    t('fees:rejection.refundAbovePaid', { amount: formatRupees(paidPaise) }),
};
