import { buildExpense, buildPayment } from '../../test/support/mutationBuilders';
import { seedLibrary } from '../../test/support/seedLibrary';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
} from '../../test/support/SyncPhone';

test('an offline admission, a restart and a reconnection give one student, payment and receipt', async () => {
  const library = await seedSyncLibrary();
  const phone = await startOfflinePhone(library);

  await phone.client.enqueueMutation(library.buildAdmission({ name: 'Asha', paidPaise: 500_00 }));
  await phone.restartApp();
  expect(phone.view.listRecords('invoices')).toMatchObject([{ receiptNo: null }]);
  await phone.setOnline(true);

  expect(await library.listRecords('students')).toMatchObject([{ name: 'Asha' }]);
  expect(await library.listRecords('payments')).toMatchObject([{ amountPaise: 500_00 }]);
  expect(phone.view.listRecords('invoices')).toMatchObject([{ receiptNo: 1, paidPaise: 500_00 }]);
  expect(phone.listKeys('queue/')).toEqual([]);
});

test('a payment whose response was lost is sent again and recorded once', async () => {
  const library = await seedSyncLibrary();
  const student = await library.admitStudent();
  const phone = await startPhone(library);
  const { sendMutations } = phone.backend;
  const sendSpy = jest.spyOn(phone.backend, 'sendMutations');
  sendSpy.mockImplementationOnce(async (request) => {
    await sendMutations(request);
    throw new Error('internal');
  });
  const paidAmounts = phone.recordValues(() => phone.view.listRecords('invoices')[0].paidPaise);

  await phone.client.enqueueMutation(buildPayment({ ...student, amountPaise: 300_00 }));
  await advanceTime(2000);

  expect(sendSpy).toHaveBeenCalledTimes(2);
  expect(await library.listRecords('payments')).toHaveLength(1);
  expect(paidAmounts).toEqual([0, 300_00]);
  expect(phone.queue).toEqual({ pendingEntries: [], rejectedEntries: [], sendStatus: 'idle' });
});

test('a saved student stays in the view at every step of the sync', async () => {
  const library = await seedSyncLibrary();
  const phone = await startPhone(library);
  const sequenceNumbers = phone.recordValues(
    () => phone.view.listRecords('students')[0]?.sequenceNumber,
  );

  await phone.client.enqueueMutation(library.buildAdmission());
  await advanceTime();

  expect(sequenceNumbers).toEqual([undefined, null, 3]);
});

describe('two phones that take one seat', () => {
  async function createSeatConflict() {
    const library = await seedSyncLibrary();
    const first = await startOfflinePhone(library);
    const second = await startOfflinePhone(library);
    const admission = library.buildAdmission({ name: 'Ravi', paidPaise: 800_00 });
    await first.client.enqueueMutation(library.buildAdmission({ name: 'Asha' }));
    await second.client.enqueueMutation(admission);
    await first.setOnline(true);
    await second.setOnline(true);
    const { mutationId } = second.queue.rejectedEntries[0].entry;
    return { library, phone: second, admission, mutationId };
  }

  function moveToSeat(admission, seatId) {
    const membership = { ...admission.input.membership, seatId };
    return { ...admission, input: { ...admission.input, membership } };
  }

  test('give one membership and one rejected entry, which survives a restart', async () => {
    const { library, phone, admission } = await createSeatConflict();

    await phone.setOnline(false);
    await phone.restartApp();

    expect(await library.listRecords('memberships')).toHaveLength(1);
    expect(phone.view.listRecords('students')).toMatchObject([{ name: 'Asha' }]);
    expect(phone.queue.rejectedEntries).toMatchObject([
      { entry: { ...admission, studentName: 'Ravi' }, rejection: { code: 'seatConflict' } },
    ]);
  });

  test('let a correction replace the rejected entry', async () => {
    const { library, phone, admission, mutationId } = await createSeatConflict();

    const correction = moveToSeat(admission, library.getSeatId('S2'));
    await phone.client.enqueueMutation(correction, { replacedMutationId: mutationId });
    await advanceTime();

    expect(await library.listRecords('payments')).toMatchObject([{ amountPaise: 800_00 }]);
    expect(phone.listKeys('queue/')).toEqual([]);
  });

  test('keep the rejected entry when its correction is refused', async () => {
    const { phone, admission, mutationId } = await createSeatConflict();

    const result = await phone.client.enqueueMutation(admission, {
      replacedMutationId: mutationId,
    });

    expect(result).toMatchObject({ rejection: { code: 'seatConflict' } });
    expect(phone.queue.rejectedEntries).toHaveLength(1);
  });

  test('do not bring back a corrected entry that was still stored at a restart', async () => {
    const { library, phone, admission, mutationId } = await createSeatConflict();
    await phone.setOnline(false);
    jest.spyOn(phone.storage, 'removeItems').mockRejectedValue(new Error('disk I/O error'));

    const correction = moveToSeat(admission, library.getSeatId('S2'));
    await phone.client.enqueueMutation(correction, { replacedMutationId: mutationId });
    await phone.restartApp();

    expect(phone.queue).toMatchObject({ pendingEntries: [correction], rejectedEntries: [] });
  });

  test('let the user discard the rejected entry', async () => {
    const { library, phone, mutationId } = await createSeatConflict();

    await phone.client.discardRejectedEntries(library.libraryId, [mutationId]);

    expect(phone.listKeys('queue/')).toEqual([]);
  });
});

