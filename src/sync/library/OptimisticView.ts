import {
  ArchiveRequiredError,
  executeMutation,
  isPendingSync,
  isTombstone,
  LibraryDraft,
  listReadableCollections,
  type LibraryView,
  type Member,
  type MutationOutcome,
  type RecordChange,
  type RecordSource,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import type { EnqueueResult, QueueEntry, SyncClientOptions } from '../syncTypes';

const ENTRIES_PER_YIELD = 50;

export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a function that runs an entry on `draft`, and keeps the changes that `member` can read. */
function createEntryRunner(draft: LibraryDraft, member: Member) {
  const readableNames = new Set(listReadableCollections(member));
  return async function runEntry(entry: QueueEntry): Promise<MutationOutcome> {
    const mutationContext = { member, today: entry.localDate, createdAtMs: entry.createdAtMs };
    const outcome = await executeMutation(draft, entry, mutationContext);
    if (!outcome.isAccepted) return outcome;
    const changes = outcome.changes.filter((change) => readableNames.has(change.collectionName));
    draft.applyChanges(changes, outcome.libraryChanges);
    return outcome;
  };
}

async function findStudentName(source: RecordSource, studentId?: string): Promise<string | null> {
  const student = studentId ? await source.readRecord('students', studentId) : null;
  return student && !isTombstone(student) ? student.name : null;
}

/**
 * Keeps `view` equal to `confirmedView` with the pending entries replayed over it. The caller runs
 * one method at a time. One that throws, as with an `ArchiveRequiredError`, has changed nothing.
 */
export class OptimisticView {
  view: LibraryView;

  private appliedEntries: readonly QueueEntry[] = [];
  /** `null` when `appliedEntries` did not all run for the same member. */
  private appliedMember: Member | null = null;

  constructor(
    public confirmedView: LibraryView,
    private readonly reportError: SyncClientOptions['reportError'],
  ) {
    this.view = confirmedView;
  }

  /** Runs `entries`, hands the accepted ones to `storeEntries`, and only then shows them. */
  async addEntries(
    entries: readonly QueueEntry[],
    member: Member,
    storeEntries: (acceptedEntries: QueueEntry[]) => Promise<void>,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    const draft = new LibraryDraft(this.view);
    const runEntry = createEntryRunner(draft, member);
    const results: EnqueueResult[] = [];
    const acceptedEntries: QueueEntry[] = [];
    for (const entry of entries) {
      const outcome = await runEntry(entry);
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

    const view = this.view.withChanges(draft.listChanges(), draft.library);
    await storeEntries(acceptedEntries);
    this.view = view;
    this.appliedEntries = this.appliedEntries.concat(acceptedEntries);
    if (member !== this.appliedMember) this.appliedMember = null;
    return results;
  }

  /** Runs `entries` over `confirmedView`, unless `view` is already the result of that. */
  async replayEntries(
    entries: readonly QueueEntry[],
    member: Member,
    confirmedView = this.confirmedView,
  ): Promise<void> {
    if (confirmedView === this.confirmedView && this.hasApplied(entries, member)) return;
    const draft = new LibraryDraft(confirmedView);
    const runEntry = createEntryRunner(draft, member);
    for (const [index, entry] of entries.entries()) {
      if (index > 0 && index % ENTRIES_PER_YIELD === 0) await yieldToEventLoop();
      // An entry that rejects here is skipped: only the server's rejection removes it.
      await runEntry(entry).catch((error: unknown) => {
        if (error instanceof ArchiveRequiredError) throw error;
        this.reportError('replayEntry', error);
      });
    }
    const changes = draft.listChanges().map((change) => this.reuseShownRecord(change));
    this.view =
      entries.length > 0 ? confirmedView.withChanges(changes, draft.library) : confirmedView;
    this.confirmedView = confirmedView;
    this.appliedEntries = entries;
    this.appliedMember = member;
  }

  /** An unchanged pending record keeps its identity, so that its row does not render again. */
  private reuseShownRecord(change: RecordChange): RecordChange {
    const record = this.view.getRecord(change.collectionName, change.record.id);
    const isUnchanged = record && isPendingSync(record) && isJsonEqual(record, change.record);
    return isUnchanged ? ({ ...change, record } as RecordChange) : change;
  }

  private hasApplied(entries: readonly QueueEntry[], member: Member): boolean {
    return (
      member === this.appliedMember &&
      entries.length === this.appliedEntries.length &&
      entries.every((entry, index) => entry === this.appliedEntries[index])
    );
  }
}
