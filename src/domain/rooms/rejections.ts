import type { Attribution } from '../billing/records';

export type RoomRejection =
  | { code: 'roomChanged'; roomId: string; lastChange: Attribution }
  | { code: 'seatInOtherRoom'; seatId: string; roomId: string }
  | { code: 'duplicateRoomName' };
