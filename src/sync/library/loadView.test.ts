import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { buildExpense, buildRenewal, TEST_DATE } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
  type SyncPhone,
} from '../../../test/support/SyncPhone';
import { getHomeFigures, STUDENT_STATUSES, type LibraryView } from '../../domain';

async function startPhoneWithHistory() {
  const library = await seedSyncLibrary();
  await addLeftStudents(library, 1000);
  await library.admitStudent({ seatLabel: 'S1', paidPaise: 800_00 });
  await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00, startDate: '2026-12-14' });
  await library.admitStudent({ seatLabel: 'S3', startDate: '2026-10-01' });
  await library.runMutations([buildExpense(), buildExpense({ date: '2026-12-31' })]);
  return startOfflinePhone(library);
}

async function startPhoneWithRenewal() {
  const library = await seedSyncLibrary();
  const { studentId } = await library.admitStudent({ startDate: '2026-08-01' });
  const phone = await startPhone(library);
  const { planId } = library;
  const seatId = library.getSeatId('S1');
  const renewal = buildRenewal({ studentId, planId, seatId, startDate: '2026-10-01' });
  await library.runMutations([renewal]);
  await advanceTime();
  return { phone, membershipId: renewal.input.membership.id };
}

function waitForPartialView(phone: SyncPhone) {
  return new Promise((resolve) =>
    phone.client.store.subscribe(
      (state) => state.openLibrary?.status === 'partial' && resolve(null),
    ),
  );
}

async function loadViews(phone: SyncPhone) {
  phone.createClient().openLibrary(phone.library.libraryId);
  const views = phone.recordValues((state) => state.openLibrary?.view);
  await advanceTime();
  const [, partialView, readyView] = views;
  return { partialView, readyView };
}

function summarizeHome(view: LibraryView) {
  const { seatMap, roster, month } = getHomeFigures(view, TEST_DATE);
  return {
    freeSeatCount: seatMap.freeAllDayCount,
    studentCounts: STUDENT_STATUSES.map((status) => roster.summariesByStatus[status].length),
    totalDuePaise: roster.totalDuePaise,
    netProfitPaise: month.netProfitPaise,
  };
}

test("the partial view lacks the history, and gives the ready view's Home figures", async () => {
  const phone = await startPhoneWithHistory();

  const { partialView, readyView } = await loadViews(phone);

  const expectedFigures = {
    freeSeatCount: 3,
    studentCounts: [1, 1, 1, 1000],
    totalDuePaise: 1_300_00,
    netProfitPaise: 100_00,
  };
  expect([partialView, readyView].map(summarizeHome)).toEqual([expectedFigures, expectedFigures]);
  expect(partialView.listRecords('invoices').length).toBe(2);
  expect(readyView.listRecords('invoices').length).toBe(1003);
});

describe('the partial view of a student who has renewed', () => {
  test('holds only the latest of their ended memberships', async () => {
    const { phone } = await startPhoneWithRenewal();

    const { partialView } = await loadViews(phone);

    expect(partialView.listRecords('memberships')).toMatchObject([{ startDate: '2026-10-01' }]);
  });

  test('holds the older membership again after an edit makes it the latest', async () => {
    const { phone, membershipId } = await startPhoneWithRenewal();
    const changes = { startDate: '2026-06-01', endDate: '2026-06-30' };
    await phone.library.runMutations([
      { type: 'editMembership', input: { membershipId, changes } },
    ]);
    await advanceTime();

    const { partialView, readyView } = await loadViews(phone);

    expect(partialView.listRecords('memberships')).toMatchObject([{ startDate: '2026-08-01' }]);
    expect(readyView.listRecords('memberships').length).toBe(2);
  });
});

