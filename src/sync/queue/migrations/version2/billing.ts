import type { AreaMigrations } from '../migrationTypes';

export const BILLING_MIGRATIONS: AreaMigrations = {};
