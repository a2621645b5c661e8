import type { Attribution } from '../billing/records';
import type { LocalDate } from '../common/dates';

export type MonthlyBillRejection =
  | { code: 'billSettled'; month: LocalDate; isSkipped: boolean; settled: Attribution }
  | { code: 'billChanged' };
