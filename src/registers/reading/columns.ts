import { isDateText, isMonthText, splitPeriodCell } from './dateCells';
import { FIELD_SEPARATORS, type RegisterField } from './fields';
import type { GridRow } from './grid';
import {
  isConsequentialColumn,
  parseMonthHeading,
  recognizeHeading,
  type ContentKind,
  type HeadingMatch,
} from './headings';
import { cleanCell, parseAmountCell } from './valueCells';
import { parseMark } from './wordCells';
import { splitWords } from './words';

export interface RegisterColumn {
  /** The same for the columns of several sheets that have one heading. */
  key: string;
  index: number;
  heading: string;
  /** `null` leaves the column out. */
  field: RegisterField | null;
  /** Orders the columns that share a field. */
  rank: number;
  /** The first value; empty when the column has none. */
  sampleText: string;
  /** Whether leaving it out can lose money, dates or seats. */
  isConsequential: boolean;
  /** Whether `field` is only the likelier meaning of the heading. */
  isAmbiguous: boolean;
}

/** The user's own choice of field for a column, by its key. */
export type ColumnChoices = Readonly<Record<string, RegisterField | null>>;

const SAMPLE_COUNT = 20;

/** Ranks a hidden column after every visible one. */
const HIDDEN_RANK_OFFSET = 1000;

function listSampleTexts(rows: readonly GridRow[], index: number, heading: string): string[] {
  const texts: string[] = [];
  for (const { cells } of rows) {
    const text = cleanCell(cells[index] ?? '', 'notes');
    if (text !== '' && text !== heading) texts.push(text);
    if (texts.length === SAMPLE_COUNT) break;
  }
  return texts;
}

function getCellKind(text: string): ContentKind {
  // Date serial numbers from 2020 to 2033 are likelier than fees of ₹44,000 to ₹48,999.
  if (parseAmountCell(text) !== null) return /^4[4-8]\d{3}$/.test(text) ? 'date' : 'amount';
  if (isMonthText(text)) return 'month';
  if (isDateText(text)) return 'date';
  if (parseMark(text) !== 'none') return 'mark';
  return splitPeriodCell(text) ? 'period' : 'text';
}

function findContentKind(texts: readonly string[]): ContentKind | undefined {
  const kinds = texts.map(getCellKind);
  return (['month', 'date', 'period', 'amount', 'mark', 'text'] as const).find(
    (kind) =>
      kinds.includes(kind) && kinds.filter((other) => other === kind).length * 2 >= kinds.length,
  );
}

function isSerialNumbers(texts: readonly string[]): boolean {
  return texts.every((text, index) => Number(text) === index + 1);
}

/** Gives each field to its best column. A column without a value loses to one that has some. */
function assignFields(columns: RegisterColumn[], matches: readonly (HeadingMatch | null)[]): void {
  const takenFields = new Set<RegisterField>();
  const rankedColumns = [...columns].sort(
    (first, second) =>
      Number(first.sampleText === '') - Number(second.sampleText === '') ||
      first.rank - second.rank,
  );
  for (const column of rankedColumns) {
    const match = matches[column.index];
    if (!match) continue;
    const isSecondMobile = match.field === 'mobile' && takenFields.has('mobile');
    const field = isSecondMobile ? 'altMobile' : match.field;
    // Instalments and ticks for each shift only repeat a column that has the whole.
    const isRepeat = !match.isPart || field === 'paid' || field === 'shift';
    if (takenFields.has(field) && isRepeat) continue;
    column.field = field;
    if (!match.isPart) takenFields.add(field);
  }
}

/** Adjusts the fields whose meaning depends on the other columns. */
function reconcileFields(columns: readonly RegisterColumn[]): void {
  const fields = columns.map(({ field }) => field);
  const hasMonthColumns = columns.some(({ heading }) => parseMonthHeading(heading));
  for (const column of columns) {
    // "Renewal date" is the next one, unless the end date is given. "Deposit" often means paid.
    const needsStart = fields.includes('endDate') && !fields.includes('startDate');
    if (column.isAmbiguous && column.field === 'dueDate' && needsStart) column.field = 'startDate';
    if (column.isAmbiguous && column.field === 'deposit') {
      column.isAmbiguous = !fields.includes('paid') && !hasMonthColumns;
      if (column.isAmbiguous) column.field = 'paid';
    }
    // Beside a payment date and a balance, a bare "Amount" can be the fee or what was paid.
    if (column.isAmbiguous && column.field === 'fee')
      column.isAmbiguous =
        fields.includes('paidOn') && fields.includes('balance') && !fields.includes('paid');
    if (!hasMonthColumns) continue;
    // Beside a column for each month, the fee is a month's, and Paid or Total adds those months up.
    const isSum = column.field === 'paid' || /total|कुल/i.test(column.heading);
    if (isSum && (column.field === 'paid' || column.field === 'fee')) column.field = null;
    else if (column.field === 'fee' && !fields.includes('monthlyFee')) column.field = 'monthlyFee';
  }
}

export function recognizeColumns(
  headings: readonly string[],
  rows: readonly GridRow[],
  hiddenIndexes: readonly number[] = [],
): RegisterColumn[] {
  const keys = new Set<string>();
  const matches: (HeadingMatch | null)[] = [];
  const columns = headings.map((heading, index): RegisterColumn => {
    const texts = listSampleTexts(rows, index, heading);
    const content = findContentKind(texts);
    const match = recognizeHeading(heading, content);
    const words = splitWords(heading).join(' ');
    const key = words === '' || keys.has(words) ? `${words}#${index}` : words;
    keys.add(key);
    matches.push(match);
    return {
      key,
      index,
      heading,
      field: null,
      rank: (match?.rank ?? 0) + (hiddenIndexes.includes(index) ? HIDDEN_RANK_OFFSET : 0),
      isAmbiguous: match?.isAmbiguous ?? false,
      sampleText: texts[0] ?? '',
      isConsequential: !isSerialNumbers(texts) && isConsequentialColumn(heading, content),
    };
  });
  assignFields(columns, matches);
  reconcileFields(columns);
  for (const column of columns) {
    // A hidden column can be out of date. Past months are hidden only to save space.
    if (hiddenIndexes.includes(column.index) && column.field !== 'month')
      column.isAmbiguous ||= column.isConsequential;
  }
  return columns;
}

export function applyColumnChoices(
  columns: readonly RegisterColumn[],
  choices: ColumnChoices = {},
): RegisterColumn[] {
  return columns.map((column) =>
    Object.hasOwn(choices, column.key) ? { ...column, field: choices[column.key] ?? null } : column,
  );
}

/** The choices that give `field` to the column with `key`, and take it from any other column. */
export function chooseColumnField(
  columns: readonly RegisterColumn[],
  key: string,
  field: RegisterField | null,
): ColumnChoices {
  const isExclusive = field !== null && FIELD_SEPARATORS[field] === undefined;
  const displacedColumns = columns.filter((column) => isExclusive && column.field === field);
  return {
    ...Object.fromEntries(displacedColumns.map((other) => [other.key, null])),
    [key]: field,
  };
}

export function findMissingField(
  columns: readonly RegisterColumn[],
): 'name' | 'mobile' | undefined {
  return (['name', 'mobile'] as const).find((name) => !columns.some(({ field }) => field === name));
}
