import { useState } from 'react';

import { waitForNextFrame } from '../../eventLoop/yielding';
import { useServices } from '../../hooks/useServices';
import { useWakeLock } from '../../hooks/useWakeLock';
import { t } from '../../i18n';
import { describeFileFailure } from '../../registers/problemText';
import { readRegisterFile } from '../../registers/reading/readRegisterFile';
import type { RegisterSource } from './registerSource';

/** `error` is in the user's words. */
export function useReadRegisterFile(onRead: (source: RegisterSource) => void) {
  const { filePicker, reportError } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);
  useWakeLock(isReading);

  async function pickRegister() {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      setError(null);
      setIsReading(true);
      await waitForNextFrame();
      const result = await readRegisterFile(file);
      if (result.isRead) onRead({ name: file.fileName, register: result.register });
      else setError(describeFileFailure(result.failure));
    } catch (cause) {
      reportError('read register file', cause);
      setError(t('importExport:source.failure'));
    }
    setIsReading(false);
  }

  return { pickRegister, isReading, error };
}
