import type { LocalDate } from '../common/dates';
import { joinLists } from '../common/lists';
import { isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { hasShiftIdOverlap, toShiftIds } from '../plans/shifts';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { collectRecords } from '../view/recordIndexes';
import { isHeldOn } from './seats';

const collectUnreserved = memoize((ledgers: readonly Ledger[], date: LocalDate) =>
  collectRecords(ledgers, 'memberships')
    .filter(({ seatId, endDate }) => seatId === null && endDate >= date)
    .filter((membership) => isUnreleased(membership) && isHeldOn(membership, date)),
);

/** The memberships without a seat that run on `date`. A `null` `shiftId` covers all shifts. */
export function listUnreservedMemberships(
  view: LibraryView,
  date: LocalDate,
  shiftId: string | null = null,
): Membership[] {
  const shifts = view.listRecords('shifts');
  const lists = view.listOpenLedgerGroups().map((ledgers) => collectUnreserved(ledgers, date));
  return joinLists(lists).filter(({ shiftIds }) =>
    hasShiftIdOverlap(shifts, shiftIds, toShiftIds(shiftId)),
  );
}
