import type { REVIEW_MUTATIONS } from '../../domain/review';
import { t } from '../../i18n';
import type { Correction, Presenters } from '../syncStatus/presenterTypes';

export function createReviewLink(): Correction {
  return { label: t('review:open'), href: '/review' };
}

export const REVIEW_PRESENTERS: Presenters<typeof REVIEW_MUTATIONS> = {
  setReviewed: {
    icon: 'setup',
    describeEntry: ({ reviewItemIds, isReviewed }) => ({
      title: t(isReviewed ? 'review:entry.tick' : 'review:entry.untick', {
        count: reviewItemIds.length,
      }),
    }),
    getActivityTitle: ({ details }) => t('review:activity', { count: details.recordCount ?? 1 }),
    findCorrection: createReviewLink,
  },
};
