import type { FakeServer } from '../../../dev/fakes/fakeServer';
import { buildExpense } from '../../../test/support/mutationBuilders';
import type { SeededLibrary } from '../../../test/support/seedLibrary';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  waitForever,
  type SyncPhone,
} from '../../../test/support/SyncPhone';
import { getLibraryPath, listPaymentsAfter, markRestored, PROTOCOL_VERSION } from '../../domain';

let library: SeededLibrary;
let database: FakeServer['database'];

beforeEach(async () => {
  library = await seedSyncLibrary();
  database = (library.server as FakeServer).database;
});

async function updateLibrary(getChanges: (stored) => object) {
  const stored = await library.fetchLibrary();
  database.writeDocuments([[getLibraryPath(stored.id), { ...stored, ...getChanges(stored) }]]);
  await advanceTime();
}

describe('a restore from a backup', () => {
  let backup: [string, object][];
  let phone: SyncPhone;

  function restoreBackup() {
    const deletions = database.listAllDocuments().map(([path]) => [path, null] as const);
    database.writeDocuments([...deletions, ...backup]);
  }

  async function restoreAndMark() {
    restoreBackup();
    await updateLibrary((stored) => markRestored(stored, 1799555400000, 0));
  }

  async function downloadAgain() {
    phone.client.downloadRestoredLibrary();
    await advanceTime();
  }

  beforeEach(async () => {
    await library.admitStudent({ name: 'Asha', paidPaise: 300_00 });
    backup = database.listAllDocuments();
    await library.admitStudent({
      name: 'Bela',
      mobile: '9123400002',
      seatLabel: 'S2',
      paidPaise: 800_00,
    });
    phone = await startOfflinePhone(library);
  });

  test('is noticed by a phone that reconnects after the server has passed its cursor', async () => {
    await restoreAndMark();
    await library.runMutations([buildExpense(), buildExpense(), buildExpense()]);

    await phone.setOnline(true);

    expect(phone.state.openLibrary.fetchBlock).toEqual({ reason: 'restored', sequenceNumber: 3 });
    expect(phone.view.listRecords('expenses')).toEqual([]);
  });

  test('is noticed before the operator has marked it', async () => {
    restoreBackup();

    await phone.setOnline(true);

    expect(phone.state.openLibrary.fetchBlock).toEqual({ reason: 'restored', sequenceNumber: 3 });
  });

  test('leaves the lost payment on the phone, also after a restart', async () => {
    await restoreAndMark();
    await phone.setOnline(true);

    await phone.restartApp();

    expect(listPaymentsAfter(phone.view, 3)).toMatchObject([{ amountPaise: 800_00 }]);
  });

  test('leaves the cache of a library that is not open', async () => {
    await phone.client.enqueueMutation(buildExpense());
    phone.client.closeLibrary();
    await restoreAndMark();
    await phone.setOnline(true);

    await phone.restartApp();

    expect(listPaymentsAfter(phone.view, 3)).toMatchObject([{ amountPaise: 800_00 }]);
  });

  test('ends when the user downloads the library again', async () => {
    await restoreAndMark();
    await phone.setOnline(true);

    await downloadAgain();

    expect(phone.state.openLibrary).toMatchObject({ status: 'ready', fetchBlock: null });
    expect(phone.view.listRecords('students')).toMatchObject([{ name: 'Asha' }]);
  });

  test('does not lose an accepted entry that is still in the queue', async () => {
    await phone.client.enqueueMutation(buildExpense());
    const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage').mockImplementation(waitForever);
    await phone.setOnline(true);
    pageSpy.mockRestore();
    await restoreAndMark();
    await advanceTime(80_000);

    await downloadAgain();

    expect(await library.listRecords('expenses')).toHaveLength(1);
  });
});

describe('a library that a later release has written', () => {
  async function writeNewerExpense() {
    await library.runMutations([buildExpense()]);
    await updateLibrary(() => ({ dataVersion: PROTOCOL_VERSION + 1 }));
  }

  test('keeps the copy that the phone understands, and asks for an update', async () => {
    const phone = await startOfflinePhone(library);
    await writeNewerExpense();

    await phone.setOnline(true);

    expect(phone.queue.sendStatus).toBe('updateRequired');
    expect(phone.state.openLibrary.status).toBe('ready');
    expect(phone.view.listRecords('expenses')).toEqual([]);
  });

  test('is not downloaded', async () => {
    await writeNewerExpense();

    const phone = await startPhone(library);

    expect(phone.state.openLibrary).toMatchObject({
      view: null,
      fetchBlock: { reason: 'newerData' },
    });
  });
});

test('the server stamps a library with the version of its last change', async () => {
  expect((await library.fetchLibrary()).dataVersion).toBe(PROTOCOL_VERSION);
});
