import type { AreaMigrations } from '../migrationTypes';

export const FINANCE_MIGRATIONS: AreaMigrations = {};
