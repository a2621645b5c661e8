import { randomUUID } from 'node:crypto';

import {
  buildManager,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { buildAdvance, withPayment } from '../../../../test/support/mutations/heldMoneyMutations';
import { buildLockerLoan, buildLockers } from '../../../../test/support/pauseActions';
import { sumPayments } from '../../finance/totals';
import { buildLockerReturn } from '../../lockers/mutations';
import { buildCancellation } from '../../memberships/cancellation';
import { getMovedMoney } from '../../rejectedPayments/movedMoney';
import { getStudentDetail } from '../studentDetail';
import { listUnstartedPeriods, planDeparture, type HeldMoneyChoice } from './departurePlan';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;

/** An ₹800 membership with a deposit of ₹300, of which `duePaise` is unpaid. */
async function admitStudent(duePaise: number) {
  library = await createLibraryFixture();
  const admission = library.buildAdmission({ paidPaise: 1_100_00 - duePaise });
  admission.input.payment.depositPaise = 300_00;
  await library.acceptMutation(admission);
  studentId = admission.input.student.id;
  invoiceId = admission.input.invoice.id;
}

function getDetail() {
  return getStudentDetail(library.view, library.today, studentId);
}

function buildSettledDeparture(
  choice: HeldMoneyChoice = 'return',
  { isWaived = false, kind = 'refund' as 'refund' | 'void' } = {},
) {
  const detail = getDetail();
  const periods = listUnstartedPeriods(detail, library.today);
  const { heldSettlement, remainingDues } = planDeparture(detail, {
    cancelledPeriods: periods,
    settlementKind: kind,
    heldMoney: choice,
  });
  const tender = { mode: 'cash', paidOn: library.today } as const;
  const input = {
    studentId,
    waivers: isWaived ? remainingDues : [],
    cancellations: periods.map(({ membership }) =>
      buildCancellation(detail.records, membership, {
        kind,
        id: randomUUID(),
        ...tender,
      }),
    ),
    ...(heldSettlement && {
      heldSettlement: { ...heldSettlement, id: randomUUID(), ...tender, note: '' },
    }),
    ...(detail.locker && { lockerReturn: buildLockerReturn(detail.locker) }),
  };
  return { type: 'markStudentLeft', input } as const;
}

function getFigures() {
  const { records, summary, heldBalances } = getDetail();
  const collectedPaise = sumPayments(records.payments).totalPaise;
  return { collectedPaise, duePaise: summary.duePaise, heldPaise: heldBalances.deposit };
}

describe('leaving with a ₹300 deposit and ₹200 due', () => {
  beforeEach(() => admitStudent(200_00));

  test('applies ₹200, and holds nothing', async () => {
    await library.acceptMutation(buildSettledDeparture());
    expect(getFigures()).toEqual({ collectedPaise: 800_00, duePaise: 0, heldPaise: 0 });
  });

  test('returns ₹100', () => {
    expect(getMovedMoney(buildSettledDeparture())).toMatchObject({
      kind: 'refund',
      amountPaise: 100_00,
    });
  });

  test('can keep the ₹100 as income', async () => {
    await library.acceptMutation(buildSettledDeparture('keep'));
    expect(getFigures()).toEqual({ collectedPaise: 900_00, duePaise: 0, heldPaise: 0 });
  });

  test('can leave both for later', async () => {
    await library.acceptMutation(buildSettledDeparture('hold'));
    expect(getFigures()).toEqual({ collectedPaise: 600_00, duePaise: 200_00, heldPaise: 300_00 });
  });

  test('spends none of the deposit on a renewal that it cancels', async () => {
    await library.renewMembership(studentId, { paidPaise: 500_00 });
    const departure = buildSettledDeparture();
    await library.acceptMutation(departure);
    expect([getMovedMoney(departure).amountPaise, getFigures().collectedPaise]).toEqual([
      600_00, 800_00,
    ]);
  });

  test('frees the locker in the same save', async () => {
    const lockers = buildLockers(['L1']);
    await library.acceptMutation(lockers);
    await library.acceptMutation(buildLockerLoan(lockers.input.lockers[0].id, studentId));
    await library.acceptMutation(buildSettledDeparture());
    expect(getDetail().locker).toBeNull();
  });

  test('is refused once another phone has collected the due', async () => {
    const departure = buildSettledDeparture();
    await library.acceptMutation(buildPayment({ studentId, invoiceId, amountPaise: 200_00 }));
    expect(await library.getRejection(departure)).toMatchObject({ code: 'paymentAboveDue' });
  });

  test('settles nothing without the fees permission', async () => {
    const member = buildManager(['students']);
    expect(await library.getRejection(buildSettledDeparture(), { member })).toEqual({
      code: 'permissionDenied',
      requirement: 'fees',
    });
  });
});

test('leaving with a ₹300 deposit and ₹500 due applies ₹300 and can waive ₹200', async () => {
  await admitStudent(500_00);
  await library.acceptMutation(buildSettledDeparture('return', { isWaived: true }));
  expect(library.getRecord('invoices', invoiceId)).toMatchObject({
    paidPaise: 600_00,
    waivedPaise: 200_00,
  });
});

describe('leaving with a ₹300 deposit, and a renewal that a ₹500 advance paid', () => {
  beforeEach(async () => {
    await admitStudent(0);
    await library.acceptMutation(buildAdvance(studentId, library.today, 500_00));
    await library.acceptMutation(
      withPayment(library.buildRenewal(studentId), { amountPaise: 0, advanceUsedPaise: 500_00 }),
    );
  });

  test.each(['void', 'refund'] as const)('holds nothing after a %s', async (kind) => {
    await library.acceptMutation(buildSettledDeparture('return', { kind }));
    expect(getDetail().heldBalances).toEqual({ deposit: 0, advance: 0 });
  });

  test.each(['void', 'refund'] as const)('hands back ₹800 with a %s', (kind) => {
    expect(getMovedMoney(buildSettledDeparture('return', { kind })).amountPaise).toBe(800_00);
  });
});
