import {
  findMostUrgentStudent,
  getFirstName,
  isPendingSync,
  listSeatStudents,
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
import type { TileContent } from '../../shared/floorPlan/PlanTile';
import {
  describeStudent,
  joinAriaLabel,
  type StudentTileText,
} from '../../shared/floorPlan/studentTile';

function countFreeShifts({ summary }: SeatRow): number {
  return summary.takenShifts.filter((isTaken) => !isTaken).length;
}

function describeEmptySeat({ occupancy, trial, nextBooking }: SeatRow): StudentTileText {
  if (occupancy === 'inactive') {
    const caption = t('seats:tile.inactive');
    return { appearance: 'inactive', caption, description: caption };
  }
  if (trial) {
    const description = t('floorPlan:trialOf', { name: trial.name });
    return { appearance: 'held', caption: t('floorPlan:trial'), description };
  }
  if (!nextBooking)
    return { appearance: 'free', caption: t('seats:free'), description: t('seats:free') };
  const date = formatDayAndMonth(nextBooking.startDate);
  const description = t('seats:picker.booked', { date });
  return { appearance: 'free', caption: t('seats:tile.booked'), description };
}

/** Of several students on a seat, the one who most needs attention decides. */
export function describeSeat(row: SeatRow, today: LocalDate): StudentTileText {
  const summary = findMostUrgentStudent(listSeatStudents(row));
  if (!summary || row.occupancy === 'inactive') return describeEmptySeat(row);
  const text = describeStudent(summary, today);
  if (text.appearance !== 'paid' || row.occupancy !== 'partial') return text;
  const caption = t('seats:tile.freeShifts', { freeCount: countFreeShifts(row) });
  return { appearance: 'partial', caption, description: caption };
}

export function isSeatPendingSync({ summary }: SeatRow): boolean {
  return isPendingSync(summary.seat) || summary.occupants.some(isPendingSync);
}

export function getSeatTile(row: SeatRow, today: LocalDate, isSelected: boolean): TileContent {
  const { label } = row.summary.seat;
  const { appearance, caption, description } = describeSeat(row, today);
  const isPending = isSeatPendingSync(row);
  return {
    label,
    caption,
    appearance: isSelected ? 'selected' : appearance,
    ariaLabel: joinAriaLabel([
      label,
      caption,
      ...listSeatStudents(row).map(({ student }) => getFirstName(student.name)),
      description,
      isPending && t('common:pendingSync'),
      isSelected && t('seats:selected'),
    ]),
    isChecked: isSelected,
    isPendingSync: isPending,
  };
}

export function joinStudentNames(row: SeatRow): string {
  return listSeatStudents(row)
    .map(({ student }) => student.name)
    .join(', ');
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
