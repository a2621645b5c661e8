import { randomUUID } from 'node:crypto';

import { createEnvelope } from '../../dev/serverCalls';
import { CALLABLE_SCHEMAS } from '../../src/domain';
import { buildExpense } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { connectPhone, fetchLibraryDocuments, server } from './support/emulators';

const OVERSIZED_TEXT = 'x'.repeat(1_100_000);

let library;
let phone;
let validRequests;
let documents;

beforeAll(async () => {
  library = await seedLibrary(server);
  phone = await connectPhone(library.owner);
  const { libraryId, owner } = library;
  const { userId } = await library.addManager(['fees']);
  const email = 'new@example.com';
  validRequests = {
    createLibrary: { libraryId: randomUUID(), name: 'Annexe', address: '', seatCount: 5 },
    deleteLibrary: { libraryId, confirmedName: 'North Hall' },
    inviteManager: { libraryId, email, displayName: 'Asha', permissions: [] },
    cancelInvite: { libraryId, email },
    updateManager: { libraryId, userId, permissions: [] },
    revokeManager: { libraryId, userId },
    syncMutations: { libraryId, userId: owner.userId, mutations: [] },
    exchangeSeats: { libraryId, userId: owner.userId, mutations: [] },
  };
  documents = await fetchLibraryDocuments(libraryId);
});

afterEach(async () => {
  expect(await fetchLibraryDocuments(library.libraryId)).toEqual(documents);
  expect(await fetchLibraryDocuments(validRequests.createLibrary.libraryId)).toEqual({});
});

function buildEnvelope() {
  return createEnvelope(server, buildExpense({ date: library.today }));
}

test.each(Object.keys(CALLABLE_SCHEMAS))(
  '%s rejects a request of the wrong shape',
  async (name) => {
    for (const request of [null, 'text', [], { ...validRequests[name], [OVERSIZED_TEXT]: 1 }]) {
      const { rejection } = await phone.callUnchecked(name, request);

      expect(rejection.code).toBe('invalidInput');
      expect(JSON.stringify(rejection).length).toBeLessThanOrEqual(300);
    }
  },
);

test.each([
  ['createLibrary', 'seatCount', [0, 501, 1.5, '20', 1e21]],
  ['createLibrary', 'name', [' ', 'x'.repeat(81), OVERSIZED_TEXT, null]],
  ['createLibrary', 'address', ['x'.repeat(301)]],
  ['createLibrary', 'libraryId', ['', 'a/members/b', OVERSIZED_TEXT]],
  ['deleteLibrary', 'libraryId', ['', '..', 7]],
  ['deleteLibrary', 'confirmedName', ['', OVERSIZED_TEXT]],
  ['inviteManager', 'email', ['', 'name', `${OVERSIZED_TEXT}@example.com`]],
  ['inviteManager', 'permissions', ['fees', ['owner'], Array(9).fill('fees')]],
  ['inviteManager', 'displayName', [' ', undefined, OVERSIZED_TEXT]],
  ['cancelInvite', 'email', ['name', OVERSIZED_TEXT]],
  ['updateManager', 'permissions', [null, ['owner'], Array(10_000).fill('fees')]],
  ['updateManager', 'userId', ['', 'a/b', '__reserved__']],
  ['revokeManager', 'userId', ['..', 'x'.repeat(129), '__reserved__']],
])('%s names %s when it is out of range', async (name, field, values) => {
  for (const value of values) {
    const request = { ...validRequests[name], [field]: value };

    expect((await phone.callUnchecked(name, request)).rejection).toMatchObject({
      code: 'invalidInput',
      path: expect.stringContaining(field),
    });
  }
});

describe.each(['syncMutations', 'exchangeSeats'])('%s', (name) => {
  test.each([
    ['no libraryId', () => ({ libraryId: null })],
    ['a path for libraryId', () => ({ libraryId: 'a/members/b' })],
    ['text for mutations', () => ({ mutations: OVERSIZED_TEXT })],
    ['51 mutations', () => ({ mutations: Array.from({ length: 51 }, buildEnvelope) })],
    ['a mutation without an id', () => ({ mutations: [{ type: 'exchangeSeats' }] })],
  ])('stops with invalidRequest for %s', async (_, buildFields) => {
    const response = await phone.callUnchecked(name, { ...validRequests[name], ...buildFields() });

    expect(response).toEqual({ results: [], stopReason: 'invalidRequest' });
  });
});

test('exchangeSeats takes no other mutation type', async () => {
  const request = { ...validRequests.exchangeSeats, mutations: [buildEnvelope()] };

  expect(await phone.callUnchecked('exchangeSeats', request)).toEqual({
    results: [],
    stopReason: 'invalidRequest',
  });
});
