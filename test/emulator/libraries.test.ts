import { randomUUID } from 'node:crypto';

import { getDeletionPath } from '../../functions/src/callables/deleteLibrary';
import { callFunction, getOutcome, sendMutation } from '../support/functionCalls';
import { buildPlan } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { fetchLibraryDocuments, server } from './support/emulators';
import { waitUntil } from './support/waitUntil';

function deleteLibrary({ owner, libraryId }, confirmedName = 'North Hall') {
  return callFunction(server, owner, 'deleteLibrary', { libraryId, confirmedName });
}

/** The deletion's trigger runs in the Functions emulator. */
function waitUntilPurged({ libraryId }) {
  return waitUntil(async () => !(await server.database.getDocument(getDeletionPath(libraryId))));
}

describe('createLibrary', () => {
  test('creates the largest library with its seats, templates and defaults', async () => {
    const library = await seedLibrary(server, { seatCount: 500, plan: null });

    const labels = (await library.listRecords('seats')).map((seat) => seat.label);
    expect(labels).toHaveLength(500);
    expect(labels).toEqual(expect.arrayContaining(['S1', 'S500']));
    expect(await library.listRecords('templates')).toHaveLength(10);
    expect(await library.fetchLibrary()).toMatchObject({
      expiringDays: 5,
      countryCode: '+91',
      nextReceiptNo: 1,
      staffNames: { [library.owner.userId]: 'Owner' },
    });
  });

  test('changes nothing when it is repeated', async () => {
    const owner = await server.createAccount({});
    const request = { libraryId: randomUUID(), name: 'Hall', address: '', seatCount: 2 };
    const firstResponse = await callFunction(server, owner, 'createLibrary', request);
    const documents = await fetchLibraryDocuments(request.libraryId);

    expect(await callFunction(server, owner, 'createLibrary', request)).toEqual(firstResponse);
    expect(await fetchLibraryDocuments(request.libraryId)).toEqual(documents);
  });
});

describe('deleteLibrary', () => {
  test("needs the library's name", async () => {
    const library = await seedLibrary(server);

    expect(getOutcome(await deleteLibrary(library, 'North'))).toBe('libraryNameMismatch');
    expect(await library.fetchLibrary()).not.toBeNull();
  });

  test('removes every document, whatever the case and spacing of the name', async () => {
    const library = await seedLibrary(server);
    await library.addManager(['fees']);
    await library.admitStudent({ paidPaise: 100_00 });

    expect(await deleteLibrary(library, ' north  HALL ')).toEqual({ isAccepted: true });
    await waitUntilPurged(library);
    expect(await fetchLibraryDocuments(library.libraryId)).toEqual({});
  });

  test('can be repeated', async () => {
    const library = await seedLibrary(server);
    await deleteLibrary(library);

    expect(await deleteLibrary(library)).toEqual({ isAccepted: true });
  });

  test('makes a queued mutation fail as libraryDeleted, with nothing stored', async () => {
    const library = await seedLibrary(server);
    await deleteLibrary(library);
    await waitUntilPurged(library);

    expect(await sendMutation(library, buildPlan())).toBe('libraryDeleted');
    expect(await fetchLibraryDocuments(library.libraryId)).toEqual({});
  });
});

describe('deleteAccount', () => {
  test('needs a sign-in within the last five minutes', async () => {
    const library = await seedLibrary(server);
    const caller = { ...library.owner, signedInAtMs: Date.now() - 301_000 };

    expect(getOutcome(await callFunction(server, caller, 'deleteAccount'))).toBe(
      'recentSignInRequired',
    );
    expect(await library.fetchLibrary()).not.toBeNull();
  });

  test("deletes the user's libraries, documents and Auth account", async () => {
    const { libraryId, owner } = await seedLibrary(server);
    const userPath = `users/${owner.userId}`;
    const paths = [
      userPath,
      `${userPath}/dashboardPrefs/${libraryId}`,
      `entitlements/${owner.userId}`,
    ];
    await server.writeDocuments(paths.map((path) => [path, {}]));

    await callFunction(server, owner, 'deleteAccount');
    await waitUntilPurged({ libraryId });

    expect(await fetchLibraryDocuments(libraryId)).toEqual({});
    expect(await Promise.all(paths.map(server.database.getDocument))).toEqual([null, null, null]);
    expect(await server.findUserId(owner.email)).toBeNull();
  });

  test("keeps a manager's payments and name in another's library, without their email", async () => {
    const library = await seedLibrary(server);
    const manager = await library.addManager(['students', 'fees'], { displayName: 'Deepak' });
    await library.admitStudent({ paidPaise: 100_00 }, { user: manager });

    await callFunction(server, manager, 'deleteAccount');

    expect(await library.listRecords('payments')).toHaveLength(1);
    expect((await library.fetchLibrary()).staffNames[manager.userId]).toBe('Deepak');
    expect(JSON.stringify(await fetchLibraryDocuments(library.libraryId))).not.toContain(
      manager.email,
    );
  });

  test('can be repeated', async () => {
    const account = await server.createAccount({});
    await callFunction(server, account, 'deleteAccount');

    expect(await callFunction(server, account, 'deleteAccount')).toEqual({ isAccepted: true });
  });
});
