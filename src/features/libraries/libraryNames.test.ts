import { findNameQualifier } from './libraryNames';

const FIRST = { member: { libraryId: 'id-1a2b', libraryName: 'North Hall' }, address: 'Gali 4' };

test.each([
  ['another name', 'South Hall', 'Gali 4', null],
  ['the same name', 'north hall', 'Station Road', 'Gali 4'],
  ['the same name and address', 'North Hall', 'Gali 4', '#1A2B'],
])('beside a library with %s', (_, libraryName, address, expectedQualifier) => {
  const second = { member: { libraryId: 'id-3c4d', libraryName }, address };

  expect(findNameQualifier(FIRST, [FIRST, second])).toBe(expectedQualifier);
});
