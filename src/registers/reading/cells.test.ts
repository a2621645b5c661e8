import { recognizeColumns } from './columns';
import { parseDateCell } from './dateCells';
import { parseAmountCell, parseMobileCell, parseShiftHours } from './valueCells';

test.each([
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '04/03/2027',
  '4.3.27',
  '04-03-2027 00:00:00',
  '4/3/2027 6:30 PM',
  '2027-03-04T00:00:00.000Z',
  '4 Mar 2027',
  '04-Mar-27',
  '4th March, 2027',
  'March 4, 2027',
  'Thursday, 4 March 2027',
  '०४/०३/२०२७',
  '46450',
])('the date %s is 4 March 2027', (text) => {
  expect(parseDateCell(text, 'dayFirst')).toBe('2027-03-04');
});

test.each(['29/02/2027', '4 Mar', '4 Xyz 2027', '04/03/1927', '2027-03-03T18:30:00Z', '800'])(
  '%s is no date',
  (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBeNull();
  },
);

test.each([
  ['Rs. 1,250/-', 1250_00],
  ['1 250.50', 1250_50],
  ['Nil', 0],
  ['12,50', null],
  ['1.250', null],
  ['-100', null],
  ['500+300', null],
])('the amount %s is %s paise', (text, expectedPaise) => {
  expect(parseAmountCell(text)).toBe(expectedPaise);
});

test.each([
  ['9000040001.0', ['9000040001']],
  ['9,00,00,40,001.00', ['9000040001']],
  ['90000 40001 / +91 9000040002', ['9000040001', '9000040002']],
  ['9000040001, 12345', null],
])('the mobile cell %s gives %j', (text, expectedMobiles) => {
  expect(parseMobileCell(text)).toEqual(expectedMobiles);
});

test.each([
  ['Morning (6 AM to 12 PM)', { startTime: '06:00', endTime: '12:00' }],
  ['22:00-05:30', { startTime: '22:00', endTime: '05:30' }],
  ['6-2', null],
  ['06:00-2:00', null],
])('the shift %s has the hours %j', (text, expectedHours) => {
  expect(parseShiftHours(text)).toEqual(expectedHours);
});

test('headings are recognised in any case, order and language', () => {
  expect(
    recognizeColumns(['S.No', "Father's Name", 'फीस', 'CONTACT NO.', "Student's Name"]),
  ).toEqual({
    fee: 2,
    mobile: 3,
    name: 4,
  });
});

test('a joining date starts the period only when there is no start date', () => {
  expect(recognizeColumns(['Joining date'])).toEqual({ startDate: 0 });
  expect(recognizeColumns(['Joining date', 'From'])).toEqual({ joinedOn: 0, startDate: 1 });
});
