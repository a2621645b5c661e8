import { randomUUID } from 'node:crypto';

import { createEnvelope } from '../../dev/serverCalls';
import { COLLECTION_NAMES, getHomeFigures } from '../../src/domain';
import { createSyncClient } from '../../src/sync';
import { createTestDevice } from '../support/createTestDevice';
import { getOutcome, sendEnvelopes } from '../support/functionCalls';
import { buildPayment } from '../support/mutationBuilders';
import { SeededLibrary } from '../support/seedLibrary';
import storedDocuments from './fixtures/documents-v1.json';
import { connectPhone, server } from './support/emulators';
import { waitUntil } from './support/waitUntil';

// The fixture is a library as release 1.0 stores it, and every later release must open it.
// Never regenerate it: when a document gains a field, add a second fixture.

const FIXTURE_DATE = '2025-03-10';

let library;

beforeEach(async () => {
  const owner = await server.createAccount({});
  library = new SeededLibrary(server, owner, randomUUID());
  const json = JSON.stringify(storedDocuments)
    .replaceAll('LIBRARY_ID', library.libraryId)
    .replaceAll('OWNER_ID', owner.userId)
    .replaceAll('MANAGER_ID', randomUUID());
  await server.writeDocuments(Object.entries(JSON.parse(json)));
});

async function downloadView() {
  const { backend } = await connectPhone(library.owner);
  const device = createTestDevice({ getNowMs: Date.now });
  const client = createSyncClient({ ...device, backend, userId: library.owner.userId });
  try {
    client.openLibrary(library.libraryId);
    await waitUntil(() => client.store.getState().openLibrary?.status === 'ready');
    return client.store.getState().openLibrary.view;
  } finally {
    await client.stopSync();
  }
}

test('a phone downloads every record', async () => {
  const view = await downloadView();

  const recordCounts = COLLECTION_NAMES.map((name) => [name, view.listRecords(name).length]);
  expect(Object.fromEntries(recordCounts.filter(([, count]) => count > 0))).toEqual({
    shifts: 1,
    seats: 6,
    plans: 1,
    templates: 1,
    students: 3,
    memberships: 6,
    invoices: 5,
    payments: 3,
    expenses: 1,
  });
});

test("a phone shows the month's figures", async () => {
  const { month } = getHomeFigures(await downloadView(), FIXTURE_DATE);

  expect(month).toMatchObject({
    collections: { totalPaise: 400_00 },
    expenses: { totalPaise: 1_000_00 },
    netProfitPaise: -600_00,
  });
});

test('the server continues the receipt numbers', async () => {
  await library.loadSeats();
  library.planId = (await library.listRecords('plans'))[0].id;

  const { invoiceId } = await library.admitStudent({ seatLabel: 'S3' });

  expect((await library.listRecords('invoices')).find(({ id }) => id === invoiceId).receiptNo).toBe(
    107,
  );
});

test('the server recognises a payment that it has already recorded', async () => {
  const { mutationId } = Object.values(storedDocuments).find(
    ({ type }) => type === 'collectPayment',
  );
  const [{ studentId, invoiceId }] = await library.listRecords('payments');
  const payment = buildPayment({ studentId, invoiceId, amountPaise: 300_00, paidOn: FIXTURE_DATE });

  const { results } = await sendEnvelopes(library, [
    { ...createEnvelope(server, payment), mutationId },
  ]);

  expect(results.map(getOutcome)).toEqual(['accepted']);
  expect(await library.listRecords('payments')).toHaveLength(3);
});

test('the rules accept a change to a stored profile', async () => {
  const { backend } = await connectPhone(library.owner);

  await backend.saveUserProfile(library.owner.userId, { theme: 'light' });

  expect(await backend.fetchUserProfile(library.owner.userId)).toMatchObject({
    signUpIntent: 'owner',
    theme: 'light',
  });
});
