import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  SyncPhone,
} from '../../../test/support/SyncPhone';

async function startManagerPhone(permissions) {
  const library = await seedSyncLibrary();
  await library.admitStudent({ paidPaise: 800_00 });
  const manager = await library.addManager(permissions);
  return { library, manager, phone: await startPhone(library, manager) };
}

test('a permission change reaches the member without a download, and is cached', async () => {
  const { library, manager, phone } = await startManagerPhone(['students']);
  const statuses = phone.recordValues((state) => state.openLibrary?.status);

  await library.updatePermissions(manager, ['students', 'seats']);
  await advanceTime();
  expect(statuses).toEqual(['ready']);
  await phone.setOnline(false);
  await phone.restartApp();

  expect(phone.state.openLibrary?.member?.permissions).toEqual(['students', 'seats']);
});

test('a lost permission removes its collections from the view and from storage', async () => {
  const { library, manager, phone } = await startManagerPhone(['students', 'fees']);

  await library.updatePermissions(manager, ['students']);
  await advanceTime();

  expect(phone.view.listRecords('payments').length).toBe(0);
  expect([...phone.storage.values.values()].join()).not.toContain('paidPaise');
});

test('a gained permission brings the older records of its collections', async () => {
  const { library, manager, phone } = await startManagerPhone(['students']);

  await library.updatePermissions(manager, ['students', 'fees']);
  await advanceTime();

  expect(phone.view.listRecords('payments').length).toBe(1);
});

test("a manager's own save adds nothing to a collection that they cannot read", async () => {
  const { library, phone } = await startManagerPhone(['students']);
  await phone.setOnline(false);

  await phone.client.enqueueMutation(library.buildAdmission({ seatLabel: 'S2' }));

  expect(phone.view.listRecords('students').length).toBe(2);
  expect(phone.view.listRecords('invoices').length).toBe(0);
});

test('a revocation closes the library, purges its cache and rejects its queue', async () => {
  const { library, manager, phone } = await startManagerPhone(['expenses']);
  await phone.setOnline(false);
  await phone.client.enqueueMutation(buildExpense());

  await library.revokeManager(manager);
  await phone.setOnline(true);

  expect(phone.state.openLibrary).toMatchObject({ status: 'closed', view: null, member: null });
  expect(phone.listKeys('cache/')).toEqual([]);
  expect(phone.queue.rejectedEntries).toMatchObject([{ rejection: { code: 'notMember' } }]);
});

test('a save that the server accepted before a revocation leaves the queue as saved', async () => {
  const { library, manager, phone } = await startManagerPhone(['expenses']);
  const { sendMutations } = phone.backend;
  jest.spyOn(phone.backend, 'sendMutations').mockImplementationOnce(async (request) => {
    await sendMutations(request);
    await library.revokeManager(manager);
    throw new Error('internal');
  });

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(2000);

  expect(phone.queue).toMatchObject({ pendingEntries: [], rejectedEntries: [] });
});

test('a new staff name reaches the view', async () => {
  const library = await seedSyncLibrary();
  const phone = await startPhone(library);

  const manager = await library.addManager([], { displayName: 'Meena' });
  await advanceTime();

  expect(phone.view.library.staffNames[manager.userId]).toBe('Meena');
});

test('a failed listener is attached again', async () => {
  const library = await seedSyncLibrary();
  const phone = new SyncPhone(library);
  jest.spyOn(phone.backend, 'watchLibrary').mockImplementationOnce((_libraryId, listener) => {
    setTimeout(() => listener.onError(new Error('unauthenticated')), 0);
    return jest.fn();
  });
  await phone.restartApp();

  await library.admitStudent();
  await advanceTime(1000);

  expect(phone.view.listRecords('students').length).toBe(1);
});

test('a save fails at once when the library cannot be downloaded', async () => {
  const phone = new SyncPhone(await seedSyncLibrary());
  await phone.setOnline(false);
  await phone.restartApp();

  await expect(phone.client.enqueueMutation(buildExpense())).rejects.toThrow('downloading');
});

test("a pending edit is replayed over another phone's edit of the same record", async () => {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent();
  const phone = await startOfflinePhone(library);
  jest.spyOn(phone.backend, 'sendMutations').mockRejectedValue(new Error('internal'));
  await phone.client.enqueueMutation({
    type: 'editStudent',
    input: { studentId, changes: { name: 'Asha' } },
  });

  await library.runMutations([
    { type: 'editStudent', input: { studentId, changes: { address: 'Ward 4' } } },
  ]);
  await phone.setOnline(true);

  expect(phone.view.listRecords('students')).toMatchObject([
    { name: 'Asha', address: 'Ward 4', sequenceNumber: null },
  ]);
});

test('an entry that rejects during a replay is hidden but stays pending', async () => {
  const library = await seedSyncLibrary();
  const phone = await startOfflinePhone(library);
  jest.spyOn(phone.backend, 'sendMutations').mockRejectedValue(new Error('internal'));
  await phone.client.enqueueMutation(library.buildAdmission({ name: 'Ravi' }));

  await library.admitStudent({ name: 'Asha' });
  await phone.setOnline(true);

  expect(phone.view.listRecords('students')).toMatchObject([{ name: 'Asha' }]);
  expect(phone.queue.pendingEntries).toHaveLength(1);
});

test('a replay keeps the identity of a pending record that did not change', async () => {
  const library = await seedSyncLibrary();
  const phone = await startOfflinePhone(library);
  jest.spyOn(phone.backend, 'sendMutations').mockRejectedValue(new Error('internal'));
  await phone.client.enqueueMutation(buildExpense());
  const [expense] = phone.view.listRecords('expenses');

  await library.admitStudent();
  await phone.setOnline(true);

  expect(phone.view.listRecords('students').length).toBe(1);
  expect(phone.view.getRecord('expenses', expense.id)).toBe(expense);
});
