import { randomUUID } from 'node:crypto';

import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildRoom, buildRound } from '../../../test/support/mutations/hallMutations';
import { buildRoundInput, countAttendees, getRound, markAttendees } from './round';
import { listRoundActions } from './roundActions';

/** Asha has paid for S1 from 10 Jan to 8 Feb, and the grace is 5 days. */
async function createRoundLibrary() {
  const library = await createLibraryFixture({ graceDays: 5 });
  const asha = await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
  const openRound = (overrides = {}) =>
    getRound(library.view, library.today, {
      date: library.today,
      shiftId: null,
      floorId: undefined,
      ...overrides,
    });
  const listActions = (isPresent: boolean) => {
    const round = openRound();
    const draft = markAttendees({}, round.attendees, isPresent);
    return listRoundActions(library.view, library.today, { round, draft });
  };
  return { library, asha, openRound, listActions };
}

async function pauseFromToday(library, { studentId, membershipId }) {
  const membership = library.getRecord('memberships', membershipId);
  const pause = { id: randomUUID(), kind: 'pause', isSeatKept: true, reason: '' };
  const pauses = [{ ...pause, startDate: library.today, endDate: '2027-01-25' }];
  library.view = library.view.withChanges([
    { collectionName: 'memberships', record: { ...membership, studentId, pauses } },
  ]);
}

describe('who is in a round', () => {
  test('a student of another shift is not', async () => {
    const { library, openRound } = await createRoundLibrary();
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    await library.admitStudent({ name: 'Bala', seatLabel: 'S2', planId, shiftId: eveningId });
    expect(openRound({ shiftId: morningId }).attendees).toHaveLength(1);
  });

  test('a student of another room is not', async () => {
    const { library, openRound } = await createRoundLibrary();
    await library.acceptMutation(buildRoom({ cells: [library.getSeatId('S2')] }));
    expect(openRound().attendees).toEqual([]);
  });

  test('an unreserved student is, without a seat', async () => {
    const { library, openRound } = await createRoundLibrary();
    const planId = await library.addPlan({ isUnreserved: true });
    await library.admitStudent({ name: 'Bala', planId, seatId: null });
    expect(openRound().attendees[1]).toMatchObject({ seatId: null, isExpected: true });
  });

  test('a late student is, on their old seat', async () => {
    const { library, openRound } = await createRoundLibrary();
    library.today = '2027-02-12';
    expect(openRound().attendees).toMatchObject([
      { seatId: library.getSeatId('S1'), expiredDays: 4, isExpected: true },
    ]);
  });

  test('a late student whose seat was sold has no seat', async () => {
    const { library, openRound } = await createRoundLibrary();
    library.today = '2027-02-12';
    await library.admitStudent({ name: 'Bala' });
    const seatIds = openRound().attendees.map(({ seatId }) => seatId);
    expect(seatIds).toEqual([null, library.getSeatId('S1')]);
  });

  test('a student past the grace is not', async () => {
    const { library, openRound } = await createRoundLibrary();
    library.today = '2027-02-14';
    expect(openRound().attendees).toEqual([]);
  });
});

describe('saving a round', () => {
  test('an unmarked student is absent', async () => {
    const { asha, openRound } = await createRoundLibrary();
    expect(buildRoundInput(openRound(), {}).absentIds).toEqual([asha.studentId]);
  });

  test('a paused student is neither absent nor counted', async () => {
    const { library, asha, openRound } = await createRoundLibrary();
    await pauseFromToday(library, asha);
    const round = openRound();
    expect([buildRoundInput(round, {}).absentIds, countAttendees(round, {}).studentCount]).toEqual([
      [],
      0,
    ]);
  });

  test('unmarking a saved mark is a correction', async () => {
    const { library, asha, openRound } = await createRoundLibrary();
    await library.acceptMutation(buildRound({ presentIds: [asha.studentId] }));
    const round = openRound();
    const draft = markAttendees({}, round.attendees, false);
    expect(buildRoundInput(round, draft).correctedIds).toEqual([asha.studentId]);
  });

  test("a tap that was undone does not remove another phone's later mark", async () => {
    const { library, asha, openRound } = await createRoundLibrary();
    const { attendees } = openRound();
    const draft = markAttendees(markAttendees({}, attendees, true), attendees, false);
    await library.acceptMutation(buildRound({ presentIds: [asha.studentId] }));
    expect(buildRoundInput(openRound(), draft).correctedIds).toEqual([]);
  });
});

describe('what to act on', () => {
  async function createUnseenLibrary() {
    const context = await createRoundLibrary();
    context.library.today = '2027-01-15';
    for (const date of ['2027-01-10', '2027-01-12', '2027-01-15'])
      await context.library.acceptMutation(
        buildRound({ date, absentIds: [context.asha.studentId] }),
      );
    return context;
  }

  test('a late student who is here', async () => {
    const { library, listActions } = await createRoundLibrary();
    library.today = '2027-02-12';
    expect(listActions(true)).toMatchObject([{ kind: 'late', dayCount: 4 }]);
  });

  test('a student who is here and owes', async () => {
    const { library, listActions } = await createRoundLibrary();
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 600_00 });
    expect(listActions(true)).toMatchObject([{ kind: 'owing', summary: { duePaise: 200_00 } }]);
  });

  test('a student who missed three rounds', async () => {
    const { listActions } = await createUnseenLibrary();
    expect(listActions(false)).toMatchObject([{ kind: 'notSeen', dayCount: 6 }]);
  });

  test('not one who has since been paused', async () => {
    const { library, asha, listActions } = await createUnseenLibrary();
    await pauseFromToday(library, asha);
    expect(listActions(false)).toEqual([]);
  });
});
