import { toLocalDate, type LocalDate } from '../../domain';
import { buildWordIndex, cacheByText, foldText } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NUMBERS = buildWordIndex({
  1: 'january jan janvari जनवरी जन',
  2: 'february feb febuary farvari फरवरी फर',
  3: 'march mar मार्च',
  4: 'april apr अप्रैल अप्रेल',
  5: 'may मई',
  6: 'june jun जून',
  7: 'july jul जुलाई',
  8: 'august aug अगस्त अग',
  9: 'september sep sept सितंबर सित',
  10: 'october oct अक्टूबर अक्तूबर अक्टू',
  11: 'november nov नवंबर नव',
  12: 'december dec दिसंबर दिस',
} as Record<string, string>);

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[,.]? /;
const TIME_SUFFIX = /(t|,? (at )?)\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?(z|ist|(gmt|utc)?\+.*))?$/;
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(z|[+-]\d\d:?\d\d)$/;
const EPOCH_MS = /^1\d{12}$/;
/** Excel counts days from 30 December 1899, and shows the count in a cell without a date format. */
const SERIAL_DATE = /^([3-7]\d{4})(\.\d+)?$/;

/** `year` is `null` when the text has none. A numeric date's `day` is its first number. */
interface DateParts {
  day: number;
  month: number;
  year: number | null;
  isNumeric: boolean;
}

/** Rewrites a timestamp or a serial number as the date that it has on this phone. */
function resolveInstant(text: string): string {
  const [, serialText] = SERIAL_DATE.exec(text) ?? [];
  if (serialText)
    return new Date(Date.UTC(1899, 11, 30 + Number(serialText))).toISOString().slice(0, 10);
  if (EPOCH_MS.test(text)) return toLocalDate(Number(text));
  const [, date, time, , zone = ''] = ZONED_TIME.exec(text) ?? [];
  // Midnight in the text's own zone is a plain date that a program has serialised.
  if (!date || time === '00:00') return date ?? text;
  const offset = zone === 'z' ? 'Z' : `${zone.slice(0, 3)}:${zone.slice(-2)}`;
  return toLocalDate(Date.parse(`${date}T${time}:00${offset}`));
}

function splitDateText(text: string): string[] {
  const dateText = resolveInstant(foldText(text))
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  return dateText.match(/\d+|[^\d\s,.॰/\\'’|\u2010-\u2015-]+/g) ?? [];
}

function parseYear(text: string): number {
  if (!/^(20)?\d\d$/.test(text)) return NaN;
  return 2000 + Number(text.slice(-2));
}

const parseDateParts = cacheByText((text): DateParts | null => {
  const tokens = splitDateText(text);
  if (tokens.length < 2 || tokens.length > 3) return null;
  const isYearFirst = tokens.length === 3 && /^\d{4}$/.test(tokens[0] ?? '');
  const [first = '', second = '', yearText] = isYearFirst ? tokens.reverse() : tokens;
  const [dayText, monthText] = MONTH_NUMBERS.has(first) ? [second, first] : [first, second];
  const parts = {
    day: Number(dayText),
    month: Number(MONTH_NUMBERS.get(monthText) ?? monthText),
    year: yearText === undefined ? null : parseYear(yearText),
    isNumeric: !isYearFirst && !MONTH_NUMBERS.has(monthText),
  };
  const isAmount = parts.isNumeric && parts.year === null && !/[/-]/.test(text);
  return isAmount || Number.isNaN(parts.day + parts.month + (parts.year ?? 0)) ? null : parts;
});

function buildDate(year: number, month: number, day: number): LocalDate | null {
  const date = new Date(year, month - 1, day, 12);
  const isReal = date.getFullYear() === year && date.getMonth() === month - 1 && day <= 31;
  return isReal ? toLocalDate(date) : null;
}

/** The year in which `month` is nearest to `nearDate`. */
export function findNearestYear(month: number, day: number, nearDate: LocalDate): number {
  const monthOffset = month - Number(nearDate.slice(5, 7)) + (day - Number(nearDate.slice(8))) / 31;
  return Number(nearDate.slice(0, 4)) - Math.round(monthOffset / 12);
}

/** Returns `null` for text that is no date from 2000 to 2099. `nearDate` gives a missing year. */
export function parseDateCell(
  text: string,
  dateOrder: DateOrder,
  nearDate: LocalDate,
): LocalDate | null {
  const parts = parseDateParts(text);
  if (!parts) return null;
  const isSwapped = parts.isNumeric && dateOrder === 'monthFirst';
  const [day, month] = isSwapped ? [parts.month, parts.day] : [parts.day, parts.month];
  return buildDate(parts.year ?? findNearestYear(month, day, nearDate), month, day);
}

export function isDateText(text: string): boolean {
  return parseDateParts(text) !== null;
}

export function isYearMissing(text: string): boolean {
  return parseDateParts(text)?.year === null;
}

/** The order in which a date such as 13/01/2027 must be read; `null` when it is not numeric. */
export function getNumericDateOrder(text: string): DateOrder | 'either' | null {
  const parts = parseDateParts(text);
  if (!parts?.isNumeric) return null;
  const canBeDayFirst = parts.month <= 12;
  if (canBeDayFirst === parts.day <= 12) return 'either';
  return canBeDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Splits `3 Jan to 2 Feb` into its two dates. */
export function splitPeriodCell(text: string): [string, string] | null {
  const texts = text.replace(/ तक$/, '').split(/ (?:to|till|se|से|-) |\s?[–—]\s?/i);
  const [startText = '', endText = ''] = texts.length === 2 ? texts : text.split('-');
  const isPeriod = texts.length === 2 || text.split('-').length === 2;
  return isPeriod && isDateText(startText) && isDateText(endText) ? [startText, endText] : null;
}

/** Reads `Oct`, `Oct-26`, `2026-10`, or a date cell that holds the first day of a month. */
export function parseMonthCell(text: string): { month: number; year: number | null } | null {
  const [, isoYear, isoMonth] = /^(20\d\d)-(0[1-9]|1[0-2])(-01)?$/.exec(text.trim()) ?? [];
  if (isoYear) return { month: Number(isoMonth), year: Number(isoYear) };
  const [name = '', yearText, ...otherTokens] = splitDateText(text.replace(/[()]/g, ' '));
  const month = Number(MONTH_NUMBERS.get(name));
  const year = yearText === undefined ? null : parseYear(yearText);
  return otherTokens.length > 0 || Number.isNaN(month + (year ?? 0)) ? null : { month, year };
}

/** Whether `text` is a month rather than a day: `Jan-27` is one, and `Jan 27` is the 27th. */
export function isMonthText(text: string): boolean {
  return parseMonthCell(text) !== null && /^\D+$|[-'’][23]\d$|\D20\d\d$|^20\d\d-\d\d$/.test(text);
}
