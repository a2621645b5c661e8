import { dateSchema, MONTH_NAMES, normalizeSearchText, type LocalDate } from '../../domain';

export type DateOrder = 'dayFirst' | 'monthFirst';

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[,.]? /;
/** A time in another zone can fall on another date, so only midnight may carry a zone. */
const TIME_SUFFIX =
  /(t|,? )(00:00(:00(\.0+)?)? ?(z|\+[\d:]+)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;

const NUMERIC_DATE = /^(\d\d?) (\d\d?) (\d{4}|\d\d)$/;
const YEAR_FIRST_DATE = /^(\d{4}) (\d\d?) (\d\d?)$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?) ?([a-z]{3,}) ?(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY = /^([a-z]{3,}) (\d\d?) (\d{4}|\d\d)$/;
/** Excel counts days from 30 December 1899, and shows the count in a cell without a date format. */
const SERIAL_DATE = /^(\d{5})(?: \d+)?$/;

const MONTH_KEYS = MONTH_NAMES.map((name) => name.toLowerCase());

/** Leaves the day, month and year, separated by single spaces. */
function normalizeDateText(text: string): string {
  return normalizeSearchText(text)
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s,./\\'’\u2010-\u2015-]+/g, ' ')
    .trim();
}

function buildDate(year = '', month = '', day = ''): LocalDate | null {
  const monthText = /^\d/.test(month)
    ? month
    : String(MONTH_KEYS.findIndex((key) => key.startsWith(month)) + 1);
  const date = `${year.padStart(4, '20')}-${monthText.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

/** Returns `null` for text that is not a date from 2000 to 2099. */
export function parseDateCell(text: string, dateOrder: DateOrder): LocalDate | null {
  const dateText = normalizeDateText(text);
  const numeric = NUMERIC_DATE.exec(dateText);
  const yearFirst = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst =
    numeric && dateOrder === 'dayFirst' ? numeric : DAY_AND_MONTH_NAME.exec(dateText);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = numeric ?? MONTH_NAME_AND_DAY.exec(dateText);
  if (monthFirst) return buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);

  const serial = SERIAL_DATE.exec(dateText);
  if (!serial) return null;
  const serialDate = new Date(Date.UTC(1899, 11, 30 + Number(serial[1])));
  return buildDate(...serialDate.toISOString().slice(0, 10).split('-'));
}

/** The order in which a date such as 13/01/2027 must be read; `null` when it has no such order. */
export function getNumericDateOrder(text: string): DateOrder | 'either' | null {
  const numeric = NUMERIC_DATE.exec(normalizeDateText(text));
  if (!numeric) return null;
  const canBeMonthFirst = Number(numeric[1]) <= 12;
  const canBeDayFirst = Number(numeric[2]) <= 12;
  if (canBeDayFirst === canBeMonthFirst) return 'either';
  return canBeDayFirst ? 'dayFirst' : 'monthFirst';
}
