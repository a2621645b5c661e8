import type { Payment } from '../billing/records';
import { addDaysToDate, getStartOfDayMs, type LocalDate } from '../common/dates';
import type { Student } from '../students/records';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import type { DeletedExpense, Expense } from './records';

interface OffDatePayment {
  /** `arrived`: the server received it on the day, over a day after the phone's time for it. */
  action: 'entered' | 'corrected' | 'voided' | 'arrived';
  /** Who did `action`. */
  userId: string;
  payment: Payment;
  student: Student;
}

interface OffDateExpense {
  action: 'entered' | 'edited' | 'deleted';
  userId: string;
  expense: Expense & Partial<DeletedExpense>;
}

/** What concerns one day and is not in its totals. */
export interface OffDateEntries {
  payments: OffDatePayment[];
  expenses: OffDateExpense[];
}

/** Returns a test of whether an instant falls on `date` in this device's time zone. */
function createDayTest(date: LocalDate) {
  const startMs = getStartOfDayMs(date);
  const endMs = getStartOfDayMs(addDaysToDate(date, 1));
  return (instantMs = 0) => startMs <= instantMs && instantMs < endMs;
}

const listOffDatePayments = memoize((ledgers: readonly Ledger[], date: LocalDate) => {
  const isOnDate = createDayTest(date);

  function findAction(payment: Payment): Pick<OffDatePayment, 'action' | 'userId'> | null {
    const { voided, correctedBy, recordedBy } = payment;
    if (voided && (voided.date === date || payment.paidOn === date))
      return { action: 'voided', userId: voided.userId };
    if (payment.paidOn === date) return null;
    const userId = correctedBy ?? recordedBy;
    if (isOnDate(payment.recordedAtMs))
      return { action: correctedBy ? 'corrected' : 'entered', userId };
    return isOnDate(payment.arrivedAtMs) ? { action: 'arrived', userId } : null;
  }

  const entries: OffDatePayment[] = [];
  for (const { student, payments } of ledgers) {
    for (const payment of payments) {
      const found = findAction(payment);
      if (found) entries.push({ ...found, payment, student });
    }
  }
  return entries;
});

const listOffDateExpenses = memoize((expenses: readonly Expense[], date: LocalDate) => {
  const isOnDate = createDayTest(date);
  const entries: OffDateExpense[] = [];
  for (const expense of expenses) {
    if (expense.date === date) continue;
    if (isOnDate(expense.recordedAtMs)) {
      entries.push({ action: 'entered', userId: expense.recordedBy, expense });
    } else if (expense.edited?.date === date) {
      entries.push({ action: 'edited', userId: expense.edited.userId, expense });
    }
  }
  return entries.sort((first, second) => first.expense.recordedAtMs - second.expense.recordedAtMs);
});

/** What was entered or edited on `date` for another date, and the voids and deletions on or of it. */
export function getOffDateEntries(
  view: LibraryView,
  _today: LocalDate,
  date: LocalDate,
): OffDateEntries {
  const payments = view
    .listLedgerGroups()
    .flatMap((ledgers) => listOffDatePayments(ledgers, date))
    .sort((first, second) => first.payment.recordedAtMs - second.payment.recordedAtMs);
  const deletions = view
    .listRecords('deletedExpenses')
    .filter((expense) => expense.date === date || expense.deleted.date === date)
    .map((expense) => ({ action: 'deleted' as const, userId: expense.deleted.userId, expense }));
  const expenses = [...listOffDateExpenses(view.listRecords('expenses'), date), ...deletions];
  return { payments, expenses };
}
