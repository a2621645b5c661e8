import type { HeldKind, Payment, PaymentFields, RefundPart } from '../billing/records';
import type { LocalDate } from '../common/dates';
import type { Expense } from '../finance/records';
import type { Rejection } from '../mutations/rejections';
import type { BaseRecord } from '../records';

/** What became of rejected money that was not recorded. */
export const REJECTED_PAYMENT_OUTCOMES = ['duplicate', 'returned', 'writtenOff'] as const;

export type RejectedPaymentOutcome = (typeof REJECTED_PAYMENT_OUTCOMES)[number];

export interface Resolution {
  outcome: RejectedPaymentOutcome | 'recorded';
  resolvedBy: string;
  resolvedOn: LocalDate;
}

/** What a refund comes out of. */
export type RefundSource =
  | { invoiceId: string; refundParts?: RefundPart[] }
  | { membershipId: string }
  | { heldKinds: HeldKind[] };

export interface HandedBackMoney extends Pick<PaymentFields, 'amountPaise' | 'mode'> {
  id: string;
  source: RefundSource;
}

/** The money that a mutation receives, refunds or spends. */
export interface MovedMoney extends Omit<PaymentFields, 'note'> {
  kind: Payment['kind'] | 'expense';
  /** The id of its first payment or of its expense, which a resend and a correction both keep. */
  id: string;
  /** With `kind: 'expense'`. */
  expense?: Pick<Expense, 'category' | 'note' | 'settledBill'>;
  /** With `kind: 'refund'`. Only Mark left has more than one. */
  refunds?: HandedBackMoney[];
  /** The part of `amountPaise` that came by UPI, beside cash. */
  upiPaise?: number;
  /** The part of `amountPaise` that was given as a deposit. */
  depositPaise?: number;
}

/** Money that changed hands in a rejected mutation. Only the server creates this record. */
export interface RejectedPayment
  extends BaseRecord, MovedMoney, Pick<Payment, 'recordedBy' | 'recordedAtMs'> {
  /** Can be the id of a student whose admission was never saved. */
  studentId: string | null;
  /** From a former member's admission, which nobody can correct. Removed on resolution. */
  payer: { name: string; mobile: string } | null;
  rejection: Rejection;
  /** The part of `amountPaise` that has since become a payment, a refund or an expense. */
  recordedPaise: number;
  /** `null` while some of the money is unaccounted for. */
  resolution: Resolution | null;
}
