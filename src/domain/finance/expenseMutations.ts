import { z } from 'zod';

import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { omitSettlement } from '../monthlyBills/records';
import type { ActivityDetails } from '../mutations/activityDetails';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import {
  expectedExpenseSchema,
  expenseFieldsSchema,
  type ExpectedExpense,
  type Expense,
  type ExpenseFields,
} from './records';

function getExpenseDetails(expense: ExpenseFields & { id: string }): ActivityDetails {
  const { id: recordId, amountPaise, category, mode } = expense;
  return { recordId, amountPaise, category, mode };
}

function rejectAsExpenseChanged({ amountPaise, mode, date, edited }: Expense): Rejected {
  return rejectWith({ code: 'expenseChanged', amountPaise, mode, date, ...(edited && { edited }) });
}

/** An edit leaves the other fields alone, so it conflicts only over those that it changes. */
function pickEditedFields(
  expectedExpense: Partial<ExpectedExpense> = {},
  changes: Partial<ExpenseFields>,
): Partial<ExpenseFields> {
  return Object.fromEntries(Object.entries(expectedExpense).filter(([name]) => name in changes));
}

async function reopenBillMonth(recordReader: RecordReader, { settledBill }: Expense) {
  const bill = settledBill && (await recordReader.getRecord('monthlyBills', settledBill.billId));
  return bill ? [updateRecord('monthlyBills', bill, omitSettlement(bill, settledBill.month))] : [];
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
    expectedExpense: expectedExpenseSchema.optional(),
    changes: createChangesSchema(expenseFieldsSchema),
  }),
  async applyMutation(recordReader, { expenseId, expectedExpense, changes }, mutationContext) {
    if (changes.date !== undefined && changes.date > mutationContext.today)
      return rejectWith({ code: 'futureDate' });
    const expense = await recordReader.getRecord('expenses', expenseId);
    if (!expense) return rejectAsNotFound('expenses');
    const expectedFields = pickEditedFields(expectedExpense, changes);
    if (findOverwrittenField(expense, expectedFields, changes))
      return rejectAsExpenseChanged(expense);
    const edited = getAttribution(mutationContext);
    return acceptChanges([updateRecord('expenses', expense, { ...changes, edited })], {
      ...getExpenseDetails({ ...expense, ...changes }),
      previousAmountPaise: expense.amountPaise,
    });
  },
});

export const deleteExpense = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({
    expenseId: idSchema,
    expectedExpense: expectedExpenseSchema.optional(),
  }),
  async applyMutation(recordReader, { expenseId, expectedExpense }, mutationContext) {
    const expense = await recordReader.getRecord('expenses', expenseId);
    if (!expense) return rejectAsNotFound('expenses');
    if (findOverwrittenField(expense, expectedExpense)) return rejectAsExpenseChanged(expense);
    const changes = [
      deleteRecord('expenses', expenseId),
      // A queue whose answers were lost is replayed over a view that already has this copy.
      updateRecord('deletedExpenses', { ...expense, deleted: getAttribution(mutationContext) }),
      ...(await reopenBillMonth(recordReader, expense)),
    ];
    return acceptChanges(changes, getExpenseDetails(expense));
  },
});
