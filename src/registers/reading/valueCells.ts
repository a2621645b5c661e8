import {
  normalizeSearchText,
  normalizeSpaces,
  parseAmountPaise,
  parseMobile,
  type PaymentMode,
  type ShiftHours,
} from '../../domain';
import type { RegisterField } from './columns';

const EMPTY_MARK = /^([-–—]+|n\/?a|null|none)$/i;

/** Removes what spreadsheets put around a value to keep it as text, and marks that mean "empty". */
export function cleanCell(text: string, field: RegisterField): string {
  const value = normalizeSpaces(text).replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  if (EMPTY_MARK.test(value)) return '';
  // An address keeps its line breaks.
  return field === 'address' ? text.trim() : value;
}

/** Some exports write every number with a fraction: 12.0. */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)\.0{1,2}$/, '$1');
}

/** A spreadsheet shows a long number as 9.1234E+09, and saves only the digits that it shows. */
export function isRoundedNumber(text: string): boolean {
  return /^\d([.,]\d+)?e\+?\d+$/i.test(text);
}

/** Reads one mobile number, or two in one cell. Returns `null` when any of them is invalid. */
export function parseMobileCell(text: string): string[] | null {
  // A column that is formatted as money groups the digits: 9,00,00,40,001.00.
  const mobile = parseMobile(removeZeroFraction(text.replace(/,/g, '')));
  if (mobile) return [mobile];
  const mobiles = text.split(/[/,;&]| or /).map(parseMobile);
  return mobiles.length === 2 && mobiles.every((other) => other !== null) ? mobiles : null;
}

export function parseAmountCell(text: string): number | null {
  if (/^(nil|(₹|rs\.?) ?-)$/i.test(text)) return 0;
  return parseAmountPaise(text.replace(/(\d) (?=\d{3}\b)/g, '$1,'));
}

/** Reads a cell that says whether the fee was paid, in words. */
export function parsePaidWord(text: string): boolean | null {
  const word = normalizeSearchText(text);
  if (/^(yes|y|true|paid|full|fully paid|done|clear|cleared|✓|✔)$/.test(word)) return true;
  return /^(no|n|false|unpaid|not paid|due|pending)$/.test(word) ? false : null;
}

/** `renewal` is a later membership of the student in another row. */
export type RowStatus = 'enrolled' | 'left' | 'erased' | 'renewal';

export function parseStatusCell(text: string): RowStatus | null {
  const word = normalizeSearchText(text);
  if (/^(left|inactive|discontinued|closed|dropped|cancelled)$/.test(word)) return 'left';
  if (word === 'erased' || word === 'renewal') return word;
  const isEnrolled = /^(active|expiring( soon)?|expired|new|renewed|running|partial)$/.test(word);
  return isEnrolled || /^(paid|unpaid|not paid|due|pending)$/.test(word) ? 'enrolled' : null;
}

const MODE_PATTERNS: [PaymentMode, RegExp][] = [
  ['cash', /^(cash|नकद)$/],
  ['upi', /^(upi|online|g ?pay|google ?pay|phone ?pe|paytm|bhim|qr)$/],
  ['card', /^((debit|credit) )?card$/],
  ['bank', /^(bank( transfer)?|neft|imps|rtgs|cheque)$/],
  ['other', /^other$/],
];

export function parseModeCell(text: string): PaymentMode | null {
  const word = normalizeSearchText(text);
  return MODE_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

const TIME = String.raw`(\d\d?)(?:[:.]([0-5]\d))? ?(am|pm)?`;
const HOURS_PATTERN = new RegExp(`${TIME} ?(?:-|–|to) ?${TIME}`);

function buildTime(hourText = '', minuteText?: string, meridiem?: string): string | null {
  // Without am, pm or a 24-hour form, "2" could be either.
  if (!meridiem && (!minuteText || hourText.length < 2)) return null;
  if (Number(hourText) > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0) : hourText;
  return `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

/** Finds hours such as `6 am - 2 pm` or `06:00–14:00` anywhere in `text`. */
export function parseShiftHours(text: string): ShiftHours | null {
  const match = HOURS_PATTERN.exec(normalizeSearchText(text));
  if (!match) return null;
  const startTime = buildTime(match[1], match[2], match[3]);
  const endTime = buildTime(match[4], match[5], match[6]);
  return startTime && endTime ? { startTime, endTime } : null;
}
