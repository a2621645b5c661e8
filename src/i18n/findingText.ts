import { formatRupees, joinDetails, type LocalDate } from '../domain';
import type { Finding, FindingKind, FindingValue } from '../domain/review';
import { formatDate, formatPeriod } from './dateFormat';
import { getPaymentModeLabel } from './feeText';
import { t } from './translate';

type ValueTexts = Partial<Record<keyof FindingValue, string>>;

function formatFields(value: FindingValue | null, today: LocalDate): ValueTexts {
  const { amountPaise, category, mode, date, period, outcome } = value ?? {};
  return {
    amountPaise: amountPaise === undefined ? undefined : formatRupees(amountPaise),
    category: category && t(`common:expenseCategory.${category}`),
    mode: mode && getPaymentModeLabel(mode),
    date: date && formatDate(date, today),
    period: period && formatPeriod(period, today),
    outcome: outcome && t(`rejectedPayments:outcome.${outcome}`),
  };
}

function describeChange(kind: FindingKind, values: { previous: string; next: string }): string {
  switch (kind) {
    case 'refund':
    case 'lateArrival':
    case 'feeBelowPlan':
    case 'pause':
    case 'shortClosing':
      return t(`review:change.${kind}`, values);
    case 'backdatedPayment':
    case 'backdatedExpense':
      return t('review:change.backdated', values);
    default:
      return t('review:change.edited', values);
  }
}

/** `change` has the old and new values that differ, and `context` the other fields. */
export function describeFinding(finding: Finding, today: LocalDate) {
  const { kind } = finding;
  const previous = formatFields(finding.previous, today);
  const next = formatFields(finding.next, today);
  const fieldNames = Object.keys(next) as (keyof FindingValue)[];
  const changedNames = fieldNames.filter(
    (name) => previous[name] && next[name] && previous[name] !== next[name],
  );
  const otherText = joinDetails(
    fieldNames
      .filter((name) => !changedNames.includes(name))
      .map((name) => next[name] ?? previous[name]),
  );
  const title = t(`review:title.${kind}`);
  if (changedNames.length === 0) return { title, change: otherText, context: '' };
  const values = {
    previous: joinDetails(changedNames.map((name) => previous[name])),
    next: joinDetails(changedNames.map((name) => next[name])),
  };
  return { title, change: describeChange(kind, values), context: otherText };
}
