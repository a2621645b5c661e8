import {
  buildDeparture,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import {
  buildLockerLoan,
  buildLockerRelease,
  buildLockers,
} from '../../../test/support/pauseActions';
import { getRenewalQuote } from '../index';
import { calculateLockerChargePaise, getLockerList } from './lockers';
import { searchLockers } from './lockerSearch';

let library: LibraryFixture;
let ashaId: string;
let belaId: string;
let givenId: string;
let freeId: string;

beforeEach(async () => {
  library = await createLibraryFixture();
  ashaId = (await library.admitStudent({ name: 'Asha' })).studentId;
  belaId = (await library.admitStudent({ name: 'Bela', seatLabel: 'S2' })).studentId;
  const lockers = buildLockers(['L10', 'L2']);
  [givenId, freeId] = lockers.input.lockers.map(({ id }) => id);
  await library.acceptMutation(lockers);
  await library.acceptMutation(buildLockerLoan(givenId, ashaId));
});

function getList() {
  return getLockerList(library.view, library.today);
}

test('the list is in natural order, with its totals', () => {
  expect(getList()).toMatchObject({
    rows: [{ locker: { label: 'L2' } }, { locker: { label: 'L10' }, student: { name: 'Asha' } }],
    givenCount: 1,
    monthlyPaise: 100_00,
  });
});

test.each(['l10', 'asha'])('a search for %s finds L10', (searchText) => {
  expect(searchLockers(getList().rows, searchText)).toMatchObject([{ locker: { label: 'L10' } }]);
});

test('a second phone cannot give out the same locker', async () => {
  expect(await library.getRejection(buildLockerLoan(givenId, belaId))).toEqual({
    code: 'lockerTaken',
    label: 'L10',
    studentId: ashaId,
    lastChange: { userId: 'owner', date: '2027-01-10' },
  });
});

test('a student holds one locker', async () => {
  expect(await library.getRejection(buildLockerLoan(freeId, ashaId))).toEqual({
    code: 'studentHasLocker',
    label: 'L10',
  });
});

test('a student who has left gets none', async () => {
  await library.acceptMutation(buildDeparture(belaId));
  expect(await library.getRejection(buildLockerLoan(freeId, belaId))).toMatchObject({
    code: 'studentLeft',
  });
});

test('a late return does not take the locker from its next holder', async () => {
  const release = buildLockerRelease(library.getRecord('lockers', givenId));
  await library.acceptMutation(release);
  await library.acceptMutation(buildLockerLoan(givenId, belaId));
  expect(await library.getRejection(release)).toMatchObject({ code: 'lockerChanged' });
});

test('a locker that is given out cannot be deleted', async () => {
  const mutation = { type: 'deleteLocker', input: { lockerId: givenId } };
  expect(await library.getRejection(mutation)).toMatchObject({ code: 'lockerTaken' });
});

test('a student who holds a locker cannot be deleted', async () => {
  const mutation = { type: 'deleteStudent', input: { studentId: ashaId } };
  expect(await library.getRejection(mutation)).toMatchObject({ code: 'studentHasLocker' });
});

test("a late edit does not overwrite another phone's price", async () => {
  const buildEdit = (pricePaise) => ({
    type: 'editLocker',
    input: {
      lockerId: freeId,
      changes: { pricePaise },
      expectedFields: { label: 'L2', pricePaise: 100_00 },
    },
  });
  await library.acceptMutation(buildEdit(120_00));
  expect(await library.getRejection(buildEdit(150_00))).toMatchObject({ code: 'lockerChanged' });
});

test('labels are unique without regard to case', async () => {
  expect(await library.getRejection(buildLockers(['l2']))).toEqual({
    code: 'duplicateLockerLabel',
    label: 'l2',
  });
});

test('a library has at most 500 lockers', async () => {
  const labels = Array.from({ length: 499 }, (_, index) => `B${index}`);
  expect(await library.getRejection(buildLockers(labels))).toEqual({
    code: 'limitReached',
    limitName: 'lockerCount',
  });
});

test.each([
  [3, 'month', 300_00],
  [30, 'day', 100_00],
  [7, 'day', 23_00],
] as const)(
  '₹100 a month over %i of unit %s is %i paise',
  (unitCount, durationUnit, expectedPaise) => {
    expect(calculateLockerChargePaise({ pricePaise: 100_00 }, { unitCount, durationUnit })).toBe(
      expectedPaise,
    );
  },
);

test("the holder's renewal of an ₹800 plan is quoted at ₹900", () => {
  expect(getRenewalQuote(library.view, library.today, ashaId).totalPaise).toBe(900_00);
});
