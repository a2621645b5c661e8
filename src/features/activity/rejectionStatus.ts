import { findActivityRecords, type ActivityEntry, type LibraryView } from '../../domain';
import type { Resolution } from '../../domain/rejectedPayments';

export type RejectionStatus = 'notSaved' | 'sentAgain' | 'savedLater' | Resolution['outcome'];

function findReplacement({ userId, mutationId }: ActivityEntry, entries: readonly ActivityEntry[]) {
  return entries.find(
    (entry) => entry.replacedMutationId === mutationId && entry.userId === userId,
  );
}

/**
 * What became of a rejected entry. The log loads newest first, so `entries` holds whatever replaced
 * it. The last entry of a chain of resends stays `notSaved`, and the earlier ones are `sentAgain`.
 */
export function getRejectionStatus(
  entry: ActivityEntry,
  entries: readonly ActivityEntry[],
  view: LibraryView,
): RejectionStatus {
  const resolution = findActivityRecords(view, entry.details).rejectedPayment?.resolution;
  if (resolution && resolution.outcome !== 'recorded') return resolution.outcome;

  // The sender chooses `replacedMutationId`, so the chain can hold a cycle.
  const chain = new Set<ActivityEntry>();
  let replacement = findReplacement(entry, entries);
  while (replacement && !chain.has(replacement)) {
    if (replacement.isAccepted) {
      // An outcome that the record lacks was reopened by the owner.
      return replacement.type === 'resolveRejectedPayment' ? 'notSaved' : 'savedLater';
    }
    chain.add(replacement);
    replacement = findReplacement(replacement, entries);
  }
  if (resolution) return 'recorded';
  return chain.size > 0 ? 'sentAgain' : 'notSaved';
}
