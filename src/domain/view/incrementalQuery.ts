import type { LocalDate } from '../dates';
import type { AppliedChange, LibraryView } from './LibraryView';

interface IncrementalQuery<Result> {
  computeResult(view: LibraryView, today: LocalDate): Result;
  /** Returns `null` when `changes` call for `computeResult`. */
  updateResult(
    previous: Result,
    changes: AppliedChange[],
    view: LibraryView,
    today: LocalDate,
  ): Result | null;
}

/**
 * Caches a query for each view and updates it from the view's change log, so that a save costs the
 * same in a library of any size. A new date or `expiringDays` setting computes it again.
 */
export function createIncrementalQuery<Result>(query: IncrementalQuery<Result>) {
  const entries = new WeakMap<LibraryView, { key: string; version: number; result: Result }>();

  return function getResult(view: LibraryView, today: LocalDate): Result {
    const key = `${today}/${view.library.expiringDays}`;
    const entry = entries.get(view);
    let result: Result | null = null;
    if (entry?.key === key) {
      if (entry.version === view.version) return entry.result;
      const changes = view.listChangesSince(entry.version);
      result = changes && query.updateResult(entry.result, changes, view, today);
    }
    result ??= query.computeResult(view, today);
    entries.set(view, { key, version: view.version, result });
    return result;
  };
}

/** Returns a copy of sorted `rows` without `previous` and with `next` in its sorted position. */
export function replaceSortedRow<Row>(
  rows: readonly Row[],
  previous: Row | undefined,
  next: Row | undefined,
  compareRows: (first: Row, second: Row) => number,
): readonly Row[] {
  if (!previous && !next) return rows;
  const result = rows.slice();
  if (previous && next && compareRows(previous, next) === 0) {
    result[result.indexOf(previous)] = next;
    return result;
  }
  if (previous) result.splice(result.indexOf(previous), 1);
  if (!next) return result;
  let lowIndex = 0;
  let highIndex = result.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareRows(result[middleIndex] as Row, next) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  result.splice(lowIndex, 0, next);
  return result;
}
