import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getSeatOccupant } from './moveOptions';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function getOccupant({ membershipId }) {
  return getSeatOccupant(
    library.view,
    library.today,
    library.getRecord('memberships', membershipId),
  );
}

function getSeatLabel({ membershipId }) {
  return library.getRecord('seats', getOccupant({ membershipId }).seatId).label;
}

function buildMove(admission, seatLabel: string, shiftId: string | null = null) {
  const target = { seatId: library.getSeatId(seatLabel), shiftIds: shiftId ? [shiftId] : [] };
  return { type: 'moveStudent', input: { occupant: getOccupant(admission), target } };
}

function buildExchange(first, second) {
  return {
    type: 'exchangeSeats',
    input: { first: getOccupant(first), second: getOccupant(second) },
  };
}

function deactivateSeat(seatLabel: string) {
  const seatId = library.getSeatId(seatLabel);
  return library.acceptMutation({
    type: 'editSeat',
    input: { seatId, changes: { isActive: false } },
  });
}

describe('moveStudent', () => {
  test('moves the current membership and later renewals on the same seat only', async () => {
    const past = await library.admitStudent({ startDate: '2026-12-11' });
    const current = await library.renewMembership(past.studentId, { startDate: '2027-01-10' });
    const next = await library.renewMembership(past.studentId);
    const elsewhere = await library.renewMembership(past.studentId, {
      seatLabel: 'S3',
      startDate: '2027-03-11',
    });
    await library.acceptMutation(buildMove(current, 'S2'));
    expect([past, current, next, elsewhere].map(getSeatLabel)).toEqual(['S1', 'S2', 'S2', 'S3']);
  });

  test("ignores the seat's past occupant", async () => {
    const admission = await library.admitStudent();
    await library.admitStudent({ seatLabel: 'S2', endDate: '2027-01-19' });
    expect(
      await library.getRejection(buildMove(admission, 'S2'), { today: '2027-01-20' }),
    ).toBeNull();
  });

  test('names the student whose booking overlaps a later renewal', async () => {
    const admission = await library.admitStudent();
    await library.renewMembership(admission.studentId);
    const { studentId } = await library.admitStudent({ seatLabel: 'S2', startDate: '2027-03-01' });
    expect(await library.getRejection(buildMove(admission, 'S2'))).toMatchObject({
      code: 'seatConflict',
      studentId,
    });
  });

  test('changes the shift on the same seat', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const admission = await library.admitStudent({ planId, shiftIds: [morningId] });
    await library.acceptMutation(buildMove(admission, 'S1', eveningId));
    expect(getOccupant(admission).shiftIds).toEqual([eveningId]);
  });

  test('does not turn a shift membership into a full day', async () => {
    const { planId, morningId } = await library.addShiftPlan();
    const admission = await library.admitStudent({ planId, shiftIds: [morningId] });
    expect(await library.getRejection(buildMove(admission, 'S2', null))).toEqual({
      code: 'planShiftMismatch',
    });
  });

  test('rejects an inactive seat', async () => {
    const admission = await library.admitStudent();
    await deactivateSeat('S2');
    expect(await library.getRejection(buildMove(admission, 'S2'))).toMatchObject({
      code: 'seatInactive',
    });
  });
});

describe('exchangeSeats', () => {
  test('swaps S1 and S2', async () => {
    const first = await library.admitStudent();
    const second = await library.admitStudent({ seatLabel: 'S2' });
    await library.acceptMutation(buildExchange(first, second));
    expect([first, second].map(getSeatLabel)).toEqual(['S2', 'S1']);
  });

  test('changes no invoice', async () => {
    const first = await library.admitStudent();
    const second = await library.admitStudent({ seatLabel: 'S2' });
    const { changes } = await library.acceptMutation(buildExchange(first, second));
    expect(changes.map((change) => change.collectionName)).toEqual(['memberships', 'memberships']);
  });

  test('swaps the shifts of two shift memberships', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const first = await library.admitStudent({ planId, shiftIds: [morningId] });
    const second = await library.admitStudent({ planId, shiftIds: [eveningId] });
    await library.acceptMutation(buildExchange(first, second));
    expect([getOccupant(first).shiftIds, getOccupant(second).shiftIds]).toEqual([
      [eveningId],
      [morningId],
    ]);
  });

  test('swaps only the seats of a full-day and a shift membership', async () => {
    const { planId, morningId } = await library.addShiftPlan();
    const first = await library.admitStudent({ seatLabel: 'S2' });
    const second = await library.admitStudent({ planId, shiftIds: [morningId] });
    await library.acceptMutation(buildExchange(first, second));
    expect(getOccupant(first)).toMatchObject({ seatId: library.getSeatId('S1'), shiftIds: [] });
    expect(getOccupant(second)).toMatchObject({
      seatId: library.getSeatId('S2'),
      shiftIds: [morningId],
    });
  });

  test('rejects a full day on a seat whose other shift is taken', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const first = await library.admitStudent({ seatLabel: 'S2' });
    const second = await library.admitStudent({ planId, shiftIds: [morningId] });
    const { studentId } = await library.admitStudent({ planId, shiftIds: [eveningId] });
    expect(await library.getRejection(buildExchange(first, second))).toMatchObject({
      code: 'seatConflict',
      studentId,
    });
  });

  test('rejects an exchange after either student has moved', async () => {
    const first = await library.admitStudent();
    const second = await library.admitStudent({ seatLabel: 'S2' });
    const exchange = buildExchange(first, second);
    await library.acceptMutation(buildMove(second, 'S3'));
    expect(await library.getRejection(exchange)).toEqual({
      code: 'studentMoved',
      studentId: second.studentId,
      lastChange: { action: 'move', userId: expect.any(String), date: '2027-01-10' },
    });
  });

  test('rejects an exchange that syncs after one seat was deactivated', async () => {
    const first = await library.admitStudent();
    const second = await library.admitStudent({ seatLabel: 'S2', endDate: '2027-01-11' });
    const exchange = buildExchange(first, second);
    library.today = '2027-01-12';
    await deactivateSeat('S2');
    const rejection = await library.getRejection(exchange, {
      today: '2027-01-11',
    });
    expect(rejection).toMatchObject({ code: 'seatInactive' });
  });

  test('needs two different students', async () => {
    const admission = await library.admitStudent();
    expect(await library.getRejection(buildExchange(admission, admission))).toMatchObject({
      issue: { code: 'sameStudent' },
    });
  });
});

