import { buildExpense } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  SyncPhone,
} from '../../../test/support/SyncPhone';
import { DAY_MS } from '../../domain';

async function saveExpense(phone: SyncPhone) {
  const [result] = await Promise.all([phone.client.enqueueMutation(buildExpense()), advanceTime()]);
  return result;
}

test('a clock a year behind stops a save, also after a restart offline', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  phone.clock.advanceTime(-365 * DAY_MS);
  await phone.restartApp();

  const result = await saveExpense(phone);

  expect(result).toMatchObject({ rejection: { code: 'clockWrong', deviceDate: '2026-01-10' } });
  expect(phone.queue.pendingEntries).toEqual([]);
});

test('a phone that starts online with its clock three days ahead cannot save', async () => {
  const phone = new SyncPhone(await seedSyncLibrary());
  phone.clock.advanceTime(3 * DAY_MS);
  await phone.restartApp();

  expect(await saveExpense(phone)).toMatchObject({ rejection: { code: 'clockWrong' } });
});

test('an entry that was queued before the clock went wrong still syncs', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await saveExpense(phone);
  phone.clock.setNowMs(0);

  await phone.setOnline(true);

  expect(await phone.library.listRecords('expenses')).toHaveLength(1);
});

test('a phone that has been offline for six weeks still saves', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  phone.clock.advanceTime(42 * DAY_MS);

  expect(await saveExpense(phone)).toEqual({ isAccepted: true });
});

test('after a year without use, a phone that is online confirms its clock and saves', async () => {
  const phone = await startPhone(await seedSyncLibrary());
  phone.clock.advanceTime(365 * DAY_MS);
  jest.spyOn(phone.library.server, 'getNowMs').mockReturnValue(phone.clock.getNowMs());

  expect(await saveExpense(phone)).toEqual({ isAccepted: true });
});

describe('an entry that the server rejected for its clock', () => {
  async function rejectExpense(date: string) {
    const phone = await startOfflinePhone(await seedSyncLibrary());
    phone.clock.advanceTime(30 * DAY_MS);
    await phone.client.enqueueMutation(buildExpense({ date }));
    await phone.setOnline(true);
    return phone;
  }

  async function resendEntry({ client, library, queue }: SyncPhone) {
    const mutationIds = queue.rejectedEntries.map(({ entry }) => entry.mutationId);
    const resend = client.resendRejectedEntries(library.libraryId, mutationIds);
    const [result] = await Promise.all([resend, advanceTime()]);
    return result;
  }

  test('is not resent while the clock is still wrong', async () => {
    const phone = await rejectExpense('2027-01-05');

    expect(await resendEntry(phone)).toMatchObject({ rejection: { code: 'clockWrong' } });
  });

  test('is not resent with a date that the wrong clock gave it', async () => {
    const phone = await rejectExpense('2027-02-09');
    phone.clock.advanceTime(-30 * DAY_MS);
    const { rejectedEntries } = phone.queue;

    await resendEntry(phone);

    expect(phone.queue.rejectedEntries).toEqual(rejectedEntries);
  });

  test('is resent when none of its dates is in the future', async () => {
    const phone = await rejectExpense('2027-01-05');
    phone.clock.advanceTime(-30 * DAY_MS);

    await resendEntry(phone);

    expect(await phone.library.listRecords('expenses')).toHaveLength(1);
  });
});
