import { z } from 'zod';

import { idSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { calculateUnrecordedPaise } from './movedMoney';
import type { RejectedPayment } from './records';

/** The rejected money that a mutation acts on. */
export const targetSchema = z.strictObject({
  rejectedPaymentId: idSchema,
  /** The amount that the user saw as not recorded. */
  unrecordedPaise: positiveAmountPaiseSchema,
});

export function isUnchanged(rejectedPayment: RejectedPayment, unrecordedPaise: number): boolean {
  return (
    !rejectedPayment.resolution && calculateUnrecordedPaise(rejectedPayment) === unrecordedPaise
  );
}

export function rejectAsChanged({ resolution }: RejectedPayment): Rejected {
  return rejectWith({ code: 'rejectedPaymentChanged', resolvedBy: resolution?.resolvedBy ?? null });
}
