import { useState } from 'react';

import { waitForNextFrame } from '../../eventLoop/yielding';
import { useServices } from '../../hooks/useServices';
import { t, type PlainKey } from '../../i18n';
import type { SharedFile } from '../../services/interfaces';

/** `isPreparing` lasts until the share sheet opens. After a failure, `error` is `failureKey`'s text. */
export function useShareFile(failureKey: PlainKey) {
  const { sharing, reportError } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function shareFile(buildFile: () => Promise<SharedFile>): Promise<void> {
    setError(null);
    setIsPreparing(true);
    try {
      // Building a long file blocks the thread, so the progress state is drawn first.
      await waitForNextFrame();
      const file = await buildFile();
      setIsPreparing(false);
      await sharing.shareFile(file);
    } catch (cause) {
      reportError('share file', cause);
      setIsPreparing(false);
      setError(t(failureKey));
    }
  }

  return { shareFile, isPreparing, error };
}
