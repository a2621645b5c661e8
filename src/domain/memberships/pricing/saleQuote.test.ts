import { randomUUID } from 'node:crypto';

import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getStudentSummary } from '../../students/lists/studentRoster';
import { getRepeatChoices } from '../drafts/enrolmentDefaults';
import { getMembershipDraft } from '../drafts/membershipDraft';
import { getRenewalQuote, getSaleAccount, isLastFeeDifferent } from './renewalQuote';

const WITHOUT_FEES = { member: buildManager(['students']) };

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture({ graceDays: 5 });
  library.planId = await library.addPlan({
    unitCount: 1,
    durationUnit: 'month',
    pricePaise: 500_00,
  });
});

/** A student of 7 Dec to 6 Jan on the ₹500 plan. */
async function admitStudent({ agreedPaise = null, ...fixture }: Record<string, unknown> = {}) {
  const dates = { startDate: '2026-12-07', endDate: '2027-01-06' };
  const { type, input } = library.buildAdmission({ ...dates, feePaise: 500_00, ...fixture });
  const agreedPrice = { pricePaise: agreedPaise, expectedPaise: null };
  await library.acceptMutation({ type, input: { ...input, ...(agreedPaise && { agreedPrice }) } });
  return input.student.id;
}

async function giveLocker(studentId: string) {
  const lockerId = randomUUID();
  await library.acceptMutation({
    type: 'addLockers',
    input: { lockers: [{ id: lockerId, label: 'L4' }], pricePaise: 100_00 },
  });
  await library.acceptMutation({ type: 'giveLocker', input: { lockerId, studentId } });
}

function raisePlanPrice() {
  const input = { planId: library.planId, changes: { pricePaise: 600_00 } };
  return library.acceptMutation({ type: 'editPlan', input });
}

function quoteRenewal(studentId: string, overrides = {}) {
  const { view, today } = library;
  const { latestMembership } = getStudentSummary(view, today, studentId);
  const choices = { ...getRepeatChoices(view, today, latestMembership, {}), ...overrides };
  return getMembershipDraft(view, today, { studentId, choices }).quote;
}

function buildRenewal(studentId: string, fixture = {}, extraInput = {}) {
  const dates = { startDate: '2027-01-07', endDate: '2027-02-06' };
  const { type, input } = library.buildRenewal(studentId, {
    ...dates,
    feePaise: 500_00,
    ...fixture,
  });
  return { type, input: { ...input, ...extraInput } };
}

describe('an agreed price', () => {
  test('of ₹450 on a ₹500 plan that rises to ₹600 renews at ₹450', async () => {
    const studentId = await admitStudent({ feePaise: 450_00, agreedPaise: 450_00 });
    await raisePlanPrice();

    expect(getRenewalQuote(library.view, library.today, studentId)).toMatchObject({
      totalPaise: 450_00,
      planPricePaise: 600_00,
    });
  });

  test('does not apply to another plan', async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });
    const planId = await library.addPlan({ pricePaise: 900_00 });

    expect(quoteRenewal(studentId, { planId }).feePaise).toBe(900_00);
  });

  test('does not apply to other shifts', async () => {
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    const studentId = await admitStudent({ planId, shiftId: morningId, agreedPaise: 450_00 });

    expect(quoteRenewal(studentId, { shiftIds: [morningId, eveningId] }).feePaise).toBe(1_000_00);
  });

  test('is ended by a renewal that drops it', async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });
    const agreedPrice = { pricePaise: null, expectedPaise: 450_00 };
    await library.acceptMutation(buildRenewal(studentId, {}, { agreedPrice }));

    expect(quoteRenewal(studentId).feePaise).toBe(500_00);
  });

  test('is not overwritten by an entry whose user did not see it', async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });
    const agreedPrice = { pricePaise: 400_00, expectedPaise: null };

    expect(await library.getRejection(buildRenewal(studentId, {}, { agreedPrice }))).toEqual({
      code: 'agreedPriceChanged',
      pricePaise: 450_00,
    });
  });
});

test.each([
  [450_00, true],
  [500_00, false],
])('a last fee of %i paise on the ₹500 plan is different: %s', async (feePaise, expected) => {
  const studentId = await admitStudent({ feePaise });
  const { lastFee } = getSaleAccount(library.view, library.today, studentId);

  expect(isLastFeeDifferent(lastFee, quoteRenewal(studentId, { periodCount: 3 }))).toBe(expected);
});

