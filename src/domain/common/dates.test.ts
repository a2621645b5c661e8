import {
  calculateEndDate,
  countPeriodDays,
  getMonthPeriod,
  hasPeriodOverlap,
  toLocalDate,
} from './dates';

describe('calculateEndDate', () => {
  test.each([
    ['2027-01-01', 30, 'day', '2027-01-30'],
    ['2027-01-01', 1, 'day', '2027-01-01'],
    ['2027-03-31', 30, 'day', '2027-04-29'],
    ['2027-12-20', 30, 'day', '2028-01-18'],
    ['2027-01-05', 1, 'month', '2027-02-04'],
    ['2027-01-01', 1, 'month', '2027-01-31'],
    ['2027-01-28', 1, 'month', '2027-02-27'],
    ['2027-01-29', 1, 'month', '2027-02-28'],
    ['2027-01-31', 1, 'month', '2027-02-28'],
    ['2028-01-31', 1, 'month', '2028-02-29'],
    ['2027-01-31', 2, 'month', '2027-03-30'],
    ['2027-03-01', 36, 'month', '2030-02-28'],
  ] as const)(
    'from %s for %i %s ends on %s',
    (startDate, unitCount, durationUnit, expectedDate) => {
      expect(calculateEndDate(startDate, { unitCount, durationUnit })).toBe(expectedDate);
    },
  );

  test.each([
    ['2027-01-30', 30, '2027-02-28'],
    ['2027-03-01', 30, '2027-03-29'],
    ['2027-03-30', 30, '2027-04-29'],
    ['2027-05-01', 31, '2027-05-30'],
  ])('for one month from %s with billingDay %i ends on %s', (startDate, billingDay, expected) => {
    const oneMonth = { unitCount: 1, durationUnit: 'month' } as const;
    expect(calculateEndDate(startDate, oneMonth, billingDay)).toBe(expected);
  });
});

describe('toLocalDate', () => {
  test('gives the local date just after midnight', () => {
    expect(toLocalDate(new Date(2027, 3, 1, 0, 20))).toBe('2027-04-01');
  });
});

describe('getMonthPeriod', () => {
  test('covers the whole month of a date', () => {
    expect(getMonthPeriod('2027-02-14')).toEqual({
      startDate: '2027-02-01',
      endDate: '2027-02-28',
    });
  });

  test('steps back from the 31st into a shorter month of the previous year', () => {
    expect(getMonthPeriod('2027-03-31', -4)).toEqual({
      startDate: '2026-11-01',
      endDate: '2026-11-30',
    });
  });
});

describe('countPeriodDays', () => {
  test('counts both ends', () => {
    expect(countPeriodDays({ startDate: '2027-01-01', endDate: '2027-01-30' })).toBe(30);
  });
});

describe('hasPeriodOverlap', () => {
  const january = { startDate: '2027-01-01', endDate: '2027-01-31' };

  test.each([
    ['shares the last day', '2027-01-31', '2027-02-10', true],
    ['starts the next day', '2027-02-01', '2027-02-10', false],
    ['is empty', '2027-01-20', '2027-01-10', false],
  ])('with a period that %s', (_description, startDate, endDate, expected) => {
    expect(hasPeriodOverlap(january, { startDate, endDate })).toBe(expected);
  });
});
