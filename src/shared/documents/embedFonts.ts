import type { PdfService } from '../../services/interfaces';
import { devanagariFamilies, devanagariFontAssets, hasDevanagari } from '../../theme';
import { PRINT_FAMILIES } from '../../theme/printFonts';

/** Devanagari and its joiners. Latin text and digits keep the fonts that the page layout assumes. */
const UNICODE_RANGE = 'U+0900-097F, U+200C-200D, U+A8E0-A8FF';

const FONT_FACES = [
  { printFamily: PRINT_FAMILIES.display, weight: 700, family: devanagariFamilies.display },
  { printFamily: PRINT_FAMILIES.body, weight: 400, family: devanagariFamilies.regular },
  { printFamily: PRINT_FAMILIES.body, weight: 600, family: devanagariFamilies.semiBold },
];

/** The print view cannot load the app's assets, so a document with Devanagari carries its fonts. */
export async function embedFonts(html: string, pdf: PdfService): Promise<string> {
  if (!hasDevanagari(html)) return html;
  const rules = await Promise.all(
    FONT_FACES.map(async ({ printFamily, weight, family }) => {
      const base64 = await pdf.readFontBase64(devanagariFontAssets[family]);
      return `@font-face {
  font-family: '${printFamily}'; font-weight: ${weight}; unicode-range: ${UNICODE_RANGE};
  src: url(data:font/ttf;base64,${base64});
}`;
    }),
  );
  return html.replace('</head>', `<style>${rules.join('\n')}</style></head>`);
}
