import { calculateBill, type Bill, type PaymentAct } from '../payments/paymentAct';
import type { CollectTarget } from './collectTarget';

export interface CollectChoices {
  isAdvanceUsed: boolean;
  /** A refused payment that is being recorded. */
  receivedPayment?: PaymentAct;
}

/** Money that was already received keeps its deposit, and does not draw on an advance. */
export function getCollectBill(target: CollectTarget, choices: CollectChoices): Bill {
  const { isAdvanceUsed, receivedPayment } = choices;
  return {
    invoices: target.invoices,
    depositPaise: receivedPayment?.depositPaise ?? 0,
    heldAdvancePaise: isAdvanceUsed && !receivedPayment ? target.heldBalances.advance : 0,
  };
}

/** What `amountPaise` exceeds the bill by, which can be kept as an advance. */
export function calculateExcess(bill: Bill, amountPaise: number): number {
  return Math.max(0, amountPaise - calculateBill(bill).toCollectPaise);
}
