import { getReceivedPayment } from '../billing/collectTarget';
import type { MutationContext } from '../mutations/definition';
import type { Mutation } from '../mutations/registry';
import type { MovedMoney, RejectedPayment } from './records';

function listRefunds({ type, input }: Mutation): Omit<MovedMoney, 'kind'>[] {
  if (type === 'refundPayment') return [input];
  if (type !== 'cancelMembership' && type !== 'markStudentLeft') return [];
  const cancellations = type === 'cancelMembership' ? [input] : (input.cancellations ?? []);
  return cancellations.flatMap(({ settlement }) =>
    settlement?.kind === 'refund' ? [settlement] : [],
  );
}

/** `null` when no money changes hands. An import only copies payments from another register. */
export function getMovedMoney(mutation: Mutation): MovedMoney | null {
  if (mutation.type === 'importStudent') return null;
  const refunds = listRefunds(mutation);
  if (refunds[0]) {
    const { id, mode, paidOn } = refunds[0];
    const amountPaise = refunds.reduce((sum, refund) => sum + refund.amountPaise, 0);
    return { id, kind: 'refund', amountPaise, mode, paidOn };
  }
  const payment = getReceivedPayment(mutation);
  const id = payment?.paymentIds[0];
  if (!payment || !id) return null;
  const { amountPaise, mode, paidOn } = payment;
  return { id, kind: 'payment', amountPaise, mode, paidOn };
}

export function calculateUnrecordedPaise({ amountPaise, recordedPaise }: RejectedPayment): number {
  return Math.max(0, amountPaise - recordedPaise);
}

/** The fields that change when `addedPaise` of the money becomes a payment. */
export function addRecordedAmount(
  rejectedPayment: RejectedPayment,
  addedPaise: number,
  { member, today }: Pick<MutationContext, 'member' | 'today'>,
): Partial<RejectedPayment> {
  const recordedPaise = rejectedPayment.recordedPaise + addedPaise;
  if (recordedPaise < rejectedPayment.amountPaise) return { recordedPaise };
  return {
    recordedPaise,
    payer: null,
    resolution: { outcome: 'recorded', resolvedBy: member.userId, resolvedOn: today },
  };
}
