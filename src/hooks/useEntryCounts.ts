import type { MutationType } from '../domain';
import type { QueueState } from '../sync';
import { useMember } from './useLibrary';
import { useSyncState } from './useSession';

/** The entries of `types` that the server has not accepted yet. */
export function countUnsentEntries(
  queue: QueueState | undefined,
  types: readonly MutationType[],
): number {
  const unsentEntries = queue?.pendingEntries.slice(queue.acceptedCount ?? 0) ?? [];
  return unsentEntries.filter(({ type }) => types.includes(type)).length;
}

/** Follows a bulk save, whose entries have one of `types`, through the open library's queue. */
export function useEntryCounts(types: readonly MutationType[]) {
  const { libraryId } = useMember();
  const queue = useSyncState((state) => state.queues[libraryId]);
  const rejectedEntries = queue?.rejectedEntries ?? [];
  return {
    unsentCount: countUnsentEntries(queue, types),
    rejectedCount: rejectedEntries.filter(({ entry }) => types.includes(entry.type)).length,
  };
}
