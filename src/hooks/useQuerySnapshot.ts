import { useState } from 'react';

import type { LibraryView, LocalDate } from '../domain';
import { useLibraryQuery } from './useLibrary';

/**
 * The result of `query` when a form opened, so that a sync cannot change what the user is about to
 * confirm. After a rejected save, `refreshSnapshot` shows the current result.
 */
export function useQuerySnapshot<Result, Parameter>(
  query: (view: LibraryView, today: LocalDate, parameter: Parameter) => Result,
  parameter: Parameter,
) {
  const currentResult = useLibraryQuery(query, parameter);
  const [snapshot, setSnapshot] = useState(currentResult);
  return { snapshot, refreshSnapshot: () => setSnapshot(currentResult) };
}
