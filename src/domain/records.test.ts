import { pickChangedFields } from './records';

test('pickChangedFields keeps only the fields whose values differ', () => {
  const original = { name: 'Monthly', photoPath: 'a.jpg', prices: { morning: 500 } };
  const edited = { name: 'Monthly', photoPath: null, prices: { morning: 500 } };
  expect(pickChangedFields(original, edited)).toEqual({ photoPath: null });
});
