import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { COLLECTION_NAMES, DASHBOARD_CARD_KEYS } from '../../src/domain';
import { server } from './support/emulators';
import { MANAGER_ROLES, OUTSIDER_ROLES, seedRoles } from './support/roles';
import { getFirestoreAs, isAllowed } from './support/rulesEnvironment';

let accounts;
let libraryPath;
let invoicePath;

beforeAll(async () => {
  const seeded = await seedRoles(server);
  accounts = seeded.accounts;
  libraryPath = `libraries/${seeded.library.libraryId}`;
  invoicePath = `${libraryPath}/invoices/${(await seeded.library.admitStudent()).invoiceId}`;
});

function canWrite(role, path, fields) {
  return isAllowed(setDoc(doc(getFirestoreAs(accounts[role]), path), fields, { merge: true }));
}

test.each(['signedOut', ...OUTSIDER_ROLES, ...MANAGER_ROLES, 'owner'])(
  '%s can write no role, permission, entitlement, receipt number or record',
  async (role) => {
    const userId = accounts[role]?.userId ?? 'any-id';
    const writes = [
      [`${libraryPath}/members/${userId}`, { userId, role: 'owner', status: 'active' }],
      [`${libraryPath}/members/${accounts.seats.userId}`, { permissions: ['fees'] }],
      [`users/${userId}/members/any-id`, { userId, role: 'owner' }],
      [`users/${userId}/locks/ownedLibraries`, { revision: 0 }],
      [`dailyUsage/${userId}`, { counts: {} }],
      [`accountDeletions/${userId}`, { deletedAtMs: 0 }],
      [`entitlements/${userId}`, { planId: 'yearly' }],
      [invoicePath, { receiptNo: 7 }],
      [libraryPath, { nextReceiptNo: 7 }],
      ['libraries/any-id', { ownerId: userId }],
      ...['notices', 'subscriptionPlans', 'libraryDeletions'].map((name) => [`${name}/any-id`, {}]),
      ...[...COLLECTION_NAMES, 'invites', 'locks', 'mutations'].map((name) => [
        `${libraryPath}/${name}/any-id`,
        {},
      ]),
    ];

    const allowedPaths = [];
    for (const [path, fields] of writes) {
      if (await canWrite(role, path, fields)) allowedPaths.push(path);
    }

    expect(allowedPaths).toEqual([]);
  },
);

test('an owner cannot delete a library, a member or an invoice directly', async () => {
  const firestore = getFirestoreAs(accounts.owner);

  for (const path of [libraryPath, `${libraryPath}/members/${accounts.fees.userId}`, invoicePath]) {
    expect(await isAllowed(deleteDoc(doc(firestore, path)))).toBe(false);
  }
});

describe('a user profile', () => {
  test.each([
    [{ theme: 'dark' }, true],
    [{ signUpIntent: 'manager', theme: 'system', noticesReadAtMs: 1_799_000_000_000 }, true],
    [{ displayName: 'मीरा' }, true],
    [{ displayName: 'x'.repeat(81) }, false],
    [{ language: 'hi' }, true],
    [{ language: 'system' }, true],
    [{ language: 'fr' }, false],
    [{ role: 'owner' }, false],
    [{ entitlement: { planId: 'yearly' } }, false],
    [{ theme: 'sepia' }, false],
    [{ signUpIntent: 'admin' }, false],
    [{ noticesReadAtMs: 'yesterday' }, false],
  ])('with %j: allowed is %s', async (fields, isExpected) => {
    expect(await canWrite('fees', `users/${accounts.fees.userId}`, fields)).toBe(isExpected);
  });

  test.each(['owner', 'signedOut'])('of another user cannot be written by %s', async (role) => {
    expect(await canWrite(role, `users/${accounts.fees.userId}`, { theme: 'dark' })).toBe(false);
  });

  test('of a manager cannot be given a language by their owner', async () => {
    expect(await canWrite('owner', `users/${accounts.fees.userId}`, { language: 'hi' })).toBe(
      false,
    );
  });
});

describe('dashboard preferences', () => {
  const allCards = DASHBOARD_CARD_KEYS.map((key) => ({ key, isVisible: true }));

  function getPrefsPath() {
    return `users/${accounts.fees.userId}/dashboardPrefs/any-id`;
  }

  test.each([
    ['every card of the app', { cards: allCards }, true],
    ['no card', { cards: [] }, true],
    ['one card too many', { cards: [...allCards, allCards[0]] }, false],
    [
      'an unknown last card',
      { cards: [...allCards.slice(1), { key: 'x', isVisible: true }] },
      false,
    ],
    ['text for isVisible', { cards: [{ key: 'fees', isVisible: 'yes' }] }, false],
    ['an extra card field', { cards: [{ key: 'fees', isVisible: true, note: '' }] }, false],
    ['text for cards', { cards: 'fees' }, false],
    ['an extra field', { cards: [], role: 'owner' }, false],
  ])('with %s', async (_, fields, isExpected) => {
    expect(await canWrite('fees', getPrefsPath(), fields)).toBe(isExpected);
  });

  test.each(['owner', 'signedOut'])('of another user cannot be written by %s', async (role) => {
    expect(await canWrite(role, getPrefsPath(), { cards: [] })).toBe(false);
  });
});

describe('the record of a deleted library', () => {
  function getRecordPath() {
    return `users/${accounts.fees.userId}/deletedLibraries/any-id`;
  }

  test('cannot be created by its user', async () => {
    expect(await canWrite('fees', getRecordPath(), { libraryName: 'North Hall' })).toBe(false);
  });

  test.each([
    ['fees', true],
    ['owner', false],
  ])('of the fees manager: deletable by %s is %s', async (role, isExpected) => {
    const request = deleteDoc(doc(getFirestoreAs(accounts[role]), getRecordPath()));

    expect(await isAllowed(request)).toBe(isExpected);
  });
});
