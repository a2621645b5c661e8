export { APP_MARK_PATH, APP_MARK_SIZE, ARCH_PATH } from './appMark';
export { avatarColors, palettes, qrCodeColors, toneTokens } from './colors';
export type { Colors, ColorScheme, Tone } from './colors';
export { getDevanagariStyle, hasDevanagari } from './devanagari';
export { devanagariFontAssets, fontAssets } from './fontAssets';
export { MIN_TOUCH_SIZE, spacing } from './spacing';
export { createThemedStyles, ThemeProvider, useColors } from './ThemeProvider';
export { devanagariFamilies, MAX_FONT_SCALE, textVariants } from './typography';
export type { TextVariant } from './typography';
