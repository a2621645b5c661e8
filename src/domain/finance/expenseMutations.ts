import { z } from 'zod';

import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
  type ActivityDetails,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { expenseFieldsSchema, type ExpenseFields } from './records';

function getExpenseDetails(expense: ExpenseFields & { id: string }): ActivityDetails {
  const { id: recordId, amountPaise, category, mode } = expense;
  return { recordId, amountPaise, category, mode };
}

export const addExpense = defineMutation({
  permission: 'expenses',
  inputSchema: expenseFieldsSchema.extend({ id: idSchema }),
  async applyMutation(_recordReader, expense, { member, today, createdAtMs }) {
    if (expense.date > today) return rejectWith({ code: 'futureDate' });
    const change = createRecord('expenses', {
      ...expense,
      recordedBy: member.userId,
      recordedAtMs: createdAtMs,
    });
    return acceptChanges([change], getExpenseDetails(expense));
  },
});

export const editExpense = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({
    expenseId: idSchema,
    changes: createChangesSchema(expenseFieldsSchema),
  }),
  async applyMutation(recordReader, { expenseId, changes }, { today }) {
    if (changes.date !== undefined && changes.date > today)
      return rejectWith({ code: 'futureDate' });
    const expense = await recordReader.getRecord('expenses', expenseId);
    if (!expense) return rejectAsNotFound('expenses');
    return acceptChanges([updateRecord('expenses', expense, changes)], {
      ...getExpenseDetails({ ...expense, ...changes }),
      previousAmountPaise: expense.amountPaise,
    });
  },
});

export const deleteExpense = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({ expenseId: idSchema }),
  async applyMutation(recordReader, { expenseId }) {
    const expense = await recordReader.getRecord('expenses', expenseId);
    if (!expense) return rejectAsNotFound('expenses');
    return acceptChanges([deleteRecord('expenses', expenseId)], getExpenseDetails(expense));
  },
});
