import { randomUUID } from 'node:crypto';

import {
  prepareCollection,
  prepareCorrection,
  prepareInvoiceEdit,
  prepareRefund,
  prepareVoid,
  prepareWaiver,
} from '../../../test/support/billingActions';
import {
  buildDeparture,
  buildExpense,
  buildMember,
  buildPayment,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { listHeldMoneyMutations } from '../../../test/support/mutations/heldMoneyMutations';
import { applyAndReview } from '../../../test/support/reviewActions';
import { createClosing, getDrawer } from '../closings';
import { getMembershipFields } from '../index';

let library;
let ids;

beforeEach(async () => {
  library = await createLibraryFixture();
  ids = await library.admitStudent({ paidPaise: 500_00 });
});

const PAYMENT = { amountPaise: 500_00, mode: 'cash', date: '2027-01-10' };

function createChange(kind: string, previousPaise: number, nextPaise: number) {
  return { kind, previous: { amountPaise: previousPaise }, next: { amountPaise: nextPaise } };
}

test("the owner's own void is not listed", async () => {
  const mutation = prepareVoid(library, ids.paymentId);

  expect(await applyAndReview(library, mutation, buildMember())).toEqual([]);
});

describe('payments', () => {
  test('a payment of today is not listed', async () => {
    const mutation = prepareCollection(library, ids.studentId, 300_00);

    expect(await applyAndReview(library, mutation)).toEqual([]);
  });

  test('a void has the amount, and not the typed reason', async () => {
    expect(await applyAndReview(library, prepareVoid(library, ids.paymentId))).toEqual([
      {
        kind: 'void',
        recordId: ids.paymentId,
        studentId: ids.studentId,
        previous: PAYMENT,
        next: { amountPaise: 0 },
      },
    ]);
  });

  test('a correction is one finding with both payments', async () => {
    const mutation = prepareCorrection(library, ids.paymentId, { mode: 'upi' });

    expect(await applyAndReview(library, mutation)).toMatchObject([
      { kind: 'correction', previous: PAYMENT, next: { ...PAYMENT, mode: 'upi' } },
    ]);
  });

  test('a refund has the amount that was paid, and the lower invoice', async () => {
    const mutation = prepareRefund(library, ids.invoiceId, 200_00);

    expect(await applyAndReview(library, mutation)).toMatchObject([
      createChange('refund', 500_00, 200_00),
      createChange('loweredInvoice', 800_00, 600_00),
    ]);
  });

  test('a back-dated payment has both dates', async () => {
    library.today = '2027-01-13';
    const mutation = buildPayment({ ...ids, amountPaise: 300_00, paidOn: '2027-01-11' });

    expect(await applyAndReview(library, mutation)).toMatchObject([
      { kind: 'backdatedPayment', previous: { date: '2027-01-13' }, next: { date: '2027-01-11' } },
    ]);
  });

  test('a deposit is listed when it is returned, and not when it is taken', async () => {
    const [deposit, depositReturn] = listHeldMoneyMutations(ids.studentId, library.today);

    expect(await applyAndReview(library, deposit)).toEqual([]);
    expect(await applyAndReview(library, depositReturn)).toMatchObject([
      { kind: 'heldReturn', next: { amountPaise: 300_00 } },
    ]);
  });
});

describe('invoices', () => {
  test('a waiver has the totals', async () => {
    const mutation = prepareWaiver(library, ids.studentId, 100_00);

    expect(await applyAndReview(library, mutation)).toMatchObject([
      createChange('waiver', 800_00, 700_00),
    ]);
  });

  test.each([
    [600_00, [createChange('loweredInvoice', 800_00, 600_00)]],
    [900_00, []],
  ])('an edit of ₹800 to %d paise', async (amountPaise, expectedFindings) => {
    const mutation = prepareInvoiceEdit(library, ids.invoiceId, amountPaise);

    expect(await applyAndReview(library, mutation)).toMatchObject(expectedFindings);
  });

  test('a cancelled renewal has its invoice', async () => {
    const { studentId, membershipId } = await library.renewMembership(ids.studentId);
    const input = {
      studentId,
      membershipId,
      expectedMembership: getMembershipFields(library.getRecord('memberships', membershipId)),
      expectedInvoice: { amountPaise: 800_00, discountPaise: 0, paidPaise: 0 },
      settlement: null,
    };

    expect(await applyAndReview(library, { type: 'cancelMembership', input })).toMatchObject([
      createChange('cancellation', 800_00, 0),
    ]);
  });

  test('a deleted student has the due that is lost', async () => {
    const { studentId } = await library.admitStudent({ seatLabel: 'S2' });

    expect(
      await applyAndReview(library, { type: 'deleteStudent', input: { studentId } }),
    ).toMatchObject([createChange('studentDeletion', 800_00, 0)]);
  });
});

describe("erasing a left student's details", () => {
  async function reviewErasure() {
    const { studentId } = ids;
    await library.acceptMutation(buildDeparture(studentId));
    return applyAndReview(library, { type: 'eraseStudent', input: { studentId } });
  }

  test('has the due that can no longer be collected', async () => {
    expect(await reviewErasure()).toMatchObject([
      { kind: 'unsettledErasure', next: { amountPaise: 300_00 } },
    ]);
  });

  test('is not listed when nothing is due or held', async () => {
    await library.acceptMutation(prepareCollection(library, ids.studentId, 300_00));

    expect(await reviewErasure()).toEqual([]);
  });
});

describe('expenses', () => {
  async function addExpense() {
    const mutation = buildExpense();
    await library.acceptMutation(mutation);
    return mutation.input.id;
  }

  test.each([
    ['2027-01-10', []],
    ['2027-01-09', [{ kind: 'backdatedExpense' }]],
  ])('a new one dated %s', async (date, expectedFindings) => {
    expect(await applyAndReview(library, buildExpense({ date }))).toMatchObject(expectedFindings);
  });

  test.each([
    [{ amountPaise: 1_500_00 }, [createChange('expenseEdit', 1_000_00, 1_500_00)]],
    [{ note: 'Paid to the landlord' }, []],
  ])('an edit to %j', async (changes, expectedFindings) => {
    const mutation = { type: 'editExpense', input: { expenseId: await addExpense(), changes } };

    expect(await applyAndReview(library, mutation)).toMatchObject(expectedFindings);
  });

  test('a deletion has the amount', async () => {
    const mutation = { type: 'deleteExpense', input: { expenseId: await addExpense() } };

    expect(await applyAndReview(library, mutation)).toMatchObject([
      createChange('expenseDeletion', 1_000_00, 0),
    ]);
  });
});

test.each([
  [270_00, [createChange('shortClosing', 300_00, 270_00)]],
  [300_00, []],
])('a closing that counts %d paise of ₹300', async (countedPaise, expectedFindings) => {
  await applyAndReview(library, prepareCollection(library, ids.studentId, 300_00));
  const drawer = getDrawer(library.view, library.today, { userId: 'manager' });
  const count = { openingPaise: 0, countedPaise, handedOverPaise: 0, note: '' };

  const findings = await applyAndReview(library, createClosing(randomUUID(), drawer, count));

  expect(findings).toMatchObject(expectedFindings);
});