describe('several periods', () => {
  test('three months from 7 Jan at ₹450 with a ₹100 locker end on 6 Apr and cost ₹1,650', async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });
    await giveLocker(studentId);

    expect(quoteRenewal(studentId, { periodCount: 3 })).toMatchObject({
      startDate: '2027-01-07',
      endDate: '2027-04-06',
      feePaise: 1_350_00,
      lockerCharge: { kind: 'locker', name: 'L4', amountPaise: 300_00 },
      totalPaise: 1_650_00,
    });
  });

  test.each([
    ['2027-04-06', 1_500_00],
    ['2027-02-20', 750_00],
    ['2027-01-16', 161_00],
  ])('a typed end date of %s proposes %i paise', async (endDate, expectedPaise) => {
    expect(quoteRenewal(await admitStudent(), { endDate }).feePaise).toBe(expectedPaise);
  });
});

describe('with 5 grace days, a student who ended on 6 Jan', () => {
  test.each([
    ['2027-01-11', '2027-01-07'],
    ['2027-01-12', '2027-01-12'],
  ])('and renews on %s runs from %s', async (today, expectedDate) => {
    const studentId = await admitStudent();

    expect(getRenewalQuote(library.view, today, studentId).startDate).toBe(expectedDate);
  });

  test.each([
    ['2027-01-10', 4],
    ['2027-01-12', 0],
  ])('is expired on %s, and %i days late', async (today, lateDays) => {
    const studentId = await admitStudent();

    expect(getStudentSummary(library.view, today, studentId)).toMatchObject({
      status: 'expired',
      lateDays,
    });
  });
});

describe('the billing day of a student who started on the 30th', () => {
  test('is kept by several periods that start after February', async () => {
    const studentId = await admitStudent({ startDate: '2027-01-30', endDate: '2027-02-28' });

    expect(quoteRenewal(studentId, { periodCount: 2 })).toMatchObject({
      startDate: '2027-03-01',
      endDate: '2027-04-29',
      feePaise: 1_000_00,
    });
  });

  test('is kept after several periods that end with February', async () => {
    const studentId = await admitStudent({ startDate: '2026-11-30', endDate: '2027-02-28' });

    expect(quoteRenewal(studentId).endDate).toBe('2027-03-29');
  });

  test('limits a member without fees too', async () => {
    const studentId = await admitStudent({ startDate: '2027-01-30', endDate: '2027-02-28' });
    const renewal = buildRenewal(studentId, { startDate: '2027-03-01', endDate: '2027-03-31' });

    expect(await library.getRejection(renewal, WITHOUT_FEES)).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-03-29',
    });
  });
});

describe('a member without fees', () => {
  test('bills three months at the agreed price, with the locker', async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });
    await giveLocker(studentId);
    const renewal = buildRenewal(studentId, { endDate: '2027-04-06', feePaise: 1_350_00 });
    renewal.input.invoice.charges = [{ kind: 'locker', name: 'L4', amountPaise: 300_00 }];

    expect(await library.getRejection(renewal, WITHOUT_FEES)).toBeNull();
  });

  test('cannot leave the locker out', async () => {
    const studentId = await admitStudent();
    await giveLocker(studentId);

    expect(await library.getRejection(buildRenewal(studentId), WITHOUT_FEES)).toEqual({
      code: 'priceMismatch',
    });
  });

  test("cannot bill the plan's price to a student with an agreed one", async () => {
    const studentId = await admitStudent({ agreedPaise: 450_00 });

    expect(await library.getRejection(buildRenewal(studentId), WITHOUT_FEES)).toEqual({
      code: 'priceMismatch',
    });
  });

  test('cannot give three months for the fee of two', async () => {
    const renewal = buildRenewal(await admitStudent(), {
      endDate: '2027-04-06',
      feePaise: 1_000_00,
    });

    expect(await library.getRejection(renewal, WITHOUT_FEES)).toEqual({
      code: 'periodAboveInvoice',
      latestEndDate: '2027-03-06',
    });
  });

  test('cannot agree a price', async () => {
    const agreedPrice = { pricePaise: 1_00, expectedPaise: null };
    const renewal = buildRenewal(await admitStudent(), {}, { agreedPrice });

    expect(await library.getRejection(renewal, WITHOUT_FEES)).toEqual({
      code: 'permissionDenied',
      requirement: 'fees',
    });
  });
});
