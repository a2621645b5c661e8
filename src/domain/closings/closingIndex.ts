import type { Payment } from '../billing/records';
import { getEarlierDate, getStartOfDayMs, type LocalDate } from '../common/dates';
import { joinLists } from '../common/lists';
import type { DrawerMovement } from '../finance/drawerMovements';
import type { Member } from '../library/library';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getOriginGroupId } from './coverage';
import {
  groupMovements,
  listExpenseMovements,
  listPaymentMovements,
  listPaymentsSince,
  type DrawerEntry,
} from './drawerEntries';
import type { Closing } from './records';

export interface ClosingIndex {
  /** Newest first. */
  closings: readonly Closing[];
  /** The first closing of `userId` that names `entryKey`. */
  findCoveringClosing(userId: string, entryKey: string): Closing | undefined;
  /** The start of each member's chain. */
  firstClosingsByUserId: ReadonlyMap<string, Closing>;
  /** The end of each member's chain. */
  lastClosingsByUserId: ReadonlyMap<string, Closing>;
  /** The earliest `startDate`; `null` without closings. */
  startDate: LocalDate | null;
}

function compareNewestFirst(first: Closing, second: Closing): number {
  return second.closedAtMs - first.closedAtMs;
}

const buildIndex = memoize((records: readonly Closing[]): ClosingIndex => {
  const successors = new Map(records.map((closing) => [closing.previousClosingId, closing]));
  const coverageByUserId = new Map<string, Map<string, Closing>>();
  const firstClosingsByUserId = new Map<string, Closing>();
  const lastClosingsByUserId = new Map<string, Closing>();
  let startDate: LocalDate | null = null;
  // The chain gives the order, because a phone's clock can go back.
  for (const first of records.filter(({ previousClosingId }) => previousClosingId === null)) {
    startDate = getEarlierDate(startDate ?? first.startDate, first.startDate);
    firstClosingsByUserId.set(first.closedBy, first);
    const closingsByKey = coverageByUserId.get(first.closedBy) ?? new Map<string, Closing>();
    coverageByUserId.set(first.closedBy, closingsByKey);
    let closing: Closing | undefined = first;
    for (; closing; closing = successors.get(closing.id)) {
      lastClosingsByUserId.set(closing.closedBy, closing);
      for (const { key } of closing.entries) {
        if (!closingsByKey.has(key)) closingsByKey.set(key, closing);
      }
    }
  }
  return {
    closings: [...records].sort(compareNewestFirst),
    findCoveringClosing: (userId, entryKey) => coverageByUserId.get(userId)?.get(entryKey),
    firstClosingsByUserId,
    lastClosingsByUserId,
    startDate,
  };
});

/** It needs the archive. */
export function getClosingIndex(view: LibraryView): ClosingIndex {
  return buildIndex(view.listRecords('closings'));
}

/**
 * The closing that keeps `member` from voiding or correcting `payment`, if the phone has it. The
 * mutators check every other case.
 */
export function findLockingClosing(
  view: LibraryView,
  _today: LocalDate,
  { payment, member }: { payment: Payment; member: Member },
): Closing | undefined {
  if (member.role === 'owner' || !view.isArchiveLoaded) return undefined;
  return getClosingIndex(view).findCoveringClosing(payment.recordedBy, getOriginGroupId(payment));
}

/** Drawers start on the day of the library's first closing, so years of older entries stay out. */
export function getDrawerStartDate(view: LibraryView, today: LocalDate, userId: string): LocalDate {
  const lastClosing = getClosingIndex(view).lastClosingsByUserId.get(userId);
  return lastClosing?.startDate ?? getEarlierDate(view.library.closingStartDate ?? today, today);
}

/** When the first of all drawers starts. */
const getClosableStartMs = memoize((view: LibraryView, today: LocalDate) => {
  const libraryStartDate = getEarlierDate(view.library.closingStartDate ?? today, today);
  const { startDate } = getClosingIndex(view);
  return getStartOfDayMs(getEarlierDate(startDate ?? libraryStartDate, libraryStartDate));
});

/** The movements of every drawer, closed or not, in lists that keep their identity until they change. */
export function listClosableMovements(view: LibraryView, today: LocalDate): DrawerMovement[][] {
  const startMs = getClosableStartMs(view, today);
  return [
    ...view
      .listLedgerGroups()
      .map((group) => listPaymentMovements(listPaymentsSince(group, startMs))),
    listExpenseMovements(view.listRecords('expenses'), startMs),
  ];
}

const listUncoveredPayments = memoize((payments: Payment[], index: ClosingIndex) =>
  payments.filter(
    (payment) => !index.findCoveringClosing(payment.recordedBy, getOriginGroupId(payment)),
  ),
);

const listUncoveredExpenses = memoize((movements: DrawerMovement[], index: ClosingIndex) =>
  movements.filter(({ recordedBy, id }) => !index.findCoveringClosing(recordedBy, id)),
);

/**
 * An entry from before `startDate` that syncs late joins the drawer. One that was queued ahead of
 * its author's first closing does not, because that closing's `openingPaise` holds its cash.
 */
function isInOpeningCash(entry: DrawerEntry, { firstClosingsByUserId }: ClosingIndex): boolean {
  const first = firstClosingsByUserId.get(entry.recordedBy);
  if (!first?.arrivedAtMs || entry.recordedAtMs > first.arrivedAtMs) return false;
  const startMs = getStartOfDayMs(first.startDate);
  return entry.movements.some(({ recordedAtMs }) => recordedAtMs < startMs);
}

/** The payments of `ledgers` that are recent enough for a drawer, and that no closing covers. */
export function listUnclosedPayments(
  view: LibraryView,
  today: LocalDate,
  ledgers: readonly Ledger[],
) {
  const payments = listPaymentsSince(ledgers, getClosableStartMs(view, today));
  return listUncoveredPayments(payments, getClosingIndex(view));
}

/** What the next closing of each member covers, oldest first. */
export function listUnclosedEntries(view: LibraryView, today: LocalDate): DrawerEntry[] {
  const index = getClosingIndex(view);
  const startMs = getClosableStartMs(view, today);
  const payments = view.listLedgerGroups().map((group) => listUnclosedPayments(view, today, group));
  const movements = listPaymentMovements(joinLists(payments)).concat(
    listUncoveredExpenses(listExpenseMovements(view.listRecords('expenses'), startMs), index),
  );
  return groupMovements(movements).filter(
    (entry) =>
      entry.recordedAtMs >= getStartOfDayMs(getDrawerStartDate(view, today, entry.recordedBy)) &&
      !isInOpeningCash(entry, index),
  );
}
