import { createStore } from 'zustand/vanilla';

import { canReadCollection, COLLECTION_NAMES, type Member } from '../domain';
import type { Services } from '../services/interfaces';
import { createSyncClient, type SyncState } from '../sync';
import { updateAccessLosses } from './accessLosses';
import { storedAccountSchema, type AccessLoss } from './accountFormat';
import { loadPreferences } from './preferences';
import { createStoredValue } from './storedValue';
import { watchClosedLibraries } from './watchClosedLibraries';

export interface AccountState {
  /** The open library. */
  libraryId: string | null;
  /** The user's member records, revoked ones included; `null` until they have been fetched once. */
  members: Member[] | null;
  /** Kept until the user dismisses them. */
  accessLosses: AccessLoss[];
}

export const EMPTY_ACCOUNT_STATE: AccountState = {
  libraryId: null,
  members: null,
  accessLosses: [],
};

function hasLostReadAccess(previous: Member | undefined, member: Member): boolean {
  if (member.status !== 'active') return true;
  return (
    previous !== undefined &&
    COLLECTION_NAMES.some(
      (name) => canReadCollection(previous, name) && !canReadCollection(member, name),
    )
  );
}

/** Everything that belongs to one signed-in user: their libraries, preferences and sync client. */
export async function openAccount(services: Services, userId: string) {
  const storedValue = createStoredValue(services, `account/v1/${userId}`, storedAccountSchema);
  const [stored, preferences] = await Promise.all([
    storedValue.readValue(),
    loadPreferences(services, userId),
  ]);
  const store = createStore<AccountState>(() => ({
    libraryId: null,
    members: stored?.members ?? null,
    accessLosses: stored?.accessLosses ?? [],
  }));
  const sync = createSyncClient({ ...services, userId });

  function findMember(libraryId: string): Member | undefined {
    return store.getState().members?.find((member) => member.libraryId === libraryId);
  }

  function listOtherMembers(libraryId: string): Member[] {
    return store.getState().members?.filter((member) => member.libraryId !== libraryId) ?? [];
  }

  function setMembers(members: Member[]): void {
    store.setState((state) => ({
      members,
      accessLosses: updateAccessLosses(state.accessLosses, state.members ?? [], members),
    }));
  }

  function saveMember(member: Member): void {
    setMembers([...listOtherMembers(member.libraryId), member]);
  }

  function removeAccessLoss(libraryId: string): void {
    store.setState((state) => ({
      accessLosses: state.accessLosses.filter((loss) => loss.libraryId !== libraryId),
    }));
  }

  function dismissAccessLoss(libraryId: string): void {
    removeAccessLoss(libraryId);
    services.backend
      .dismissDeletedLibrary(userId, libraryId)
      .catch((error) => services.reportError('dismiss deleted library', error));
  }

  /** Without a stored list, as after a sign-in, a deletion does not show as a missing member. */
  async function loadDeletedLibraries(): Promise<void> {
    const deletedLibraries = await services.backend.fetchDeletedLibraries(userId);
    store.setState({
      accessLosses: deletedLibraries.map((library) => ({ ...library, reason: 'deleted' })),
    });
  }

  function openLibrary(libraryId: string): void {
    if (store.getState().libraryId === libraryId) return;
    sync.openLibrary(libraryId);
    store.setState({ libraryId });
    preferences.syncDashboard(libraryId);
  }

  /** Closes a library that the user can no longer read. Its queue stays. */
  function closeLostLibrary(libraryId: string): void {
    const isOpen = store.getState().libraryId === libraryId;
    if (isOpen) store.setState({ libraryId: null });
    const member = findMember(libraryId);
    if (member) saveMember({ ...member, status: 'revoked' });
    if (isOpen) sync.closeLibrary();
  }

  function handleSyncChange({ openLibrary: current }: SyncState, previous: SyncState): void {
    if (!current || current.libraryId !== store.getState().libraryId) return;
    if (current.status === 'closed') {
      closeLostLibrary(current.libraryId);
    } else if (current.member && current.member !== previous.openLibrary?.member) {
      saveMember(current.member);
    }
  }

  /** A cache opens offline with the permissions that it was stored with. */
  function purgeInaccessibleCaches(previousMembers: readonly Member[] = []): Promise<void> {
    const { members, libraryId } = store.getState();
    const keptMembers = members?.filter((member) => {
      const previous = previousMembers.find((other) => other.libraryId === member.libraryId);
      return member.libraryId === libraryId || !hasLostReadAccess(previous, member);
    });
    return sync.purgeCaches(keptMembers?.map((member) => member.libraryId) ?? []);
  }

  /** The cache is purged first, so that the next start repeats a purge that failed or was interrupted. */
  async function updateClosedLibrary(libraryId: string, member: Member | null): Promise<void> {
    if (!member || hasLostReadAccess(findMember(libraryId), member)) {
      await sync.purgeCaches(listOtherMembers(libraryId).map((other) => other.libraryId));
    }
    if (store.getState().libraryId === libraryId) return;
    if (member) saveMember(member);
    else setMembers(listOtherMembers(libraryId));
  }

  const stopWatchingSync = sync.store.subscribe(handleSyncChange);
  if (stored?.libraryId && findMember(stored.libraryId)) openLibrary(stored.libraryId);
  const stopStoring = store.subscribe(storedValue.writeValue);
  const stopWatchingLibraries = watchClosedLibraries(services.backend, store, (libraryId, member) =>
    updateClosedLibrary(libraryId, member).catch((error) =>
      services.reportError('update closed library', error),
    ),
  );
  preferences.syncProfile();

  async function closeAccount(): Promise<void> {
    stopWatchingSync();
    stopWatchingLibraries();
    stopStoring();
    preferences.stopStoring();
    await sync.stopSync();
  }

  return {
    userId,
    store,
    sync,
    preferences,
    openLibrary,
    closeAccount,
    dismissAccessLoss,

    /** Adds a library that the user has just created or joined, and opens it. */
    openNewLibrary(member: Member): void {
      saveMember(member);
      openLibrary(member.libraryId);
    },

    /** Drops a library that the user has just deleted or left. */
    async removeLibrary(libraryId: string): Promise<void> {
      closeLostLibrary(libraryId);
      setMembers(listOtherMembers(libraryId));
      removeAccessLoss(libraryId);
      await purgeInaccessibleCaches();
    },

    /** Fetches the user's libraries. It rejects when the server cannot be reached. */
    async refreshMembers(): Promise<void> {
      const previousMembers = store.getState().members ?? [];
      const [members] = await Promise.all([
        services.backend.fetchUserMembers(userId),
        store.getState().members === null ? loadDeletedLibraries() : undefined,
      ]);
      // A member record that was saved during the fetch is newer than the fetched one. The open
      // library's record must match its view, so only the sync client changes it.
      const { libraryId, members: currentMembers } = store.getState();
      const savedMembers = (currentMembers ?? []).filter(
        (member) => member.libraryId === libraryId || !previousMembers.includes(member),
      );
      const fetchedMembers = members.filter(
        (member) => !savedMembers.some((saved) => saved.libraryId === member.libraryId),
      );
      setMembers([...fetchedMembers, ...savedMembers]);
      await purgeInaccessibleCaches(previousMembers);
    },

    /** Removes the user's data from the phone, except for the queues. */
    async purgeAccount(): Promise<void> {
      await closeAccount();
      await Promise.all([
        sync.purgeCaches([]),
        storedValue.writeValue(null),
        preferences.removePreferences(),
      ]);
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
