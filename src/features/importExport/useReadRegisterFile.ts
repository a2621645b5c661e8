import { useState } from 'react';

import { waitForNextFrame } from '../../eventLoop/yielding';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/interfaces';
import { readRegisterFile } from '../../registers/reading/readRegisterFile';
import type { RegisterSource } from './registerSource';

const FAILURE_MESSAGE = 'This file could not be opened. Save it on the phone, and choose it again.';

/** `error` is in the user's words. */
export function useReadRegisterFile(onRead: (source: RegisterSource) => void) {
  const { reportError } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);

  /** `getFile` gives `null` when the user cancels. */
  async function readFile(getFile: () => Promise<PickedFile | null>, sheetNumber?: number) {
    try {
      const file = await getFile();
      if (!file) return;
      setError(null);
      setIsReading(true);
      await waitForNextFrame();
      const result = await readRegisterFile(file, sheetNumber);
      if (result.isRead) onRead({ file, table: result.table });
      else setError(result.reason);
    } catch (cause) {
      reportError('read register file', cause);
      setError(FAILURE_MESSAGE);
    } finally {
      setIsReading(false);
    }
  }

  return { readFile, isReading, error };
}
