import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  waitForever,
} from '../../../test/support/SyncPhone';
import { MUTATIONS } from '../../domain';

test('a persistent failure is shown, and retried until it succeeds', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const sendSpy = jest
    .spyOn(phone.backend, 'sendMutations')
    .mockRejectedValue(new Error('internal'));

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(600_000);
  expect(phone.queue).toMatchObject({ sendStatus: 'failing', rejectedEntries: [] });
  expect(sendSpy).toHaveBeenCalledTimes(24);
  sendSpy.mockRestore();
  await advanceTime(30_000);

  expect(phone.queue).toEqual({ sendStatus: 'idle', pendingEntries: [], rejectedEntries: [] });
});

test('syncNow retries without waiting for the backoff', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  jest.spyOn(phone.backend, 'sendMutations').mockRejectedValueOnce(new Error('internal'));
  await phone.client.enqueueMutation(buildExpense());
  await advanceTime();

  await phone.client.syncNow();

  expect(phone.queue.pendingEntries).toEqual([]);
});

test('a call that never settles is sent again after the timeout', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  jest.spyOn(phone.backend, 'sendMutations').mockImplementationOnce(waitForever);

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(77_000);

  expect(await phone.library.listRecords('expenses')).toHaveLength(1);
});

test('the queue is sent although the system reports no connection', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  phone.reportedNetwork.setOnline(false);

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(31_000);

  expect(phone.queue.pendingEntries).toEqual([]);
  expect(phone.state.isOnline).toBe(true);
});

test('being offline is neither shown nor reported as a failure', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  const statuses = phone.recordValues(() => phone.queue.sendStatus);

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(600_000);

  expect(statuses).toEqual(['idle']);
  expect(phone.reportError).not.toHaveBeenCalled();
});

test('an unsupported protocol pauses the queue and keeps its entries', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  const sendSpy = jest
    .spyOn(phone.backend, 'sendMutations')
    .mockResolvedValue({ results: [], stopReason: 'unsupportedProtocol' });

  await phone.client.enqueueMutation(buildExpense());
  await advanceTime(600_000);

  expect(phone.queue).toMatchObject({ sendStatus: 'updateRequired', pendingEntries: [{}] });
  expect(sendSpy).toHaveBeenCalledTimes(1);
});

test('studentName and studentId stay on the phone', async () => {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  const phone = await startOfflinePhone(library);
  const sendSpy = jest.spyOn(phone.backend, 'sendMutations');

  await phone.client.enqueueMutation({ type: 'deleteStudent', input: { studentId } });
  expect(phone.queue.pendingEntries).toMatchObject([{ studentName: 'Asha' }]);
  await phone.setOnline(true);

  expect(sendSpy.mock.calls[0][0].mutations[0]).not.toHaveProperty('studentName');
  expect(sendSpy.mock.calls[0][0].mutations[0]).not.toHaveProperty('studentId');
});

test('draining 1,000 entries replays each only a few times', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  void phone.client.enqueueMutations(Array.from({ length: 1000 }, () => buildExpense()));
  await advanceTime();
  const mutatorSpy = jest.spyOn(MUTATIONS.addExpense, 'applyMutation');

  await phone.setOnline(true);

  // The server makes 1,000 of these calls. A replay after every batch would add 9,500.
  expect(mutatorSpy.mock.calls.length).toBeLessThan(5000);
  expect(phone.queue.pendingEntries).toEqual([]);
  mutatorSpy.mockRestore();
});

test('a queue drains when every large request times out', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  void phone.client.enqueueMutations(Array.from({ length: 60 }, () => buildExpense()));
  await advanceTime();
  const { sendMutations } = phone.backend;
  jest
    .spyOn(phone.backend, 'sendMutations')
    .mockImplementation((request) =>
      request.mutations.length > 10 ? waitForever() : sendMutations(request),
    );

  await phone.setOnline(true);
  await advanceTime(600_000);

  expect(await phone.library.listRecords('expenses')).toHaveLength(60);
});

test('attempts made offline do not shrink the next request', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  void phone.client.enqueueMutations(Array.from({ length: 60 }, () => buildExpense()));
  await advanceTime(600_000);
  const sendSpy = jest.spyOn(phone.backend, 'sendMutations');

  await phone.setOnline(true);

  expect(sendSpy.mock.calls.map(([{ mutations }]) => mutations.length)).toEqual([50, 10]);
});
