import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { waitForNextFrame } from '../documents/useSharePdf';

const FAILURE_MESSAGE =
  'The file could not be made. Free up some space on the phone and try again.';

/** `error` is in the user's words. */
export function useShareWorkbook() {
  const { sharing, reportError } = useServices();
  const [error, setError] = useState<string | null>(null);

  async function shareWorkbook(fileName: string, buildWorkbook: () => Promise<Uint8Array>) {
    setError(null);
    try {
      // A long history blocks the thread while it is written, so the spinner is drawn first.
      await waitForNextFrame();
      await sharing.shareFile({ fileName, fileType: 'xlsx', content: await buildWorkbook() });
    } catch (cause) {
      reportError('share workbook', cause);
      setError(FAILURE_MESSAGE);
    }
  }

  return { shareWorkbook, error };
}
