import { useMemo } from 'react';

import type { StudentSearch, StudentStatus } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
import { useLinkedState } from '../../hooks/useLinkedState';

const DEFAULT_SEARCH: StudentSearch = {
  searchText: '',
  status: 'active',
  sort: 'endDate',
  hasDuesOnly: false,
};

/** The list's settings. A link replaces the search text, the tab and the filter, and keeps the sort. */
export function useStudentSearch(
  linkedStatus: StudentStatus | undefined,
  isDuesFilterLinked: boolean,
) {
  const canSeeDues = useAccess('fees');
  const link = { status: linkedStatus, hasDues: isDuesFilterLinked ? '1' : undefined };
  const [storedSearch, updateSearch] = useLinkedState(link, DEFAULT_SEARCH, ({ sort }) => ({
    sort,
    searchText: '',
    status: linkedStatus ?? 'active',
    hasDuesOnly: isDuesFilterLinked,
  }));

  const search = useMemo((): StudentSearch => {
    if (canSeeDues) return storedSearch;
    const sort = storedSearch.sort === 'due' ? 'endDate' : storedSearch.sort;
    return { ...storedSearch, sort, hasDuesOnly: false };
  }, [storedSearch, canSeeDues]);

  return { search, updateSearch };
}
