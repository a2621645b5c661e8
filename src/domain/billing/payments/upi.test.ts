import { buildUpiUrl } from './upi';

const request = { upiId: 'hall@upi', payeeName: 'North Hall', amountPaise: 300_00, note: 'Fee' };

test.each([
  [300_00, '300.00'],
  [1_200_05, '1200.05'],
  [10_00_000_00, '1000000.00'],
])('writes %d paise as %s', (amountPaise, amountText) => {
  expect(buildUpiUrl({ ...request, amountPaise })).toBe(
    `upi://pay?pa=hall@upi&pn=North%20Hall&am=${amountText}&cu=INR&tn=Fee`,
  );
});

test('keeps a name from adding a parameter', () => {
  const { searchParams } = new URL(buildUpiUrl({ ...request, payeeName: 'Read &am=1 मीरा' }));

  expect([searchParams.get('pn'), searchParams.getAll('am')]).toEqual([
    'Read &am=1 मीरा',
    ['300.00'],
  ]);
});
