import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { QueueState, RejectedEntry, SyncState } from '../sync';
import { useAccount, useSyncState } from './useSession';

function getOpenQueue({ queues, openLibrary }: SyncState): QueueState | undefined {
  return openLibrary ? queues[openLibrary.libraryId] : undefined;
}

export interface SyncStatus {
  isOnline: boolean;
  isLoaded: boolean;
  pendingCount: number;
  rejectedCount: number;
  isFailing: boolean;
  isUpdateRequired: boolean;
}

/** The state of the open library's queue and cache. */
export function useSyncStatus(): SyncStatus {
  return useSyncState(
    useShallow((state) => {
      const queue = getOpenQueue(state);
      return {
        isOnline: state.isOnline,
        isLoaded: Boolean(state.openLibrary?.view),
        pendingCount: queue?.pendingEntries.length ?? 0,
        rejectedCount: queue?.rejectedEntries.length ?? 0,
        isFailing: queue?.sendStatus === 'failing' || state.openLibrary?.isFetchFailing === true,
        isUpdateRequired: queue?.sendStatus === 'updateRequired',
      };
    }),
  );
}

/** The "Not saved" entry that a form was opened to correct. It stays after the form has saved. */
export function useCorrectedEntry(mutationId: string | undefined): RejectedEntry | undefined {
  const { sync } = useAccount();
  const [rejectedEntry] = useState(() =>
    getOpenQueue(sync.store.getState())?.rejectedEntries.find(
      ({ entry }) => entry.mutationId === mutationId,
    ),
  );
  return rejectedEntry;
}

/** The waiting and "Not saved" entries of all the user's libraries. */
export function useUnsyncedCount(): number {
  return useSyncState(({ queues }) =>
    Object.values(queues).reduce(
      (count, queue) => count + queue.pendingEntries.length + queue.rejectedEntries.length,
      0,
    ),
  );
}
