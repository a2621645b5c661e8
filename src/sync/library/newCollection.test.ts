import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  type SyncPhone,
} from '../../../test/support/SyncPhone';
import { COLLECTIONS } from '../../domain';
import { getManifestKey } from '../cache/cacheFormat';

jest.mock('../../../dev/fakes/fakeServer/queryIndexes');

describe('a collection that the release which wrote the cache lacked', () => {
  async function startUpdatedPhone(): Promise<SyncPhone> {
    const library = await seedSyncLibrary();
    await library.runMutations([buildExpense()]);
    const phone = await startOfflinePhone(library);
    const manifestKey = getManifestKey(phone.user.userId, library.libraryId);
    const manifest = JSON.parse(phone.storage.values.get(manifestKey));
    manifest.readableCollections = manifest.readableCollections.filter(
      (name) => name !== 'expenses',
    );
    manifest.chunks = manifest.chunks.filter((chunk) => chunk.collectionName !== 'expenses');
    phone.storage.values.set(manifestKey, JSON.stringify(manifest));
    await phone.restartApp();
    return phone;
  }

  test('leaves the cache in use offline', async () => {
    const phone = await startUpdatedPhone();

    expect(phone.view.listRecords('seats')).toHaveLength(5);
  });

  test('is the only one that is fetched', async () => {
    const phone = await startUpdatedPhone();
    const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage');

    await phone.setOnline(true);

    expect(phone.view.listRecords('expenses')).toHaveLength(1);
    expect(new Set(pageSpy.mock.calls.map(([, name]) => name))).toEqual(new Set(['expenses']));
  });

  test('is fetched once', async () => {
    const phone = await startUpdatedPhone();
    await phone.setOnline(true);
    const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage');

    await phone.restartApp();

    expect(pageSpy).not.toHaveBeenCalled();
  });
});

describe('a collection with an authorField', () => {
  afterEach(() => jest.restoreAllMocks());

  test('gives a member who is no reader only the records that they wrote', async () => {
    const expenses = { ...COLLECTIONS.expenses, readers: 'owner', authorField: 'recordedBy' };
    jest.replaceProperty(COLLECTIONS, 'expenses', expenses);
    const library = await seedSyncLibrary();
    const manager = await library.addManager(['expenses']);
    await library.runMutations([buildExpense({ amountPaise: 100_00 })], { user: manager });
    await library.runMutations([buildExpense({ amountPaise: 900_00 })]);

    const phone = await startPhone(library, manager);

    expect(phone.view.listRecords('expenses')).toMatchObject([{ amountPaise: 100_00 }]);
  });
});
