import type { LocalDate } from '../../common/dates';
import { compareText } from '../../common/text';
import type { Membership, SeatedMembership } from '../../memberships/records';
import type { Shift } from '../../plans/records';
import { compareShifts, hasShiftIdOverlap, toShiftIds } from '../../plans/shifts';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import type { Seat } from '../records';
import { listSeatHoldsFrom } from '../seatHolds';
import { isHeldOn, listHeldPeriods, sortByLabel } from '../seats';
import { listUnreservedMemberships } from '../unreserved';

/** The object is replaced only when the seat or one of its memberships changes. */
export interface SeatSummary {
  seat: Seat;
  /** The memberships that hold the seat today, the earliest shift first. */
  occupants: readonly SeatedMembership[];
  /** The memberships that start after today, the earliest first. */
  laterBookings: readonly SeatedMembership[];
  /** Whether the seat is taken today in each of `SeatMap.shiftCounts`. */
  takenShifts: readonly boolean[];
}

export interface ShiftSeatCount {
  /** `null` is the one "Full day" row of a library without shifts. */
  shiftId: string | null;
  takenCount: number;
  freeCount: number;
  /** Students without a seat, who share the free ones. */
  unreservedCount: number;
}

export interface SeatMap {
  /** Every seat in natural order, inactive ones included. The counts cover active seats only. */
  summaries: readonly SeatSummary[];
  shiftCounts: readonly ShiftSeatCount[];
  activeSeatCount: number;
  freeAllDayCount: number;
}

/** The rows of `SeatMap.shiftCounts`. */
const listCountedShifts = memoize((shifts: readonly Shift[]) => {
  const activeShifts = shifts.filter(({ isArchived }) => !isArchived).sort(compareShifts);
  return activeShifts.length > 0 ? activeShifts : [{ id: null }];
});

/** Orders by the start of the shift, the full day first. */
function compareHours(shifts: readonly Shift[], first: Membership, second: Membership): number {
  const getStartTime = ({ shiftIds }: Membership) =>
    shifts.find(({ id }) => id === shiftIds[0])?.startTime ?? '';
  return compareText(getStartTime(first), getStartTime(second));
}

/** Each membership is a parameter of its own, so that the memo compares them one by one. */
const summarizeSeat = memoize(
  (
    seat: Seat,
    shifts: readonly Shift[],
    today: LocalDate,
    ...holds: SeatedMembership[]
  ): SeatSummary => {
    const occupants = holds.filter((hold) => isHeldOn(hold, today));
    const isLater = (hold: SeatedMembership) =>
      !occupants.includes(hold) && listHeldPeriods(hold).some(({ startDate }) => startDate > today);
    return {
      seat,
      occupants: occupants.sort((first, second) => compareHours(shifts, first, second)),
      laterBookings: holds
        .filter(isLater)
        .sort(
          (first, second) =>
            compareText(first.startDate, second.startDate) || compareHours(shifts, first, second),
        ),
      takenShifts: listCountedShifts(shifts).map(({ id }) =>
        occupants.some((occupant) => hasShiftIdOverlap(shifts, occupant.shiftIds, toShiftIds(id))),
      ),
    };
  },
);

const sortSeats = memoize((seats: readonly Seat[]) => sortByLabel(seats));

export const getSeatMap = memoize((view: LibraryView, today: LocalDate): SeatMap => {
  const shifts = view.listRecords('shifts');
  const summaries = sortSeats(view.listRecords('seats')).map((seat) =>
    summarizeSeat(seat, shifts, today, ...listSeatHoldsFrom(view, today, seat.id, today)),
  );
  const activeSummaries = summaries.filter(({ seat }) => seat.isActive);
  return {
    summaries,
    shiftCounts: listCountedShifts(shifts).map(({ id }, index) => {
      const takenCount = activeSummaries.filter(({ takenShifts }) => takenShifts[index]).length;
      return {
        shiftId: id,
        takenCount,
        freeCount: activeSummaries.length - takenCount,
        unreservedCount: listUnreservedMemberships(view, today, id).length,
      };
    }),
    activeSeatCount: activeSummaries.length,
    freeAllDayCount: activeSummaries.filter(({ occupants }) => occupants.length === 0).length,
  };
});
