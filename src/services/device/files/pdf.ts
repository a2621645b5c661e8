import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfService } from '../../interfaces';
import { removeTemporaryFiles } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Android ignores this option and takes its margins from the `@page` rule of the HTML. */
const IOS_MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

export const pdf: PdfService = {
  async renderPdf(html) {
    // In Expo Go on Android the output file can be neither shared nor moved, so take its bytes.
    const { base64 } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: IOS_MARGINS_POINTS,
      base64: true,
      // Android would otherwise print at the phone's font size, which breaks a report's pages.
      textZoom: 100,
    });
    removeTemporaryFiles('Print');
    if (!base64) throw new Error('printToFileAsync returned no base64 content');
    return base64;
  },

  async readFontBase64(fontAsset) {
    // For a bundled asset this is a local copy, and needs no connection.
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${fontAsset} has no localUri`);
    return new File(localUri).base64();
  },
};
