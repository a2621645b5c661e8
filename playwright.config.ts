import { defineConfig } from '@playwright/test';

import { getConfiguredPorts, LOOPBACK_HOST, setEmulatorEnvironment } from './dev/localServers';
import { requireChromiumPath } from './dev/scripts/prerequisites';
import { IS_USING_DEV_SERVERS } from './test/support/browser/serverMode';

// Seeded dates and the page's dates must agree on today.
const TIME_ZONE = 'Asia/Kolkata';
process.env.TZ = TIME_ZONE;
setEmulatorEnvironment();

// Playwright empties its output directory, and runs against the dev servers can overlap.
// Workers inherit the variable, so they keep the main process's directory.
process.env.BAITHAK_TEST_RUN_NAME ??= IS_USING_DEV_SERVERS ? `run-${process.pid}` : 'latest';

// The dev server's bundle is not optimised, and may be rebuilt in the middle of a test.
const timeoutScale = IS_USING_DEV_SERVERS ? 2 : 1;

export default defineConfig({
  outputDir: `build/playwright/${process.env.BAITHAK_TEST_RUN_NAME}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: IS_USING_DEV_SERVERS ? 1 : 2,
  timeout: 150_000 * timeoutScale,
  expect: { timeout: 20_000 * timeoutScale },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${getConfiguredPorts().web}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000 * timeoutScale,
    navigationTimeout: 60_000 * timeoutScale,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromiumPath(),
      args: [
        '--disable-background-networking',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
