import { z } from 'zod';

import { LANGUAGES, resolveLanguage, type Language } from '../domain';
import { i18n } from '../i18n';
import type { Services } from '../services/interfaces';
import type { Preferences } from './preferences';
import { createStoredValue } from './storedValue';

/** Keeps the app in the user's language: their own choice, or else the phone's. */
export function createLanguageController(services: Services) {
  const storedChoice = createStoredValue(services, 'signedOutLanguage/v1', z.enum(LANGUAGES));
  let signedOutChoice: Language | null = null;
  let phoneLanguageCodes: readonly string[] = [];
  let userPreferences: Preferences | null = null;
  let stopWatchingPreferences = () => {};

  function applyLanguage(): void {
    const preference = userPreferences?.store.getState().profile.language ?? signedOutChoice;
    const language = resolveLanguage(preference ?? 'system', phoneLanguageCodes);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  function setSignedOutChoice(language: Language | null): void {
    signedOutChoice = language;
    void storedChoice.writeValue(language);
    applyLanguage();
  }

  return {
    setSignedOutChoice,

    async loadSignedOutChoice(): Promise<void> {
      signedOutChoice = await storedChoice.readValue();
    },

    watchPhoneLanguage: () =>
      services.locale.watchLanguageCodes((languageCodes) => {
        phoneLanguageCodes = languageCodes;
        applyLanguage();
      }),

    /** A language that was chosen on Sign in becomes the preference of the user who signs in. */
    setUserPreferences(preferences: Preferences | null): void {
      stopWatchingPreferences();
      userPreferences = preferences;
      if (preferences && signedOutChoice) {
        preferences.updateProfile({ language: signedOutChoice });
        setSignedOutChoice(null);
      }
      if (preferences) stopWatchingPreferences = preferences.store.subscribe(applyLanguage);
      applyLanguage();
    },
  };
}
