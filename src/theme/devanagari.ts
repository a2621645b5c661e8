import type { TextStyle } from 'react-native';

import { devanagariFamilies, fontFamilies } from './typography';

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Mukta looks smaller than Work Sans, so sizes up to this one grow by 1. */
const MAX_ENLARGED_FONT_SIZE = 16;

// iOS takes what a line lacks from its top. These ratios hold each font's descent and its tallest
// vowel marks.
const SERIF_LINE_HEIGHT_RATIO = 1.6;
const SANS_LINE_HEIGHT_RATIO = 1.5;

/** The serif's stacked marks rise above its ascent, and its deep descent sets it high in a line. */
const SERIF_TOP_PADDING_RATIO = 0.25;

const DEVANAGARI_FAMILY_BY_LATIN_FAMILY: Record<string, string> = {
  [fontFamilies.displayBlack]: devanagariFamilies.display,
  [fontFamilies.display]: devanagariFamilies.display,
  [fontFamilies.regular]: devanagariFamilies.regular,
  [fontFamilies.medium]: devanagariFamilies.medium,
  [fontFamilies.semiBold]: devanagariFamilies.semiBold,
};

export function hasDevanagari(text: string): boolean {
  return DEVANAGARI_PATTERN.test(text);
}

/** The Devanagari counterpart of a style that is set in one of `fontFamilies`. */
export function getDevanagariStyle({ fontFamily = '', fontSize = 0, lineHeight = 0 }: TextStyle) {
  const family = DEVANAGARI_FAMILY_BY_LATIN_FAMILY[fontFamily] ?? devanagariFamilies.regular;
  const isSerif = family === devanagariFamilies.display;
  const size = !isSerif && fontSize <= MAX_ENLARGED_FONT_SIZE ? fontSize + 1 : fontSize;
  const lineHeightRatio = isSerif ? SERIF_LINE_HEIGHT_RATIO : SANS_LINE_HEIGHT_RATIO;
  return {
    fontFamily: family,
    fontSize: size,
    lineHeight: Math.max(lineHeight, Math.ceil(size * lineHeightRatio)),
    ...(isSerif && { paddingTop: Math.round(size * SERIF_TOP_PADDING_RATIO) }),
    // Tracking breaks the line that joins the letters, and Latin words inside keep their case.
    letterSpacing: 0,
    textTransform: 'none',
  } satisfies TextStyle;
}
