import { eraseVoidReason, getVoidReasonCode } from './voidReasons';

test('the text that release 1.0 stored reads as erased', () => {
  expect(getVoidReasonCode('Reason erased')).toBe('erased');
});

test('erasing replaces a typed reason', () => {
  expect(eraseVoidReason('Paid by Asha’s father')).toBe('code:erased');
});

test('erasing keeps a reason that the app supplied', () => {
  expect(eraseVoidReason('code:corrected')).toBe('code:corrected');
});
