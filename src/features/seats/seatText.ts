import {
  getFirstName,
  type LibraryView,
  type LocalDate,
  type SeatDetail,
  type SeatPosition,
  type SeatRow,
} from '../../domain';
import {
  formatDate,
  formatDayAndMonth,
  getSeatLabel,
  getShiftName,
  getShiftNames,
  t,
} from '../../i18n';

export type SeatAppearance = SeatRow['occupancy'] | 'expiring';

export function getSeatAppearance({ occupancy, holders }: SeatRow): SeatAppearance {
  return holders.some(({ studentSummary }) => studentSummary.status === 'expiring')
    ? 'expiring'
    : occupancy;
}

function countFreeShifts({ summary }: SeatRow): number {
  return summary.takenShifts.filter((isTaken) => !isTaken).length;
}

/** The two short lines of a tile. An expiring holder is named before any other. */
export function getTileCaptions(row: SeatRow): [string, string] {
  const { occupancy, holders, nextBooking } = row;
  if (occupancy === 'inactive') return [t('seats:tile.inactive'), ''];
  const expiringHolder = holders.find(({ studentSummary }) => studentSummary.status === 'expiring');
  const holder = expiringHolder ?? holders[0];
  if (!holder)
    return nextBooking
      ? [t('seats:tile.booked'), formatDayAndMonth(nextBooking.startDate)]
      : [t('seats:free'), ''];
  const firstName = getFirstName(holder.studentSummary.student.name);
  if (expiringHolder) return [firstName, t('seats:expiring')];
  if (occupancy === 'partial')
    return [firstName, t('seats:tile.freeShifts', { freeCount: countFreeShifts(row) })];
  return [
    firstName,
    holders.length > 1 ? t('seats:tile.moreHolders', { otherCount: holders.length - 1 }) : '',
  ];
}

export function joinHolderNames({ holders }: SeatRow): string {
  return holders.map(({ studentSummary }) => studentSummary.student.name).join(', ');
}

/** Says what is free, or nothing for a seat that is fully taken. */
export function describeAvailability(row: SeatRow, today: LocalDate): string {
  const { occupancy, nextBooking } = row;
  if (occupancy === 'inactive') return t('seats:filter.inactive');
  if (occupancy === 'partial') return t('seats:freeShiftCount', { count: countFreeShifts(row) });
  if (occupancy === 'full') return '';
  return nextBooking
    ? t('seats:freeUntilBooking', { date: formatDate(nextBooking.startDate, today) })
    : t('seats:free');
}

export function describeFreeShifts(
  view: LibraryView,
  { seat, occupants, laterBookings, freeShiftIds }: SeatDetail,
): string {
  if (!seat.isActive) return t('seats:filter.inactive');
  if (occupants.length === 0)
    return laterBookings.length > 0 ? t('seats:detail.freeToday') : t('seats:detail.freeAllDay');
  if (freeShiftIds.length === 0) return t('seats:detail.takenAllDay');
  return t('seats:detail.freeIn', {
    shifts: freeShiftIds.map((shiftId) => getShiftName(view, shiftId)).join(', '),
  });
}

/** S4, or S4 (Morning) */
export function describePosition(view: LibraryView, { seatId, shiftIds }: SeatPosition): string {
  const label = getSeatLabel(view, seatId);
  return shiftIds.length === 0 ? label : `${label} (${getShiftNames(view, shiftIds)})`;
}
