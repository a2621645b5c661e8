import type { AreaMigrations } from '../migrationTypes';
import { BILLING_MIGRATIONS } from './billing';
import { FINANCE_MIGRATIONS } from './finance';
import { LIBRARY_MIGRATIONS } from './library';
import { MEMBERSHIP_MIGRATIONS } from './memberships';
import { MESSAGE_MIGRATIONS } from './messages';
import { PLAN_MIGRATIONS } from './plans';
import { REGISTER_MIGRATIONS } from './registers';
import { SEAT_MIGRATIONS } from './seats';
import { STUDENT_MIGRATIONS } from './students';

export const VERSION_2_MIGRATIONS: readonly AreaMigrations[] = [
  BILLING_MIGRATIONS,
  FINANCE_MIGRATIONS,
  LIBRARY_MIGRATIONS,
  MEMBERSHIP_MIGRATIONS,
  MESSAGE_MIGRATIONS,
  PLAN_MIGRATIONS,
  REGISTER_MIGRATIONS,
  SEAT_MIGRATIONS,
  STUDENT_MIGRATIONS,
];
