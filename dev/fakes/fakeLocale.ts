import type { LocaleService } from '../../src/services/interfaces';

export interface FakeLocale extends LocaleService {
  /** Does what a change of language in the phone's settings does. */
  setLanguageCodes(languageCodes: readonly string[]): void;
}

export function createFakeLocale(initialLanguageCodes: readonly string[] = ['en']): FakeLocale {
  const listeners = new Set<(languageCodes: readonly string[]) => void>();
  let currentLanguageCodes = initialLanguageCodes;
  return {
    watchLanguageCodes(listener) {
      listeners.add(listener);
      listener(currentLanguageCodes);
      return () => listeners.delete(listener);
    },
    setLanguageCodes(languageCodes) {
      currentLanguageCodes = languageCodes;
      for (const listener of [...listeners]) listener(languageCodes);
    },
  };
}
