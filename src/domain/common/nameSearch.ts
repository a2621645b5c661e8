import { normalizeDigits } from './text';
import { INHERENT_VOWEL, transliterateDevanagari } from './transliteration';

/** `similar` is the same name in the other script or in another spelling. */
export type NameMatch = 'exact' | 'similar';

interface NamedRecord {
  readonly name: string;
}

interface NameKeys {
  exactKey: string;
  phoneticKey: string;
}

/** Accents, the nukta and invisible characters. */
const IGNORED_MARKS = /[\u0300-\u036f\u093c\u200b-\u200f\ufeff]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-\u00bf\u02bc\u0964\u0965\u0970\u2010-\u206f]+/g;
const CHANDRABINDU_OR_HALF_NASAL = /ँ|[ङञणनम]्/g;

/** Latin spellings of one sound. A longer spelling comes before any that it starts with. */
// prettier-ignore
const PHONEMES: Record<string, string> = {
  chh: 'C', ch: 'C', ck: 'k', c: 'k', q: 'k', x: 'ks', z: 'j', w: 'v', y: 'i',
  kh: 'k', gh: 'g', jh: 'j', th: 't', dh: 'd', ph: 'f', bh: 'b', sh: 's',
  ee: 'i', oo: 'u', ou: 'au',
};
const PHONEME_PATTERN = new RegExp(Object.keys(PHONEMES).join('|'), 'g');

/** Returns lower-case words separated by single spaces. */
function normalizeName(text: string): string {
  return normalizeDigits(text.normalize('NFD').toLowerCase())
    .replace(IGNORED_MARKS, '')
    .replace(SPACES_AND_PUNCTUATION, ' ')
    .trim();
}

function toExactKey(normalizedText: string): string {
  return normalizedText.replace(CHANDRABINDU_OR_HALF_NASAL, 'ं').replaceAll(' ', '');
}

function toPhoneticKey(normalizedText: string): string {
  return transliterateDevanagari(normalizedText)
    .replace(PHONEME_PATTERN, (spelling) => PHONEMES[spelling] ?? spelling)
    .replace(/([a-zC])\1/g, '$1')
    .replaceAll(' ', '');
}

const keysByRecord = new WeakMap<NamedRecord, NameKeys>();

/** Computes the keys once for each record. Calling it early keeps that work out of a keystroke. */
export function getNameKeys(record: NamedRecord): NameKeys {
  let keys = keysByRecord.get(record);
  if (!keys) {
    const normalizedName = normalizeName(record.name);
    keys = { exactKey: toExactKey(normalizedName), phoneticKey: toPhoneticKey(normalizedName) };
    keysByRecord.set(record, keys);
  }
  return keys;
}

/** An inherent vowel matches a or e, and may be silent unless it is the word's first vowel. */
function buildPhoneticPattern(word: string): RegExp {
  const phoneticKey = toPhoneticKey(word).replace(new RegExp(`(.)${INHERENT_VOWEL}$`), '$1');
  const firstVowelIndex = phoneticKey.search(new RegExp(`[aeiou${INHERENT_VOWEL}]`));
  const parts = phoneticKey.split('').map((phoneme, index) => {
    if (phoneme === INHERENT_VOWEL) return `[ae${phoneme}]${index > firstVowelIndex ? '?' : ''}`;
    return phoneme === 'a' || phoneme === 'e' ? `[${phoneme}${INHERENT_VOWEL}]` : phoneme;
  });
  return new RegExp(parts.join(`${INHERENT_VOWEL}?`));
}

/** Every word of `searchText` must be a part of the name, in any order. */
export function createNameMatcher(searchText: string) {
  const searchWords = normalizeName(searchText)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => ({ exactKey: toExactKey(word), phoneticPattern: buildPhoneticPattern(word) }));

  return function matchName(record: NamedRecord): NameMatch | null {
    const { exactKey, phoneticKey } = getNameKeys(record);
    let match: NameMatch = 'exact';
    // Without a JIT, an iterator for each record costs more than the comparison.
    for (let index = 0, word = searchWords[0]; word; word = searchWords[++index]) {
      if (exactKey.includes(word.exactKey)) continue;
      if (!word.phoneticPattern.test(phoneticKey)) return null;
      match = 'similar';
    }
    return match;
  };
}
