import { getFirstName, type LibraryView, type LocalDate, type SeatOption } from '../../domain';
import { describeRejection, formatDate, getOtherStudentName, t } from '../../i18n';

export function getHolderName(view: LibraryView, holder: { studentId: string }): string {
  return getOtherStudentName(view, holder.studentId);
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
    const date = formatDate(recentHolder.endDate, today);
    sentences.push(t('seats:picker.heldUntil', { name: getHolderName(view, recentHolder), date }));
  }
  if (laterBooking) {
    const date = formatDate(laterBooking.startDate, today);
    sentences.push(t('seats:picker.bookedFrom', { name: getHolderName(view, laterBooking), date }));
  }
  return sentences.join(' ') || undefined;
}

/** `startDate` is the first date of the request, which tells a later booking from an occupant. */
export function getSeatCaption(
  view: LibraryView,
  today: LocalDate,
  { conflict, recentHolder, laterBooking }: SeatOption,
  startDate: LocalDate,
): string | null {
  if (conflict) {
    return conflict.startDate > startDate
      ? t('seats:picker.booked', { date: formatDate(conflict.startDate, today) })
      : getFirstName(getHolderName(view, conflict));
  }
  if (recentHolder) {
    const name = getFirstName(getHolderName(view, recentHolder));
    return recentHolder.endDate < today
      ? t('seats:picker.wasHeld', { name })
      : t('seats:picker.stillHeld', { name, date: formatDate(recentHolder.endDate, today) });
  }
  return (
    laterBooking && t('seats:picker.booked', { date: formatDate(laterBooking.startDate, today) })
  );
}
