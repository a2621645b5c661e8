import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildRenewal } from '../../../test/support/libraryFixture';
import { createTestServer, renderApp, seedTestLibrary } from '../../../test/support/renderApp';

async function submitSignIn(email, password) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function collectDueOffline(app) {
  await screen.findByRole('button', { name: 'Collect' });
  await app.goOffline();
  await userEvent.press(screen.getByRole('button', { name: 'Collect' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Record ₹800/ }));
  await screen.findByText('Pending sync');
}

describe('signing in', () => {
  test('a wrong password shows an inline error', async () => {
    const server = createTestServer();
    const { email } = server.createAccount({});
    await renderApp('/', { server });

    await submitSignIn(email, 'wrong-password');

    expect(await screen.findByText(/^That email and password do not match/)).toBeVisible();
  });

  test('an unreachable service shows an inline error', async () => {
    const app = await renderApp('/');
    await app.goOffline();

    await submitSignIn('owner@example.com', 'reading-room');

    expect(await screen.findByText(/^Could not reach the server/)).toBeVisible();
  });

  test('an email with capitals and spaces leads to the Library Picker', async () => {
    const library = await seedTestLibrary();
    await renderApp('/', { server: library.server });

    await submitSignIn(` ${library.owner.email.toUpperCase()} `, library.owner.password);

    expect(await screen.findByRole('button', { name: /North Hall/ })).toBeVisible();
  });

  test('a signed-out deep link lands on Sign in', async () => {
    await renderApp('/students');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe('Home', () => {
  test('opens from the cache while Auth has not reported the user', async () => {
    const app = await renderApp('/', { library: await seedTestLibrary() });
    await screen.findByText('5 of 5 free all day');
    app.services.auth.watchUser = () => () => {};
    await app.goOffline();

    await app.restartApp();

    expect(await screen.findByText('5 of 5 free all day')).toBeVisible();
  });

  test('recomputes its figures for a new date on returning to the foreground', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({ endDate: '2027-01-10' });
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    addEventListener.mockClear();
    await renderApp('/', { library });
    await screen.findByText('4 of 5 free all day');

    library.server.clock.setNowMs(new Date('2027-01-11T07:00').getTime());
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByText('5 of 5 free all day')).toBeVisible();
  });

  test('a layout that was changed offline is uploaded after a restart', async () => {
    const library = await seedTestLibrary();
    const app = await renderApp('/customise-home', { library });
    await app.goOffline();
    await userEvent.press(await screen.findByRole('button', { name: 'Move Students up' }));

    await app.restartApp();
    await app.goOnline();

    const prefs = await app.services.backend.fetchDashboardPrefs(
      library.owner.userId,
      library.libraryId,
    );
    expect(prefs.cards.map((card) => card.key)).toEqual([
      'today',
      'followUp',
      'students',
      'seats',
      'fees',
      'profit',
    ]);
  });
});

describe('a manager', () => {
  test('sees only the permitted tabs', async () => {
    await renderApp('/', { library: await seedTestLibrary(), permissions: ['seats'] });

    const tabs = await screen.findAllByRole('tab');

    expect(tabs.map((tab) => tab.props.accessibilityLabel ?? tab.props['aria-label'])).toEqual([
      'Home',
      'Seats',
      'More',
    ]);
  });

  test('gets a new permission while the app is open', async () => {
    const library = await seedTestLibrary();
    const app = await renderApp('/', { library, permissions: ['seats'] });

    await act(() => library.updatePermissions(app.user, ['seats', 'students']));

    expect(await screen.findByRole('button', { name: 'Add Student' })).toBeVisible();
  });

  test('who is revoked keeps an unsynced payment under "Not saved"', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({ name: 'Priya Sharma' });
    const app = await renderApp('/fees', { library, permissions: ['fees'] });
    await collectDueOffline(app);
    await library.revokeManager(app.user);

    await app.goOnline();
    await userEvent.press(await screen.findByRole('button', { name: /Changes in North Hall/ }));

    expect(await screen.findByText('Collect ₹800 from Priya Sharma')).toBeVisible();
  });
});

test('the payment of a rejected renewal can be put on the existing invoice', async () => {
  const library = await seedTestLibrary();
  const { studentId } = await library.admitStudent({ paidPaise: 800_00 });
  const app = await renderApp(`/student/${studentId}/renew`, { library });
  await screen.findByRole('button', { name: /^Full ₹800/ });
  await app.goOffline();
  await userEvent.press(screen.getByRole('button', { name: /^Full ₹800/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Save renewal' }));
  const { planId } = library;
  await library.runMutations([
    buildRenewal({ studentId, planId, seatId: library.getSeatId('S1'), startDate: '2027-02-09' }),
  ]);

  await app.restartApp('/sync');
  await app.goOnline();
  await userEvent.press(
    await screen.findByRole('button', { name: 'Put payment on the existing invoice' }),
  );
  await userEvent.press(await screen.findByRole('button', { name: /^Record ₹800/ }));

  await screen.findByText('Everything is saved');
  expect(await library.listRecords('invoices')).toMatchObject([
    { paidPaise: 800_00 },
    { paidPaise: 800_00 },
  ]);
});

test('a render error shows a way to retry, and Retry reopens the library', async () => {
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  await renderApp('/', {
    library: await seedTestLibrary(),
    prepareServices(services) {
      services.datePicker.Host = function BrokenHost() {
        if (isBroken) throw new Error('render failed');
        return null;
      };
    },
  });
  await screen.findByText('Something went wrong');
  consoleSpy.mockRestore();
  isBroken = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('5 of 5 free all day')).toBeVisible();
});
