import {
  buildDeparture,
  buildManager,
  buildRejoin,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;
let studentId: string;
let membershipId: string;

// Student A holds S1 from 10 Jan to 8 Feb and has paid ₹800. Today is 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId } = await library.admitStudent({ paidPaise: 800_00 }));
  library.today = '2027-01-20';
});

describe('renewMembership', () => {
  test("rejects dates that overlap the student's own membership, on any seat", async () => {
    const mutation = library.buildRenewal(studentId, { seatLabel: 'S2', startDate: '2027-02-08' });
    expect(await library.getRejection(mutation)).toEqual({
      code: 'membershipOverlap',
      membershipId,
      startDate: '2027-01-10',
      endDate: '2027-02-08',
    });
  });

  test('rejects a seat that another student has booked', async () => {
    await library.admitStudent({ startDate: '2027-03-01' });
    expect(await library.getRejection(library.buildRenewal(studentId))).toMatchObject({
      code: 'seatConflict',
    });
  });

  test("rejects a manager's payment that is dated more than 7 days back", async () => {
    const mutation = library.buildRenewal(studentId, { paidPaise: 800_00, paidOn: '2027-01-12' });
    const member = buildManager(['students', 'fees']);
    expect(await library.getRejection(mutation, { member })).toEqual({
      code: 'paymentDateTooEarly',
      earliestDate: '2027-01-13',
    });
  });

  test('rejects a left student', async () => {
    await library.acceptMutation(buildDeparture(studentId));
    expect(await library.getRejection(library.buildRenewal(studentId))).toEqual({
      code: 'studentLeft',
      change: { action: 'departure', userId: 'owner', date: '2027-01-20' },
    });
  });
});

describe('rejoinStudent', () => {
  function buildRejoinOn(seatLabel: string) {
    const seatId = library.getSeatId(seatLabel);
    return buildRejoin({
      studentId,
      mobile: '9123400001',
      planId: library.planId,
      seatId,
      startDate: library.today,
    });
  }

  beforeEach(() => library.acceptMutation(buildDeparture(studentId)));

  test('clears leftAt and stores the confirmed mobile', async () => {
    await library.acceptMutation(buildRejoinOn('S2'));
    expect(library.getRecord('students', studentId)).toMatchObject({
      leftAt: null,
      mobile: '9123400001',
    });
  });

  test('does not revive the released seat', async () => {
    await library.acceptMutation(buildRejoinOn('S2'));
    expect(await library.getRejection(library.buildAdmission({ seatLabel: 'S1' }))).toBeNull();
  });

  test('checks the seat again', async () => {
    await library.admitStudent();
    expect(await library.getRejection(buildRejoinOn('S1'))).toMatchObject({ code: 'seatConflict' });
  });

  test('checks the mobile again', async () => {
    await library.admitStudent({ mobile: '9123400001' });
    expect(await library.getRejection(buildRejoinOn('S2'))).toMatchObject({
      code: 'duplicateMobile',
    });
  });

  test('does not overwrite a mobile that was changed since', async () => {
    const { mobile } = library.getRecord('students', studentId);
    const { type, input } = buildRejoinOn('S1');
    const changes = { mobile: '9123400009' };
    await library.acceptMutation({ type: 'editStudent', input: { studentId, changes } });
    expect(
      await library.getRejection({ type, input: { ...input, expectedStudent: { mobile } } }),
    ).toMatchObject({ code: 'studentChanged', change: { action: 'edit' } });
  });

  test('rejects a second rejoin', async () => {
    await library.acceptMutation(buildRejoinOn('S1'));
    expect(await library.getRejection(buildRejoinOn('S2'))).toMatchObject({
      code: 'studentNotLeft',
    });
  });

  test('rejects an erased student', async () => {
    await library.acceptMutation({ type: 'eraseStudent', input: { studentId } });
    expect(await library.getRejection(buildRejoinOn('S1'))).toEqual({ code: 'studentErased' });
  });
});
