import type { TOptions } from 'i18next';

import type { Language } from '../../src/domain';
import { i18n } from '../../src/i18n';

const MAX_RECORDED_TEXT_COUNT = 20_000;
const SEPARATOR_PATTERN = /\n+| · |(?<=[.?।]) /g;

/**
 * Lets screenshot specs show another language without a remount. The returned function sets the
 * language, and returns a function that translates a text which `t` produced earlier.
 */
export function createLanguagePreview() {
  const callsByText = new Map<string, { key: string; options: TOptions }>();
  const translateKey = i18n.t.bind(i18n) as (key: string, options: TOptions) => string;

  function translateAndRecord(key: string, options: TOptions): string {
    const text = translateKey(key, options);
    if (callsByText.size >= MAX_RECORDED_TEXT_COUNT) callsByText.clear();
    callsByText.set(text, { key, options });
    return text;
  }
  i18n.t = translateAndRecord as typeof i18n.t;

  /** Translates the longest recorded prefix of a text that was joined from several, then the rest. */
  function translateJoinedText(text: string): string {
    const separators = [...text.matchAll(SEPARATOR_PATTERN)];
    const separator =
      separators.findLast(({ index }) => callsByText.has(text.slice(0, index))) ?? separators[0];
    if (!separator) return translateDates(text);
    const { index, 0: separatorText } = separator;
    const parts = [text.slice(0, index), text.slice(index + separatorText.length)];
    return parts.map(translateText).join(separatorText);
  }

  /** A date is put together from a list of month names, so no call has produced it. */
  function translateDates(text: string): string {
    const listMonths = (lng: string) => translateKey('dates:shortMonths', { lng }).split(' ');
    const sourceMonths = listMonths(i18n.language === 'hi' ? 'en' : 'hi');
    return text.replace(
      /(?<=\d )[^\s,.।]+/g,
      (word) => listMonths(i18n.language)[sourceMonths.indexOf(word)] ?? word,
    );
  }

  function translateText(text: string): string {
    const call = callsByText.get(text);
    if (!call) return translateJoinedText(text);
    if (call.options.lng === i18n.language) return text;
    const values = Object.entries(call.options.replace ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' && value !== text ? translateText(value) : value,
    ]);
    const replace = Object.fromEntries(values);
    return translateAndRecord(call.key, { ...call.options, replace, lng: i18n.language });
  }

  return function previewLanguage(language: Language) {
    // `changeLanguage` would emit the event that remounts the screens.
    i18n.language = language;
    return translateText;
  };
}
