import { randomUUID } from 'node:crypto';

import {
  buildDeparture,
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildPause, buildReturn } from '../../../test/support/pauseActions';
import { getResumablePeriods, getResumedBookings } from '../memberships/resumption';
import { listFollowUps } from '../messages/followUps';
import { getSeatAvailability } from '../seats/seatAvailability';
import { getStudentSummary } from '../students/lists/studentRoster';
import { countBilledDays } from './pausedDays';
import { previewPause } from './schedulePreview';

const TEN_DAYS = { startDate: '2026-12-24', endDate: '2027-01-02' };
const withoutFees = { member: buildManager(['students', 'seats']) };

let library: LibraryFixture;
let studentId: string;
let membershipId: string;

beforeEach(async () => {
  library = await createLibraryFixture();
  library.today = '2026-12-20';
  const period = { startDate: '2026-12-15', endDate: '2027-01-14' };
  ({ studentId, membershipId } = await library.admitStudent(period));
});

function getMembership(id = membershipId) {
  return library.getRecord('memberships', id);
}

async function pauseStudent(fields = {}) {
  const mutation = buildPause(library, studentId, { ...TEN_DAYS, ...fields });
  await library.acceptMutation(mutation);
  return mutation.input.pause.id;
}

function buildEdit(changes) {
  return { type: 'editMembership', input: { membershipId, changes } };
}

describe('a pause', () => {
  test('from 24 Dec to 2 Jan ends 15 Dec–14 Jan on 24 Jan', async () => {
    await pauseStudent();
    expect(getMembership().endDate).toBe('2027-01-24');
  });

  test('that is entered late cannot add past days on which another student had the seat', async () => {
    library.today = '2027-01-20';
    const seatLabel = library.getRecord('seats', getMembership().seatId).label;
    await library.admitStudent({ seatLabel, startDate: '2027-01-20', endDate: '2027-02-18' });
    library.today = '2027-03-01';

    const outcome = await library.applyMutation(buildPause(library, studentId, TEN_DAYS));

    expect(outcome).toMatchObject({ rejection: { code: 'seatConflict' } });
  });

  test('moves later renewals by its days', async () => {
    const renewal = await library.renewMembership(studentId, { startDate: '2027-01-15' });
    await pauseStudent();
    expect(getMembership(renewal.membershipId)).toMatchObject({
      startDate: '2027-01-25',
      endDate: '2027-02-23',
    });
  });

  test('that runs past the end date keeps the remaining days for afterwards', async () => {
    await pauseStudent({ startDate: '2027-01-13', endDate: '2027-01-31' });
    expect(getMembership().endDate).toBe('2027-02-02');
  });

  test("keeps the dates of a renewal's pause, which the longer membership takes over", async () => {
    const renewal = await library.renewMembership(studentId, { startDate: '2027-01-15' });
    await pauseStudent({ startDate: '2027-01-20', endDate: '2027-01-21' });
    await pauseStudent();
    expect([getMembership(), getMembership(renewal.membershipId)]).toMatchObject([
      { endDate: '2027-01-26', pauses: [TEN_DAYS, { startDate: '2027-01-20' }] },
      { startDate: '2027-01-27', endDate: '2027-02-25', pauses: [] },
    ]);
  });

  test.each([
    [true, 'seatConflict'],
    [false, undefined],
  ])('with isSeatKept %s answers a booking of its days with %s', async (isSeatKept, code) => {
    await pauseStudent({ isSeatKept });
    expect((await library.getRejection(library.buildAdmission(TEN_DAYS)))?.code).toBe(code);
  });

  test.each([
    ['2026-12-24', '2027-06-21', undefined],
    ['2026-12-24', '2027-06-22', 'invalidPause'],
    ['2026-12-24', '2026-12-23', 'invalidPause'],
    ['2027-01-15', '2027-01-16', 'pauseOutsideMembership'],
  ])('from %s to %s gives %s', async (startDate, endDate, code) => {
    const mutation = buildPause(library, studentId, { startDate, endDate });
    expect((await library.getRejection(mutation))?.code).toBe(code);
  });

  test('cannot overlap another', async () => {
    await pauseStudent();
    const mutation = buildPause(library, studentId, {
      startDate: '2027-01-02',
      endDate: '2027-01-05',
    });
    expect(await library.getRejection(mutation)).toEqual({ code: 'pauseOverlap', ...TEN_DAYS });
  });

  test('saved twice adds its days once', async () => {
    const mutation = buildPause(library, studentId, TEN_DAYS);
    await library.acceptMutation(mutation);
    await library.applyMutation(mutation);
    expect(getMembership().endDate).toBe('2027-01-24');
  });

  test('that arrives after a renewal is refused, and names the sale', async () => {
    const mutation = buildPause(library, studentId, TEN_DAYS);
    await library.renewMembership(studentId, { startDate: '2027-01-15' });
    expect(await library.getRejection(mutation)).toMatchObject({
      code: 'membershipChanged',
      change: { action: 'sale', userId: 'owner' },
    });
  });

  test('that arrives after Mark left is refused, and names the release', async () => {
    const mutation = buildPause(library, studentId, TEN_DAYS);
    await library.acceptMutation(buildDeparture(studentId));
    expect(await library.getRejection(mutation)).toMatchObject({ change: { action: 'release' } });
  });

  test('leaves the status alone', async () => {
    await pauseStudent();
    expect(getStudentSummary(library.view, '2026-12-24', studentId)).toMatchObject({
      status: 'active',
      pause: TEN_DAYS,
    });
  });

  test.each([
    ['2027-01-02', 0],
    ['2027-01-03', 1],
  ])('on %s leaves %i reminders of a due', async (date, followUpCount) => {
    await pauseStudent();
    expect(listFollowUps(library.view, date, true)).toHaveLength(followUpCount);
  });
});

