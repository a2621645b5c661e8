import { z } from 'zod';

import { PAYMENT_MODES, type PaymentMode } from '../billing/records';
import { LIMITS } from '../common/limits';
import { parseAmountPaise } from '../common/money';

/** What the user has entered about money in a form. A `null` field follows the plan. */
export const billingEntriesSchema = z.object({
  feeText: z.string().nullable(),
  keepsPrice: z.boolean().nullable(),
  registrationFeePaise: z.int().nullable(),
  hasRegistrationFee: z.boolean(),
  discountText: z.string(),
  paidText: z.string(),
  mode: z.enum(PAYMENT_MODES),
  /** `null` is the day of the save. */
  paidOn: z.string().nullable(),
});

export type BillingEntries = z.infer<typeof billingEntriesSchema>;

/** The plan's price, unpaid. */
export const DEFAULT_BILLING_ENTRIES: BillingEntries = {
  feeText: null,
  keepsPrice: null,
  registrationFeePaise: null,
  hasRegistrationFee: true,
  discountText: '',
  paidText: '',
  mode: 'cash',
  paidOn: null,
};

type AmountFieldName = 'feeText' | 'discountText' | 'paidText';

export type AmountError =
  'invalidAmount' | 'feeRequired' | 'feeAboveLimit' | 'discountAboveFee' | 'paidAboveTotal';

/** An amount with an error counts as 0. */
export interface BillingDraft {
  feePaise: number;
  /** The registration fee while it is switched on. */
  offeredRegistrationFeePaise: number;
  registrationFeePaise: number;
  discountPaise: number;
  totalPaise: number;
  paidPaise: number;
  /** A typed 0 is a choice to pay nothing; an empty field is no choice yet. */
  isPaidAmountTyped: boolean;
  duePaise: number;
  mode: PaymentMode;
  errors: Partial<Record<AmountFieldName, AmountError>>;
  isValid: boolean;
}

export function calculateBillingDraft(
  entries: BillingEntries,
  planPrices: { feePaise: number; registrationFeePaise: number },
): BillingDraft {
  const errors: BillingDraft['errors'] = {};

  function readAmount(fieldName: AmountFieldName, maximumPaise: number, limitError: AmountError) {
    const text = entries[fieldName]?.trim();
    const amountPaise = text ? parseAmountPaise(text) : 0;
    if (amountPaise !== null && amountPaise <= maximumPaise) return amountPaise;
    errors[fieldName] = amountPaise === null ? 'invalidAmount' : limitError;
    return 0;
  }

  const offeredRegistrationFeePaise =
    entries.registrationFeePaise ?? planPrices.registrationFeePaise;
  const registrationFeePaise = entries.hasRegistrationFee ? offeredRegistrationFeePaise : 0;
  const feePaise =
    entries.feeText === null
      ? planPrices.feePaise
      : readAmount('feeText', LIMITS.amountPaise - registrationFeePaise, 'feeAboveLimit');
  if (entries.feeText?.trim() === '') errors.feeText = 'feeRequired';

  const amountPaise = feePaise + registrationFeePaise;
  const discountPaise = readAmount('discountText', amountPaise, 'discountAboveFee');
  const totalPaise = amountPaise - discountPaise;
  const paidPaise = readAmount('paidText', totalPaise, 'paidAboveTotal');

  return {
    feePaise,
    offeredRegistrationFeePaise,
    registrationFeePaise,
    discountPaise,
    totalPaise,
    paidPaise,
    isPaidAmountTyped: entries.paidText.trim() !== '',
    duePaise: totalPaise - paidPaise,
    mode: entries.mode,
    errors,
    isValid: Object.keys(errors).length === 0,
  };
}
