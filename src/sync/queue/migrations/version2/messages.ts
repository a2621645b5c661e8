import type { AreaMigrations } from '../migrationTypes';

export const MESSAGE_MIGRATIONS: AreaMigrations = {};
