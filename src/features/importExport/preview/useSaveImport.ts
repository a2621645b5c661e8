import { useState } from 'react';

import type { Mutation } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import { useAccount } from '../../../hooks/useSession';
import { describeRejection, t } from '../../../i18n';
import { countUnsentStudents, useStoredImportSize } from '../useImportProgress';
import type { RowProgress } from './useImportPreview';

/** `error` is in the user's words. */
export function useSaveImport() {
  const { haptics, reportError } = useServices();
  const { sync } = useAccount();
  const { view, library, today } = useLibrary();
  const storedSize = useStoredImportSize();
  const [progress, setProgress] = useState<RowProgress | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function enqueueImport(mutations: readonly Mutation[], studentCount: number) {
    const unsentCount = countUnsentStudents(sync.store.getState().queues[library.id]);
    await storedSize.writeValue(unsentCount + studentCount);
    const results = await sync.enqueueMutations(mutations, (completedCount) =>
      setProgress({ completedCount, totalCount: mutations.length }),
    );
    const rejected = results.find((result) => !result.isAccepted);
    if (!rejected) return null;
    const reason = describeRejection(rejected.rejection, view, today);
    return t('importExport:preview.changed', { reason });
  }

  /** Resolves with whether the queue took every mutation. */
  async function saveImport(mutations: readonly Mutation[], studentCount: number) {
    setError(null);
    setProgress({ completedCount: 0, totalCount: mutations.length });
    const failure = await enqueueImport(mutations, studentCount).catch((cause: unknown) => {
      reportError('enqueue import', cause);
      return t('shell:storageFailure');
    });
    setProgress(null);
    setError(failure);
    if (failure === null) haptics.playSaveFeedback();
    return failure === null;
  }

  return { saveImport, progress, error };
}
