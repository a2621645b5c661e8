import { randomUUID } from 'node:crypto';

import {
  buildDeparture,
  buildManager,
  buildRefund,
  buildRejoin,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;
let studentId: string;
let membershipId: string;
let invoiceId: string;

// Student A holds S1 from 10 Jan to 8 Feb and has paid ₹800. Today is 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId, invoiceId } = await library.admitStudent({ paidPaise: 800_00 }));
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

  test('rejects a left student', async () => {
    await library.acceptMutation(buildDeparture(studentId));
    expect(await library.getRejection(library.buildRenewal(studentId))).toEqual({
      code: 'studentLeft',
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

  test('rejects a second rejoin', async () => {
    await library.acceptMutation(buildRejoinOn('S1'));
    expect(await library.getRejection(buildRejoinOn('S2'))).toEqual({ code: 'studentNotLeft' });
  });

  test('rejects an erased student', async () => {
    await library.acceptMutation({ type: 'eraseStudent', input: { studentId } });
    expect(await library.getRejection(buildRejoinOn('S1'))).toEqual({ code: 'studentErased' });
  });
});

describe('resumeMembership', () => {
  async function leaveAndResume(endDate = '2027-02-08') {
    await library.acceptMutation(buildDeparture(studentId));
    const { planId, today: startDate } = library;
    const membership = {
      id: randomUUID(),
      planId,
      seatId: library.getSeatId('S1'),
      shiftId: null,
      startDate,
      endDate,
    };
    return library.getRejection({
      type: 'resumeMembership',
      input: { studentId, mobile: '9123400001', membership },
    });
  }

  test('adds a membership and no invoice', async () => {
    await leaveAndResume();
    expect(library.view.listRecords('memberships').length).toBe(2);
    expect(library.view.listRecords('invoices').length).toBe(1);
  });

  test('rejects a day past the paid period', async () => {
    expect(await leaveAndResume('2027-02-09')).toEqual({ code: 'noPaidDays' });
  });

  test('includes the days of an early renewal', async () => {
    await library.renewMembership(studentId, { paidPaise: 800_00 });
    expect(await leaveAndResume('2027-03-10')).toBeNull();
  });

  test('rejects the gap before a later booking', async () => {
    await library.renewMembership(studentId, { startDate: '2027-02-15', paidPaise: 800_00 });
    expect(await leaveAndResume('2027-02-20')).toEqual({ code: 'noPaidDays' });
  });

  test('rejects days that were waived', async () => {
    await library.renewMembership(studentId, { discountPaise: 800_00 });
    expect(await leaveAndResume('2027-03-10')).toEqual({ code: 'noPaidDays' });
  });

  test('rejects days that were refunded', async () => {
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 500_00 }));
    expect(await leaveAndResume()).toEqual({ code: 'noPaidDays' });
  });

  test('ignores a voided refund', async () => {
    const refund = buildRefund({ invoiceId, amountPaise: 500_00 });
    await library.acceptMutation(refund);
    await library.acceptMutation(buildVoid(refund.input.id));
    expect(await leaveAndResume()).toBeNull();
  });

  test('keeps a plan that has since been archived', async () => {
    await library.acceptMutation({
      type: 'editPlan',
      input: { planId: library.planId, changes: { isArchived: true } },
    });
    expect(await leaveAndResume()).toBeNull();
  });
});

describe('editMembership', () => {
  function buildEdit(changes, invoiceAmountPaise?: number) {
    return { type: 'editMembership', input: { membershipId, changes, invoiceAmountPaise } };
  }

  test("updates the invoice's period and keeps its amount", async () => {
    await library.acceptMutation(buildEdit({ endDate: '2027-02-15' }));
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      endDate: '2027-02-15',
      amountPaise: 800_00,
    });
  });

  test("changes the invoice's amount when one is given", async () => {
    const planId = await library.addPlan({ name: 'Quarterly' });
    await library.acceptMutation(buildEdit({ planId }, 2_200_00));
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      amountPaise: 2_200_00,
      paidPaise: 800_00,
    });
  });

  test("keeps the invoice's plan name and seat label as they were issued", async () => {
    const planId = await library.addPlan({ name: 'Quarterly' });
    await library.acceptMutation(buildEdit({ planId, seatId: library.getSeatId('S2') }));
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      planName: 'Monthly',
      seatLabel: 'S1',
    });
  });

  test('needs the fees permission to change the amount', async () => {
    const rejection = await library.getRejection(buildEdit({}, 0), {
      member: buildManager(['students']),
    });
    expect(rejection).toEqual({ code: 'permissionDenied', requirement: 'fees' });
  });

  test('rejects an extension into a later booking', async () => {
    await library.admitStudent({ startDate: '2027-02-09' });
    expect(await library.getRejection(buildEdit({ endDate: '2027-02-09' }))).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('rejects an earlier start inside a past booking', async () => {
    await library.admitStudent({ startDate: '2026-12-11', endDate: '2027-01-09' });
    expect(await library.getRejection(buildEdit({ startDate: '2027-01-09' }))).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('takes a new seat from today, after its past occupant', async () => {
    await library.admitStudent({ seatLabel: 'S2', startDate: '2027-01-01', endDate: '2027-01-19' });
    expect(await library.getRejection(buildEdit({ seatId: library.getSeatId('S2') }))).toBeNull();
  });

  test('extends a membership whose shift has come to overlap a past occupant', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const booking = { planId, seatLabel: 'S2', startDate: '2027-01-10' };
    ({ membershipId } = await library.admitStudent({ ...booking, shiftId: morningId }));
    await library.admitStudent({ ...booking, shiftId: eveningId, endDate: '2027-01-15' });
    await library.acceptMutation({
      type: 'editShift',
      input: { shiftId: morningId, changes: { endTime: '15:00' } },
    });
    expect(await library.getRejection(buildEdit({ endDate: '2027-02-15' }))).toBeNull();
  });

  test('rejects a released membership', async () => {
    await library.acceptMutation(buildDeparture(studentId));
    expect(await library.getRejection(buildEdit({ endDate: '2027-02-15' }))).toEqual({
      code: 'membershipReleased',
    });
  });

  describe('after it ended and its seat was deactivated', () => {
    beforeEach(async () => {
      library.today = '2027-02-10';
      await library.acceptMutation({
        type: 'editSeat',
        input: { seatId: library.getSeatId('S1'), changes: { isActive: false } },
      });
    });

    test('accepts a correction that adds no days', async () => {
      expect(await library.getRejection(buildEdit({ endDate: '2027-02-01' }))).toBeNull();
    });

    test('rejects an extension', async () => {
      expect(await library.getRejection(buildEdit({ endDate: '2027-02-20' }))).toMatchObject({
        code: 'seatInactive',
      });
    });
  });
});
