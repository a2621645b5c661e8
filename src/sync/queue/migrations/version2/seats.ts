import type { AreaMigrations } from '../migrationTypes';

export const SEAT_MIGRATIONS: AreaMigrations = {};
