import { normalizeSearchText } from '../../domain';

/** Ignores case, spacing and the spelling variants of Devanagari: फ़ीस is फीस, and माँ is मां. */
export function foldText(text: string): string {
  const lowerText = normalizeSearchText(text);
  if (!/[\u0900-\u097f]/.test(lowerText)) return lowerText;
  return lowerText
    .normalize('NFD')
    .replace(/[\u093c\u200c\u200d]/g, '')
    .replace(/\u0901|[नम]्(?=[कगचजटडतदधपबभ])/g, '\u0902');
}

/** `Mob. No.2` and `mobNo2` give `mob`, `no` and `2`. */
export function splitWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedText).match(/[a-z]+|\d+|[\u0900-\u0963]+/g) ?? [];
}

/** Inverts lists of words that are separated by spaces. `_` is a space within a phrase. */
export function buildWordIndex<Meaning extends string>(
  wordsByMeaning: Record<Meaning, string>,
): ReadonlyMap<string, Meaning> {
  const entries = Object.entries(wordsByMeaning) as [Meaning, string][];
  return new Map(
    entries.flatMap(([meaning, words]) =>
      words.split(/\s+/).map((word) => [foldText(word.replaceAll('_', ' ')), meaning] as const),
    ),
  );
}

const MAX_CACHED_TEXT_COUNT = 2000;

/** A register repeats the same few dates, amounts and words in thousands of rows. */
export function cacheByText<Value>(parseText: (text: string) => Value): (text: string) => Value {
  const valuesByText = new Map<string, Value>();
  return (text) => {
    if (valuesByText.has(text)) return valuesByText.get(text) as Value;
    if (valuesByText.size >= MAX_CACHED_TEXT_COUNT) valuesByText.clear();
    const value = parseText(text);
    valuesByText.set(text, value);
    return value;
  };
}
