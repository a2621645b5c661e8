import type { LocalDate } from '../../common/dates';
import { LIMITS } from '../../common/limits';
import type { Rejection } from '../../mutations/rejections';
import { countBilledDays } from '../../pauses/pausedDays';
import type { LibraryView } from '../../view/LibraryView';
import { findUnbilledChange } from '../billedPeriod';
import { calculateSeriesEndDate, findPeriodCount, listPeriodCounts } from '../pricing/planPeriods';
import { getSaleTerms, quoteSale, type SaleTerms } from '../pricing/saleQuote';
import type { Membership } from '../records';
import type { MembershipDraftRequest } from './membershipDraft';

type StoredSale = Membership & SaleTerms;

/** An edit keeps an end date that its plan did not set, such as that of resumed days. */
function getDefaultEndDate(terms: SaleTerms, stored: StoredSale | null, periodCount: number) {
  if (!stored) return calculateSeriesEndDate(terms, periodCount);
  if (stored.resumedFromId || stored.billedRate || stored.pauses?.length) return stored.endDate;
  if (stored.plan.id !== terms.plan.id) return calculateSeriesEndDate(terms, 1);
  const storedCount = findPeriodCount(stored, stored.endDate);
  return storedCount ? calculateSeriesEndDate(terms, storedCount) : stored.endDate;
}

/** The dates of a sale or an edit, and their price. */
export function draftPeriod(
  view: LibraryView,
  today: LocalDate,
  { studentId, choices, previous, isLimitedToInvoice }: MembershipDraftRequest,
  { plan, shiftIds }: Pick<SaleTerms, 'plan' | 'shiftIds'>,
) {
  const { startDate } = choices;
  const terms = getSaleTerms(view, studentId, { plan, shiftIds, startDate });
  const storedPlan = view.getRecord('plans', previous?.planId);
  const stored =
    previous && storedPlan
      ? { ...previous, ...getSaleTerms(view, studentId, { ...previous, plan: storedPlan }) }
      : null;
  const periodCounts = stored ? [] : listPeriodCounts(terms);
  const periodCount = periodCounts.includes(choices.periodCount) ? choices.periodCount : 1;
  const defaultEndDate = getDefaultEndDate(terms, stored, periodCount);
  const endDate = choices.endDate ?? defaultEndDate;
  const dayCount = countBilledDays({ startDate, endDate, pauses: previous?.pauses });

  let rejection: Rejection | null = null;
  if (dayCount < 1 || dayCount > LIMITS.membershipDays) rejection = { code: 'invalidPeriod' };
  else if (isLimitedToInvoice && stored)
    rejection = findUnbilledChange({ ...terms, endDate }, stored, today);
  else if (isLimitedToInvoice && endDate > defaultEndDate)
    rejection = { code: 'periodAboveInvoice', latestEndDate: defaultEndDate };

  // A member without `fees` bills whole periods, however early the membership ends.
  const billedEndDate = isLimitedToInvoice || rejection ? defaultEndDate : endDate;
  const quote = quoteSale(terms, { endDate: billedEndDate });
  return { periodCounts, defaultEndDate, endDate, quote, rejection };
}
