import type { LocalDate } from '../common/dates';
import type { Attribution } from '../mutations/attribution';

export type MonthlyBillRejection =
  | { code: 'billSettled'; month: LocalDate; isSkipped: boolean; settled: Attribution }
  | { code: 'billChanged' };
