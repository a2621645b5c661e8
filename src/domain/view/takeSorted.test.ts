import fc from 'fast-check';

import { takeSorted } from './takeSorted';

test('gives the start of a full sort', () => {
  const compareNumbers = (first: number, second: number) => first - second;
  const rowsArbitrary = fc.array(fc.integer({ min: 0, max: 50 }), { maxLength: 80, size: 'max' });

  fc.assert(
    fc.property(rowsArbitrary, fc.nat(12), (rows, count) => {
      const expectedRows = [...rows].sort(compareNumbers).slice(0, count);
      expect(takeSorted(rows, count, compareNumbers)).toEqual(expectedRows);
    }),
    { seed: 1 },
  );
});
