import {
  buildDeparture,
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function getAdmissionRejection(fixture?, options?) {
  return library.getRejection(library.buildAdmission(fixture), options);
}

describe('an admission', () => {
  test('creates the student, membership, invoice and payment in one mutation', async () => {
    const { changes } = await library.acceptMutation(library.buildAdmission({ paidPaise: 500_00 }));
    expect(changes.map((change) => change.collectionName)).toEqual([
      'students',
      'memberships',
      'invoices',
      'payments',
    ]);
  });

  test('creates no payment when nothing is paid', async () => {
    await library.admitStudent();
    expect(library.view.listRecords('payments').length).toBe(0);
  });

  test('issues an invoice for the fee and the registration fee', async () => {
    const { invoiceId } = await library.admitStudent({
      registrationFeePaise: 200_00,
      discountPaise: 50_00,
      paidPaise: 500_00,
    });
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      amountPaise: 1_000_00,
      discountPaise: 50_00,
      paidPaise: 500_00,
      issuedOn: '2027-01-10',
      planName: 'Monthly',
      shiftName: null,
      seatLabel: 'S1',
      startDate: '2027-01-10',
      endDate: '2027-02-08',
    });
  });

  test('leaves the receipt number to the server', async () => {
    const { invoiceId } = await library.admitStudent({}, { isPending: true });
    expect(library.getRecord('invoices', invoiceId).receiptNo).toBeNull();
  });

  test('keeps personal details out of the activity log', async () => {
    const { details } = await library.acceptMutation(
      library.buildAdmission({ mobile: '9123400001' }),
    );
    expect(JSON.stringify(details)).not.toMatch(/Student A|9123400001/);
  });

  test('is not saved twice', async () => {
    const mutation = library.buildAdmission({ paidPaise: 500_00 });
    await library.acceptMutation(mutation);
    expect(await library.getRejection(mutation)).toEqual({ code: 'alreadyExists' });
  });

  test('accepts 36 months that include a leap day', async () => {
    expect(
      await getAdmissionRejection({ startDate: '2027-03-01', endDate: '2030-02-28' }),
    ).toBeNull();
  });

  test.each([
    [{ endDate: '2027-01-09' }, { code: 'invalidPeriod' }],
    [{ endDate: '2030-01-10' }, { code: 'invalidPeriod' }],
    [{ discountPaise: 800_01 }, { code: 'discountAboveAmount' }],
    [
      { discountPaise: 100_00, paidPaise: 800_00 },
      { code: 'paymentAboveDue', duePaise: 700_00 },
    ],
    [{ paidPaise: 100_00, paidOn: '2027-01-11' }, { code: 'futureDate' }],
    [{ feePaise: 10_00_000_00, registrationFeePaise: 1 }, { code: 'amountAboveLimit' }],
  ])('with %j is rejected as %j', async (fixture, expectedRejection) => {
    expect(await getAdmissionRejection(fixture)).toEqual(expectedRejection);
  });
});

describe('the mobile number', () => {
  test('is a duplicate however it is typed', async () => {
    const { studentId } = await library.admitStudent({ mobile: '+91 91234 00001' });
    const rejection = await getAdmissionRejection({ mobile: '09123400001', seatLabel: 'S2' });
    expect(rejection).toEqual({ code: 'duplicateMobile', studentId });
  });

  test('is free once its student has left', async () => {
    const { studentId } = await library.admitStudent({ mobile: '9123400001' });
    await library.acceptMutation(buildDeparture(studentId));
    expect(await getAdmissionRejection({ mobile: '9123400001' })).toBeNull();
  });
});

