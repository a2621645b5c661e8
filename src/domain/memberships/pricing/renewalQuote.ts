import { listOpenInvoices, splitInvoiceAmount } from '../../billing/invoices/invoices';
import type { Invoice, Payment } from '../../billing/records';
import { countPeriodDays, type LocalDate, type Period } from '../../common/dates';
import { getHeldBalances, type HeldBalances } from '../../heldMoney/heldBalances';
import { getStudentSummary } from '../../students/lists/studentRoster';
import type { LibraryView } from '../../view/LibraryView';
import { getRepeatChoices } from '../drafts/enrolmentDefaults';
import { findMembershipInvoice } from '../memberships';
import { getStudentRecords } from '../studentRecords';
import { getSaleTerms, quoteSale, type SaleQuote } from './saleQuote';

/** One more period as the Renew sheet offers it. `null` for a left student, or without a price. */
export function getRenewalQuote(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): SaleQuote | null {
  const summary = getStudentSummary(view, today, studentId);
  if (!summary || summary.status === 'left') return null;
  const choices = getRepeatChoices(view, today, summary.latestMembership, {});
  const plan = view.getRecord('plans', choices.planId);
  if (!plan) return null;
  const quote = quoteSale(getSaleTerms(view, studentId, { ...choices, plan }), { periodCount: 1 });
  return quote.planPricePaise === null ? null : quote;
}

/** The fee of the student's last invoice, and its dates. */
export type LastFee = Period & { feePaise: number };

/** What a sale has to know about the student's money. */
export interface SaleAccount {
  /** The oldest first. */
  openInvoices: Invoice[];
  held: HeldBalances;
  payments: readonly Payment[];
  lastFee: LastFee | null;
}

export function getSaleAccount(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): SaleAccount {
  const records = getStudentRecords(view, studentId);
  const latest = getStudentSummary(view, today, studentId)?.latestMembership;
  const invoice = latest && findMembershipInvoice(records, latest);
  return {
    openInvoices: listOpenInvoices(records.invoices),
    held: getHeldBalances(records.payments),
    payments: records.payments,
    lastFee: invoice
      ? {
          startDate: invoice.startDate,
          endDate: invoice.endDate,
          feePaise: splitInvoiceAmount(invoice).feePaise,
        }
      : null,
  };
}

/** Whether `lastFee` was other than the quoted price would have made it. */
export function isLastFeeDifferent(lastFee: LastFee, quote: SaleQuote): boolean {
  const periodDays = countPeriodDays(quote) / (quote.periodCount ?? 1);
  const periodCount = Math.max(1, Math.round(countPeriodDays(lastFee) / periodDays));
  return lastFee.feePaise !== periodCount * quote.pricePaise;
}
