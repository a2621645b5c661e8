import { buildManager, createLibraryFixture } from '../../../test/support/libraryFixture';
import { toggleShift } from '../plans/shifts';
import { getSeatMap } from '../seats/map/seatMap';
import { getSeatOccupant } from '../seats/moves/moveOptions';
import { getMembershipDraft } from './drafts/membershipDraft';

/** One student holds S1 in the Morning and the Evening. */
async function createHall() {
  const library = await createLibraryFixture({ seatCount: 2 });
  const morningId = await library.addShift({
    name: 'Morning',
    startTime: '06:00',
    endTime: '12:00',
  });
  const afternoonId = await library.addShift({
    name: 'Afternoon',
    startTime: '12:00',
    endTime: '17:00',
  });
  const eveningId = await library.addShift({
    name: 'Evening',
    startTime: '17:00',
    endTime: '22:00',
  });
  const shiftPricesPaise = { [morningId]: 600_00, [afternoonId]: 500_00, [eveningId]: 550_00 };
  library.planId = await library.addPlan({ type: 'shift', shiftPricesPaise });
  const admission = await library.admitStudent({ shiftIds: [morningId, eveningId] });
  return { library, admission, morningId, afternoonId, eveningId };
}

test('several shifts cost the sum of their prices', async () => {
  const { library, morningId, eveningId } = await createHall();
  const { view, today, planId } = library;
  const choices = {
    planId,
    shiftIds: [eveningId, morningId],
    seatId: null,
    startDate: today,
    periodCount: 1,
    endDate: null,
  };

  expect(getMembershipDraft(view, today, { studentId: 'new', choices }).quote.feePaise).toBe(
    1_150_00,
  );
});

test('Morning + Evening leaves the Afternoon free', async () => {
  const { library } = await createHall();

  expect(getSeatMap(library.view, library.today).summaries[0].takenShifts).toEqual([
    true,
    false,
    true,
  ]);
});

test('the second shift cannot be sold again', async () => {
  const { library, eveningId } = await createHall();

  expect(await library.getRejection(library.buildAdmission({ shiftId: eveningId }))).toMatchObject({
    code: 'seatConflict',
  });
});

test('the invoice names each shift', async () => {
  const { library, admission } = await createHall();

  expect(library.getRecord('invoices', admission.invoiceId).shiftName).toBe('Morning + Evening');
});

test('the hours of the second shift cannot grow into those of a neighbour', async () => {
  const { library, afternoonId, eveningId } = await createHall();
  await library.admitStudent({ shiftId: afternoonId });
  const input = { shiftId: eveningId, changes: { startTime: '16:00' } };

  expect(await library.getRejection({ type: 'editShift', input })).toMatchObject({
    code: 'shiftHoursConflict',
  });
});

test('the second shift cannot be deleted', async () => {
  const { library, eveningId } = await createHall();

  expect(
    await library.getRejection({ type: 'deleteShift', input: { shiftId: eveningId } }),
  ).toMatchObject({ code: 'shiftInUse' });
});

test('an exchange does not give two shifts to a student who pays for one', async () => {
  const { library, admission, afternoonId } = await createHall();
  const other = await library.admitStudent({ seatLabel: 'S2', shiftId: afternoonId });
  const [first, second] = [admission, other].map(({ membershipId }) =>
    getSeatOccupant(library.view, library.today, library.getRecord('memberships', membershipId)),
  );

  await library.acceptMutation(
    { type: 'exchangeSeats', input: { first, second } },
    { member: buildManager(['seats']) },
  );

  expect(library.getRecord('memberships', other.membershipId).shiftIds).toEqual([afternoonId]);
});

test('choosing a shift drops the chosen ones that it overlaps', () => {
  const morning = { id: 'morning', name: 'Morning', startTime: '06:00', endTime: '12:00' };
  const evening = { id: 'evening', name: 'Evening', startTime: '17:00', endTime: '22:00' };
  const day = { id: 'day', name: 'Day', startTime: '09:00', endTime: '17:00' };

  expect(toggleShift([morning, evening], day)).toEqual([day, evening]);
});
