import { addStoredDefaults } from '../../storedDefaults';
import { optionalDetailsSchema } from '../optionalDetails';
import { maskAadhaarNumbers } from './aadhaar';

test.each([
  ['234567890123', 'XXXXXXXX0123'],
  ['Aadhaar 2345 6789 0123, father', 'Aadhaar XXXX XXXX 0123, father'],
  ['uid:2345-6789-0123', 'uid:XXXX-XXXX-0123'],
  ['2345 - 6789 - 0123', 'XXXX - XXXX - 0123'],
  ['2345\n6789\n0123', 'XXXX\nXXXX\n0123'],
  ['234 567 890 123', 'XXX XXX XX0 123'],
  ['234567 890123', 'XXXXXX XX0123'],
  ['२३४५ ६७८९ ०१२३', 'XXXX XXXX ०१२३'],
  ['2345 6789 0123 9876543210', 'XXXX XXXX 0123 9876543210'],
  ['234567890123/345678901234', 'XXXXXXXX0123/XXXXXXXX1234'],
])('%j is masked as %j', (text, expectedText) => {
  expect(maskAadhaarNumbers(text)).toBe(expectedText);
});

test.each(['+919876543210', '98765 43210 98765 43211', 'Paid 1500 on 12-01-2027', 'PIN 302001'])(
  '%j is not masked',
  (text) => {
    expect(maskAadhaarNumbers(text)).toBe(text);
  },
);

test.each([
  'Paid by UPI 701012345678',
  'UTR no. 701012345678',
  'upi ref: 701012345678',
  'Father, mobile 919876543210',
  'पिता का मोबाइल नंबर 919876543210',
])('the labelled number in %j is not masked', (text) => {
  expect(maskAadhaarNumbers(text)).toBe(text);
});

test.each([
  ['a valid Aadhaar number after a UPI label', 'UPI 234567890124', 'UPI XXXXXXXX0124'],
  ['a number in groups after a UPI label', 'UPI 2345 6789 0123', 'UPI XXXX XXXX 0123'],
  ['a number that is no mobile after a mobile label', 'mobile 234567890123', 'mobile XXXXXXXX0123'],
  ['91 and a mobile without a label', '919876543210', 'XXXXXXXX3210'],
  ['a number after a word that ends like a label', 'Joseph 919876543210', 'Joseph XXXXXXXX3210'],
  [
    'a mistyped Aadhaar number beside a reference',
    'UPI 701012345678, ID 234567890123',
    'UPI 701012345678, ID XXXXXXXX0123',
  ],
])('%s is masked', (_name, text, expectedText) => {
  expect(maskAadhaarNumbers(text)).toBe(expectedText);
});

test('the ID field keeps the last four characters of a whole number', () => {
  expect(optionalDetailsSchema.shape.idLastFour.parse('2345 6789 0123')).toBe('0123');
});

test('the ID field refuses fewer than four characters', () => {
  expect(optionalDetailsSchema.shape.idLastFour.safeParse('12').success).toBe(false);
});

test('an address of release 1.0 is masked when it is read', () => {
  expect(addStoredDefaults('students', { address: 'Kota, 2345 6789 0123' })).toEqual({
    address: 'Kota, XXXX XXXX 0123',
  });
});
