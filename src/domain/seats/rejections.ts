import type { Attribution } from '../billing/records';
import type { Period } from '../common/dates';

/** The membership that holds a seat, and the dates on which it holds it. */
export interface SeatConflict extends Period {
  seatId: string;
  studentId: string;
  shiftId: string | null;
}

export type SeatRejection =
  | ({ code: 'seatConflict' } & SeatConflict)
  | { code: 'seatInactive'; seatId: string }
  | { code: 'seatInUse'; seatId: string }
  | { code: 'seatOccupied'; seatId: string; studentId: string }
  | { code: 'duplicateSeatLabel'; label: string }
  | { code: 'dearerShiftMove'; studentId: string; shiftId: string | null }
  | { code: 'studentMoved'; studentId: string; lastChange?: Attribution };
