import {
  formatRupees,
  joinDetails,
  type Finding,
  type FindingValue,
  type LocalDate,
} from '../domain';
import { formatDate, formatPeriod } from './dateFormat';
import { getPaymentModeLabel } from './feeText';
import { t } from './translate';

function formatValue(value: FindingValue | null, today: LocalDate): string {
  if (!value) return '';
  const { amountPaise, mode, category, date, period, outcome } = value;
  return joinDetails([
    amountPaise !== undefined && formatRupees(amountPaise),
    category && t(`common:expenseCategory.${category}`),
    mode && getPaymentModeLabel(mode),
    date && formatDate(date, today),
    period && formatPeriod(period, today),
    outcome && t(`rejectedPayments:outcome.${outcome}`),
  ]);
}

/** What was done, and the sentence that holds the old and new values. */
export function describeFinding({ kind, previous, next }: Finding, today: LocalDate) {
  const values = { previous: formatValue(previous, today), next: formatValue(next, today) };
  const title = t(`review:title.${kind}`);
  if (kind === 'pause' && next?.period && next.date) {
    const dates = { period: formatPeriod(next.period, today), next: formatDate(next.date, today) };
    return { title, change: t('review:change.pause', { ...values, ...dates }) };
  }
  return { title, change: describeChange(kind, values) };
}

function describeChange(kind: Finding['kind'], values: { previous: string; next: string }): string {
  switch (kind) {
    case 'heldReturn':
      return values.next;
    case 'refund':
    case 'lateArrival':
    case 'feeBelowPlan':
    case 'shortClosing':
      return t(`review:change.${kind}`, values);
    case 'backdatedPayment':
    case 'backdatedExpense':
      return t('review:change.backdated', values);
    default:
      return t('review:change.edited', values);
  }
}
