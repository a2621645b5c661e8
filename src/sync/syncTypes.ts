import type { StoreApi } from 'zustand/vanilla';

import type { LibraryView, LocalDate, Member, Mutation, Rejected, Rejection } from '../domain';
import type { Services, SyncBackend } from '../services/interfaces';

export interface SyncClientOptions extends Pick<
  Services,
  'storage' | 'network' | 'clock' | 'generateId' | 'reportError'
> {
  userId: string;
  backend: SyncBackend;
}

export type QueueEntry = Mutation & {
  mutationId: string;
  protocolVersion: number;
  localDate: LocalDate;
  createdAtMs: number;
  /** Names the entry after the library's records are gone from the phone. It is never sent. */
  studentName: string | null;
  /** Whose name that is, so that an erasure finds the entry. It is never sent. */
  studentId?: string;
  /** `input` has passed its schema, so a replay need not check it again. It is never sent. */
  isInputParsed?: true;
};

/** An entry that the server rejected. The Sync screen lists it under "Not saved". */
export interface RejectedEntry {
  entry: QueueEntry;
  rejection: Rejection;
}

export interface QueueState {
  /** In send order. An accepted entry stays here until the cache holds its records. */
  pendingEntries: readonly QueueEntry[];
  /** In the order in which they were saved. */
  rejectedEntries: readonly RejectedEntry[];
  /** `failing` follows repeated failures while online; the sender keeps retrying. */
  sendStatus: 'idle' | 'sending' | 'failing' | 'updateRequired' | 'dailyLimitReached';
  /** How many of `pendingEntries` the server has accepted; absent when there are none. */
  acceptedCount?: number;
  /** Stored values that are damaged; absent when there are none. */
  unreadableValueCount?: number;
}

/** Why the phone keeps its copy of a library and fetches no more changes. */
export type FetchBlock =
  /** A later release has written records, which this one could misread. */
  | { reason: 'newerData' }
  /** The server was restored from a backup, whose last change has `sequenceNumber`. */
  | { reason: 'restored'; sequenceNumber: number };

export interface OpenLibraryState {
  libraryId: string;
  /**
   * - `loading`: reading the cache.
   * - `downloading`: no usable cache; `view` stays `null` until the download is whole.
   * - `deskReady`: `view` lacks only the archive, which is loading.
   * - `ready`: `view` is the whole cache with the queue replayed over it.
   * - `closed`: the member was revoked or the library deleted, and the cache is purged.
   */
  status: 'loading' | 'downloading' | 'deskReady' | 'ready' | 'closed';
  member: Member | null;
  view: LibraryView | null;
  downloadProgress: { loadedCount: number; totalCount: number } | null;
  fetchBlock: FetchBlock | null;
  /** The last fetch failed; the fetcher keeps retrying. */
  isFetchFailing: boolean;
  /** The cache could not be stored, so the next start needs a connection. The queue is intact. */
  isStorageFull: boolean;
  lastSyncedAtMs: number | null;
}

/** The phone's copy of a library that is not open. */
export interface StoredLibrary {
  view: LibraryView;
  lastSyncedAtMs: number;
}

export interface SyncState {
  isOnline: boolean;
  /** Whether `queues` reflects storage. */
  areQueuesLoaded: boolean;
  /** The user's queues by library id, including libraries that are not open. */
  queues: Readonly<Record<string, QueueState>>;
  openLibrary: OpenLibraryState | null;
}

export interface EnqueueOptions {
  /** A "Not saved" entry that the new mutation corrects. It is removed once that is stored. */
  replacedMutationId?: string;
}

/** When the queue cannot be stored, nothing has changed and the promise rejects. */
export type EnqueueResult = { isAccepted: true } | Rejected;

/** The cache, the queues and their network traffic for one signed-in user. */
export interface SyncClient {
  store: StoreApi<SyncState>;
  /** Closes the open library, if there is one, and starts to load `libraryId`. */
  openLibrary(libraryId: string): void;
  closeLibrary(): void;
  /**
   * Runs the mutator on the open library's view, stores the entry, and then updates the view. It
   * waits for the records that it needs, and rejects when no library is open or its download fails.
   */
  enqueueMutation(mutation: Mutation, options?: EnqueueOptions): Promise<EnqueueResult>;
  /** Enqueues in order and stores once. A rejected mutation does not stop the later ones. */
  enqueueMutations(
    mutations: readonly Mutation[],
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]>;
  /**
   * Sends "Not saved" entries again in their order, with new mutation ids and the same input. It
   * skips those that fail `canResendEntry`, and is refused with `clockWrong` as a save is.
   */
  resendRejectedEntries(libraryId: string, mutationIds: readonly string[]): Promise<EnqueueResult>;
  discardRejectedEntries(libraryId: string, mutationIds: readonly string[]): Promise<void>;
  /** The text of each value that `unreadableValueCount` counts. It can hold personal data. */
  listDamagedValues(libraryId: string): string[];
  removeDamagedValues(libraryId: string): Promise<void>;
  /** Ends the `restored` block: discards the open library's cache, and keeps its queue. */
  downloadRestoredLibrary(): void;
  /** Makes no request. Resolves with `null` for the open library, and for one without a cache. */
  readStoredLibrary(libraryId: string): Promise<StoredLibrary | null>;
  /**
   * Fetches the changes of a library that is not open into its cache. One without a cache is
   * fetched only with `canDownload`. Resolves with `false` when the server cannot be reached.
   */
  updateStoredLibrary(libraryId: string, options: { canDownload: boolean }): Promise<boolean>;
  /** Retries every send and fetch without waiting for its backoff. */
  syncNow(): Promise<void>;
  /** Removes the caches of every library that is not in `keptLibraryIds`. Queues stay. */
  purgeCaches(keptLibraryIds: readonly string[]): Promise<void>;
  /** Removes every queue of the user, for account deletion. */
  purgeQueues(): Promise<void>;
  /** Stops all listeners, timers and traffic. Stored data stays. */
  stopSync(): Promise<void>;
}
