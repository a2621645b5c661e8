import type { LocalDate } from '../common/dates';
import { getStudentSummary } from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { getRepeatChoices } from './enrolmentDefaults';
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
