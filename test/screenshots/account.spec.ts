import { runCallable } from '../../dev/serverCalls';
import { closeSheet, expect, openLibrary, pressButton, signIn, test } from '../support/browser';

test('an invitation', async ({ page, library, captureScreen }) => {
  const { server, owner, libraryId } = library;
  const account = await server.createAccount({ displayName: 'Imran Khan' });
  await runCallable(server, owner, 'inviteManager', {
    libraryId,
    email: account.email,
    displayName: 'Imran Khan',
    permissions: ['students', 'fees', 'seats'],
  });
  await signIn(page, account);
  await expect(page.getByText('Owner invites you as a manager')).toBeVisible();
  await captureScreen(page, 'libraries-invitation', { includeNarrow: true });

  await pressButton(page, /^Decline the invitation/);
  await captureScreen(page, 'libraries-invitation-decline');
  await pressButton(page, 'Decline invitation');
  await expect(page.getByText('No library yet')).toBeVisible();
});

test("a manager's settings", async ({ page, library, captureScreen }) => {
  await openLibrary(
    page,
    library,
    await library.addManager(['students'], { displayName: 'Imran Khan' }),
  );
  await page.goto('/settings');
  await expect(page.getByText('Leave this library')).toBeVisible();
  await captureScreen(page, 'settings-manager');

  await pressButton(page, 'Change your name');
  await captureScreen(page, 'settings-name');
  await closeSheet(page);

  await pressButton(page, 'Leave this library');
  await captureScreen(page, 'settings-leave');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await expect(page.getByText(/with your name on it/)).toBeVisible();
  await captureScreen(page, 'settings-delete-manager');
});

test('a deleted library', async ({ page, library, captureScreen }) => {
  const { server, owner, libraryId } = library;
  await openLibrary(page, library, await library.addManager(['students']));
  await expect(page.getByText('Seats today')).toBeVisible();

  await runCallable(server, owner, 'deleteLibrary', { libraryId, confirmedName: 'North Hall' });

  await expect(page.getByText('North Hall was deleted by its owner.')).toBeVisible();
  await captureScreen(page, 'libraries-deleted');
});
