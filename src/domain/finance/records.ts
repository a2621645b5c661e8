import { z } from 'zod';

import { PAYMENT_MODES } from '../billing/records';
import { dateSchema, noteSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { encodeIssue } from '../common/validationIssues';
import type { BaseRecord } from '../records';

export const EXPENSE_CATEGORIES = [
  'rent',
  'electricity',
  'internet',
  'salary',
  'maintenance',
  'supplies',
  'other',
] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseFieldsSchema = z.strictObject({
  date: dateSchema,
  category: z.enum(EXPENSE_CATEGORIES, encodeIssue('categoryRequired')),
  amountPaise: positiveAmountPaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  note: noteSchema,
});

export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export interface Expense extends BaseRecord, ExpenseFields {
  recordedBy: string;
  recordedAtMs: number;
}
