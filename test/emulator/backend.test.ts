import { createFakeServer } from '../../dev/fakes/fakeServer';
import { createEnvelope, runCallable } from '../../dev/serverCalls';
import { getOutcome, sendMutation } from '../support/functionCalls';
import { buildPlan } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { connectPhone, server } from './support/emulators';
import { waitUntil } from './support/waitUntil';

function recordEvents(attachListener) {
  const events = [];
  attachListener({
    onChange: (document) => events.push(document),
    onError: (error) => events.push(error.code),
  });
  return events;
}

const fakeServer = createFakeServer();

// The fake server must behave as Firebase does, and it refuses a query that has no index.
describe.each([
  ['the emulators', server, connectPhone],
  ['the fake server', fakeServer, (user) => fakeServer.createPhone({ user })],
])('the backend on %s', (_, target, createPhone) => {
  let library;
  let libraryId;
  let userId;
  let backend;

  beforeEach(async () => {
    library = await seedLibrary(target);
    libraryId = library.libraryId;
    userId = library.owner.userId;
    ({ backend } = await createPhone(library.owner));
  });

  async function sendMutations(mutations) {
    const envelopes = mutations.map((mutation) => createEnvelope(target, mutation));
    const { results } = await backend.sendMutations({ libraryId, userId, mutations: envelopes });
    return results.map(getOutcome);
  }

  test('pages through records that share a sequenceNumber', async () => {
    const seatIds = (await library.listRecords('seats')).map((seat) => seat.id).sort();

    const firstPage = await backend.fetchRecordPage(libraryId, 'seats', {
      after: { sequenceNumber: 0 },
      pageSize: 3,
    });
    const after = { sequenceNumber: 1, recordId: firstPage[2].id };
    const secondPage = await backend.fetchRecordPage(libraryId, 'seats', { after, pageSize: 3 });

    expect([...firstPage, ...secondPage].map((seat) => seat.id)).toEqual(seatIds);
  });

  test('fetches only changes past the cursor, tombstones included', async () => {
    const [{ id }] = await library.listRecords('templates');
    await library.runMutations([{ type: 'deleteTemplate', input: { templateId: id } }]);

    const page = await backend.fetchRecordPage(libraryId, 'templates', {
      after: { sequenceNumber: 1 },
      pageSize: 10,
    });

    expect(page).toEqual([{ id, sequenceNumber: 3, isDeleted: true }]);
  });

  test('counts records', async () => {
    expect(await backend.countRecords(libraryId, 'seats')).toBe(5);
  });

  test('sends an exchange on its own, after the mutations before it', async () => {
    const occupants = [];
    for (const seatLabel of ['S1', 'S2']) {
      const { studentId } = await library.admitStudent({ seatLabel });
      occupants.push({ studentId, seatId: library.getSeatId(seatLabel), shiftIds: [] });
    }
    const exchange = {
      type: 'exchangeSeats',
      input: { first: occupants[0], second: occupants[1] },
    };

    expect(await sendMutations([buildPlan(), buildPlan(), exchange])).toEqual([
      'accepted',
      'accepted',
    ]);
    expect(await sendMutations([exchange, buildPlan()])).toEqual(['accepted']);
  });

  test('omits an undefined field from a request', async () => {
    const input = { changes: { name: undefined, expiringDays: 7 } };

    await sendMutations([{ type: 'editLibrary', input }]);

    expect(await backend.fetchLibrary(libraryId)).toMatchObject({
      name: 'North Hall',
      expiringDays: 7,
    });
  });

  test("pages through one staff member's activity, newest first", async () => {
    const manager = await library.addManager(['students']);
    await sendMutation(library, buildPlan(), manager);
    await library.admitStudent({}, { user: manager });
    const query = { userId: manager.userId, pageSize: 1 };

    const [newest] = await backend.fetchActivityPage(libraryId, { ...query, after: null });
    const [middle] = await backend.fetchActivityPage(libraryId, { ...query, after: newest });
    const [oldest] = await backend.fetchActivityPage(libraryId, { ...query, after: middle });

    expect(newest.type).toBe('admitStudent');
    // Two entries without a `sequenceNumber` can share a millisecond, so their order is not fixed.
    expect([middle.type, oldest.type].sort()).toEqual(['acceptInvite', 'addPlan']);
    expect(await backend.fetchActivityPage(libraryId, { ...query, after: oldest })).toEqual([]);
  });

  test("lists every staff member's activity", async () => {
    await library.admitStudent({}, { user: await library.addManager(['students']) });

    const entries = await backend.fetchActivityPage(libraryId, {
      userId: null,
      after: null,
      pageSize: 5,
    });

    expect(entries.map((entry) => entry.type).sort()).toEqual([
      'acceptInvite',
      'addPlan',
      'admitStudent',
      'inviteManager',
    ]);
  });

  test('fetches the team with its invites', async () => {
    await backend.callFunction('inviteManager', {
      libraryId,
      email: 'a@example.com',
      displayName: 'Asha',
      permissions: [],
    });

    expect(await backend.fetchTeam(libraryId)).toMatchObject({
      members: [{ role: 'owner' }],
      invites: [{ email: 'a@example.com' }],
    });
  });

  test("lists the user's libraries", async () => {
    await seedLibrary(target, { name: 'Annexe', owner: library.owner });

    const members = await backend.fetchUserMembers(userId);

    expect(members.map((member) => member.libraryName).sort()).toEqual(['Annexe', 'North Hall']);
  });

  test('merges profile fields', async () => {
    await backend.saveUserProfile(userId, { theme: 'dark' });
    await backend.saveUserProfile(userId, { noticesReadAtMs: 5 });

    expect(await backend.fetchUserProfile(userId)).toEqual({ theme: 'dark', noticesReadAtMs: 5 });
  });

  test('replaces the dashboard cards', async () => {
    const cards = [{ key: 'fees', isVisible: false }];
    await backend.saveDashboardPrefs(userId, libraryId, {
      cards: [{ key: 'seats', isVisible: true }],
    });
    await backend.saveDashboardPrefs(userId, libraryId, { cards });

    expect(await backend.fetchDashboardPrefs(userId, libraryId)).toEqual({ cards });
  });

  test("lists a manager's deleted library until it is dismissed", async () => {
    const manager = await library.addManager([]);
    const managerBackend = (await createPhone(manager)).backend;
    const request = { libraryId, confirmedName: 'North Hall' };
    await runCallable(target, library.owner, 'deleteLibrary', request);
    expect(await managerBackend.fetchDeletedLibraries(manager.userId)).toEqual([
      { libraryId, libraryName: 'North Hall' },
    ]);

    await managerBackend.dismissDeletedLibrary(manager.userId, libraryId);

    expect(await managerBackend.fetchDeletedLibraries(manager.userId)).toEqual([]);
  });

  test('reports a change to the library', async () => {
    const events = recordEvents((listener) => backend.watchLibrary(libraryId, listener));
    await waitUntil(() => events.length === 1);

    await library.admitStudent();

    await waitUntil(() => events.length === 2);
    expect(events.map((event) => event.sequenceNumber)).toEqual([2, 3]);
  });

  test('reports a revocation to the manager', async () => {
    const manager = await library.addManager([]);
    const phone = await createPhone(manager);
    const events = recordEvents((listener) =>
      phone.backend.watchMember(libraryId, manager.userId, listener),
    );
    await waitUntil(() => events.length === 1);

    await library.revokeManager(manager);

    await waitUntil(() => events.length === 2);
    expect(events.map((event) => event.status)).toEqual(['active', 'revoked']);
  });

  test('reports a deleted library as a missing member', async () => {
    const events = recordEvents((listener) => backend.watchMember(libraryId, userId, listener));
    await waitUntil(() => events.length === 1);

    await runCallable(target, library.owner, 'deleteLibrary', {
      libraryId,
      confirmedName: 'North Hall',
    });

    await waitUntil(() => events.length === 2);
    expect(events[1]).toBeNull();
  });

  test("reports an error for a non-member's listener", async () => {
    const phone = await createPhone(await target.createAccount({}));

    const events = recordEvents((listener) => phone.backend.watchLibrary(libraryId, listener));

    await waitUntil(() => events.length === 1);
    expect(events).toEqual(['permission-denied']);
  });
});

test('offline, a query fails and does not resolve as empty', async () => {
  const { owner } = await seedLibrary(server);
  const { backend } = await connectPhone(owner);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('offline'));

  await expect(backend.fetchUserMembers(owner.userId)).rejects.toThrow('offline');
  fetchSpy.mockRestore();
});
