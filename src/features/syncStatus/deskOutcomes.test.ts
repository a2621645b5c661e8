import { buildMember, createLibraryFixture } from '../../../test/support/libraryFixture';
import {
  buildDeposit,
  listHeldMoneyMutations,
  withPayment,
} from '../../../test/support/mutations/heldMoneyMutations';
import { buildPause } from '../../../test/support/pauseActions';
import { listDeskOutcomes } from './corrections';

let library;
let studentId: string;
let membershipId: string;

beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId } = await library.admitStudent({ paidPaise: 800_00 }));
});

async function listOutcomes(entry) {
  const rejectedEntry = { entry, rejection: await library.getRejection(entry) };
  const openLibrary = { view: library.view, member: buildMember(), rejectedEntries: [] };
  return listDeskOutcomes(rejectedEntry, openLibrary);
}

describe('the ₹800 of a renewal from 9 Feb that overlaps a membership', () => {
  const buildRenewal = () => library.buildRenewal(studentId, { paidPaise: 800_00 });

  test("can be a copy of another phone's renewal", async () => {
    await library.acceptMutation(buildRenewal());

    expect(await listOutcomes(buildRenewal())).toEqual(['duplicate', 'returned']);
  });

  test("is no copy of last month's fee when a pause has extended that month", async () => {
    const pause = { startDate: '2027-01-15', endDate: '2027-02-03' };
    await library.acceptMutation(buildPause(library, studentId, pause));

    expect(await listOutcomes(buildRenewal())).toEqual(['returned']);
  });

  test("is no copy of last month's fee when an edit has added two days", async () => {
    const input = { membershipId, changes: { endDate: '2027-02-10' } };
    await library.acceptMutation({ type: 'editMembership', input });

    expect(await listOutcomes(buildRenewal())).toEqual(['returned']);
  });
});

test("a renewal that also collected ₹200 of earlier dues can be a copy of another phone's", async () => {
  const admission = await library.admitStudent({ seatLabel: 'S2', paidPaise: 600_00 });
  const dues = [{ invoiceId: admission.invoiceId, amountPaise: 200_00 }];
  const buildRenewal = () =>
    withPayment(library.buildRenewal(admission.studentId, { seatLabel: 'S2' }), {
      amountPaise: 1_000_00,
      dues,
    });
  await library.acceptMutation(buildRenewal());

  expect(await listOutcomes(buildRenewal())).toEqual(['duplicate', 'returned']);
});

describe('a refused return of a ₹300 deposit', () => {
  const buildReturn = () => listHeldMoneyMutations(studentId, library.today)[1];

  test('can be a copy once that return is saved', async () => {
    await library.acceptMutation(buildDeposit(studentId, library.today, 300_00));
    await library.acceptMutation(buildReturn());

    expect(await listOutcomes(buildReturn())).toEqual(['duplicate', 'returned']);
  });

  test('is no copy while no return is saved', async () => {
    expect(await listOutcomes(buildReturn())).toEqual(['returned']);
  });
});
