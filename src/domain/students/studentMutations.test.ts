import {
  buildDeparture,
  buildManager,
  buildPayment,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { calculateInvoiceDue } from '../billing/invoices/invoices';

let library: LibraryFixture;
let studentId: string;
let membershipId: string;
let invoiceId: string;

// Student A holds S1 and owes ₹800.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId, invoiceId } = await library.admitStudent({
    mobile: '9123400001',
    address: 'Room 4',
  }));
});

function buildStudentMutation(type: string, fields = {}) {
  return { type, input: { studentId, ...fields } };
}

async function collectPayment(amountPaise: number, note = '') {
  const mutation = buildPayment({ studentId, invoiceId, amountPaise, note });
  await library.acceptMutation(mutation);
  return mutation.input.allocations[0].paymentId;
}

describe('editStudent', () => {
  test('keeps two edits of different fields', async () => {
    await library.acceptMutation(
      buildStudentMutation('editStudent', { changes: { name: 'Student Z' } }),
    );
    await library.acceptMutation(
      buildStudentMutation('editStudent', { changes: { address: 'Room 5' } }),
    );
    expect(library.getRecord('students', studentId)).toMatchObject({
      name: 'Student Z',
      address: 'Room 5',
    });
  });

  test("rejects another student's mobile", async () => {
    const other = await library.admitStudent({ seatLabel: 'S2', mobile: '9123400002' });
    const mutation = buildStudentMutation('editStudent', { changes: { mobile: '91234 00002' } });
    expect(await library.getRejection(mutation)).toEqual({
      code: 'duplicateMobile',
      studentId: other.studentId,
    });
  });
});

describe('markStudentLeft', () => {
  function buildWaiver(amountPaise: number) {
    return buildStudentMutation('markStudentLeft', { waivers: [{ invoiceId, amountPaise }] });
  }

  test('releases the current membership and later renewals', async () => {
    const renewal = await library.renewMembership(studentId);
    await library.acceptMutation(buildDeparture(studentId), { today: '2027-01-20' });
    expect(library.getRecord('memberships', membershipId).releasedOn).toBe('2027-01-20');
    expect(library.getRecord('memberships', renewal.membershipId).releasedOn).toBe('2027-01-20');
  });

  test('keeps the dues', async () => {
    await library.acceptMutation(buildDeparture(studentId));
    expect(calculateInvoiceDue(library.getRecord('invoices', invoiceId))).toBe(800_00);
  });

  test('records a waived due as a discount', async () => {
    await collectPayment(500_00);
    await library.acceptMutation(buildWaiver(300_00));
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      discountPaise: 300_00,
      paidPaise: 500_00,
    });
  });

  test('rejects a waiver when part of the due has since been paid', async () => {
    await collectPayment(500_00);
    expect(await library.getRejection(buildWaiver(800_00))).toEqual({
      code: 'dueChanged',
      duePaise: 300_00,
      change: { action: 'payment', userId: 'owner', date: '2027-01-10' },
    });
  });

  test("rejects a waiver of another student's invoice", async () => {
    ({ invoiceId } = await library.admitStudent({ seatLabel: 'S2' }));
    expect(await library.getRejection(buildWaiver(800_00))).toEqual({
      code: 'notFound',
      collectionName: 'invoices',
    });
  });

  test('needs the fees permission for a waiver', async () => {
    const rejection = await library.getRejection(buildWaiver(800_00), {
      member: buildManager(['students']),
    });
    expect(rejection).toEqual({ code: 'permissionDenied', requirement: 'fees' });
  });
});

describe('deleteStudent', () => {
  test('leaves tombstones without personal data for the student, memberships and invoices', async () => {
    const { changes } = await library.acceptMutation(buildStudentMutation('deleteStudent'));
    expect(changes.map((change) => change.record)).toEqual([
      { id: studentId, sequenceNumber: null, isDeleted: true },
      { id: membershipId, sequenceNumber: null, isDeleted: true },
      { id: invoiceId, sequenceNumber: null, isDeleted: true },
    ]);
  });

  test('rejects a student with a payment, even a voided one', async () => {
    await library.acceptMutation(buildVoid(await collectPayment(500_00)));
    expect(await library.getRejection(buildStudentMutation('deleteStudent'))).toEqual({
      code: 'studentHasPayments',
    });
  });

  test('needs the fees permission too', async () => {
    const rejection = await library.getRejection(buildStudentMutation('deleteStudent'), {
      member: buildManager(['students']),
    });
    expect(rejection).toEqual({ code: 'permissionDenied', requirement: 'fees' });
  });
});

describe('eraseStudent', () => {
  async function leaveAndErase() {
    await library.acceptMutation(buildDeparture(studentId));
    await library.acceptMutation(buildStudentMutation('eraseStudent'));
  }

  test('removes the personal details', async () => {
    await leaveAndErase();
    expect(library.getRecord('students', studentId)).toMatchObject({
      name: 'Former student',
      mobile: '',
      address: '',
      photoPath: null,
    });
  });

  test("removes a payment's note and keeps its amount", async () => {
    const paymentId = await collectPayment(500_00, 'Paid by father');
    await leaveAndErase();
    expect(library.getRecord('payments', paymentId)).toMatchObject({
      note: '',
      amountPaise: 500_00,
      voidReason: null,
    });
  });

  test('keeps a voided payment voided without its reason', async () => {
    const paymentId = await collectPayment(500_00);
    await library.acceptMutation(buildVoid(paymentId, 'Cheque of Student A bounced'));
    await leaveAndErase();
    expect(library.getRecord('payments', paymentId).voidReason).toBe('code:erased');
  });

  test('blocks a late edit from restoring the details', async () => {
    await leaveAndErase();
    const mutation = buildStudentMutation('editStudent', { changes: { name: 'Student A' } });
    expect(await library.getRejection(mutation)).toEqual({ code: 'studentErased' });
  });

  test('rejects a student who has not left', async () => {
    expect(await library.getRejection(buildStudentMutation('eraseStudent'))).toEqual({
      code: 'studentNotLeft',
    });
  });
});

describe('recordReminder', () => {
  test('keeps the later reminder when an earlier one syncs after it', async () => {
    await library.acceptMutation(buildStudentMutation('recordReminder'), { today: '2027-01-12' });
    await library.acceptMutation(buildStudentMutation('recordReminder'), { today: '2027-01-11' });
    expect(library.getRecord('students', studentId).lastReminder).toMatchObject({
      openedOn: '2027-01-12',
      openedBy: 'owner',
    });
  });
});
