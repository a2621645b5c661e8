import { checkClock } from './checkClock';

function toMs(date: string): number {
  return Date.parse(`${date}T12:00:00`);
}

function createReading(deviceDate: string) {
  return { serverTimeMs: toMs('2027-01-10'), deviceTimeMs: toMs(deviceDate) };
}

test.each([
  ['a year behind', '2026-01-10', '2027-01-10'],
  ['two days behind', '2027-01-08', '2027-01-10'],
  ['a year ahead', '2028-01-10', '2027-01-10'],
  ['three days ahead when it was compared', '2027-01-13', '2027-01-13'],
])('a clock that is %s is refused', (_, deviceDate, dateAtReading) => {
  expect(checkClock(toMs(deviceDate), createReading(dateAtReading))?.rejection).toEqual({
    code: 'clockWrong',
    deviceDate,
  });
});

test.each([
  ['offline for ten weeks', '2027-03-21', '2027-01-10'],
  ['corrected after it was a year ahead', '2027-01-10', '2028-01-10'],
  ['corrected after it was a year behind', '2027-01-10', '2026-01-10'],
  ['corrected and then offline past its wrong date', '2027-01-20', '2027-01-13'],
])('the clock of a phone that was %s is accepted', (_, deviceDate, dateAtReading) => {
  expect(checkClock(toMs(deviceDate), createReading(dateAtReading))).toBeNull();
});

test('1970 is refused on a phone that has no reading', () => {
  expect(checkClock(toMs('1970-01-01'), null)?.rejection.code).toBe('clockWrong');
});
