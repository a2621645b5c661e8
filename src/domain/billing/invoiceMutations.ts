import { z } from 'zod';

import { amountPaiseSchema, createChangesSchema, idSchema } from '../common/fieldSchemas';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound } from '../mutations/rejections';
import { editInvoiceAmounts } from './invoiceChanges';
import { calculateInvoiceTotal } from './invoices';
import { expectedInvoiceSchema } from './records';

export const editInvoice = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({
    invoiceId: idSchema,
    expectedInvoice: expectedInvoiceSchema.optional(),
    changes: createChangesSchema(
      z.strictObject({
        amountPaise: amountPaiseSchema,
        registrationFeePaise: amountPaiseSchema,
        earlierDuePaise: amountPaiseSchema,
        discountPaise: amountPaiseSchema,
      }),
    ),
  }),
  async applyMutation(recordReader, { invoiceId, ...edit }, mutationContext) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const edited = editInvoiceAmounts(invoice, edit, mutationContext);
    if (!edited.isAccepted) return edited;
    return acceptChanges([updateRecord('invoices', edited.invoice)], {
      studentId: invoice.studentId,
      invoiceId,
      previousAmountPaise: calculateInvoiceTotal(invoice),
      amountPaise: calculateInvoiceTotal(edited.invoice),
    });
  },
});
