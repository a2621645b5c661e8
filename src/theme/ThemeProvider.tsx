import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { palettes, type Colors, type ColorScheme } from './colors';
import { createPaperTheme } from './paperTheme';

const ColorSchemeContext = createContext<ColorScheme>('light');

const paperThemes = { light: createPaperTheme('light'), dark: createPaperTheme('dark') };

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <PaperProvider theme={paperThemes[colorScheme]}>{children}</PaperProvider>
    </ColorSchemeContext>
  );
}

export function useColors(): Colors {
  return palettes[useContext(ColorSchemeContext)];
}

/**
 * Call at module level. Each style sheet is built once, on its first use, so the returned hook costs
 * one context read and is safe in list rows.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};

  function getStyleSheet(colorScheme: ColorScheme): Styles {
    const styleSheet =
      styleSheets[colorScheme] ?? StyleSheet.create(buildStyles(palettes[colorScheme]));
    styleSheets[colorScheme] = styleSheet;
    return styleSheet;
  }

  return function useStyles() {
    return getStyleSheet(useContext(ColorSchemeContext));
  };
}
