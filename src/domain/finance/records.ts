import { z } from 'zod';

import { PAYMENT_MODES } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { dateSchema, noteSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { encodeIssue } from '../common/validationIssues';
import type { Attribution } from '../mutations/attribution';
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

/** An expense as the user saw it: the precondition of an edit or a deletion. */
export const expectedExpenseSchema = expenseFieldsSchema.omit({ note: true });

export type ExpectedExpense = z.infer<typeof expectedExpenseSchema>;

export function getExpectedExpense({
  date,
  category,
  amountPaise,
  mode,
}: ExpenseFields): ExpectedExpense {
  return { date, category, amountPaise, mode };
}

export interface Expense extends BaseRecord, ExpenseFields {
  recordedBy: string;
  recordedAtMs: number;
  /** The last edit, which a conflict reports. */
  edited?: Attribution;
  /** The monthly bill and the month that this expense pays. */
  settledBill?: { billId: string; month: LocalDate };
}

/** A copy that Daily cash and closings show, under the id that the expense had. */
export interface DeletedExpense extends Expense {
  deleted: Attribution;
}
