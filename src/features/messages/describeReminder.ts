import type { Library, LocalDate, Reminder } from '../../domain';
import { formatInstant, getStaffName } from '../../i18n';

/** The app cannot see whether a message was sent, so the text says only that it was opened. */
export function describeReminder(reminder: Reminder, library: Library, today: LocalDate): string {
  const staffName = getStaffName(library, reminder.openedBy);
  return `Reminder opened by ${staffName} · ${formatInstant(reminder.openedAtMs, today)}`;
}
