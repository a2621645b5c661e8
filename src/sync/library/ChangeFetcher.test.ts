import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { buildPayment, buildSeats } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  SyncPhone,
} from '../../../test/support/SyncPhone';

test('a start with no changes reads 3 documents', async () => {
  const library = await seedSyncLibrary();
  await library.admitStudent();
  const phone = await startPhone(library);
  phone.connection.transport.readCount = 0;

  await phone.restartApp();

  expect(phone.connection.transport.readCount).toBe(3);
});

test('a download pages through records of one sequenceNumber, with progress and no early view', async () => {
  const library = await seedSyncLibrary();
  await addLeftStudents(library, 1200);
  const phone = new SyncPhone(library);
  phone.createClient().openLibrary(library.libraryId);
  const progress = phone.recordValues((state) => state.openLibrary?.downloadProgress);
  const paymentCounts = phone.recordValues(
    (state) => state.openLibrary?.view?.listRecords('payments').length,
  );

  await advanceTime();

  const totalCount = 4800 + 5 + 1 + (await library.listRecords('templates')).length;
  expect(progress.slice(-2)).toEqual([{ loadedCount: totalCount, totalCount }, null]);
  expect(paymentCounts).toEqual([undefined, 1200]);
});

test('a download that fails resumes at its last page', async () => {
  const library = await seedSyncLibrary();
  await addLeftStudents(library, 1200);
  const phone = new SyncPhone(library);
  const { fetchRecordPage } = phone.backend;
  const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage');
  pageSpy.mockImplementation((libraryId, name, query) =>
    query.after.recordId
      ? Promise.reject(new Error('unavailable'))
      : fetchRecordPage(libraryId, name, query),
  );
  await phone.restartApp();
  expect(phone.state.openLibrary).toMatchObject({ status: 'downloading', isFetchFailing: true });
  pageSpy.mockRestore();

  await advanceTime(2000);

  expect(phone.state.openLibrary).toMatchObject({ status: 'ready', isFetchFailing: false });
  expect(phone.connection.transport.readCount).toBeLessThan(4850);
});

test.each([0, 1])('a page that is cut short to %i records loses none', async (recordCount) => {
  const library = await seedSyncLibrary();
  const phone = await startOfflinePhone(library);
  await library.runMutations([buildSeats(['A1', 'A2', 'A3'])]);
  const { fetchRecordPage } = phone.backend;
  jest
    .spyOn(phone.backend, 'fetchRecordPage')
    .mockImplementationOnce(async (...parameters) =>
      (await fetchRecordPage(...parameters)).slice(0, recordCount),
    );

  await phone.setOnline(true);
  await advanceTime(2000);

  expect(phone.view.listRecords('seats').length).toBe(8);
});

test('a payment that commits during a fetch never shows without its invoice', async () => {
  const library = await seedSyncLibrary();
  const student = await library.admitStudent();
  const phone = await startOfflinePhone(library);
  await library.runMutations([buildPayment({ ...student, amountPaise: 100_00 })]);
  const { fetchRecordPage } = phone.backend;
  const pageSpy = jest.spyOn(phone.backend, 'fetchRecordPage');
  pageSpy.mockImplementationOnce(fetchRecordPage).mockImplementationOnce(async (...parameters) => {
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 800_00 });
    return fetchRecordPage(...parameters);
  });
  const counts = phone.recordValues(() => {
    return `${phone.view.listRecords('invoices').length} invoices, ${phone.view.listRecords('payments').length} payments`;
  });

  await phone.setOnline(true);

  expect(counts).toEqual(['1 invoices, 0 payments', '2 invoices, 2 payments']);
});

test("another phone's deletion removes the records from the view and the cache", async () => {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent();
  const phone = await startPhone(library);

  await library.runMutations([{ type: 'deleteStudent', input: { studentId } }]);
  await advanceTime();

  expect(phone.view.listRecords('students').length).toBe(0);
  expect([...phone.storage.values.values()].join()).not.toContain(studentId);
});
