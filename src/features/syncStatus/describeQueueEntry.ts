import { joinDetails, type LibraryView, type LocalDate } from '../../domain';
import { t } from '../../i18n';
import type { QueueEntry } from '../../sync';
import { getPresenter } from '../presentations';

/** `view` is `null` for a library that is not open. */
export function describeQueueEntry(
  entry: QueueEntry,
  view: LibraryView | null,
  today: LocalDate,
): { title: string; details: string } {
  const name = entry.studentName ?? t('syncStatus:entry.unnamedStudent');
  const context = { name, view, today };
  const { title, details = [] } = getPresenter(entry.type).describeEntry(entry.input, context);
  return { title, details: joinDetails(details) };
}
