import { canReadCollection } from '../collections';
import { addDaysToDate, type LocalDate } from '../common/dates';
import { joinLists } from '../common/lists';
import { sumCash } from '../finance/drawerMovements';
import type { DeletedExpense } from '../finance/records';
import type { Member } from '../library/library';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getClosingIndex, listClosableMovements } from './closingIndex';
import { getCoverageKey } from './coverage';
import { listOpenDrawers, type OpenDrawer } from './drawer';
import { groupMovements, type DrawerEntry } from './drawerEntries';
import type { Closing } from './records';
import { isReversalKey } from './unsavedCash';

/** An entry whose cash in the records differs from what its closing expected. */
export interface ChangedEntry {
  key: string;
  closedCashPaise: number;
  currentCashPaise: number;
  /** Both are absent when the server never accepted the entry. */
  entry?: DrawerEntry;
  deletedExpense?: DeletedExpense;
}

export interface ClosingDetail {
  closing: Closing;
  entries: DrawerEntry[];
  changedEntries: ChangedEntry[];
  isAwaitingConfirmation: boolean;
}

const CASH_COLLECTIONS = ['payments', 'expenses'] as const;

function isAwaitingConfirmation(view: LibraryView, closing: Closing): boolean {
  const { closedBy, handedOverPaise, confirmation } = closing;
  return handedOverPaise > 0 && confirmation === null && closedBy !== view.library.ownerId;
}

/** All movements of an entry are in one list, since they belong to one student. */
const listEntries = memoize(groupMovements);

const indexEntries = memoize((view: LibraryView, today: LocalDate) => {
  const entries = listClosableMovements(view, today).map((movements) => listEntries(movements));
  return new Map(joinLists(entries).map((entry) => [entry.coverageKey, entry]));
});

function createDetailReader(view: LibraryView, today: LocalDate, member: Member) {
  // To a member who cannot read an entry, it would look as if it was never saved.
  const isComparable = CASH_COLLECTIONS.every((name) => canReadCollection(member, name));
  const { findCoveringClosing } = getClosingIndex(view);
  const entriesByKey = indexEntries(view, today);

  return function getDetail(closing: Closing): ClosingDetail {
    const closedEntries = closing.entries.filter(({ key }) => !isReversalKey(key));
    const compared = closedEntries.map(({ key, cashPaise }): ChangedEntry => {
      const coverageKey = getCoverageKey(closing.closedBy, key);
      const isCoveredHere = findCoveringClosing(closing.closedBy, key) === closing;
      const entry = isCoveredHere ? entriesByKey.get(coverageKey) : undefined;
      return {
        key,
        closedCashPaise: cashPaise,
        currentCashPaise: sumCash(entry?.movements ?? []),
        entry,
        deletedExpense: view.getRecord('deletedExpenses', key),
      };
    });
    return {
      closing,
      entries: compared.flatMap(({ entry }) => entry ?? []),
      changedEntries: compared.filter(
        (item) => item.closedCashPaise !== item.currentCashPaise && (isComparable || item.entry),
      ),
      isAwaitingConfirmation: isAwaitingConfirmation(view, closing),
    };
  };
}

/** Newest first. A member without `finance_view` has only their own. */
export function listClosings(view: LibraryView, today: LocalDate, member: Member): ClosingDetail[] {
  return getClosingIndex(view).closings.map(createDetailReader(view, today, member));
}

export function listDayClosings(
  view: LibraryView,
  today: LocalDate,
  { date, member }: { date: LocalDate; member: Member },
): ClosingDetail[] {
  const closings = getClosingIndex(view).closings.filter((closing) => closing.date === date);
  return closings.length > 0 ? closings.map(createDetailReader(view, today, member)) : [];
}

export function getClosingDetail(
  view: LibraryView,
  today: LocalDate,
  { closingId, member }: { closingId: string; member: Member },
): ClosingDetail | undefined {
  const closing = view.getRecord('closings', closingId);
  return closing && createDetailReader(view, today, member)(closing);
}

export interface ClosingAlerts {
  /** Drawers with cash from before today. */
  overdueDrawers: OpenDrawer[];
  unconfirmedClosings: Closing[];
}

/** Anything older, such as the drawer of someone who has left, is only in the list of closings. */
const ALERT_DAY_COUNT = 7;

/** Empty until the archive has loaded, and in a library where nobody has ever closed. */
export function getClosingAlerts(view: LibraryView, today: LocalDate): ClosingAlerts {
  if (!view.isArchiveLoaded || view.library.closingStartDate === undefined) {
    return { overdueDrawers: [], unconfirmedClosings: [] };
  }
  const firstDate = addDaysToDate(today, -ALERT_DAY_COUNT);
  return {
    overdueDrawers: listOpenDrawers(view, today).filter(
      ({ sinceDate, lastDate }) => sinceDate < today && lastDate >= firstDate,
    ),
    unconfirmedClosings: getClosingIndex(view).closings.filter(
      (closing) => closing.date >= firstDate && isAwaitingConfirmation(view, closing),
    ),
  };
}