describe('an entry that arrives late', () => {
  test('a move does not take along a renewal that was sold since', async () => {
    const admission = await library.admitStudent();
    const move = buildMove(admission, 'S2');
    await library.renewMembership(admission.studentId);
    expect(await library.getRejection(move)).toMatchObject({
      code: 'membershipChanged',
      change: { startDate: '2027-02-09', endDate: '2027-03-10' },
    });
  });

  test('an exchange does not take along a renewal that was sold since', async () => {
    const first = await library.admitStudent();
    const second = await library.admitStudent({ seatLabel: 'S2' });
    const exchange = buildExchange(first, second);
    await library.renewMembership(second.studentId, { seatLabel: 'S2' });
    expect(await library.getRejection(exchange)).toMatchObject({
      code: 'membershipChanged',
    });
  });

  test('a move is refused after its renewal was given another seat', async () => {
    const admission = await library.admitStudent();
    const { membershipId } = await library.renewMembership(admission.studentId);
    const move = buildMove(admission, 'S2');
    await library.acceptMutation({
      type: 'editMembership',
      input: { membershipId, changes: { seatId: library.getSeatId('S3') } },
    });
    expect(await library.getRejection(move)).toMatchObject({ code: 'membershipChanged' });
  });

  test('a move of release 1.0, which names no membership, is accepted', async () => {
    const move = buildMove(await library.admitStudent(), 'S2');
    delete move.input.occupant.expectedMemberships;
    expect(await library.getRejection(move)).toBeNull();
  });
});

describe('with Morning at ₹500 and Evening at ₹600', () => {
  const withoutFees = { member: buildManager(['seats']) };
  let morning, evening;

  beforeEach(async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const shiftPricesPaise = { [morningId]: 500_00, [eveningId]: 600_00 };
    await library.acceptMutation({
      type: 'editPlan',
      input: { planId, changes: { shiftPricesPaise } },
    });
    morning = { planId, shiftIds: [morningId] };
    evening = { planId, shiftIds: [eveningId] };
  });

  test('a member without fees cannot move a student to Evening', async () => {
    const move = buildMove(await library.admitStudent(morning), 'S1', evening.shiftIds[0]);
    expect(await library.getRejection(move, withoutFees)).toMatchObject({
      code: 'higherPricedShiftMove',
    });
  });

  test('a member with fees can move a student to Evening', async () => {
    const move = buildMove(await library.admitStudent(morning), 'S1', evening.shiftIds[0]);
    expect(
      await library.getRejection(move, { member: buildManager(['seats', 'fees']) }),
    ).toBeNull();
  });

  test('a member without fees can move a student to Morning', async () => {
    const move = buildMove(await library.admitStudent(evening), 'S1', morning.shiftIds[0]);
    expect(await library.getRejection(move, withoutFees)).toBeNull();
  });

  test('a member without fees can exchange two current memberships', async () => {
    const exchange = buildExchange(
      await library.admitStudent(morning),
      await library.admitStudent(evening),
    );
    expect(await library.getRejection(exchange, withoutFees)).toBeNull();
  });

  test('a member without fees cannot exchange a Morning renewal into Evening', async () => {
    const first = await library.admitStudent(morning);
    await library.renewMembership(first.studentId, morning);
    const exchange = buildExchange(first, await library.admitStudent(evening));
    expect(await library.getRejection(exchange, withoutFees)).toMatchObject({
      code: 'higherPricedShiftMove',
      studentId: first.studentId,
    });
  });
});
