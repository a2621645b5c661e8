import type { MonthlyBillRejection } from '../../domain/monthlyBills';
import { formatMonthName } from '../dateFormat';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

export const MONTHLY_BILL_DESCRIBERS: RejectionDescribers<MonthlyBillRejection> = {
  billSettled: ({ month, isSkipped, settled }, context) =>
    t(isSkipped ? 'monthlyBills:rejection.skipped' : 'monthlyBills:rejection.recorded', {
      ...formatAttribution(settled, context),
      month: formatMonthName(month),
    }),
  billChanged: () => t('monthlyBills:rejection.changed'),
};
