import { z } from 'zod';

import { amountPaiseSchema } from '../../common/fieldSchemas';
import { rejectWith, type Rejected } from '../../mutations/rejections';
import type { Student } from '../../students/records';
import type { MembershipFields } from '../records';
import { findAgreedPricePaise, type SaleQuote } from './saleQuote';

/** Both are prices of one period of the membership's plan and shifts. `null` is no agreement. */
export const agreedPriceChangeSchema = z.strictObject({
  pricePaise: amountPaiseSchema.nullable(),
  expectedPaise: amountPaiseSchema.nullable(),
});

export type AgreedPriceChange = z.infer<typeof agreedPriceChangeSchema>;

interface Sale {
  membership: MembershipFields;
  agreedPrice?: AgreedPriceChange;
}

/** The student's fields that `sale` changes. */
export function getAgreedPriceFields({
  membership,
  agreedPrice,
}: Sale): Pick<Student, 'agreedPrice'> {
  if (!agreedPrice) return {};
  const { planId, shiftIds } = membership;
  const { pricePaise } = agreedPrice;
  return { agreedPrice: pricePaise === null ? null : { planId, shiftIds, pricePaise } };
}

/** Refuses to overwrite a price that was agreed on another phone since. */
export function checkAgreedPrice(
  student: Student,
  { membership, agreedPrice }: Sale,
): Rejected | null {
  if (!agreedPrice) return null;
  const pricePaise = findAgreedPricePaise(student.agreedPrice, membership);
  const isExpected =
    pricePaise === agreedPrice.expectedPaise || pricePaise === agreedPrice.pricePaise;
  return isExpected ? null : rejectWith({ code: 'agreedPriceChanged', pricePaise });
}

/** The state of "Keep this price for renewals". */
export interface PriceOffer {
  /** The price of one period that the fee amounts to. */
  pricePaise: number;
  isKept: boolean;
  /** Absent when a save leaves the agreed price as it is. */
  change?: AgreedPriceChange;
}

/** `keepsPrice` is `null` until the user chooses. Returns `null` when there is nothing to keep. */
export function getPriceOffer(
  { periodCount, planPricePaise, agreedPricePaise }: SaleQuote,
  feePaise: number,
  keepsPrice: boolean | null,
): PriceOffer | null {
  if (periodCount === null || feePaise % periodCount !== 0) return null;
  const pricePaise = feePaise / periodCount;
  if (pricePaise === planPricePaise && agreedPricePaise === null) return null;

  const isAgreed = pricePaise === agreedPricePaise;
  const isKept = keepsPrice ?? isAgreed;
  if (isKept === isAgreed) return { pricePaise, isKept };
  // Keeping the plan's own price ends the agreement, so that the student follows the plan again.
  const nextPaise = isKept && pricePaise !== planPricePaise ? pricePaise : null;
  return { pricePaise, isKept, change: { pricePaise: nextPaise, expectedPaise: agreedPricePaise } };
}
