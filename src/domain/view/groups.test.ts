import { createPeriodIndex, splitIntoGroups } from './groups';

describe('splitIntoGroups', () => {
  const items = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }));

  test('keeps the order, and leaves the remainder in the last group', () => {
    const groups = splitIntoGroups(items, 2);

    expect(groups.map((group) => group.map(({ id }) => id).join(''))).toEqual(['ab', 'cd', 'e']);
  });

  test('replaces only the group of a replaced item', () => {
    const groups = splitIntoGroups(items, 2);

    const nextGroups = splitIntoGroups([...items.slice(0, 3), { id: 'x' }, items[4]], 2);

    expect(nextGroups.map((group, index) => group === groups[index])).toEqual([true, false, true]);
  });
});

test('a period index lists the rows of every group from the first to the last date', () => {
  const { listPeriodRows } = createPeriodIndex(
    (dates: string[]) => dates,
    (date) => date,
  );
  const groups = [
    ['2026-11-14', '2026-11-15', '2026-12-01'],
    ['2026-10-20', '2027-01-10', '2027-01-11'],
  ];

  expect(listPeriodRows(groups, { startDate: '2026-11-15', endDate: '2027-01-10' })).toEqual([
    '2026-11-15',
    '2026-12-01',
    '2027-01-10',
  ]);
});
