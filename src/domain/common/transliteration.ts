/** The vowel that a Devanagari consonant implies. Latin spellings write it as a, as e or not at all. */
export const INHERENT_VOWEL = 'A';

function parsePairs(pairsText: string): Map<string, string> {
  const pairs = pairsText.trim().split(/\s+/);
  return new Map(pairs.map((pair) => [pair.charAt(0), pair.slice(1)]));
}

/** Each entry is a Devanagari character followed by its Latin spelling. */
const LATIN_SPELLINGS = parsePairs(`
  कk खkh गg घgh ङn चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn
  पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh
  अa आa इi ईi उu ऊu ऋri एe ऐai ऑo ओo औau
  ाa िi ीi ुu ूu ृri ॅe ेe ैai ॉo ोo ौau ंn ँn ः ्
`);

/** Letter groups that are not spelt letter by letter: ज्ञान is Gyan, सिंह Singh and चंपा Champa. */
const IRREGULAR_SPELLINGS: readonly [RegExp, string][] = [
  [/ज्ञ/g, 'ग्य'],
  [/ंह(?![\u093e-\u094d])/g, 'ंघ'],
  [/[ंँ](?=[पबभ])/g, 'म्'],
];

const CONSONANT_WITHOUT_VOWEL_SIGN = /[क-ह](?![\u093e-\u094d])/g;

/** A last consonant has no vowel, as in राम, unless it ends a conjunct, as in आदित्य. */
const SILENT_FINAL_VOWEL = new RegExp(`([^्][क-ह])${INHERENT_VOWEL}(?= |$)`, 'g');

/** Spells the Devanagari letters of lower-case `text`, which has no nukta, in Latin letters. */
export function transliterateDevanagari(text: string): string {
  if (!/[\u0900-\u097f]/.test(text)) return text;
  return IRREGULAR_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    text,
  )
    .replace(CONSONANT_WITHOUT_VOWEL_SIGN, `$&${INHERENT_VOWEL}`)
    .replace(SILENT_FINAL_VOWEL, '$1')
    .replace(/[\u0900-\u097f]/g, (character) => LATIN_SPELLINGS.get(character) ?? character);
}
