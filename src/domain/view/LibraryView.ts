import {
  COLLECTIONS,
  isLedgerCollection,
  type CollectionName,
  type LedgerCollectionName,
  type RecordTypes,
  type TableName,
} from '../collections';
import { joinLists } from '../common/lists';
import type { Library } from '../library/library';
import { matchesFilter, type RecordFilter, type RecordSource } from '../mutations/recordReader';
import type { RecordChange } from '../records';
import { splitIntoGroups } from './groups';
import { listLedgerRecords, type Ledger } from './ledger';
import { memoize } from './memoize';
import { collectRecords, getIndex } from './recordIndexes';
import {
  applyChanges,
  createEmptyContents,
  findLedger,
  findStudentId,
  type ViewContents,
} from './viewContents';

const NO_RECORDS: readonly never[] = [];

const listValues = memoize((map: ReadonlyMap<string, object>) => Array.from(map.values()));
const getIndexLists = memoize(
  (_view: LibraryView) => new Map<string, ReadonlyMap<unknown, readonly object[]>[]>(),
);
const joinLedgers = memoize((open: readonly Ledger[], archived: readonly Ledger[]) =>
  open.concat(archived),
);

/** A save replaces one group of open ledgers or of a table, and rarely one of the archive. */
const GROUP_SIZES = { openLedgers: 64, archivedLedgers: 256, table: 1024 };

/** A mutator used a record that can be in the archive. Run it again once that has loaded. */
export class ArchiveRequiredError extends Error {}

/**
 * One immutable version of a library. Lists are in no particular order, and a list or a ledger
 * keeps its identity from one version to the next until it changes.
 */
export class LibraryView implements RecordSource {
  constructor(
    readonly library: Library,
    readonly contents: ViewContents = createEmptyContents(),
  ) {}

  /** Until it has, the view lacks the archived ledgers' records and older dated records. */
  get isArchiveLoaded(): boolean {
    return this.contents.isArchiveLoaded;
  }

  /** Throws an `ArchiveRequiredError` for a change to a ledger that has not loaded. */
  withChanges(changes: readonly RecordChange[], library: Library = this.library): LibraryView {
    const contents = applyChanges(this.contents, changes);
    if (contents.archivedLedgers !== this.contents.archivedLedgers) this.requireArchive('students');
    return new LibraryView(library, contents);
  }

  getLedger(studentId: string | null | undefined): Ledger | undefined {
    return studentId ? findLedger(this.contents, studentId) : undefined;
  }

  /** Whether the view holds all that the library has about the student. */
  isLedgerLoaded(studentId: string): boolean {
    return this.isArchiveLoaded || !this.contents.archivedLedgers.has(studentId);
  }

  /** They hold every current student, unreleased membership, due and payment of this month. */
  listOpenLedgers(): readonly Ledger[] {
    return listValues(this.contents.openLedgers) as Ledger[];
  }

  listArchivedLedgers(): readonly Ledger[] {
    return listValues(this.contents.archivedLedgers) as Ledger[];
  }

  listOpenLedgerGroups(): readonly (readonly Ledger[])[] {
    return splitIntoGroups(this.listOpenLedgers(), GROUP_SIZES.openLedgers);
  }

  listLedgerGroups(): readonly (readonly Ledger[])[] {
    const archived = splitIntoGroups(this.listArchivedLedgers(), GROUP_SIZES.archivedLedgers);
    return this.listOpenLedgerGroups().concat(archived);
  }

  listLedgers(): readonly Ledger[] {
    return joinLedgers(this.listOpenLedgers(), this.listArchivedLedgers());
  }

  getRecord<Name extends CollectionName>(
    collectionName: Name,
    id: string | null | undefined,
  ): RecordTypes[Name] | undefined {
    if (!id) return undefined;
    const { tables } = this.contents;
    if (!isLedgerCollection(collectionName)) {
      return tables[collectionName as TableName].get(id) as RecordTypes[Name] | undefined;
    }
    const studentId = findStudentId(this.contents, collectionName, id) ?? '';
    return this.listStudentRecords(collectionName, studentId).find((record) => record.id === id);
  }

  listRecords<Name extends CollectionName>(collectionName: Name): readonly RecordTypes[Name][] {
    const records = isLedgerCollection(collectionName)
      ? collectRecords(this.listLedgers(), collectionName)
      : listValues(this.contents.tables[collectionName as TableName]);
    return records as readonly RecordTypes[Name][];
  }

  listStudentRecords<Name extends LedgerCollectionName>(
    collectionName: Name,
    studentId: string,
  ): readonly RecordTypes[Name][] {
    const ledger = this.getLedger(studentId);
    return ledger ? listLedgerRecords(ledger, collectionName) : NO_RECORDS;
  }

  async readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    const record = this.getRecord(collectionName, id) ?? null;
    if (!record && COLLECTIONS[collectionName].tier !== 'desk') this.requireArchive(collectionName);
    return record;
  }

  /** The server also checks the deleted records, and the other students of the archive. */
  async hasRecordId(collectionName: CollectionName, id: string, studentId = '') {
    if (!isLedgerCollection(collectionName))
      return this.getRecord(collectionName, id) !== undefined;
    const ownerId = this.contents.openIds.getStudentIds(collectionName).get(id) ?? studentId;
    return this.listStudentRecords(collectionName, ownerId).some((record) => record.id === id);
  }

  async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
    const records = this.listCandidates(collectionName, filter) as readonly RecordTypes[Name][];
    return filter ? records.filter((record) => matchesFilter(record, filter)) : records;
  }

  private listCandidates(collectionName: CollectionName, filter?: RecordFilter): readonly object[] {
    const isLedger = isLedgerCollection(collectionName);
    if (isLedger && filter?.field === 'studentId') {
      if (!this.isLedgerLoaded(filter.value)) this.requireArchive(collectionName);
      return this.listStudentRecords(collectionName, filter.value);
    }
    if (!filter?.isArchiveSkipped && COLLECTIONS[collectionName].tier !== 'desk') {
      this.requireArchive(collectionName);
    }
    if (!filter) return this.listRecords(collectionName);
    const lists: (readonly object[])[] = [];
    for (const index of this.listIndexes(collectionName, filter)) {
      const records = index.get(filter.value);
      if (records) lists.push(records);
    }
    return joinLists(lists);
  }

  /** One for each group of records. An import makes thousands of queries on one view. */
  private listIndexes(collectionName: CollectionName, { field, isArchiveSkipped }: RecordFilter) {
    const key = `${collectionName} ${field} ${isArchiveSkipped}`;
    const listedIndexes = getIndexLists(this).get(key);
    if (listedIndexes) return listedIndexes;
    const ledgerGroups = isArchiveSkipped ? this.listOpenLedgerGroups() : this.listLedgerGroups();
    const groups: (readonly object[])[] = isLedgerCollection(collectionName)
      ? ledgerGroups.map((ledgers) => collectRecords(ledgers, collectionName))
      : splitIntoGroups(this.listRecords(collectionName), GROUP_SIZES.table);
    const indexes = groups.map((records) => getIndex(records, field));
    getIndexLists(this).set(key, indexes);
    return indexes;
  }

  private requireArchive(collectionName: CollectionName): void {
    if (this.isArchiveLoaded) return;
    throw new ArchiveRequiredError(`Access to ${collectionName} needs the archive`);
  }
}
