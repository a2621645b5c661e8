import { buildDeparture, createLibraryFixture } from '../../../test/support/libraryFixture';
import { toShiftIds } from '../plans/shifts';
import { searchSeats } from './map/seatSearch';
import { getSeatAvailability } from './seatAvailability';

async function createSeatFixture(seatCount = 3) {
  const library = await createLibraryFixture({ seatCount });
  function getAvailability(overrides = {}) {
    const request = {
      studentId: 'new',
      shiftIds: [],
      startDate: '2027-01-10',
      endDate: '2027-02-08',
    };
    return getSeatAvailability(library.view, '2027-01-10', { ...request, ...overrides });
  }
  return { library, getAvailability };
}

describe('getSeatAvailability', () => {
  test('suggests the first free seat and names the occupant of a taken one', async () => {
    const { library, getAvailability } = await createSeatFixture();
    const { studentId } = await library.admitStudent({ seatLabel: 'S1' });

    const availability = getAvailability();

    expect(availability.freeCount).toBe(2);
    expect(availability.suggestedSeatId).toBe(library.getSeatId('S2'));
    expect(availability.options[0]?.conflict).toMatchObject({ studentId, endDate: '2027-02-08' });
  });

  test('shares a seat between shifts that do not overlap, but not with a full day', async () => {
    const { library, getAvailability } = await createSeatFixture(1);
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    await library.admitStudent({ planId, shiftIds: [morningId] });

    const freeCounts = [morningId, eveningId, null].map(
      (shiftId) => getAvailability({ shiftIds: toShiftIds(shiftId) }).freeCount,
    );

    expect(freeCounts).toEqual([0, 1, 0]);
  });

  test.each([
    ['2027-01-05', 'S2'],
    ['2027-01-04', 'S1'],
  ])(
    'with expiringDays 5 and a holder of S1 who expired on %s, suggests %s',
    async (endDate, label) => {
      const { library, getAvailability } = await createSeatFixture();
      await library.admitStudent({ startDate: '2026-12-06', endDate });

      expect(getAvailability().suggestedSeatId).toBe(library.getSeatId(label));
    },
  );

  test('keeps the seat of a recently expired holder free, and names the holder', async () => {
    const { library, getAvailability } = await createSeatFixture();
    const { studentId } = await library.admitStudent({ startDate: '2026-12-10' });

    expect(getAvailability().options[0]).toMatchObject({
      conflict: null,
      recentHolder: { studentId },
    });
  });

  test('suggests the old seat of a student who renewed on another', async () => {
    const { library, getAvailability } = await createSeatFixture();
    const { studentId } = await library.admitStudent({ startDate: '2026-12-10' });
    await library.renewMembership(studentId, { seatLabel: 'S3', startDate: '2027-01-10' });

    expect(getAvailability().suggestedSeatId).toBe(library.getSeatId('S1'));
  });

  test('suggests the seat of a student who left', async () => {
    const { library, getAvailability } = await createSeatFixture();
    const { studentId } = await library.admitStudent();
    await library.acceptMutation(buildDeparture(studentId));

    expect(getAvailability().suggestedSeatId).toBe(library.getSeatId('S1'));
  });

  test('counts a booking that starts on the last day as a conflict', async () => {
    const { library, getAvailability } = await createSeatFixture();
    await library.admitStudent({ startDate: '2027-02-08' });

    expect(getAvailability().options[0]?.conflict).toMatchObject({ startDate: '2027-02-08' });
  });

  test('reports a booking that starts after the last day on a free seat', async () => {
    const { library, getAvailability } = await createSeatFixture();
    await library.admitStudent({ startDate: '2027-02-09' });

    expect(getAvailability().options[0]).toMatchObject({
      conflict: null,
      laterBooking: { startDate: '2027-02-09' },
    });
  });

  test("ignores the student's own memberships", async () => {
    const { library, getAvailability } = await createSeatFixture();
    const { studentId } = await library.admitStudent();

    expect(getAvailability({ studentId }).freeCount).toBe(3);
  });

  test('omits an inactive seat', async () => {
    const { library, getAvailability } = await createSeatFixture();
    const input = { seatId: library.getSeatId('S1'), changes: { isActive: false } };
    await library.acceptMutation({ type: 'editSeat', input });

    expect(getAvailability().options.map(({ seat }) => seat.label)).toEqual(['S2', 'S3']);
  });
});

describe('searchSeats', () => {
  test('matches part of a label in natural order, whatever the case and spaces', async () => {
    const { getAvailability } = await createSeatFixture(11);

    const matches = searchSeats(getAvailability().options, ' s1 ');

    expect(matches.map(({ seat }) => seat.label)).toEqual(['S1', 'S10', 'S11']);
  });
});
