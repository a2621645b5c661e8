import { z } from 'zod';

import { idSchema } from '../common/fieldSchemas';
import { acceptChanges, defineMutation } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { changeInvoice } from './invoiceChanges';
import { checkPaymentDate } from './paymentDates';
import { checkDue, collectionSchema } from './paymentMutations';
import { createPayment, listPaymentGroup, sumAmounts } from './payments';
import { VOID_REASON_CODES } from './voidReasons';
import { listInvoiceChanges, voidGroup } from './voids';

/** Voids one act of paying and records it again, under the person who took the money. */
export const correctPayment = defineMutation({
  permission: 'fees',
  inputSchema: collectionSchema.extend({
    /** Any part of the wrong payment. */
    paymentId: idSchema,
    /** The sum of its parts, as the user saw it. */
    expectedAmountPaise: z.int().positive(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { paymentId, expectedAmountPaise, allocations, ...fields } = input;
    const { studentId, mode, paidOn } = fields;
    const studentPayments = await recordReader.listStudentRecords('payments', studentId);
    const original = studentPayments.find(({ id }) => id === paymentId);
    if (original?.kind !== 'payment') return rejectAsNotFound('payments');

    const entries = listPaymentGroup(studentPayments, original);
    const voidReason = VOID_REASON_CODES.corrected;
    const voided = await voidGroup(
      recordReader,
      studentPayments,
      { entries, voidReason },
      mutationContext,
    );
    if (!voided.isAccepted) return voided;
    if (sumAmounts(entries) !== expectedAmountPaise) return rejectWith({ code: 'alreadyVoided' });

    const amountPaise = sumAmounts(allocations);
    // A manager can keep an old day, but cannot add money to it.
    const isDateChecked = paidOn !== original.paidOn || amountPaise > expectedAmountPaise;
    const sharedFields = {
      ...fields,
      groupId: allocations[0]?.paymentId,
      recordedBy: original.recordedBy,
      correctedBy: mutationContext.member.userId,
    };
    const { invoices } = voided;
    const changes: RecordChange[] = [...voided.paymentChanges];
    for (const { paymentId: id, ...allocation } of allocations) {
      const { invoiceId } = allocation;
      const invoice =
        invoices.get(invoiceId) ?? (await recordReader.getRecord('invoices', invoiceId));
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const dateRejection =
        isDateChecked && checkPaymentDate(paidOn, mutationContext, invoice.issuedOn);
      if (dateRejection) return dateRejection;
      // A payment that overpays a lowered invoice can keep its amount.
      const previousPaise = sumAmounts(entries.filter((entry) => entry.invoiceId === invoiceId));
      const dueRejection =
        allocation.amountPaise > previousPaise && checkDue(invoice, allocation.amountPaise);
      if (dueRejection) return dueRejection;

      const paidPaise = invoice.paidPaise + allocation.amountPaise;
      invoices.set(invoiceId, changeInvoice(invoice, { paidPaise }, 'correction', mutationContext));
      changes.push(createPayment({ ...sharedFields, ...allocation, id }, mutationContext));
    }
    return acceptChanges([...changes, ...listInvoiceChanges(invoices)], {
      studentId,
      invoiceId: original.invoiceId,
      previousAmountPaise: expectedAmountPaise,
      amountPaise,
      mode,
    });
  },
});
