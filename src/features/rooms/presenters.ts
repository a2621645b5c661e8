import { listRoomSeatIds, type ROOM_MUTATIONS } from '../../domain/rooms';
import { t } from '../../i18n';
import { createSeatsLink } from '../seats/presenters';
import type { Presenters } from '../syncStatus/presenterTypes';
import { ROOMS_SHEET } from './exportSheets';

const ROOM_PRESENTERS: Presenters<typeof ROOM_MUTATIONS> = {
  saveRoom: {
    icon: 'seat',
    describeEntry: ({ fields }) => ({
      title: t('rooms:save.entry'),
      details: [fields.name, t('common:seatCount', { count: listRoomSeatIds(fields).length })],
    }),
    getActivityTitle: () => t('rooms:save.activity'),
    listActivityDetails: ({ view, details: { recordId, recordCount } }) => [
      view.getRecord('rooms', recordId)?.name,
      recordCount && t('common:seatCount', { count: recordCount }),
    ],
    findCorrection: createSeatsLink,
  },
  deleteRoom: {
    icon: 'seat',
    describeEntry: ({ roomId }, { view }) => ({
      title: t('rooms:delete.confirm'),
      details: [view?.getRecord('rooms', roomId)?.name],
    }),
    getActivityTitle: () => t('rooms:delete.activity'),
    findCorrection: createSeatsLink,
  },
};

export const ROOM_PRESENTATION = { presenters: ROOM_PRESENTERS, exportSheets: [ROOMS_SHEET] };
