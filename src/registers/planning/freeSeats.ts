import {
  createRecordReader,
  findSeatConflict,
  getSeatHoldPeriod,
  sortByLabel,
  type LibraryDraft,
  type Seat,
  type SeatClaim,
} from '../../domain';

/** Returns a lookup of the first seat that is free in `draft`, for rows that name no seat. */
export async function createFreeSeatFinder(draft: LibraryDraft) {
  const recordReader = createRecordReader(draft);
  const shifts = await recordReader.listAll('shifts');
  const seats = sortByLabel(await recordReader.listAll('seats')).filter((seat) => seat.isActive);
  /** A search resumes where the last one for its shift ended, so that all rows cost one pass. */
  const startIndexesByShiftId = new Map<string, number>();

  return async function findFreeSeat(claim: SeatClaim): Promise<Seat | undefined> {
    if (getSeatHoldPeriod(claim).startDate > claim.endDate) return seats[0];
    const startIndex = startIndexesByShiftId.get(claim.shiftIds.join()) ?? 0;
    for (const [offset, seat] of seats.slice(startIndex).entries()) {
      const holders = await recordReader.listSeatMemberships(seat.id, claim.startDate);
      if (!findSeatConflict(claim, holders, shifts)) return seat;
      startIndexesByShiftId.set(claim.shiftIds.join(), startIndex + offset + 1);
    }
    return undefined;
  };
}
