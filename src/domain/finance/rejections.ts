import type { PaymentMode } from '../billing/records';
import type { LocalDate } from '../common/dates';
import type { Attribution } from '../mutations/attribution';

export type FinanceRejection = {
  code: 'expenseChanged';
  amountPaise: number;
  mode: PaymentMode;
  date: LocalDate;
  edited?: Attribution;
};