describe('a booking in the way', () => {
  let otherId: string;

  beforeEach(async () => {
    otherId = (await library.admitStudent({ startDate: '2027-01-20' })).studentId;
  });

  test('is named', async () => {
    expect(await library.getRejection(buildPause(library, studentId, TEN_DAYS))).toMatchObject({
      code: 'seatConflict',
      studentId: otherId,
      startDate: '2027-01-20',
    });
  });

  test('brings the offer of a seat that is free from today to the new end date', async () => {
    await library.admitStudent({ seatLabel: 'S2', startDate: '2027-01-24' });
    const pause = { ...TEN_DAYS, id: randomUUID(), kind: 'pause', isSeatKept: true, reason: '' };
    const { seatRequest } = previewPause(library.view, library.today, { studentId, pause });
    const { suggestedSeatId } = getSeatAvailability(library.view, library.today, seatRequest);
    expect(suggestedSeatId).toBe(library.getSeatId('S3'));
  });

  test('is avoided by moving to another seat in the same save', async () => {
    const seatId = library.getSeatId('S2');
    await pauseStudent({ seatId });
    expect(getMembership()).toMatchObject({ seatId, seatAssignedOn: '2026-12-20' });
  });
});

describe('coming back early', () => {
  test.each([
    ['2026-12-28', '2027-01-18'],
    ['2026-12-24', '2027-01-14'],
  ])('on %s ends the membership on %s', async (returnDate, endDate) => {
    const pauseId = await pauseStudent();
    await library.acceptMutation(buildReturn(library, studentId, { pauseId, returnDate }));
    expect(getMembership().endDate).toBe(endDate);
  });

  test('moves a renewal back too', async () => {
    const renewal = await library.renewMembership(studentId, { startDate: '2027-01-15' });
    const pauseId = await pauseStudent();
    await library.acceptMutation(
      buildReturn(library, studentId, { pauseId, returnDate: '2026-12-28' }),
    );
    expect(getMembership(renewal.membershipId).startDate).toBe('2027-01-19');
  });

  test('names the student who has the released seat', async () => {
    const pauseId = await pauseStudent({ isSeatKept: false });
    const other = await library.admitStudent(TEN_DAYS);
    const mutation = buildReturn(library, studentId, { pauseId, returnDate: '2026-12-28' });
    expect(await library.getRejection(mutation)).toMatchObject({
      code: 'seatConflict',
      studentId: other.studentId,
    });
  });

  test('cannot lengthen the pause', async () => {
    const pauseId = await pauseStudent();
    const mutation = buildReturn(library, studentId, { pauseId, returnDate: '2027-01-09' });
    expect(await library.getRejection(mutation)).toEqual({ code: 'pauseEnded' });
  });
});

describe('other changes to a paused membership', () => {
  test.each([{ startDate: '2026-12-25' }, { endDate: '2027-01-02' }])(
    'an edit to %o, which cuts into the pause, is refused',
    async (changes) => {
      await pauseStudent();
      expect(await library.getRejection(buildEdit(changes))).toEqual({
        code: 'pauseOutsidePeriod',
        ...TEN_DAYS,
      });
    },
  );

  test('a Move needs no seat for the released days', async () => {
    await pauseStudent({ isSeatKept: false });
    await library.admitStudent({ seatLabel: 'S2', ...TEN_DAYS });
    const occupant = { studentId, seatId: library.getSeatId('S1'), shiftIds: [] };
    const target = { seatId: library.getSeatId('S2'), shiftIds: [] };
    expect(
      await library.getRejection({ type: 'moveStudent', input: { occupant, target } }),
    ).toBeNull();
  });

  test('leaving and resuming during the pause brings back only the 22 billed days', async () => {
    await pauseStudent();
    library.today = '2026-12-26';
    await library.acceptMutation(buildDeparture(studentId));
    const periods = getResumablePeriods(library.view, library.today, studentId);
    const [{ fields }] = getResumedBookings(library.view, library.today, { periods, seatId: null });
    const membership = { id: randomUUID(), ...fields };
    const input = { studentId, mobile: '9123400001', membership };
    await library.acceptMutation({ type: 'resumeMembership', input });
    expect(countBilledDays(getMembership(membership.id))).toBe(22);
  });
});

describe('a manager without fees', () => {
  test.each([
    ['2026-12-19', 'pauseBackdated'],
    ['2026-12-20', undefined],
  ])('who pauses from %s on 20 Dec gets %s', async (startDate, code) => {
    const mutation = buildPause(library, studentId, { ...TEN_DAYS, startDate });
    expect((await library.getRejection(mutation, withoutFees))?.code).toBe(code);
  });

  test('cannot lengthen a paused membership', async () => {
    await pauseStudent();
    expect(await library.getRejection(buildEdit({ endDate: '2027-01-25' }), withoutFees)).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-01-24',
    });
  });
});
