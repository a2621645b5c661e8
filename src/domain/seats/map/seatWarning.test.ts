import { createLibraryFixture, type LibraryFixture } from '../../../../test/support/libraryFixture';
import { getSeatMap } from './seatMap';
import { listSeatWarnings } from './seatWarning';

function listWarnings({ view, today }: LibraryFixture, overrides: object) {
  const booking = {
    studentId: 'new',
    seatId: null,
    shiftIds: [],
    startDate: today,
    endDate: '2027-02-08',
  };
  return listSeatWarnings(view, today, { ...booking, ...overrides });
}

describe('an unreserved plan', () => {
  /** One seat is taken. */
  async function createHall(freeCount: number, unreservedCount: number) {
    const library = await createLibraryFixture({ seatCount: freeCount + 1 });
    await library.admitStudent();
    const planId = await library.addPlan({ isUnreserved: true });
    const studentIds = [];
    for (let index = 0; index < unreservedCount; index += 1) {
      studentIds.push((await library.admitStudent({ planId, seatId: null })).studentId);
    }
    return { library, planId, studentIds };
  }

  test('is counted apart: 22 free and 9 unreserved', async () => {
    const { library } = await createHall(22, 9);

    expect(getSeatMap(library.view, library.today).shiftCounts).toEqual([
      { shiftId: null, takenCount: 1, freeCount: 22, unreservedCount: 9 },
    ]);
  });

  test('cannot hold a seat', async () => {
    const { library, planId } = await createHall(1, 0);

    expect(await library.getRejection(library.buildAdmission({ planId, seatLabel: 'S2' }))).toEqual(
      { code: 'planSeatMismatch' },
    );
  });

  test('is the only kind that is sold without a seat', async () => {
    const { library } = await createHall(1, 0);

    expect(await library.getRejection(library.buildAdmission({ seatId: null }))).toEqual({
      code: 'planSeatMismatch',
    });
  });

  test('is sold up to the free seats without a warning', async () => {
    const { library } = await createHall(2, 1);

    expect(listWarnings(library, {})).toEqual([]);
  });

  test('warns of a sale past the free seats', async () => {
    const { library } = await createHall(2, 2);

    expect(listWarnings(library, {})).toEqual([
      { kind: 'overbooked', shiftId: null, freeCount: 2, unreservedCount: 2 },
    ]);
  });

  test('warns of reserving a seat that its students need', async () => {
    const { library } = await createHall(2, 2);

    expect(listWarnings(library, { seatId: library.getSeatId('S2') })).toMatchObject([
      { kind: 'overbooked' },
    ]);
  });

  test('is renewed in an overbooked hall without a warning', async () => {
    const { library, studentIds } = await createHall(1, 3);
    const renewal = { studentId: studentIds[0], startDate: '2027-01-10' };

    expect(listWarnings(library, renewal)).toEqual([]);
  });
});

describe('the seat of a student who ended on 6 Jan', () => {
  async function createHall(graceDays: number) {
    const library = await createLibraryFixture({ graceDays });
    const { studentId } = await library.admitStudent({ startDate: '2026-12-08' });
    return { library, studentId, seatId: library.getSeatId('S1') };
  }

  test('goes to someone else with a warning within the grace', async () => {
    const { library, studentId, seatId } = await createHall(5);

    expect(listWarnings(library, { seatId })).toEqual([
      { kind: 'lateHolder', studentId, seatId, lateDays: 4 },
    ]);
  });

  test('goes to someone else without a warning after the grace', async () => {
    const { library, seatId } = await createHall(3);

    expect(listWarnings(library, { seatId })).toEqual([]);
  });

  test('goes to that student without a warning', async () => {
    const { library, studentId, seatId } = await createHall(5);

    expect(listWarnings(library, { seatId, studentId })).toEqual([]);
  });
});
