import { parseSeatLabels, suggestNextSeatLabel } from './seatRange';

describe('parseSeatLabels', () => {
  test.each([
    'A1-A3',
    'A1–A3',
    'A1 - A3',
    'A1 -A3',
    'A1 to A3',
    'A1 TO a3',
    'A1-3',
    'A1..A3',
    'A3-A1',
    'A१ से A३',
    'A1, A2,A3,',
    'A1 A2 A3',
    'A1-A2 and A2-A3',
    'A1--A3',
    'from A1 to A3.',
    'A1 से A3 तक',
    'A1 se A3 tak',
    'A1 upto A3',
  ])('reads %j as A1, A2 and A3', (text) => {
    expect(parseSeatLabels(text)).toEqual({ labels: ['A1', 'A2', 'A3'] });
  });

  test.each(['1A-3A', '1A – 3a', '1A to 3A', '1-3A', '1A-3', '1A 2A 3A'])(
    'reads %j as 1A, 2A and 3A',
    (text) => {
      expect(parseSeatLabels(text)).toEqual({ labels: ['1A', '2A', '3A'] });
    },
  );

  test.each([
    ['1-A to 2-A', ['1-A', '2-A']],
    ['1A-2A 1B-2B', ['1A', '2A', '1B', '2B']],
    ['S 1 - S 2', ['S 1', 'S 2']],
    ['Seat 1 to Seat 2', ['Seat 1', 'Seat 2']],
    ['R2-1', ['R2-1']],
    ['A-1', ['A-1']],
    ['Cabin 1', ['Cabin 1']],
    ['Window', ['Window']],
    ['9-11', ['9', '10', '11']],
    ['A09-A10', ['A09', 'A10']],
    ['A-1 - A-2', ['A-1', 'A-2']],
    ['R1-1 to R1-2', ['R1-1', 'R1-2']],
    ['Cabin 1-2', ['Cabin 1', 'Cabin 2']],
    ['A1-A2 B1-B2', ['A1', 'A2', 'B1', 'B2']],
  ])('reads %j as %j', (text, labels) => {
    expect(parseSeatLabels(text)).toEqual({ labels });
  });

  test.each([
    [' , ', { code: 'empty' }],
    ['A1-B5', { code: 'mismatchedRange', text: 'A1-B5' }],
    ['1A-5B', { code: 'mismatchedRange', text: '1A-5B' }],
    ['A1-A501', { code: 'tooManySeats' }],
    ['A1-A99999999999', { code: 'tooManySeats' }],
    ['A1-A300, B1-B300', { code: 'tooManySeats' }],
    ['First floor 1', { code: 'labelTooLong', text: 'First floor 1' }],
  ])('refuses %j', (text, problem) => {
    expect(parseSeatLabels(text)).toEqual({ problem });
  });
});

test.each([
  ['S20', 'S21'],
  ['A09', 'A10'],
  ['20A', '21A'],
  ['Window', ''],
])('suggestNextSeatLabel(%j) is %j', (label, expectedLabel) => {
  expect(suggestNextSeatLabel(label)).toBe(expectedLabel);
});
