import { z } from 'zod';

import {
  amountTextSchema,
  formatRupees,
  paymentFieldsSchema,
  positiveAmountTextSchema,
  voidReasonSchema,
} from '../../domain';

/** A payment is limited by what is `due`, and a refund by what was `paid`. */
export function createPaymentFormSchema(maximumPaise: number, maximumName: 'due' | 'paid') {
  return paymentFieldsSchema.extend({
    amountPaise: positiveAmountTextSchema.refine(
      (amountPaise) => amountPaise <= maximumPaise,
      `That is more than the ${formatRupees(maximumPaise)} ${maximumName}.`,
    ),
  });
}

export type PaymentFormValues = z.input<ReturnType<typeof createPaymentFormSchema>>;

export const invoiceFormSchema = z
  .object({
    // An empty fee is rejected: read as 0, it would erase the due.
    amountPaise: z.string().trim().min(1, 'Enter the fee.').pipe(amountTextSchema),
    discountPaise: amountTextSchema,
  })
  .refine(({ amountPaise, discountPaise }) => discountPaise <= amountPaise, {
    path: ['discountPaise'],
    message: 'The discount cannot be more than the fee.',
  });

export const voidFormSchema = z.object({ reason: voidReasonSchema });
