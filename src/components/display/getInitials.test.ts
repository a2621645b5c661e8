import { getInitials } from './getInitials';

test.each([
  ['priya sharma', 'PS'],
  ['  Anjali  Kumari Mishra ', 'AM'],
  ['Kabir', 'K'],
  ['प्रिया शर्मा', 'पश'],
  ['Rohit (UPSC) 2', 'RU'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
