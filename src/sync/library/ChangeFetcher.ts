import {
  getAuthorFilter,
  listReadableCollections,
  sumBy,
  sumValues,
  type CollectionName,
  type Library,
  type Member,
  type QueryFilter,
  type RecordChange,
  type RecordPosition,
} from '../../domain';
import type { Manifest } from '../cache/cacheFormat';
import type { SyncContext } from '../syncContext';
import type { FetchBlock, OpenLibraryState } from '../syncTypes';
import { findFetchBlock } from './fetchBlock';

/** A page of each collection must arrive within the request timeout on a slow connection. */
export const RECORD_PAGE_SIZE = 500;

export type FetchResult =
  /** `changes` bring the records to exactly `library.sequenceNumber`. */
  | { status: 'fetched'; library: Library; changes: RecordChange[] }
  | { status: 'libraryDeleted' }
  | { status: 'blocked'; fetchBlock: FetchBlock };

interface CollectionProgress {
  collectionName: CollectionName;
  authorFilter: QueryFilter | null;
  /** Has a `recordId` only until an empty page has arrived. */
  position: RecordPosition;
  changesById: Map<string, RecordChange>;
}

interface ChangeFetcherOptions {
  libraryId: string;
  member: Member;
  /** What the phone holds already. Any other collection is fetched from its first record. */
  cached: Pick<Manifest, 'library' | 'readableCollections'> | null;
  /** Receives the progress of a download from cursor 0. */
  onProgress?(progress: OpenLibraryState['downloadProgress']): void;
}

/** Reads the records past a cursor. After a failure it resumes at the last page that arrived. */
export class ChangeFetcher {
  private readonly collections: CollectionProgress[];
  /** Its `sequenceNumber` is the cursor. */
  private confirmedLibrary: Library | null;
  private totalCount: number | null = null;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly options: ChangeFetcherOptions,
  ) {
    const { cached } = options;
    this.confirmedLibrary = cached?.library ?? null;
    this.collections = listReadableCollections(options.member).map((collectionName) => ({
      collectionName,
      authorFilter: getAuthorFilter(options.member, collectionName),
      position: {
        sequenceNumber: cached?.readableCollections.includes(collectionName)
          ? cached.library.sequenceNumber
          : 0,
      },
      changesById: new Map(),
    }));
  }

  /** A `knownLibrary` that is past the cursor saves the first read of the library. */
  async fetchChanges(knownLibrary: Library | null = null): Promise<FetchResult> {
    const { backend } = this.context;
    const cursor = this.confirmedLibrary?.sequenceNumber ?? 0;
    const isAhead = knownLibrary && knownLibrary.sequenceNumber > cursor;
    if (isAhead && !findFetchBlock(knownLibrary, this.confirmedLibrary)) {
      await this.fetchCollections(knownLibrary);
    }
    // Collections are read at different times. They agree once the library shows none behind.
    for (;;) {
      const library = await this.sendRequest(() => backend.fetchLibrary(this.options.libraryId));
      if (!library) return { status: 'libraryDeleted' };
      const fetchBlock = findFetchBlock(library, this.confirmedLibrary);
      if (fetchBlock) return { status: 'blocked', fetchBlock };
      if (this.listOutdatedCollections(library).length === 0) return this.takeChanges(library);
      await this.fetchCollections(library);
    }
  }

  stopFetching(): void {
    this.isStopped = true;
  }

  private sendRequest<Response>(startRequest: () => Promise<Response>): Promise<Response> {
    if (this.isStopped) return Promise.reject(new Error('The fetcher has stopped'));
    return this.context.connection.sendRequest(startRequest);
  }

  private listOutdatedCollections(library: Library): CollectionProgress[] {
    return this.collections.filter(
      ({ collectionName, position }) =>
        position.recordId !== undefined ||
        library.collectionSequenceNumbers[collectionName] > position.sequenceNumber,
    );
  }

  private async fetchCollections(library: Library): Promise<void> {
    const collections = this.listOutdatedCollections(library);
    // Every request settles before a retry, or two loops would page through one collection.
    const outcomes = await Promise.allSettled([
      ...collections.map((collection) => this.fetchPages(collection, library)),
      this.countRecords(library),
    ]);
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }

  /** An error in the middle of a response can cut a page short, so only an empty page is the end. */
  private async fetchPages(collection: CollectionProgress, library: Library): Promise<void> {
    const { collectionName, authorFilter, changesById } = collection;
    for (;;) {
      const query = { after: collection.position, pageSize: RECORD_PAGE_SIZE, authorFilter };
      const records = await this.sendRequest(() =>
        this.context.backend.fetchRecordPage(this.options.libraryId, collectionName, query),
      );
      const lastRecord = records[records.length - 1];
      if (!lastRecord) break;
      for (const record of records) {
        changesById.set(record.id, { collectionName, record } as RecordChange);
      }
      collection.position = {
        sequenceNumber: lastRecord.sequenceNumber ?? 0,
        recordId: lastRecord.id,
      };
      this.reportProgress();
    }
    const { sequenceNumber } = collection.position;
    const expectedNumber = library.collectionSequenceNumbers[collectionName];
    // Under a filter, the collection's last change can be another author's.
    if (!authorFilter && sequenceNumber < expectedNumber) {
      throw new Error(
        `Pages of ${collectionName} end at sequenceNumber ${sequenceNumber}, expected ${expectedNumber}`,
      );
    }
    collection.position = { sequenceNumber: Math.max(sequenceNumber, library.sequenceNumber) };
  }

  private async countRecords(library: Library): Promise<void> {
    if (
      this.confirmedLibrary?.sequenceNumber ||
      this.totalCount !== null ||
      !this.options.onProgress
    )
      return;
    const { backend } = this.context;
    const counts = await Promise.all(
      this.collections
        .filter(({ authorFilter }) => !authorFilter)
        .filter(({ collectionName }) => library.collectionSequenceNumbers[collectionName] > 0)
        .map(({ collectionName }) =>
          this.sendRequest(() => backend.countRecords(this.options.libraryId, collectionName)),
        ),
    );
    this.totalCount = sumValues(counts);
    this.reportProgress();
  }

  private reportProgress(): void {
    if (this.totalCount === null) return;
    const loadedCount = sumBy(this.collections, ({ changesById }) => changesById.size);
    this.options.onProgress?.({ loadedCount, totalCount: Math.max(loadedCount, this.totalCount) });
  }

  private takeChanges(library: Library): FetchResult {
    const { sequenceNumber } = library;
    if (this.collections.some(({ position }) => position.sequenceNumber > sequenceNumber)) {
      throw new Error(`Fetched records are newer than library sequenceNumber ${sequenceNumber}`);
    }
    const changes = this.collections.flatMap(({ changesById }) => [...changesById.values()]);
    for (const { changesById } of this.collections) changesById.clear();
    this.confirmedLibrary = library;
    this.totalCount = null;
    return { status: 'fetched', library, changes };
  }
}
