import { getDevanagariStyle, hasDevanagari } from './devanagari';
import { textVariants } from './typography';

test.each([
  ['मीरा', true],
  ['Call मीरा', true],
  ['Meera ₹800', false],
])('whether “%s” has Devanagari is %s', (text, expected) => {
  expect(hasDevanagari(text)).toBe(expected);
});

test.each([
  ['screenTitle', 'NotoSerifDevanagari_700Bold', 28, 45],
  ['rowTitle', 'NotoSerifDevanagari_700Bold', 17, 28],
  ['body', 'Mukta_400Regular', 16, 24],
  ['label', 'Mukta_600SemiBold', 12, 18],
])('%s is set in %s at %d / %d, untracked', (variant, fontFamily, fontSize, lineHeight) => {
  expect(getDevanagariStyle(textVariants[variant])).toMatchObject({
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing: 0,
  });
});
