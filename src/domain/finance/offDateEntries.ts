import type { Payment } from '../billing/records';
import { addDaysToDate, toDate, type LocalDate } from '../common/dates';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import type { Expense } from './records';

interface OffDatePayment {
  /** `arrived`: the server received it on the day, over a day after the phone's time for it. */
  action: 'entered' | 'corrected' | 'voided' | 'arrived';
  /** Who did `action`. */
  userId: string;
  payment: Payment;
  student: Student | undefined;
}

interface OffDateExpense {
  action: 'entered' | 'edited';
  userId: string;
  expense: Expense;
}

/** What staff did on one day that its totals do not show. */
export interface OffDateEntries {
  payments: OffDatePayment[];
  expenses: OffDateExpense[];
}

function getStartOfDayMs(date: LocalDate): number {
  return toDate(date).setHours(0, 0, 0, 0);
}

/** What was entered or edited on `date` for another date, and all that was voided on it. */
export function getOffDateEntries(view: LibraryView, _today: LocalDate, date: LocalDate): OffDateEntries {
  const startMs = getStartOfDayMs(date);
  const endMs = getStartOfDayMs(addDaysToDate(date, 1));
  const isOnDate = (instantMs = 0) => startMs <= instantMs && instantMs < endMs;

  function findPaymentAction(payment: Payment): Pick<OffDatePayment, 'action' | 'userId'> | null {
    if (payment.voided?.date === date) return { action: 'voided', userId: payment.voided.userId };
    if (payment.paidOn === date) return null;
    const userId = payment.correctedBy ?? payment.recordedBy;
    if (isOnDate(payment.recordedAtMs)) return { action: payment.correctedBy ? 'corrected' : 'entered', userId };
    return isOnDate(payment.arrivedAtMs) ? { action: 'arrived', userId } : null;
  }

  const payments: OffDatePayment[] = [];
  for (const payment of view.listRecords('payments')) {
    const found = findPaymentAction(payment);
    if (found) payments.push({ ...found, payment, student: view.getRecord('students', payment.studentId) });
  }
  payments.sort((first, second) => first.payment.recordedAtMs - second.payment.recordedAtMs);

  const expenses: OffDateExpense[] = [];
  for (const expense of view.listRecords('expenses')) {
    if (expense.date === date) continue;
    if (isOnDate(expense.recordedAtMs)) expenses.push({ action: 'entered', userId: expense.recordedBy, expense });
    else if (expense.edited?.date === date) expenses.push({ action: 'edited', userId: expense.edited.userId, expense });
  }
  expenses.sort((first, second) => first.expense.recordedAtMs - second.expense.recordedAtMs);
  return { payments, expenses };
}
