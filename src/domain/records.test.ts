import { findOverwrittenField, pickChangedFields } from './records';

test('pickChangedFields keeps only the fields whose values differ', () => {
  const original = { name: 'Monthly', photoPath: 'a.jpg', prices: { morning: 500 } };
  const edited = { name: 'Monthly', photoPath: null, prices: { morning: 500 } };
  expect(pickChangedFields(original, edited)).toEqual({ photoPath: null });
});

test.each([
  ['unchanged', { exam: 'NEET' }, {}, undefined],
  ['changed', { exam: 'JEE' }, {}, 'exam'],
  ['changed to the value that is being saved', { exam: 'JEE' }, { exam: 'JEE' }, undefined],
  ['removed', {}, {}, 'exam'],
  ['removed, and being saved', {}, { exam: 'JEE' }, 'exam'],
])('findOverwrittenField with a field that is %s', (_name, current, changes, expectedField) => {
  expect(findOverwrittenField<{ exam?: string }>(current, { exam: 'NEET' }, changes)).toBe(
    expectedField,
  );
});
