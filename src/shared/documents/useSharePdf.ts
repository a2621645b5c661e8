import { useServices } from '../../hooks/useServices';
import { embedFonts } from './embedFonts';
import { useShareFile } from './useShareFile';

export interface PdfDocument {
  /** Without the extension. */
  fileName: string;
  html: string;
}

/** `isPreparing` lasts until the share sheet opens; `error` is in the user's words. */
export function useSharePdf() {
  const { pdf } = useServices();
  const { shareFile, isPreparing, error } = useShareFile('documents:failure');

  function sharePdf(buildDocument: () => PdfDocument | Promise<PdfDocument>): Promise<void> {
    return shareFile(async () => {
      const { fileName, html } = await buildDocument();
      const content = await pdf.renderPdf(await embedFonts(html, pdf));
      return { fileName, fileType: 'pdf', content };
    });
  }

  return { sharePdf, isPreparing, error };
}
