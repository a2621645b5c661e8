import { ERASED_STUDENT_NAME } from '../collections';
import type { LocalDate } from '../common/dates';
import { dateSchema } from '../common/fieldSchemas';
import { eraseInputDetails } from '../students/privacy/erasure';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import type { Mutation } from './registry';
import type { Rejection } from './rejections';

/** What the rules about "Not saved" read of a queue entry. */
type SavedMutation = Mutation & {
  localDate: LocalDate;
  studentName: string | null;
  studentId?: string;
};

interface RejectedMutation<Entry = SavedMutation> {
  entry: Entry;
  rejection: Rejection;
}

function hasDateAfter(value: unknown, date: LocalDate): boolean {
  if (typeof value === 'string') return value > date && dateSchema.safeParse(value).success;
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some((field) => hasDateAfter(field, date));
}

/**
 * A form takes its dates from the clock. After `clockAhead`, a resend would save a membership that
 * starts on the wrong clock's date, so an entry with a future date must be corrected in its form.
 */
export function canResendEntry({ entry, rejection }: RejectedMutation, today: LocalDate): boolean {
  const isDatedAhead = rejection.code === 'clockAhead' && entry.localDate > today;
  return !isDatedAhead || !hasDateAfter(entry.input, today);
}

/** Each entry that is about an erased student, with that student. */
export function findErasedStudents<Entry extends SavedMutation>(
  view: LibraryView,
  rejectedEntries: readonly RejectedMutation<Entry>[],
): Map<Entry, Student> {
  // A second admission of one person has its own student id, and only its rejection links the two.
  const savedIdsByDuplicateId = new Map<string, string>();
  for (const { entry, rejection } of rejectedEntries) {
    if ('student' in entry.input && rejection.code === 'duplicateMobile') {
      savedIdsByDuplicateId.set(entry.input.student.id, rejection.studentId);
    }
  }
  const studentsByEntry = new Map<Entry, Student>();
  for (const { entry } of rejectedEntries) {
    if (!entry.studentId) continue;
    const studentId = savedIdsByDuplicateId.get(entry.studentId) ?? entry.studentId;
    const student = view.getRecord('students', studentId);
    if (student?.isErased) studentsByEntry.set(entry, student);
  }
  return studentsByEntry;
}

export function eraseEntryDetails<Entry extends SavedMutation>(entry: Entry): Entry {
  return { ...entry, input: eraseInputDetails(entry), studentName: ERASED_STUDENT_NAME };
}
