import type { LocalDate } from '../common/dates';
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

/** Yields between the parts of a long computation, where the caller may let other tasks run. */
export type Steps<Result = void> = Generator<void, Result, void>;

interface SteppedQuery<Result> extends Pick<IncrementalQuery<Result>, 'updateResult'> {
  computeInSteps(view: LibraryView, today: LocalDate): Steps<Result>;
}

function getResultKey(view: LibraryView, today: LocalDate): string {
  return `${today}/${view.library.expiringDays}`;
}

function createResultCache<Result>(query: IncrementalQuery<Result>) {
  const entries = new WeakMap<LibraryView, { key: string; version: number; result: Result }>();

  function storeResult(view: LibraryView, today: LocalDate, result: Result): void {
    entries.set(view, { key: getResultKey(view, today), version: view.version, result });
  }

  function getResult(view: LibraryView, today: LocalDate): Result {
    const entry = entries.get(view);
    let result: Result | null = null;
    if (entry?.key === getResultKey(view, today)) {
      if (entry.version === view.version) return entry.result;
      const changes = view.listChangesSince(entry.version);
      result = changes && query.updateResult(entry.result, changes, view, today);
    }
    result ??= query.computeResult(view, today);
    storeResult(view, today, result);
    return result;
  }

  return { getResult, storeResult };
}

/**
 * Caches a query for each view and updates it from the view's change log, so that a save costs the
 * same in a library of any size. A new date or `expiringDays` setting computes it again.
 */
export function createIncrementalQuery<Result>(query: IncrementalQuery<Result>) {
  return createResultCache(query).getResult;
}

/** An incremental query whose first result takes too long for one task in a large library. */
export function createSteppedQuery<Result>({ computeInSteps, updateResult }: SteppedQuery<Result>) {
  const { getResult, storeResult } = createResultCache<Result>({
    computeResult(view, today) {
      const steps = computeInSteps(view, today);
      let step = steps.next();
      while (!step.done) step = steps.next();
      return step.value;
    },
    updateResult,
  });

  /** Computes the result ahead of its first use. `view` must not change until the last step. */
  function* prepareResult(view: LibraryView, today: LocalDate): Steps {
    storeResult(view, today, yield* computeInSteps(view, today));
  }

  return { getResult, prepareResult };
}
