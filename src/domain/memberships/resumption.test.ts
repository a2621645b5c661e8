import { randomUUID } from 'node:crypto';

import {
  buildDeparture,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { calculateInvoiceDue } from '../billing/invoices/invoices';
import { getMembershipDraft } from './drafts/membershipDraft';
import { isUnreleased } from './memberships';
import { getResumablePeriods, getResumedBookings } from './resumption';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;

// Student A holds S1 from 10 Jan to 8 Feb and has paid ₹300. Today is 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId } = await library.admitStudent({ paidPaise: 300_00 }));
  library.today = '2027-01-20';
});

function markStudentLeft(waivers = []) {
  return library.acceptMutation({ type: 'markStudentLeft', input: { studentId, waivers } });
}

function listPeriods() {
  return getResumablePeriods(library.view, library.today, studentId);
}

/** Resumes every period on S1, as the form does. `changes` apply to the first. */
function buildResumption(changes = {}) {
  const request = { periods: listPeriods(), seatId: library.getSeatId('S1') };
  const [first, ...renewals] = getResumedBookings(library.view, library.today, request).map(
    ({ fields }) => ({ id: randomUUID(), ...fields }),
  );
  const membership = { ...first, ...changes };
  return {
    type: 'resumeMembership',
    input: { studentId, mobile: '9123400001', membership, renewals },
  };
}

function listUnreleased() {
  return library.view
    .listStudentRecords('memberships', studentId)
    .filter(isUnreleased)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** Replaces the student with one who has a Morning month, then a paid full-day renewal. */
async function admitWithFullDayRenewal() {
  await markStudentLeft();
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  const startDate = '2027-01-10';
  ({ studentId } = await library.admitStudent({ planId, shiftIds: [morningId], startDate }));
  await library.renewMembership(studentId, { seatLabel: 'S3', paidPaise: 800_00 });
  await markStudentLeft();
  return { planId, morningId, eveningId };
}

describe('the days on offer', () => {
  test('run from today to the end of the membership', async () => {
    await markStudentLeft();
    expect(listPeriods()).toMatchObject([{ startDate: '2027-01-20', endDate: '2027-02-08' }]);
  });

  test('leave out a renewal that was given free', async () => {
    await library.renewMembership(studentId, { discountPaise: 800_00 });
    await markStudentLeft();
    expect(listPeriods()).toHaveLength(1);
  });

  test('leave out days that were refunded', async () => {
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 200_00 }));
    await markStudentLeft();
    expect(listPeriods()).toEqual([]);
  });

  test('ignore a voided refund', async () => {
    const refund = buildRefund({ invoiceId, amountPaise: 200_00 });
    await library.acceptMutation(refund);
    await library.acceptMutation(buildVoid(refund.input.id));
    await markStudentLeft();
    expect(listPeriods()).toHaveLength(1);
  });

  test('carry a due that was waived at a second departure', async () => {
    await markStudentLeft();
    await library.acceptMutation(buildResumption());
    await markStudentLeft([{ invoiceId, amountPaise: 500_00 }]);
    expect(listPeriods()).toMatchObject([{ restoredDuePaise: 500_00 }]);
  });
});

describe('resumeMembership', () => {
  test('adds a membership and no invoice', async () => {
    await markStudentLeft();
    await library.acceptMutation(buildResumption());
    expect(library.view.listRecords('memberships').length).toBe(2);
    expect(library.view.listRecords('invoices').length).toBe(1);
  });

  test('with ₹300 paid and ₹500 waived resumes owing ₹500', async () => {
    await markStudentLeft([{ invoiceId, amountPaise: 500_00 }]);
    await library.acceptMutation(buildResumption({ restoredDuePaise: 500_00 }));
    expect(calculateInvoiceDue(library.getRecord('invoices', invoiceId))).toBe(500_00);
  });

  test('rejects a due that its user did not see come back', async () => {
    await markStudentLeft([{ invoiceId, amountPaise: 500_00 }]);
    expect(await library.getRejection(buildResumption({ restoredDuePaise: 0 }))).toMatchObject({
      code: 'invoiceChanged',
      change: { action: 'waiver' },
    });
  });

  test('rejects a day past the billed period', async () => {
    await markStudentLeft();
    expect(await library.getRejection(buildResumption({ endDate: '2027-02-09' }))).toEqual({
      code: 'noPaidDays',
    });
  });

  test('rejects the same days twice', async () => {
    await markStudentLeft();
    const { type, input } = buildResumption();
    const renewals = [{ ...input.membership, id: randomUUID() }];
    expect(await library.getRejection({ type, input: { ...input, renewals } })).toEqual({
      code: 'noPaidDays',
    });
  });

  test('resumes each period on its own plan and shift', async () => {
    const { planId, morningId } = await admitWithFullDayRenewal();
    await library.acceptMutation(buildResumption());
    expect(listUnreleased()).toMatchObject([
      { planId, shiftIds: [morningId], endDate: '2027-02-08' },
      { planId: library.planId, shiftIds: [], startDate: '2027-02-09', endDate: '2027-03-10' },
    ]);
  });

  test('puts a renewal on its old seat when the chosen one is taken in its hours', async () => {
    const { planId, eveningId } = await admitWithFullDayRenewal();
    await library.admitStudent({ planId, shiftIds: [eveningId] });
    await library.acceptMutation(buildResumption());
    expect(listUnreleased().map(({ seatId }) => seatId)).toEqual([
      library.getSeatId('S1'),
      library.getSeatId('S3'),
    ]);
  });

  test('rejects a shift that was not billed', async () => {
    const { eveningId } = await admitWithFullDayRenewal();
    expect(await library.getRejection(buildResumption({ shiftIds: [eveningId] }))).toEqual({
      code: 'noPaidDays',
    });
  });

  test('keeps a plan that has since been archived', async () => {
    await library.acceptMutation({
      type: 'editPlan',
      input: { planId: library.planId, changes: { isArchived: true } },
    });
    await library.acceptMutation(buildDeparture(studentId));
    expect(await library.getRejection(buildResumption())).toBeNull();
  });
});

test('moving the start of resumed days keeps their end date', async () => {
  await markStudentLeft();
  await library.acceptMutation(buildResumption());
  const [previous] = listUnreleased();
  const choices = { ...previous, startDate: '2027-01-22', endDate: null };

  const draft = getMembershipDraft(library.view, library.today, { studentId, choices, previous });

  expect(draft.endDate).toBe('2027-02-08');
});
