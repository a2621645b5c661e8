import { LIMITS } from '../../domain';
import { createRetryTask, PERSISTENT_FAILURE_COUNT } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import type { QueueState } from '../syncTypes';
import type { MutationQueue } from './MutationQueue';

const MAX_BATCH_SIZE = LIMITS.mutationsPerRequest;

/**
 * Each fetch replays the rest of the queue. A long queue therefore pauses for one only when this
 * fraction of it has been answered, which keeps the total replay work linear in its length.
 */
const CHECKPOINT_FRACTION = 0.25;
const CHECKPOINT_TIMEOUT_MS = 15_000;

/** The server takes the rest of the queue on its next day, so the sender keeps retrying. */
class DailyLimitError extends Error {}

interface SenderCallbacks {
  onStatusChange(): void;
  /** Fetches the library's changes, between two batches of a long queue. */
  onCheckpoint(): Promise<void>;
  /** The sender has emptied the queue or failed. */
  onPause(): void;
}

/** Sends one queue in order. An entry stays unsent until the server returns its result. */
export function createSender(
  context: SyncContext,
  queue: MutationQueue,
  callbacks: SenderCallbacks,
) {
  const { backend, connection, timers, userId, reportError } = context;
  let status: QueueState['sendStatus'] = 'idle';
  /** True while more than one full batch remains to be sent. */
  let isDraining = false;
  // A slow network or server can time out on every full batch. A failure therefore halves the
  // size, and each answered request adds one entry back.
  let batchSize: number = MAX_BATCH_SIZE;

  function setStatus(nextStatus: typeof status) {
    if (status === nextStatus) return;
    status = nextStatus;
    callbacks.onStatusChange();
  }

  async function sendBatch() {
    const mutations = queue.listUnsentEnvelopes(batchSize);
    const { results, stopReason } = await connection.sendRequest(() =>
      backend.sendMutations({ libraryId: queue.libraryId, userId, mutations }),
    );
    const resultCount = queue.recordResults(results);
    if (stopReason === 'dailyLimitReached') throw new DailyLimitError();
    const isUpdateRequired = stopReason === 'unsupportedProtocol';
    if (resultCount === 0 && !isUpdateRequired) {
      throw new Error(`sendMutations returned no result, with stopReason ${stopReason}`);
    }
    batchSize = Math.min(batchSize + 1, MAX_BATCH_SIZE);
    return { resultCount, isUpdateRequired };
  }

  async function waitForCheckpoint() {
    isDraining = false;
    await Promise.allSettled([
      timers.applyTimeout(callbacks.onCheckpoint(), CHECKPOINT_TIMEOUT_MS),
    ]);
  }

  async function sendQueue() {
    // Entries behind a value in a newer format may depend on it.
    if (queue.store.hasNewerFormat) return;
    if (queue.unsentCount === 0) return setStatus('idle');
    let answeredCount = 0;
    try {
      if (status === 'idle' && connection.isOnline()) setStatus('sending');
      while (queue.unsentCount > 0) {
        isDraining = queue.unsentCount > MAX_BATCH_SIZE;
        const { resultCount, isUpdateRequired } = await sendBatch();
        if (isUpdateRequired) return setStatus('updateRequired');
        setStatus('sending');
        answeredCount += resultCount;
        const { unsentCount } = queue;
        if (unsentCount > MAX_BATCH_SIZE && answeredCount >= unsentCount * CHECKPOINT_FRACTION) {
          answeredCount = 0;
          await waitForCheckpoint();
        }
      }
      setStatus('idle');
    } finally {
      isDraining = false;
      callbacks.onPause();
    }
  }

  function handleFailure(error: unknown, failureCount: number) {
    if (status === 'updateRequired') return;
    if (connection.isOnline()) batchSize = Math.ceil(batchSize / 2);
    if (error instanceof DailyLimitError) return setStatus('dailyLimitReached');
    const isPersistent = connection.isOnline() && failureCount >= PERSISTENT_FAILURE_COUNT;
    if (isPersistent && status !== 'failing') reportError('sendMutations', error);
    setStatus(isPersistent ? 'failing' : 'idle');
  }

  return {
    ...createRetryTask({ timers, connection, runAttempt: sendQueue, onFailure: handleFailure }),
    getStatus: () => (queue.store.hasNewerFormat ? 'updateRequired' : status),
    isDraining: () => isDraining,
  };
}
