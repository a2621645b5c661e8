import { getFirstName, type LibraryView, type LocalDate, type SeatOption } from '../../domain';
import { describeRejection, formatDate, getOtherStudentName, t } from '../../i18n';
import type { TileContent } from '../../shared/floorPlan/PlanTile';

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

function getShortCaption(view: LibraryView, option: SeatOption, startDate: LocalDate): string {
  const { conflict, recentHolder, laterBooking } = option;
  if (conflict && conflict.startDate > startDate) return t('seats:tile.booked');
  const holder = conflict ?? recentHolder;
  if (holder) return getFirstName(getHolderName(view, holder));
  return t(laterBooking ? 'seats:tile.booked' : 'seats:free');
}

/** A free seat with a recent holder shows that student's name on a tinted tile. */
export function getSeatOptionTile(
  view: LibraryView,
  today: LocalDate,
  option: SeatOption,
  { startDate, isSelected }: { startDate: LocalDate; isSelected: boolean },
): TileContent {
  const { seat, conflict, recentHolder } = option;
  const caption = getSeatCaption(view, today, option, startDate);
  const description = caption ? `${seat.label}, ${caption}` : seat.label;
  const freeAppearance = recentHolder ? 'held' : 'free';
  const appearance = isSelected ? 'selected' : freeAppearance;
  return {
    label: seat.label,
    caption: getShortCaption(view, option, startDate),
    appearance: conflict ? 'paid' : appearance,
    ariaLabel: t(conflict ? 'seats:picker.taken' : 'seats:picker.notTaken', { description }),
    isChecked: isSelected,
  };
}
