// Hermes may lack Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { formatInteger, type Language } from '../domain';
import { CATALOGUES } from './catalogues';
import type { CompleteCatalogues, PlaceholdersByKey, TranslationKey } from './catalogueTypes';

function getLanguageTexts(catalogues: CompleteCatalogues, language: Language) {
  return Object.fromEntries(
    Object.entries(catalogues).map(([namespace, texts]) => [namespace, texts[language]]),
  );
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: getLanguageTexts(CATALOGUES, 'en'), hi: getLanguageTexts(CATALOGUES, 'hi') },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  keySeparator: false,
  // React escapes text, and so does the `html` template of documents.
  interpolation: { escapeValue: false },
});

type Values<Name extends string> = {
  [Key in Name]: Key extends 'count' ? number : string | number;
};

type ValuesArgument<Key extends TranslationKey> = [PlaceholdersByKey[Key]] extends [never]
  ? []
  : [values: Values<PlaceholdersByKey[Key]>];

export type Translate = <Key extends TranslationKey>(
  key: Key,
  ...values: ValuesArgument<Key>
) => string;

const MAX_CACHED_TEXT_COUNT = 2000;
/** A list row asks for several texts, most of them repeated, and i18next resolves each one anew. */
const textCache = new Map<string, string>();

/**
 * Returns the text of `key` in the current language. `count` selects the plural form. A call at
 * module level would keep the language of the app's start.
 */
export const t: Translate = (key: string, values?: { count?: number }) => {
  const language = getLanguage();
  const cacheKey = `${language} ${key} ${values ? JSON.stringify(values) : ''}`;
  const cachedText = textCache.get(cacheKey);
  if (cachedText !== undefined) return cachedText;

  const count = values?.count;
  const replace = count === undefined ? values : { ...values, count: formatInteger(count) };
  const text = i18n.t(key, { count, replace, lng: language });
  if (textCache.size >= MAX_CACHED_TEXT_COUNT) textCache.clear();
  textCache.set(cacheKey, text);
  return text;
};

let scopedLanguage: Language | null = null;

export function getLanguage(): Language {
  return scopedLanguage ?? (i18n.language as Language);
}

/** Changes the language of the screens, which then remount. The navigation history stays. */
export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/**
 * Runs the synchronous `buildText` with `t` and every format in `language`, for what a student
 * receives. The screens keep their language.
 */
export function runInLanguage<Result>(language: Language, buildText: () => Result): Result {
  const outerLanguage = scopedLanguage;
  scopedLanguage = language;
  try {
    return buildText();
  } finally {
    scopedLanguage = outerLanguage;
  }
}
