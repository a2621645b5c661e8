import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { DEFAULT_PREFERENCES, type Session } from '../../session';
import { palettes, type ColorScheme } from '../../theme';

const signedOutPreferences = createStore(() => DEFAULT_PREFERENCES);

/** Returns the colour scheme that the user chose, and applies it to what the phone draws itself. */
export function useAppColorScheme(session: Session): ColorScheme {
  const { appearance } = useServices();
  const account = useStore(session.store, (state) => state.account);
  const theme = useStore(
    account?.preferences.store ?? signedOutPreferences,
    (state) => state.profile.theme,
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    appearance.setWindowColor(palettes[colorScheme].background);
  }, [appearance, colorScheme]);

  return colorScheme;
}
