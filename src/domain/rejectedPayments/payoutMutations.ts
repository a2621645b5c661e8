import { z } from 'zod';

import { refundSchema } from '../billing/corrections/refunds';
import { refundPayment } from '../billing/payments/paymentMutations';
import { getPaymentGroupId } from '../billing/payments/payments';
import { expectedInvoiceSchema } from '../billing/records';
import { getEarlierDate } from '../common/dates';
import { idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { sumAmounts } from '../common/sums';
import { encodeIssue } from '../common/validationIssues';
import type { Expense } from '../finance/records';
import { heldSettlementSchema } from '../heldMoney/heldSettlement';
import { HELD_MONEY_MUTATIONS } from '../heldMoney/mutations';
import { checkUnsettled, settleMonth } from '../monthlyBills/mutations';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound } from '../mutations/rejections';
import { isTombstone, type RecordChange } from '../records';
import { addRecordedAmount } from './movedMoney';
import type { RejectedPayment } from './records';
import { isUnchanged, rejectAsChanged, targetSchema } from './target';

/** A bill's month is settled too, or it would stay due and be recorded a second time. */
async function createExpense(
  recordReader: RecordReader,
  { settledBill, ...expense }: Omit<Expense, 'sequenceNumber'>,
  mutationContext: MutationContext,
): Promise<MutationOutcome> {
  const bill = settledBill && (await recordReader.getRecord('monthlyBills', settledBill.billId));
  if (!bill) return acceptChanges([createRecord('expenses', expense)], {});
  const { month } = settledBill;
  const isSkipped = bill.settlementsByMonth[month]?.expenseId === null;
  const rejected = isSkipped ? null : checkUnsettled(bill, month, mutationContext.today);
  if (rejected) return rejected;
  const changes = [
    createRecord('expenses', { ...expense, settledBill }),
    settleMonth(bill, { month, expenseId: expense.id }, mutationContext),
  ];
  return acceptChanges(changes, {});
}

/** The rest of an expense that a correction lowered. A closing has counted both under `expenseId`. */
async function raiseExpense(recordReader: RecordReader, expenseId: string, addedPaise: number) {
  const expense = await recordReader.getRecord('expenses', expenseId);
  if (!expense) return rejectAsNotFound('expenses');
  const amountPaise = expense.amountPaise + addedPaise;
  return acceptChanges([updateRecord('expenses', expense, { amountPaise })], {});
}

/** Records a rejected expense under its own id, with its author, mode and date. */
export const recordRejectedExpense = defineMutation({
  permission: 'owner',
  inputSchema: targetSchema,
  async applyMutation(recordReader, { rejectedPaymentId, unrecordedPaise }, mutationContext) {
    const rejectedPayment = await recordReader.getRecord('rejectedPayments', rejectedPaymentId);
    if (!rejectedPayment?.expense) return rejectAsNotFound('rejectedPayments');
    if (!isUnchanged(rejectedPayment, unrecordedPaise)) return rejectAsChanged(rejectedPayment);
    const { id, amountPaise, mode, paidOn, recordedBy, recordedAtMs, expense } = rejectedPayment;
    const date = getEarlierDate(paidOn, mutationContext.today);
    const fields = { ...expense, id, amountPaise, mode, date, recordedBy, recordedAtMs };
    const outcome =
      rejectedPayment.recordedPaise === 0
        ? await createExpense(recordReader, fields, mutationContext)
        : await raiseExpense(recordReader, id, unrecordedPaise);
    if (!outcome.isAccepted) return outcome;
    const recordedFields = addRecordedAmount(rejectedPayment, unrecordedPaise, mutationContext);
    return acceptChanges(
      [...outcome.changes, updateRecord('rejectedPayments', rejectedPayment, recordedFields)],
      { rejectedPaymentId, amountPaise: unrecordedPaise, category: expense.category, mode },
    );
  },
});

/** Moves a new refund to its author's drawer, under the key that a closing has counted it with. */
function attributeRefund(change: RecordChange, rejectedPayment: RejectedPayment): RecordChange {
  if (change.collectionName !== 'payments' || isTombstone(change.record)) return change;
  const { recordedBy, recordedAtMs } = rejectedPayment;
  const origin = { groupId: getPaymentGroupId(change.record), recordedAtMs };
  return createRecord('payments', { ...change.record, recordedBy, origin });
}

/** Records the money that a rejected entry handed back, and nothing else of that entry. */
export const recordRejectedRefund = defineMutation({
  permission: 'owner',
  inputSchema: targetSchema.extend({
    studentId: idSchema,
    refunds: z
      .array(refundSchema.extend({ invoiceId: idSchema, expectedInvoice: expectedInvoiceSchema }))
      .max(LIMITS.invoicesPerMutation)
      .refine(
        (refunds) => new Set(refunds.map(({ invoiceId }) => invoiceId)).size === refunds.length,
        encodeIssue('listedTwice'),
      ),
    heldReturn: heldSettlementSchema.omit({ allocations: true, keptPaise: true }).optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { rejectedPaymentId, unrecordedPaise, studentId, refunds, heldReturn } = input;
    const rejectedPayment = await recordReader.getRecord('rejectedPayments', rejectedPaymentId);
    if (rejectedPayment?.kind !== 'refund') return rejectAsNotFound('rejectedPayments');
    const amountPaise = sumAmounts(refunds) + (heldReturn?.returnedPaise ?? 0);
    if (!isUnchanged(rejectedPayment, unrecordedPaise) || amountPaise !== unrecordedPaise) {
      return rejectAsChanged(rejectedPayment);
    }
    const outcomes = await Promise.all(
      refunds.map((refund) => refundPayment.applyMutation(recordReader, refund, mutationContext)),
    );
    if (heldReturn) {
      const settlement = { ...heldReturn, studentId, allocations: [], keptPaise: 0 };
      const { settleHeldMoney } = HELD_MONEY_MUTATIONS;
      outcomes.push(await settleHeldMoney.applyMutation(recordReader, settlement, mutationContext));
    }
    const recordedFields = addRecordedAmount(rejectedPayment, amountPaise, mutationContext);
    const changes: RecordChange[] = [
      updateRecord('rejectedPayments', rejectedPayment, recordedFields),
    ];
    for (const outcome of outcomes) {
      if (!outcome.isAccepted) return outcome;
      changes.push(...outcome.changes.map((change) => attributeRefund(change, rejectedPayment)));
    }
    const { mode } = rejectedPayment;
    return acceptChanges(changes, { rejectedPaymentId, studentId, amountPaise, mode });
  },
});
