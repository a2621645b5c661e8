import type { Mutation } from '../mutations/registry';
import { createIncrementalQuery } from '../view/incrementalQuery';

/** The photos that students use. The set is replaced only when one of them changes. */
export const getStudentPhotoPaths = createIncrementalQuery<ReadonlySet<string>>({
  computeResult(view) {
    const photoPaths = new Set<string>();
    for (const { photoPath } of view.listRecords('students')) {
      if (photoPath) photoPaths.add(photoPath);
    }
    return photoPaths;
  },

  updateResult(photoPaths, changes) {
    const hasPhotoChange = changes.some(
      ({ collectionName, previous, next }) =>
        collectionName === 'students' &&
        (previous?.photoPath ?? null) !== (next?.photoPath ?? null),
    );
    return hasPhotoChange ? null : photoPaths;
  },
});

export function getMutationPhotoPath({ type, input }: Mutation): string | null {
  if (type === 'admitStudent' || type === 'importStudent') return input.student.photoPath;
  return type === 'editStudent' ? (input.changes.photoPath ?? null) : null;
}
