import {
  addDaysToDate,
  getEarlierDate,
  getMonthPeriod,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { sumBy } from '../common/sums';
import { compareText, compareTextIgnoringCase } from '../common/text';
import type { ExpenseFields } from '../finance/records';
import type { LibraryView } from '../view/LibraryView';
import type { MonthlyBill, MonthlyBillFields } from './records';

/** One month of a bill that is neither recorded nor skipped. */
export interface OpenBill {
  bill: MonthlyBill;
  month: LocalDate;
  dueDate: LocalDate;
}

/** A month older than this is no longer asked for. */
const OPEN_MONTH_COUNT = 12;

function getDueDate({ dueDay }: MonthlyBill, month: LocalDate): LocalDate {
  return getEarlierDate(addDaysToDate(month, dueDay - 1), getMonthPeriod(month).endDate);
}

/** By due day. */
export function listMonthlyBills(view: LibraryView): MonthlyBill[] {
  return [...view.listRecords('monthlyBills')].sort(
    (first, second) =>
      first.dueDay - second.dueDay || compareTextIgnoringCase(first.name, second.name),
  );
}

export function getMonthlyBill(view: LibraryView, _today: LocalDate, billId: string | undefined) {
  return view.getRecord('monthlyBills', billId);
}

/** The open months up to the current one, by due date. */
export function listOpenBills(view: LibraryView, today: LocalDate): OpenBill[] {
  const bills = listMonthlyBills(view);
  if (bills.length === 0) return [];
  const months = Array.from(
    { length: OPEN_MONTH_COUNT },
    (_, index) => getMonthPeriod(today, -index).startDate,
  );
  return bills
    .flatMap((bill) =>
      months
        .filter((month) => month >= bill.firstMonth && !bill.settlementsByMonth[month])
        .map((month) => ({ bill, month, dueDate: getDueDate(bill, month) })),
    )
    .sort((first, second) => compareText(first.dueDate, second.dueDate));
}

/** An overdue bill is recorded with today's date, so it is still to come only in the present. */
export function sumBillsToCome(view: LibraryView, today: LocalDate, period: Period): number {
  const billsToCome = listOpenBills(view, today).filter(({ dueDate }) =>
    isDateInPeriod(dueDate > today ? dueDate : today, period),
  );
  return sumBy(billsToCome, ({ bill }) => bill.amountPaise);
}

/** The expense that one tap records. */
export function proposeBillExpense(bill: MonthlyBillFields, today: LocalDate): ExpenseFields {
  const { category, amountPaise, mode, name } = bill;
  return { category, amountPaise, mode, date: today, note: name };
}
