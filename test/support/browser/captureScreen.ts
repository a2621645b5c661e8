import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { BUILD_DIRECTORY } from '../../../dev/scripts/processes';
import type { ColorScheme } from '../../../src/theme/colors';
import { applyColorScheme } from './applyColorScheme';
import { findSmallTouchTargets, findTruncatedAmounts } from './layoutProblems';
import { scaleText } from './scaleText';
import { showInLanguage } from './showInLanguage';

export const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
/** Set `BAITHAK_QUICK_CAPTURE=1` for English light, Hindi dark and Hindi narrow only, without axe. */
const IS_QUICK_CAPTURE = process.env.BAITHAK_QUICK_CAPTURE === '1';
const NARROW_VIEWPORT = { width: 320, height: 640 };
const NARROW_FONT_SCALE = 1.3;
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPT_COUNT = 6;

/** Rules about HTML documents and the Tab key, which have no counterpart on a phone. */
const BROWSER_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Saves the first frame that equals the one before it, or the last one if the screen never rests. */
async function saveSettledScreenshot(page: Page, fileName: string): Promise<void> {
  let previousImage = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_SETTLE_ATTEMPT_COUNT; attemptCount += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), previousImage);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options: axe.RunOptions = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
    rules: Object.fromEntries(BROWSER_ONLY_RULES.map((ruleId) => [ruleId, { enabled: false }])),
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

async function checkLayout(page: Page, name: string): Promise<void> {
  expect.soft(await findSmallTouchTargets(page), `touch targets of ${name}`).toEqual([]);
  expect.soft(await findTruncatedAmounts(page), `truncated amounts of ${name}`).toEqual([]);
}

async function captureNarrowScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  // Lists mount rows for the new size, and only mounted text is scaled.
  await page.waitForTimeout(2 * SETTLE_INTERVAL_MS);
  const restoreText = await scaleText(page, NARROW_FONT_SCALE);
  await saveSettledScreenshot(page, `${name}.320.png`);
  await checkLayout(page, `${name} at 320 dp`);
  await restoreText();
  await page.setViewportSize(viewport);
}

async function captureVariant(page: Page, name: string, colorScheme: ColorScheme): Promise<void> {
  await applyColorScheme(page, colorScheme);
  await saveSettledScreenshot(page, `${name}.${colorScheme}.png`);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}

async function waitForDevanagariFonts(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[dir="auto"]')].some((text) =>
      /Mukta|Devanagari/.test(getComputedStyle(text).fontFamily),
    ),
  );
}

async function captureInHindi(page: Page, name: string, includeNarrow: boolean): Promise<void> {
  await applyColorScheme(page, 'light');
  // The change of language needs a screen whose content has arrived.
  await page.waitForTimeout(SETTLE_INTERVAL_MS);
  await showInLanguage(page, 'hi');
  await applyColorScheme(page, 'dark');
  await waitForDevanagariFonts(page);
  await saveSettledScreenshot(page, `${name}.dark.png`);
  await checkLayout(page, name);
  if (!IS_QUICK_CAPTURE) await captureVariant(page, name, 'light');
  if (includeNarrow) await captureNarrowScreen(page, name);

  await showInLanguage(page, 'en');
}

/**
 * Writes `<name>.light.png` and `<name>.dark.png` of the current screen, and with `includeNarrow`
 * also `<name>.320.png`, with text at 1.3. With `includeHindi`, an English screen is also written
 * as `<name>.hi.*.png`. A serious accessibility finding, a touch target under 48 dp or a truncated
 * amount fails the test once it has run to its end.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { includeNarrow = false, includeHindi = true } = {},
): Promise<void> {
  if (includeHindi && (await page.evaluate(() => window.devControls.getLanguage())) === 'en') {
    await captureInHindi(page, `${name}.hi`, includeNarrow);
  }
  if (!IS_QUICK_CAPTURE) {
    await captureVariant(page, name, 'dark');
    await checkAccessibility(page, `${name}, dark`);
  }
  await captureVariant(page, name, 'light');
  await checkLayout(page, name);
  if (IS_QUICK_CAPTURE) return;
  await checkAccessibility(page, `${name}, light`);
  if (includeNarrow) await captureNarrowScreen(page, name);
}
