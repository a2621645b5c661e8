import type { Library, LibraryView } from '../../domain';
import { getReplayFingerprint, type ReplayInput, type StoredReplay } from '../cache/storedReplay';
import type { OpenLibraryState } from '../syncTypes';

interface PartialViewOptions {
  getReplayInput(library: Library): ReplayInput;
  publishState(changes: Partial<OpenLibraryState>): void;
}

/** Shows Home while the history loads, but only with the figures that the whole view will give. */
export class PartialViewPublisher {
  private published: { library: Library; fingerprint: string | null } | null = null;

  constructor(private readonly options: PartialViewOptions) {}

  /** Publishes nothing when entries are pending and `replay` is not their result. */
  publishView(library: Library, replay: StoredReplay | null, buildView: () => LibraryView): void {
    const fingerprint = getReplayFingerprint(this.options.getReplayInput(library));
    if (fingerprint !== null && fingerprint !== replay?.fingerprint) return;
    const view = buildView();
    if (fingerprint === replay?.fingerprint) view.applyChanges(replay.changes, replay.library);
    this.published = { library, fingerprint };
    this.options.publishState({ status: 'partial', view });
  }

  /** Call it when the queue or the member changes before the whole view is published. */
  withdrawOutdatedView(): void {
    if (!this.published) return;
    const { library, fingerprint } = this.published;
    if (fingerprint === getReplayFingerprint(this.options.getReplayInput(library))) return;
    this.published = null;
    this.options.publishState({ status: 'loading', view: null });
  }
}
