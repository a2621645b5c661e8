import { z } from 'zod';

import {
  amountPaiseSchema,
  createChangesSchema,
  idSchema,
  positiveAmountPaiseSchema,
} from '../../common/fieldSchemas';
import { LIMITS } from '../../common/limits';
import { sumAmounts } from '../../common/sums';
import { acceptChanges, defineMutation, updateRecord } from '../../mutations/definition';
import { rejectAsNotFound } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import { chargesSchema, expectedInvoiceSchema } from '../records';
import { editInvoiceAmounts, waiveInvoiceDue } from './invoiceChanges';
import { calculateInvoiceTotal } from './invoices';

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
        charges: chargesSchema,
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

export const waiveDues = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({
    studentId: idSchema,
    waivers: z
      .array(
        z.strictObject({
          invoiceId: idSchema,
          amountPaise: positiveAmountPaiseSchema,
          expectedInvoice: expectedInvoiceSchema,
        }),
      )
      .min(1)
      .max(LIMITS.invoicesPerMutation),
  }),
  async applyMutation(recordReader, { studentId, waivers }, mutationContext) {
    const changes: RecordChange[] = [];
    for (const waiver of waivers) {
      const invoice = await recordReader.getRecord('invoices', waiver.invoiceId);
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const waived = waiveInvoiceDue(invoice, waiver, mutationContext);
      if (!waived.isAccepted) return waived;
      changes.push(updateRecord('invoices', waived.invoice));
    }
    return acceptChanges(changes, { studentId, discountPaise: sumAmounts(waivers) });
  },
});
