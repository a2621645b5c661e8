import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { TEST_DATE } from '../../../test/support/mutationBuilders';
import { SeededLibrary } from '../../../test/support/seedLibrary';
import { SyncPhone } from '../../../test/support/SyncPhone';
import { getHomeFigures, getRenewalQuote, getSeatMap, isUnreleased, toDate } from '../../domain';
import { getManifestKey } from './cacheFormat';
import fixture from './fixtures/phoneVersion1.json';

// Release 1.0 wrote the fixture: its server's documents, and the storage of an offline phone. Asha
// has paid ₹300 of ₹800, and two more payments of ₹200 and ₹100 are queued. One student has left.

const MANIFEST_KEY = getManifestKey(fixture.owner.userId, fixture.libraryId);

async function createUpdatedPhone(): Promise<SyncPhone> {
  const server = createFakeServer({ clock: createFakeClock(toDate(TEST_DATE).getTime()) });
  server.database.writeDocuments(Object.entries(fixture.documents));
  const owner = server.createAccount(fixture.owner);
  const phone = new SyncPhone(new SeededLibrary(server, owner, fixture.libraryId));
  await phone.storage.setItems(Object.entries(fixture.storedValues));
  await phone.setOnline(false);
  return phone;
}

function summarizePhone({ view }: SyncPhone) {
  return {
    duePaise: getHomeFigures(view, TEST_DATE).roster.totalDuePaise,
    studentCount: view.listRecords('students').length,
    paymentCount: view.listRecords('payments').length,
    expenseCount: view.listRecords('expenses').length,
  };
}

const EXPECTED_SUMMARY = { duePaise: 200_00, studentCount: 2, paymentCount: 4, expenseCount: 1 };

test('a version 1 cache opens offline, with its queued payments', async () => {
  const phone = await createUpdatedPhone();

  await phone.restartApp();

  expect(summarizePhone(phone)).toEqual(EXPECTED_SUMMARY);
  expect(phone.reportError).not.toHaveBeenCalled();
});

test('its library gets the defaults of later releases', async () => {
  const phone = await createUpdatedPhone();

  await phone.restartApp();

  expect(phone.view.library.studentLanguage).toBe('en');
});

test('its student keeps the seat, and renews at the same price', async () => {
  const phone = await createUpdatedPhone();

  await phone.restartApp();

  const [{ studentId }] = phone.view.listRecords('memberships').filter(isUnreleased);
  expect(getSeatMap(phone.view, TEST_DATE).shiftCounts).toMatchObject([
    { takenCount: 1, unreservedCount: 0 },
  ]);
  expect(getRenewalQuote(phone.view, TEST_DATE, studentId)).toMatchObject({
    startDate: '2027-02-09',
    totalPaise: 800_00,
  });
});

test('it is replaced offline by a cache in the present format, which opens the same', async () => {
  const phone = await createUpdatedPhone();
  await phone.restartApp();

  await phone.restartApp();

  expect(JSON.parse(phone.storage.values.get(MANIFEST_KEY)).formatVersion).toBe(2);
  expect(phone.listKeys('cache/').filter((key) => key in fixture.storedValues)).toEqual([
    MANIFEST_KEY,
  ]);
  expect(summarizePhone(phone)).toEqual(EXPECTED_SUMMARY);
});

test('it still opens after a kill before the new manifest was written', async () => {
  const phone = await createUpdatedPhone();
  const { setItem } = phone.storage;
  const nextPhone = new SyncPhone(phone.library);
  jest.spyOn(phone.storage, 'setItem').mockImplementation(async (key, value) => {
    if (key === MANIFEST_KEY) await nextPhone.storage.setItems([...phone.storage.values]);
    await setItem(key, value);
  });
  await phone.restartApp();
  await nextPhone.setOnline(false);

  await nextPhone.restartApp();

  expect(summarizePhone(nextPhone)).toEqual(EXPECTED_SUMMARY);
});

test('the queued payments sync once, and no record is downloaded again', async () => {
  const phone = await createUpdatedPhone();
  await phone.restartApp();
  const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage');

  await phone.setOnline(true);

  expect(await phone.library.listRecords('payments')).toHaveLength(4);
  expect(phone.queue).toMatchObject({ pendingEntries: [], rejectedEntries: [] });
  expect(summarizePhone(phone)).toEqual(EXPECTED_SUMMARY);
  expect(pageSpy.mock.calls.filter(([, , { after }]) => after.sequenceNumber === 0)).toEqual([]);
});
