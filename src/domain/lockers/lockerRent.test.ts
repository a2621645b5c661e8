import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import {
  buildLockerLoan,
  buildLockerRelease,
  buildLockers,
} from '../../../test/support/pauseActions';
import { applyAndReview } from '../../../test/support/reviewActions';
import { sumInvoiceDues } from '../billing/invoices/invoices';
import { getLockerRents } from './lockerRent';

let library: LibraryFixture;
let studentId: string;
let lockerId: string;

// 10 Jan to 8 Feb is paid, without a locker. L1 costs ₹100 a month.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId } = await library.admitStudent({ paidPaise: 800_00 }));
  const lockers = buildLockers(['L1']);
  lockerId = lockers.input.lockers[0].id;
  await library.acceptMutation(lockers);
});

function buildChargedLoan() {
  const locker = library.getRecord('lockers', lockerId);
  const rents = getLockerRents(library.view, library.today, { studentId, locker });
  return { type: 'giveLocker', input: { lockerId, studentId, rents } } as const;
}

async function returnLocker() {
  await library.acceptMutation(buildLockerRelease(library.getRecord('lockers', lockerId)));
}

function getDuePaise() {
  return sumInvoiceDues(library.view.listStudentRecords('invoices', studentId));
}

test.each([
  ['2027-01-10', 100_00],
  ['2027-01-25', 50_00],
  ['2027-02-09', 0],
])('a locker that is given on %s adds %i paise to the due', async (date, expectedDuePaise) => {
  library.today = date;
  await library.acceptMutation(buildChargedLoan());

  expect(getDuePaise()).toBe(expectedDuePaise);
});

test('returning a locker, renewing and giving it again charges the renewal, and nothing twice', async () => {
  await library.acceptMutation(buildChargedLoan());
  library.today = '2027-02-05';
  await returnLocker();
  const { invoiceId } = await library.renewMembership(studentId, { paidPaise: 800_00 });
  await library.acceptMutation(buildChargedLoan());

  expect(library.getRecord('invoices', invoiceId)).toMatchObject({
    amountPaise: 900_00,
    charges: [{ kind: 'locker', name: 'L1', amountPaise: 100_00 }],
  });
  expect(getDuePaise()).toBe(200_00);
});

describe('rent for days that another phone has billed since', () => {
  let lateLoan: ReturnType<typeof buildChargedLoan>;

  beforeEach(async () => {
    lateLoan = buildChargedLoan();
    await library.acceptMutation(buildChargedLoan());
    await returnLocker();
  });

  test('is refused', async () => {
    expect(await library.getRejection(lateLoan)).toMatchObject({ code: 'invoiceChanged' });
  });

  test('is left out for a member who cannot read invoices', async () => {
    await library.acceptMutation(lateLoan, { member: buildManager(['students']) });

    expect(getDuePaise()).toBe(100_00);
  });
});

test('To review lists a locker that is given without its rent', async () => {
  expect(await applyAndReview(library, buildLockerLoan(lockerId, studentId))).toMatchObject([
    {
      kind: 'unbilledLocker',
      studentId,
      previous: { amountPaise: 100_00 },
      next: { amountPaise: 0 },
    },
  ]);
});

test('To review leaves out a locker that is given with its rent', async () => {
  expect(await applyAndReview(library, buildChargedLoan())).toEqual([]);
});
