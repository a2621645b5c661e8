import { parseDateCell } from './dateCells';
import { listShiftHours, parseAmountCell, parseMobileCell } from './valueCells';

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
  '4 Mar',
  '4 मार्च 2027',
  'Thu Mar 04 2027 00:00:00 GMT+0530 (India Standard Time)',
])('the date %s is 4 March 2027', (text) => {
  expect(parseDateCell(text, 'dayFirst', '2027-01-10')).toBe('2027-03-04');
});

test.each(['29/02/2027', '4 Xyz 2027', '04/03/1927', '12.5', '800'])('%s is no date', (text) => {
  expect(parseDateCell(text, 'dayFirst', '2027-01-10')).toBeNull();
});

test.each([
  ['Rs. 1,250/-', 1250_00],
  ['1 250.50', 1250_50],
  ['Nil', 0],
  ['12,50', null],
  ['1.250', null],
  ['-100', null],
  ['500 + 300', 800_00],
  ['500+', null],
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
  expect(listShiftHours(text)[0] ?? null).toEqual(expectedHours);
});

test('a timestamp is the date that it has on the phone', () => {
  const timestamp = new Date(2027, 2, 4, 0, 30).toISOString();

  expect(parseDateCell(timestamp, 'dayFirst', '2027-01-10')).toBe('2027-03-04');
});
