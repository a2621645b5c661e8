import type { AreaMigrations } from '../migrationTypes';
import { createShiftIdMigration } from './shiftIds';

export const MEMBERSHIP_MIGRATIONS: AreaMigrations = {
  inputs: {
    admitStudent: createShiftIdMigration('membership'),
    renewMembership: createShiftIdMigration('membership'),
    rejoinStudent: createShiftIdMigration('membership'),
    resumeMembership: createShiftIdMigration('membership'),
    editMembership: createShiftIdMigration('changes'),
  },
};
