import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DEFAULT_PREFERENCES, type Session } from '../../session';
import type { ColorScheme } from '../../theme';

const signedOutPreferences = createStore(() => DEFAULT_PREFERENCES);

export function usePreferredColorScheme(session: Session): ColorScheme {
  const account = useStore(session.store, (state) => state.account);
  const theme = useStore(
    account?.preferences.store ?? signedOutPreferences,
    (state) => state.profile.theme,
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemColorScheme : theme;
}