describe('with pending entries', () => {
  async function saveMutation(phone: SyncPhone, mutation) {
    expect(await phone.client.enqueueMutation(mutation)).toEqual({ isAccepted: true });
    await advanceTime();
  }

  async function listStartStatuses(phone: SyncPhone) {
    phone.createClient().openLibrary(phone.library.libraryId);
    const statuses = phone.recordValues((state) => state.openLibrary?.status);
    await advanceTime();
    return statuses;
  }

  function getReplayKey({ user, library }: SyncPhone) {
    return `cache/${user.userId}/${library.libraryId}/replay`;
  }

  test('the partial view counts an entry that changes the history', async () => {
    const phone = await startPhoneWithHistory();
    const [payment] = phone.view.tables.payments.listBy('paidOn', '2026-01-10');
    const input = { paymentId: payment.id, reason: 'Entered twice' };
    await saveMutation(phone, { type: 'voidPayment', input });

    const { partialView, readyView } = await loadViews(phone);

    expect(partialView.listRecords('invoices').length).toBe(3);
    expect(summarizeHome(partialView).totalDuePaise).toBe(2_100_00);
    expect(summarizeHome(partialView)).toEqual(summarizeHome(readyView));
  });

  test('the partial view leaves out a deleted record', async () => {
    const phone = await startPhoneWithHistory();
    const [expense] = phone.view.tables.expenses.listBy('date', TEST_DATE);
    await saveMutation(phone, { type: 'deleteExpense', input: { expenseId: expense.id } });

    const { partialView } = await loadViews(phone);

    expect(partialView.listRecords('invoices').length).toBe(2);
    expect(summarizeHome(partialView).netProfitPaise).toBe(1_100_00);
  });

  test('the partial view holds the membership that an edit makes the latest', async () => {
    const { phone, membershipId } = await startPhoneWithRenewal();
    await phone.setOnline(false);
    const changes = { startDate: '2026-06-01', endDate: '2026-06-30' };
    await saveMutation(phone, { type: 'editMembership', input: { membershipId, changes } });

    const { partialView, readyView } = await loadViews(phone);

    const [summary] = getHomeFigures(partialView, TEST_DATE).roster.summariesByStatus.expired;
    expect(summarizeHome(partialView)).toEqual(summarizeHome(readyView));
    expect(summary.latestMembership).toMatchObject({ startDate: '2026-08-01' });
  });

  test('Home waits after a kill between the writes of an entry and its replay', async () => {
    const phone = await startPhoneWithHistory();
    await saveMutation(phone, buildExpense());
    const earlierReplay = phone.storage.values.get(getReplayKey(phone));
    await saveMutation(phone, buildExpense());
    phone.storage.values.set(getReplayKey(phone), earlierReplay);

    expect(await listStartStatuses(phone)).toEqual(['loading', 'ready']);
    expect(await listStartStatuses(phone)).toEqual(['loading', 'partial', 'ready']);
  });

  test('Home waits when the replay was made from another state of the server', async () => {
    const phone = await startPhoneWithHistory();
    await saveMutation(phone, buildExpense());
    const earlierReplay = phone.storage.values.get(getReplayKey(phone));
    jest.spyOn(phone.backend, 'sendMutations').mockRejectedValue(new Error('Request lost'));
    await phone.library.runMutations([buildExpense()]);
    await phone.setOnline(true);
    phone.storage.values.set(getReplayKey(phone), earlierReplay);

    expect(await listStartStatuses(phone)).toEqual(['loading', 'ready']);
  });

  test('a damaged replay leaves the cache in use', async () => {
    const phone = await startPhoneWithHistory();
    await saveMutation(phone, buildExpense());
    phone.storage.values.set(getReplayKey(phone), '{"finger');

    expect(await listStartStatuses(phone)).toEqual(['loading', 'ready']);
  });

  test('the partial view is withdrawn when the queue changes', async () => {
    const phone = await startPhoneWithHistory();
    await saveMutation(phone, buildExpense());
    const client = phone.createClient();
    client.openLibrary(phone.library.libraryId);
    const statuses = phone.recordValues((state) => state.openLibrary?.status);
    await waitForPartialView(phone);

    await client.purgeQueues();
    await advanceTime();

    expect(statuses).toEqual(['loading', 'partial', 'loading', 'ready']);
  });

  test('the replay is removed once the queue has drained', async () => {
    const phone = await startPhoneWithHistory();
    await saveMutation(phone, buildExpense());
    expect(phone.listKeys('cache/')).toContain(getReplayKey(phone));

    await phone.setOnline(true);

    expect(phone.listKeys('cache/')).not.toContain(getReplayKey(phone));
  });
});

test('a save during the partial view waits for the history', async () => {
  const phone = await startPhoneWithHistory();
  const [{ studentId }] = phone.view.tables.payments.listBy('paidOn', '2026-01-10');
  phone.createClient().openLibrary(phone.library.libraryId);
  await waitForPartialView(phone);

  const result = phone.client.enqueueMutation({ type: 'deleteStudent', input: { studentId } });
  await advanceTime();

  expect(await result).toEqual({ isAccepted: false, rejection: { code: 'studentHasPayments' } });
});
