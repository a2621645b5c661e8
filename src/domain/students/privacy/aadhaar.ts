import { isValidAadhaarNumber } from './aadhaarChecksum';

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

function createLabelPattern(names: string): RegExp {
  const qualifier = 'ref|reference|id|no|number|नंबर';
  return new RegExp(`(?:^|[^a-z])(?:${names})(?:[ .:#/-]*(?:${qualifier}))*[ .:#/-]*$`, 'i');
}

/** The other numbers of twelve digits, each with the label that must directly precede it. */
const OTHER_NUMBERS = [
  { format: /^\d{12}$/, label: createLabelPattern('upi|utr|rrn|txn|transaction|यूपीआई') },
  {
    format: /^91[6-9]\d{9}$/,
    label: createLabelPattern('mob|mobile|ph|phone|call|contact|whatsapp|मोबाइल|फ़ोन|फोन'),
  },
];

/**
 * Neither test is enough alone: a mistyped Aadhaar number fails the checksum too, and a real one
 * can follow a wrong label.
 */
function isOtherNumber(number: string, precedingText: string): boolean {
  return (
    OTHER_NUMBERS.some(({ format, label }) => format.test(number) && label.test(precedingText)) &&
    !isValidAadhaarNumber(number)
  );
}

/** Replaces the first eight digits of each Aadhaar number with X. The length of `text` stays. */
export function maskAadhaarNumbers(text: string): string {
  if (text.length < DIGIT_COUNT) return text;
  const maskedText = text.replace(AADHAAR_PATTERN, (number, index: number) =>
    isOtherNumber(number, text.slice(0, index))
      ? number
      : number.replace(DIGIT_BEFORE_LAST_FOUR, 'X'),
  );
  // The last four digits can start another match, and the server must find none that the phone left.
  return maskedText === text ? text : maskAadhaarNumbers(maskedText);
}
