import { formatPaymentMode } from './feeText';

test('a payment mode of a later release reads as Other', () => {
  expect(formatPaymentMode({ kind: 'payment', mode: 'cheque' })).toBe('Other');
});
