import type { LibraryView, LocalDate, SeatOption } from '../../domain';
import { describeRejection, formatDate } from '../../i18n';

export function getHolderName(view: LibraryView, holder: { studentId: string }): string {
  return view.getRecord('students', holder.studentId)?.name ?? 'another student';
}

export function describeSeatConflict(
  view: LibraryView,
  today: LocalDate,
  { conflict }: SeatOption,
): string | undefined {
  if (!conflict) return undefined;
  return describeRejection({ code: 'seatConflict', ...conflict }, view, today);
}

/** Says who had a free seat last and who has it next. */
export function describeFreeSeat(
  view: LibraryView,
  today: LocalDate,
  { recentHolder, laterBooking }: SeatOption,
): string | undefined {
  const sentences: string[] = [];
  if (recentHolder) {
    const dateText = formatDate(recentHolder.endDate, today);
    sentences.push(`Held by ${getHolderName(view, recentHolder)} until ${dateText}.`);
  }
  if (laterBooking) {
    const dateText = formatDate(laterBooking.startDate, today);
    sentences.push(`Booked by ${getHolderName(view, laterBooking)} from ${dateText}.`);
  }
  return sentences.join(' ') || undefined;
}
