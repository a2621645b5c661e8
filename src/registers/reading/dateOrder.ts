import { countDaysBetween, type LocalDate } from '../../domain';
import type { RowReference } from '../problems';
import { getNumericDateOrder, parseDateCell, type DateOrder } from './dateCells';
import { getFieldKind, REGISTER_FIELDS } from './fields';
import type { SourceRow } from './sheetRows';

export const DATE_FIELDS = REGISTER_FIELDS.filter((field) => getFieldKind(field) === 'date');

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

/** The order in which a row's ambiguous dates are about a month apart, when only one is. */
function findMonthlyOrder({ cells }: SourceRow, today: LocalDate): DateOrder | null {
  const startText = cells.startDate || cells.joinedOn || '';
  const endText = cells.endDate || cells.dueDate || '';
  const [order, otherOrder] = (['dayFirst', 'monthFirst'] as const).filter((candidate) => {
    const startDate = parseDateCell(startText, candidate, today);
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
  for (const row of examples.monthFirst ? ambiguousRows : []) {
    const order = findMonthlyOrder(row, today);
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
