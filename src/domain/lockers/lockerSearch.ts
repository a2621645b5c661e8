import type { LocalDate } from '../common/dates';
import { createNameMatcher } from '../common/nameSearch';
import { getSeatLabelKey } from '../seats/seats';
import {
  compareStudentNames,
  getStudentRoster,
  type StudentSummary,
} from '../students/lists/studentRoster';
import { createStudentFilter } from '../students/lists/studentSearch';
import type { LibraryView } from '../view/LibraryView';
import type { LockerRow } from './lockers';

/** By label, or by the name of the holder. */
export function searchLockers(
  rows: readonly LockerRow[],
  searchText: string,
): readonly LockerRow[] {
  const labelKey = getSeatLabelKey(searchText);
  if (labelKey === '') return rows;
  const matchName = createNameMatcher(labelKey);
  return rows.filter(
    ({ locker, student }) =>
      getSeatLabelKey(locker.label).includes(labelKey) || (student && matchName(student)),
  );
}

/** The students who have not left and hold no locker, by name. */
export function listLockerCandidates(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly StudentSummary[] {
  const holderIds = new Set(view.listRecords('lockers').map(({ studentId }) => studentId));
  const summaries = getStudentRoster(view, today)
    .openSummaries.filter(({ student }) => student.leftAt === null && !holderIds.has(student.id))
    .sort(compareStudentNames);
  return createStudentFilter(view, searchText)(summaries);
}
