import { LIMITS } from '../../domain';
import type { PauseRejection } from '../../domain/pauses';
import { formatPeriod } from '../dateFormat';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const PAUSE_DESCRIBERS: RejectionDescribers<PauseRejection> = {
  invalidPause: () => t('pauses:rejection.invalid', { limit: LIMITS.pauseDays }),
  pauseOutsideMembership: () => t('pauses:rejection.outsideMembership'),
  pauseBackdated: () => t('pauses:rejection.backdated'),
  differenceAboveFee: () => t('pauses:rejection.differenceAboveFee'),
  pauseEnded: () => t('pauses:rejection.ended'),
  pauseOverlap: (period, { today }) =>
    t('pauses:rejection.overlap', { period: formatPeriod(period, today) }),
  pauseOutsidePeriod: (period, { today }) =>
    t('pauses:rejection.outsidePeriod', { period: formatPeriod(period, today) }),
};
