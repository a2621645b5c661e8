import {
  formatCount,
  getFirstName,
  type LibraryView,
  type LocalDate,
  type SeatDetail,
  type SeatPosition,
  type SeatRow,
} from '../../domain';
import { formatDate, formatDayAndMonth, getShiftName } from '../../i18n';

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
  if (occupancy === 'inactive') return ['Inactive', ''];
  const expiringHolder = holders.find(({ studentSummary }) => studentSummary.status === 'expiring');
  const holder = expiringHolder ?? holders[0];
  if (!holder)
    return nextBooking ? ['Booked', formatDayAndMonth(nextBooking.startDate)] : ['Free', ''];
  const firstName = getFirstName(holder.studentSummary.student.name);
  if (expiringHolder) return [firstName, 'Expiring'];
  if (occupancy === 'partial') return [firstName, `${countFreeShifts(row)} free`];
  return [firstName, holders.length > 1 ? `+${holders.length - 1} more` : ''];
}

export function joinHolderNames({ holders }: SeatRow): string {
  return holders.map(({ studentSummary }) => studentSummary.student.name).join(', ');
}

/** Says what is free, or nothing for a seat that is fully taken. */
export function describeAvailability(row: SeatRow, today: LocalDate): string {
  const { occupancy, nextBooking } = row;
  if (occupancy === 'inactive') return 'Not in use';
  if (occupancy === 'partial') return `${formatCount(countFreeShifts(row), 'shift')} free`;
  if (occupancy === 'full') return '';
  return nextBooking ? `Free, booked from ${formatDate(nextBooking.startDate, today)}` : 'Free';
}

export function describeFreeShifts({
  seat,
  occupants,
  laterBookings,
  freeShifts,
}: SeatDetail): string {
  if (!seat.isActive) return 'Not in use';
  if (occupants.length === 0) return laterBookings.length > 0 ? 'Free today' : 'Free all day';
  if (freeShifts.length === 0) return 'Taken all day';
  return `Free in ${freeShifts.map(({ name }) => name).join(', ')}`;
}

export function getSeatLabel(view: LibraryView, seatId: string): string {
  return view.getRecord('seats', seatId)?.label ?? 'a seat';
}

/** S4, or S4 (Morning) */
export function describePosition(view: LibraryView, { seatId, shiftId }: SeatPosition): string {
  const label = getSeatLabel(view, seatId);
  return shiftId === null ? label : `${label} (${getShiftName(view, shiftId)})`;
}
