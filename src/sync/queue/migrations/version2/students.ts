import type { AreaMigrations } from '../migrationTypes';

export const STUDENT_MIGRATIONS: AreaMigrations = {};
