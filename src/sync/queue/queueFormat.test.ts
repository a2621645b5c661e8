import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { runCallable } from '../../../dev/serverCalls';
import { SeededLibrary } from '../../../test/support/seedLibrary';
import { startOfflinePhone } from '../../../test/support/SyncPhone';
import { sumPayments } from '../../domain';
// Phones hold queues in this format. Never edit the file: a new format adds a file of its own.
import storedValues from './fixtures/queueFormat1.json';

async function startPhoneWithStoredQueue() {
  const [, userId, libraryId] = Object.keys(storedValues)[0].split('/');
  const server = createFakeServer({ clock: createFakeClock(Date.parse('2027-01-10T12:00:00Z')) });
  const owner = server.createAccount({ userId });
  const request = { libraryId, name: 'North Hall', address: '', seatCount: 1 };
  await runCallable(server, owner, 'createLibrary', request);
  const phone = await startOfflinePhone(new SeededLibrary(server, owner, libraryId));
  for (const [key, value] of Object.entries(storedValues)) {
    phone.storage.values.set(key, JSON.stringify(value));
  }
  await phone.restartApp();
  return phone;
}

test('a queue in format 1 opens whole, and its changes show offline', async () => {
  const phone = await startPhoneWithStoredQueue();

  const { pendingEntries, rejectedEntries } = phone.queue;
  expect(pendingEntries).toHaveLength(36);
  expect(new Set(pendingEntries.map(({ type }) => type)).size).toBe(33);
  expect(rejectedEntries).toMatchObject([{ rejection: { code: 'receiptsAlreadyIssued' } }]);
  expect(sumPayments(phone.view.listRecords('payments')).totalPaise).toBe(950_00);
});

test('the server accepts every pending entry of a queue in format 1', async () => {
  const phone = await startPhoneWithStoredQueue();

  await phone.setOnline(true);

  expect(phone.queue.pendingEntries).toEqual([]);
  expect(phone.queue.rejectedEntries).toHaveLength(1);
  expect(sumPayments(await phone.library.listRecords('payments')).totalPaise).toBe(950_00);
});
