import {
  prepareCorrection,
  prepareRefund,
  prepareVoid,
} from '../../../test/support/billingActions';
import {
  asCashier,
  asColleague,
  closeDrawer,
  getExpectedPaise,
} from '../../../test/support/drawerActions';
import {
  buildExpense,
  buildMember,
  buildPayment,
  createLibraryFixture,
  LibraryFixture,
} from '../../../test/support/libraryFixture';
import { prepareClosing } from '../../../test/support/mutations/cashMutations';
import { listClosings } from './closingHistory';
import { findLockingClosing } from './closingIndex';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function listChangedEntries() {
  return listClosings(library.view, library.today, buildMember())[0].changedEntries;
}

describe('a covered entry', () => {
  const entryClosed = { code: 'entryClosed', closed: { userId: 'manager', date: '2027-01-10' } };
  let paymentId: string;
  let expenseId: string;

  beforeEach(async () => {
    ({ paymentId } = await library.admitStudent({ paidPaise: 800_00 }, asCashier));
    const expense = buildExpense({ amountPaise: 120_00 });
    expenseId = expense.input.id;
    await library.acceptMutation(expense, asCashier);
    await closeDrawer(library);
  });

  const ALTERATIONS = Object.entries({
    voided: () => prepareVoid(library, paymentId),
    corrected: () => prepareCorrection(library, paymentId, { mode: 'upi' }),
    edited: () => ({ type: 'editExpense', input: { expenseId, changes: { amountPaise: 1_00 } } }),
    deleted: () => ({ type: 'deleteExpense', input: { expenseId } }),
  });

  test.each(ALTERATIONS)('cannot be %s by any manager', async (_name, buildMutation) => {
    expect([
      await library.getRejection(buildMutation(), asCashier),
      await library.getRejection(buildMutation(), asColleague),
    ]).toEqual([entryClosed, entryClosed]);
  });

  test.each(ALTERATIONS)(
    'moves no cash when it is %s by the owner',
    async (_name, buildMutation) => {
      await library.acceptMutation(buildMutation());

      expect(getExpectedPaise(library)).toBe(680_00);
    },
  );

  test.each([
    ['a manager', asCashier.member, '2027-01-10'],
    ['the owner', buildMember(), undefined],
  ])('names its locking closing, if any, to %s', (_name, member, expectedDate) => {
    const payment = library.getRecord('payments', paymentId);

    const closing = findLockingClosing(library.view, library.today, { payment, member });

    expect(closing?.date).toBe(expectedDate);
  });

  test('shows on its closing as changed once the owner has voided it', async () => {
    await library.acceptMutation(prepareVoid(library, paymentId));

    expect(listChangedEntries()).toMatchObject([{ closedCashPaise: 800_00, currentCashPaise: 0 }]);
  });

  test('stays covered after the owner has corrected it', async () => {
    const correction = prepareCorrection(library, paymentId, { amountPaise: 700_00 });
    await library.acceptMutation(correction);
    const mutation = prepareVoid(library, correction.input.allocations[0].paymentId);

    expect(await library.getRejection(mutation, asCashier)).toEqual(entryClosed);
  });

  test('can still be refunded, which the next closing counts', async () => {
    const { invoiceId } = library.getRecord('payments', paymentId);
    await library.acceptMutation(prepareRefund(library, invoiceId, 100_00), asCashier);

    expect(getExpectedPaise(library)).toBe(580_00);
  });
});

describe('a closing that is queued behind a refused payment', () => {
  let payment: ReturnType<typeof buildPayment>;

  beforeEach(async () => {
    payment = buildPayment({ ...(await library.admitStudent()), amountPaise: 500_00 });
    const phone = new LibraryFixture(library.view);
    await phone.acceptMutation(payment, asCashier);
    await library.acceptMutation(prepareClosing(phone, 'manager'), asCashier);
  });

  test('stands, and shows the money that is in no record', () => {
    expect(listChangedEntries()).toEqual([
      { key: expect.any(String), closedCashPaise: 500_00, currentCashPaise: 0 },
    ]);
  });

  test('covers the payment when it is sent again', async () => {
    await library.acceptMutation(payment, asCashier);

    expect([getExpectedPaise(library), listChangedEntries()]).toEqual([500_00, []]);
  });
});

test('cash that was refused before the closing is counted once', async () => {
  const payment = buildPayment({ ...(await library.admitStudent()), amountPaise: 500_00 });
  const key = payment.input.allocations[0].paymentId;
  await closeDrawer(library, {
    unsavedCash: [{ key, cashPaise: 500_00, recordedOn: library.today }],
  });
  await library.acceptMutation(payment, asCashier);

  expect(getExpectedPaise(library)).toBe(500_00);
});
