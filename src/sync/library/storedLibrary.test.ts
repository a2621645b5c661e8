import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  SyncPhone,
} from '../../../test/support/SyncPhone';

let library;

beforeEach(async () => {
  library = await seedSyncLibrary();
});

async function runToEnd<Result>(promise: Promise<Result>): Promise<Result> {
  await advanceTime();
  return promise;
}

function updateLibrary({ client }, canDownload: boolean) {
  return runToEnd(client.updateStoredLibrary(library.libraryId, { canDownload }));
}

async function countStoredExpenses({ client }) {
  const stored = await runToEnd(client.readStoredLibrary(library.libraryId));
  return stored && stored.view.listRecords('expenses').length;
}

test('a stored library is read offline, with its unsent entries', async () => {
  const phone = await startOfflinePhone(library);
  await phone.client.enqueueMutation(buildExpense());
  phone.client.closeLibrary();

  expect(await countStoredExpenses(phone)).toBe(1);
});

test("an update fetches other phones' changes", async () => {
  const phone = await startPhone(library);
  phone.client.closeLibrary();
  await library.runMutations([buildExpense()]);

  await updateLibrary(phone, false);

  expect(await countStoredExpenses(phone)).toBe(1);
});

test.each([
  [false, null],
  [true, 0],
])('a library without a cache, with canDownload %s', async (canDownload, expectedCount) => {
  const phone = new SyncPhone(library);
  phone.createClient();
  await advanceTime();

  await updateLibrary(phone, canDownload);

  expect(await countStoredExpenses(phone)).toBe(expectedCount);
});

test('an update reports that the phone is offline', async () => {
  const phone = await startOfflinePhone(library);
  phone.client.closeLibrary();

  expect(await updateLibrary(phone, true)).toBe(false);
});

test('a library that opens during an update still stores its changes', async () => {
  const phone = await startPhone(library);
  phone.client.closeLibrary();
  const update = phone.client.updateStoredLibrary(library.libraryId, { canDownload: true });
  await Promise.resolve();
  phone.client.openLibrary(library.libraryId);
  await runToEnd(update);
  await library.runMutations([buildExpense()]);
  await advanceTime(5000);

  await phone.setOnline(false);
  await phone.restartApp();

  expect(phone.view.listRecords('expenses')).toHaveLength(1);
});
