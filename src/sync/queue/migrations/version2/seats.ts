import type { AreaMigrations } from '../migrationTypes';
import { createShiftIdMigration, replaceShiftId } from './shiftIds';

export const SEAT_MIGRATIONS: AreaMigrations = {
  inputs: {
    moveStudent: createShiftIdMigration('occupant', 'target'),
    exchangeSeats: createShiftIdMigration('first', 'second'),
  },
  rejections: { seatConflict: replaceShiftId<{ code: string }> },
};
