import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';

import { palettes, type ColorScheme } from '../../theme';

export const STACK_OPTIONS = { headerShown: false };

function createNavigationTheme(baseTheme: Theme, colorScheme: ColorScheme): Theme {
  const { background, surface } = palettes[colorScheme];
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: surface } };
}

/** Navigators paint their native containers and scenes, which show during a transition. */
export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme(DefaultTheme, 'light'),
  dark: createNavigationTheme(DarkTheme, 'dark'),
};
