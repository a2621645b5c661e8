// Renders the app icons in assets/ from the app mark. Run with `npx tsx scripts/renderIcons.ts`.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { APP_MARK_PATH, APP_MARK_SIZE } from '../src/theme/appMark';
import { palettes } from '../src/theme/colors';

const IMAGE_SIZE = 1024;
const outputDirectory = path.join(__dirname, '..', 'assets');
const { accent, header, onHeader } = palettes.light;

// Android masks an adaptive icon to a circle of 61% of its width, so those marks are smaller.
const icons = [
  { fileName: 'icon.png', markScale: 0.7, markColor: accent, backgroundColor: header },
  { fileName: 'adaptive-icon.png', markScale: 0.52, markColor: accent },
  { fileName: 'monochrome-icon.png', markScale: 0.52, markColor: onHeader },
  { fileName: 'splash-icon.png', markScale: 0.85, markColor: accent },
];

async function renderIcons() {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-background-networking'],
  });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markScale, markColor, backgroundColor } of icons) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center;
                   background: ${backgroundColor ?? 'none'}">
        <svg width="${IMAGE_SIZE * markScale}" viewBox="0 0 ${APP_MARK_SIZE} ${APP_MARK_SIZE}">
          <path d="${APP_MARK_PATH}" fill="${markColor}" />
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(outputDirectory, fileName),
      omitBackground: !backgroundColor,
    });
  }
  await browser.close();
}

void renderIcons();
