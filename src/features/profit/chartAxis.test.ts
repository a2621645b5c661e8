import { calculateChartAxis, formatAxisAmount } from './chartAxis';

function listTickLabels(amountsPaise: number[]) {
  return calculateChartAxis(amountsPaise).ticksPaise.map(formatAxisAmount);
}

test('the axis rises in round steps within the largest amount', () => {
  expect(listTickLabels([84_300_00, 1_21_000_00])).toEqual(['0', '₹25k', '₹50k', '₹75k', '₹1L']);
});

test('a loss extends the axis below zero', () => {
  expect(listTickLabels([12_000_00, -6_000_00])).toEqual(['−₹5k', '0', '₹5k', '₹10k']);
});

test('amounts of zero give an axis with a height', () => {
  expect(listTickLabels([0, 0])).toEqual(['0', '₹1']);
});

test('a crore is abbreviated', () => {
  expect(formatAxisAmount(2_50_00_000_00)).toBe('₹2.5Cr');
});
