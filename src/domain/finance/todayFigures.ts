import type { LocalDate } from '../common/dates';
import type { LibraryView } from '../view/LibraryView';
import { listPeriodPayments, sumPayments, type CollectionTotals } from './totals';

/** What is dated today. With a `userId`, only what that member recorded. */
export function getTodayCollections(
  view: LibraryView,
  today: LocalDate,
  userId: string | null,
): CollectionTotals {
  const payments = listPeriodPayments(view, { startDate: today, endDate: today });
  return sumPayments(payments.filter(({ recordedBy }) => userId === null || recordedBy === userId));
}
