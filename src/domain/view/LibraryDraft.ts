import type { CollectionName } from '../collections';
import type { Library } from '../library/library';
import type { LibraryChanges, MutationContext, MutationOutcome } from '../mutations/definition';
import { executeMutation } from '../mutations/executeMutation';
import { matchesFilter, type RecordFilter, type RecordSource } from '../mutations/recordReader';
import type { RecordChange, StoredRecord } from '../records';

/** Holds the last change of one record. */
interface ChangeSlot {
  change: RecordChange;
}

/** Changed records, by the value that one field has or had. */
type ChangeIndex = Map<unknown, Set<ChangeSlot>>;

/** The changed records of one collection. */
interface ChangeTable {
  slotsById: Map<string, ChangeSlot>;
  indexesByField: Map<string, ChangeIndex>;
}

function addToIndex(index: ChangeIndex, field: string, slot: ChangeSlot): void {
  const fieldValue: unknown = Reflect.get(slot.change.record, field);
  for (const value of Array.isArray(fieldValue) ? fieldValue : [fieldValue])
    index.set(value, (index.get(value) ?? new Set<ChangeSlot>()).add(slot));
}

function getIndex({ slotsById, indexesByField }: ChangeTable, field: string): ChangeIndex {
  const builtIndex = indexesByField.get(field);
  if (builtIndex) return builtIndex;
  const index: ChangeIndex = new Map();
  slotsById.forEach((slot) => addToIndex(index, field, slot));
  indexesByField.set(field, index);
  return index;
}

function listChangedRecords(table: ChangeTable, filter?: RecordFilter) {
  const slots = filter ? getIndex(table, filter.field).get(filter.value) : table.slotsById.values();
  const records = slots ? Array.from(slots, ({ change }) => change.record) : [];
  return filter ? records.filter((record) => matchesFilter(record, filter)) : records;
}

/**
 * Changes on top of a source that stays untouched. Mutations run against a draft to replay a queue
 * or to preview an import, and the result is then applied in one step or dropped.
 */
export class LibraryDraft implements RecordSource {
  library: Library;

  private readonly slots: ChangeSlot[] = [];
  private readonly tables = new Map<CollectionName, ChangeTable>();

  constructor(private readonly base: RecordSource) {
    this.library = base.library;
  }

  applyChanges(changes: readonly RecordChange[], libraryChanges: LibraryChanges = {}): void {
    for (const change of changes) {
      const table = this.tables.get(change.collectionName) ?? this.addTable(change.collectionName);
      const knownSlot = table.slotsById.get(change.record.id);
      const slot = knownSlot ?? { change };
      slot.change = change;
      if (!knownSlot) {
        table.slotsById.set(change.record.id, slot);
        this.slots.push(slot);
      }
      table.indexesByField.forEach((index, field) => addToIndex(index, field, slot));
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

  /** The last change of each record, in the order of their first changes. */
  listChanges(): RecordChange[] {
    return this.slots.map(({ change }) => change);
  }

  async readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    const change = this.tables.get(collectionName)?.slotsById.get(id)?.change;
    return change
      ? (change.record as StoredRecord<Name>)
      : this.base.readRecord(collectionName, id);
  }

  async hasRecordId(collectionName: CollectionName, id: string, studentId?: string) {
    const isChanged = this.tables.get(collectionName)?.slotsById.has(id);
    return isChanged || this.base.hasRecordId(collectionName, id, studentId);
  }

  async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
    const table = this.tables.get(collectionName);
    if (!table) return this.base.queryRecords(collectionName, filter);
    // Any change can hide one of the base's records, so the limit rises by their count.
    const baseFilter = filter?.limit
      ? { ...filter, limit: filter.limit + table.slotsById.size }
      : filter;
    const baseRecords = await this.base.queryRecords(collectionName, baseFilter);
    const unchanged = baseRecords.filter(({ id }) => !table.slotsById.has(id));
    return unchanged.concat(listChangedRecords(table, filter) as StoredRecord<Name>[]);
  }

  private addTable(collectionName: CollectionName): ChangeTable {
    const table: ChangeTable = { slotsById: new Map(), indexesByField: new Map() };
    this.tables.set(collectionName, table);
    return table;
  }
}
