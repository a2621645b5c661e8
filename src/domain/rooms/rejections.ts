import type { Attribution } from '../mutations/attribution';

export type RoomRejection =
  | { code: 'roomChanged'; roomId: string; lastChange: Attribution }
  | { code: 'seatInOtherRoom'; seatId: string; roomId: string }
  | { code: 'duplicateRoomName' };
