import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { buildExpense, buildVoid, TEST_DATE } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  type SyncPhone,
} from '../../../test/support/SyncPhone';
import {
  getHomeFigures,
  listPeriodPayments,
  listRecordsBy,
  STUDENT_STATUSES,
  toDate,
  type LibraryView,
} from '../../domain';

async function startPhoneWithHistory() {
  const library = await seedSyncLibrary();
  await addLeftStudents(library, 1000);
  await library.admitStudent({ seatLabel: 'S1', paidPaise: 800_00 });
  await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00, startDate: '2026-12-14' });
  await library.admitStudent({ seatLabel: 'S3', startDate: '2026-10-01' });
  await library.runMutations([buildExpense(), buildExpense({ date: '2026-12-31' })]);
  return startOfflinePhone(library);
}

function waitForDeskView(phone: SyncPhone) {
  return new Promise((resolve) =>
    phone.client.store.subscribe(
      (state) => state.openLibrary?.status === 'deskReady' && resolve(null),
    ),
  );
}

async function loadViews(phone: SyncPhone) {
  phone.createClient().openLibrary(phone.library.libraryId);
  const views = phone.recordValues((state) => state.openLibrary?.view);
  await advanceTime();
  const [, deskView, readyView] = views;
  return { deskView, readyView };
}

function summarizeHome(view: LibraryView) {
  const { seatMap, roster, month } = getHomeFigures(view, TEST_DATE);
  return {
    freeSeatCount: seatMap.freeAllDayCount,
    studentCounts: STUDENT_STATUSES.map((status) => roster.countsByStatus[status]),
    totalDuePaise: roster.totalDuePaise,
    netProfitPaise: month.netProfitPaise,
  };
}

test("the desk view lacks the archive, and gives the ready view's Home figures", async () => {
  const phone = await startPhoneWithHistory();

  const { deskView, readyView } = await loadViews(phone);

  const expectedFigures = {
    freeSeatCount: 3,
    studentCounts: [1, 1, 1, 1000],
    totalDuePaise: 1_300_00,
    netProfitPaise: 100_00,
  };
  expect([deskView, readyView].map(summarizeHome)).toEqual([expectedFigures, expectedFigures]);
  expect(deskView.listRecords('invoices').length).toBe(3);
  expect(readyView.listRecords('invoices').length).toBe(1003);
});

test('the desk view names every archived student', async () => {
  const { deskView } = await loadViews(await startPhoneWithHistory());

  expect(deskView.listRecords('students').length).toBe(1003);
});

test('a ledger joins the archive after the month in which its student left', async () => {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.runMutations([{ type: 'markStudentLeft', input: { studentId, waivers: [] } }]);
  const phone = await startOfflinePhone(library);
  expect(await listStartStatuses(phone)).toEqual(['loading', 'ready']);

  phone.clock.setNowMs(toDate('2027-02-01').getTime());

  expect(await listStartStatuses(phone)).toEqual(['loading', 'deskReady', 'ready']);
});

test("the collections of an earlier month include the archive's payments", async () => {
  const { readyView } = await loadViews(await startPhoneWithHistory());

  const period = { startDate: '2026-01-10', endDate: '2026-01-10' };

  expect(listPeriodPayments(readyView, period)).toHaveLength(2);
});

test("a new record cannot have the id of one in its student's archived ledger", async () => {
  const phone = await startPhoneWithHistory();
  await loadViews(phone);
  const { id, studentId } = findArchivedPayment(phone);

  expect(await phone.view.hasRecordId('payments', id, studentId)).toBe(true);
});

function findArchivedPayment(phone: SyncPhone) {
  return listRecordsBy(phone.view, 'payments', 'paidOn', '2026-01-10')[0];
}

async function listStartStatuses(phone: SyncPhone) {
  phone.createClient().openLibrary(phone.library.libraryId);
  const statuses = phone.recordValues((state) => state.openLibrary?.status);
  await advanceTime();
  return statuses;
}

describe('with pending entries', () => {
  test('the desk view counts an admission', async () => {
    const phone = await startPhoneWithHistory();
    await phone.client.enqueueMutation(phone.library.buildAdmission({ seatLabel: 'S4' }));

    const { deskView, readyView } = await loadViews(phone);

    expect(deskView.isArchiveLoaded).toBe(false);
    expect(summarizeHome(deskView).totalDuePaise).toBe(2_100_00);
    expect(summarizeHome(deskView)).toEqual(summarizeHome(readyView));
  });

  test('the desk waits for the archive when an entry changes it', async () => {
    const phone = await startPhoneWithHistory();
    await phone.client.enqueueMutation(buildVoid(findArchivedPayment(phone).id));

    expect(await listStartStatuses(phone)).toEqual(['loading', 'ready']);
    expect(summarizeHome(phone.view).totalDuePaise).toBe(2_100_00);
  });
});

describe('while the archive loads', () => {
  async function restartAtDesk(phone: SyncPhone) {
    phone.createClient().openLibrary(phone.library.libraryId);
    await waitForDeskView(phone);
  }

  test('an admission is saved at once, and stays in the whole view', async () => {
    const phone = await startPhoneWithHistory();
    await restartAtDesk(phone);

    await phone.client.enqueueMutation(phone.library.buildAdmission({ seatLabel: 'S4' }));
    expect(phone.state.openLibrary.status).toBe('deskReady');
    await advanceTime();

    expect(phone.view.listRecords('invoices').length).toBe(1004);
  });

  test('a save that reads an archived ledger waits for it', async () => {
    const phone = await startPhoneWithHistory();
    const { studentId } = findArchivedPayment(phone);
    await restartAtDesk(phone);

    const result = phone.client.enqueueMutation({ type: 'deleteStudent', input: { studentId } });
    await advanceTime();

    expect(await result).toEqual({ isAccepted: false, rejection: { code: 'studentHasPayments' } });
  });

  test('an edit of an archived student keeps their records', async () => {
    const phone = await startPhoneWithHistory();
    const { studentId } = findArchivedPayment(phone);
    await restartAtDesk(phone);

    const input = { studentId, changes: { name: 'Usha' } };
    const result = phone.client.enqueueMutation({ type: 'editStudent', input });
    const ledger = result.then(() => phone.view.getLedger(studentId));
    await advanceTime();

    expect(await ledger).toMatchObject({ student: { name: 'Usha' }, payments: [{ studentId }] });
  });
});
