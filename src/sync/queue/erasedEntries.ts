import {
  ERASED_STUDENT_NAME,
  eraseInputDetails,
  type LibraryView,
  type Student,
} from '../../domain';
import type { QueueEntry, RejectedEntry } from '../syncTypes';

/** Each entry that is about an erased student, with that student. */
export function findErasedStudents(
  view: LibraryView,
  rejectedEntries: readonly RejectedEntry[],
): Map<QueueEntry, Student> {
  // A second admission of one person has its own student id, and only its rejection links the two.
  const savedIdsByDuplicateId = new Map<string, string>();
  for (const { entry, rejection } of rejectedEntries) {
    if ('student' in entry.input && rejection.code === 'duplicateMobile') {
      savedIdsByDuplicateId.set(entry.input.student.id, rejection.studentId);
    }
  }
  const studentsByEntry = new Map<QueueEntry, Student>();
  for (const { entry } of rejectedEntries) {
    if (!entry.studentId) continue;
    const studentId = savedIdsByDuplicateId.get(entry.studentId) ?? entry.studentId;
    const student = view.getRecord('students', studentId);
    if (student?.isErased) studentsByEntry.set(entry, student);
  }
  return studentsByEntry;
}

export function eraseEntryDetails(entry: QueueEntry): QueueEntry {
  const studentName = ERASED_STUDENT_NAME;
  return { ...entry, input: eraseInputDetails(entry), studentName } as QueueEntry;
}
