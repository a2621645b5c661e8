import { z } from 'zod';

import { idSchema } from '../../common/fieldSchemas';
import { LIMITS } from '../../common/limits';
import { sumAmounts } from '../../common/sums';
import { encodeIssue } from '../../common/validationIssues';
import { paymentActSchema, type PaymentAct } from '../payments/paymentAct';
import { deriveId } from '../payments/paymentParts';
import { allocationSchema, hasDistinctInvoices } from '../records';

/** An act of paying that issues no invoice, in the shape that release 1.0 queued it. */
export const collectionSchema = paymentActSchema
  .omit({ id: true, amountPaise: true, dues: true })
  .extend({
    studentId: idSchema,
    /** The id of the first entry, when there are no `allocations` to name it. */
    heldPaymentId: idSchema.optional(),
    allocations: z
      .array(allocationSchema.extend({ paymentId: idSchema }))
      .max(LIMITS.invoicesPerMutation)
      .refine(hasDistinctInvoices, encodeIssue('listedTwice')),
  });

export type Collection = z.infer<typeof collectionSchema>;

export function buildCollection(studentId: string, act: PaymentAct): Collection {
  const { id, amountPaise: _amountPaise, dues = [], ...fields } = act;
  const allocations = dues.map((due, index) => ({ ...due, paymentId: deriveId(id, index) }));
  return { ...fields, studentId, allocations, ...(dues.length === 0 && { heldPaymentId: id }) };
}

/** `null` when `collection` names no entry. */
export function getCollectionAct(collection: Collection): PaymentAct | null {
  const { studentId: _studentId, heldPaymentId, allocations, ...fields } = collection;
  const id = allocations[0]?.paymentId ?? heldPaymentId;
  if (!id) return null;
  const { advanceUsedPaise = 0, depositPaise = 0, advancePaise = 0 } = fields;
  return {
    ...fields,
    id,
    amountPaise: sumAmounts(allocations) + depositPaise + advancePaise - advanceUsedPaise,
    dues: allocations.map(({ invoiceId, amountPaise }) => ({ invoiceId, amountPaise })),
  };
}