test('entries that are sent again twice at once go once, in their order', async () => {
  const library = await seedSyncLibrary();
  const manager = await library.addManager(['students', 'fees']);
  const phone = await startOfflinePhone(library, manager);
  const admission = library.buildAdmission();
  const { student, invoice } = admission.input;
  const payment = buildPayment({
    studentId: student.id,
    invoiceId: invoice.id,
    amountPaise: 100_00,
  });
  await phone.client.enqueueMutations([admission, payment]);
  await library.updatePermissions(manager, ['fees']);
  await phone.setOnline(true);
  await library.updatePermissions(manager, ['students', 'fees']);

  const mutationIds = phone.queue.rejectedEntries.map(({ entry }) => entry.mutationId).reverse();
  void phone.client.resendRejectedEntries(library.libraryId, mutationIds);
  void phone.client.resendRejectedEntries(library.libraryId, mutationIds);
  await advanceTime();

  expect(await library.listRecords('payments')).toHaveLength(1);
  expect(phone.queue.rejectedEntries).toEqual([]);
});

describe('a library that is not open', () => {
  test('has its queue sent and emptied', async () => {
    const library = await seedSyncLibrary();
    const phone = await startOfflinePhone(library);
    await phone.client.enqueueMutation(buildExpense());

    phone.createClient();
    await phone.setOnline(true);

    expect(await library.listRecords('expenses')).toHaveLength(1);
    expect(phone.listKeys('queue/')).toEqual([]);
  });

  test('shows what was sent when it is opened offline later', async () => {
    const library = await seedSyncLibrary();
    const phone = await startOfflinePhone(library);
    await phone.client.enqueueMutation(buildExpense());
    phone.client.closeLibrary();
    await phone.setOnline(true);

    await phone.setOnline(false);
    await phone.restartApp();

    expect(phone.view.listRecords('expenses')).toMatchObject([{ sequenceNumber: 3 }]);
  });
});

test('purgeCaches keeps the listed caches and every queue', async () => {
  const library = await seedSyncLibrary();
  const keptLibrary = await seedLibrary(library.server, { owner: library.owner });
  const phone = await startPhone(keptLibrary);
  phone.client.openLibrary(library.libraryId);
  await advanceTime();
  await phone.setOnline(false);
  await phone.client.enqueueMutation(buildExpense());

  await phone.client.purgeCaches([keptLibrary.libraryId]);

  const cachedLibraryIds = new Set(phone.listKeys('cache/').map((key) => key.split('/')[2]));
  expect([...cachedLibraryIds]).toEqual([keptLibrary.libraryId]);
  expect(phone.listKeys('queue/')).toHaveLength(1);
});

test("purgeQueues removes the user's queues and no other user's", async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await phone.client.enqueueMutation(buildExpense());
  phone.storage.values.set('queue/other-user/library/0/id', '{}');

  await phone.client.purgeQueues();

  expect(phone.listKeys('queue/')).toEqual(['queue/other-user/library/0/id']);
  expect(phone.queue.pendingEntries).toEqual([]);
});

test('stopSync leaves no timer running', async () => {
  const phone = await startOfflinePhone(await seedSyncLibrary());
  await phone.client.enqueueMutation(buildExpense());

  await phone.client.stopSync();

  expect(jest.getTimerCount()).toBe(0);
});
