import { randomUUID } from 'node:crypto';

import {
  buildManager,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import type { SettlementChoice } from '../billing/invoices/invoiceCancellation';
import { getStudentDetail } from '../students/studentDetail';
import { buildCancellation } from './cancellation';
import { getStudentRecords } from './studentRecords';

let library: LibraryFixture;
let studentId: string;
let membershipId: string;

// Student A holds S1 from 10 Jan to 8 Feb and has paid ₹800. Today is 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId } = await library.admitStudent({ paidPaise: 800_00 }));
  library.today = '2027-01-20';
});

function buildMutation(id: string, choice: SettlementChoice = { kind: 'void' }) {
  const records = getStudentRecords(library.view, studentId);
  const cancellation = buildCancellation(records, library.getRecord('memberships', id), choice);
  return { type: 'cancelMembership', input: { studentId, ...cancellation } };
}

function getDetail() {
  return getStudentDetail(library.view, library.today, studentId);
}

test('a cancelled renewal leaves the dues, and its invoice keeps its number', async () => {
  const renewal = await library.renewMembership(studentId);
  await library.acceptMutation(buildMutation(renewal.membershipId));
  expect(getDetail().summary.duePaise).toBe(0);
  expect(getDetail().history[0]).toMatchObject({
    invoice: { receiptNo: 2 },
    invoiceState: 'cancelled',
  });
});

test('a cancelled membership frees its seat', async () => {
  await library.acceptMutation(buildMutation(membershipId));
  expect(await library.getRejection(library.buildAdmission({ seatLabel: 'S1' }))).toBeNull();
});

test('a student whose only membership is cancelled is expired', async () => {
  await library.acceptMutation(buildMutation(membershipId));
  expect(getDetail().summary).toMatchObject({ status: 'expired', latestMembership: null });
});

test('voiding the payment of a mistaken renewal leaves no false due', async () => {
  const renewal = await library.renewMembership(studentId, { paidPaise: 800_00 });
  await library.acceptMutation(buildMutation(renewal.membershipId));
  expect(getDetail()).toMatchObject({ paidPaise: 800_00, summary: { duePaise: 0 } });
});

test('the money is refunded in the same save', async () => {
  const refund = { kind: 'refund', id: randomUUID(), mode: 'upi', paidOn: '2027-01-20' } as const;
  await library.acceptMutation(buildMutation(membershipId, refund));
  expect(library.getRecord('payments', refund.id)).toMatchObject({
    ...refund,
    amountPaise: 800_00,
  });
});

test('a second cancellation is refused, and names the first', async () => {
  const mutation = buildMutation(membershipId);
  await library.acceptMutation(mutation);
  expect(await library.getRejection(mutation)).toMatchObject({
    code: 'membershipChanged',
    change: { action: 'cancellation', userId: 'owner' },
  });
});

test('a late cancellation is refused once another phone has collected the fee', async () => {
  const { membershipId: renewalId, invoiceId } = await library.renewMembership(studentId);
  const mutation = buildMutation(renewalId);
  await library.acceptMutation(buildPayment({ studentId, invoiceId, amountPaise: 800_00 }));
  expect(await library.getRejection(mutation)).toMatchObject({
    code: 'invoiceChanged',
    change: { action: 'payment' },
  });
});

describe('a member without fees', () => {
  const member = buildManager(['students']);

  test('cancels an unpaid renewal', async () => {
    const renewal = await library.renewMembership(studentId);
    expect(await library.getRejection(buildMutation(renewal.membershipId), { member })).toBeNull();
  });

  test('cannot cancel the due of days that were used', async () => {
    ({ studentId, membershipId } = await library.admitStudent({
      seatLabel: 'S2',
      startDate: '2027-01-10',
    }));
    expect(await library.getRejection(buildMutation(membershipId), { member })).toEqual({
      code: 'permissionDenied',
      requirement: 'fees',
    });
  });
});
