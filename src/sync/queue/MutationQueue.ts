import {
  eraseEntryDetails,
  findErasedStudents,
  isPendingSync,
  isSameValue,
  type LibraryView,
  type MutationEnvelope,
  type MutationResult,
} from '../../domain';
import { createLock } from '../scheduling/lock';
import { createRetryTask, type RetryTask } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import type { QueueEntry, RejectedEntry } from '../syncTypes';
import { createQueueEntry } from './createQueueEntry';
import type { QueueItem } from './queueFormat';
import { QueueStore, type StoredValue } from './QueueStore';

/** One user's unconfirmed mutations for one library. */
export class MutationQueue {
  pendingEntries: readonly QueueEntry[] = [];
  rejectedEntries: readonly RejectedEntry[] = [];
  readonly store: QueueStore;

  /**
   * The `sequenceNumber` of each accepted entry by mutation id. It is not stored: after a restart
   * the entry is sent again, and the server repeats its result.
   */
  private readonly acceptedNumbers = new Map<string, number>();
  private readonly appendLock = createLock();
  private readonly flushTask: RetryTask;

  constructor(
    private readonly context: SyncContext,
    readonly libraryId: string,
    private readonly onChange: () => void,
  ) {
    this.store = new QueueStore(context, libraryId);
    this.flushTask = createRetryTask({
      timers: context.timers,
      runAttempt: () => this.store.flushUpdates(),
      onFailure: (error) => context.reportError('writeQueue', error),
    });
  }

  get acceptedCount(): number {
    return this.acceptedNumbers.size;
  }

  get unsentCount(): number {
    return this.pendingEntries.length - this.acceptedNumbers.size;
  }

  /** Returns 0 when no entry is accepted. */
  getLastAcceptedNumber(): number {
    return [...this.acceptedNumbers.values()].reduce((last, number) => Math.max(last, number), 0);
  }

  listUnsentEnvelopes(maxCount: number): MutationEnvelope[] {
    return this.store
      .listItems()
      .filter(({ entry, rejection }) => !rejection && !this.acceptedNumbers.has(entry.mutationId))
      .slice(0, maxCount)
      .map(
        ({
          entry: { studentName, studentId, isInputParsed, ...envelope },
          replacedMutationId,
        }) => ({
          ...envelope,
          ...(replacedMutationId && { replacedMutationId }),
        }),
      );
  }

  /** The pending entries whose changes the records at `cursor` are not known to hold. */
  listEntriesAfter(cursor: number): QueueEntry[] {
    return this.pendingEntries.filter((entry) => !this.isAcceptedBy(entry, cursor));
  }

  loadValues(storedValues: readonly StoredValue[]): void {
    this.store.loadValues(storedValues);
    this.removeReplacedItems(this.store.listItems());
  }

  appendEntries(entries: readonly QueueEntry[], replacedMutationId?: string): Promise<void> {
    return this.appendLock.runExclusive(() => {
      const isReplacement =
        replacedMutationId !== undefined &&
        this.rejectedEntries.some(({ entry }) => entry.mutationId === replacedMutationId);
      return this.appendItems(
        entries.map((entry) => (isReplacement ? { entry, replacedMutationId } : { entry })),
      );
    });
  }

  resendRejectedEntries(isSelected: (rejected: RejectedEntry) => boolean): Promise<void> {
    return this.appendLock.runExclusive(() =>
      this.appendItems(
        this.rejectedEntries.filter(isSelected).map(({ entry }) => ({
          entry: {
            ...createQueueEntry(this.context, entry),
            studentName: entry.studentName,
            studentId: entry.studentId,
          },
          replacedMutationId: entry.mutationId,
        })),
      ),
    );
  }

  async discardRejectedEntries(mutationIds: readonly string[]): Promise<void> {
    const selectedIds = new Set(mutationIds);
    await this.appendLock.runExclusive(async () =>
      this.updateItems((item) =>
        item.rejection && selectedIds.has(item.entry.mutationId) ? null : item,
      ),
    );
    await this.store.flushUpdates();
  }

