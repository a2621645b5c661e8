import { useState } from 'react';

import type { Mutation } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { STORAGE_FAILURE_MESSAGE } from '../../../hooks/useSave';
import { useServices } from '../../../hooks/useServices';
import { useAccount } from '../../../hooks/useSession';
import { describeRejection } from '../../../i18n';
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

  /** Resolves with whether the queue took every mutation. */
  async function saveImport(
    mutations: readonly Mutation[],
    studentCount: number,
  ): Promise<boolean> {
    const totalCount = mutations.length;
    setError(null);
    setProgress({ completedCount: 0, totalCount });
    try {
      const unsentCount = countUnsentStudents(sync.store.getState().queues[library.id]);
      await storedSize.writeValue(unsentCount + studentCount);
      const results = await sync.enqueueMutations(mutations, (completedCount) =>
        setProgress({ completedCount, totalCount }),
      );
      const rejected = results.find((result) => !result.isAccepted);
      if (rejected) {
        const reason = describeRejection(rejected.rejection, view, today);
        setError(
          `The library changed while you were checking, so not everything was saved. ${reason}`,
        );
        return false;
      }
      haptics.playSaveFeedback();
      return true;
    } catch (cause) {
      reportError('enqueue import', cause);
      setError(STORAGE_FAILURE_MESSAGE);
      return false;
    } finally {
      setProgress(null);
    }
  }

  return { saveImport, progress, error };
}
