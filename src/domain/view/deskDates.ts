import { calculateInvoiceTotal } from '../billing/invoices/invoices';
import type { Invoice } from '../billing/records';
import { getLaterDate, type LocalDate } from '../common/dates';

// A "last desk date" is the last date on which the phone loads a record at start-up.

export const ALWAYS: LocalDate = '9999-12-31';
export const NEVER: LocalDate = '0000-01-31';

/** Sorts with the last day of the month of `date`. It is only compared, and need not exist. */
export function getMonthEndBound(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}31`;
}

export function findLastDate(dates: readonly LocalDate[]): LocalDate {
  return dates.reduce(getLaterDate, NEVER);
}

/** Neither due nor overpaid. */
export function isInvoiceSettled(invoice: Invoice): boolean {
  return invoice.paidPaise === calculateInvoiceTotal(invoice);
}
