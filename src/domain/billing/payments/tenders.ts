import { z } from 'zod';

import { formatAmountText, parseAmountPaise } from '../../common/money';
import { PAYMENT_MODES, type PaymentMode } from '../records';
import type { PaymentSource } from './paymentParts';

/** How money is handed over. With `upiPaise`, the mode is cash, and covers the rest. */
export interface Tender {
  mode: PaymentMode;
  upiPaise?: number;
}

/** One item, or two for Cash + UPI. */
export function listTenders(payment: Tender & { amountPaise: number }) {
  const { amountPaise, mode, upiPaise = 0 } = payment;
  const tenders: PaymentSource<PaymentMode>[] = [
    { mode, amountPaise: amountPaise - upiPaise },
    { mode: 'upi', amountPaise: upiPaise },
  ];
  return tenders.filter((tender) => tender.amountPaise > 0);
}

/** What the user has chosen in a form. `cashText` counts only for `split`. */
export const tenderChoiceSchema = z.object({
  mode: z.enum([...PAYMENT_MODES, 'split']),
  cashText: z.string(),
});

export type TenderChoice = z.infer<typeof tenderChoiceSchema>;

export const DEFAULT_TENDER_CHOICE: TenderChoice = { mode: 'cash', cashText: '' };

/** `null` for a split whose cash part is not above 0 and below `amountPaise`. */
export function resolveTender(
  { mode, cashText }: TenderChoice,
  amountPaise: number,
): Tender | null {
  if (mode !== 'split') return { mode };
  if (amountPaise === 0) return { mode: 'cash' };
  const cashPaise = parseAmountPaise(cashText) ?? 0;
  if (cashPaise === 0 || cashPaise >= amountPaise) return null;
  return { mode: 'cash', upiPaise: amountPaise - cashPaise };
}

export function restoreTenderChoice(payment: Tender & { amountPaise: number }): TenderChoice {
  const { amountPaise, mode, upiPaise } = payment;
  if (!upiPaise) return { mode, cashText: '' };
  return { mode: 'split', cashText: formatAmountText(amountPaise - upiPaise) };
}
