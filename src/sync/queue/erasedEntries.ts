import {
  ERASED_STUDENT_FIELDS,
  eraseInputDetails,
  findMutationStudent,
  type LibraryView,
  type Student,
} from '../../domain';
import type { QueueEntry, RejectedEntry } from '../syncTypes';

/** The erased student whose details a "Not saved" entry can hold. */
export function findErasedStudent(
  view: LibraryView,
  { entry, rejection }: RejectedEntry,
): Student | undefined {
  // A second admission of one person has its own student id, and only the rejection links the two.
  const isSecondAdmission = 'student' in entry.input && rejection.code === 'duplicateMobile';
  const student = isSecondAdmission
    ? view.tables.students.getRecord(rejection.studentId)
    : findMutationStudent(view, entry);
  return student?.isErased ? student : undefined;
}

export function eraseEntryDetails(entry: QueueEntry): QueueEntry {
  const studentName = ERASED_STUDENT_FIELDS.name;
  return { ...entry, input: eraseInputDetails(entry), studentName } as QueueEntry;
}
