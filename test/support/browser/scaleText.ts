import type { Page } from '@playwright/test';

const TEXT_SELECTOR = '[dir="auto"], span, input, textarea';

/** Text that limits its own scale on a phone, through props that react-native-web ignores. */
const SCALE_LIMITS = { avatar: 1, 'figure-value': 1, 'tab-bar': 1.15 };

/**
 * Approximates the phone's text size setting, which a browser lacks, and returns a function that
 * undoes it. Layouts that read `fontScale` still see 1, so they are tighter here than on a phone.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const styleRules = await page.evaluate(
    ({ fontScale, textSelector, scaleLimits }) => {
      const rules = new Set<string>();
      for (const element of document.querySelectorAll<HTMLElement>(textSelector)) {
        const limit = scaleLimits.find(([testId]) => element.closest(`[data-testid="${testId}"]`));
        const scale = Math.min(fontScale, limit?.[1] ?? fontScale);
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaledFontSize = `${parseFloat(fontSize) * scale}px`;
        const scaledLineHeight =
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
        element.dataset.scaledFont = `${scaledFontSize}/${scaledLineHeight}`;
        rules.add(`[data-scaled-font="${element.dataset.scaledFont}"] {
          font-size: ${scaledFontSize} !important;
          line-height: ${scaledLineHeight} !important;
        }`);
      }
      return [...rules];
    },
    { fontScale, textSelector: TEXT_SELECTOR, scaleLimits: Object.entries(SCALE_LIMITS) },
  );
  const styleTag = await page.addStyleTag({ content: styleRules.join('\n') });
  return () => styleTag.evaluate((element) => (element as Element).remove());
}
