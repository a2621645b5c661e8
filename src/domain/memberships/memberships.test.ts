import { getExpiringPeriod, getRenewalStartDate, getStudentStatus } from './memberships';

describe('getStudentStatus on 10 Jan with expiringDays 5', () => {
  const expiringPeriod = getExpiringPeriod('2027-01-10', 5);

  test.each([
    ['2027-01-09', 'expired'],
    ['2027-01-10', 'expiring'],
    ['2027-01-13', 'expiring'],
    ['2027-01-15', 'expiring'],
    ['2027-01-16', 'active'],
  ])('for the end date %s is %s', (endDate, expectedStatus) => {
    expect(getStudentStatus({ leftAt: null }, endDate, expiringPeriod)).toBe(expectedStatus);
  });

  test('is left for any end date once leftAt is set', () => {
    expect(getStudentStatus({ leftAt: '2027-01-05' }, '2027-06-30', expiringPeriod)).toBe('left');
  });
});

test.each([
  ['2027-03-26', '2027-03-31'],
  ['2027-03-30', '2027-03-31'],
  ['2027-04-05', '2027-04-05'],
])('a membership that ends on 30 Mar, renewed on %s, continues from %s', (today, expectedDate) => {
  expect(getRenewalStartDate('2027-03-30', today, 0)).toBe(expectedDate);
});
