import type { FinanceRejection } from '../../domain';
import { formatDate } from '../dateFormat';
import { formatPaymentPhrase } from '../feeText';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

export const FINANCE_DESCRIBERS: RejectionDescribers<FinanceRejection> = {
  expenseChanged(rejection, context) {
    const message = t('expenses:rejection.expenseChanged', {
      payment: formatPaymentPhrase(rejection),
      date: formatDate(rejection.date, context.today),
    });
    if (!rejection.edited) return message;
    return `${message} ${t('expenses:rejection.editedBy', formatAttribution(rejection.edited, context))}`;
  },
};
