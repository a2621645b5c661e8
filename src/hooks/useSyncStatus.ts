import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { sumBy } from '../domain';
import { sumUnresolvedPayments } from '../domain/rejectedPayments';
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
  hasDamagedValues: boolean;
  isFailing: boolean;
  isDailyLimitReached: boolean;
  isUpdateRequired: boolean;
  /** Another library with a rejected entry or a damaged value. */
  failedLibraryId: string | null;
  /** The waiting entries of the other libraries. */
  otherPendingCount: number;
  /** Rejected money from any phone that awaits the owner; 0 for a manager. */
  unresolvedPaise: number;
}

/** The first library besides `libraryId` whose queue needs the user. */
export function findOtherFailedLibraryId(
  queues: SyncState['queues'],
  libraryId: string | undefined,
): string | null {
  const failedQueue = Object.entries(queues).find(
    ([otherId, queue]) =>
      otherId !== libraryId && (queue.rejectedEntries.length > 0 || queue.unreadableValueCount),
  );
  return failedQueue?.[0] ?? null;
}

function getSyncStatus(state: SyncState): SyncStatus {
  const { isOnline, openLibrary, queues } = state;
  const queue = getOpenQueue(state);
  const otherQueues = Object.values(queues).filter((otherQueue) => otherQueue !== queue);
  return {
    isOnline,
    isLoaded: Boolean(openLibrary?.view),
    pendingCount: queue?.pendingEntries.length ?? 0,
    rejectedCount: queue?.rejectedEntries.length ?? 0,
    hasDamagedValues: Boolean(queue?.unreadableValueCount),
    isFailing: queue?.sendStatus === 'failing' || openLibrary?.isFetchFailing === true,
    isDailyLimitReached: queue?.sendStatus === 'dailyLimitReached',
    isUpdateRequired: queue?.sendStatus === 'updateRequired',
    failedLibraryId: findOtherFailedLibraryId(queues, openLibrary?.libraryId),
    otherPendingCount: sumBy(otherQueues, ({ pendingEntries }) => pendingEntries.length),
    unresolvedPaise:
      openLibrary?.view && openLibrary.member
        ? sumUnresolvedPayments(openLibrary.view, openLibrary.member)
        : 0,
  };
}

export function useSyncStatus(): SyncStatus {
  return useSyncState(useShallow(getSyncStatus));
}

const NO_ENTRIES: readonly RejectedEntry[] = [];

/** The "Not saved" entries of the open library. */
export function useRejectedEntries(): readonly RejectedEntry[] {
  return useSyncState((state) => getOpenQueue(state)?.rejectedEntries ?? NO_ENTRIES);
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
