import type { Payment } from '../billing/records';
import {
  getExpenseMovement,
  getPaymentMovement,
  type DrawerMovement,
} from '../finance/drawerMovements';
import type { Expense } from '../finance/records';
import type { Ledger } from '../view/ledger';
import { memoize } from '../view/memoize';
import { collectRecords } from '../view/recordIndexes';
import { getEntryKey, getMovementCoverageKey, getOriginTimeMs } from './coverage';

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
  return movement.kind === 'expense' ? movement.recordedAtMs : getOriginTimeMs(movement.payment);
}

export const listPaymentsSince = memoize((ledgers: readonly Ledger[], startMs: number) =>
  collectRecords(ledgers, 'payments').filter((payment) => getOriginTimeMs(payment) >= startMs),
);

export const listPaymentMovements = memoize((payments: readonly Payment[]) =>
  payments.map(getPaymentMovement).filter((movement) => movement !== null),
);

export const listExpenseMovements = memoize((expenses: readonly Expense[], startMs: number) =>
  expenses.filter(({ recordedAtMs }) => recordedAtMs >= startMs).map(getExpenseMovement),
);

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
