import { ArchiveRequiredError, type LibraryView, type Member } from '../../domain';
import type { MutationQueue } from '../queue/MutationQueue';
import { createLock } from '../scheduling/lock';
import type { EnqueueResult, OpenLibraryState, QueueEntry, SyncClientOptions } from '../syncTypes';
import { OptimisticView } from './OptimisticView';

interface ViewPublisherOptions extends Pick<SyncClientOptions, 'reportError'> {
  queue: MutationQueue;
  getMember(): Member;
  publishState(changes: Partial<OpenLibraryState>): void;
}

/** Publishes the confirmed view with the queue replayed over it, one update at a time. */
export class ViewPublisher {
  private readonly lock = createLock();
  private optimisticView: OptimisticView | null = null;

  constructor(private readonly options: ViewPublisherOptions) {}

  /** `null` until the archive has loaded. */
  get wholeConfirmedView(): LibraryView | null {
    const view = this.optimisticView?.confirmedView;
    return view?.isArchiveLoaded ? view : null;
  }

  /** Publishes nothing while a pending entry needs the archive that `confirmedView` lacks. */
  async setConfirmedView(confirmedView: LibraryView): Promise<void> {
    await this.lock.runExclusive(() => this.replayEntries(confirmedView));
  }

  /** Brings the view up to date with the queue. It costs little when nothing has changed. */
  replayQueue(): void {
    this.lock
      .runExclusive(() => this.replayEntries(this.optimisticView?.confirmedView))
      .catch((error: unknown) => this.options.reportError('replayQueue', error));
  }

  /** Rejects with an `ArchiveRequiredError` when an entry needs the archive before it has loaded. */
  addEntries(
    entries: readonly QueueEntry[],
    replacedMutationId?: string,
    onProgress?: (checkedCount: number) => void,
  ): Promise<EnqueueResult[]> {
    const { queue, getMember, publishState } = this.options;
    return this.lock.runExclusive(async () => {
      const { optimisticView } = this;
      if (!optimisticView) throw new Error('The view cannot change before it has loaded');
      const results = await optimisticView.addEntries(
        entries,
        getMember(),
        (acceptedEntries) => queue.appendEntries(acceptedEntries, replacedMutationId),
        onProgress,
      );
      publishState({ view: optimisticView.view });
      return results;
    });
  }

  private async replayEntries(confirmedView: LibraryView | undefined): Promise<void> {
    if (!confirmedView) return;
    const { queue, getMember, publishState, reportError } = this.options;
    const optimisticView = this.optimisticView ?? new OptimisticView(confirmedView, reportError);
    const entries = queue.listEntriesAfter(confirmedView.library.sequenceNumber);
    try {
      await optimisticView.replayEntries(entries, getMember(), confirmedView);
    } catch (error) {
      // The queue is replayed again when the archive has loaded.
      if (error instanceof ArchiveRequiredError) return;
      throw error;
    }
    this.optimisticView = optimisticView;
    const { view } = optimisticView;
    publishState({
      status: view.isArchiveLoaded ? 'ready' : 'deskReady',
      view,
      downloadProgress: null,
    });
  }
}
