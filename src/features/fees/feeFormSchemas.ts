import { z } from 'zod';

import {
  amountTextSchema,
  chargeSchema,
  formatAmountText,
  formatOptionalAmountText,
  formatRupees,
  getEarlierDate,
  LIMITS,
  listInvoiceCharges,
  paymentFieldsSchema,
  pickChangedFields,
  positiveAmountTextSchema,
  splitInvoiceAmount,
  sumCharges,
  voidReasonSchema,
  type Invoice,
  type LocalDate,
} from '../../domain';
import { getInvoiceLineLabel, t } from '../../i18n';

/** The amount, date and note of a payment or a refund. The mode is kept beside the form. */
const paymentFormSchema = paymentFieldsSchema
  .omit({ mode: true })
  .extend({ amountPaise: amountTextSchema });

export const positivePaymentFormSchema = paymentFormSchema.extend({
  amountPaise: positiveAmountTextSchema,
});

/** `maximumName` says what limits the amount: what is due, was paid or is held. */
export function createPaymentFormSchema(
  maximumPaise: number,
  maximumName: 'due' | 'paid' | 'held',
) {
  return paymentFormSchema.extend({
    amountPaise: positiveAmountTextSchema.refine(
      (amountPaise) => amountPaise <= maximumPaise,
      t(`fees:above.${maximumName}`, { amount: formatRupees(maximumPaise) }),
    ),
  });
}

interface CollectLimits {
  toCollectPaise: number;
  advanceUsedPaise: number;
  isExcessKept: boolean;
}

/** The amount can be 0 beside an advance, and above the due once the excess is to be kept. */
export function createCollectFormSchema(limits: CollectLimits) {
  const { toCollectPaise, advanceUsedPaise, isExcessKept } = limits;
  const amountSchema = advanceUsedPaise > 0 ? amountTextSchema : positiveAmountTextSchema;
  return paymentFormSchema.extend({
    amountPaise: amountSchema.refine(
      (amountPaise) => isExcessKept || amountPaise <= toCollectPaise,
      t('fees:above.due', { amount: formatRupees(toCollectPaise) }),
    ),
  });
}

export type PaymentFormValues = z.input<typeof paymentFormSchema>;
export type PaymentFormOutput = z.output<typeof paymentFormSchema>;

export function formatPaymentFormValues(
  payment: PaymentFormOutput,
  today: LocalDate,
): PaymentFormValues {
  return {
    amountPaise: formatOptionalAmountText(payment.amountPaise),
    // Only a phone whose clock was ahead has a date after today.
    paidOn: getEarlierDate(payment.paidOn, today),
    note: payment.note,
  };
}

const chargeFormSchema = chargeSchema.extend({
  name: chargeSchema.shape.name.min(1, { error: () => t('fees:charge.nameRequired') }),
  amountPaise: positiveAmountTextSchema,
});

export const invoiceFormSchema = z
  .object({
    // An empty fee is rejected: read as 0, it would erase the due.
    feePaise: z
      .string()
      .trim()
      .min(1, { error: () => t('fees:edit.feeRequired') })
      .pipe(amountTextSchema),
    registrationFeePaise: amountTextSchema,
    earlierDuePaise: amountTextSchema,
    charges: z.array(chargeFormSchema),
    discountPaise: amountTextSchema,
  })
  .transform(({ feePaise, ...amounts }) => ({
    ...amounts,
    amountPaise:
      feePaise +
      amounts.registrationFeePaise +
      amounts.earlierDuePaise +
      sumCharges(amounts.charges),
  }))
  .refine(({ amountPaise }) => amountPaise <= LIMITS.amountPaise, {
    path: ['feePaise'],
    error: () => t('fees:rejection.amountAboveLimit', { amount: formatRupees(LIMITS.amountPaise) }),
  })
  .refine(({ amountPaise, discountPaise }) => discountPaise <= amountPaise, {
    path: ['discountPaise'],
    error: () => t('fees:rejection.discountAboveAmount'),
  });

export type InvoiceFormValues = z.input<typeof invoiceFormSchema>;
export type InvoiceFormOutput = z.output<typeof invoiceFormSchema>;

export function formatInvoiceFormValues(invoice: Invoice): InvoiceFormValues {
  const { feePaise, registrationFeePaise, earlierDuePaise } = splitInvoiceAmount(invoice);
  return {
    feePaise: formatAmountText(feePaise),
    registrationFeePaise: formatOptionalAmountText(registrationFeePaise),
    earlierDuePaise: formatOptionalAmountText(earlierDuePaise),
    charges: listInvoiceCharges(invoice).map((charge) => ({
      ...charge,
      name: charge.name || getInvoiceLineLabel(charge),
      amountPaise: formatAmountText(charge.amountPaise),
    })),
    discountPaise: formatOptionalAmountText(invoice.discountPaise),
  };
}

/** The amount and its parts are sent together, so that edits from two phones cannot mix them. */
export function pickInvoiceChanges(
  invoice: Invoice,
  { discountPaise, ...lines }: InvoiceFormOutput,
) {
  const storedLines = {
    ...splitInvoiceAmount(invoice),
    amountPaise: invoice.amountPaise,
    charges: listInvoiceCharges(invoice),
  };
  const hasChangedLines = Object.keys(pickChangedFields(storedLines, lines)).length > 0;
  return {
    ...(hasChangedLines && lines),
    ...(discountPaise !== invoice.discountPaise && { discountPaise }),
  };
}

export const voidFormSchema = z.object({ reason: voidReasonSchema });
