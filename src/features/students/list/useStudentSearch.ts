import type { StudentSearch, StudentStatus } from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { useLinkedState } from '../../../hooks/useLinkedState';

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
    facets: {},
    searchText: '',
    status: linkedStatus ?? 'active',
    hasDuesOnly: isDuesFilterLinked,
  }));

  return { search: canSeeDues ? storedSearch : removeDueSettings(storedSearch), updateSearch };
}

function removeDueSettings(search: StudentSearch): StudentSearch {
  return { ...search, sort: search.sort === 'due' ? 'endDate' : search.sort, hasDuesOnly: false };
}
