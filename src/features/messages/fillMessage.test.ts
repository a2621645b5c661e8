import { fillMessage } from './fillMessage';

const values = {
  name: 'मीरा',
  seat: 'S1',
  due: 300_00,
  end_date: '2027-03-08',
  library: 'North Hall',
  upi: 'hall@bank',
};

test('every placeholder is filled', () => {
  const body = '{name} {seat} {due} {end_date} {library} {upi}';
  expect(fillMessage({ body, purpose: 'other' }, values)).toBe(
    'मीरा S1 ₹300 8 Mar 2027 North Hall hall@bank',
  );
});

test('a date in a Hindi message is Hindi', () => {
  expect(fillMessage({ body: '{end_date} तक', purpose: 'other' }, values)).toBe('8 मार्च 2027 तक');
});

test.each([
  ['It has ended.', 'It has ended.\n₹300 of your fee is also due.'],
  ['खत्म हो गई।', 'खत्म हो गई।\nआपकी ₹300 फ़ीस भी बाकी है।'],
  ['It has ended, with {due} due.', 'It has ended, with ₹300 due.'],
])('the expiry reminder %j states the due once', (body, expectedText) => {
  expect(fillMessage({ body, purpose: 'expired' }, values)).toBe(expectedText);
});

test.each([0, undefined])('a due of %s adds nothing to an expiry reminder', (due) => {
  expect(fillMessage({ body: 'It has ended.', purpose: 'expired' }, { ...values, due })).toBe(
    'It has ended.',
  );
});

test('a payment confirmation can state a balance of ₹0', () => {
  expect(
    fillMessage({ body: 'Balance {due}', purpose: 'paymentReceived' }, { ...values, due: 0 }),
  ).toBe('Balance ₹0');
});
