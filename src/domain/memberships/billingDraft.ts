import { z } from 'zod';

import { PAYMENT_MODES, type PaymentMode } from '../billing/records';
import { amountTextSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { formatRupees } from '../common/money';

/** What the user has entered about money in a form. A `null` field follows the plan. */
export const billingEntriesSchema = z.object({
  feeText: z.string().nullable(),
  registrationFeePaise: z.int().nullable(),
  hasRegistrationFee: z.boolean(),
  discountText: z.string(),
  paidText: z.string(),
  mode: z.enum(PAYMENT_MODES),
});

export type BillingEntries = z.infer<typeof billingEntriesSchema>;

/** The plan's price, unpaid. */
export const DEFAULT_BILLING_ENTRIES: BillingEntries = {
  feeText: null,
  registrationFeePaise: null,
  hasRegistrationFee: true,
  discountText: '',
  paidText: '',
  mode: 'cash',
};

type AmountFieldName = 'feeText' | 'discountText' | 'paidText';

/** An amount with an error counts as 0. */
export interface BillingDraft {
  feePaise: number;
  /** The registration fee while it is switched on. */
  offeredRegistrationFeePaise: number;
  registrationFeePaise: number;
  discountPaise: number;
  totalPaise: number;
  paidPaise: number;
  duePaise: number;
  mode: PaymentMode;
  /** In the user's words. */
  errors: Partial<Record<AmountFieldName, string>>;
  isValid: boolean;
}

export function calculateBillingDraft(
  entries: BillingEntries,
  planPrices: { feePaise: number; registrationFeePaise: number },
): BillingDraft {
  const errors: BillingDraft['errors'] = {};

  function readAmount(fieldName: AmountFieldName, maximumPaise: number, limitMessage: string) {
    const result = amountTextSchema.safeParse(entries[fieldName]);
    if (result.success && result.data <= maximumPaise) return result.data;
    errors[fieldName] = result.error?.issues[0]?.message ?? limitMessage;
    return 0;
  }

  const offeredRegistrationFeePaise =
    entries.registrationFeePaise ?? planPrices.registrationFeePaise;
  const registrationFeePaise = entries.hasRegistrationFee ? offeredRegistrationFeePaise : 0;
  const feePaise =
    entries.feeText === null
      ? planPrices.feePaise
      : readAmount(
          'feeText',
          LIMITS.amountPaise - registrationFeePaise,
          `An invoice cannot be above ${formatRupees(LIMITS.amountPaise)}.`,
        );
  if (entries.feeText?.trim() === '') errors.feeText = 'Enter the fee, or 0 if there is none.';

  const amountPaise = feePaise + registrationFeePaise;
  const discountPaise = readAmount(
    'discountText',
    amountPaise,
    'The discount cannot be more than the fee.',
  );
  const totalPaise = amountPaise - discountPaise;
  const paidPaise = readAmount(
    'paidText',
    totalPaise,
    `That is more than the ${formatRupees(totalPaise)} total.`,
  );

  return {
    feePaise,
    offeredRegistrationFeePaise,
    registrationFeePaise,
    discountPaise,
    totalPaise,
    paidPaise,
    duePaise: totalPaise - paidPaise,
    mode: entries.mode,
    errors,
    isValid: Object.keys(errors).length === 0,
  };
}
