import type { z } from 'zod';

import {
  EXPENSE_CATEGORY_LABELS,
  expenseFieldsSchema,
  formatAmountText,
  formatRupees,
  getEarlierDate,
  positiveAmountTextSchema,
  type Expense,
  type ExpenseFields,
  type LocalDate,
} from '../../domain';
import type { QueueEntry } from '../../sync';

export const expenseFormSchema = expenseFieldsSchema.extend({
  amountPaise: positiveAmountTextSchema,
});

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;

/** What was typed in the corrected `entry` takes precedence over the stored `expense`. */
export function getExpenseFormDefaults(
  today: LocalDate,
  expense?: Expense,
  entry?: QueueEntry,
): Partial<ExpenseFormValues> {
  const fields: Partial<ExpenseFields> = {
    ...expense,
    ...(entry?.type === 'addExpense' && entry.input),
    ...(entry?.type === 'editExpense' && entry.input.changes),
  };
  const { amountPaise, category, mode = 'cash', date = today, note = '' } = fields;
  const amountText = amountPaise === undefined ? '' : formatAmountText(amountPaise);
  // An entry from a phone whose clock was ahead has a date that cannot be saved.
  return {
    amountPaise: amountText,
    category,
    mode,
    date: entry ? getEarlierDate(date, today) : date,
    note,
  };
}

/** Rent expense of ₹30,000 */
export function describeExpense({ category, amountPaise }: ExpenseFields): string {
  return `${EXPENSE_CATEGORY_LABELS[category]} expense of ${formatRupees(amountPaise)}`;
}
