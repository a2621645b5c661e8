import { addLibraryManager, runCallable } from '../../dev/serverCalls';
import { createTestDevice } from '../../test/support/createTestDevice';
import { buildExpense } from '../../test/support/mutationBuilders';
import { seedLibrary } from '../../test/support/seedLibrary';
import { advanceTime, seedSyncLibrary, waitForever } from '../../test/support/SyncPhone';
import { createSession } from './session';

let library;
let services;
let session;
let stopSession;

beforeEach(async () => {
  library = await seedSyncLibrary();
  await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
  const device = createTestDevice(library.server);
  services = { ...device, ...library.server.createPhone({ network: device.network }) };
  await startApp();
});

afterEach(() => stopSession());

async function startApp() {
  session = createSession(services);
  stopSession = session.startSession();
  await advanceTime();
}

async function restartApp() {
  stopSession();
  await advanceTime();
  await startApp();
}

function getAccount() {
  return session.store.getState().account;
}

async function setUser(user) {
  services.auth.setSession(user);
  await advanceTime();
}

async function openLibrary(user = library.owner, { libraryId } = library) {
  await setUser(user);
  await getAccount().refreshMembers();
  getAccount().openLibrary(libraryId);
  await advanceTime();
}

async function queueExpenseOffline() {
  services.network.setOnline(false);
  await getAccount().sync.enqueueMutation(buildExpense());
}

function listKeys(prefix) {
  return [...services.storage.values.keys()].filter((key) => key.startsWith(prefix));
}

