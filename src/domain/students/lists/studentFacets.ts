import type { LocalDate } from '../../common/dates';
import { compareText, normalizeSearchText } from '../../common/text';
import { listAllShifts } from '../../plans/catalogue';
import { findSeatFloor, listRooms } from '../../rooms/floors';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import type { Student } from '../records';
import { getStudentRoster, type StudentSummary } from './studentRoster';

export const STUDENT_FACETS = ['shift', 'plan', 'room', 'exam'] as const;
export type StudentFacet = (typeof STUDENT_FACETS)[number];

/** The id of a shift, plan or room, and the name of an exam. */
export type FacetValues = Partial<Record<StudentFacet, string>>;

/** The value of the `shift` facet for the students who hold the full day. */
export const FULL_DAY_FACET_VALUE = 'fullDay';

export interface FacetOption {
  value: string;
  name: string;
}

/** "upsc" and "UPSC" are one exam. */
const getExamKey = memoize(({ exam }: Student) => exam?.toLowerCase());

const rankExams = memoize((students: readonly Student[]) => {
  const examsByKey = new Map<string, { name: string; studentCount: number }>();
  for (const student of students) {
    const key = student.exam && student.leftAt === null && getExamKey(student);
    if (!key) continue;
    const entry = examsByKey.get(key) ?? { name: student.exam ?? '', studentCount: 0 };
    examsByKey.set(key, { ...entry, studentCount: entry.studentCount + 1 });
  }
  return Array.from(examsByKey.values())
    .sort(
      (first, second) =>
        second.studentCount - first.studentCount || compareText(first.name, second.name),
    )
    .map(({ name }) => name);
});

/** The exams of the current students, the most common first. */
export function listExams(view: LibraryView): readonly string[] {
  return rankExams(view.listRecords('students'));
}

function toOptions(records: readonly { id: string; name: string }[]): FacetOption[] {
  return records.map(({ id, name }) => ({ value: id, name }));
}

/** A facet that cannot tell the library's current students apart has no options. */
export function listFacetOptions(
  view: LibraryView,
  today: LocalDate,
): Record<StudentFacet, FacetOption[]> {
  const { openSummaries } = getStudentRoster(view, today);
  const memberships = openSummaries.flatMap(
    ({ status, currentMembership }) => (status !== 'left' && currentMembership) || [],
  );
  const planIds = new Set(memberships.map(({ planId }) => planId));
  const shiftIds = new Set(memberships.flatMap((membership) => membership.shiftIds));
  const shifts = toOptions(listAllShifts(view).filter(({ id }) => shiftIds.has(id)));
  if (memberships.some((membership) => membership.shiftIds.length === 0))
    shifts.push({ value: FULL_DAY_FACET_VALUE, name: '' });
  const plans = toOptions(view.listRecords('plans').filter(({ id }) => planIds.has(id)));
  const rooms = toOptions(listRooms(view));
  return {
    shift: shifts.length > 1 ? shifts : [],
    plan:
      plans.length > 1 ? plans.sort((first, second) => compareText(first.name, second.name)) : [],
    room: rooms.length > 1 ? rooms : [],
    exam: listExams(view).map((name) => ({ value: name, name })),
  };
}

export function hasFacetValues(facets: FacetValues = {}): boolean {
  return Object.values(facets).some(Boolean);
}

/** Shift, plan and room are those of the membership that the student's row shows. */
export function createFacetMatcher(view: LibraryView, { shift, plan, room, exam }: FacetValues) {
  const examKey = exam?.toLowerCase();
  return function matchesFacets({ student, currentMembership }: StudentSummary): boolean {
    if (exam && (!student.exam || getExamKey(student) !== examKey)) return false;
    if (!currentMembership) return !shift && !plan && !room;
    const { planId, seatId, shiftIds } = currentMembership;
    if (plan && planId !== plan) return false;
    if (room && findSeatFloor(view, seatId)?.room?.id !== room) return false;
    if (shift === FULL_DAY_FACET_VALUE) return shiftIds.length === 0;
    return !shift || shiftIds.includes(shift);
  };
}

/** A shorter text would match most notes. */
const MIN_NOTE_SEARCH_LENGTH = 3;

const getNotesKey = memoize(({ notes = '' }: Student) => normalizeSearchText(notes));

/** `normalizedText` comes from `normalizeSearchText`. */
export function hasNotesMatch(student: Student, normalizedText: string): boolean {
  if (!student.notes || normalizedText.length < MIN_NOTE_SEARCH_LENGTH) return false;
  return getNotesKey(student).includes(normalizedText);
}
