import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { toShiftIds } from '../../plans/shifts';
import { getSeatAvailability } from '../seatAvailability';
import { getMoveRequest, listMoveShifts } from './moveOptions';
import { getMoveTarget } from './relocation';

function listFreeLabels({ view, today }, membershipId: string) {
  const membership = view.getRecord('memberships', membershipId);
  const request = getMoveRequest(view, today, membership, membership.shiftIds);
  return getSeatAvailability(view, today, request)
    .options.filter(({ conflict }) => !conflict)
    .map(({ seat }) => seat.label);
}

test('a Morning student with an Evening renewal is not offered a seat that is booked that evening', async () => {
  const library = await createLibraryFixture({ seatCount: 3 });
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  const { studentId, membershipId } = await library.admitStudent({ planId, shiftIds: [morningId] });
  const laterEvening = { planId, shiftIds: [eveningId], startDate: '2027-02-09' };
  await library.renewMembership(studentId, laterEvening);
  await library.admitStudent({ ...laterEvening, seatLabel: 'S2' });
  expect(listFreeLabels(library, membershipId)).toEqual(['S1', 'S3']);
});

test('a seat that is booked only between a membership and its renewal is offered', async () => {
  const library = await createLibraryFixture({ seatCount: 2 });
  const { studentId, membershipId } = await library.admitStudent();
  await library.renewMembership(studentId, { startDate: '2027-04-01' });
  await library.admitStudent({ seatLabel: 'S2', startDate: '2027-02-15' });
  expect(listFreeLabels(library, membershipId)).toEqual(['S1', 'S2']);
});

test("a shift without a price on the student's plan counts as more expensive", async () => {
  const library = await createLibraryFixture();
  const { planId, morningId } = await library.addShiftPlan();
  await library.addShift({ name: 'Night', startTime: '22:00', endTime: '06:00' });
  const { membershipId } = await library.admitStudent({ planId, shiftIds: [morningId] });
  const shifts = listMoveShifts(
    library.view,
    library.today,
    library.getRecord('memberships', membershipId),
  );
  expect(shifts.map(({ isHigherPriced }) => isHigherPriced)).toEqual([false, true]);
});

test('a move needs the new seat until the end of the last renewal', async () => {
  const library = await createLibraryFixture();
  const { studentId, membershipId } = await library.admitStudent();
  await library.renewMembership(studentId, { startDate: '2027-02-09' });
  const membership = library.getRecord('memberships', membershipId);
  expect(getMoveRequest(library.view, '2027-01-20', membership, [])).toMatchObject({
    startDate: '2027-01-20',
    endDate: '2027-03-10',
  });
});

test.each([
  ['morning', 'evening', 'evening'],
  ['morning', null, 'morning'],
  [null, 'evening', null],
])(
  'a student in shift %s who is moved to shift %s gets shift %s',
  (shiftId, requestedShiftId, expectedShiftId) => {
    const target = getMoveTarget(
      { seatId: 'S1', shiftIds: toShiftIds(shiftId) },
      { seatId: 'S2', shiftIds: toShiftIds(requestedShiftId) },
    );
    expect(target).toEqual({ seatId: 'S2', shiftIds: toShiftIds(expectedShiftId) });
  },
);
