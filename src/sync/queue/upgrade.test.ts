import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { sendEnvelopes } from '../../../test/support/functionCalls';
import { buildExpense, TEST_DATE } from '../../../test/support/mutationBuilders';
import { SeededLibrary } from '../../../test/support/seedLibrary';
import { SyncPhone } from '../../../test/support/SyncPhone';
import { PROTOCOL_VERSION, sumPayments, toDate } from '../../domain';
import fixture from '../cache/fixtures/phoneVersion1.json';

// Release 1.0 wrote the fixture. Its server holds ₹1,100 of payments, and its phone ₹300 more.

const QUEUED_ENTRIES = Object.entries(fixture.storedValues)
  .filter(([key]) => key.startsWith('queue/'))
  .flatMap(([, value]) => JSON.parse(value).items.map(({ entry }) => entry));

let library: SeededLibrary;

beforeEach(() => {
  const server = createFakeServer({ clock: createFakeClock(toDate(TEST_DATE).getTime()) });
  server.database.writeDocuments(Object.entries(fixture.documents));
  library = new SeededLibrary(server, server.createAccount(fixture.owner), fixture.libraryId);
});

async function startUpdatedPhoneOffline(): Promise<SyncPhone> {
  const phone = new SyncPhone(library);
  await phone.storage.setItems(Object.entries(fixture.storedValues));
  await phone.setOnline(false);
  await phone.restartApp();
  return phone;
}

async function sumServerPayments(): Promise<number> {
  return sumPayments(await library.listRecords('payments')).totalPaise;
}

test('the server gives release 1.0 no result, so that it keeps its queue', async () => {
  expect(await sendEnvelopes(library, QUEUED_ENTRIES)).toEqual({
    results: [],
    stopReason: 'unsupportedProtocol',
  });
});

test('an updated phone opens offline, and later syncs its payments and a new save', async () => {
  const phone = await startUpdatedPhoneOffline();
  expect(sumPayments(phone.view.listRecords('payments')).totalPaise).toBe(1_400_00);
  await phone.client.enqueueMutation(buildExpense());

  await phone.setOnline(true);

  expect(phone.queue).toMatchObject({ pendingEntries: [], rejectedEntries: [] });
  expect(await sumServerPayments()).toBe(1_400_00);
  expect(await library.listRecords('expenses')).toHaveLength(2);
});

test('a payment whose response was lost before the update is saved once', async () => {
  await sendEnvelopes(library, [{ ...QUEUED_ENTRIES[0], protocolVersion: PROTOCOL_VERSION }]);
  const phone = await startUpdatedPhoneOffline();

  await phone.setOnline(true);

  expect(phone.queue).toMatchObject({ pendingEntries: [], rejectedEntries: [] });
  expect(await sumServerPayments()).toBe(1_400_00);
});
