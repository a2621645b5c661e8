import type { AreaMigrations } from '../migrationTypes';

export const PLAN_MIGRATIONS: AreaMigrations = {};
