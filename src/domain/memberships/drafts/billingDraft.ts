import { z } from 'zod';

import { sumCharges } from '../../billing/invoices/invoiceLines';
import { sumInvoiceDues } from '../../billing/invoices/invoices';
import { calculateBill, type Bill } from '../../billing/payments/paymentAct';
import {
  DEFAULT_TENDER_CHOICE,
  tenderChoiceSchema,
  type TenderChoice,
} from '../../billing/payments/tenders';
import type { Charge, Invoice } from '../../billing/records';
import { LIMITS } from '../../common/limits';
import { parseAmountPaise } from '../../common/money';

/** What the user has entered about money in a form. A `null` field follows the plan. */
export const billingEntriesSchema = z.object({
  feeText: z.string().nullable(),
  keepsPrice: z.boolean().nullable(),
  registrationFeePaise: z.int().nullable(),
  hasRegistrationFee: z.boolean(),
  hasLockerCharge: z.boolean(),
  /** Named one-off charges. */
  charges: z.array(z.object({ name: z.string(), amountText: z.string() })),
  discountText: z.string(),
  depositText: z.string().nullable(),
  hasEarlierDues: z.boolean(),
  paidText: z.string(),
  /** The excess that the user agreed to hold. Another excess is an error until they agree again. */
  advancePaise: z.int(),
  tender: tenderChoiceSchema,
  /** `null` is the day of the save. */
  paidOn: z.string().nullable(),
});

export type BillingEntries = z.infer<typeof billingEntriesSchema>;

/** The quoted price, unpaid. */
export const DEFAULT_BILLING_ENTRIES: BillingEntries = {
  feeText: null,
  keepsPrice: null,
  registrationFeePaise: null,
  hasRegistrationFee: true,
  hasLockerCharge: true,
  charges: [],
  discountText: '',
  depositText: null,
  hasEarlierDues: true,
  paidText: '',
  advancePaise: 0,
  tender: DEFAULT_TENDER_CHOICE,
  paidOn: null,
};

/** What the plan, the quote and the student's account propose. */
export interface BillingProposal {
  feePaise: number;
  registrationFeePaise: number;
  lockerCharge?: Charge | null;
  depositPaise?: number;
  openInvoices?: readonly Invoice[];
  heldAdvancePaise?: number;
}

export type AmountFieldName =
  'feeText' | `charges.${number}.amountText` | 'discountText' | 'depositText' | 'paidText';

export type AmountError =
  | 'invalidAmount'
  | 'feeRequired'
  | 'feeAboveLimit'
  | 'chargeNameRequired'
  | 'discountAboveFee'
  | 'paidAboveTotal';

type AmountErrors = Partial<Record<AmountFieldName, AmountError>>;

/** An amount with an error counts as 0. */
export interface BillingDraft {
  proposal: BillingProposal;
  feePaise: number;
  /** The registration fee while it is switched on. */
  offeredRegistrationFeePaise: number;
  registrationFeePaise: number;
  charges: Charge[];
  discountPaise: number;
  /** The total of the new invoice. */
  totalPaise: number;
  bill: Required<Bill>;
  earlierDuePaise: number;
  advanceUsedPaise: number;
  /** The new invoice, the earlier dues and the deposit, less the advance. */
  toCollectPaise: number;
  paidPaise: number;
  /** A typed 0 is a choice to pay nothing; an empty field is no choice yet. */
  isPaidAmountTyped: boolean;
  /** What the typed amount has above `toCollectPaise`. */
  excessPaise: number;
  /** What stays due on the invoices of `bill`. */
  duePaise: number;
  /** The rest of `toCollectPaise`, besides `paidPaise` and `duePaise`. */
  untakenDepositPaise: number;
  tender: TenderChoice;
  /** In the order of the fields. */
  errors: AmountErrors;
  isValid: boolean;
}

/** The returned function parses the text of a field, and adds its error to `errors`. */
function createAmountReader(errors: AmountErrors) {
  return function readAmount(
    fieldName: AmountFieldName,
    text: string,
    maximumPaise: number = LIMITS.amountPaise,
    limitError: AmountError = 'feeAboveLimit',
  ) {
    const amountPaise = text.trim() ? parseAmountPaise(text.trim()) : 0;
    if (amountPaise !== null && amountPaise <= maximumPaise) return amountPaise;
    errors[fieldName] = amountPaise === null ? 'invalidAmount' : limitError;
    return 0;
  };
}

function readInvoice(entries: BillingEntries, proposal: BillingProposal, errors: AmountErrors) {
  const readAmount = createAmountReader(errors);
  const offeredRegistrationFeePaise = entries.registrationFeePaise ?? proposal.registrationFeePaise;
  const registrationFeePaise = entries.hasRegistrationFee ? offeredRegistrationFeePaise : 0;
  const feePaise =
    entries.feeText === null
      ? proposal.feePaise
      : readAmount('feeText', entries.feeText, LIMITS.amountPaise - registrationFeePaise);
  if (entries.feeText?.trim() === '') errors.feeText = 'feeRequired';

  const charges = proposal.lockerCharge && entries.hasLockerCharge ? [proposal.lockerCharge] : [];
  entries.charges.forEach(({ name, amountText }, index) => {
    const fieldName = `charges.${index}.amountText` as const;
    const amountPaise = readAmount(fieldName, amountText);
    if (amountPaise === 0) return;
    if (name.trim() === '') errors[fieldName] = 'chargeNameRequired';
    else charges.push({ kind: 'other', name: name.trim(), amountPaise });
  });

  const amountPaise = feePaise + registrationFeePaise + sumCharges(charges);
  const discountPaise = readAmount(
    'discountText',
    entries.discountText,
    amountPaise,
    'discountAboveFee',
  );
  const totalPaise = amountPaise - discountPaise;
  return {
    feePaise,
    offeredRegistrationFeePaise,
    registrationFeePaise,
    charges,
    discountPaise,
    totalPaise,
  };
}

export function calculateBillingDraft(
  entries: BillingEntries,
  proposal: BillingProposal,
): BillingDraft {
  const errors: AmountErrors = {};
  const readAmount = createAmountReader(errors);
  const invoice = readInvoice(entries, proposal, errors);
  const { openInvoices = [], depositPaise = 0, heldAdvancePaise = 0 } = proposal;
  const bill = {
    newInvoicePaise: invoice.totalPaise,
    invoices: entries.hasEarlierDues ? openInvoices : [],
    depositPaise:
      entries.depositText === null ? depositPaise : readAmount('depositText', entries.depositText),
    heldAdvancePaise,
  };
  const { toCollectPaise, advanceUsedPaise } = calculateBill(bill);

  const typedPaise = readAmount('paidText', entries.paidText);
  const excessPaise = Math.max(0, typedPaise - toCollectPaise);
  if (excessPaise > 0 && excessPaise !== entries.advancePaise) errors.paidText = 'paidAboveTotal';
  const paidPaise = errors.paidText ? 0 : typedPaise;

  return {
    ...invoice,
    proposal,
    bill,
    earlierDuePaise: sumInvoiceDues(bill.invoices),
    advanceUsedPaise,
    toCollectPaise,
    paidPaise,
    isPaidAmountTyped: entries.paidText.trim() !== '',
    excessPaise,
    // A deposit is taken first, and one that is not taken is no due.
    duePaise: Math.max(0, toCollectPaise - Math.max(paidPaise, bill.depositPaise)),
    untakenDepositPaise: Math.max(0, bill.depositPaise - paidPaise),
    tender: entries.tender,
    errors,
    isValid: Object.keys(errors).length === 0,
  };
}
