import { formatRupees, sumAmounts } from '../../domain';
import type { REJECTED_PAYMENT_MUTATIONS } from '../../domain/rejectedPayments';
import { t } from '../../i18n';
import { createReviewLink } from '../review/presenters';
import type { Presenters } from '../syncStatus/presenterTypes';
import { REJECTED_PAYMENTS_SHEET } from './exportSheets';

const REJECTED_PAYMENT_PRESENTERS: Presenters<typeof REJECTED_PAYMENT_MUTATIONS> = {
  recordRejectedPayment: {
    icon: 'fee',
    describeEntry: ({ allocations, depositPaise = 0, advancePaise = 0 }, { name }) => ({
      title: t('rejectedPayments:recordRejectedPayment.entry', {
        amount: formatRupees(sumAmounts(allocations) + depositPaise + advancePaise),
        name,
      }),
    }),
    getActivityTitle: ({ name }) => t('rejectedPayments:recordRejectedPayment.activity', { name }),
    findCorrection: createReviewLink,
  },
  recordRejectedRefund: {
    icon: 'fee',
    describeEntry: ({ unrecordedPaise }, { name }) => ({
      title: t('rejectedPayments:recordRejectedRefund.entry', {
        amount: formatRupees(unrecordedPaise),
        name,
      }),
    }),
    getActivityTitle: ({ name }) => t('rejectedPayments:recordRejectedRefund.activity', { name }),
    findCorrection: createReviewLink,
  },
  recordRejectedExpense: {
    icon: 'expense',
    describeEntry: ({ unrecordedPaise }) => ({
      title: t('rejectedPayments:recordRejectedExpense.entry', {
        amount: formatRupees(unrecordedPaise),
      }),
    }),
    getActivityTitle: () => t('rejectedPayments:recordRejectedExpense.activity'),
    findCorrection: createReviewLink,
  },
  resolveRejectedPayment: {
    icon: 'fee',
    describeEntry: ({ unrecordedPaise, outcome }) => ({
      title: t('rejectedPayments:resolveRejectedPayment.entry', {
        amount: formatRupees(unrecordedPaise),
      }),
      details: [t(`rejectedPayments:outcome.${outcome}`)],
    }),
    getActivityTitle: () => t('rejectedPayments:resolveRejectedPayment.activity'),
    listActivityDetails: ({ details: { amountPaise, outcome } }) => [
      amountPaise && formatRupees(amountPaise),
      outcome && t(`rejectedPayments:outcome.${outcome}`),
    ],
    // Only the owner can open the list.
    findCorrection: (_input, { member }) => (member.role === 'owner' ? createReviewLink() : null),
  },
  reopenRejectedPayment: {
    icon: 'fee',
    describeEntry: ({ unrecordedPaise }) => ({
      title: t('rejectedPayments:reopenRejectedPayment.entry', {
        amount: formatRupees(unrecordedPaise),
      }),
    }),
    getActivityTitle: () => t('rejectedPayments:reopenRejectedPayment.activity'),
    findCorrection: createReviewLink,
  },
};

export const REJECTED_PAYMENT_PRESENTATION = {
  presenters: REJECTED_PAYMENT_PRESENTERS,
  exportSheets: [REJECTED_PAYMENTS_SHEET],
};
