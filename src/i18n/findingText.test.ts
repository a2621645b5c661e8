import { describeFinding } from './findingText';

const CASH = { amountPaise: 500_00, mode: 'cash', date: '2027-01-08' };

test.each([
  ['void', CASH, { amountPaise: 0 }, '₹500 → ₹0', 'Cash · 8 Jan'],
  ['correction', CASH, { ...CASH, mode: 'upi' }, 'Cash → UPI', '₹500 · 8 Jan'],
  ['refund', { amountPaise: 800_00 }, CASH, '₹500 of the ₹800 paid', 'Cash · 8 Jan'],
  ['refund', { amountPaise: 500_00 }, CASH, '₹500 · Cash · 8 Jan', ''],
  [
    'backdatedPayment',
    { date: '2027-01-10' },
    CASH,
    'Dated 8 Jan, entered on 10 Jan',
    '₹500 · Cash',
  ],
])('a %s reads with its changed values first', (kind, previous, next, change, context) => {
  expect(describeFinding({ kind, previous, next }, '2027-01-10')).toMatchObject({
    change,
    context,
  });
});
