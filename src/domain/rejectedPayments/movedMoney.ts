import { getReceivedPayment } from '../billing/collectTarget';
import type { Refund } from '../billing/refunds';
import type { Tender } from '../billing/tenders';
import { sumAmounts } from '../common/sums';
import type { HeldSettlement } from '../heldMoney/heldSettlement';
import type { MutationContext } from '../mutations/definition';
import type { Mutation } from '../mutations/registry';
import type { MovedMoney, RejectedPayment } from './records';

type PaidOutMoney = Omit<MovedMoney, 'kind'>;

/** A refund that is kept as an advance hands nothing back. */
function listRefundedMoney({ id, amountPaise, mode, paidOn }: Refund): PaidOutMoney[] {
  return mode === 'advance' ? [] : [{ id, amountPaise, mode, paidOn }];
}

function listReturnedMoney({ id, returnedPaise, mode, paidOn }: HeldSettlement): PaidOutMoney[] {
  return returnedPaise > 0 ? [{ id, amountPaise: returnedPaise, mode, paidOn }] : [];
}

function listRefunds({ type, input }: Mutation): PaidOutMoney[] {
  if (type === 'refundPayment') return listRefundedMoney(input);
  if (type === 'settleHeldMoney') return listReturnedMoney(input);
  if (type === 'changePlan') return input.refund ? listRefundedMoney(input.refund) : [];
  if (type !== 'cancelMembership' && type !== 'markStudentLeft') return [];
  const cancellations = type === 'cancelMembership' ? [input] : (input.cancellations ?? []);
  const refunds = cancellations.flatMap(({ settlement }) =>
    settlement?.kind === 'refund' ? listRefundedMoney(settlement) : [],
  );
  const heldSettlement = type === 'markStudentLeft' && input.heldSettlement;
  return heldSettlement ? [...refunds, ...listReturnedMoney(heldSettlement)] : refunds;
}

/** One item for each act of paying or refund. An import only copies those of another register. */
export function listMovedMoney(mutation: Mutation): MovedMoney[] {
  if (mutation.type === 'importStudent' || mutation.type === 'importRenewal') return [];
  const payment = getReceivedPayment(mutation);
  if (!payment || payment.amountPaise <= 0) {
    return listRefunds(mutation).map((refund) => ({ ...refund, kind: 'refund' }));
  }
  const { id, amountPaise, mode, paidOn, upiPaise, depositPaise } = payment;
  const parts = { ...(upiPaise && { upiPaise }), ...(depositPaise && { depositPaise }) };
  return [{ id, kind: 'payment', amountPaise, mode, paidOn, ...parts }];
}

/** The sum of `listMovedMoney` under its first id, or `null` when no money changes hands. */
export function getMovedMoney(mutation: Mutation): MovedMoney | null {
  const items = listMovedMoney(mutation);
  return items[0] ? { ...items[0], amountPaise: sumAmounts(items) } : null;
}

export function calculateUnrecordedPaise({ amountPaise, recordedPaise }: RejectedPayment): number {
  return Math.max(0, amountPaise - recordedPaise);
}

/** How the next `addedPaise` of the money was paid. Of a split, the cash is recorded first. */
export function getNextTender(rejectedPayment: RejectedPayment, addedPaise: number): Tender {
  const { amountPaise, recordedPaise, mode, upiPaise } = rejectedPayment;
  const cashPaise = amountPaise - (upiPaise ?? 0) - recordedPaise;
  if (!upiPaise || addedPaise <= cashPaise) return { mode };
  return cashPaise > 0 ? { mode, upiPaise: addedPaise - cashPaise } : { mode: 'upi' };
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
