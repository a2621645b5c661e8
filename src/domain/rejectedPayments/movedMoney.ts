import { getReceivedPayment } from '../billing/collecting/collectTarget';
import type { Refund } from '../billing/corrections/refunds';
import type { Tender } from '../billing/payments/tenders';
import { HELD_KINDS } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { sumAmounts } from '../common/sums';
import type { HeldSettlement } from '../heldMoney/heldSettlement';
import type { MutationContext } from '../mutations/definition';
import type { Mutation } from '../mutations/registry';
import type { HandedBackMoney, MovedMoney, RefundSource, RejectedPayment } from './records';

function createRefundMoney(paidOn: LocalDate, refund: HandedBackMoney): MovedMoney {
  const { id, amountPaise, mode } = refund;
  return { id, kind: 'refund', amountPaise, mode, paidOn, refunds: [refund] };
}

/** A refund that is kept as an advance hands nothing back. */
function listRefundedMoney(refund: Refund, source: RefundSource): MovedMoney[] {
  const { id, amountPaise, mode, paidOn } = refund;
  return mode === 'advance' ? [] : [createRefundMoney(paidOn, { id, amountPaise, mode, source })];
}

function listReturnedMoney(settlement: HeldSettlement): MovedMoney[] {
  const { id, returnedPaise: amountPaise, mode, paidOn, expectedBalances } = settlement;
  const source = { heldKinds: HELD_KINDS.filter((kind) => expectedBalances[kind] !== undefined) };
  return amountPaise > 0 ? [createRefundMoney(paidOn, { id, amountPaise, mode, source })] : [];
}

function listRefunds({ type, input }: Mutation): MovedMoney[] {
  if (type === 'refundPayment') {
    const { invoiceId, refundParts } = input;
    return listRefundedMoney(input, { invoiceId, ...(refundParts && { refundParts }) });
  }
  if (type === 'settleHeldMoney') return listReturnedMoney(input);
  if (type === 'changePlan') {
    const { refund, membershipId } = input;
    return refund ? listRefundedMoney(refund, { membershipId }) : [];
  }
  if (type !== 'cancelMembership' && type !== 'markStudentLeft') return [];
  const cancellations = type === 'cancelMembership' ? [input] : (input.cancellations ?? []);
  const refunds = cancellations.flatMap(({ settlement, membershipId }) =>
    settlement?.kind === 'refund' ? listRefundedMoney(settlement, { membershipId }) : [],
  );
  const heldSettlement = type === 'markStudentLeft' && input.heldSettlement;
  return heldSettlement ? [...refunds, ...listReturnedMoney(heldSettlement)] : refunds;
}

function getSpentMoney({ input }: Mutation<'addExpense' | 'recordMonthlyBill'>): MovedMoney {
  const { id, amountPaise, mode, date, category, note } = input;
  const bill = 'billId' in input && { settledBill: { billId: input.billId, month: input.month } };
  const expense = { category, note, ...bill };
  return { id, kind: 'expense', amountPaise, mode, paidOn: date, expense };
}

/** One item for each act of paying, refund or expense. An import only copies another register. */
export function listMovedMoney(mutation: Mutation): MovedMoney[] {
  if (mutation.type === 'importStudent' || mutation.type === 'importRenewal') return [];
  if (mutation.type === 'addExpense' || mutation.type === 'recordMonthlyBill') {
    return [getSpentMoney(mutation)];
  }
  const payment = getReceivedPayment(mutation);
  if (!payment || payment.amountPaise <= 0) return listRefunds(mutation);
  const { id, amountPaise, mode, paidOn, upiPaise, depositPaise } = payment;
  const parts = { ...(upiPaise && { upiPaise }), ...(depositPaise && { depositPaise }) };
  return [{ id, kind: 'payment', amountPaise, mode, paidOn, ...parts }];
}

/** The sum of `listMovedMoney` under its first id, or `null` when no money changes hands. */
export function getMovedMoney(mutation: Mutation): MovedMoney | null {
  const items = listMovedMoney(mutation);
  if (!items[0]) return null;
  const refunds = items.flatMap((item) => item.refunds ?? []);
  return { ...items[0], amountPaise: sumAmounts(items), ...(refunds.length > 0 && { refunds }) };
}

export function getMoneyCollectionName({ kind }: MovedMoney): 'expenses' | 'payments' {
  return kind === 'expense' ? 'expenses' : 'payments';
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

/** The fields that change when `addedPaise` of the money is recorded. */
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
