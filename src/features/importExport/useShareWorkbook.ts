import { useState } from 'react';

import type { BatchOptions } from '../../eventLoop/mapInBatches';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useShareFile } from '../../shared/documents/useShareFile';

/** `error` is in the user's words. */
export function useShareWorkbook() {
  const { shareFile, error } = useShareFile('importExport:export.failure');
  const [progress, setProgress] = useState<{ completedCount: number; totalCount: number } | null>(
    null,
  );
  useWakeLock(progress !== null);

  async function shareWorkbook(
    fileName: string,
    buildWorkbook: (onProgress: BatchOptions['onProgress']) => Promise<Uint8Array>,
  ) {
    await shareFile(async () => {
      const content = await buildWorkbook((completedCount, totalCount) =>
        setProgress({ completedCount, totalCount }),
      );
      return { fileName, fileType: 'xlsx', content };
    });
    setProgress(null);
  }

  return { shareWorkbook, progress, error };
}
