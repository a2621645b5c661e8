import type { LocalDate, Period } from '../../domain';
import { formatDate, formatMonth, formatPeriod, isWholeMonth } from '../../i18n';

/** January 2027, 5 Jan – 9 Jan, or 5 Jan */
export function formatPeriodLabel(period: Period, today: LocalDate): string {
  if (isWholeMonth(period)) return formatMonth(period.startDate);
  if (period.startDate === period.endDate) return formatDate(period.startDate, today);
  return formatPeriod(period, today);
}
