import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  waitForever,
  type SyncPhone,
} from '../../../test/support/SyncPhone';
import { formatSegmentKey } from './queueFormat';

async function enqueueExpenses(phone: SyncPhone, length: number, onProgress?) {
  const mutations = Array.from({ length }, () => buildExpense());
  const results = phone.client.enqueueMutations(mutations, onProgress);
  await Promise.allSettled([results, advanceTime()]);
  return results;
}

function storeQueueValue(phone: SyncPhone, value: string) {
  const key = formatSegmentKey(phone.user.userId, phone.library.libraryId, 0, 'id');
  phone.storage.values.set(key, value);
  return key;
}

test('a replay after a restart uses the input as its schema parsed it', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await phone.client.enqueueMutation(buildExpense({ note: '  Tube light ' }));

  await phone.restartApp();

  expect(phone.view.listRecords('expenses')).toMatchObject([{ note: 'Tube light' }]);
});

test('a replay hides a stored entry whose input is not parsed and is invalid', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  const envelope = { mutationId: 'id', localDate: '2027-01-10', createdAtMs: 0 };
  const entry = { ...envelope, ...buildExpense({ amountPaise: -1 }) };
  storeQueueValue(phone, JSON.stringify({ formatVersion: 2, items: [{ entry }] }));

  await phone.restartApp();

  expect(phone.queue.pendingEntries).toHaveLength(1);
  expect(phone.view.listRecords('expenses')).toEqual([]);
});

test('a save that cannot be stored fails and changes nothing', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  phone.storage.maxByteCount = 0;

  await expect(phone.client.enqueueMutation(buildExpense())).rejects.toThrow('disk is full');

  expect(phone.queue.pendingEntries).toEqual([]);
  expect(phone.view.listRecords('expenses').length).toBe(0);
});

test('an import that fits only in part leaves none of its entries', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  phone.storage.maxByteCount = 25_000;

  await expect(enqueueExpenses(phone, 120)).rejects.toThrow('disk is full');

  expect(phone.listKeys('queue/')).toEqual([]);
});

test('a refused mutation does not stop the later ones', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());

  const results = await phone.client.enqueueMutations([
    buildExpense({ date: '2027-02-01' }),
    buildExpense(),
  ]);

  expect(results).toEqual([
    { isAccepted: false, rejection: { code: 'futureDate' } },
    { isAccepted: true },
  ]);
  expect(phone.queue.pendingEntries).toHaveLength(1);
});

test('an import reports its progress', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  const onProgress = jest.fn();

  await enqueueExpenses(phone, 120, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([50, 100, 120]);
});

test('two simultaneous saves of one form store one entry', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  const expense = buildExpense();

  await Promise.all([phone.client.enqueueMutation(expense), phone.client.enqueueMutation(expense)]);

  expect(phone.queue.pendingEntries).toHaveLength(1);
});

test('an undefined field does not reach the mutator', async () => {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  const phone = await startOfflinePhone(library);

  const changes = { name: undefined, address: 'Ward 4' };
  await phone.client.enqueueMutation({ type: 'editStudent', input: { studentId, changes } });

  expect(phone.view.listRecords('students')).toMatchObject([{ name: 'Asha', address: 'Ward 4' }]);
});

test('a save behind 5,000 entries writes only its own entry, and no value is large', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await enqueueExpenses(phone, 5000);
  const writeSpies = [jest.spyOn(phone.storage, 'setItem'), jest.spyOn(phone.storage, 'setItems')];

  await enqueueExpenses(phone, 1);

  expect(JSON.stringify(writeSpies.map((spy) => spy.mock.calls)).length).toBeLessThan(700);
  const lengths = [...phone.storage.values.values()].map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(100_000);
});

test('a save does not wait for a cache write', async () => {
  const library = await seedSyncLibrary();
  const phone = await startPhone(library);
  let finishWrite;
  jest
    .spyOn(phone.storage, 'setItem')
    .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  jest.spyOn(phone.backend, 'sendMutations').mockImplementation(waitForever);
  await library.admitStudent();
  await advanceTime();

  expect(await phone.client.enqueueMutation(buildExpense())).toEqual({ isAccepted: true });
  finishWrite();
});

test('more than ten saves keep their order after a restart', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  const expenses = Array.from({ length: 12 }, () => buildExpense());
  for (const expense of expenses) await phone.client.enqueueMutation(expense);
  jest.spyOn(phone.storage, 'listKeys').mockResolvedValue([...phone.storage.values.keys()].sort());

  await phone.restartApp();

  expect(phone.queue.pendingEntries).toMatchObject(expenses);
});

test('a damaged queue value is shown and kept, and later saves are sent', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const key = storeQueueValue(phone, '{"formatVersion":1,"ite');
  await phone.restartApp();

  await enqueueExpenses(phone, 1);

  expect(phone.queue).toMatchObject({ unreadableValueCount: 1, pendingEntries: [] });
  expect(phone.storage.values.get(key)).toBe('{"formatVersion":1,"ite');
  expect(await phone.library.listRecords('expenses')).toHaveLength(1);
});

test('a damaged queue value can be read out and then removed', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const { libraryId } = phone.library;
  storeQueueValue(phone, '{"formatVersion":1,"ite');
  await phone.restartApp();
  expect(phone.client.listDamagedValues(libraryId)).toEqual(['{"formatVersion":1,"ite']);

  await phone.client.removeDamagedValues(libraryId);

  expect(phone.queue.unreadableValueCount).toBeUndefined();
  expect(phone.listKeys('queue/')).toEqual([]);
});

test('removing the damaged values keeps a value in a newer format', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const key = storeQueueValue(phone, '{"formatVersion":99}');
  await phone.restartApp();

  await phone.client.removeDamagedValues(phone.library.libraryId);

  expect(phone.listKeys('queue/')).toEqual([key]);
});

test('a queue value in a newer format is kept, and pauses the queue until an update', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const key = storeQueueValue(phone, '{"formatVersion":99}');
  await phone.restartApp();

  await enqueueExpenses(phone, 1);

  expect(phone.queue.sendStatus).toBe('updateRequired');
  expect(phone.storage.values.get(key)).toBe('{"formatVersion":99}');
  expect(await phone.library.listRecords('expenses')).toEqual([]);
});

test('a failed read of the queues is retried before the library opens', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await enqueueExpenses(phone, 1);
  jest.spyOn(phone.storage, 'getItems').mockRejectedValueOnce(new Error('disk I/O error'));

  await phone.restartApp();
  expect(phone.state).toMatchObject({ areQueuesLoaded: false, openLibrary: { status: 'loading' } });
  await advanceTime(1000);

  expect(phone.view.listRecords('expenses').length).toBe(1);
});
