import type { AreaMigrations } from '../migrationTypes';

export const LIBRARY_MIGRATIONS: AreaMigrations = {};
