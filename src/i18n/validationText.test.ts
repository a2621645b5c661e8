import { z } from 'zod';

import { amountTextSchema, nameSchema } from '../domain';
import { describeRejection } from './rejections';
import { runInLanguage } from './translate';
import { describeFieldError } from './validationText';

function describeInHindi(schema: z.ZodType, value: unknown) {
  return runInLanguage('hi', () =>
    describeFieldError(schema.safeParse(value).error.issues[0].message),
  );
}

test('a length limit reads in Hindi with its value', () => {
  expect(describeInHindi(nameSchema, 'a'.repeat(81))).toBe('80 या उससे कम अक्षर लिखें।');
});

test('an amount limit reads in rupees', () => {
  expect(describeInHindi(amountTextSchema, 'abc')).toBe(
    '₹10,00,000 तक की रकम लिखें, जैसे 800 या 1,200.50।',
  );
});

test('a check without a message does not show zod’s default', () => {
  expect(describeInHindi(z.number(), 'abc')).toBe('इसे जाँचकर फिर से भरें।');
});

test('a form’s own message is shown as it is', () => {
  expect(describeFieldError('{due} is not closed.')).toBe('{due} is not closed.');
});

test.each([
  ['Enter a name.', 'कुछ जानकारी सही नहीं है। नाम लिखें।'],
  ['Invalid input: expected string', 'कुछ जानकारी सही नहीं है। इसे जाँचकर फिर से भरें।'],
])('the 1.0 rejection “%s” reads in Hindi', (message, expectedText) => {
  const rejection = { code: 'invalidInput', path: 'name', message } as const;
  expect(runInLanguage('hi', () => describeRejection(rejection, null, '2027-01-10'))).toBe(
    expectedText,
  );
});
