import type { InvoiceStatus } from './billing/invoices';
import { PAYMENT_MODES, type PaymentMode } from './billing/records';
import type { ExpenseCategory } from './finance/records';
import type { Member } from './library/library';
import type { StudentStatus } from './memberships/memberships';
import type { PlanFields } from './plans/records';

export const FULL_DAY_LABEL = 'Full day';

export const PLAN_TYPE_LABELS: Record<PlanFields['type'], string> = {
  full_day: FULL_DAY_LABEL,
  shift: 'By shift',
};

export const ROLE_LABELS: Record<Member['role'], string> = { owner: 'Owner', manager: 'Manager' };

export const PAYMENT_MODE_LABELS: Record<PaymentMode, string> = {
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
  bank: 'Bank',
  other: 'Other',
};

export const PAYMENT_MODE_OPTIONS = PAYMENT_MODES.map((mode) => ({
  value: mode,
  label: PAYMENT_MODE_LABELS[mode],
}));

/** Follows an amount in a sentence: ₹500 by UPI. */
export const PAYMENT_MODE_PHRASES: Record<PaymentMode, string> = {
  cash: 'in cash',
  upi: 'by UPI',
  card: 'by card',
  bank: 'by bank transfer',
  other: 'by another mode',
};

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  rent: 'Rent',
  electricity: 'Electricity',
  internet: 'Internet',
  salary: 'Salary',
  maintenance: 'Maintenance',
  supplies: 'Supplies',
  other: 'Other',
};

export const STUDENT_STATUS_LABELS: Record<StudentStatus, string> = {
  active: 'Active',
  expiring: 'Expiring soon',
  expired: 'Expired',
  left: 'Left',
};

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  due: 'Due',
  partial: 'Partial',
  paid: 'Paid',
};
