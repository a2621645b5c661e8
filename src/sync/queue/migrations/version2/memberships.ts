import type { AreaMigrations } from '../migrationTypes';

export const MEMBERSHIP_MIGRATIONS: AreaMigrations = {};
