import type { z } from 'zod';

import {
  expenseFieldsSchema,
  formatAmountText,
  formatRupees,
  getEarlierDate,
  positiveAmountTextSchema,
  type ExpenseFields,
  type LocalDate,
} from '../../domain';
import { t } from '../../i18n';
import type { QueueEntry } from '../../sync';

export const expenseFormSchema = expenseFieldsSchema.extend({
  amountPaise: positiveAmountTextSchema,
});

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;

export function findAddedExpense(entry?: QueueEntry) {
  const isAddition = entry?.type === 'addExpense' || entry?.type === 'recordMonthlyBill';
  return isAddition ? entry.input : undefined;
}

/** What was typed in the corrected `entry` takes precedence over the stored `expense`. */
export function getExpenseFormDefaults(
  today: LocalDate,
  expense?: ExpenseFields,
  entry?: QueueEntry,
): Partial<ExpenseFormValues> {
  const fields: Partial<ExpenseFields> = {
    ...expense,
    ...findAddedExpense(entry),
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

/** The values of a sentence that names an expense. */
export function formatExpenseValues({ category, amountPaise }: ExpenseFields) {
  return { category: t(`common:expenseCategory.${category}`), amount: formatRupees(amountPaise) };
}
