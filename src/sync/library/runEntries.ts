import {
  ArchiveRequiredError,
  executeMutation,
  isPendingSync,
  isSameValue,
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

/** Returns a function that runs an entry on `draft`, and keeps the changes that `member` can read. */
function createEntryRunner(draft: LibraryDraft, member: Member) {
  const readableNames = new Set(listReadableCollections(member));
  return async function runEntry(entry: QueueEntry): Promise<MutationOutcome> {
    const mutationContext = { member, today: entry.localDate, createdAtMs: entry.createdAtMs };
    const outcome = await executeMutation(draft, entry, mutationContext, entry.isInputParsed);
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

/** Runs entries that are not stored yet. `draft` holds the changes of the accepted ones. */
export async function runNewEntries(
  view: LibraryView,
  entries: readonly QueueEntry[],
  member: Member,
  onProgress?: (checkedCount: number) => void,
) {
  const draft = new LibraryDraft(view);
  const runEntry = createEntryRunner(draft, member);
  const results: EnqueueResult[] = [];
  const acceptedEntries: QueueEntry[] = [];
  for (const entry of entries) {
    const outcome = await runEntry(entry);
    if (outcome.isAccepted) {
      const { studentId } = outcome.details;
      const studentName =
        (await findStudentName(draft, studentId)) ?? (await findStudentName(view, studentId));
      acceptedEntries.push({ ...entry, studentName, ...(studentId && { studentId }) });
    }
    results.push(outcome.isAccepted ? { isAccepted: true } : outcome);
    if (results.length % ENTRIES_PER_YIELD !== 0 && results.length < entries.length) continue;
    onProgress?.(results.length);
    if (results.length < entries.length) await yieldToEventLoop();
  }
  return { draft, results, acceptedEntries };
}

/** An unchanged pending record keeps its identity, so that its row does not render again. */
function reuseShownRecord(change: RecordChange, shownView?: LibraryView): RecordChange {
  const record = shownView?.getRecord(change.collectionName, change.record.id);
  const isUnchanged = record && isPendingSync(record) && isSameValue(record, change.record);
  return isUnchanged ? ({ ...change, record } as RecordChange) : change;
}

/** The pending `entries` of `member`, to run over `confirmedView`. */
export interface Replay {
  confirmedView: LibraryView;
  entries: readonly QueueEntry[];
  member: Member;
}

/** An entry that rejects is skipped: only the server's rejection removes it from the queue. */
export async function replayEntries(
  { confirmedView, entries, member }: Replay,
  reportError: SyncClientOptions['reportError'],
  shownView?: LibraryView,
): Promise<LibraryView> {
  if (entries.length === 0) return confirmedView;
  const draft = new LibraryDraft(confirmedView);
  const runEntry = createEntryRunner(draft, member);
  for (const [index, entry] of entries.entries()) {
    if (index > 0 && index % ENTRIES_PER_YIELD === 0) await yieldToEventLoop();
    await runEntry(entry).catch((error: unknown) => {
      if (error instanceof ArchiveRequiredError) throw error;
      reportError('replayEntry', error);
    });
  }
  const changes = draft.listChanges().map((change) => reuseShownRecord(change, shownView));
  return confirmedView.withChanges(changes, draft.library);
}
