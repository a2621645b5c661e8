import type { LocalDate } from '../common/dates';
import { getMobileSearchDigits } from '../common/mobile';
import { compareText, normalizeSearchText } from '../common/text';
import type { StudentStatus } from '../memberships/memberships';
import type { Seat } from '../seats/records';
import { getSeatLabelKey, getSeatSortKey } from '../seats/seats';
import type { LibraryView } from '../view/LibraryView';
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
}

export interface StudentSearchResult {
  /** The matches that have the searched status. */
  summaries: readonly StudentSummary[];
  matchCounts: Record<StudentStatus, number>;
}

type Summaries = readonly StudentSummary[];

/** Keeps a result for as long as its source array, which a change to any element replaces. */
function cacheBySource<Source extends object, Result>(computeResult: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return function getResult(source: Source): Result {
    const result = results.get(source) ?? computeResult(source);
    results.set(source, result);
    return result;
  };
}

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
  name: cacheBySource((summaries: Summaries) => [...summaries].sort(compareStudentNames)),
  seat: cacheBySource(sortBySeat),
  due: cacheBySource((summaries: Summaries) => [
    ...summaries.filter(({ duePaise }) => duePaise > 0).sort(compareStudentDues),
    ...summaries.filter(({ duePaise }) => duePaise === 0),
  ]),
};

function getCompactSeatKey(label: string): string {
  return getSeatLabelKey(label).replace(/[ -]/g, '');
}

const listSeatKeys = cacheBySource((seats: readonly Seat[]) =>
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

/** Inside `isMatch`, this closure would allocate a scope for every student on every keystroke. */
function includesAllWords(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

function createMatcher(text: string, seatLabels: ReadonlySet<string>) {
  const [firstWord = '', ...otherWords] = text.split(' ');
  // No stored number starts with the 0 that people dial before it.
  const digits = getMobileSearchDigits(text)?.replace(/^0(?=[6-9]\d{4})/, '');

  return function isMatch({ nameKey, seatLabel, student }: StudentSummary): boolean {
    return (
      (nameKey.includes(firstWord) && includesAllWords(nameKey, otherWords)) ||
      seatLabels.has(seatLabel) ||
      (digits !== undefined &&
        (student.mobile.includes(digits) || student.altMobile.includes(digits)))
    );
  };
}

/** The start of a country code, typed before any digit of the number. */
const COUNTRY_CODE_PREFIX = /^\+(91?)?$/;

/** Returns a filter that keeps the order of its matches, except that an exact seat comes first. */
export function createStudentFilter(view: LibraryView, searchText: string) {
  const text = normalizeSearchText(searchText).replace(COUNTRY_CODE_PREFIX, '');
  if (text === '') return (summaries: Summaries) => summaries;
  const { exactLabels, matchingLabels } = findSeatLabels(view, text);
  const isMatch = createMatcher(text, matchingLabels);

  return function filterStudents(summaries: Summaries): Summaries {
    const matches = summaries.filter(isMatch);
    if (exactLabels.size === 0) return matches;
    return [
      ...matches.filter(({ seatLabel }) => exactLabels.has(seatLabel)),
      ...matches.filter(({ seatLabel }) => !exactLabels.has(seatLabel)),
    ];
  };
}

export function searchStudents(
  view: LibraryView,
  today: LocalDate,
  { searchText, status, sort, hasDuesOnly }: StudentSearch,
): StudentSearchResult {
  const { summariesByStatus } = getStudentRoster(view, today);
  const filterStudents = createStudentFilter(view, searchText);

  function listMatches(summaries: Summaries): Summaries {
    return filterStudents(
      hasDuesOnly ? summaries.filter(({ duePaise }) => duePaise > 0) : summaries,
    );
  }

  const matches = listMatches(SORT_FUNCTIONS[sort](summariesByStatus[status]));

  function countMatches(countedStatus: StudentStatus): number {
    if (countedStatus === status) return matches.length;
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
