import {
  buildDeparture,
  buildManager,
  buildRefund,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { getExpectedInvoice } from '../billing/invoices/invoiceChanges';
import { getMembershipFields } from './membershipChanges';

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

  test("updates the invoice's plan and seat", async () => {
    const planId = await library.addPlan({ name: 'Quarterly' });
    await library.acceptMutation(buildEdit({ planId, seatId: library.getSeatId('S2') }));
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      planName: 'Quarterly',
      seatLabel: 'S2',
    });
  });

  test("keeps the invoice's plan name when only a rename changed it", async () => {
    const changes = { name: 'Standard' };
    await library.acceptMutation({ type: 'editPlan', input: { planId: library.planId, changes } });
    await library.acceptMutation(buildEdit({ endDate: '2027-02-15' }));
    expect(library.getRecord('invoices', invoiceId).planName).toBe('Monthly');
  });

  test('moves the listed renewals to the new seat, with their invoices', async () => {
    const renewal = await library.renewMembership(studentId);
    const seatId = library.getSeatId('S2');
    await library.acceptMutation({
      type: 'editMembership',
      input: { membershipId, changes: { seatId }, movedRenewalIds: [renewal.membershipId] },
    });
    expect(library.getRecord('memberships', renewal.membershipId).seatId).toBe(seatId);
    expect(library.getRecord('invoices', renewal.invoiceId).seatLabel).toBe('S2');
  });

  test('rejects a new seat that a listed renewal cannot have', async () => {
    const renewal = await library.renewMembership(studentId);
    await library.admitStudent({ seatLabel: 'S2', startDate: '2027-02-20' });
    const changes = { seatId: library.getSeatId('S2') };
    const input = { membershipId, changes, movedRenewalIds: [renewal.membershipId] };
    expect(await library.getRejection({ type: 'editMembership', input })).toMatchObject({
      code: 'seatConflict',
    });
  });

  test("rejects a late edit, and names the other phone's", async () => {
    const expectedMembership = getMembershipFields(library.getRecord('memberships', membershipId));
    await library.acceptMutation(buildEdit({ endDate: '2027-02-15' }));
    const input = { membershipId, changes: { endDate: '2027-02-01' }, expectedMembership };
    expect(await library.getRejection({ type: 'editMembership', input })).toMatchObject({
      code: 'membershipChanged',
      change: { action: 'edit', userId: 'owner', endDate: '2027-02-15' },
    });
  });

  test("rejects an amount that was typed before another phone's refund", async () => {
    const expectedInvoice = getExpectedInvoice(library.getRecord('invoices', invoiceId));
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 800_00 }));
    const input = { membershipId, changes: {}, invoiceAmountPaise: 700_00, expectedInvoice };
    expect(await library.getRejection({ type: 'editMembership', input })).toMatchObject({
      code: 'invoiceChanged',
      change: { action: 'refund' },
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
    ({ membershipId } = await library.admitStudent({ ...booking, shiftIds: [morningId] }));
    await library.admitStudent({ ...booking, shiftIds: [eveningId], endDate: '2027-01-15' });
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
      change: expect.objectContaining({ action: 'release' }),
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
