import { addDaysToDate } from '../../src/domain';
import {
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  signIn,
  test,
} from '../support/browser';

test('a build without settings', async ({ page, captureScreen }) => {
  await page.goto('/missing-settings');
  await expect(page.getByText('FIREBASE_API_KEY')).toBeVisible();
  // This screen is for whoever made the build, and is mounted before a language is chosen.
  await captureScreen(page, 'missing-settings', { includeNarrow: true, includeHindi: false });
});

test('a render error', async ({ ownerPage: page, consoleProblems, captureScreen }) => {
  await pressButton(page, /^Notices/);
  await page.evaluate('fakeSubscriptions.plans = [null]');
  await page.getByRole('tab', { name: 'Offers' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash', { includeNarrow: true });

  // React logs every error that a boundary catches.
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('TypeError'));
});

test('screens that need the internet', async ({ ownerPage: page, captureScreen }) => {
  await goOffline(page);
  await page.goto('/managers');
  await expect(page.getByText('This needs the internet')).toBeVisible();
  await captureScreen(page, 'managers-offline');

  await page.goto('/settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('This needs the internet')).toBeVisible();
  await captureScreen(page, 'settings-delete-account-offline');

  await page.goto('/notices');
  await expect(page.getByText(/^(Could not load notices|Offline · newer)/)).toBeVisible();
  await captureScreen(page, 'notices-offline');
});

test('a list of libraries that does not arrive', async ({ page, library, captureScreen }) => {
  await page.route('**/documents:runQuery*', () => {});
  await signIn(page, library.owner);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'libraries-loading');

  await goOffline(page);
  await expect(page.getByText('Could not load your libraries')).toBeVisible();
  await captureScreen(page, 'libraries-error');
});

test('a revoked manager', async ({ page, library, captureScreen }) => {
  const manager = await library.addManager(['students'], { displayName: 'Deepak Yadav' });
  await openLibrary(page, library, manager);
  await library.revokeManager(manager);
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await captureScreen(page, 'libraries-revoked');
});

test('an expense and a template that were not saved', async ({
  ownerPage: page,
  library,
  captureScreen,
}) => {
  await goOffline(page);
  // The server rejects whatever a phone saves with a wrong clock.
  await page.clock.setSystemTime(`${addDaysToDate(library.today, 5)}T10:00`);
  await page.goto('/expenses');
  await pressButton(page, 'Add Expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('850');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await pressButton(page, 'Save expense');
  await expect(page.getByText('Pending sync')).toBeVisible();

  await page.goto('/templates');
  await pressButton(page, 'Add template');
  await captureScreen(page, 'templates-add');
  await page.getByRole('textbox', { name: 'Title' }).fill('Holiday');
  await page.getByRole('textbox', { name: 'Message' }).fill('{library} is closed on Sunday.');
  await pressButton(page, 'Save template');
  await expect(page.getByText('Template “Holiday” saved')).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('2 changes not synced')).toBeVisible();
  await captureScreen(page, 'settings-sign-out-unsynced', { includeNarrow: true });
  await page.clock.setSystemTime(Date.now());
  await goOnline(page);

  await page.goto('/sync');
  const correctButtons = page.getByRole('button', { name: 'Correct', exact: true });
  await expect(correctButtons).toHaveCount(2);
  await correctButtons.first().click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('850');
  await captureScreen(page, 'correction-expense', { includeNarrow: true });

  await page.goto('/sync');
  await correctButtons.last().click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Holiday');
  await captureScreen(page, 'correction-template', { includeNarrow: true });
});
