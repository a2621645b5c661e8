import type { PaymentMode } from '../billing/records';
import type { ExpenseCategory } from '../finance/records';

/** What the activity log keeps of a mutation: ids and amounts, and no personal data. */
export interface ActivityDetails {
  studentId?: string;
  otherStudentId?: string;
  invoiceId?: string;
  /** The shift, seat, plan, template or expense that changed. */
  recordId?: string;
  recordCount?: number;
  amountPaise?: number;
  previousAmountPaise?: number;
  discountPaise?: number;
  paidPaise?: number;
  mode?: PaymentMode;
  category?: ExpenseCategory;
}
