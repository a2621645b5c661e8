import type { Payment } from '../billing/records';
import type { LocalDate, Period } from '../common/dates';
import type { ExpenseCategory } from '../finance/records';
import type { BaseRecord } from '../records';
import type { Resolution } from '../rejectedPayments/records';

export type FindingKind =
  | 'void'
  | 'refundVoid'
  | 'correction'
  | 'refund'
  | 'heldReturn'
  | 'backdatedPayment'
  | 'lateArrival'
  | 'rejectedPaymentResolution'
  | 'cancellation'
  | 'waiver'
  | 'discount'
  | 'loweredInvoice'
  | 'feeBelowPlan'
  | 'agreedPrice'
  | 'loweredPlanPrice'
  | 'newPlan'
  | 'lengthenedPlan'
  | 'loweredLockerPrice'
  | 'unbilledLocker'
  | 'unbilledUpgrade'
  | 'addedDays'
  | 'pause'
  | 'studentDeletion'
  | 'unsettledErasure'
  | 'backdatedExpense'
  | 'expenseEdit'
  | 'expenseDeletion'
  | 'shortClosing';

/** One side of a change. It is never erased, so it holds no text that a user typed. */
export interface FindingValue {
  amountPaise?: number;
  mode?: Payment['mode'];
  category?: ExpenseCategory;
  date?: LocalDate;
  period?: Period;
  outcome?: Resolution['outcome'];
}

/** One way in which a mutation lowered income or moved it. */
export interface Finding {
  kind: FindingKind;
  /** The record that changed. `kind` implies its collection. */
  recordId: string;
  studentId: string | null;
  previous: FindingValue | null;
  next: FindingValue | null;
}

/** The findings of one mutation by another member than the owner. Only the server creates it. */
export interface ReviewItem extends BaseRecord {
  userId: string;
  /** The device's time when the user saved. */
  createdAtMs: number;
  serverTimeMs: number;
  findings: Finding[];
  /** `null` until the owner ticks it off. */
  reviewedOn: LocalDate | null;
}
