import type { Option } from '../../components';
import { LANGUAGES, type Language } from '../../domain';
import { runInLanguage, t } from '../../i18n';

/** Each language is named in itself, so that its readers find it on any screen. */
export function getLanguageName(language: Language): string {
  return runInLanguage(language, () => t('settings:languageName'));
}

export function listLanguageOptions(): Option<Language>[] {
  return LANGUAGES.map((language) => ({ value: language, label: getLanguageName(language) }));
}
