import {
  buildDeparture,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getShiftName } from '../../../i18n';
import { getSeatMap } from './seatMap';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture({ seatCount: 20 });
});

function getCurrentSeatMap() {
  return getSeatMap(library.view, library.today);
}

function listFreeCounts() {
  return getCurrentSeatMap().shiftCounts.map(({ shiftId, freeCount }) => [
    getShiftName(library.view, shiftId),
    freeCount,
  ]);
}

test('has one Full day row in a library without shifts', () => {
  expect(listFreeCounts()).toEqual([['Full day', 20]]);
});

test('sorts S2 before S10', () => {
  const labels = getCurrentSeatMap().summaries.map(({ seat }) => seat.label);
  expect(labels.slice(0, 3)).toEqual(['S1', 'S2', 'S3']);
});

test('counts a full-day membership in every shift', async () => {
  await library.addShiftPlan();
  await library.admitStudent();
  expect(listFreeCounts()).toEqual([
    ['Morning', 19],
    ['Evening', 19],
  ]);
});

test('counts a shift membership in each shift that its hours overlap', async () => {
  const { planId, morningId } = await library.addShiftPlan();
  await library.addShift({ name: 'Midday', startTime: '10:00', endTime: '16:00' });
  await library.admitStudent({ planId, shiftId: morningId });
  expect(listFreeCounts()).toEqual([
    ['Morning', 19],
    ['Midday', 19],
    ['Evening', 20],
  ]);
});

test('lists the occupants of a seat by shift', async () => {
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  await library.admitStudent({ planId, shiftId: eveningId });
  await library.admitStudent({ planId, shiftId: morningId });
  const [{ occupants }] = getCurrentSeatMap().summaries;
  expect(occupants.flatMap((occupant) => occupant.shiftIds)).toEqual([morningId, eveningId]);
});

test('shows a later booking on a seat that is free today', async () => {
  await library.admitStudent({ startDate: '2027-01-11' });
  expect(getCurrentSeatMap().summaries[0]).toMatchObject({
    occupants: [],
    laterBookings: [{ startDate: '2027-01-11' }],
  });
});

test.each([
  ['2027-02-08', 19],
  ['2027-02-09', 20],
])('on %s has %i free seats when a membership ends on 8 Feb', async (today, expectedCount) => {
  await library.admitStudent();
  expect(getSeatMap(library.view, today).freeAllDayCount).toBe(expectedCount);
});

test('frees the seat of a student who left', async () => {
  const { studentId } = await library.admitStudent();
  await library.acceptMutation(buildDeparture(studentId));
  expect(getCurrentSeatMap().freeAllDayCount).toBe(20);
});

test('leaves an inactive seat out of the counts', async () => {
  await library.acceptMutation({
    type: 'editSeat',
    input: { seatId: library.getSeatId('S1'), changes: { isActive: false } },
  });
  expect(getCurrentSeatMap()).toMatchObject({ activeSeatCount: 19, freeAllDayCount: 19 });
});
