import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { runCallable } from '../../../dev/serverCalls';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

async function renderOwnerApp(url, options = {}) {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Priya Sharma' });
  return { library, ...(await renderApp(url, { library, ...options })) };
}

async function readStoredText({ storage }) {
  return (await storage.getItems(await storage.listKeys())).join();
}

async function confirmDialog(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  await pressControl(name);
}

describe('Settings', () => {
  test('the chosen theme survives a restart while offline', async () => {
    const app = await renderOwnerApp('/settings');
    await app.goOffline();
    await pressControl('Dark', 'radio');

    await app.restartApp();

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('the error log is shared without the text of an error', async () => {
    const { services } = await renderOwnerApp('/settings');
    await services.errorLog.addError('send', new RangeError('Priya Sharma'));

    await pressControl(/^Share error log/);

    await waitFor(() => expect(services.sharing.sharedTexts).toHaveLength(1));
    expect(services.sharing.sharedTexts[0]).toMatch(/^Baithak 1\.0\.0 .*\n.* send: RangeError/);
  });

  test('the privacy policy opens at its configured address', async () => {
    const { services } = await renderOwnerApp('/settings');

    await pressControl('Privacy policy');

    expect(services.links.openedUrls).toEqual(['https://example.com/privacy']);
  });

  test('signing out removes the students from the phone', async () => {
    const app = await renderOwnerApp('/settings');
    await waitFor(async () => expect(await readStoredText(app.services)).toContain('Priya Sharma'));

    await pressControl('Sign out');
    await confirmDialog('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () =>
      expect(await readStoredText(app.services)).not.toContain('Priya Sharma'),
    );
  });

  test('signing out warns about unsynced changes', async () => {
    const app = await renderOwnerApp('/library-profile');
    await fillField('UPI ID', 'northhall@upi');
    await app.goOffline();
    await pressControl('Save');
    await app.restartApp('/settings');

    await pressControl('Sign out');

    expect(await screen.findByText('1 change not synced')).toBeOnTheScreen();
  });

  test('a wrong password does not delete the account', async () => {
    const { library } = await renderOwnerApp('/settings');
    await pressControl('Delete account');

    await fillField('Password', 'wrong-password');
    await pressControl('Delete my account');

    expect(await screen.findByText('That password is not right.')).toBeVisible();
    expect(await library.fetchLibrary()).not.toBeNull();
  });

  test('deleting the account names and deletes the owned library', async () => {
    const { library } = await renderOwnerApp('/settings');
    await pressControl('Delete account');
    await screen.findByText(/^This also deletes North Hall/);

    await fillField('Password', library.owner.password);
    await pressControl('Delete my account');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await library.fetchLibrary()).toBeNull();
  });

  test('an account that is deleted on another phone is signed out', async () => {
    const { library } = await renderOwnerApp('/');
    await screen.findByText('Seats today');

    await act(() => runCallable(library.server, library.owner, 'deleteAccount', {}));

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a snackbar does not outlast a sign-out', async () => {
    const app = await renderOwnerApp('/library-profile');
    await fillField('UPI ID', 'northhall@upi');
    await pressControl('Save');
    await screen.findByText('Library profile saved');

    await act(() => app.services.auth.signOut());

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText('Library profile saved')).not.toBeOnTheScreen();
  });
});

test('a snackbar does not outlast a library switch', async () => {
  const library = await seedTestLibrary();
  await seedTestLibrary({ server: library.server, owner: library.owner, name: 'South Hall' });
  await renderApp('/libraries', { library });
  await screen.findByText('South Hall');
  act(() => router.push('/library-profile'));
  await fillField('UPI ID', 'northhall@upi');
  await pressControl('Save');
  await screen.findByText('Library profile saved');

  await act(async () => fireEvent.press(screen.getByText('South Hall')));

  expect(screen.queryByText('Library profile saved')).not.toBeOnTheScreen();
});

test('a change of language on Sign in keeps what was typed', async () => {
  await renderApp('/');
  await fillField('Email', 'asha@example.com');

  await pressControl('हिन्दी', 'radio');

  expect(await screen.findByLabelText('ईमेल')).toHaveDisplayValue('asha@example.com');
});

describe('Library profile', () => {
  test('an edit reaches the server', async () => {
    const { library } = await renderOwnerApp('/library-profile');

    await fillField('Expiring soon, in days', ' 7 ');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await library.fetchLibrary()).toMatchObject({ expiringDays: 7 }),
    );
  });

  test('a wrong name does not delete the library', async () => {
    await renderOwnerApp('/library-profile');
    await pressControl('Delete this library');

    await fillField('Type the library’s name', 'South Hall');
    await pressControl('Delete permanently');

    expect(await screen.findByText('That is not this library’s name.')).toBeVisible();
  });

  test('deleting the library leads to an empty Library Picker', async () => {
    await renderOwnerApp('/library-profile');
    await pressControl('Delete this library');

    await fillField('Type the library’s name', 'North Hall');
    await pressControl('Delete permanently');

    expect(await screen.findByText('No library yet')).toBeVisible();
  });
});

describe('Notices', () => {
  const notice = {
    id: 'holi',
    title: 'Support is closed on Holi',
    body: 'Back the next day.',
    kind: 'notice',
    publishedAtMs: 1000,
  };

  test('a pushed notice is marked as unread on Home', async () => {
    const app = await renderOwnerApp('/');

    await act(async () => app.services.push.emitNotice(notice));

    expect(await screen.findByRole('button', { name: 'Notices, 1 new' })).toBeVisible();
  });

  test('opening the list clears the unread mark', async () => {
    const app = await renderOwnerApp('/');
    await act(async () => app.services.push.emitNotice(notice));

    await pressControl('Notices, 1 new');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Notices' })).toBeVisible();
  });

  test('the list works when registration is refused', async () => {
    await renderOwnerApp('/notices', {
      prepareServices(services) {
        services.push.isRegistrationRefused = true;
        services.backend.fetchNotices = async () => [notice];
      },
    });

    expect(await screen.findByText('Support is closed on Holi')).toBeVisible();
  });
});

describe('Offers', () => {
  test.each([
    ['succeed', 'Thank you. Your subscription is active.'],
    ['cancel', 'Checkout cancelled. You have not been charged.'],
    ['fail', 'The store did not answer. Try again, or use Restore if you were charged.'],
  ])('a purchase in mode %s says "%s"', async (mode, expectedMessage) => {
    const app = await renderOwnerApp('/notices');
    await pressControl('Offers', 'tab');
    await screen.findByText('₹199');
    app.services.subscriptions.mode = mode;

    await pressControl('Subscribe for ₹199');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('a failed load can be retried', async () => {
    const app = await renderOwnerApp('/notices');
    app.services.subscriptions.mode = 'fail';
    await pressControl('Offers', 'tab');
    await screen.findByText('Could not load offers');
    app.services.subscriptions.mode = 'succeed';

    await pressControl('Retry');

    expect(await screen.findByText('₹199')).toBeVisible();
  });
});
