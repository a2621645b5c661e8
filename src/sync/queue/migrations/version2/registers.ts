import type { AreaMigrations } from '../migrationTypes';

export const REGISTER_MIGRATIONS: AreaMigrations = {};
