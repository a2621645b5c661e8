import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { addExpense } from '../finance/expenseMutations';
import { expenseFieldsSchema } from '../finance/records';
import type { ActivityDetails } from '../mutations/activityDetails';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import {
  billMonthSchema,
  monthlyBillFieldsSchema,
  omitSettlement,
  type MonthlyBill,
  type MonthlyBillFields,
} from './records';

const billMonthShape = { billId: idSchema, month: billMonthSchema };

function getBillDetails(bill: MonthlyBillFields & { id: string }): ActivityDetails {
  return { recordId: bill.id, amountPaise: bill.amountPaise, category: bill.category };
}

export function checkUnsettled(
  bill: MonthlyBill,
  month: LocalDate,
  today: LocalDate,
): Rejected | null {
  if (month > today) return rejectWith({ code: 'futureDate' });
  if (month < bill.firstMonth) return rejectWith({ code: 'billChanged' });
  const settlement = bill.settlementsByMonth[month];
  if (!settlement) return null;
  const { expenseId, ...settled } = settlement;
  return rejectWith({ code: 'billSettled', month, isSkipped: expenseId === null, settled });
}

export function settleMonth(
  bill: MonthlyBill,
  { month, expenseId }: { month: LocalDate; expenseId: string | null },
  mutationContext: MutationContext,
) {
  const settlement = { expenseId, ...getAttribution(mutationContext) };
  const settlementsByMonth = { ...bill.settlementsByMonth, [month]: settlement };
  return updateRecord('monthlyBills', bill, { settlementsByMonth });
}

const addMonthlyBill = defineMutation({
  permission: 'expenses',
  inputSchema: monthlyBillFieldsSchema.extend({ id: idSchema, firstMonth: billMonthSchema }),
  async applyMutation(recordReader, bill) {
    const bills = await recordReader.listAll('monthlyBills');
    if (bills.length >= LIMITS.monthlyBillCount) {
      return rejectWith({ code: 'limitReached', limitName: 'monthlyBillCount' });
    }
    const change = createRecord('monthlyBills', { ...bill, settlementsByMonth: {} });
    return acceptChanges([change], getBillDetails(bill));
  },
});

const editMonthlyBill = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({
    billId: idSchema,
    /** The previous values of the fields in `changes`. */
    expectedFields: createChangesSchema(monthlyBillFieldsSchema),
    changes: createChangesSchema(monthlyBillFieldsSchema),
  }),
  async applyMutation(recordReader, { billId, expectedFields, changes }) {
    const bill = await recordReader.getRecord('monthlyBills', billId);
    if (!bill) return rejectAsNotFound('monthlyBills');
    if (findOverwrittenField(bill, expectedFields, changes)) {
      return rejectWith({ code: 'billChanged' });
    }
    const details = getBillDetails({ ...bill, ...changes });
    return acceptChanges([updateRecord('monthlyBills', bill, changes)], details);
  },
});

/** The bill's recorded expenses stay. */
const deleteMonthlyBill = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({
    billId: idSchema,
    expectedFields: monthlyBillFieldsSchema.pick({ amountPaise: true }),
  }),
  async applyMutation(recordReader, { billId, expectedFields }) {
    const bill = await recordReader.getRecord('monthlyBills', billId);
    if (!bill) return rejectAsNotFound('monthlyBills');
    if (findOverwrittenField(bill, expectedFields)) return rejectWith({ code: 'billChanged' });
    return acceptChanges([deleteRecord('monthlyBills', billId)], getBillDetails(bill));
  },
});

/** Adds the expense of one month. Deleting that expense makes the month due again. */
const recordMonthlyBill = defineMutation({
  permission: 'expenses',
  inputSchema: expenseFieldsSchema.extend({ id: idSchema, ...billMonthShape }),
  async applyMutation(recordReader, { billId, month, ...fields }, mutationContext) {
    const bill = await recordReader.getRecord('monthlyBills', billId);
    if (!bill) return rejectAsNotFound('monthlyBills');
    const rejected = checkUnsettled(bill, month, mutationContext.today);
    if (rejected) return rejected;
    const expense = { ...fields, settledBill: { billId, month } };
    const added = await addExpense.applyMutation(recordReader, expense, mutationContext);
    if (!added.isAccepted) return added;
    const billChange = settleMonth(bill, { month, expenseId: fields.id }, mutationContext);
    return acceptChanges([...added.changes, billChange], added.details);
  },
});

/** Marks a month that needs no expense, or with `isSkipped: false` makes it due again. */
const skipMonthlyBill = defineMutation({
  permission: 'expenses',
  inputSchema: z.strictObject({ ...billMonthShape, isSkipped: z.boolean() }),
  async applyMutation(recordReader, { billId, month, isSkipped }, mutationContext) {
    const bill = await recordReader.getRecord('monthlyBills', billId);
    if (!bill) return rejectAsNotFound('monthlyBills');
    const wasSkipped = bill.settlementsByMonth[month]?.expenseId === null;
    const rejected = wasSkipped ? null : checkUnsettled(bill, month, mutationContext.today);
    if (rejected) return rejected;
    const change = isSkipped
      ? settleMonth(bill, { month, expenseId: null }, mutationContext)
      : updateRecord('monthlyBills', bill, omitSettlement(bill, month));
    return acceptChanges([change], getBillDetails(bill));
  },
});

export const MONTHLY_BILL_MUTATIONS = {
  addMonthlyBill,
  editMonthlyBill,
  deleteMonthlyBill,
  recordMonthlyBill,
  skipMonthlyBill,
};
