import type { MembershipRejection } from '../../domain';
import { formatPeriod } from '../dateFormat';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const MEMBERSHIP_DESCRIBERS: RejectionDescribers<MembershipRejection> = {
  invalidPeriod: () => t('enrolment:rejection.invalidPeriod'),
  membershipReleased: () => t('enrolment:rejection.membershipReleased'),
  noPaidDays: () => t('enrolment:rejection.noPaidDays'),
  planShiftMismatch: () => t('enrolment:rejection.planShiftMismatch'),
  priceMismatch: () => t('enrolment:rejection.priceMismatch'),
  membershipOverlap: (period, { today }) =>
    t('enrolment:rejection.membershipOverlap', { period: formatPeriod(period, today) }),
};
