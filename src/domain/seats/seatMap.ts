import type { LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { FULL_DAY_LABEL } from '../labels';
import type { Membership } from '../memberships/records';
import { listActiveShifts } from '../plans/catalogue';
import { hasShiftIdOverlap } from '../plans/shifts';
import { createIncrementalQuery } from '../view/incrementalQuery';
import type { LibraryView } from '../view/LibraryView';
import type { Seat } from './records';
import { getSeatHoldPeriod, getSeatSortKey } from './seats';

/** The object is replaced only when the seat or one of its memberships changes. */
export interface SeatSummary {
  seat: Seat;
  sortKey: string;
  /** The memberships that hold the seat today, the earliest shift first. */
  occupants: readonly Membership[];
  /** The memberships that start after today, the earliest first. */
  laterBookings: readonly Membership[];
  /** Whether the seat is taken today in each of `SeatMap.shiftCounts`. */
  takenShifts: readonly boolean[];
}

export interface ShiftSeatCount {
  /** `null` is the one "Full day" row of a library without shifts. */
  shiftId: string | null;
  name: string;
  takenCount: number;
  freeCount: number;
}

export interface SeatMap {
  /** Every seat in natural order, inactive ones included. The counts cover active seats only. */
  summaries: readonly SeatSummary[];
  shiftCounts: readonly ShiftSeatCount[];
  activeSeatCount: number;
  freeAllDayCount: number;
}

/** Orders by the start of the shift, the full day first. */
function compareHours(view: LibraryView, first: Membership, second: Membership): number {
  const { shifts } = view.tables;
  return compareText(
    shifts.getRecord(first.shiftId)?.startTime ?? '',
    shifts.getRecord(second.shiftId)?.startTime ?? '',
  );
}

function summarizeSeat(
  view: LibraryView,
  seat: Seat,
  shiftCounts: readonly ShiftSeatCount[],
  today: LocalDate,
): SeatSummary {
  const shifts = view.listRecords('shifts');
  const occupants: Membership[] = [];
  const laterBookings: Membership[] = [];
  for (const membership of view.tables.memberships.listBy('seatId', seat.id)) {
    if (membership.endDate < today || membership.releasedOn !== null) continue;
    const isLater = getSeatHoldPeriod(membership).startDate > today;
    (isLater ? laterBookings : occupants).push(membership);
  }
  return {
    seat,
    sortKey: getSeatSortKey(seat.label),
    occupants: occupants.sort((first, second) => compareHours(view, first, second)),
    laterBookings: laterBookings.sort(
      (first, second) =>
        compareText(first.startDate, second.startDate) || compareHours(view, first, second),
    ),
    takenShifts: shiftCounts.map(({ shiftId }) =>
      occupants.some((occupant) => hasShiftIdOverlap(shifts, occupant.shiftId, shiftId)),
    ),
  };
}

/** Adds a seat to the counts when `delta` is 1, and removes it when `delta` is -1. */
function countSeat(seatMap: SeatMap, summary: SeatSummary, delta: 1 | -1): void {
  if (!summary.seat.isActive) return;
  seatMap.activeSeatCount += delta;
  if (summary.occupants.length === 0) seatMap.freeAllDayCount += delta;
  seatMap.shiftCounts.forEach((shiftCount, index) => {
    if (summary.takenShifts[index]) shiftCount.takenCount += delta;
    else shiftCount.freeCount += delta;
  });
}

export const getSeatMap = createIncrementalQuery<
  SeatMap & { indexesBySeatId: Map<string, number> }
>({
  computeResult(view, today) {
    const shifts = listActiveShifts(view);
    const columns = shifts.length > 0 ? shifts : [{ id: null, name: FULL_DAY_LABEL }];
    const shiftCounts = columns.map(({ id, name }) => ({
      shiftId: id,
      name,
      takenCount: 0,
      freeCount: 0,
    }));
    const summaries = view
      .listRecords('seats')
      .map((seat) => summarizeSeat(view, seat, shiftCounts, today))
      .sort((first, second) => compareText(first.sortKey, second.sortKey));
    const indexesBySeatId = new Map(summaries.map(({ seat }, index) => [seat.id, index]));
    const seatMap = {
      summaries,
      indexesBySeatId,
      shiftCounts,
      activeSeatCount: 0,
      freeAllDayCount: 0,
    };
    for (const summary of summaries) countSeat(seatMap, summary, 1);
    return seatMap;
  },

  updateResult(previousMap, changes, view, today) {
    const seatIds = new Set<string>();
    for (const { collectionName, previous, next } of changes) {
      if (collectionName === 'seats' || collectionName === 'shifts') return null;
      if (collectionName !== 'memberships') continue;
      if (previous) seatIds.add(previous.seatId);
      if (next) seatIds.add(next.seatId);
    }
    if (seatIds.size === 0) return previousMap;

    const summaries = previousMap.summaries.slice();
    const shiftCounts = previousMap.shiftCounts.map((shiftCount) => ({ ...shiftCount }));
    const seatMap = { ...previousMap, summaries, shiftCounts };
    for (const seatId of seatIds) {
      const index = seatMap.indexesBySeatId.get(seatId) ?? -1;
      const previous = summaries[index];
      if (!previous) return null;
      const next = summarizeSeat(view, previous.seat, shiftCounts, today);
      summaries[index] = next;
      countSeat(seatMap, previous, -1);
      countSeat(seatMap, next, 1);
    }
    return seatMap;
  },
});
