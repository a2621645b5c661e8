import { randomUUID } from 'node:crypto';

import type { Mutation } from '../../../src/domain';
import {
  buildPaymentRecording,
  buildPayoutRecording,
  calculateUnrecordedPaise,
  listRejectedPayments,
} from '../../../src/domain/rejectedPayments';
import type { UserContext, WeightedGenerator } from './userContext';

function generateResolution({ random, view, today }: UserContext): Mutation | undefined {
  const row = random.pickItem(listRejectedPayments(view));
  const outcome = row?.rejectedPayment.resolution?.outcome;
  if (!row || outcome === 'recorded') return undefined;
  const { rejectedPayment, target } = row;
  const input = {
    rejectedPaymentId: rejectedPayment.id,
    unrecordedPaise: calculateUnrecordedPaise(rejectedPayment),
  };
  if (outcome) return { type: 'reopenRejectedPayment', input: { ...input, outcome } };
  if (
    rejectedPayment.kind === 'payment' &&
    target &&
    random.pickItem([true, target.duePaise > 0])
  ) {
    const amountPaise = target.duePaise > 0 ? undefined : input.unrecordedPaise;
    return buildPaymentRecording(rejectedPayment, target, randomUUID, amountPaise);
  }
  const payoutRecording = buildPayoutRecording(view, today, rejectedPayment);
  if (payoutRecording && random.pickItem([true, true, false])) return payoutRecording;
  return { type: 'resolveRejectedPayment', input: { ...input, outcome: 'writtenOff' } };
}

export const REJECTED_PAYMENT_GENERATORS: WeightedGenerator[] = [[2, generateResolution]];
