import { createEnvelope } from '../../dev/serverCalls';
import { HANDLERS } from '../../functions/src/handlers';
import { LIMITS, MUTATIONS } from '../../src/domain';
import { getOutcome } from '../support/functionCalls';
import { buildPlan } from '../support/mutationBuilders';
import { MEMBER_TYPES, TYPES_BY_PERMISSION } from '../support/permittedTypes';
import { connectPhone, fetchLibraryDocuments, server } from './support/emulators';
import { MANAGER_ROLES, OUTSIDER_ROLES, seedRoles } from './support/roles';

const ALL_TYPES = Object.keys(MUTATIONS);

const PERMITTED_TYPES = { noPermission: [], ...TYPES_BY_PERMISSION, owner: ALL_TYPES };

let library;
let accounts;
const phones = {};

beforeAll(async () => {
  ({ library, accounts } = await seedRoles(server));
  for (const role of ['signedOut', ...Object.keys(accounts)]) {
    phones[role] = await connectPhone(accounts[role]);
  }
});

/** The permission is checked before the input, so a permitted type fails as `invalidInput`. */
async function sendWithoutInput(role, functionName, types) {
  const { results } = await phones[role].callUnchecked(functionName, {
    libraryId: library.libraryId,
    userId: accounts[role].userId,
    mutations: types
      .slice(0, LIMITS.mutationsPerRequest)
      .map((type) => createEnvelope(server, { type, input: null })),
  });
  const outcomes = results.map(getOutcome);
  const remainingTypes = types.slice(LIMITS.mutationsPerRequest);
  if (remainingTypes.length === 0) return outcomes;
  return [...outcomes, ...(await sendWithoutInput(role, functionName, remainingTypes))];
}

async function callOwnerFunctions(role) {
  const { libraryId } = library;
  const { userId } = accounts.noPermission;
  const requests = {
    inviteManager: {
      libraryId,
      email: 'new@example.com',
      displayName: 'Asha',
      permissions: ['fees'],
    },
    cancelInvite: { libraryId, email: accounts.unverifiedInvitee.email },
    updateManager: { libraryId, userId, permissions: ['fees'] },
    revokeManager: { libraryId, userId },
    deleteLibrary: { libraryId, confirmedName: 'North Hall' },
  };
  const outcomes = [];
  for (const [name, request] of Object.entries(requests)) {
    outcomes.push(getOutcome(await phones[role].backend.callFunction(name, request)));
  }
  return outcomes;
}

test.each(Object.keys(HANDLERS))('%s refuses a signed-out caller', async (name) => {
  await expect(phones.signedOut.callUnchecked(name, {})).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test("syncMutations fails for another user's queue, so that the queue is kept", async () => {
  const request = {
    libraryId: library.libraryId,
    userId: accounts.plans.userId,
    mutations: [createEnvelope(server, buildPlan())],
  };

  await expect(phones.owner.backend.sendMutations(request)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

describe.each(Object.entries(PERMITTED_TYPES))('%s', (role, permittedTypes) => {
  function getExpectedOutcome(type) {
    return [...permittedTypes, ...MEMBER_TYPES].includes(type)
      ? 'invalidInput'
      : 'permissionDenied';
  }

  test('passes the permission check for exactly the listed mutation types', async () => {
    const outcomes = await sendWithoutInput(role, 'syncMutations', ALL_TYPES);

    expect(ALL_TYPES.map((type, index) => [type, outcomes[index]])).toEqual(
      ALL_TYPES.map((type) => [type, getExpectedOutcome(type)]),
    );
  });

  test('meets the same check in exchangeSeats', async () => {
    expect(await sendWithoutInput(role, 'exchangeSeats', ['exchangeSeats'])).toEqual([
      getExpectedOutcome('exchangeSeats'),
    ]);
  });
});

test.each(OUTSIDER_ROLES)('%s is refused everything, and nothing is stored', async (role) => {
  const documents = await fetchLibraryDocuments(library.libraryId);

  const outcomes = [
    ...(await sendWithoutInput(role, 'syncMutations', ALL_TYPES)),
    ...(await sendWithoutInput(role, 'exchangeSeats', ['exchangeSeats'])),
    ...(await callOwnerFunctions(role)),
  ];

  expect(outcomes).toEqual(Array(ALL_TYPES.length + 6).fill('notMember'));
  expect(await fetchLibraryDocuments(library.libraryId)).toEqual(documents);
});

test.each(MANAGER_ROLES)("%s is refused the owner's functions", async (role) => {
  expect(await callOwnerFunctions(role)).toEqual(Array(5).fill('permissionDenied'));
});

test.each([...OUTSIDER_ROLES, ...MANAGER_ROLES])(
  "%s cannot take over the library's id",
  async (role) => {
    const request = { libraryId: library.libraryId, name: 'Mine', address: '', seatCount: 1 };

    const response = await phones[role].backend.callFunction('createLibrary', request);

    expect(getOutcome(response)).toBe('alreadyExists');
  },
);

test.each([
  ['unverifiedInvitee', 'emailNotVerified'],
  ['nonMember', 'inviteNotFound'],
  ['revoked', 'inviteNotFound'],
])('acceptInvite refuses %s as %s', async (role, expectedOutcome) => {
  const request = { libraryId: library.libraryId };

  expect(getOutcome(await phones[role].backend.callFunction('acceptInvite', request))).toBe(
    expectedOutcome,
  );
});
