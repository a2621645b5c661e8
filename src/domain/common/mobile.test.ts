import { formatMobile, getMobileSearchDigits, parseMobile } from './mobile';

describe('parseMobile', () => {
  test.each([
    '9123400001',
    '+91 91234 00001',
    '09123400001',
    '919123400001',
    '0091 9123400001',
    '+91-91234-00001',
    '(+91) 912-340-0001',
    '[+91] 91234.00001',
    '+91 (0) 91234 00001',
    '91234–00001',
    ' 91234\u00a000001\n',
    '९१२३४००००१',
    '\u202a+91 91234 00001\u202c',
    'tel:+919123400001',
    'Mobile: 91234 00001',
  ])('reads %j as 9123400001', (mobileText) => {
    expect(parseMobile(mobileText)).toBe('9123400001');
  });

  test.each([
    '',
    '912340000',
    '91234000012',
    '+91 91234 0000',
    '0912340000',
    '+1 912 340 0001',
    '91234O0001',
    '9123400001 / 9123400002',
    '9.1234E+09',
  ])('refuses %j', (mobileText) => {
    expect(parseMobile(mobileText)).toBeNull();
  });
});

test('formatMobile groups the digits in fives', () => {
  expect(formatMobile('9123400001')).toBe('91234 00001');
});

test.each([
  ['+91 91234', '91234'],
  ['09123400001', '9123400001'],
  ['००१', '001'],
  ['S12', null],
])('getMobileSearchDigits reads %j as %j', (searchText, expectedDigits) => {
  expect(getMobileSearchDigits(searchText)).toBe(expectedDigits);
});
