import { buildExpense, buildPayment } from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  startPhone,
} from '../../../test/support/SyncPhone';
import { describeActivity, describeActivityChanges } from './describeActivity';
import { getRejectionStatus } from './rejectionStatus';

let library;
let ids;

beforeEach(async () => {
  library = await seedSyncLibrary();
  ids = await library.admitStudent({ name: 'Asha', mobile: '9123400001' });
});

async function fetchEntries(type) {
  const collectionPath = `libraries/${library.libraryId}/mutations`;
  const entries = await library.server.database.queryDocuments({ collectionPath });
  return entries.filter((entry) => entry.type === type);
}

async function describeLoggedChanges(mutation) {
  await library.runMutations([mutation]);
  const [entry] = await fetchEntries(mutation.type);
  return describeActivityChanges(entry, (await startPhone(library)).view, library.today);
}

test('an edited membership shows its old and new values, each once', async () => {
  const changes = { endDate: '2027-03-10', seatId: library.getSeatId('S2') };

  expect(
    await describeLoggedChanges({
      type: 'editMembership',
      input: { membershipId: ids.membershipId, changes },
    }),
  ).toBe('Seat: S1 to S2 · Ends: 8 Feb to 10 Mar');
});

test('a back-dated payment shows its date', async () => {
  const payment = buildPayment({ ...ids, amountPaise: 800_00, paidOn: '2019-06-01' });

  expect(await describeLoggedChanges(payment)).toBe('Dated: 1 Jun 2019');
});

test("a student's edited details are named without their values", async () => {
  const changes = { name: 'Asha Rao', mobile: '9123400002' };

  expect(
    await describeLoggedChanges({
      type: 'editStudent',
      input: { studentId: ids.studentId, changes },
    }),
  ).toBe('Name changed · Mobile changed');
});

test('a change of permissions lists what was allowed and removed', async () => {
  const manager = await library.addManager(['students', 'seats'], { displayName: 'Ravi' });
  await library.updatePermissions(manager, ['students', 'fees']);
  const [entry] = await fetchEntries('updateManagerPermissions');

  expect(describeActivity(entry, (await startPhone(library)).view)).toEqual({
    title: 'Changed the permissions of Ravi',
    details: 'Allowed: Fees · Removed: Seats',
  });
});

describe('an expense that was rejected for a missing permission', () => {
  let manager;
  let phone;

  beforeEach(async () => {
    manager = await library.addManager(['expenses']);
    phone = await startOfflinePhone(library, manager);
    await phone.client.enqueueMutation(buildExpense());
    await library.updatePermissions(manager, []);
    await phone.setOnline(true);
  });

  async function resendAndListStatuses() {
    const [{ entry }] = phone.queue.rejectedEntries;
    await phone.client.resendRejectedEntries(library.libraryId, [entry.mutationId]);
    await advanceTime();
    const entries = await fetchEntries('addExpense');
    return entries
      .filter(({ isAccepted }) => !isAccepted)
      .map((rejected) => getRejectionStatus(rejected, entries, phone.view))
      .sort();
  }

  test('counts once as not saved when its resend is rejected too', async () => {
    expect(await resendAndListStatuses()).toEqual(['notSaved', 'sentAgain']);
  });

  test('reads as saved, with its rejected resend, once a resend is accepted', async () => {
    await resendAndListStatuses();
    await library.updatePermissions(manager, ['expenses']);

    expect(await resendAndListStatuses()).toEqual(['savedLater', 'savedLater']);
  });
});
