import type { LocalDate } from '../common/dates';
import { groupItems, joinLists } from '../common/lists';
import type { SeatedMembership } from '../memberships/records';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { collectRecords, getIndex } from '../view/recordIndexes';
import { getEarliestRecentDate, isSeated } from './seats';

/** The seat's unreleased memberships, past ones included. The archive holds none. */
export function listSeatHolds(
  view: LibraryView,
  seatId: string | null,
): readonly SeatedMembership[] {
  const memberships = collectRecords(view.listOpenLedgers(), 'memberships');
  return getIndex(memberships, 'seatId').get(seatId)?.filter(isSeated) ?? [];
}

const collectHolds = memoize((ledgers: readonly Ledger[], firstEndDate: LocalDate) =>
  collectRecords(ledgers, 'memberships')
    .filter(({ endDate }) => endDate >= firstEndDate)
    .filter(isSeated),
);

const indexRecentHolds = memoize((view: LibraryView, today: LocalDate) => {
  const firstEndDate = getEarliestRecentDate(view.library, today);
  const lists = view.listOpenLedgerGroups().map((ledgers) => collectHolds(ledgers, firstEndDate));
  return { firstEndDate, holdsBySeatId: groupItems(joinLists(lists), ({ seatId }) => seatId) };
});

/** Those of `listSeatHolds` that end on or after `date`. A recent `date` skips the past ones. */
export function listSeatHoldsFrom(
  view: LibraryView,
  today: LocalDate,
  seatId: string,
  date: LocalDate,
): SeatedMembership[] {
  const { firstEndDate, holdsBySeatId } = indexRecentHolds(view, today);
  const holds = date < firstEndDate ? listSeatHolds(view, seatId) : holdsBySeatId.get(seatId);
  return holds?.filter(({ endDate }) => endDate >= date) ?? [];
}
