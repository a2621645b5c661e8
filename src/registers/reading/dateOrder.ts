import { countDaysBetween, type LocalDate } from '../../domain';
import type { RowReference } from '../problems';
import { getNumericDateOrder, parseDateCell, type DateOrder } from './dateCells';
import { getFieldKind, REGISTER_FIELDS, type RowCells } from './fields';
import type { SourceRow } from './sheetRows';

export const DATE_FIELDS = REGISTER_FIELDS.filter((field) => getFieldKind(field) === 'date');

/** How far ahead a membership usually starts, at most. */
export const MAX_LEAD_DAY_COUNT = 45;

/** A date that can be read in one order only. */
export interface DateExample {
  row: RowReference;
  text: string;
}

export interface DateOrderEvidence {
  likelyOrder: DateOrder;
  /** Whether any date is all digits with the year last, so that its order matters. */
  hasNumericDates: boolean;
  examples: Partial<Record<DateOrder, DateExample>>;
}

/**
 * The only order in which a row's ambiguous dates are likely: about a month apart, or, for a lone
 * start date, not in the future.
 */
function findLikelyOrder({ cells }: SourceRow, today: LocalDate): DateOrder | null {
  const startText = cells.startDate || cells.joinedOn || '';
  const endText = cells.endDate || cells.dueDate || '';
  const [order, otherOrder] = (['dayFirst', 'monthFirst'] as const).filter((candidate) => {
    const startDate = parseDateCell(startText, candidate, today);
    if (!endText) return startDate && countDaysBetween(today, startDate) <= MAX_LEAD_DAY_COUNT;
    const endDate = parseDateCell(endText, candidate, today);
    return startDate && endDate && Math.abs(countDaysBetween(startDate, endDate) - 29) <= 2;
  });
  return order && !otherOrder ? order : null;
}

/** Each row votes, so that one typing error cannot turn the dates of all the others. */
export function findDateOrder(rows: readonly SourceRow[], today: LocalDate): DateOrderEvidence {
  const examples: DateOrderEvidence['examples'] = {};
  const voteCounts = { dayFirst: 0, monthFirst: 0 };
  const ambiguousRows: SourceRow[] = [];
  for (const row of rows) {
    let rowOrder: DateOrder | 'either' | null = null;
    for (const field of DATE_FIELDS) {
      const text = row.cells[field];
      const order = text ? getNumericDateOrder(text) : null;
      if (!text || !order) continue;
      if (order !== 'either') examples[order] ??= { row, text };
      if (order !== 'either' || rowOrder === null) rowOrder = order;
    }
    if (rowOrder === 'either') ambiguousRows.push(row);
    else if (rowOrder) voteCounts[rowOrder] += 1;
  }
  for (const row of examples.monthFirst || !examples.dayFirst ? ambiguousRows : []) {
    const order = findLikelyOrder(row, today);
    if (order) voteCounts[order] += 1;
    const text = row.cells.startDate || row.cells.joinedOn || '';
    if (order) examples[order] ??= { row, text };
  }
  return {
    likelyOrder: voteCounts.monthFirst > voteCounts.dayFirst ? 'monthFirst' : 'dayFirst',
    hasNumericDates: ambiguousRows.length > 0 || Object.keys(examples).length > 0,
    examples,
  };
}

const DATE_CELL = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Swaps the day and month of the row's date cells. Returns `null` when that changes none. */
export function swapDateCells(cells: RowCells): RowCells | null {
  const entries = DATE_FIELDS.flatMap((field) => {
    const text = cells[field]?.replace(DATE_CELL, '$1-$3-$2');
    return text === cells[field] ? [] : [[field, text]];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

function* listDateTexts(rows: readonly SourceRow[]) {
  for (const { cells } of rows) {
    for (const field of DATE_FIELDS) if (cells[field]) yield cells[field];
  }
}

/**
 * A spreadsheet that is set to the month first takes a typed 03/01/2027 for 1 March, and leaves
 * 15/01/2027 as text. So no date cell has a day above 12, and they lie nearer to today when swapped.
 */
export function hasSwappedDates(rows: readonly SourceRow[], today: LocalDate): boolean {
  let hasTextDates = false;
  let gainedDayCount = 0;
  for (const text of listDateTexts(rows)) {
    const order = getNumericDateOrder(text);
    const isDateCell = DATE_CELL.test(text);
    if (isDateCell ? text.slice(8) > '12' : order && order !== 'dayFirst') return false;
    hasTextDates ||= order !== null;
    if (!isDateCell) continue;
    const swappedDate = text.replace(DATE_CELL, '$1-$3-$2');
    gainedDayCount +=
      Math.abs(countDaysBetween(today, text)) - Math.abs(countDaysBetween(today, swappedDate));
  }
  return hasTextDates && gainedDayCount > 0;
}
