import fc from 'fast-check';

import { calculateProratedPaise, formatRupees, parseAmountPaise } from './money';

describe('parseAmountPaise', () => {
  test.each([
    ['800', 800_00],
    ['1,200.5', 1_200_50],
    ['₹ 1,00,000', 1_00_000_00],
    ['Rs. 800/-', 800_00],
    ['rs800', 800_00],
    ['INR 100,000.00', 1_00_000_00],
    ['800 Rs', 800_00],
    ['रु. ८००', 800_00],
    [' 800. ', 800_00],
    ['.5', 50],
    ['19.99', 19_99],
    ['0', 0],
    ['10,00,000', 10_00_000_00],
  ])('reads %j as %i paise', (amountText, expectedPaise) => {
    expect(parseAmountPaise(amountText)).toBe(expectedPaise);
  });

  test.each([
    '',
    '.',
    '₹',
    '-800',
    '−800',
    '₹-800',
    '800.505',
    '10,00,000.01',
    '12,50',
    '8 00',
    '1e3',
    '800+200',
    'free',
  ])('refuses %j', (amountText) => {
    expect(parseAmountPaise(amountText)).toBeNull();
  });

  test('reads back every amount that formatRupees shows', () => {
    const property = fc.property(fc.nat(10_00_000_00), (amountPaise) => {
      expect(parseAmountPaise(formatRupees(amountPaise))).toBe(amountPaise);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatRupees', () => {
  test.each([
    [0, '₹0'],
    [5, '₹0.05'],
    [800_00, '₹800'],
    [1_23_456_50, '₹1,23,456.50'],
    [12_34_56_789_00, '₹12,34,56,789'],
    [-1_600_00, '−₹1,600'],
  ])('shows %i paise as %s', (amountPaise, expectedText) => {
    expect(formatRupees(amountPaise)).toBe(expectedText);
  });

  test('throws on a fraction of a paisa', () => {
    expect(() => formatRupees(0.5)).toThrow('amountPaise must be an integer, received 0.5');
  });
});

test.each([
  [300_00, 15, 30, 150_00],
  [500_00, 10, 31, 161_00],
  [45_00, 1, 30, 2_00],
  [800_00, 0, 30, 0],
])(
  'calculateProratedPaise(%i, %i, %i) is %i',
  (amountPaise, dayCount, periodDayCount, expected) => {
    expect(calculateProratedPaise(amountPaise, dayCount, periodDayCount)).toBe(expected);
  },
);
