import { PAYMENT_MODES } from '../billing/records';
import { getEarlierDate, toLocalDate, type LocalDate } from '../common/dates';
import { LIMITS } from '../common/limits';
import { sumBy } from '../common/sums';
import { sumCash, sumMovements } from '../finance/drawerMovements';
import type { Mutation } from '../mutations/registry';
import type { LibraryView } from '../view/LibraryView';
import { getClosingIndex, getDrawerStartDate, listUnclosedEntries } from './closingIndex';
import type { DrawerEntry } from './drawerEntries';
import {
  calculateKeptCash,
  CASH_KINDS,
  type CashCount,
  type CashKind,
  type Closing,
  type DrawerContents,
} from './records';
import { listUncountedCash, type UnsavedCash } from './unsavedCash';

/** What a member's next closing covers. */
export interface Drawer {
  lastClosing: Closing | null;
  startDate: LocalDate;
  /** What `lastClosing` kept, or 0. */
  openingPaise: number;
  entries: DrawerEntry[];
  contents: DrawerContents;
  /** How many newer entries exceed `LIMITS.closingEntryCount`, and wait for one more closing. */
  deferredCount: number;
}

function listCashlessTotals(entries: readonly DrawerEntry[]): DrawerContents['cashlessTotals'] {
  return PAYMENT_MODES.filter((mode) => mode !== 'cash').flatMap((mode) => {
    const movementsByEntry = entries
      .map(({ movements }) =>
        movements.filter((item) => item.mode === mode && item.kind !== 'expense' && !item.isVoided),
      )
      .filter((movements) => movements.length > 0);
    const amountPaise = sumMovements(movementsByEntry.flat());
    const entryCount = movementsByEntry.length;
    return entryCount > 0 ? [{ mode, entryCount, amountPaise }] : [];
  });
}

function buildContents(entries: DrawerEntry[], unsavedCash: UnsavedCash[]): DrawerContents {
  const movements = entries.flatMap((entry) => entry.movements);
  function sumKind(kind: CashKind): number {
    if (kind === 'unsaved') return sumBy(unsavedCash, ({ cashPaise }) => cashPaise);
    return sumCash(movements.filter((movement) => movement.kind === kind));
  }
  const kindEntries = CASH_KINDS.map((kind) => [kind, sumKind(kind)]);
  // A payment that is partly recorded has an entry and unsaved cash under one key.
  const cashByKey = new Map(entries.map((entry) => [entry.key, sumCash(entry.movements)]));
  for (const { key, cashPaise } of unsavedCash) {
    cashByKey.set(key, (cashByKey.get(key) ?? 0) + cashPaise);
  }
  return {
    entries: Array.from(cashByKey, ([key, cashPaise]) => ({ key, cashPaise })),
    cashByKind: Object.fromEntries(kindEntries) as Record<CashKind, number>,
    cashlessTotals: listCashlessTotals(entries),
  };
}

export function getDrawer(
  view: LibraryView,
  today: LocalDate,
  { userId, unsavedCash = [] }: { userId: string; unsavedCash?: readonly UnsavedCash[] },
): Drawer {
  const { lastClosingsByUserId } = getClosingIndex(view);
  const lastClosing = lastClosingsByUserId.get(userId) ?? null;
  const ownEntries = listUnclosedEntries(view, today).filter(
    ({ recordedBy }) => recordedBy === userId,
  );
  const startDate = getDrawerStartDate(view, today, userId);
  const scope = { userId, startDate, entries: ownEntries, localCash: unsavedCash };
  const uncountedCash = listUncountedCash(view, scope);
  const entries = ownEntries.slice(0, LIMITS.closingEntryCount - uncountedCash.length);
  return {
    lastClosing,
    startDate,
    openingPaise: lastClosing ? calculateKeptCash(lastClosing) : 0,
    entries,
    contents: buildContents(entries, uncountedCash),
    deferredCount: ownEntries.length - entries.length,
  };
}

/** Hands over everything but the change with which the day began. */
export function proposeHandover(count: Pick<CashCount, 'openingPaise' | 'countedPaise'>): number {
  return Math.max(0, count.countedPaise - count.openingPaise);
}

export function createClosing(id: string, drawer: Drawer, count: CashCount): Mutation<'closeDay'> {
  const { lastClosing, startDate, contents } = drawer;
  const previousClosingId = lastClosing?.id ?? null;
  return { type: 'closeDay', input: { id, previousClosingId, startDate, ...contents, ...count } };
}

export interface OpenDrawer {
  userId: string;
  /** The dates on which the oldest and the newest cash entry were recorded. */
  sinceDate: LocalDate;
  lastDate: LocalDate;
  entryCount: number;
  /** Of the entries alone, without what the last closing kept. */
  cashPaise: number;
}

/** The staff who have taken or paid out cash that no closing covers, the longest overdue first. */
export function listOpenDrawers(view: LibraryView, today: LocalDate): OpenDrawer[] {
  const drawersByUserId = new Map<string, OpenDrawer>();
  for (const { recordedBy, recordedAtMs, movements } of listUnclosedEntries(view, today)) {
    const hasCash = movements.some(({ mode, isVoided }) => mode === 'cash' && !isVoided);
    if (!hasCash || recordedBy === view.library.ownerId) continue;
    const date = getEarlierDate(toLocalDate(recordedAtMs), today);
    const drawer = drawersByUserId.get(recordedBy) ?? {
      userId: recordedBy,
      sinceDate: date,
      lastDate: date,
      entryCount: 0,
      cashPaise: 0,
    };
    drawer.lastDate = date;
    drawer.entryCount += 1;
    drawer.cashPaise += sumCash(movements);
    drawersByUserId.set(recordedBy, drawer);
  }
  return [...drawersByUserId.values()];
}
