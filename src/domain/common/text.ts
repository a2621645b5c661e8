const DEVANAGARI_ZERO = 0x0966;

/** Zero-width spaces and direction marks, which Contacts and spreadsheets add around values. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/;

export function normalizeSpaces(text: string): string {
  if (text === '' || PLAIN_WORDS.test(text)) return text;
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** A cut through an emoji leaves half a surrogate pair, on which `encodeURIComponent` throws. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '');
}

export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function normalizeSearchText(text: string): string {
  return normalizeDigits(normalizeSpaces(text)).toLowerCase();
}

/** Orders by code unit. `localeCompare` is too slow on Android for a sort. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a sorted copy, and computes each key once. */
export function sortByText<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}

/** Formats a whole number with Indian digit grouping: 1,23,456. */
export function formatInteger(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Joins the parts that are present: S6 · Monthly */
export function joinDetails(parts: readonly (string | 0 | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function compareTextIgnoringCase(first: string, second: string): number {
  return compareText(first.toLowerCase(), second.toLowerCase());
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
