import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import type { StudentSearch, StudentStatus } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';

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
  const [storedSearch, setStoredSearch] = useState(DEFAULT_SEARCH);
  const linkKey =
    linkedStatus || isDuesFilterLinked ? `${linkedStatus}/${isDuesFilterLinked}` : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState<string | null>(null);

  function updateSearch(changes: Partial<StudentSearch>) {
    setStoredSearch((previous) => ({ ...previous, ...changes }));
    // The tab stays mounted, so the same link would not apply again while its parameters remained.
    if (linkKey) router.setParams({ status: undefined, hasDues: undefined });
  }

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) {
      setStoredSearch({
        sort: storedSearch.sort,
        searchText: '',
        status: linkedStatus ?? 'active',
        hasDuesOnly: isDuesFilterLinked,
      });
    }
  }

  const search = useMemo((): StudentSearch => {
    if (canSeeDues) return storedSearch;
    const sort = storedSearch.sort === 'due' ? 'endDate' : storedSearch.sort;
    return { ...storedSearch, sort, hasDuesOnly: false };
  }, [storedSearch, canSeeDues]);

  return { search, updateSearch };
}
