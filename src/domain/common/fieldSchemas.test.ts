import type { ZodType } from 'zod';

import { describeFieldError } from '../../i18n';
import { CALLABLE_SCHEMAS } from '../library/callables';
import { libraryProfileSchema } from '../library/profile';
import { templateFieldsSchema } from '../messages/records';
import {
  addressSchema,
  amountTextSchema,
  createCountTextSchema,
  dateSchema,
  emailSchema,
  mobileSchema,
  nameSchema,
  noteSchema,
  optionalMobileSchema,
  positiveAmountTextSchema,
} from './fieldSchemas';

const seatCountTextSchema = createCountTextSchema(CALLABLE_SCHEMAS.createLibrary.shape.seatCount);
const { countryCode: countryCodeSchema, upiId: upiIdSchema } = libraryProfileSchema.shape;

function getErrorMessage(schema: ZodType, value: unknown) {
  const message = schema.safeParse(value).error?.issues[0].message;
  return message && describeFieldError(message);
}

test.each([
  ['a name with stray spaces', nameSchema, ' Student \u00a0A\n', 'Student A'],
  ['a name cut inside an emoji', nameSchema, 'A 🙂\ud83d', 'A 🙂'],
  ['a note cut inside an emoji', noteSchema, 'Paid\nlate \ud83d', 'Paid\nlate'],
  ['a mobile with a country code', mobileSchema, '+91 91234 00001', '9123400001'],
  ['a blank alternate mobile', optionalMobileSchema, ' \u200e', ''],
  ['an email from autocomplete', emailSchema, ' Desk@Example. com ', 'desk@example.com'],
  ['a pasted UPI ID', upiIdSchema, '\u202anorth. hall @upi ', 'north.hall@upi'],
  ['a blank amount', amountTextSchema, ' ', 0],
  ['a count in Devanagari digits', seatCountTextSchema, ' २० ', 20],
  ['a country code without a plus', countryCodeSchema, '977', '+977'],
])('normalises %s', (_description, schema, text, expectedValue) => {
  expect(schema.parse(text)).toBe(expectedValue);
});

test.each([
  ['a blank name', nameSchema, '  ', 'Enter a name.'],
  ['a short mobile', mobileSchema, '91234', 'Enter a 10-digit mobile number.'],
  [
    'a short alternate mobile',
    optionalMobileSchema,
    '91234',
    'Enter a 10-digit mobile number, or leave this empty.',
  ],
  ['a date that does not exist', dateSchema, '2027-02-29', 'Choose a date.'],
  ['a date in another century', dateSchema, '1927-01-10', 'Choose a date from 2000 to 2099.'],
  [
    'a negative amount',
    amountTextSchema,
    '-5',
    'Enter an amount up to ₹10,00,000, such as 800 or 1,200.50.',
  ],
  ['a payment of 0', positiveAmountTextSchema, '0', 'Enter an amount above ₹0.'],
  ['501 seats', seatCountTextSchema, '501', 'Enter a number from 1 to 500.'],
  ['a fractional count', seatCountTextSchema, '2.5', 'Enter a number from 1 to 500.'],
  ['a UPI ID without a bank', upiIdSchema, 'northhall', 'Enter a UPI ID, such as name@bank.'],
])('explains %s', (_description, schema, text, expectedMessage) => {
  expect(getErrorMessage(schema, text)).toBe(expectedMessage);
});

test.each([
  ['name', 80, nameSchema, 'Use 80 characters or fewer.'],
  ['address', 300, addressSchema, 'Use 300 characters or fewer.'],
  ['note', 500, noteSchema, 'Use 500 characters or fewer.'],
  ['template', 1000, templateFieldsSchema.shape.body, 'Use 1,000 characters or fewer.'],
])('limits a %s to %i characters', (_field, maxLength, schema, expectedMessage) => {
  expect(getErrorMessage(schema, 'a'.repeat(maxLength))).toBeUndefined();
  expect(getErrorMessage(schema, 'a'.repeat(maxLength + 1))).toBe(expectedMessage);
});

test.each(['__proto__', 'a/b', ''])('refuses the user id %j', (userId) => {
  expect(CALLABLE_SCHEMAS.revokeManager.shape.userId.safeParse(userId).success).toBe(false);
});
