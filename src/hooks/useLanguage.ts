import { create } from 'zustand';

import type { Language } from '../domain';
import { getLanguage, i18n } from '../i18n';

const useLanguageStore = create<{ language: Language }>(() => ({ language: getLanguage() }));

i18n.on('languageChanged', () => useLanguageStore.setState({ language: getLanguage() }));

/** The language of the screens, which `setLanguage` changes. */
export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}
