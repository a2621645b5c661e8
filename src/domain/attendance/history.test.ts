import { randomUUID } from 'node:crypto';

import { buildDeparture, createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildRound } from '../../../test/support/mutations/hallMutations';
import { ALL_DATES } from '../index';
import { getRecentAttendance, listStudentAttendance } from '.';

/** Asha has S1 for the full day from 10 Jan. Today is 20 Jan. */
async function createAttendanceLibrary() {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ name: 'Asha', mobile: '9123400001' });
  library.today = '2027-01-20';
  const markDay = (day: number, idsField: string, shiftId: string | null = null) =>
    library.acceptMutation(
      buildRound({ date: `2027-01-${day}`, shiftId, [idsField]: [studentId] }),
    );
  const getAttendance = () => getRecentAttendance(library.view, library.today, studentId);
  return { library, studentId, markDay, getAttendance };
}

describe('recordAttendance', () => {
  test('a round of 500 students writes one record', async () => {
    const library = await createLibraryFixture();
    const presentIds = Array.from({ length: 500 }, () => randomUUID());
    expect((await library.acceptMutation(buildRound({ presentIds }))).changes).toHaveLength(1);
  });

  test('the rounds of a month share one record', async () => {
    const { library, studentId, markDay } = await createAttendanceLibrary();
    await markDay(13, 'absentIds');
    await markDay(11, 'presentIds');
    expect(library.view.listRecords('attendance')).toMatchObject([
      { id: '2027-01_fullDay', marksByStudentId: { [studentId]: '----------P-A' } },
    ]);
  });

  test.each([
    ['presentIds', 'absentIds'],
    ['absentIds', 'presentIds'],
  ])('a student in %s on one phone and in %s on another is present', async (first, second) => {
    const { markDay, getAttendance } = await createAttendanceLibrary();
    await markDay(20, first);
    await markDay(20, second);
    expect(getAttendance().presentCount).toBe(1);
  });

  test('a correction makes a present student absent', async () => {
    const { markDay, getAttendance } = await createAttendanceLibrary();
    await markDay(20, 'presentIds');
    await markDay(20, 'correctedIds');
    expect(getAttendance().presentCount).toBe(0);
  });

  test('a round for tomorrow is refused', async () => {
    const library = await createLibraryFixture();
    const rejection = await library.getRejection(buildRound({ date: '2027-01-11' }));
    expect(rejection).toEqual({ code: 'futureDate' });
  });
});

describe("a student's attendance", () => {
  test('a day without a round counts as neither present nor absent', async () => {
    const { markDay, getAttendance } = await createAttendanceLibrary();
    await markDay(11, 'presentIds');
    await markDay(15, 'absentIds');
    expect(getAttendance()).toMatchObject({ presentCount: 1, roundDayCount: 2 });
  });

  test('one present mark in any shift makes the day present', async () => {
    const { library, markDay, getAttendance } = await createAttendanceLibrary();
    const { morningId, eveningId } = await library.addShiftPlan();
    await markDay(11, 'presentIds', morningId);
    await markDay(11, 'absentIds', eveningId);
    expect(getAttendance()).toMatchObject({ presentCount: 1, roundDayCount: 1 });
  });

  test.each([
    [[15, 18], null],
    [[15, 18, 20], 6],
  ])('missing the rounds of days %j gives %j unseen days', async (days, expectedCount) => {
    const { markDay, getAttendance } = await createAttendanceLibrary();
    await markDay(14, 'presentIds');
    for (const day of days) await markDay(day, 'absentIds');
    expect(getAttendance().unseenDayCount).toBe(expectedCount);
  });
});

describe('personal data', () => {
  test('a stored month has no name or mobile', async () => {
    const { library, markDay } = await createAttendanceLibrary();
    await markDay(11, 'presentIds');
    expect(JSON.stringify(library.view.listRecords('attendance'))).not.toMatch(/Asha|9123400001/);
  });

  test.each(['eraseStudent', 'deleteStudent'])('after %s no list has them', async (type) => {
    const { library, studentId, markDay, getAttendance } = await createAttendanceLibrary();
    await markDay(11, 'presentIds');
    await library.acceptMutation(buildDeparture(studentId));
    await library.acceptMutation({ type, input: { studentId } });
    expect([listStudentAttendance(library.view, ALL_DATES), getAttendance()]).toEqual([[], null]);
  });
});
