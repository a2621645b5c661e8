import { randomUUID } from 'node:crypto';

import { applyActionCode, confirmPasswordReset } from 'firebase/auth';

import { DEMO_PROJECT_ID } from '../../dev/localServers';
import { runCallable } from '../../dev/serverCalls';
import { seedLibrary } from '../support/seedLibrary';
import { connectPhone, server } from './support/emulators';
import { waitUntil } from './support/waitUntil';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** The code in the link of the last email to `email`, from the Auth emulator's documented list. */
async function fetchEmailedCode(email) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes.findLast((code) => code.email === email).oobCode;
}

async function watchUsers({ auth }) {
  const users = [];
  auth.watchUser((user) => users.push(user));
  await waitUntil(() => users.length > 0);
  return users;
}

describe('signUp', () => {
  test('never reports the new user without their name', async () => {
    const phone = await connectPhone();
    const users = await watchUsers(phone);

    await phone.auth.signUp('मीरा', generateEmail(), 'password');

    expect(new Set(users.map((user) => user && user.displayName))).toEqual(new Set([null, 'मीरा']));
  });

  test('puts the name in the token that createLibrary reads', async () => {
    const { auth, backend } = await connectPhone();
    await auth.signUp('मीरा', generateEmail(), 'password');

    const request = { libraryId: randomUUID(), name: 'Hall', address: '', seatCount: 1 };
    const { member } = await backend.callFunction('createLibrary', request);

    expect(member.displayName).toBe('मीरा');
  });

  test('names the cause of a refusal', async () => {
    const { auth } = await connectPhone();
    const { email } = await server.createAccount({});

    expect((await auth.signUp('A', email, 'password')).failure).toBe('emailInUse');
    expect((await auth.signUp('A', generateEmail(), '123')).failure).toBe('weakPassword');
    expect((await auth.signUp('A', 'name', 'password')).failure).toBe('invalidEmail');
  });
});

test('a wrong password and an unknown address fail alike', async () => {
  const { auth } = await connectPhone();
  const { email } = await server.createAccount({});

  expect((await auth.signIn(email, 'wrong-password')).failure).toBe('invalidCredentials');
  expect((await auth.signIn(generateEmail(), 'password')).failure).toBe('invalidCredentials');
});

test('a password reset does not reveal whether an account exists', async () => {
  const { auth } = await connectPhone();
  const { email } = await server.createAccount({});

  expect(await auth.sendPasswordReset(email, 'en')).toEqual({ isSuccess: true });
  expect(await auth.sendPasswordReset(generateEmail(), 'en')).toEqual({ isSuccess: true });
});

test("the reset email's link sets a password that signs in", async () => {
  const { auth, clients } = await connectPhone();
  const { email } = await server.createAccount({});
  await auth.sendPasswordReset(email, 'en');

  await confirmPasswordReset(clients.auth, await fetchEmailedCode(email), 'new-password');

  expect(await auth.signIn(email, 'new-password')).toEqual({ isSuccess: true });
});

test("the verification email's link verifies the address", async () => {
  const account = await server.createAccount({ isEmailVerified: false });
  const phone = await connectPhone(account);
  const users = await watchUsers(phone);
  await phone.auth.sendVerificationEmail('en');

  await applyActionCode(phone.clients.auth, await fetchEmailedCode(account.email));
  await phone.auth.refreshUser();

  expect(users.at(-1).isEmailVerified).toBe(true);
});

test('a call after the ID token has expired refreshes the token first', async () => {
  const phone = await connectPhone(await server.createAccount({}));
  const expiredToken = await phone.clients.auth.currentUser.getIdToken();
  const startMs = Date.now();
  // Tokens of the same second are identical.
  await waitUntil(() => Date.now() > startMs + 1000);
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(startMs + 2 * 60 * 60 * 1000);

  const response = await phone.backend
    .callFunction('listInvites', {})
    .finally(() => nowSpy.mockRestore());

  expect(response.isAccepted).toBe(true);
  expect(await phone.clients.auth.currentUser.getIdToken()).not.toBe(expiredToken);
});

test('reports a sign-out', async () => {
  const phone = await connectPhone(await server.createAccount({}));
  const users = await watchUsers(phone);

  await phone.auth.signOut();

  await waitUntil(() => users.length === 2);
  expect(users[1]).toBeNull();
});

test('reauthentication checks the password', async () => {
  const account = await server.createAccount({});
  const { auth } = await connectPhone(account);

  expect((await auth.reauthenticateUser('wrong-password')).failure).toBe('invalidCredentials');
  expect(await auth.reauthenticateUser(account.password)).toEqual({ isSuccess: true });
});

test('an account can be deleted after reauthentication', async () => {
  const account = await server.createAccount({});
  const { auth, backend } = await connectPhone(account);
  await auth.reauthenticateUser(account.password);

  expect(await backend.callFunction('deleteAccount', {})).toEqual({ isAccepted: true });
  expect(await server.findUserId(account.email)).toBeNull();
});

test("a deleted account's second phone cannot create a library", async () => {
  const account = await server.createAccount({});
  const secondPhone = await connectPhone(account);
  await runCallable(server, account, 'deleteAccount', {});

  const request = { libraryId: randomUUID(), name: 'Hall', address: '', seatCount: 1 };
  const { rejection } = await secondPhone.backend.callFunction('createLibrary', request);

  expect(rejection).toEqual({ code: 'accountDeleted' });
});

describe('an invitee who has opened the verification link', () => {
  let phone;
  let libraryId;

  beforeEach(async () => {
    const library = await seedLibrary(server);
    const account = await server.createAccount({ isEmailVerified: false });
    const { email } = account;
    libraryId = library.libraryId;
    await runCallable(server, library.owner, 'inviteManager', {
      libraryId,
      email,
      displayName: 'Deepak',
      permissions: [],
    });
    phone = await connectPhone(account);
    expect(await phone.auth.sendVerificationEmail('hi')).toEqual({ isSuccess: true });
    await server.verifyEmail(email);
  });

  test('is reported as verified after refreshUser', async () => {
    const users = await watchUsers(phone);

    await phone.auth.refreshUser();

    expect(users.map((user) => user.isEmailVerified)).toEqual([false, true]);
  });

  test('joins after a restart, when Auth reloads the user and keeps the old token', async () => {
    await phone.clients.auth.currentUser.reload();

    expect(await phone.backend.callFunction('acceptInvite', { libraryId })).toMatchObject({
      isAccepted: true,
    });
  });
});
