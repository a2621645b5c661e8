import { useState } from 'react';

import type { Mutation } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { useWakeLock } from '../../hooks/useWakeLock';
import { describeRejection, t } from '../../i18n';
import type { EnqueueResult } from '../../sync';

/** Queues one mutation for each student. `saveError` is in the user's words. */
export function useSaveBatch() {
  const { haptics, reportError } = useServices();
  const { sync } = useAccount();
  const { view, today } = useLibrary();
  const [totalCount, setTotalCount] = useState(0);
  /** `null` unless a save is running. */
  const [queuedCount, setQueuedCount] = useState<number | null>(null);
  const [saveError, setSaveError] = useState<string | null>(null);
  useWakeLock(queuedCount !== null);

  /** Resolves with the number of mutations that the queue took. */
  async function saveBatch(mutations: readonly Mutation[]): Promise<number> {
    setSaveError(null);
    setTotalCount(mutations.length);
    setQueuedCount(0);
    const results = await sync
      .enqueueMutations(mutations, setQueuedCount)
      .catch((error): EnqueueResult[] => {
        reportError('enqueue closure', error);
        setSaveError(t('shell:storageFailure'));
        return [];
      });
    setQueuedCount(null);
    const rejected = results.find((result) => !result.isAccepted);
    if (rejected) setSaveError(describeRejection(rejected.rejection, view, today));
    const acceptedCount = results.filter((result) => result.isAccepted).length;
    if (acceptedCount > 0) haptics.playSaveFeedback();
    return acceptedCount;
  }

  return { saveBatch, saveError, totalCount, queuedCount };
}
