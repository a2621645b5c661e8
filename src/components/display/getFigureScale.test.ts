import { getFigureScale } from './getFigureScale';

test('a lakh amount shrinks to fit half of a 320 dp screen', () => {
  expect(getFigureScale('₹4,99,900', 26, 102)).toBeCloseTo(0.71);
});

test('a short count is enlarged', () => {
  expect(getFigureScale('113', 26, 102)).toBeCloseTo(1.87);
});
