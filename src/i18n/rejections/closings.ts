import type { ClosingRejection } from '../../domain/closings';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

export const CLOSING_DESCRIBERS: RejectionDescribers<ClosingRejection> = {
  closingOutdated: () => t('closings:rejection.outdated'),
  entryClosed: ({ closed }, context) =>
    t('closings:rejection.entryClosed', formatAttribution(closed, context)),
  handoverChanged: () => t('closings:rejection.handoverChanged'),
};
