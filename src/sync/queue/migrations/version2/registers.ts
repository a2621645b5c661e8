import type { AreaMigrations } from '../migrationTypes';
import { createShiftIdMigration } from './shiftIds';

export const REGISTER_MIGRATIONS: AreaMigrations = {
  inputs: { importStudent: createShiftIdMigration('membership') },
};
