import type { StoreApi } from 'zustand/vanilla';

import type { Member } from '../domain';
import type { SyncBackend, Unsubscribe } from '../services/interfaces';
import { createTimers, watchDocument } from '../sync';

interface LibraryList {
  libraryId: string | null;
  members: readonly Member[] | null;
}

/**
 * Follows the user's member record in each active library but the open one, which the sync client
 * follows. `onChange` receives `null` for a deleted library.
 */
export function watchClosedLibraries(
  backend: SyncBackend,
  store: Pick<StoreApi<LibraryList>, 'getState' | 'subscribe'>,
  onChange: (libraryId: string, member: Member | null) => void,
): Unsubscribe {
  const timers = createTimers();
  const stopCallbacksByLibraryId = new Map<string, Unsubscribe>();

  function startWatch({ libraryId, userId }: Member): void {
    const { stopWatch } = watchDocument<Member>(
      timers,
      (listener) => backend.watchMember(libraryId, userId, listener),
      // `watchDocument` retries a failed listener, and no screen waits for this one.
      { onChange: (member) => onChange(libraryId, member), onError: () => undefined },
    );
    stopCallbacksByLibraryId.set(libraryId, stopWatch);
  }

  function updateWatches({ libraryId: openLibraryId, members }: LibraryList): void {
    const watchedMembers = (members ?? []).filter(
      ({ libraryId, status }) => status === 'active' && libraryId !== openLibraryId,
    );
    for (const [libraryId, stopWatch] of stopCallbacksByLibraryId) {
      if (watchedMembers.some((member) => member.libraryId === libraryId)) continue;
      stopWatch();
      stopCallbacksByLibraryId.delete(libraryId);
    }
    for (const member of watchedMembers) {
      if (!stopCallbacksByLibraryId.has(member.libraryId)) startWatch(member);
    }
  }

  updateWatches(store.getState());
  const unsubscribe = store.subscribe(updateWatches);
  return () => {
    unsubscribe();
    updateWatches({ libraryId: null, members: null });
  };
}
