import type { MessageRejection } from '../../domain';
import { getStaffName } from '../names';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const MESSAGE_DESCRIBERS: RejectionDescribers<MessageRejection> = {
  templateChanged: ({ userId }, { view }) =>
    view && userId
      ? t('templates:rejection.changedBy', { name: getStaffName(view.library, userId) })
      : t('templates:rejection.changed'),
};
