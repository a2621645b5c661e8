import { useEffect, useMemo, useState } from 'react';

import { useLibrary, useMember } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import type { ImportChoices } from '../../../registers/planning/importChoices';
import { summarizeImport, type ImportSummary } from '../../../registers/planning/importSummary';
import { planImport, type ImportPlan } from '../../../registers/planning/planImport';
import {
  readRegister,
  type ReadingChoices,
  type RegisterReading,
} from '../../../registers/reading/readRegister';
import type { RegisterTable } from '../../../registers/reading/registerTable';

export interface ImportPreview {
  reading: RegisterReading;
  plan: ImportPlan;
  summary: ImportSummary;
}

export interface RowProgress {
  completedCount: number;
  totalCount: number;
}

/**
 * Plans the import again whenever a choice changes, and keeps the last `preview` meanwhile. It does
 * not follow the library, which changes constantly during a sync; the queue checks every row again.
 */
export function useImportPreview(
  table: RegisterTable,
  readingChoices: ReadingChoices,
  choices: ImportChoices,
) {
  const { clock, generateId, reportError } = useServices();
  const { view, today } = useLibrary();
  const currentMember = useMember();
  const [member] = useState(currentMember);
  const [refreshCount, setRefreshCount] = useState(0);
  const request = useMemo(
    () => ({ view, today, table, readingChoices, choices, refreshCount }),
    [view, today, table, readingChoices, choices, refreshCount],
  );
  const [result, setResult] = useState<{ request: object; preview: ImportPreview | null }>();
  const [progress, setProgress] = useState<RowProgress | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function buildPreview(): Promise<ImportPreview> {
      const { today, choices } = request;
      const reading = await readRegister(request.table, request.readingChoices, { signal });
      const context = { today, choices, member, generateId, createdAtMs: clock.getNowMs() };
      const plan = await planImport(request.view, reading.entries, context, {
        signal,
        onProgress: (completedCount, totalCount) => setProgress({ completedCount, totalCount }),
      });
      return { reading, plan, summary: summarizeImport(plan.rows) };
    }

    void buildPreview()
      .catch((error: unknown) => {
        reportError('preview import', error);
        return null;
      })
      .then((preview) => {
        if (signal.aborted) return;
        setProgress(null);
        setResult({ request, preview });
      });
    return () => controller.abort();
  }, [request, member, clock, generateId, reportError]);

  const isChecking = result?.request !== request;
  return {
    preview: result?.preview ?? null,
    isChecking,
    progress,
    refreshPreview: () => setRefreshCount((count) => count + 1),
  };
}