  async removeDamagedValues(): Promise<void> {
    await this.store.removeDamagedValues();
    this.onChange();
  }

  /** Removes from the "Not saved" entries the details of the students who are erased in `view`. */
  eraseStudentDetails(view: LibraryView): void {
    for (const [entry, student] of findErasedStudents(view, this.rejectedEntries)) {
      const erasedEntry = eraseEntryDetails(entry);
      // The server can still reject a pending erasure, and the details cannot be restored.
      if (isPendingSync(student) || isSameValue(erasedEntry, entry)) continue;
      this.updateItems((item) => (item.entry === entry ? { ...item, entry: erasedEntry } : item));
    }
  }

  /** Returns how many of `results` belong to an unsent entry. */
  recordResults(results: readonly MutationResult[]): number {
    const resultsById = new Map(results.map((result) => [result.mutationId, result]));
    const unsentCountBefore = this.unsentCount;
    this.updateItems((item) => {
      const result = resultsById.get(item.entry.mutationId);
      if (!result || item.rejection) return item;
      if (!result.isAccepted) return { ...item, rejection: result.rejection };
      this.acceptedNumbers.set(result.mutationId, result.sequenceNumber);
      return item;
    });
    return unsentCountBefore - this.unsentCount;
  }

  /** The caller guarantees that no stored cache of this library is older than `cursor`. */
  removeAcceptedEntries(cursor: number): void {
    if (![...this.acceptedNumbers.values()].some((number) => number <= cursor)) return;
    this.updateItems((item) => {
      if (!this.isAcceptedBy(item.entry, cursor)) return item;
      this.acceptedNumbers.delete(item.entry.mutationId);
      return null;
    });
  }

  /** A restore can have undone the accepted entries. Sending one again is safe either way. */
  resetAcceptedEntries(): void {
    this.acceptedNumbers.clear();
    this.onChange();
  }

  clearEntries(): Promise<void> {
    return this.appendLock.runExclusive(async () => {
      await this.store.clearItems();
      this.acceptedNumbers.clear();
      this.publishItems();
    });
  }

  /** Resolves when the writes that have begun are finished. */
  async stopQueue(): Promise<void> {
    await this.appendLock.waitUntilIdle();
    await this.flushTask.runNow();
    this.flushTask.stopTask();
  }

  private isAcceptedBy({ mutationId }: QueueEntry, cursor: number): boolean {
    const sequenceNumber = this.acceptedNumbers.get(mutationId);
    return sequenceNumber !== undefined && sequenceNumber <= cursor;
  }

  private async appendItems(items: readonly QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.store.appendItems(items).catch(async (error: unknown) => {
      await this.flushTask.runNow();
      throw error;
    });
    if (items.some((item) => item.replacedMutationId)) {
      this.removeReplacedItems(items);
    } else {
      this.pendingEntries = this.pendingEntries.concat(items.map(({ entry }) => entry));
      this.onChange();
    }
  }

  private removeReplacedItems(replacements: readonly QueueItem[]): void {
    const replacedIds = new Set(replacements.map((item) => item.replacedMutationId));
    this.updateItems((item) => (replacedIds.has(item.entry.mutationId) ? null : item));
  }

  private updateItems(mapItem: (item: QueueItem) => QueueItem | null): void {
    this.store.updateItems(mapItem);
    this.flushTask.requestRun();
    this.publishItems();
  }

  private publishItems(): void {
    const pendingEntries: QueueEntry[] = [];
    const rejectedEntries: RejectedEntry[] = [];
    for (const { entry, rejection } of this.store.listItems()) {
      if (rejection) rejectedEntries.push({ entry, rejection });
      else pendingEntries.push(entry);
    }
    this.pendingEntries = pendingEntries;
    this.rejectedEntries = rejectedEntries;
    this.onChange();
  }
}
