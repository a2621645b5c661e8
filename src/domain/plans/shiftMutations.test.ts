import {
  buildShift,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

describe('addShift', () => {
  test('rejects equal start and end times', async () => {
    expect(
      await library.getRejection(buildShift({ startTime: '06:00', endTime: '06:00' })),
    ).toEqual({ code: 'equalShiftTimes' });
  });

  test('rejects the 13th shift', async () => {
    for (let index = 0; index < 12; index++) await library.addShift();
    expect(await library.getRejection(buildShift())).toEqual({
      code: 'limitReached',
      limitName: 'shiftCount',
    });
  });
});

describe('with Morning and Evening students on one seat', () => {
  let shiftId: string;
  let studentIds: string[];

  function buildShiftEdit(changes) {
    return { type: 'editShift', input: { shiftId, changes } };
  }

  beforeEach(async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const morning = await library.admitStudent({ planId, shiftId: morningId });
    const evening = await library.admitStudent({
      planId,
      shiftId: eveningId,
      endDate: '2027-01-20',
    });
    shiftId = morningId;
    studentIds = [morning.studentId, evening.studentId];
  });

  test('rejects overlapping hours, naming the seat and both students', async () => {
    expect(await library.getRejection(buildShiftEdit({ endTime: '14:01' }))).toEqual({
      code: 'shiftHoursConflict',
      seatId: library.getSeatId('S1'),
      studentIds,
    });
  });

  test('accepts overlapping hours once one membership has ended', async () => {
    expect(
      await library.getRejection(buildShiftEdit({ endTime: '14:01' }), { today: '2027-01-21' }),
    ).toBeNull();
  });

  test('accepts hours that overlap no other shift', async () => {
    expect(await library.getRejection(buildShiftEdit({ startTime: '22:00' }))).toBeNull();
  });

  test('does not delete a used shift', async () => {
    expect(await library.getRejection({ type: 'deleteShift', input: { shiftId } })).toEqual({
      code: 'shiftInUse',
    });
  });
});

test('deletes an unused shift', async () => {
  const shiftId = await library.addShift();
  await library.acceptMutation({ type: 'deleteShift', input: { shiftId } });
  expect(library.view.listRecords('shifts').length).toBe(0);
});
