import { PERMISSIONS, toDate } from '../../src/domain';
import { listFindings } from '../../src/domain/review';
import { buildManager, type LibraryFixture } from './libraryFixture';

/** Applies `mutation`, by default as a manager with every permission, and lists its findings. */
export async function applyAndReview(
  library: LibraryFixture,
  mutation: { type: string; input: unknown },
  member = buildManager([...PERMISSIONS]),
) {
  const { view, today } = library;
  const { changes } = await library.acceptMutation(mutation, { member });
  return listFindings(view, changes, { member, today, createdAtMs: toDate(today).getTime() });
}
