import {
  buildExpense,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { getMonthPeriod } from '../common/dates';
import { calculateProfit } from './totals';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function getMonthProfit(date = library.today) {
  return calculateProfit(library.view, getMonthPeriod(date));
}

test('shows a loss of ₹2,000 for income of ₹10,000 and expenses of ₹12,000', async () => {
  await library.admitStudent({ feePaise: 10_000_00, paidPaise: 10_000_00 });
  await library.acceptMutation(buildExpense({ amountPaise: 12_000_00 }));
  expect(getMonthProfit().netProfitPaise).toBe(-2_000_00);
});

test('splits collections by mode', async () => {
  await library.admitStudent({ paidPaise: 500_00 });
  await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00, mode: 'upi' });
  expect(getMonthProfit().collections.paiseByMode).toEqual({
    cash: 500_00,
    upi: 300_00,
    card: 0,
    bank: 0,
    other: 0,
    deposit: 0,
    advance: 0,
  });
});

test('splits expenses by category, from the first day of the period to the last', async () => {
  library.today = '2027-02-01';
  await library.acceptMutation(buildExpense({ date: '2027-01-01' }));
  await library.acceptMutation(
    buildExpense({ date: '2027-01-31', category: 'internet', amountPaise: 600_00 }),
  );
  await library.acceptMutation(buildExpense({ date: '2027-02-01' }));
  expect(getMonthProfit('2027-01-01').expenses.paiseByCategory).toMatchObject({
    rent: 1_000_00,
    internet: 600_00,
  });
});

test('counts a payment on its own date, not on the date of saving', async () => {
  await library.admitStudent({ paidPaise: 800_00, paidOn: '2027-03-31' }, { today: '2027-04-03' });
  expect(getMonthProfit('2027-03-01').collections.totalPaise).toBe(800_00);
});

test('counts a refund in its own month', async () => {
  library.today = '2027-03-05';
  const { invoiceId } = await library.admitStudent({ feePaise: 2_400_00, paidPaise: 2_400_00 });
  library.today = '2027-04-05';
  await library.acceptMutation(
    buildRefund({ invoiceId, amountPaise: 1_600_00, paidOn: '2027-04-05' }),
  );
  expect(getMonthProfit('2027-03-01').collections.totalPaise).toBe(2_400_00);
  expect(getMonthProfit('2027-04-01').collections.totalPaise).toBe(-1_600_00);
});

test('drops a voided payment from a total that was already calculated', async () => {
  const { paymentId } = await library.admitStudent({ paidPaise: 500_00 });
  expect(getMonthProfit().collections.totalPaise).toBe(500_00);
  await library.acceptMutation(buildVoid(paymentId));
  expect(getMonthProfit().collections.totalPaise).toBe(0);
});
