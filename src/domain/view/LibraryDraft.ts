import type { CollectionName } from '../collections';
import type { Library } from '../library/library';
import type { LibraryChanges, MutationContext, MutationOutcome } from '../mutations/definition';
import { executeMutation } from '../mutations/executeMutation';
import { matchesFilter, type RecordFilter, type RecordSource } from '../mutations/recordReader';
import type { RecordChange, StoredRecord } from '../records';

/** The paths of the changed records of one collection, by the value that `field` has or had. */
interface ChangeIndex {
  collectionName: CollectionName;
  field: string;
  pathsByValue: Map<unknown, Set<string>>;
}

function addToIndex(index: ChangeIndex, path: string, change: RecordChange): void {
  if (change.collectionName !== index.collectionName) return;
  const fieldValue: unknown = Reflect.get(change.record, index.field);
  for (const value of Array.isArray(fieldValue) ? fieldValue : [fieldValue]) {
    index.pathsByValue.set(value, (index.pathsByValue.get(value) ?? new Set<string>()).add(path));
  }
}

/**
 * Changes on top of a source that stays untouched. Mutations run against a draft to replay a queue
 * or to preview an import, and the result is then applied in one step or dropped.
 */
export class LibraryDraft implements RecordSource {
  library: Library;

  private readonly changesByPath = new Map<string, RecordChange>();
  private readonly indexes = new Map<string, ChangeIndex>();

  constructor(private readonly base: RecordSource) {
    this.library = base.library;
  }

  applyChanges(changes: readonly RecordChange[], libraryChanges: LibraryChanges = {}): void {
    for (const change of changes) {
      const path = `${change.collectionName}/${change.record.id}`;
      this.changesByPath.set(path, change);
      this.indexes.forEach((index) => addToIndex(index, path, change));
    }
    if (Object.keys(libraryChanges).length > 0)
      this.library = { ...this.library, ...libraryChanges };
  }

  /** Runs `mutation` against the draft, and keeps its changes when it is accepted. */
  async applyMutation(
    mutation: { type: string; input?: unknown },
    mutationContext: MutationContext,
  ): Promise<MutationOutcome> {
    const outcome = await executeMutation(this, mutation, mutationContext);
    if (outcome.isAccepted) this.applyChanges(outcome.changes, outcome.libraryChanges);
    return outcome;
  }

  /** The last change of each record. */
  listChanges(): RecordChange[] {
    return [...this.changesByPath.values()];
  }

  async readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    const change = this.changesByPath.get(`${collectionName}/${id}`);
    return change
      ? (change.record as StoredRecord<Name>)
      : this.base.readRecord(collectionName, id);
  }

  async hasRecordId(collectionName: CollectionName, id: string, studentId?: string) {
    const isChanged = this.changesByPath.has(`${collectionName}/${id}`);
    return isChanged || this.base.hasRecordId(collectionName, id, studentId);
  }

  async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
    // Any change can hide one of the base's records, so the limit rises by their count.
    const baseFilter = filter?.limit
      ? { ...filter, limit: filter.limit + this.changesByPath.size }
      : filter;
    const baseRecords = await this.base.queryRecords(collectionName, baseFilter);
    const unchanged = baseRecords.filter(
      ({ id }) => !this.changesByPath.has(`${collectionName}/${id}`),
    );
    return unchanged.concat(
      this.listChangedRecords(collectionName, filter) as StoredRecord<Name>[],
    );
  }

  private listChangedRecords(collectionName: CollectionName, filter?: RecordFilter) {
    // Every record lacks the field '', so that index holds the whole collection under `undefined`.
    const paths = this.getIndex(collectionName, filter?.field ?? '').pathsByValue.get(
      filter?.value,
    );
    return Array.from(paths ?? [], (path) => this.changesByPath.get(path)?.record).filter(
      (record) => record && (!filter || matchesFilter(record, filter)),
    );
  }

  private getIndex(collectionName: CollectionName, field: string): ChangeIndex {
    const key = `${collectionName}/${field}`;
    const builtIndex = this.indexes.get(key);
    if (builtIndex) return builtIndex;
    const index: ChangeIndex = { collectionName, field, pathsByValue: new Map() };
    this.changesByPath.forEach((change, path) => addToIndex(index, path, change));
    this.indexes.set(key, index);
    return index;
  }
}
