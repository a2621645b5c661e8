import { z } from 'zod';

import {
  amountPaiseSchema,
  createChangesSchema,
  idSchema,
  positiveAmountPaiseSchema,
} from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { RecordChange } from '../records';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  calculateInvoiceTotal,
  getCollectedPaise,
} from './invoices';
import { paymentFieldsSchema, voidReasonSchema, type Payment, type PaymentFields } from './records';

type NewPayment = PaymentFields &
  Pick<Payment, 'id' | 'invoiceId' | 'studentId'> &
  Partial<Pick<Payment, 'kind' | 'invoiceReductionPaise'>>;

export function createPayment(payment: NewPayment, mutationContext: MutationContext): RecordChange {
  return createRecord('payments', {
    kind: 'payment',
    invoiceReductionPaise: 0,
    ...payment,
    recordedBy: mutationContext.member.userId,
    recordedAtMs: mutationContext.createdAtMs,
    voidReason: null,
  });
}

export const collectPayment = defineMutation({
  permission: 'fees',
  inputSchema: paymentFieldsSchema.omit({ amountPaise: true }).extend({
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
      .max(LIMITS.invoicesPerMutation),
  }),
  async applyMutation(recordReader, { allocations, ...fields }, mutationContext) {
    if (fields.paidOn > mutationContext.today) return rejectWith({ code: 'futureDate' });
    const { studentId, mode } = fields;
    const changes: RecordChange[] = [];
    let paidPaise = 0;
    for (const { paymentId, invoiceId, amountPaise } of allocations) {
      const invoice = await recordReader.getRecord('invoices', invoiceId);
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const duePaise = calculateInvoiceDue(invoice);
      if (amountPaise > duePaise) return rejectWith({ code: 'paymentAboveDue', duePaise });
      changes.push(
        createPayment({ ...fields, id: paymentId, invoiceId, amountPaise }, mutationContext),
        updateRecord('invoices', invoice, { paidPaise: invoice.paidPaise + amountPaise }),
      );
      paidPaise += amountPaise;
    }
    return acceptChanges(changes, { studentId, paidPaise, mode });
  },
});

export const editInvoice = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({
    invoiceId: idSchema,
    changes: createChangesSchema(
      z.strictObject({
        amountPaise: amountPaiseSchema,
        registrationFeePaise: amountPaiseSchema,
        earlierDuePaise: amountPaiseSchema,
        discountPaise: amountPaiseSchema,
      }),
    ),
  }),
  async applyMutation(recordReader, { invoiceId, changes }) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const amountPaise = calculateInvoiceTotal({ ...invoice, ...changes });
    if (amountPaise < 0) return rejectWith({ code: 'discountAboveAmount' });
    return acceptChanges([updateRecord('invoices', invoice, changes)], {
      studentId: invoice.studentId,
      invoiceId,
      previousAmountPaise: calculateInvoiceTotal(invoice),
      amountPaise,
    });
  },
});

export const voidPayment = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({ paymentId: idSchema, reason: voidReasonSchema }),
  async applyMutation(recordReader, { paymentId, reason }) {
    const payment = await recordReader.getRecord('payments', paymentId);
    if (!payment) return rejectAsNotFound('payments');
    if (payment.voidReason !== null) return rejectWith({ code: 'alreadyVoided' });
    const invoice = await recordReader.getRecord('invoices', payment.invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');

    const paidPaise = invoice.paidPaise - getCollectedPaise(payment);
    const amountPaise = invoice.amountPaise + payment.invoiceReductionPaise;
    if (paidPaise < 0) return rejectWith({ code: 'voidBelowRefunds' });
    if (amountPaise > LIMITS.amountPaise) return rejectWith({ code: 'amountAboveLimit' });
    const changes = [
      updateRecord('payments', payment, { voidReason: reason }),
      updateRecord('invoices', invoice, { paidPaise, amountPaise }),
    ];
    const { studentId, invoiceId, mode } = payment;
    return acceptChanges(changes, {
      studentId,
      invoiceId,
      mode,
      paidPaise: getCollectedPaise(payment),
    });
  },
});

/** A refund never changes the due: the invoice's amount falls by the part that was not overpaid. */
export const refundPayment = defineMutation({
  permission: 'fees',
  inputSchema: paymentFieldsSchema.extend({ id: idSchema, invoiceId: idSchema }),
  async applyMutation(recordReader, refund, mutationContext) {
    if (refund.paidOn > mutationContext.today) return rejectWith({ code: 'futureDate' });
    const invoice = await recordReader.getRecord('invoices', refund.invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const { studentId, paidPaise } = invoice;
    if (refund.amountPaise > paidPaise) return rejectWith({ code: 'refundAbovePaid', paidPaise });

    const invoiceReductionPaise = Math.max(
      0,
      refund.amountPaise - calculateInvoiceOverpayment(invoice),
    );
    const changes = [
      createPayment(
        { ...refund, studentId, kind: 'refund', invoiceReductionPaise },
        mutationContext,
      ),
      updateRecord('invoices', invoice, {
        paidPaise: paidPaise - refund.amountPaise,
        amountPaise: invoice.amountPaise - invoiceReductionPaise,
      }),
    ];
    const { invoiceId, amountPaise, mode } = refund;
    return acceptChanges(changes, { studentId, invoiceId, amountPaise, mode });
  },
});
