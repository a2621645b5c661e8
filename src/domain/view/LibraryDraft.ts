import type { Library } from '../library/library';
import type { LibraryChanges, MutationContext, MutationOutcome } from '../mutations/definition';
import { executeMutation } from '../mutations/executeMutation';
import type { RecordFilter, RecordSource } from '../mutations/recordReader';
import type { CollectionName, RecordChange, StoredRecord } from '../records';
import { LibraryView } from './LibraryView';

/**
 * Changes on top of a source that stays untouched. Mutations run against a draft to replay a queue
 * or to preview an import, and the result is then applied in one step or dropped.
 */
export class LibraryDraft implements RecordSource {
  library: Library;

  /** Indexes the changed records for queries. */
  private readonly changedView: LibraryView;
  private readonly changesByPath = new Map<string, RecordChange>();

  constructor(private readonly base: RecordSource) {
    this.library = base.library;
    this.changedView = new LibraryView(base.library);
  }

  applyChanges(changes: readonly RecordChange[], libraryChanges: LibraryChanges = {}): void {
    this.changedView.applyChanges(changes);
    for (const change of changes)
      this.changesByPath.set(`${change.collectionName}/${change.record.id}`, change);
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

  async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
    // Any change can hide one of the base's records, so a limit must leave room for all of them.
    const baseFilter = filter?.limit
      ? { ...filter, limit: filter.limit + this.changesByPath.size }
      : filter;
    const baseRecords = await this.base.queryRecords(collectionName, baseFilter);
    const unchanged = baseRecords.filter(
      ({ id }) => !this.changesByPath.has(`${collectionName}/${id}`),
    );
    return [...unchanged, ...(await this.changedView.queryRecords(collectionName, filter))];
  }
}
