import type { LocalDate } from '../../common/dates';
import type { LibraryView } from '../../view/LibraryView';
import { getStudentRoster, type StudentSummary } from './studentRoster';
import { createStudentFilter } from './studentSearch';

/** Searches every status. Those who need a renewal come first, and those who left last. */
export function findStudents(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly StudentSummary[] {
  const { expired, expiring, active, left } = getStudentRoster(view, today).summariesByStatus;
  const filterStudents = createStudentFilter(view, searchText);
  return filterStudents([...expired, ...expiring, ...active]).concat(filterStudents(left));
}
