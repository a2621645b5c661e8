import {
  buildDeparture,
  buildRejoin,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getStudentRoster, getStudentSummary } from './studentRoster';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function getSummary(studentId: string, today = library.today) {
  return getStudentSummary(library.view, today, studentId);
}

test('lists expiring students by the earliest end date', async () => {
  await library.admitStudent({ name: 'Student A', endDate: '2027-01-13' });
  await library.admitStudent({ name: 'Student B', seatLabel: 'S2', endDate: '2027-01-11' });
  const { expiring } = getStudentRoster(library.view, library.today).summariesByStatus;
  expect(expiring.map(({ student }) => student.name)).toEqual(['Student B', 'Student A']);
});

test('makes a student active at once on an early renewal', async () => {
  const { studentId } = await library.admitStudent({ endDate: '2027-01-13' });
  await library.renewMembership(studentId, { startDate: '2027-01-14' });
  expect(getSummary(studentId).status).toBe('active');
});

test('follows a change of expiringDays', async () => {
  const { studentId } = await library.admitStudent({ endDate: '2027-01-17' });
  expect(getSummary(studentId).status).toBe('active');
  await library.acceptMutation({ type: 'editLibrary', input: { changes: { expiringDays: 7 } } });
  expect(getSummary(studentId).status).toBe('expiring');
});

test.each([
  ['the one covering today', '2027-02-08', 'S1'],
  ['the next one in a gap', '2027-02-15', 'S2'],
  ['the last one after all have ended', '2027-06-01', 'S2'],
])('takes as the current membership %s', async (_description, today, expectedLabel) => {
  const { studentId } = await library.admitStudent();
  await library.renewMembership(studentId, { seatLabel: 'S2', startDate: '2027-03-01' });
  expect(getSummary(studentId, today).seatLabel).toBe(expectedLabel);
});

test('keeps the dues of a left student in the total', async () => {
  const { studentId } = await library.admitStudent({ paidPaise: 500_00 });
  await library.acceptMutation(buildDeparture(studentId));
  expect(getStudentRoster(library.view, library.today).totalDuePaise).toBe(300_00);
});

test('marks a student whose renewal has not synced', async () => {
  const { studentId } = await library.admitStudent();
  await library.renewMembership(studentId, {}, { isPending: true });
  expect(getSummary(studentId).isPendingSync).toBe(true);
});

test('keeps the summary object of a student whose records did not change', async () => {
  const { studentId } = await library.admitStudent();
  const summary = getSummary(studentId);
  await library.admitStudent({ seatLabel: 'S2' });
  expect(getSummary(studentId)).toBe(summary);
});

describe('after leaving a yearly membership on S1 and rejoining on S2 until 12 Jan', () => {
  let studentId: string;

  beforeEach(async () => {
    ({ studentId } = await library.admitStudent({ endDate: '2028-01-09' }));
    await library.acceptMutation(buildDeparture(studentId));
    const seatId = library.getSeatId('S2');
    await library.acceptMutation(
      buildRejoin({ studentId, planId: library.planId, seatId, endDate: '2027-01-12' }),
    );
  });

  test('takes the status from the new membership', () => {
    expect(getSummary(studentId).status).toBe('expiring');
  });

  test('shows S2 once the student has left again', async () => {
    await library.acceptMutation(buildDeparture(studentId), { today: '2027-01-12' });
    expect(getSummary(studentId).seatLabel).toBe('S2');
  });
});
