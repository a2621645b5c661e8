import { addLibraryManager } from '../../dev/serverCalls';
import { randomUUID } from 'node:crypto';

import {
  expect,
  goOffline,
  openLibrary,
  signIn,
  signInToLibrary,
  test,
  TEST_LOGINS,
} from '../support/browser';

async function signUp(page, intentLabel) {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Imran Khan');
  await page
    .getByRole('textbox', { name: 'Email' })
    .fill(`imran.${randomUUID().slice(0, 8)}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('reading-room');
  await page.getByRole('radio', { name: intentLabel }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

test('signed out', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.owner.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('not-the-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-error', { includeNarrow: true });

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'auth-reset');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'auth-reset-requested');

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'auth-sign-up-errors');
});

test('new owner', async ({ page, captureScreen }) => {
  await signUp(page, 'I own a library');
  await expect(page.getByText('No library yet')).toBeVisible();
  await captureScreen(page, 'libraries-empty-owner');

  await page.getByRole('button', { name: 'Create library' }).click();
  await page.getByRole('textbox', { name: 'Library name' }).fill('North Hall');
  await page.getByRole('textbox', { name: 'Number of seats' }).fill('20');
  await captureScreen(page, 'libraries-create');

  await page.getByRole('button', { name: 'Create library' }).click();
  await expect(page.getByText('Get started')).toBeVisible();
  await captureScreen(page, 'home-new-library');
});

test('new manager', async ({ page, captureScreen }) => {
  await signUp(page, 'I manage one');
  await expect(page.getByText('Ask your owner for an invite')).toBeVisible();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByRole('button', { name: 'Resend link' })).toBeVisible();
  await captureScreen(page, 'libraries-empty-manager', { includeNarrow: true });
});

test('demo library', async ({ demoPage: page, captureScreen }) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: 'Customise' }).click();
  await captureScreen(page, 'home-customise', { includeNarrow: true });
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /switch library/ }).click();
  await captureScreen(page, 'libraries');
  await page.getByRole('button', { name: 'North Hall' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more');
  await page.getByRole('button', { name: /^Sync/ }).click();
  await captureScreen(page, 'sync-empty');

  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'page-not-found');
});

test('crowded library', async ({ page, captureScreen }) => {
  await signInToLibrary(page, TEST_LOGINS.crowded, 'Saraswati');
  await expect(page.getByText('Seats today')).toBeVisible();
  await captureScreen(page, 'home-crowded', { includeNarrow: true });
  await page.getByText(/so far$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-crowded-figures', { includeNarrow: true });
});

test('manager with one permission', async ({ page, library, captureScreen }) => {
  await openLibrary(page, library, await library.addManager(['plans']));
  await expect(page.getByText('Your work is under More')).toBeVisible();
  await captureScreen(page, 'home-no-cards');

  await page.goto('/students');
  await expect(page.getByText('You do not have access')).toBeVisible();
  await captureScreen(page, 'not-permitted');
});

test('library that has not been downloaded, offline', async ({
  page,
  library,
  seedLibrary,
  captureScreen,
}) => {
  // The list of libraries downloads those that the user owns, and no other.
  const { owner, server, libraryId } = await seedLibrary({ name: 'South Hall' });
  const manager = { ...library.owner, displayName: 'Sunita Verma' };
  await addLibraryManager(server, owner, libraryId, manager, ['students']);
  await openLibrary(page, library);
  await goOffline(page);
  await page.getByRole('button', { name: /switch library/ }).click();
  await page.getByRole('button', { name: 'South Hall' }).click();
  await expect(page.getByText('Connect to open this library')).toBeVisible();
  await captureScreen(page, 'home-not-downloaded');
});

test('library that is downloading', async ({ page, library, captureScreen }) => {
  await page.route(`**/libraries/${library.libraryId}:runQuery*`, () => {});
  await signIn(page, library.owner);
  await page.getByRole('button', { name: 'North Hall' }).click();
  await expect(page.getByText('Downloading your library')).toBeVisible();
  await captureScreen(page, 'home-downloading');
});
