import type { Attribution, PaymentMode } from '../billing/records';
import type { LocalDate } from '../common/dates';

export type FinanceRejection = {
  code: 'expenseChanged';
  amountPaise: number;
  mode: PaymentMode;
  date: LocalDate;
  edited?: Attribution;
};
