import type { REVIEW_MUTATIONS } from '../../domain/review';
import { t } from '../../i18n';
import type { Correction, Presenters } from '../syncStatus/presenterTypes';
import { REVIEW_ITEMS_SHEET } from './exportSheets';

export function createReviewLink(): Correction {
  return { label: t('review:open'), href: '/review' };
}

const REVIEW_PRESENTERS: Presenters<typeof REVIEW_MUTATIONS> = {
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

export const REVIEW_PRESENTATION = {
  presenters: REVIEW_PRESENTERS,
  exportSheets: [REVIEW_ITEMS_SHEET],
};
