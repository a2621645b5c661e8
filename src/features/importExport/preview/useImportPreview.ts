import { useEffect, useEffectEvent, useState } from 'react';

import { useLibrary, useMember } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import type { ImportChoices } from '../../../registers/planning/importChoices';
import { previewImport, type ImportPreview } from '../../../registers/previewImport';
import type { ReadingChoices } from '../../../registers/reading/readRegister';
import type { Register } from '../../../registers/reading/register';

export interface RowProgress {
  completedCount: number;
  totalCount: number;
}

/** Everything that the user has decided. A new object plans the import again. */
export interface PreviewRequest {
  readingChoices: ReadingChoices;
  choices: ImportChoices;
}

/**
 * Keeps the last `preview` while it plans the next. It does not follow the library, which changes
 * constantly during a sync; the queue checks every row again.
 */
export function useImportPreview(register: Register, request: PreviewRequest) {
  const { clock, generateId, reportError } = useServices();
  const { view, today } = useLibrary();
  const member = useMember();
  const [result, setResult] = useState<{ request: object; preview: ImportPreview | null }>();
  const [progress, setProgress] = useState<RowProgress | null>(null);

  const buildPreview = useEffectEvent((signal: AbortSignal) => {
    const { readingChoices, choices } = request;
    const context = { today, choices, member, generateId, createdAtMs: clock.getNowMs() };
    return previewImport(view, register, readingChoices, context, {
      signal,
      onProgress: (completedCount, totalCount) => setProgress({ completedCount, totalCount }),
    }).catch((error: unknown) => {
      reportError('preview import', error);
      return null;
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    void buildPreview(controller.signal).then((preview) => {
      if (controller.signal.aborted) return;
      setProgress(null);
      setResult({ request, preview });
    });
    return () => controller.abort();
  }, [request]);

  return { preview: result?.preview ?? null, isChecking: result?.request !== request, progress };
}
