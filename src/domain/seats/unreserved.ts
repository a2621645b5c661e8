import type { LocalDate } from '../common/dates';
import { isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { hasShiftIdOverlap, toShiftIds } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { createRowCollector } from '../view/recordIndexes';
import { isHeldOn } from './seats';

const collectUnreserved = createRowCollector(({ memberships }) =>
  memberships.filter((membership) => membership.seatId === null && isUnreleased(membership)),
);

/** The memberships without a seat that run on `date`. A `null` `shiftId` covers all shifts. */
export function listUnreservedMemberships(
  view: LibraryView,
  date: LocalDate,
  shiftId: string | null = null,
): Membership[] {
  const shifts = view.listRecords('shifts');
  return collectUnreserved(view.listOpenLedgers()).filter(
    (membership) =>
      isHeldOn(membership, date) &&
      hasShiftIdOverlap(shifts, membership.shiftIds, toShiftIds(shiftId)),
  );
}
