import { useState } from 'react';

import type { BatchOptions } from '../../eventLoop/mapInBatches';
import { waitForNextFrame } from '../../eventLoop/yielding';
import { useServices } from '../../hooks/useServices';
import { useWakeLock } from '../../hooks/useWakeLock';
import { t } from '../../i18n';

/** `error` is in the user's words. */
export function useShareWorkbook() {
  const { sharing, reportError } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [progress, setProgress] = useState<{ completedCount: number; totalCount: number } | null>(
    null,
  );
  useWakeLock(progress !== null);

  async function shareWorkbook(
    fileName: string,
    buildWorkbook: (onProgress: BatchOptions['onProgress']) => Promise<Uint8Array>,
  ) {
    setError(null);
    try {
      // Sorting a long history blocks the thread, so the spinner is drawn first.
      await waitForNextFrame();
      const content = await buildWorkbook((completedCount, totalCount) =>
        setProgress({ completedCount, totalCount }),
      );
      await sharing.shareFile({ fileName, fileType: 'xlsx', content });
    } catch (cause) {
      reportError('share workbook', cause);
      setError(t('importExport:export.failure'));
    }
    setProgress(null);
  }

  return { shareWorkbook, progress, error };
}
