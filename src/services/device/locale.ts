import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { LocaleService } from '../interfaces';

function listLanguageCodes(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}

export const locale: LocaleService = {
  watchLanguageCodes(listener) {
    listener(listLanguageCodes());
    // Android keeps the app running while the user changes the language in its settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener(listLanguageCodes());
    });
    return () => subscription.remove();
  },
};
