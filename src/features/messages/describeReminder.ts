import type { Library, LocalDate, Reminder } from '../../domain';
import { formatInstant, getStaffName, t } from '../../i18n';

/** The app cannot see whether a message was sent, so the text says only that it was opened. */
export function describeReminder(reminder: Reminder, library: Library, today: LocalDate): string {
  return t(`messages:contact.${reminder.kind ?? 'reminder'}`, {
    name: getStaffName(library, reminder.openedBy),
    time: formatInstant(reminder.openedAtMs, today),
  });
}
