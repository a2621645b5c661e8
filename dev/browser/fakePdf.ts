import { Asset } from 'expo-asset';

import type { PdfService } from '../../src/services/interfaces';

async function openPrintDialog(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/**
 * A page cannot read the output of its own print dialog. So outside Playwright the developer saves
 * the PDF from that dialog, and the result is empty.
 */
export const fakePdf: PdfService = {
  async renderPdf(html) {
    window.fakeDevice.renderedHtml.push(html);
    if (window.printHtmlToPdf) return window.printHtmlToPdf(html);
    await openPrintDialog(html);
    return '';
  },

  async readFontBase64(fontAsset) {
    const response = await fetch(Asset.fromModule(fontAsset).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};
