import type { HeldKind, Payment, PaymentMode } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/sums';
import { isHeldKind } from '../heldMoney/heldBalances';
import type { Expense } from './records';

/** Money that changed hands. */
export type DrawerMovement = {
  id: string;
  mode: PaymentMode;
  /** Negative when it was paid out. A voided entry keeps its amount. */
  amountPaise: number;
  date: LocalDate;
  recordedBy: string;
  recordedAtMs: number;
  isVoided: boolean;
} & (
  | { kind: 'payment' | 'refund' | HeldKind | 'heldReturn'; payment: Payment }
  | { kind: 'expense'; expense: Expense }
);

/** `null` for an imported entry, and for one between held money and an invoice. */
export function getPaymentMovement(payment: Payment): DrawerMovement | null {
  const { id, mode, kind, heldAs, amountPaise, recordedBy, recordedAtMs } = payment;
  if (payment.isImported || isHeldKind(mode)) return null;
  const isPaidOut = kind === 'refund';
  return {
    id,
    kind: heldAs && isPaidOut ? 'heldReturn' : (heldAs ?? kind),
    mode,
    amountPaise: isPaidOut ? -amountPaise : amountPaise,
    date: payment.paidOn,
    recordedBy,
    recordedAtMs,
    isVoided: payment.voidReason !== null,
    payment,
  };
}

export function getExpenseMovement(expense: Expense): DrawerMovement {
  const { id, mode, date, recordedBy, recordedAtMs } = expense;
  const fields = { id, mode, date, recordedBy, recordedAtMs };
  return {
    ...fields,
    kind: 'expense',
    amountPaise: -expense.amountPaise,
    isVoided: false,
    expense,
  };
}

/** Money in less money out, without voided entries. */
export function sumMovements(movements: readonly DrawerMovement[]): number {
  return sumBy(movements, ({ amountPaise, isVoided }) => (isVoided ? 0 : amountPaise));
}

export function sumCash(movements: readonly DrawerMovement[]): number {
  return sumMovements(movements.filter(({ mode }) => mode === 'cash'));
}
