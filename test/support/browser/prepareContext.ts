import type { BrowserContext } from '@playwright/test';

import { IS_USING_DEV_SERVERS } from './serverMode';

async function printHtmlToPdf(context: BrowserContext, html: string): Promise<string> {
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdfBytes = await printPage.pdf({ format: 'A4', printBackground: true });
  await printPage.close();
  return pdfBytes.toString('base64');
}

export async function prepareContext(context: BrowserContext): Promise<void> {
  await context.exposeFunction('printHtmlToPdf', (html: string) => printHtmlToPdf(context, html));
  if (IS_USING_DEV_SERVERS) {
    // Metro's sockets would reload the page whenever a source file is saved.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  }
}
