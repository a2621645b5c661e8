import { buildDeparture, createLibraryFixture } from '../../../test/support/libraryFixture';
import { getPlanningFigures } from './planning';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

let library;

// Three students join on 10 Jan and end on 8 Feb. One renews to 10 Mar, and one leaves on 9 Feb.
beforeEach(async () => {
  library = await createLibraryFixture();
  const renewer = await library.admitStudent({ seatLabel: 'S1' });
  const leaver = await library.admitStudent({ seatLabel: 'S2' });
  await library.admitStudent({ seatLabel: 'S3' });
  await library.renewMembership(renewer.studentId);
  await library.acceptMutation(buildDeparture(leaver.studentId), { today: '2027-02-09' });
});

test.each([
  [JANUARY, { admissionCount: 3, departureCount: 0 }],
  [FEBRUARY, { admissionCount: 0, departureCount: 1 }],
])('admissions and leavers count on their own dates in %j', (period, expectedCounts) => {
  expect(getPlanningFigures(library.view, '2027-02-15', period)).toMatchObject(expectedCounts);
});

test('the renewed share is of the memberships that have ended', () => {
  expect(getPlanningFigures(library.view, '2027-02-15', FEBRUARY)).toMatchObject({
    endedCount: 3,
    renewedCount: 1,
  });
});

test('a membership on its last day has not ended', () => {
  expect(getPlanningFigures(library.view, '2027-02-08', FEBRUARY).endedCount).toBe(0);
});

test.each([
  ['2027-02-08', { renewalCount: 1, totalPaise: 800_00 }],
  ['2027-02-09', { renewalCount: 1, totalPaise: 800_00 }],
  ['2027-03-11', { renewalCount: 0, totalPaise: 0 }],
])('on %s the forecast has those who end within 30 days', (today, expectedForecast) => {
  expect(getPlanningFigures(library.view, today, FEBRUARY).forecast).toEqual(expectedForecast);
});

test("the forecast is at the plan's present price", async () => {
  const input = { planId: library.planId, changes: { pricePaise: 900_00 } };
  await library.acceptMutation({ type: 'editPlan', input });

  expect(getPlanningFigures(library.view, '2027-02-15', FEBRUARY).forecast.totalPaise).toBe(900_00);
});
