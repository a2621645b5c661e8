import { getStartOfDayMs, type LocalDate } from '../common/dates';
import {
  getExpenseMovement,
  getPaymentMovement,
  type DrawerMovement,
} from '../finance/drawerMovements';
import type { Expense } from '../finance/records';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getEntryKey, getMovementCoverageKey, getPaymentOrigin } from './coverage';

/** One exchange of money: the parts of an act of paying with their corrections, or an expense. */
export interface DrawerEntry {
  key: string;
  coverageKey: string;
  recordedBy: string;
  /** When the money changed hands, whatever date the entry bears. */
  recordedAtMs: number;
  movements: [DrawerMovement, ...DrawerMovement[]];
}

function getRecordedAtMs(movement: DrawerMovement): number {
  return (movement.kind === 'expense' ? movement : getPaymentOrigin(movement.payment)).recordedAtMs;
}

const listLedgerMovements = memoize((ledger: Ledger, startMs: number) =>
  ledger.payments
    .filter((payment) => getPaymentOrigin(payment).recordedAtMs >= startMs)
    .flatMap((payment) => getPaymentMovement(payment) ?? []),
);

const listTierMovements = memoize((ledgers: readonly Ledger[], startMs: number) =>
  ledgers.flatMap((ledger) => listLedgerMovements(ledger, startMs)),
);

const listExpenseMovements = memoize((expenses: readonly Expense[], startMs: number) =>
  expenses.filter(({ recordedAtMs }) => recordedAtMs >= startMs).map(getExpenseMovement),
);

/** What was recorded from `startDate` on, in lists that keep their identity until they change. */
export function listMovementTiers(view: LibraryView, startDate: LocalDate): DrawerMovement[][] {
  const startMs = getStartOfDayMs(startDate);
  return [
    ...view.listLedgerTiers().map((ledgers) => listTierMovements(ledgers, startMs)),
    listExpenseMovements(view.listRecords('expenses'), startMs),
  ];
}

/** Oldest first. */
export function groupMovements(movements: readonly DrawerMovement[]): DrawerEntry[] {
  const entriesByKey = new Map<string, DrawerEntry>();
  for (const movement of movements) {
    const coverageKey = getMovementCoverageKey(movement);
    const entry = entriesByKey.get(coverageKey);
    if (entry) {
      entry.movements.push(movement);
      continue;
    }
    entriesByKey.set(coverageKey, {
      key: getEntryKey(movement),
      coverageKey,
      recordedBy: movement.recordedBy,
      recordedAtMs: getRecordedAtMs(movement),
      movements: [movement],
    });
  }
  return [...entriesByKey.values()].sort(
    (first, second) => first.recordedAtMs - second.recordedAtMs,
  );
}
