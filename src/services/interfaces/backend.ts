import type {
  ActivityEntry,
  CallableName,
  CallableRequest,
  CallableResponse,
  CollectionName,
  DashboardPrefs,
  DeletedLibrary,
  Invite,
  Library,
  Member,
  Notice,
  QueryFilter,
  RecordPosition,
  SendMutationsRequest,
  SendMutationsResponse,
  StoredRecord,
  UserProfile,
} from '../../domain';
import type { Unsubscribe } from './device';

export interface DocumentListener<Document> {
  /** Receives server-confirmed snapshots only; `null` means that the document does not exist. */
  onChange(document: Document | null): void;
  /** The listener delivers nothing after an error and must be attached again. */
  onError(error: unknown): void;
}

export interface RecordPageQuery {
  /** Without a `recordId`, the page starts past every record that has this `sequenceNumber`. */
  after: RecordPosition;
  pageSize: number;
  authorFilter?: QueryFilter | null;
}

/** Every read goes to the server, and every method rejects on a transport or access failure. */
export interface SyncBackend {
  sendMutations(request: SendMutationsRequest): Promise<SendMutationsResponse>;
  fetchServerTime(): Promise<number>;
  fetchLibrary(libraryId: string): Promise<Library | null>;
  /** Resolves with records and tombstones in `(sequenceNumber, id)` order. */
  fetchRecordPage<Name extends CollectionName>(
    libraryId: string,
    collectionName: Name,
    query: RecordPageQuery,
  ): Promise<StoredRecord<Name>[]>;
  countRecords(libraryId: string, collectionName: CollectionName): Promise<number>;
  watchLibrary(libraryId: string, listener: DocumentListener<Library>): Unsubscribe;
  watchMember(libraryId: string, userId: string, listener: DocumentListener<Member>): Unsubscribe;
}

export interface ActivityPageQuery {
  /** `null` lists the entries of every staff member. */
  userId: string | null;
  /** The last entry of the previous page, or `null` for the newest page. */
  after: ActivityEntry | null;
  pageSize: number;
}

/** Every read goes to the server, and every method rejects on a transport or access failure. */
export interface AccountBackend {
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
  /** The user's member records in every library, revoked ones included. */
  fetchUserMembers(userId: string): Promise<Member[]>;
  /** The libraries that were deleted while the user managed them, less the dismissed ones. */
  fetchDeletedLibraries(userId: string): Promise<DeletedLibrary[]>;
  /** Offline, the promise stays pending until the connection returns. */
  dismissDeletedLibrary(userId: string, libraryId: string): Promise<void>;
  fetchTeam(libraryId: string): Promise<{ members: Member[]; invites: Invite[] }>;
  fetchActivityPage(libraryId: string, query: ActivityPageQuery): Promise<ActivityEntry[]>;
  /** The newest notices first; with `publishedAfterMs`, only those published after it. */
  fetchNotices(publishedAfterMs?: number): Promise<Notice[]>;
  fetchUserProfile(userId: string): Promise<Partial<UserProfile> | null>;
  /** Merges `fields`. Offline, the promise stays pending until the connection returns. */
  saveUserProfile(userId: string, fields: Partial<UserProfile>): Promise<void>;
  fetchDashboardPrefs(userId: string, libraryId: string): Promise<DashboardPrefs | null>;
  /** Offline, the promise stays pending until the connection returns. */
  saveDashboardPrefs(userId: string, libraryId: string, prefs: DashboardPrefs): Promise<void>;
}

export type Backend = SyncBackend & AccountBackend;
