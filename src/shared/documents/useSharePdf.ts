import { useState } from 'react';

import { waitForNextFrame } from '../../eventLoop/yielding';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { embedFonts } from './embedFonts';

export interface PdfDocument {
  /** Without the extension. */
  fileName: string;
  html: string;
}

/** `isPreparing` lasts until the share sheet opens; `error` is in the user's words. */
export function useSharePdf() {
  const { pdf, sharing, reportError } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function sharePdf(buildDocument: () => PdfDocument | Promise<PdfDocument>): Promise<void> {
    setError(null);
    setIsPreparing(true);
    try {
      // A long document blocks the thread while it is built, so the progress state is drawn first.
      await waitForNextFrame();
      const { fileName, html } = await buildDocument();
      const content = await pdf.renderPdf(await embedFonts(html, pdf));
      setIsPreparing(false);
      await sharing.shareFile({ fileName, fileType: 'pdf', content });
    } catch (cause) {
      reportError('share PDF', cause);
      setIsPreparing(false);
      setError(t('documents:failure'));
    }
  }

  return { sharePdf, isPreparing, error };
}
