import type { MembershipChange, MembershipRejection, Period } from '../../domain';
import { formatRupees } from '../../domain';
import { formatDate, formatPeriod } from '../dateFormat';
import { t } from '../translate';
import { formatAttribution, type RejectionContext, type RejectionDescribers } from './describers';

function appendChange(
  message: string,
  change: (MembershipChange & Period) | undefined,
  context: RejectionContext,
): string {
  if (!change) return message;
  const period = formatPeriod(change, context.today);
  const values = { ...formatAttribution(change, context), period };
  return `${message} ${t(`enrolment:change.${change.action}`, values)}`;
}

export const MEMBERSHIP_DESCRIBERS: RejectionDescribers<MembershipRejection> = {
  invalidPeriod: () => t('enrolment:rejection.invalidPeriod'),
  membershipChanged: ({ change }, context) =>
    appendChange(t('enrolment:rejection.membershipChanged'), change, context),
  membershipReleased: ({ change }, context) => {
    const message =
      change?.action === 'cancellation'
        ? t('enrolment:rejection.membershipCancelled')
        : t('enrolment:rejection.membershipReleased');
    return appendChange(message, change, context);
  },
  noPaidDays: () => t('enrolment:rejection.noPaidDays'),
  agreedPriceChanged: ({ pricePaise }) =>
    pricePaise === null
      ? t('enrolment:rejection.agreedPriceEnded')
      : t('enrolment:rejection.agreedPriceChanged', { amount: formatRupees(pricePaise) }),
  planSeatMismatch: () => t('enrolment:rejection.planSeatMismatch'),
  planShiftMismatch: () => t('enrolment:rejection.planShiftMismatch'),
  priceAboveInvoice: () => t('enrolment:rejection.priceAboveInvoice'),
  periodAboveInvoice: ({ latestEndDate }, { today }) =>
    t('enrolment:rejection.periodAboveInvoice', { date: formatDate(latestEndDate, today) }),
  priceMismatch: () => t('enrolment:rejection.priceMismatch'),
  membershipOverlap: (period, { today }) =>
    t('enrolment:rejection.membershipOverlap', { period: formatPeriod(period, today) }),
};
