import {
  formatDate,
  formatInstant,
  formatPeriod,
  formatRelativeDate,
  formatTime,
  formatWeekdayDate,
} from './dateFormat';

const today = '2027-01-10';

test.each([
  ['2027-02-03', '3 Feb'],
  ['2026-12-15', '15 Dec 2026'],
])('formatDate shows %s as %s', (date, expectedText) => {
  expect(formatDate(date, today)).toBe(expectedText);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', '8 Jan'],
])('formatRelativeDate shows %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, today)).toBe(expectedText);
});

test.each([
  ['2026-12-15', '2027-01-13', '15 Dec – 13 Jan'],
  ['2026-03-01', '2026-03-30', '1 Mar – 30 Mar 2026'],
  ['2026-01-15', '2027-01-14', '15 Jan 2026 – 14 Jan'],
])('formatPeriod shows %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatPeriod({ startDate, endDate }, today)).toBe(expectedText);
});

test.each([
  ['00:20', '12:20 am'],
  ['06:00', '6:00 am'],
  ['12:00', '12:00 pm'],
  ['22:30', '10:30 pm'],
])('formatTime shows %s as %s', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

test('formatWeekdayDate names the weekday', () => {
  expect(formatWeekdayDate(today)).toBe('Sunday, 10 January');
});

test('formatInstant shows the local date and time', () => {
  expect(formatInstant(new Date(2027, 0, 10, 0, 20).getTime(), today)).toBe('Today, 12:20 am');
});
