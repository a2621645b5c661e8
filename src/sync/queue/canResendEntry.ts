import { dateSchema, type LocalDate } from '../../domain';
import type { RejectedEntry } from '../syncTypes';

function hasDateAfter(value: unknown, date: LocalDate): boolean {
  if (typeof value === 'string') return value > date && dateSchema.safeParse(value).success;
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some((field) => hasDateAfter(field, date));
}

/**
 * A form takes its dates from the clock. After `clockAhead`, a resend would save a membership that
 * starts on the wrong clock's date, so an entry with a future date must be corrected in its form.
 */
export function canResendEntry({ entry, rejection }: RejectedEntry, today: LocalDate): boolean {
  const isDatedAhead = rejection.code === 'clockAhead' && entry.localDate > today;
  return !isDatedAhead || !hasDateAfter(entry.input, today);
}
