import { addDaysToDate, getLaterDate, type LocalDate } from '../../common/dates';
import { isUnreleased } from '../../memberships/memberships';
import type { MembershipFields } from '../../memberships/records';
import { hasSameShifts, hasShiftIdOverlap, toShiftIds } from '../../plans/shifts';
import { getStudentRoster } from '../../students/lists/studentRoster';
import type { LibraryView } from '../../view/LibraryView';
import { listSeatHolds } from '../seatHolds';
import { isHeldOn } from '../seats';
import { listUnreservedMemberships } from '../unreserved';
import { getSeatMap } from './seatMap';

/** A sale or a move. */
export type SeatBooking = Omit<MembershipFields, 'planId'> & { studentId: string };

/** Why an allowed booking needs a confirmation. */
export type SeatWarning =
  | { kind: 'lateHolder'; studentId: string; seatId: string; lateDays: number }
  /** The counts are those before the booking. */
  | { kind: 'overbooked'; shiftId: string | null; freeCount: number; unreservedCount: number };

/** The student's memberships in the same shifts that `booking` follows or replaces. */
function listContinued(view: LibraryView, { studentId, shiftIds }: SeatBooking, date: LocalDate) {
  return view
    .listStudentRecords('memberships', studentId)
    .filter(isUnreleased)
    .filter(({ startDate, endDate }) => startDate <= date && endDate >= addDaysToDate(date, -1))
    .filter((membership) => hasSameShifts(membership.shiftIds, shiftIds));
}

function findLateHolder(
  view: LibraryView,
  today: LocalDate,
  booking: SeatBooking,
): SeatWarning | null {
  const { seatId } = booking;
  if (seatId === null) return null;
  const holder = getStudentRoster(view, today).summariesByStatus.expired.find(
    ({ student, lateDays, latestMembership }) =>
      lateDays > 0 &&
      student.id !== booking.studentId &&
      latestMembership?.seatId === seatId &&
      hasShiftIdOverlap(view.listRecords('shifts'), latestMembership.shiftIds, booking.shiftIds),
  );
  if (!holder) return null;
  return { kind: 'lateHolder', studentId: holder.student.id, seatId, lateDays: holder.lateDays };
}

function countFreeSeats(
  view: LibraryView,
  date: LocalDate,
  shiftId: string | null,
  studentId: string,
) {
  const shifts = view.listRecords('shifts');
  return view
    .listRecords('seats')
    .filter(
      (seat) =>
        seat.isActive &&
        !listSeatHolds(view, seat.id).some(
          (hold) =>
            hold.studentId !== studentId &&
            isHeldOn(hold, date) &&
            hasShiftIdOverlap(shifts, hold.shiftIds, toShiftIds(shiftId)),
        ),
    ).length;
}

function findOverbookedShift(
  view: LibraryView,
  today: LocalDate,
  booking: SeatBooking,
): SeatWarning | null {
  const { studentId, seatId, shiftIds } = booking;
  const date = getLaterDate(booking.startDate, today);
  for (const { shiftId } of getSeatMap(view, today).shiftCounts) {
    if (!hasShiftIdOverlap(view.listRecords('shifts'), shiftIds, toShiftIds(shiftId))) continue;
    const unreservedCount = listUnreservedMemberships(view, date, shiftId).filter(
      (membership) => membership.studentId !== studentId,
    ).length;
    if (unreservedCount === 0 && seatId !== null) continue;
    const freeCount = countFreeSeats(view, date, shiftId, studentId);
    if (unreservedCount >= freeCount)
      return { kind: 'overbooked', shiftId, freeCount, unreservedCount };
  }
  return null;
}

/** A booking that only continues what the student has is never questioned. */
export function listSeatWarnings(
  view: LibraryView,
  today: LocalDate,
  booking: SeatBooking,
): SeatWarning[] {
  if (booking.endDate < today) return [];
  const continued = listContinued(view, booking, getLaterDate(booking.startDate, today));
  const isSameSeat = continued.some(({ seatId }) => seatId === booking.seatId);
  return [
    isSameSeat ? null : findLateHolder(view, today, booking),
    continued.length > 0 ? null : findOverbookedShift(view, today, booking),
  ].filter((warning) => warning !== null);
}
