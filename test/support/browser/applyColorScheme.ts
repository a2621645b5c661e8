import { expect, type Page } from '@playwright/test';

import { palettes, type ColorScheme } from '../../../src/theme/colors';

function hasBackground(hexColor: string): boolean {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return [...document.querySelectorAll('div')].some(
    (element) => getComputedStyle(element).backgroundColor === `rgb(${channels.join(', ')})`,
  );
}

/** A page sometimes misses an emulated change of scheme, so the change is repeated until it shows. */
export async function applyColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasBackground, palettes[colorScheme].background, { timeout: 3000 });
  }).toPass({ timeout: 20_000 });
}
