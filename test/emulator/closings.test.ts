import { randomUUID } from 'node:crypto';

import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { fetchLibraryView } from '../../dev/libraryView';
import { sendMutation } from '../support/functionCalls';
import { buildPayment, buildVoid } from '../support/mutationBuilders';
import { buildClosing, prepareClosing } from '../support/mutations/cashMutations';
import { seedLibrary } from '../support/seedLibrary';
import { server } from './support/emulators';
import { getFirestoreAs, isAllowed } from './support/rulesEnvironment';

let library;
let accounts;
let paymentId: string;
let closingId: string;

beforeAll(async () => {
  library = await seedLibrary(server);
  accounts = {
    owner: library.owner,
    author: await library.addManager(['students', 'fees']),
    colleague: await library.addManager(['students', 'fees', 'expenses']),
    accountant: await library.addManager(['finance_view']),
    revoked: await library.addManager(['fees']),
  };
  const user = accounts.author;
  ({ paymentId } = await library.admitStudent({ paidPaise: 800_00 }, { user }));
  const view = await fetchLibraryView(server, library.libraryId);
  const closing = prepareClosing({ view, today: library.today }, user.userId);
  closingId = closing.input.id;
  await library.runMutations([closing], { user });
  await library.runMutations([buildClosing({ startDate: library.today })], {
    user: accounts.revoked,
  });
  await library.revokeManager(accounts.revoked);
});

function getClosings(role: string) {
  return collection(getFirestoreAs(accounts[role]), `libraries/${library.libraryId}/closings`);
}

function fetchClosingsOf(role: string, authorRole: string) {
  const authorFilter = where('closedBy', '==', accounts[authorRole].userId);
  return getDocsFromServer(query(getClosings(role), authorFilter, where('sequenceNumber', '>', 0)));
}

test.each([
  ['author', true],
  ['owner', true],
  ['accountant', true],
  ['colleague', false],
])('a closing is readable by its %s: %s', async (role, isExpected) => {
  expect(await isAllowed(getDocFromServer(doc(getClosings(role), closingId)))).toBe(isExpected);
});

test('an author lists their own closings', async () => {
  expect((await fetchClosingsOf('author', 'author')).docs.map(({ id }) => id)).toEqual([closingId]);
});

test("a manager cannot list a colleague's closings", async () => {
  expect(await isAllowed(fetchClosingsOf('colleague', 'author'))).toBe(false);
});

test('a revoked manager cannot list their own closings', async () => {
  expect(await isAllowed(fetchClosingsOf('revoked', 'revoked'))).toBe(false);
});

describe("a manager's rejected payment", () => {
  function fetchRejectedPaymentsOf(role: string, authorRole: string) {
    const path = `libraries/${library.libraryId}/rejectedPayments`;
    const filters = [
      where('recordedBy', '==', accounts[authorRole].userId),
      where('sequenceNumber', '>', 0),
    ];
    return getDocsFromServer(query(collection(getFirestoreAs(accounts[role]), path), ...filters));
  }

  test('is listed by its collector', async () => {
    const ids = { studentId: randomUUID(), invoiceId: randomUUID() };
    const payment = buildPayment({ ...ids, amountPaise: 500_00, paidOn: library.today });
    await sendMutation(library, payment, accounts.author);

    expect((await fetchRejectedPaymentsOf('author', 'author')).size).toBe(1);
  });

  test.each([
    ['colleague', 'author'],
    ['accountant', 'author'],
    ['revoked', 'revoked'],
  ])('is not listed by the %s for the %s', async (role, authorRole) => {
    expect(await isAllowed(fetchRejectedPaymentsOf(role, authorRole))).toBe(false);
  });
});

test.each(['author', 'owner'])('its %s cannot write a closing', async (role) => {
  const fields = { closedBy: accounts[role].userId, countedPaise: 0 };

  expect(await isAllowed(setDoc(doc(getClosings(role), closingId), fields))).toBe(false);
});

test('a manager cannot void a payment that a closing covers', async () => {
  await expect(
    library.runMutations([buildVoid(paymentId)], { user: accounts.colleague }),
  ).rejects.toThrow('entryClosed');
});
