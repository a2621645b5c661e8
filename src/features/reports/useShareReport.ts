import { useEffect, useRef, useState } from 'react';

import { t } from '../../i18n';
import { useSharePdf } from '../../shared/documents/useSharePdf';
import type { Report } from './report';
import { buildReportPdf, type ReportContext } from './reportPdf';

export interface ReportProgress {
  label: string;
  completedCount?: number;
  totalCount?: number;
}

export function useShareReport() {
  const { sharePdf, isPreparing, error } = useSharePdf();
  const [rowProgress, setRowProgress] = useState<ReportProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function updateRowProgress(completedCount: number, totalCount: number) {
    setRowProgress({ label: t('reports:progress.rows'), completedCount, totalCount });
  }

  async function shareReport(report: Report, reportContext: ReportContext): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const document = await buildReportPdf(report, reportContext, {
      signal,
      onProgress: updateRowProgress,
    }).finally(() => setRowProgress(null));
    if (!signal.aborted) await sharePdf(() => document);
  }

  // The print view reports no progress of its own.
  const progress = isPreparing ? { label: t('reports:progress.printing') } : rowProgress;
  return { shareReport, progress, error };
}
