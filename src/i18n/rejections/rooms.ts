import type { LibraryView } from '../../domain';
import type { RoomRejection } from '../../domain/rooms';
import { getSeatLabel } from '../names';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

function getRoomName(view: LibraryView | null, roomId: string): string {
  return view?.getRecord('rooms', roomId)?.name ?? t('rooms:unknownRoom');
}

export const ROOM_DESCRIBERS: RejectionDescribers<RoomRejection> = {
  roomChanged: ({ lastChange }, context) =>
    t('rooms:rejection.changed', formatAttribution(lastChange, context)),
  seatInOtherRoom: ({ seatId, roomId }, { view }) =>
    t('rooms:rejection.seatInOtherRoom', {
      seat: getSeatLabel(view, seatId),
      room: getRoomName(view, roomId),
    }),
  duplicateRoomName: () => t('rooms:rejection.duplicateName'),
};
