import { randomUUID } from 'node:crypto';

import { callFunction, getOutcome, sendMutation } from '../support/functionCalls';
import { buildPlan } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { server } from './support/emulators';

let library;

beforeEach(async () => {
  library = await seedLibrary(server);
});

async function callAsOwner(name, request) {
  const { owner, libraryId } = library;
  return getOutcome(await callFunction(server, owner, name, { libraryId, ...request }));
}

function inviteManager(request) {
  return callAsOwner('inviteManager', { displayName: 'Deepak', ...request });
}

async function acceptInvite(account) {
  return getOutcome(
    await callFunction(server, account, 'acceptInvite', { libraryId: library.libraryId }),
  );
}

test('an invite waits for an account, whatever the case and spacing of the address', async () => {
  const email = `${randomUUID()}@example.com`;
  await inviteManager({ email: ` ${email.toUpperCase()} `, permissions: ['fees'] });
  const account = await server.createAccount({ email });

  expect(await acceptInvite(account)).toBe('accepted');
  expect(await library.fetchMember(account)).toMatchObject({
    role: 'manager',
    status: 'active',
    permissions: ['fees'],
    libraryName: 'North Hall',
  });
});

test("a new manager's name reaches phones under a new sequenceNumber", async () => {
  const { userId } = await library.addManager([], { displayName: 'Deepak' });

  expect(await library.fetchLibrary()).toMatchObject({
    sequenceNumber: 3,
    staffNames: { [userId]: 'Deepak' },
  });
});

test('a second invite to one address replaces the first', async () => {
  const account = await server.createAccount({});
  await inviteManager({ email: account.email, permissions: ['fees'] });
  await inviteManager({ email: account.email, permissions: ['seats', 'seats'] });

  await acceptInvite(account);

  expect((await library.fetchMember(account)).permissions).toEqual(['seats']);
});

test('a cancelled invite cannot be accepted', async () => {
  const account = await server.createAccount({});
  await inviteManager({ email: account.email, permissions: [] });

  const outcome = await callAsOwner('cancelInvite', { email: account.email });

  expect(outcome).toBe('accepted');
  expect(await acceptInvite(account)).toBe('inviteNotFound');
});

test('cancelling an accepted invite says that the person has joined', async () => {
  const { email } = await library.addManager([]);

  expect(await callAsOwner('cancelInvite', { email })).toBe('alreadyMember');
});

test('an active member cannot be invited', async () => {
  const request = { email: library.owner.email, permissions: [] };

  expect(await inviteManager(request)).toBe('alreadyMember');
});

test('an owner who accepts an invite under a new address stays the owner', async () => {
  const email = `${randomUUID()}@example.com`;
  await inviteManager({ email, permissions: [] });

  await acceptInvite({ ...library.owner, email });

  expect((await library.fetchMember()).role).toBe('owner');
});

test('the owner cannot be revoked or limited', async () => {
  const { userId } = library.owner;

  expect(await callAsOwner('revokeManager', { userId })).toBe('managerNotFound');
  expect(await callAsOwner('updateManager', { userId, permissions: [] })).toBe('managerNotFound');
});

test('a permission change applies to the next mutation', async () => {
  const manager = await library.addManager(['plans']);

  await library.updatePermissions(manager, ['fees']);

  expect(await sendMutation(library, buildPlan(), manager)).toBe('permissionDenied');
});

describe('a revoked manager', () => {
  let manager;

  beforeEach(async () => {
    manager = await library.addManager(['plans']);
    await library.revokeManager(manager);
  });

  test('can be revoked again', async () => {
    expect(await callAsOwner('revokeManager', { userId: manager.userId })).toBe('accepted');
  });

  test('is not restored by a permission change', async () => {
    const request = { userId: manager.userId, permissions: ['plans'] };

    expect(await callAsOwner('updateManager', request)).toBe('managerNotFound');
  });

  test('returns with the permissions of a new invite', async () => {
    await inviteManager({ email: manager.email, permissions: ['fees'] });

    await acceptInvite(manager);

    expect(await library.fetchMember(manager)).toMatchObject({
      status: 'active',
      permissions: ['fees'],
    });
  });

  test('needs a verified address to return', async () => {
    await inviteManager({ email: manager.email, permissions: ['fees'] });

    await acceptInvite({ ...manager, isEmailVerified: false });

    expect((await library.fetchMember(manager)).status).toBe('revoked');
  });
});
