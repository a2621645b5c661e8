import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { buildExpense, buildPayment, buildVoid } from '../../../test/support/mutationBuilders';
import { seedLibrary } from '../../../test/support/seedLibrary';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  SyncPhone,
} from '../../../test/support/SyncPhone';
import { getManifestKey } from './cacheFormat';

async function seedLibraryWithHistory(studentCount: number) {
  const library = await seedSyncLibrary();
  await addLeftStudents(library, studentCount);
  return library;
}

function readManifest({ storage, user, library }: SyncPhone) {
  return JSON.parse(storage.values.get(getManifestKey(user.userId, library.libraryId)));
}

test('a change rewrites only the chunks of its records, and leaves no unused chunk', async () => {
  const library = await seedLibraryWithHistory(2500);
  const phone = await startPhone(library);
  const previousKeys = phone.listKeys('cache/');
  const [payment] = phone.view.listRecords('payments');

  await library.runMutations([buildVoid(payment.id)]);
  await advanceTime();

  // The ledger's chunk and the partly filled one, and a chunk of the ledgers that stay open.
  const newKeys = phone.listKeys('cache/').filter((key) => !previousKeys.includes(key));
  expect(previousKeys.length).toBeGreaterThan(15);
  expect(newKeys.length).toBeLessThanOrEqual(3);
  expect(phone.listKeys('cache/')).toHaveLength(readManifest(phone).chunks.length + 1);
});

test('many small changes do not fragment the cache', async () => {
  const library = await seedSyncLibrary();
  const phone = await startPhone(library);
  await library.runMutations([buildExpense()]);
  await advanceTime();
  const chunkCount = readManifest(phone).chunks.length;

  for (let index = 0; index < 10; index += 1) {
    await library.runMutations([buildExpense()]);
    await advanceTime();
  }

  expect(readManifest(phone).chunks).toHaveLength(chunkCount);
});

test('a cache of many chunks holds the same records as the server after edits', async () => {
  const library = await seedLibraryWithHistory(1500);
  const phone = await startPhone(library);
  const [payment, otherPayment] = phone.view.listRecords('payments');
  await library.runMutations([buildVoid(payment.id), buildVoid(otherPayment.id)]);
  await advanceTime();
  await library.runMutations([buildPayment({ ...payment, id: undefined })]);
  await advanceTime();

  await phone.setOnline(false);
  await phone.restartApp();

  for (const name of ['students', 'memberships', 'invoices', 'payments']) {
    const records = await library.listRecords(name);
    expect(phone.view.listRecords(name)).toHaveLength(records.length);
    expect(JSON.stringify(records.map(({ id }) => phone.view.getRecord(name, id)))).toBe(
      JSON.stringify(records),
    );
  }
});

function damageDescriptor(fields: object) {
  return (values: Map<string, string>, keys: string[]) => {
    const manifest = JSON.parse(values.get(keys.at(-1)));
    Object.assign(manifest.chunks[0], fields);
    values.set(keys.at(-1), JSON.stringify(manifest));
  };
}

test.each([
  ['a descriptor without its lastDeskDate', damageDescriptor({ lastDeskDate: undefined })],
  ['a descriptor of an unknown collection', damageDescriptor({ collectionName: 'seets' })],
  ['a missing chunk', (values, [chunkKey]) => values.delete(chunkKey)],
  ['a chunk with other JSON', (values, [chunkKey]) => values.set(chunkKey, '[]')],
  ['a damaged manifest', (values, keys) => values.set(keys.at(-1), '{"formatVersion":1')],
  [
    'a manifest in another format',
    (values, keys) => values.set(keys.at(-1), '{"formatVersion":3}'),
  ],
])('%s leads to a new download, and the queue stays', async (_description, damageCache) => {
  const library = await seedSyncLibrary();
  const phone = await startOfflinePhone(library);
  await phone.client.enqueueMutation(buildExpense());
  damageCache(phone.storage.values, phone.listKeys('cache/'));

  await phone.restartApp();
  expect(phone.state.openLibrary).toMatchObject({ status: 'downloading', view: null });
  await phone.setOnline(true);

  expect(phone.view.listRecords('seats').length).toBe(5);
  expect(phone.view.listRecords('expenses').length).toBe(1);
});

describe('full storage', () => {
  test('capped at 6 MB leaves a larger library working, with its queue intact', async () => {
    const library = await seedLibraryWithHistory(5000);
    const phone = new SyncPhone(library);
    phone.storage.maxByteCount = 6 * 1024 * 1024;
    await phone.restartApp();
    expect(phone.state.openLibrary).toMatchObject({ status: 'ready', isStorageFull: true });
    expect(phone.listKeys('cache/')).toEqual([]);

    await phone.setOnline(false);
    await phone.client.enqueueMutation(library.buildAdmission({ paidPaise: 800_00 }));
    await phone.restartApp();
    expect(phone.queue.pendingEntries).toHaveLength(1);
    await phone.setOnline(true);

    expect(phone.view.listRecords('payments').length).toBe(5001);
    expect(phone.listKeys('queue/')).toEqual([]);
  });

  test("evicts another library's cache before the open one", async () => {
    const otherLibrary = await seedSyncLibrary();
    const library = await seedLibrary(otherLibrary.server, { owner: otherLibrary.owner });
    const phone = await startPhone(otherLibrary);
    phone.client.openLibrary(library.libraryId);
    await advanceTime();
    await phone.setOnline(false);
    phone.storage.maxByteCount = phone.storage.getByteCount();

    await phone.client.enqueueMutation(buildExpense());

    const cachedLibraryIds = new Set(phone.listKeys('cache/').map((key) => key.split('/')[2]));
    expect([...cachedLibraryIds]).toEqual([library.libraryId]);
    expect(phone.state.openLibrary?.isStorageFull).toBe(false);
  });

  test('evicts the open cache for a save', async () => {
    const phone = await startOfflinePhone(await seedSyncLibrary());
    phone.storage.maxByteCount = phone.storage.getByteCount();

    expect(await phone.client.enqueueMutation(buildExpense())).toEqual({ isAccepted: true });

    expect(phone.state.openLibrary).toMatchObject({ status: 'ready', isStorageFull: true });
  });

  test('keeps an accepted entry stored while a stale cache cannot be removed', async () => {
    const phone = await startPhone(await seedSyncLibrary());
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    jest.spyOn(phone.storage, 'removeItems').mockRejectedValue(new Error('disk is full'));
    await phone.client.enqueueMutation(buildExpense());
    await advanceTime();

    expect(phone.queue).toMatchObject({ acceptedCount: 1, pendingEntries: [{}] });
  });

  test('that has room again gets the whole cache on syncNow', async () => {
    const library = await seedSyncLibrary();
    const phone = await startPhone(library);
    phone.storage.maxByteCount = phone.storage.getByteCount();
    await library.admitStudent();
    await advanceTime();
    phone.storage.maxByteCount = Infinity;

    await phone.client.syncNow();
    expect(phone.state.openLibrary?.isStorageFull).toBe(false);
    await phone.setOnline(false);
    await phone.restartApp();

    expect(phone.view.listRecords('seats').length).toBe(5);
    expect(phone.view.listRecords('students').length).toBe(1);
  });
});
