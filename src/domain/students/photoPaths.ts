import type { LocalDate } from '../common/dates';
import type { Mutation } from '../mutations/registry';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import type { Student } from './records';

const collectPhotoPaths = memoize((students: readonly Student[]) => {
  const photoPaths = new Set<string>();
  students.forEach(({ photoPath }) => photoPath && photoPaths.add(photoPath));
  return photoPaths;
});

/** The photos that students use. The set is replaced only when a student changes. */
export function getStudentPhotoPaths(view: LibraryView, _today: LocalDate): ReadonlySet<string> {
  return collectPhotoPaths(view.listRecords('students'));
}

export function getMutationPhotoPath({ type, input }: Mutation): string | null {
  if (type === 'admitStudent' || type === 'importStudent') return input.student.photoPath;
  return type === 'editStudent' ? (input.changes.photoPath ?? null) : null;
}
