import type { LocalDate } from '../../common/dates';
import { getMobileSearchDigits } from '../../common/mobile';
import { createNameMatcher } from '../../common/nameSearch';
import { compareText, normalizeSearchText } from '../../common/text';
import type { StudentStatus } from '../../memberships/memberships';
import type { Seat } from '../../seats/records';
import { getSeatLabelKey, getSeatSortKey } from '../../seats/seats';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import type { Student } from '../records';
import {
  createFacetMatcher,
  hasFacetValues,
  hasNotesMatch,
  type FacetValues,
} from './studentFacets';
import {
  compareStudentDues,
  compareStudentNames,
  getStudentRoster,
  type StudentSummary,
} from './studentRoster';

export type StudentSort = 'endDate' | 'name' | 'seat' | 'due';

export interface StudentSearch {
  searchText: string;
  status: StudentStatus;
  sort: StudentSort;
  hasDuesOnly: boolean;
  facets?: FacetValues;
}

export interface StudentSearchResult {
  /** The matches that have the searched status. */
  summaries: readonly StudentSummary[];
  matchCounts: Record<StudentStatus, number>;
}

type Summaries = readonly StudentSummary[];

function sortBySeat(summaries: Summaries): Summaries {
  const summariesByLabel = new Map<string, StudentSummary[]>();
  for (const summary of summaries) {
    const group = summariesByLabel.get(summary.seatLabel);
    if (group) group.push(summary);
    else summariesByLabel.set(summary.seatLabel, [summary]);
  }
  return Array.from(summariesByLabel, ([label, group]) => ({ key: getSeatSortKey(label), group }))
    .sort((first, second) => compareText(first.key, second.key))
    .flatMap(({ group }) => group);
}

/** The roster is already ordered by end date. */
const SORT_FUNCTIONS: Record<StudentSort, (summaries: Summaries) => Summaries> = {
  endDate: (summaries) => summaries,
  name: memoize((summaries: Summaries) => [...summaries].sort(compareStudentNames)),
  seat: memoize(sortBySeat),
  due: memoize((summaries: Summaries) => [
    ...summaries.filter(({ duePaise }) => duePaise > 0).sort(compareStudentDues),
    ...summaries.filter(({ duePaise }) => duePaise === 0),
  ]),
};

function getCompactSeatKey(label: string): string {
  return getSeatLabelKey(label).replace(/[ -]/g, '');
}

const listSeatKeys = memoize((seats: readonly Seat[]) =>
  seats.map(({ label }) => {
    const key = getCompactSeatKey(label);
    return { label, key, numberText: key.replace(/^\D+/, '') };
  }),
);

/** "s12" and "12" name S12 exactly. A partial match needs a digit, or "s" would match every seat. */
function findSeatLabels(view: LibraryView, text: string) {
  const searchKey = getCompactSeatKey(text);
  const hasDigit = /\d/.test(searchKey);
  const exactLabels = new Set<string>();
  const matchingLabels = new Set<string>();
  for (const { label, key, numberText } of listSeatKeys(view.listRecords('seats'))) {
    const isExact = key === searchKey || (hasDigit && numberText === searchKey);
    if (isExact) exactLabels.add(label);
    if (isExact || (hasDigit && key.startsWith(searchKey))) matchingLabels.add(label);
  }
  return { exactLabels, matchingLabels };
}

/** The start of a country code, typed before any digit of the number. */
const COUNTRY_CODE_PREFIX = /^\+(91?)?$/;

interface SearchedRow {
  student: Student;
  seatLabel: string;
}

/**
 * The search of every list of students, by name, mobile or seat. The returned filter lists an exact
 * seat first, a similar name and then notes last, and otherwise keeps the order of its rows.
 */
export function createStudentFilter(view: LibraryView, searchText: string, includesNotes = false) {
  const text = normalizeSearchText(searchText).replace(COUNTRY_CODE_PREFIX, '');
  const { exactLabels, matchingLabels } = findSeatLabels(view, text);
  const matchName = createNameMatcher(text);
  // No stored number starts with the 0 that people dial before it.
  const digits = getMobileSearchDigits(text)?.replace(/^0(?=[6-9]\d{4})/, '');

  function hasMobileMatch({ mobile, altMobile, guardianMobile }: Student): boolean {
    if (digits === undefined) return false;
    return (
      mobile.includes(digits) ||
      (altMobile !== '' && altMobile.includes(digits)) ||
      (guardianMobile !== undefined && guardianMobile.includes(digits))
    );
  }

  return function filterStudents<Row extends SearchedRow>(rows: readonly Row[]): readonly Row[] {
    if (text === '') return rows;
    const seatMatches: Row[] = [];
    const exactMatches: Row[] = [];
    const similarMatches: Row[] = [];
    const noteMatches: Row[] = [];
    rows.forEach((row) => {
      if (matchingLabels.has(row.seatLabel)) {
        (exactLabels.has(row.seatLabel) ? seatMatches : exactMatches).push(row);
        return;
      }
      const match = hasMobileMatch(row.student) ? 'exact' : matchName(row.student);
      if (match) (match === 'exact' ? exactMatches : similarMatches).push(row);
      else if (includesNotes && row.student.notes && hasNotesMatch(row.student, text))
        noteMatches.push(row);
    });
    return seatMatches.concat(exactMatches, similarMatches, noteMatches);
  };
}

/** The detail by which a student matches, where their row does not show it. */
export function findMatchedDetail(student: Student, searchText: string) {
  const text = normalizeSearchText(searchText);
  const digits = getMobileSearchDigits(text);
  if (digits && student.guardianMobile?.includes(digits)) return 'guardianMobile';
  return hasNotesMatch(student, text) ? 'notes' : null;
}

export function searchStudents(
  view: LibraryView,
  today: LocalDate,
  { searchText, status, sort, hasDuesOnly, facets = {} }: StudentSearch,
): StudentSearchResult {
  const { summariesByStatus, countsByStatus } = getStudentRoster(view, today);
  const filterStudents = createStudentFilter(view, searchText, true);
  const matchesFacets = createFacetMatcher(view, facets);
  const isNarrowed = hasDuesOnly || hasFacetValues(facets);

  function isIncluded(summary: StudentSummary): boolean {
    return (!hasDuesOnly || summary.duePaise > 0) && matchesFacets(summary);
  }

  function listMatches(summaries: Summaries): Summaries {
    return filterStudents(isNarrowed ? summaries.filter(isIncluded) : summaries);
  }

  const matches = listMatches(SORT_FUNCTIONS[sort](summariesByStatus[status]));

  function countMatches(countedStatus: StudentStatus): number {
    if (countedStatus === status) return matches.length;
    if (searchText === '' && !isNarrowed) return countsByStatus[countedStatus];
    return listMatches(summariesByStatus[countedStatus]).length;
  }

  return {
    summaries: matches,
    matchCounts: {
      active: countMatches('active'),
      expiring: countMatches('expiring'),
      expired: countMatches('expired'),
      left: countMatches('left'),
    },
  };
}
