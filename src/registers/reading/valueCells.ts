import {
  getIdLastFour,
  LIMITS,
  maskAadhaarNumbers,
  normalizeSpaces,
  parseAmountPaise,
  parseMobile,
  type Duration,
  type ShiftHours,
} from '../../domain';
import { getFieldKind, type RegisterField } from './fields';
import { cacheByText, foldText } from './words';

const EMPTY_MARK = /^([-–—_.]+|n\.?\/?a\.?|null|none|undefined)$/i;

/**
 * Removes what spreadsheets put around a value to keep it as text, marks that mean "empty", and all
 * but the last four characters of an ID.
 */
export function cleanCell(text: string, field: RegisterField): string {
  if (text === '') return '';
  const value = normalizeSpaces(text).replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  if (EMPTY_MARK.test(value)) return '';
  const kind = getFieldKind(field);
  if (kind !== 'text' && kind !== 'paragraph') return value;
  if (field === 'idNumber') return getIdEnding(value);
  return maskAadhaarNumbers(kind === 'paragraph' ? text.trim() : value);
}

/** Text without a digit, such as "Aadhaar" or "Yes", is no number. */
function getIdEnding(text: string): string {
  const ending = getIdLastFour(removeZeroFraction(text));
  const isNumber = /[\d०-९]|^[A-Z]{4}$/.test(text) && !isRoundedNumber(text);
  return isNumber && ending.length === 4 ? ending : '';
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
  const mobile = parseMobile(text) ?? parseMobile(removeZeroFraction(text.replace(/,/g, '')));
  if (mobile) return [mobile];
  const mobiles = text.split(/[/,;&]| or |(?<=\d{10}) /).map(parseMobile);
  return mobiles.length === 2 && mobiles.every((other) => other !== null) ? mobiles : null;
}

function parseAddend(text: string): number | null {
  if (/^(nil|free|(₹|rs\.?) ?-)$/i.test(text)) return 0;
  return parseAmountPaise(text.replace(/(\d) (?=\d{3}\b)/g, '$1,').replace(/ ?रु(पये|\.)?$/, ''));
}

/** Reads an amount, or a sum of instalments such as `300+300`. */
export const parseAmountCell = cacheByText((text): number | null => {
  let sumPaise = 0;
  for (const addendText of text.split('+')) {
    const amountPaise = parseAddend(addendText.trim());
    if (amountPaise === null) return null;
    sumPaise += amountPaise;
  }
  return sumPaise <= LIMITS.amountPaise ? sumPaise : null;
});

const DURATION_WORDS: [RegExp, Duration][] = [
  [/quarter|तिमाही|त्रैमासिक/, { unitCount: 3, durationUnit: 'month' }],
  [/half ?-?year|छमाही|अर्धवार्षिक/, { unitCount: 6, durationUnit: 'month' }],
  [/year|\byrs?\b|annual|साल|वार्षिक|वर्ष/, { unitCount: 12, durationUnit: 'month' }],
  [/week|हफ्त|सप्ताह/, { unitCount: 7, durationUnit: 'day' }],
  [/month|मासिक|महीन/, { unitCount: 1, durationUnit: 'month' }],
];

const COUNTED_DURATION =
  /([1-9]\d{0,3}(?:\.5)?)[ -]?(?:(day|din|दिन)|(week|हफ्त|सप्ताह)|(year|yr|साल|वर्ष)|m\b|mo|mah|माह|मही)/;

/** Finds a length such as `30 days`, `3 महीने` or `Quarterly` anywhere in `text`. */
export const findDuration = cacheByText((text): Duration | null => {
  const words = foldText(text);
  const [, countText, day, week, year] = COUNTED_DURATION.exec(words) ?? [];
  if (!countText) return DURATION_WORDS.find(([word]) => word.test(words))?.[1] ?? null;
  const count = Number(countText) * (year ? 12 : 1);
  if (!day && !week && Number.isInteger(count)) return { unitCount: count, durationUnit: 'month' };
  const unitDayCount = week ? 7 : 30;
  return { unitCount: Math.round(day ? count : count * unitDayCount), durationUnit: 'day' };
});

/** A bare number counts months up to 12, and days above that. */
export function parseDurationCell(text: string): Duration | null {
  if (!/^[1-9]\d{0,2}$/.test(text)) return findDuration(text);
  return { unitCount: Number(text), durationUnit: Number(text) <= 12 ? 'month' : 'day' };
}

const TIME = String.raw`(\d\d?)(?:[:.]([0-5]\d))? ?(am|pm)?`;
const HOURS_PATTERN = new RegExp(`${TIME} ?(?:-|–|to|से) ?${TIME}`, 'g');

function buildTime(hourText = '', minuteText?: string, meridiem?: string): string | null {
  // Without am, pm or a 24-hour form, "2" could be either.
  if (!meridiem && (!minuteText || hourText.length < 2)) return null;
  if (Number(hourText) > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0) : hourText;
  return `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

/** Finds every span such as `6 am - 2 pm` or `06:00–14:00` in `text`. */
export const listShiftHours = cacheByText((text): readonly ShiftHours[] =>
  [...foldText(text).matchAll(HOURS_PATTERN)].flatMap((match) => {
    const startTime = buildTime(match[1], match[2], match[3]);
    const endTime = buildTime(match[4], match[5], match[6]);
    return startTime && endTime ? [{ startTime, endTime }] : [];
  }),
);
