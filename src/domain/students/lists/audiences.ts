import type { LocalDate } from '../../common/dates';
import type { LibraryView } from '../../view/LibraryView';
import type { Student } from '../records';
import { hasFacetValues } from './studentFacets';
import type { StudentSummary } from './studentRoster';
import { searchStudents, type StudentSearch } from './studentSearch';

/**
 * Whom a notice or a batch of ID cards is for. `everyone` and `filtered` span the students who still
 * come: active, expiring, or late within the grace. `list` is the tab as it is shown.
 */
export interface Audience {
  kind: 'everyone' | 'filtered' | 'list';
  summaries: readonly StudentSummary[];
}

export function isSearchFiltered({ searchText, hasDuesOnly, facets }: StudentSearch): boolean {
  return searchText.trim() !== '' || hasDuesOnly || hasFacetValues(facets);
}

function listAttending(view: LibraryView, today: LocalDate, search: StudentSearch) {
  return (['active', 'expiring', 'expired'] as const)
    .flatMap((status) => searchStudents(view, today, { ...search, status }).summaries)
    .filter(({ status, lateDays }) => status !== 'expired' || lateDays > 0);
}

/** The first is the likeliest. */
export function listAudiences(
  view: LibraryView,
  today: LocalDate,
  search: StudentSearch,
): [Audience, ...Audience[]] {
  const unfilteredSearch = { ...search, searchText: '', hasDuesOnly: false, facets: {} };
  const everyone: Audience = {
    kind: 'everyone',
    summaries: listAttending(view, today, unfilteredSearch),
  };
  if (search.status !== 'active')
    return [{ kind: 'list', summaries: searchStudents(view, today, search).summaries }, everyone];
  if (!isSearchFiltered(search)) return [everyone];
  return [{ kind: 'filtered', summaries: listAttending(view, today, search) }, everyone];
}

/** Paused and erased students get no message. */
export function listNoticeRecipients(summaries: readonly StudentSummary[]): Student[] {
  return summaries
    .filter(({ student, pause }) => !pause && !student.isErased)
    .map(({ student }) => student);
}
