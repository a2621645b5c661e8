import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { recordConsoleProblems } from './consoleProblems';
import { prepareContext } from './prepareContext';

export { expect };
export * from './deviceActions';
export * from './signIn';

interface Fixtures {
  /** Console errors and warnings of every page. The test fails unless this ends empty. */
  consoleProblems: string[];
  /** Opens a page with storage and a connection of its own: another phone. */
  openSecondPhone(): Promise<Page>;
  captureScreen: typeof captureScreen;
}

export const test = baseTest.extend<Fixtures>({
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
