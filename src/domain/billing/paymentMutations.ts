import { z } from 'zod';

import { idSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { encodeIssue } from '../common/validationIssues';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { changeInvoice, checkExpectedInvoice, rejectAsInvoiceChanged } from './invoiceChanges';
import { calculateInvoiceDue, getCollectedPaise } from './invoices';
import { checkPaymentDate } from './paymentDates';
import { createPayment, listPaymentGroup, sumAmounts } from './payments';
import {
  expectedInvoiceSchema,
  paymentFieldsSchema,
  voidReasonSchema,
  type Invoice,
} from './records';
import { checkRefundedPayments, refundInvoice, refundSchema } from './refunds';
import { listInvoiceChanges, voidGroup } from './voids';

/** One act of paying, spread over invoices. */
export const collectionSchema = paymentFieldsSchema.omit({ amountPaise: true }).extend({
  studentId: idSchema,
  allocations: z
    .array(
      z.strictObject({
        paymentId: idSchema,
        invoiceId: idSchema,
        amountPaise: positiveAmountPaiseSchema,
      }),
    )
    .min(1)
    .max(LIMITS.invoicesPerMutation)
    .refine(
      (allocations) =>
        new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length,
      encodeIssue('listedTwice'),
    ),
});

export function checkDue(invoice: Invoice, amountPaise: number): Rejected | null {
  const duePaise = calculateInvoiceDue(invoice);
  if (amountPaise <= duePaise) return null;
  const { lastChange } = invoice;
  // The Sync screen names a competing payment from the records.
  const isChangeReported = lastChange && lastChange.action !== 'payment';
  return rejectWith({
    code: 'paymentAboveDue',
    duePaise,
    ...(isChangeReported && { change: lastChange }),
  });
}

export const collectPayment = defineMutation({
  permission: 'fees',
  inputSchema: collectionSchema,
  async applyMutation(recordReader, { allocations, ...fields }, mutationContext) {
    const { studentId, mode } = fields;
    const groupId = allocations[0]?.paymentId;
    const changes: RecordChange[] = [];
    for (const { paymentId, invoiceId, amountPaise } of allocations) {
      const invoice = await recordReader.getRecord('invoices', invoiceId);
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const rejected =
        checkPaymentDate(fields.paidOn, mutationContext, invoice.issuedOn) ??
        checkDue(invoice, amountPaise);
      if (rejected) return rejected;
      const paidPaise = invoice.paidPaise + amountPaise;
      changes.push(
        createPayment(
          { ...fields, id: paymentId, groupId, invoiceId, amountPaise },
          mutationContext,
        ),
        updateRecord('invoices', changeInvoice(invoice, { paidPaise }, 'payment', mutationContext)),
      );
    }
    return acceptChanges(changes, { studentId, paidPaise: sumAmounts(allocations), mode });
  },
});

export const voidPayment = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({
    paymentId: idSchema,
    reason: voidReasonSchema,
    /** The whole act of paying, as the user saw it. An entry of release 1.0 voids one part. */
    expectedAmountPaise: z.int().positive().optional(),
    /** For a refund, whose void can raise the invoice's amount. */
    expectedInvoice: expectedInvoiceSchema.optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const payment = await recordReader.getRecord('payments', input.paymentId);
    if (!payment) return rejectAsNotFound('payments');
    const { studentId, invoiceId, mode } = payment;
    const [invoice, studentPayments] = await Promise.all([
      recordReader.getRecord('invoices', invoiceId),
      recordReader.listStudentRecords('payments', studentId),
    ]);
    if (!invoice) return rejectAsNotFound('invoices');

    const { expectedAmountPaise, reason: voidReason } = input;
    const entries = expectedAmountPaise ? listPaymentGroup(studentPayments, payment) : [payment];
    const voided = await voidGroup(
      recordReader,
      studentPayments,
      { entries, voidReason },
      mutationContext,
    );
    if (!voided.isAccepted) return voided;
    if (expectedAmountPaise && sumAmounts(entries) !== expectedAmountPaise) {
      return rejectAsInvoiceChanged(invoice);
    }
    const conflict = checkExpectedInvoice(invoice, input.expectedInvoice);
    if (conflict) return conflict;

    const paidPaise = entries.reduce((sumPaise, entry) => sumPaise + getCollectedPaise(entry), 0);
    const changes = [...voided.paymentChanges, ...listInvoiceChanges(voided.invoices)];
    return acceptChanges(changes, { studentId, invoiceId, mode, paidPaise });
  },
});

export const refundPayment = defineMutation({
  permission: 'fees',
  inputSchema: refundSchema.extend({
    invoiceId: idSchema,
    expectedInvoice: expectedInvoiceSchema.optional(),
  }),
  async applyMutation(recordReader, { invoiceId, expectedInvoice, ...refund }, mutationContext) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const { studentId } = invoice;
    const studentPayments = await recordReader.listStudentRecords('payments', studentId);
    const refunded =
      checkRefundedPayments(studentPayments, refund) ??
      checkExpectedInvoice(invoice, expectedInvoice) ??
      refundInvoice(invoice, studentPayments, refund, mutationContext);
    if (!refunded.isAccepted) return refunded;
    const changes = [refunded.refundChange, updateRecord('invoices', refunded.invoice)];
    const { amountPaise, mode } = refund;
    return acceptChanges(changes, { studentId, invoiceId, amountPaise, mode });
  },
});
