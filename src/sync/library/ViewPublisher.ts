import { ArchiveRequiredError, hasSameItems, type LibraryView, type Member } from '../../domain';
import type { MutationQueue } from '../queue/MutationQueue';
import { createLock } from '../scheduling/lock';
import type { EnqueueResult, OpenLibraryState, QueueEntry, SyncClientOptions } from '../syncTypes';
import { replayEntries, runNewEntries, type Replay } from './runEntries';

interface ViewPublisherOptions extends Pick<SyncClientOptions, 'reportError'> {
  queue: MutationQueue;
  getMember(): Member;
  publishState(changes: Partial<OpenLibraryState>): void;
}

function isSameReplay(first: Replay, second: Replay): boolean {
  return (
    first.confirmedView === second.confirmedView &&
    first.member === second.member &&
    hasSameItems(first.entries, second.entries)
  );
}

/** Publishes the confirmed view with the queue replayed over it, one update at a time. */
export class ViewPublisher {
  private readonly lock = createLock();
  /** The published view, and what it is the result of. */
  private shown: (Replay & { view: LibraryView }) | null = null;

  constructor(private readonly options: ViewPublisherOptions) {}

  /** `null` until the archive has loaded. */
  get wholeConfirmedView(): LibraryView | null {
    const view = this.shown?.confirmedView;
    return view?.isArchiveLoaded ? view : null;
  }

  /** Publishes nothing while a pending entry needs the archive that `confirmedView` lacks. */
  setConfirmedView(confirmedView: LibraryView): Promise<void> {
    return this.lock.runExclusive(() => this.publishReplay(confirmedView));
  }

  /** Brings the view up to date with the queue. It costs little when nothing has changed. */
  replayQueue(): void {
    this.lock
      .runExclusive(async () => this.shown && this.publishReplay(this.shown.confirmedView))
      .catch((error: unknown) => this.options.reportError('replayQueue', error));
  }

  /**
   * Runs `entries`, stores the accepted ones, and only then shows them. When it rejects, as with an
   * `ArchiveRequiredError`, nothing has changed.
   */
  addEntries(
    entries: readonly QueueEntry[],
    replacedMutationId?: string,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    const { queue, getMember, publishState } = this.options;
    return this.lock.runExclusive(async () => {
      const { shown } = this;
      if (!shown) throw new Error('The view cannot change before it has loaded');
      const run = await runNewEntries(shown.view, entries, getMember(), onProgress);
      if (run.acceptedEntries.length === 0) return run.results;
      const view = shown.view.withChanges(run.draft.listChanges(), run.draft.library);
      await queue.appendEntries(run.acceptedEntries, replacedMutationId);
      this.shown = { ...shown, view, entries: shown.entries.concat(run.acceptedEntries) };
      publishState({ view });
      return run.results;
    });
  }

  private async publishReplay(confirmedView: LibraryView): Promise<void> {
    const { queue, getMember, publishState, reportError } = this.options;
    const entries = queue.listEntriesAfter(confirmedView.library.sequenceNumber);
    const replay = { confirmedView, entries, member: getMember() };
    if (this.shown && isSameReplay(this.shown, replay)) return;
    try {
      this.shown = { ...replay, view: await replayEntries(replay, reportError, this.shown?.view) };
    } catch (error) {
      // The queue is replayed again when the archive has loaded.
      if (error instanceof ArchiveRequiredError) return;
      throw error;
    }
    const status = confirmedView.isArchiveLoaded ? 'ready' : 'deskReady';
    publishState({ status, view: this.shown.view, downloadProgress: null });
  }
}