describe('a sign-out', () => {
  test('leaves only the queue and the clock reading on the phone', async () => {
    await openLibrary();
    await queueExpenseOffline();

    await setUser(null);

    expect(listKeys('').sort()).toEqual(['clockReading', expect.stringMatching(/^queue\//)]);
  });

  test('keeps a queue from the next user, and sends it when its own user returns', async () => {
    const manager = await library.addManager(['expenses']);
    await openLibrary();
    await queueExpenseOffline();
    await setUser(manager);
    services.network.setOnline(true);
    await advanceTime();
    expect(await library.listRecords('expenses')).toEqual([]);

    await setUser(library.owner);

    expect(await library.listRecords('expenses')).toMatchObject([
      { recordedBy: library.owner.userId },
    ]);
  });

  test('that the end of the process interrupts is finished at the next start', async () => {
    await openLibrary();
    const listKeysSpy = jest.spyOn(services.storage, 'listKeys').mockImplementation(waitForever);
    await setUser(null);
    listKeysSpy.mockRestore();

    await restartApp();

    expect(listKeys('')).toEqual(['clockReading']);
  });

  test('whose purge fails does not lock out the next user', async () => {
    const manager = await library.addManager([]);
    await openLibrary();
    jest.spyOn(services.storage, 'listKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await setUser(manager);

    expect(getAccount()?.userId).toBe(manager.userId);
  });
});

describe('the open library', () => {
  test('keeps its member record when the fetched list no longer has one', async () => {
    await openLibrary();
    jest.spyOn(services.backend, 'fetchUserMembers').mockResolvedValue([]);

    await getAccount().refreshMembers();

    expect(getAccount().store.getState().members).toMatchObject([{ role: 'owner' }]);
  });

  test('takes no permission from the fetched list before its records have arrived', async () => {
    const manager = await library.addManager(['students']);
    await openLibrary(manager);
    const member = { ...(await library.fetchMember(manager)), permissions: ['finance_view'] };
    jest.spyOn(services.backend, 'fetchUserMembers').mockResolvedValue([member]);

    await getAccount().refreshMembers();

    expect(getAccount().store.getState().members).toMatchObject([{ permissions: ['students'] }]);
  });

  test('is not reopened without a member record', async () => {
    const { libraryId, owner } = library;
    const stored = JSON.stringify({ libraryId, members: [] });
    await services.storage.setItem(`account/v1/${owner.userId}`, stored);
    services.network.setOnline(false);

    await setUser(owner);

    expect(getAccount().store.getState().libraryId).toBeNull();
  });

  test('takes the queue of a revoked manager after a new invitation', async () => {
    const manager = await library.addManager(['expenses']);
    await openLibrary(manager);
    await queueExpenseOffline();
    await library.revokeManager(manager);
    services.network.setOnline(true);
    await advanceTime();
    const { libraryId, server, owner } = library;
    const invite = {
      libraryId,
      email: manager.email,
      displayName: 'Manager',
      permissions: ['expenses'],
    };
    await runCallable(server, owner, 'inviteManager', invite);
    await runCallable(server, manager, 'acceptInvite', { libraryId });
    await openLibrary(manager);
    const { sync } = getAccount();
    const [{ entry }] = sync.store.getState().queues[libraryId].rejectedEntries;

    await sync.resendRejectedEntries(libraryId, [entry.mutationId]);
    await advanceTime();

    expect(await library.listRecords('expenses')).toHaveLength(1);
  });
});

describe('a library that is not open', () => {
  let manager;

  beforeEach(async () => {
    manager = await library.addManager(['students', 'fees']);
    await openLibrary(manager);
    await openLibrary(manager, await seedLibrary(library.server, { owner: manager }));
  });

  function isCached() {
    return listKeys(`cache/${manager.userId}/${library.libraryId}/`).length > 0;
  }

  function findMember() {
    const { members } = getAccount().store.getState();
    return members.find(({ libraryId }) => libraryId === library.libraryId);
  }

  test.each([
    [['students', 'fees', 'plans'], true],
    [['students'], false],
  ])('is still cached after a change to %j: %s', async (permissions, expectedIsCached) => {
    await library.updatePermissions(manager, permissions);
    await advanceTime();

    expect(isCached()).toBe(expectedIsCached);
  });

  test('leaves the phone when the user is revoked, and the open one stays', async () => {
    await library.revokeManager(manager);
    await advanceTime();

    expect(isCached()).toBe(false);
    expect(findMember().status).toBe('revoked');
    expect(listKeys('cache/')).not.toEqual([]);
  });

  test('leaves the phone on reconnecting after a revocation', async () => {
    services.network.setOnline(false);
    await library.revokeManager(manager);
    await restartApp();
    expect(isCached()).toBe(true);

    services.network.setOnline(true);
    await advanceTime();

    expect(isCached()).toBe(false);
  });

  test('leaves the phone at the next start when its purge fails', async () => {
    jest.spyOn(services.storage, 'listKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await library.revokeManager(manager);
    await advanceTime();
    expect(isCached()).toBe(true);

    await restartApp();

    expect(isCached()).toBe(false);
  });

  test('leaves the phone and the list when its owner deletes it', async () => {
    const { libraryId, server, owner } = library;

    await runCallable(server, owner, 'deleteLibrary', { libraryId, confirmedName: 'North Hall' });
    await advanceTime();

    expect(isCached()).toBe(false);
    expect(findMember()).toBeUndefined();
  });

  test('is reported as deleted, also after a restart', async () => {
    const { libraryId, server, owner } = library;
    await runCallable(server, owner, 'deleteLibrary', { libraryId, confirmedName: 'North Hall' });
    await advanceTime();

    await restartApp();

    expect(getAccount().store.getState().accessLosses).toEqual([
      { libraryId, libraryName: 'North Hall', reason: 'deleted' },
    ]);
  });

  test('is no longer reported as lost after the user joins again', async () => {
    await library.revokeManager(manager);
    await advanceTime();
    await addLibraryManager(library.server, library.owner, library.libraryId, manager, []);

    await getAccount().refreshMembers();

    expect(getAccount().store.getState().accessLosses).toEqual([]);
  });
});

describe('a library that is deleted while its manager is signed out', () => {
  let manager;

  async function signInAsManager() {
    await setUser(manager);
    await getAccount().refreshMembers();
  }

  beforeEach(async () => {
    const { libraryId, server, owner } = library;
    manager = await library.addManager(['students']);
    await runCallable(server, owner, 'deleteLibrary', { libraryId, confirmedName: 'North Hall' });
    await signInAsManager();
  });

  test('is reported as deleted at the next sign-in', () => {
    expect(getAccount().store.getState().accessLosses).toEqual([
      { libraryId: library.libraryId, libraryName: 'North Hall', reason: 'deleted' },
    ]);
  });

  test('is not reported again after a dismissal', async () => {
    getAccount().dismissAccessLoss(library.libraryId);
    await advanceTime();
    await setUser(null);

    await signInAsManager();

    expect(getAccount().store.getState().accessLosses).toEqual([]);
  });
});

test('a closed account does not overwrite the preferences of its successor', async () => {
  await setUser(library.owner);
  const closedAccount = getAccount();
  await restartApp();
  getAccount().preferences.setSeatLayout('list');

  closedAccount.preferences.setSeatLayout('grid');
  await restartApp();

  expect(getAccount().preferences.store.getState().seatLayout).toBe('list');
});

test('opens a library when storage is full', async () => {
  services.storage.maxByteCount = 0;

  await openLibrary();

  expect(getAccount().sync.store.getState().openLibrary).toMatchObject({
    status: 'ready',
    isStorageFull: true,
  });
});
