const DIGIT_COUNT = 12;
const DIGIT = '[\\d०-९]';
const SEPARATOR = '[\\s./\\u200b-\\u200f\\u2010-\\u2015-]{0,3}';

function createGroupPattern(groupLength: number): string {
  return Array(DIGIT_COUNT / groupLength)
    .fill(`${DIGIT}{${groupLength}}`)
    .join(SEPARATOR);
}

/** Twelve digits in equal groups, unless they are a mobile number after +91. */
const AADHAAR_PATTERN = new RegExp(
  `(?<!${DIGIT}|\\+(?=91))(?:${[4, 3, 6].map(createGroupPattern).join('|')})(?!${DIGIT})`,
  'g',
);

const DIGIT_BEFORE_LAST_FOUR = new RegExp(`${DIGIT}(?=(?:[^\\d०-९]*${DIGIT}){4})`, 'g');

/** Replaces the first eight digits of each Aadhaar number with X. The length of `text` stays. */
export function maskAadhaarNumbers(text: string): string {
  if (text.length < DIGIT_COUNT) return text;
  return text.replace(AADHAAR_PATTERN, (number) => number.replace(DIGIT_BEFORE_LAST_FOUR, 'X'));
}
