import { textVariants } from './typography';

const wordVariants = Object.entries(textVariants).filter(([name]) => name !== 'mainFigure');

test.each(wordVariants)('%s leaves room for Devanagari vowel signs', (_name, variant) => {
  expect(variant.lineHeight / variant.fontSize).toBeGreaterThanOrEqual(4 / 3);
});
