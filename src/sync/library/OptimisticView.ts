import {
  canReadCollection,
  deleteRecord,
  executeMutation,
  isPendingSync,
  isTombstone,
  LibraryDraft,
  type CollectionName,
  type Library,
  type LibraryView,
  type Member,
  type MutationOutcome,
  type RecordChange,
  type RecordSource,
  type StoredRecord,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import { serializeReplay } from '../cache/storedReplay';
import type { EnqueueResult, QueueEntry, SyncClientOptions } from '../syncTypes';

const ENTRIES_PER_YIELD = 50;

export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function getRecordPath({ collectionName, record }: RecordChange): string {
  return `${collectionName}/${record.id}`;
}

/** Undoing a pending creation leaves a tombstone, which must not block the same creation. */
function hideTombstones(source: RecordSource): RecordSource {
  return {
    library: source.library,
    async readRecord(collectionName, id) {
      const record = await source.readRecord(collectionName, id);
      return record && isTombstone(record) ? null : record;
    },
    queryRecords: (collectionName, filter) => source.queryRecords(collectionName, filter),
  };
}

async function applyEntry(
  draft: LibraryDraft,
  entry: QueueEntry,
  member: Member,
): Promise<MutationOutcome> {
  const mutationContext = { member, today: entry.localDate, createdAtMs: entry.createdAtMs };
  const outcome = await executeMutation(draft, entry, mutationContext);
  if (!outcome.isAccepted) return outcome;
  const changes = outcome.changes.filter(({ collectionName }) =>
    canReadCollection(member, collectionName),
  );
  draft.applyChanges(changes, outcome.libraryChanges);
  return outcome;
}

async function findStudentName(source: RecordSource, studentId?: string): Promise<string | null> {
  const student = studentId ? await source.readRecord('students', studentId) : null;
  return student && !isTombstone(student) ? student.name : null;
}

function toChange(collectionName: CollectionName, id: string, record?: StoredRecord | null) {
  return record ? ({ collectionName, record } as RecordChange) : deleteRecord(collectionName, id);
}

/** The present version in `source` of each record that `draft` changes. */
async function readOriginals(source: RecordSource, draft: LibraryDraft): Promise<RecordChange[]> {
  const originals: RecordChange[] = [];
  for (const { collectionName, record } of draft.listChanges()) {
    const original = await source.readRecord(collectionName, record.id);
    originals.push(toChange(collectionName, record.id, original));
  }
  return originals;
}

/**
 * Keeps `view` equal to the confirmed records with the pending entries replayed over them. The
 * caller runs one method at a time, and each updates `view` in a single synchronous step.
 */
export class OptimisticView {
  confirmedLibrary: Library;

  /** By path, the confirmed version of each record that a pending entry has changed in `view`. */
  private confirmedRecords = new Map<string, RecordChange>();
  private appliedEntries: readonly QueueEntry[] = [];
  /** `null` when `appliedEntries` did not all run for the same member. */
  private appliedMember: Member | null = null;

  constructor(
    readonly view: LibraryView,
    private readonly reportError: SyncClientOptions['reportError'],
  ) {
    this.confirmedLibrary = view.library;
  }

  /** Runs `entries`, hands the accepted ones to `storeEntries`, and only then shows them. */
  async addEntries(
    entries: readonly QueueEntry[],
    member: Member,
    storeEntries: (acceptedEntries: QueueEntry[]) => Promise<void>,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    const draft = new LibraryDraft(this.view);
    const results: EnqueueResult[] = [];
    const acceptedEntries: QueueEntry[] = [];
    for (const entry of entries) {
      const outcome = await applyEntry(draft, entry, member);
      if (outcome.isAccepted) {
        const { studentId } = outcome.details;
        const studentName =
          (await findStudentName(draft, studentId)) ??
          (await findStudentName(this.view, studentId));
        acceptedEntries.push({ ...entry, studentName, ...(studentId && { studentId }) });
      }
      results.push(outcome.isAccepted ? { isAccepted: true } : outcome);
      if (results.length % ENTRIES_PER_YIELD !== 0 && results.length < entries.length) continue;
      onProgress?.(results.length);
      if (results.length < entries.length) await yieldToEventLoop();
    }
    if (acceptedEntries.length === 0) return results;

    const originals = await readOriginals(this.view, draft);
    await storeEntries(acceptedEntries);
    for (const original of originals) {
      const path = getRecordPath(original);
      if (!this.confirmedRecords.has(path)) this.confirmedRecords.set(path, original);
    }
    this.appliedEntries = this.appliedEntries.concat(acceptedEntries);
    if (member !== this.appliedMember) this.appliedMember = null;
    this.view.applyChanges(draft.listChanges(), draft.library);
    return results;
  }

  /** Undoes the pending changes, applies the fetched ones, and runs `entries` again. */
  async replayEntries(
    entries: readonly QueueEntry[],
    member: Member,
    library: Library = this.confirmedLibrary,
    fetchedChanges: readonly RecordChange[] = [],
  ): Promise<void> {
    const isBaseUnchanged =
      fetchedChanges.length === 0 && isJsonEqual(library, this.confirmedLibrary);
    if (isBaseUnchanged && this.hasApplied(entries, member)) return;

    const confirmedDraft = new LibraryDraft(this.view);
    confirmedDraft.library = library;
    confirmedDraft.applyChanges([...this.confirmedRecords.values(), ...fetchedChanges]);
    const pendingDraft = new LibraryDraft(hideTombstones(confirmedDraft));
    for (const [index, entry] of entries.entries()) {
      // An entry that rejects here is skipped: only the server's rejection removes it.
      await applyEntry(pendingDraft, entry, member).catch((error: unknown) =>
        this.reportError('replayEntry', error),
      );
      if ((index + 1) % ENTRIES_PER_YIELD === 0) await yieldToEventLoop();
    }

    const originals = await readOriginals(confirmedDraft, pendingDraft);
    this.confirmedRecords = new Map(originals.map((change) => [getRecordPath(change), change]));
    this.confirmedLibrary = library;
    this.appliedEntries = entries;
    this.appliedMember = member;
    const changes = confirmedDraft
      .listChanges()
      .filter((change) => !this.confirmedRecords.has(getRecordPath(change)))
      .concat(pendingDraft.listChanges())
      .filter((change) => !this.isAlreadyShown(change));
    this.view.applyChanges(changes, pendingDraft.library);
  }

  /** What the pending entries have changed in `view`, or `null` when there is nothing to store. */
  serializeReplay(): string | null {
    const {
      view,
      confirmedLibrary: library,
      appliedMember: member,
      appliedEntries: entries,
    } = this;
    if (!member) return null;
    const changes = Array.from(
      this.confirmedRecords.values(),
      ({ collectionName, record: { id } }) =>
        toChange(collectionName, id, view.getRecord(collectionName, id)),
    );
    return serializeReplay({ library, member, entries }, view, changes);
  }

  private hasApplied(entries: readonly QueueEntry[], member: Member): boolean {
    return (
      member === this.appliedMember &&
      entries.length === this.appliedEntries.length &&
      entries.every((entry, index) => entry === this.appliedEntries[index])
    );
  }

  /** An unchanged record keeps its identity, so that its row does not render again. */
  private isAlreadyShown({ collectionName, record }: RecordChange): boolean {
    const shownRecord = this.view.getRecord(collectionName, record.id);
    if (isTombstone(record)) return shownRecord === undefined;
    return isPendingSync(record) && isJsonEqual(shownRecord, record);
  }
}
