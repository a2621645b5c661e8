import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

const WITHOUT_FEES = { member: buildManager(['students']) };

let library: LibraryFixture;
let membershipId: string;

// The membership runs from 10 Jan to 8 Feb at ₹800. Today is 10 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ membershipId } = await library.admitStudent({ paidPaise: 800_00 }));
});

function getEditRejection(changes: object) {
  const mutation = { type: 'editMembership', input: { membershipId, changes } };
  return library.getRejection(mutation, WITHOUT_FEES);
}

describe('a member without fees', () => {
  test('cannot admit for longer than the plan', async () => {
    const mutation = library.buildAdmission({ seatLabel: 'S2', endDate: '2027-02-09' });
    expect(await library.getRejection(mutation, WITHOUT_FEES)).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-02-08',
    });
  });

  test('cannot stretch a paid month to three years', async () => {
    expect(await getEditRejection({ endDate: '2030-01-09' })).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-02-08',
    });
  });

  test('can move a period that has no used day', async () => {
    expect(await getEditRejection({ startDate: '2027-01-15', endDate: '2027-02-13' })).toBeNull();
  });

  test('cannot give used days back by moving the period', async () => {
    library.today = '2027-02-08';
    expect(await getEditRejection({ startDate: '2027-02-08', endDate: '2027-03-09' })).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-02-08',
    });
  });

  test("cannot stretch a part period to the plan's length", async () => {
    ({ membershipId } = await library.admitStudent({ seatLabel: 'S2', endDate: '2027-01-19' }));
    expect(await getEditRejection({ endDate: '2027-02-08' })).toMatchObject({
      latestEndDate: '2027-01-19',
    });
  });

  test('cannot move to a more expensive plan', async () => {
    const planId = await library.addPlan({ name: 'Cabin', pricePaise: 1_200_00 });
    expect(await getEditRejection({ planId })).toEqual({ code: 'priceAboveInvoice' });
  });

  test("cannot keep a month on a day pass's price", async () => {
    const planId = await library.addPlan({ name: 'Day pass', unitCount: 1, pricePaise: 50_00 });
    expect(await getEditRejection({ planId })).toMatchObject({ latestEndDate: '2027-01-10' });
  });

  test('cannot move to a more expensive shift', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const shiftPricesPaise = { [morningId]: 500_00, [eveningId]: 600_00 };
    await library.acceptMutation({
      type: 'editPlan',
      input: { planId, changes: { shiftPricesPaise } },
    });
    ({ membershipId } = await library.admitStudent({
      seatLabel: 'S2',
      planId,
      shiftIds: [morningId],
    }));
    expect(await getEditRejection({ shiftIds: [eveningId] })).toEqual({
      code: 'priceAboveInvoice',
    });
  });

  test('can change the seat of a period that the owner extended', async () => {
    ({ membershipId } = await library.admitStudent({ seatLabel: 'S2', endDate: '2027-03-31' }));
    expect(await getEditRejection({ seatId: library.getSeatId('S3') })).toBeNull();
  });
});
