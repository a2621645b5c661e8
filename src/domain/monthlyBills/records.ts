import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { createCountSchema, dateSchema, nameSchema } from '../common/fieldSchemas';
import { encodeIssue } from '../common/validationIssues';
import { expenseFieldsSchema } from '../finance/records';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';

/** A month is the date of its first day. */
export const billMonthSchema = dateSchema.refine(
  (date) => date.endsWith('-01'),
  encodeIssue('dateOutOfRange'),
);

export const monthlyBillFieldsSchema = expenseFieldsSchema
  .pick({ category: true, amountPaise: true, mode: true })
  .extend({
    name: nameSchema,
    /** A shorter month uses its last day. */
    dueDay: createCountSchema(1, 31),
  });

export type MonthlyBillFields = z.infer<typeof monthlyBillFieldsSchema>;

export interface BillSettlement extends Attribution {
  /** `null` for a skipped month. */
  expenseId: string | null;
}

export interface MonthlyBill extends BaseRecord, MonthlyBillFields {
  firstMonth: LocalDate;
  /** A month that is absent is still to be recorded. */
  settlementsByMonth: Record<LocalDate, BillSettlement>;
}

export function omitSettlement({ settlementsByMonth }: MonthlyBill, month: LocalDate) {
  const entries = Object.entries(settlementsByMonth).filter(([other]) => other !== month);
  return { settlementsByMonth: Object.fromEntries(entries) };
}
