import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runCallable } from '../../../dev/serverCalls';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

const EMAIL = 'desk@example.com';

function inviteManager({ server, owner, libraryId }, email = EMAIL) {
  const request = { libraryId, email, displayName: 'Deepak', permissions: ['expenses' as const] };
  return runCallable(server, owner, 'inviteManager', request);
}

async function toggleSwitch(name: string) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
}

describe('the owner', () => {
  test('is told that an email is already invited', async () => {
    const library = await seedTestLibrary();
    await inviteManager(library);
    await renderApp('/managers', { library });

    await pressControl('Invite a manager');
    await fillField('Email', ' Desk@Example.com');
    await fillField('Name', 'Rohit');
    await pressControl('Invite');

    expect(await screen.findByText(/^Already invited/)).toBeOnTheScreen();
  });

  test('changes the permissions of an open invitation', async () => {
    const library = await seedTestLibrary();
    await inviteManager(library);
    await renderApp('/managers', { library });

    await pressControl(/^Deepak/);
    await toggleSwitch('Fees');
    await pressControl('Save');

    expect(await screen.findByText('Fees, Expenses')).toBeOnTheScreen();
  });

  test('invites a revoked manager again with their earlier permissions', async () => {
    const library = await seedTestLibrary();
    await library.revokeManager(await library.addManager(['seats', 'reports']));
    await renderApp('/managers', { library });

    await pressControl('Invite again');
    await pressControl('Invite');

    expect(await screen.findByText('Seats, Reports')).toBeOnTheScreen();
  });

  test('no longer sees a refusal once the next email has an error of its own', async () => {
    const library = await seedTestLibrary();
    await renderApp('/managers', { library });
    await pressControl('Invite a manager');
    await fillField('Email', library.owner.email);
    await fillField('Name', 'Rohit');
    await pressControl('Invite');
    await screen.findByText(/already works/);

    await fillField('Email', 'desk@example');
    await pressControl('Invite');

    expect(screen.queryByText(/already works/)).not.toBeOnTheScreen();
  });

  test('closes the permissions without a question after undoing a change', async () => {
    const library = await seedTestLibrary();
    await library.addManager(['students'], { displayName: 'Deepak' });
    await renderApp('/managers', { library });
    await pressControl(/Deepak/);
    await toggleSwitch('Fees');
    await toggleSwitch('Fees');

    await pressControl('Close sheet');

    await waitFor(() => expect(screen.queryByText('What they can do')).not.toBeOnTheScreen());
  });
});

describe('a manager', () => {
  async function renderRevokedManager() {
    const library = await seedTestLibrary();
    const user = await library.addManager(['students']);
    await renderApp('/', { library, user });
    await screen.findByText('Seats today');
    await act(() => library.revokeManager(user));
    await screen.findByText('You no longer have access to North Hall.');
  }

  test('finds the invitation with Check again after opening the verification link, and accepts it', async () => {
    const library = await seedTestLibrary();
    const { server } = library;
    const user = server.createAccount({ email: EMAIL, isEmailVerified: false });
    await inviteManager(library);
    await renderApp('/', {
      server,
      user,
      prepareServices: ({ backend }) =>
        backend.saveUserProfile(user.userId, { signUpIntent: 'manager' }),
    });
    await screen.findByText('Ask your owner for an invite');
    server.verifyEmail(EMAIL);

    await pressControl('Check again');
    await pressControl('Accept the invitation to North Hall');

    expect(await screen.findByRole('button', { name: /Close the day/ })).toBeOnTheScreen();
  });

  test('is told to ask for an invite after a revocation', async () => {
    await renderRevokedManager();

    expect(screen.getByText('Ask your owner for an invite')).toBeOnTheScreen();
  });

  test('leaves the library from Settings, and is not told that access was lost', async () => {
    const library = await seedTestLibrary();
    const { user } = await renderApp('/settings', { library, permissions: ['students'] });

    await pressControl('Leave this library');
    await pressControl('Leave library');

    expect(await screen.findByText('You have left North Hall')).toBeOnTheScreen();
    expect(screen.queryByText(/no longer have access/)).not.toBeOnTheScreen();
    expect(await library.fetchMember(user)).toMatchObject({ status: 'revoked', hasLeft: true });
  });
});
