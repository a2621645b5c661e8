import type { RejectedPaymentRejection } from '../../domain/rejectedPayments';
import { getStaffName } from '../names';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const REJECTED_PAYMENT_DESCRIBERS: RejectionDescribers<RejectedPaymentRejection> = {
  rejectedPaymentChanged: ({ resolvedBy }, { view }) =>
    resolvedBy && view
      ? t('rejectedPayments:rejection.resolved', {
          staffName: getStaffName(view.library, resolvedBy),
        })
      : t('rejectedPayments:rejection.changed'),
};
