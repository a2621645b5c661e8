import {
  collection,
  collectionGroup,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { createFakeServer } from '../../dev/fakes/fakeServer';
import { canReadPath } from '../../dev/fakes/fakeServer/accessRules';
import { server } from './support/emulators';
import { getFirestoreAs, isAllowed } from './support/rulesEnvironment';
import { MANAGER_ROLES, OUTSIDER_ROLES, seedRoles } from './support/roles';

const CATALOGUE = ['shifts', 'seats', 'rooms', 'plans', 'templates'];
const ROSTER = ['students', 'memberships', 'lockers', 'attendance'];
const LEDGER = ['invoices', 'payments'];
const SPENDING = ['expenses', 'deletedExpenses', 'monthlyBills'];
const ALL_COLLECTIONS = [
  ...CATALOGUE,
  ...ROSTER,
  ...LEDGER,
  ...SPENDING,
  'closings',
  'members',
  'invites',
  'mutations',
  'rejectedPayments',
  'enquiries',
  'reviewItems',
];

const READABLE_COLLECTIONS = Object.entries({
  nonMember: [],
  unverifiedInvitee: [],
  revoked: [],
  otherOwner: [],
  noPermission: CATALOGUE,
  plans: CATALOGUE,
  templates: CATALOGUE,
  students: [...CATALOGUE, ...ROSTER, 'enquiries'],
  seats: [...CATALOGUE, ...ROSTER],
  reports: [...CATALOGUE, ...ROSTER],
  fees: [...CATALOGUE, ...ROSTER, ...LEDGER],
  expenses: [...CATALOGUE, ...SPENDING],
  finance_view: [...CATALOGUE, ...ROSTER, ...LEDGER, ...SPENDING, 'closings'],
  owner: ALL_COLLECTIONS,
});

let accounts;
let libraryPath;

beforeAll(async () => {
  const seeded = await seedRoles(server);
  accounts = seeded.accounts;
  libraryPath = `libraries/${seeded.library.libraryId}`;
});

function canGet(role, path) {
  return isAllowed(getDocFromServer(doc(getFirestoreAs(accounts[role]), path)));
}

function canList(role, path) {
  return isAllowed(getDocsFromServer(collection(getFirestoreAs(accounts[role]), path)));
}

function canQueryGroup(role, collectionId, ...filters) {
  const group = collectionGroup(getFirestoreAs(accounts[role]), collectionId);
  return isAllowed(getDocsFromServer(query(group, ...filters)));
}

async function filterCollections(isReadable) {
  const results = await Promise.all(ALL_COLLECTIONS.map(isReadable));
  return ALL_COLLECTIONS.filter((_, index) => results[index]);
}

describe.each([['signedOut', []], ...READABLE_COLLECTIONS])('%s', (role, expectedNames) => {
  test('lists exactly the collections of the access table', async () => {
    const names = await filterCollections((name) => canList(role, `${libraryPath}/${name}`));

    expect(names).toEqual(expectedNames);
  });

  test('gets documents of exactly those collections', async () => {
    const names = await filterCollections((name) => canGet(role, `${libraryPath}/${name}/any-id`));

    expect(names).toEqual(expectedNames);
  });
});

test.each(READABLE_COLLECTIONS)(
  'the fake server gives %s the same access',
  async (role, expectedNames) => {
    const fakeServer = createFakeServer();
    const { library, accounts: fakeAccounts } = await seedRoles(fakeServer);

    const names = await filterCollections((name) =>
      canReadPath(
        fakeServer.database,
        fakeAccounts[role].userId,
        `libraries/${library.libraryId}/${name}`,
      ),
    );

    expect(names).toEqual(expectedNames);
  },
);

describe('the library document', () => {
  test.each(['owner', ...MANAGER_ROLES])('is readable by %s', async (role) => {
    expect(await canGet(role, libraryPath)).toBe(true);
  });

  test.each(['signedOut', ...OUTSIDER_ROLES])('is hidden from %s', async (role) => {
    expect(await canGet(role, libraryPath)).toBe(false);
  });
});

describe('member documents', () => {
  test.each(['fees', 'revoked', 'nonMember'])(
    'let %s read their own, present or not',
    async (role) => {
      expect(await canGet(role, `${libraryPath}/members/${accounts[role].userId}`)).toBe(true);
    },
  );

  test("hide a colleague's from a manager", async () => {
    expect(await canGet('fees', `${libraryPath}/members/${accounts.seats.userId}`)).toBe(false);
  });

  test('let a user list their own across libraries', async () => {
    const filter = where('userId', '==', accounts.revoked.userId);

    expect(await canQueryGroup('revoked', 'members', filter)).toBe(true);
  });

  test.each(['signedOut', 'fees', 'owner'])("hide another user's list from %s", async (role) => {
    const filter = where('userId', '==', accounts.seats.userId);

    expect(await canQueryGroup(role, 'members', filter)).toBe(false);
  });
});

test.each(ALL_COLLECTIONS)('an owner cannot list %s across libraries', async (collectionId) => {
  expect(await canQueryGroup('owner', collectionId)).toBe(false);
});

test('an invitee cannot look up invites by address', async () => {
  const filter = where('email', '==', accounts.unverifiedInvitee.email);

  expect(await canQueryGroup('unverifiedInvitee', 'invites', filter)).toBe(false);
});

test.each(['libraries', 'users', 'entitlements', 'libraryDeletions'])(
  'an owner cannot list %s',
  async (path) => {
    expect(await canList('owner', path)).toBe(false);
  },
);

describe.each(['users/USER', 'users/USER/dashboardPrefs/any-id', 'entitlements/USER'])(
  '%s',
  (pattern) => {
    test.each([
      ['fees', true],
      ['owner', false],
      ['signedOut', false],
    ])('of the fees manager: readable by %s is %s', async (role, isExpected) => {
      expect(await canGet(role, pattern.replace('USER', accounts.fees.userId))).toBe(isExpected);
    });
  },
);

test('only a user lists their deleted libraries', async () => {
  const path = `users/${accounts.fees.userId}/deletedLibraries`;

  expect([await canList('fees', path), await canList('owner', path)]).toEqual([true, false]);
});

test.each(['notices', 'subscriptionPlans'])('%s need a signed-in user', async (path) => {
  expect([await canList('nonMember', path), await canList('signedOut', path)]).toEqual([
    true,
    false,
  ]);
});
