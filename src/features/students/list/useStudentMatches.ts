import { useState } from 'react';

import { searchStudents, STUDENT_STATUSES, type StudentSearch } from '../../../domain';
import { useLibrary, useLibraryQuery } from '../../../hooks/useLibrary';

/**
 * The matches to list, and their tab. Search text with no match in `search.status` shows the first
 * tab that has one, until `pinTab` is called or the text changes.
 */
export function useStudentMatches(search: StudentSearch) {
  const { view, today } = useLibrary();
  const [pinnedSearchText, setPinnedSearchText] = useState('');
  const result = useLibraryQuery(searchStudents, search);
  const { searchText } = search;

  const canChangeTab =
    result.summaries.length === 0 && searchText.trim() !== '' && searchText !== pinnedSearchText;
  const matchingStatus = canChangeTab
    ? STUDENT_STATUSES.find((status) => result.matchCounts[status] > 0)
    : undefined;

  return {
    ...(matchingStatus
      ? searchStudents(view, today, { ...search, status: matchingStatus })
      : result),
    status: matchingStatus ?? search.status,
    pinTab: () => setPinnedSearchText(searchText),
  };
}
