import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 1.3;

/** Each weight is its own family: Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  displayBlack: 'Fraunces_900Black',
  display: 'Fraunces_700Bold',
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  semiBold: 'WorkSans_600SemiBold',
} as const;

export const devanagariFamilies = {
  display: 'NotoSerifDevanagari_700Bold',
  regular: 'Mukta_400Regular',
  medium: 'Mukta_500Medium',
  semiBold: 'Mukta_600SemiBold',
} as const;

/** For Latin text. `getDevanagariStyle` derives the others. */
export const textVariants = {
  screenTitle: {
    fontFamily: fontFamilies.displayBlack,
    fontSize: 28,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  mainFigure: { fontFamily: fontFamilies.display, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  heading: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 35, letterSpacing: -0.5 },
  subheading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 27 },
  rowTitle: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 23 },
  // In Fraunces a small 3 reads as 5.
  amount: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'] as TextStyle['fontVariant'],
  },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  tileCaption: {
    fontFamily: fontFamilies.regular,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
