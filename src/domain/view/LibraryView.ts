import type { Library } from '../library/library';
import { matchesFilter, type RecordFilter, type RecordSource } from '../mutations/recordReader';
import { isTombstone, type CollectionName, type RecordChange, type RecordTypes } from '../records';
import { RecordTable, type IndexedField } from './RecordTable';

export type RecordTables = { readonly [Name in CollectionName]: RecordTable<RecordTypes[Name]> };

export type AppliedChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: {
    collectionName: Key;
    previous: RecordTypes[Key] | undefined;
    next: RecordTypes[Key] | undefined;
  };
}[Name];

/** Past this many changes, computing a query again costs about as much as updating it. */
const CHANGE_LOG_CAPACITY = 2000;

/** A whole library in memory. It is updated in place, and `version` rises with every update. */
export class LibraryView implements RecordSource {
  readonly tables: RecordTables = {
    shifts: new RecordTable(),
    seats: new RecordTable(),
    plans: new RecordTable(),
    templates: new RecordTable(),
    students: new RecordTable(),
    memberships: new RecordTable(),
    invoices: new RecordTable(),
    payments: new RecordTable(),
    expenses: new RecordTable(),
  };

  version = 0;

  /** One entry for each of the latest versions, oldest first. */
  private changeLog: AppliedChange[][] = [];
  private loggedChangeCount = 0;

  constructor(public library: Library) {}

  getRecord<Name extends CollectionName>(
    collectionName: Name,
    id: string | null | undefined,
  ): RecordTypes[Name] | undefined {
    return this.tables[collectionName].getRecord(id);
  }

  /** In no particular order. */
  listRecords<Name extends CollectionName>(collectionName: Name): readonly RecordTypes[Name][] {
    return this.tables[collectionName].listAll();
  }

  /** In no particular order. */
  listStudentRecords<Name extends 'memberships' | 'invoices' | 'payments'>(
    collectionName: Name,
    studentId: string,
  ): readonly RecordTypes[Name][] {
    const field = 'studentId' as IndexedField<RecordTypes[Name]>;
    return this.tables[collectionName].listBy(field, studentId);
  }

  /** Fills a table in bulk. Queries that were computed earlier are computed again. */
  loadRecords<Name extends CollectionName>(
    collectionName: Name,
    records: readonly RecordTypes[Name][],
  ): void {
    this.tables[collectionName].loadRecords(records);
    this.version += 1;
    this.changeLog = [];
    this.loggedChangeCount = 0;
  }

  /** Applies one update synchronously, so that no reader sees a part of it. */
  applyChanges(changes: readonly RecordChange[], library: Library = this.library): void {
    const appliedChanges = changes.map((change) => this.applyChange(change));
    this.library = library;
    this.version += 1;
    this.changeLog.push(appliedChanges);
    this.loggedChangeCount += appliedChanges.length;
    while (this.loggedChangeCount + this.changeLog.length > CHANGE_LOG_CAPACITY) {
      this.loggedChangeCount -= this.changeLog.shift()?.length ?? 0;
    }
  }

  /** Returns `null` when the log no longer reaches back to `version`. */
  listChangesSince(version: number): AppliedChange[] | null {
    const startIndex = this.changeLog.length - (this.version - version);
    return startIndex < 0 ? null : this.changeLog.slice(startIndex).flat();
  }

  async readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    return this.tables[collectionName].getRecord(id) ?? null;
  }

  async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
    const table = this.tables[collectionName];
    if (!filter) return table.listAll();
    const records = table.listBy(filter.field as IndexedField<RecordTypes[Name]>, filter.value);
    return filter.minEndDate ? records.filter((record) => matchesFilter(record, filter)) : records;
  }

  private applyChange<Name extends CollectionName>({
    collectionName,
    record,
  }: RecordChange<Name>): AppliedChange<Name> {
    const table = this.tables[collectionName];
    const previous = table.getRecord(record.id);
    const next = isTombstone(record) ? undefined : record;
    table.setRecord(record.id, next);
    return { collectionName, previous, next };
  }
}
