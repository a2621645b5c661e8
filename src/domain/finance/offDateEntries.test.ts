import { prepareCorrection, prepareVoid } from '../../../test/support/billingActions';
import {
  buildExpense,
  buildManager,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { toDate } from '../common/dates';
import { updateRecord } from '../mutations/definition';
import { getOffDateEntries } from './offDateEntries';

const asManager = { member: buildManager(['fees', 'expenses']) };

let library: LibraryFixture;
let admission: { studentId: string; invoiceId: string; paymentId: string };

// ₹500 was paid on 10 January. It is now the 15th.
beforeEach(async () => {
  library = await createLibraryFixture();
  admission = await library.admitStudent({ paidPaise: 500_00 });
  library.today = '2027-01-15';
});

function getEntries(date = library.today) {
  return getOffDateEntries(library.view, library.today, date);
}

test('omits a payment that was entered on its own date', () => {
  expect(getEntries('2027-01-10')).toEqual({ payments: [], expenses: [] });
});

test('lists a payment that was entered for an earlier date', async () => {
  await library.acceptMutation(
    buildPayment({ ...admission, amountPaise: 300_00, paidOn: '2027-01-11' }),
    asManager,
  );

  expect(getEntries().payments).toMatchObject([
    { action: 'entered', userId: 'manager', payment: { paidOn: '2027-01-11' } },
  ]);
});

test('lists a void under the person who voided it', async () => {
  await library.acceptMutation(prepareVoid(library, admission.paymentId), asManager);

  expect(getEntries().payments).toMatchObject([{ action: 'voided', userId: 'manager' }]);
});

test('lists both sides of a correction', async () => {
  await library.acceptMutation(
    prepareCorrection(library, admission.paymentId, { amountPaise: 50_00 }),
    asManager,
  );

  expect(getEntries().payments).toMatchObject([
    { action: 'voided', payment: { amountPaise: 500_00 } },
    { action: 'corrected', userId: 'manager', payment: { amountPaise: 50_00 } },
  ]);
});

test('lists a payment on the day on which it reached the server late', () => {
  const payment = library.getRecord('payments', admission.paymentId);
  const arrivedAtMs = toDate('2027-01-15').getTime();
  const view = library.view.withChanges([updateRecord('payments', payment, { arrivedAtMs })]);

  expect(getOffDateEntries(view, library.today, '2027-01-15').payments).toMatchObject([
    { action: 'arrived' },
  ]);
});

test('lists an expense that was entered for an earlier date', async () => {
  await library.acceptMutation(buildExpense({ date: '2026-12-01' }), asManager);

  expect(getEntries().expenses).toMatchObject([{ action: 'entered', userId: 'manager' }]);
});

test('lists a later void on the day of the payment too', async () => {
  await library.acceptMutation(prepareVoid(library, admission.paymentId), asManager);

  expect(getEntries('2027-01-10').payments).toMatchObject([{ action: 'voided' }]);
});

test.each(['2027-01-10', '2027-01-15'])(
  'lists on %s an expense of the 10th that was deleted on the 15th',
  async (date) => {
    const expense = buildExpense({ date: '2027-01-10', amountPaise: 120_00 });
    await library.acceptMutation(expense, { today: '2027-01-10' });
    const input = { expenseId: expense.input.id };
    await library.acceptMutation({ type: 'deleteExpense', input }, asManager);

    expect(getEntries(date).expenses).toMatchObject([
      { action: 'deleted', userId: 'manager', expense: { amountPaise: 120_00 } },
    ]);
  },
);
