import type { Period } from '../common/dates';
import type { Attribution } from '../mutations/attribution';

/** The membership that holds a seat, and the dates on which it holds it. */
export interface SeatConflict extends Period {
  seatId: string;
  studentId: string;
  shiftIds: string[];
}

export type SeatRejection =
  | ({ code: 'seatConflict' } & SeatConflict)
  | { code: 'seatInactive'; seatId: string }
  | { code: 'seatInUse'; seatId: string }
  | { code: 'seatOccupied'; seatId: string; studentId: string }
  | { code: 'duplicateSeatLabel'; label: string }
  | { code: 'higherPricedShiftMove'; studentId: string; shiftIds: string[] }
  | { code: 'studentMoved'; studentId: string; lastChange?: Attribution };