describe('the seat', () => {
  test('is refused with its occupant, shift and dates', async () => {
    const { studentId } = await library.admitStudent();
    expect(await getAdmissionRejection()).toEqual({
      code: 'seatConflict',
      seatId: library.getSeatId('S1'),
      studentId,
      shiftIds: [],
      startDate: '2027-01-10',
      endDate: '2027-02-08',
    });
  });

  test("is taken on the occupant's last day", async () => {
    await library.admitStudent();
    expect(await getAdmissionRejection({ startDate: '2027-02-08' })).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('is free on the next day', async () => {
    await library.admitStudent();
    expect(await getAdmissionRejection({ startDate: '2027-02-09' })).toBeNull();
  });

  test('is refused when a later booking starts inside the period', async () => {
    await library.admitStudent({ startDate: '2027-02-01' });
    expect(await getAdmissionRejection()).toMatchObject({ code: 'seatConflict' });
  });

  test('is shared by shifts that do not overlap', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    await library.admitStudent({ planId, shiftIds: [morningId] });
    expect(await getAdmissionRejection({ planId, shiftIds: [eveningId] })).toBeNull();
  });

  test('is refused for another shift with overlapping hours', async () => {
    const { planId, morningId } = await library.addShiftPlan();
    const shiftId = await library.addShift({ startTime: '10:00', endTime: '16:00' });
    await library.admitStudent({ planId, shiftIds: [morningId] });
    expect(await getAdmissionRejection({ planId, shiftId })).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('is refused for a full day when one shift is taken', async () => {
    const { planId, eveningId } = await library.addShiftPlan();
    await library.admitStudent({ planId, shiftIds: [eveningId] });
    expect(await getAdmissionRejection()).toMatchObject({ code: 'seatConflict' });
  });

  test('is refused for a shift when the full day is taken', async () => {
    const { planId, eveningId } = await library.addShiftPlan();
    await library.admitStudent();
    expect(await getAdmissionRejection({ planId, shiftIds: [eveningId] })).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('is refused when it is inactive', async () => {
    const seatId = library.getSeatId('S1');
    await library.acceptMutation({
      type: 'editSeat',
      input: { seatId, changes: { isActive: false } },
    });
    expect(await getAdmissionRejection()).toEqual({ code: 'seatInactive', seatId });
  });
});

describe('the plan and shift', () => {
  test('refuses a shift plan without a shift', async () => {
    const { planId } = await library.addShiftPlan();
    expect(await getAdmissionRejection({ planId })).toEqual({ code: 'planShiftMismatch' });
  });

  test('refuses a full-day plan with a shift', async () => {
    const shiftId = await library.addShift();
    expect(await getAdmissionRejection({ shiftId })).toEqual({ code: 'planShiftMismatch' });
  });

  test('refuses an archived plan', async () => {
    await library.acceptMutation({
      type: 'editPlan',
      input: { planId: library.planId, changes: { isArchived: true } },
    });
    expect(await getAdmissionRejection()).toEqual({ code: 'planArchived' });
  });

  test('refuses an archived shift', async () => {
    const { planId, morningId: shiftId } = await library.addShiftPlan();
    await library.acceptMutation({
      type: 'editShift',
      input: { shiftId, changes: { isArchived: true } },
    });
    expect(await getAdmissionRejection({ planId, shiftId })).toEqual({ code: 'shiftArchived' });
  });
});

describe('a manager without the fees permission', () => {
  const options = { member: buildManager(['students']) };

  test("admits at the plan's price and registration fee", async () => {
    const planId = await library.addPlan({ registrationFeePaise: 200_00 });
    expect(
      await getAdmissionRejection({ planId, registrationFeePaise: 200_00 }, options),
    ).toBeNull();
  });

  test('renews without the registration fee', async () => {
    const planId = await library.addPlan({ registrationFeePaise: 200_00 });
    const { studentId } = await library.admitStudent({ planId });
    expect(
      await library.getRejection(library.buildRenewal(studentId, { planId }), options),
    ).toBeNull();
  });

  test("admits to a shift at that shift's price", async () => {
    const { planId, morningId: shiftId } = await library.addShiftPlan();
    expect(await getAdmissionRejection({ planId, shiftId, feePaise: 500_00 }, options)).toBeNull();
  });

  test('cannot admit to a shift that the plan does not price', async () => {
    const { planId } = await library.addShiftPlan();
    const shiftId = await library.addShift();
    expect(await getAdmissionRejection({ planId, shiftId }, options)).toEqual({
      code: 'planPriceMissing',
    });
  });

  test.each([
    [{ paidPaise: 100_00 }, 'permissionDenied'],
    [{ discountPaise: 100_00 }, 'permissionDenied'],
    [{ feePaise: 700_00 }, 'priceMismatch'],
    [{ registrationFeePaise: 100_00 }, 'priceMismatch'],
  ])('cannot admit with %j', async (fixture, code) => {
    expect(await getAdmissionRejection(fixture, options)).toMatchObject({ code });
  });
});
