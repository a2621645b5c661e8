import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type ColorScheme } from './colors';
import { fontFamilies } from './typography';

/** Paper's Babel plugin cannot map `MD3DarkTheme`, so importing it would bundle all of Paper. */
export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const colors = palettes[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    roundness: 0,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.text,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      inverseSurface: colors.headerField,
      inverseOnSurface: colors.onHeader,
      inversePrimary: colors.accent,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
