import { prepareRefund, prepareVoid } from '../../../test/support/billingActions';
import {
  buildManager,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildChangeOfPlan, buildPause } from '../../../test/support/pauseActions';
import { calculateInvoiceDue } from '../billing/invoices/invoices';
import { sumPayments } from '../finance/totals';
import { buildCancellation } from '../memberships/cancellation';
import { compareMemberships } from '../memberships/memberships';
import { getMovedMoney } from '../rejectedPayments/movedMoney';
import { listUnstartedPeriods } from '../students/departure/departurePlan';
import { getStudentDetail } from '../students/studentDetail';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;
let planIds: Record<'cheap' | 'usual' | 'dear', string>;

async function admitStudent(paidPaise: number) {
  const fixture = { planId: planIds.usual, startDate: '2027-01-01', feePaise: 600_00, paidPaise };
  ({ studentId, invoiceId } = await library.admitStudent(fixture));
}

beforeEach(async () => {
  library = await createLibraryFixture();
  planIds = {
    cheap: await library.addPlan({ name: 'Basic', pricePaise: 300_00 }),
    usual: await library.addPlan({ name: 'Regular', pricePaise: 600_00 }),
    dear: await library.addPlan({ name: 'Cabin', pricePaise: 900_00 }),
  };
});

function buildChange(planId: string, overrides = {}, changeDate = '2027-01-16') {
  return buildChangeOfPlan(library, { studentId, planId, changeDate }, overrides);
}

function getDetail() {
  return getStudentDetail(library.view, library.today, studentId);
}

function listMemberships() {
  return [...getDetail().records.memberships].sort(compareMemberships);
}

function getDuePaise() {
  return calculateInvoiceDue(library.getRecord('invoices', invoiceId));
}

describe('1–30 Jan, paid at ₹600', () => {
  beforeEach(() => admitStudent(600_00));

  test('changed to a ₹900 plan from 16 Jan costs ₹150 more', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    expect(getDuePaise()).toBe(150_00);
  });

  test('keeps the old plan on the earlier days', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    expect(listMemberships()).toMatchObject([
      { planId: planIds.usual, startDate: '2027-01-01', endDate: '2027-01-15' },
      { planId: planIds.dear, startDate: '2027-01-16', endDate: '2027-01-30' },
    ]);
  });

  test('names both plans on the invoice', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    expect(library.getRecord('invoices', invoiceId).planName).toBe('Regular → Cabin');
  });

  test('bills an edited difference', async () => {
    await library.acceptMutation(buildChange(planIds.dear, { differencePaise: 100_00 }));
    expect(getDuePaise()).toBe(100_00);
  });

  test('changed from its first day stays one membership, for ₹300 more', async () => {
    await library.acceptMutation(buildChange(planIds.dear, {}, '2027-01-01'));
    expect([listMemberships().length, getDuePaise()]).toEqual([1, 300_00]);
  });

  test('changed to a ₹300 plan leaves an advance of ₹150', async () => {
    await library.acceptMutation(buildChange(planIds.cheap));
    expect(getDetail().heldBalances.advance).toBe(150_00);
  });

  test('changed to a ₹300 plan with a refund has collected ₹450', async () => {
    await library.acceptMutation(buildChange(planIds.cheap, { mode: 'cash' }));
    expect(sumPayments(getDetail().records.payments).totalPaise).toBe(450_00);
  });

  test('reports its refund as money that changed hands', () => {
    expect(getMovedMoney(buildChange(planIds.cheap, { mode: 'cash' }))).toMatchObject({
      kind: 'refund',
      amountPaise: 150_00,
    });
  });

  test('changed back from the same date owes nothing', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    await library.acceptMutation(buildChange(planIds.usual));
    expect(getDuePaise()).toBe(0);
  });

  test('does not charge for paused days', async () => {
    await library.acceptMutation(
      buildPause(library, studentId, { startDate: '2027-01-11', endDate: '2027-01-20' }),
    );
    await library.acceptMutation(buildChange(planIds.dear));
    expect(getDuePaise()).toBe(200_00);
  });

  test('saved twice is billed once', async () => {
    const mutation = buildChange(planIds.dear);
    await library.acceptMutation(mutation);
    await library.applyMutation(mutation);
    expect(getDuePaise()).toBe(150_00);
  });

  test('cannot fall by more than its fee', async () => {
    const mutation = buildChange(planIds.cheap, { differencePaise: -600_01 });
    expect(await library.getRejection(mutation)).toEqual({ code: 'differenceAboveFee' });
  });

  test('is not changed without the fees permission', async () => {
    const member = buildManager(['students']);
    expect(await library.getRejection(buildChange(planIds.dear), { member })).toEqual({
      code: 'permissionDenied',
      requirement: 'fees',
    });
  });

  test('does not offer its changed days to Mark left as an unstarted renewal', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    expect(listUnstartedPeriods(getDetail(), library.today)).toEqual([]);
  });

  test('keeps the whole period on the invoice after an edit of one part', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    const input = { membershipId: listMemberships()[1].id, changes: { endDate: '2027-01-31' } };
    await library.acceptMutation({ type: 'editMembership', input });
    expect(library.getRecord('invoices', invoiceId)).toMatchObject({
      startDate: '2027-01-01',
      endDate: '2027-01-31',
    });
  });
});

describe('1–30 Jan, unpaid at ₹600', () => {
  beforeEach(() => admitStudent(0));

  test('changed to a ₹300 plan owes ₹450, with no advance', async () => {
    await library.acceptMutation(buildChange(planIds.cheap));
    expect([getDuePaise(), getDetail().heldBalances.advance]).toEqual([450_00, 0]);
  });

  test('refuses a change that was made before a payment on another phone', async () => {
    const mutation = buildChange(planIds.cheap);
    await library.acceptMutation(buildPayment({ studentId, invoiceId, amountPaise: 600_00 }));
    expect(await library.getRejection(mutation)).toMatchObject({ code: 'invoiceChanged' });
  });

  test('is cancelled with both its parts', async () => {
    await library.acceptMutation(buildChange(planIds.dear));
    const cancellation = buildCancellation(getDetail().records, listMemberships()[1], {
      kind: 'void',
    });
    await library.acceptMutation({
      type: 'cancelMembership',
      input: { studentId, ...cancellation },
    });
    expect(listMemberships().map(({ cancelledOn }) => cancelledOn)).toEqual([
      '2027-01-10',
      '2027-01-10',
    ]);
  });
});

test('a change of shift frees the old shift only from its date', async () => {
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  ({ studentId } = await library.admitStudent({ planId, shiftId: morningId, feePaise: 500_00 }));
  const choices = { studentId, shiftIds: [eveningId], changeDate: '2027-01-16' };
  await library.acceptMutation(buildChangeOfPlan(library, choices));
  const getRejectionFrom = (startDate) =>
    library.getRejection(library.buildAdmission({ planId, shiftId: morningId, startDate }));

  expect([
    await getRejectionFrom('2027-01-15'),
    await getRejectionFrom('2027-01-16'),
  ]).toMatchObject([{ code: 'seatConflict' }, null]);
});

test('voiding a refund from before a change of plan leaves the difference due', async () => {
  await admitStudent(600_00);
  const refund = prepareRefund(library, invoiceId, 200_00);
  await library.acceptMutation(refund);
  await library.acceptMutation(buildChange(planIds.dear, { differencePaise: 150_00 }));

  await library.acceptMutation(prepareVoid(library, refund.input.id));

  expect(getDuePaise()).toBe(150_00);
});
