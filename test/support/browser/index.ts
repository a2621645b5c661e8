import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/demo/testLogins';
import { connectEmulatorServer } from '../../../dev/emulatorServer';
import { type SeededLibrary, seedLibrary, type SeedOptions } from '../seedLibrary';
import { captureScreen } from './captureScreen';
import { recordConsoleProblems } from './consoleProblems';
import { prepareContext } from './prepareContext';
import { openLibrary, signInToLibrary } from './signIn';

export { expect, TEST_LOGINS };
export * from './deviceActions';
export * from './screenActions';
export * from './signIn';

const DEMO_LIBRARY_NAME = 'North Hall';

interface Fixtures {
  /** Creates a library on the emulators, by default for a new owner. */
  seedLibrary(options?: SeedOptions): Promise<SeededLibrary>;
  /** A new owner's library: 5 seats and one plan of 30 days at ₹800. */
  library: SeededLibrary;
  /** `page`, on Home as the owner of `library`. */
  ownerPage: Page;
  /** `page`, on Home as the demo owner. Tests share the demo, so they must not change it. */
  demoPage: Page;
  /** Console errors and warnings of every page. The test fails unless this ends empty. */
  consoleProblems: string[];
  /** Opens a page with storage and a connection of its own: another phone. */
  openSecondPhone(): Promise<Page>;
  captureScreen: typeof captureScreen;
}

export const test = baseTest.extend<Fixtures>({
  async seedLibrary({}, provideFixture) {
    const server = connectEmulatorServer();
    await provideFixture((options) => seedLibrary(server, options));
    await server.closeConnection();
  },

  async library({ seedLibrary }, provideFixture) {
    await provideFixture(await seedLibrary());
  },

  async ownerPage({ page, library }, provideFixture) {
    await openLibrary(page, library);
    await provideFixture(page);
  },

  async demoPage({ page }, provideFixture) {
    await signInToLibrary(page, TEST_LOGINS.owner, DEMO_LIBRARY_NAME);
    await provideFixture(page);
  },

  async consoleProblems({}, provideFixture) {
    const problems: string[] = [];
    await provideFixture(problems);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  async context({ context, consoleProblems }, provideFixture) {
    recordConsoleProblems(context, consoleProblems);
    await prepareContext(context);
    await provideFixture(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async openSecondPhone({ browser, consoleProblems }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      await prepareContext(context);
      return context.newPage();
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  async captureScreen({}, provideFixture) {
    await provideFixture(captureScreen);
  },
});
