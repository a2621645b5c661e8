import { addDaysToDate, groupItems, type LocalDate } from '../../domain';
import type { RegisterColumn } from './columns';
import { findNearestYear, isDateText } from './dateCells';
import type { RowCells } from './fields';
import type { GridRow } from './grid';
import { listConcepts } from './headingConcepts';
import { parseMonthHeading } from './headings';
import { cleanCell, parseAmountCell } from './valueCells';
import { isLeftLabel, parsePaymentWord } from './wordCells';

/** `monthIndex` counts months from January of the year 0. */
interface MonthColumn {
  index: number;
  monthIndex: number;
  /** Of a second column for the month, with the date of payment. */
  dateIndex?: number;
}

/** A date in a month's cell says when it was paid in full. Returns '' for an unpaid month. */
function readPaidText({ cells }: GridRow, { index }: MonthColumn): string {
  const text = cleanCell(cells[index] ?? '', 'paid');
  const amountPaise = parseAmountCell(text);
  if (amountPaise === 0 || parsePaymentWord(text) === 'unpaid' || isLeftLabel(text)) return '';
  return amountPaise === null && isDateText(text) ? 'paid' : text;
}

function isDateColumn({ heading, sampleText }: RegisterColumn): boolean {
  return listConcepts(heading).includes('date') || isDateText(sampleText);
}

/** Of one month's columns, "Jan Paid" has the payment before "Jan Fee", and both before "Jan Date". */
function selectMonthIndexes(columns: [RegisterColumn, ...RegisterColumn[]]) {
  const amountColumns = columns.filter((column) => !isDateColumn(column));
  const paidColumn =
    amountColumns.find(({ heading }) => listConcepts(heading).includes('paid')) ??
    amountColumns.at(-1) ??
    columns[0];
  const dateColumn = columns.find((column) => column !== paidColumn && isDateColumn(column));
  return { index: paidColumn.index, dateIndex: dateColumn?.index };
}

/**
 * Headings without a year run forwards from left to right, in the years that bring the usual last
 * payment nearest to `today`.
 */
export function listMonthColumns(
  columns: readonly RegisterColumn[],
  rows: readonly GridRow[],
  today: LocalDate,
): MonthColumn[] {
  const datedColumns: (RegisterColumn & { monthIndex: number })[] = [];
  let hasYears = false;
  for (const column of columns) {
    const parsed = column.field === 'month' ? parseMonthHeading(column.heading) : null;
    if (!parsed) continue;
    const previousIndex = datedColumns.at(-1)?.monthIndex ?? 0;
    const stepCount = (((parsed.month - 1 - previousIndex) % 12) + 12) % 12;
    hasYears ||= parsed.year !== null;
    const monthIndex =
      parsed.year === null ? previousIndex + stepCount : parsed.year * 12 + parsed.month - 1;
    datedColumns.push({ ...column, monthIndex });
  }
  const monthColumns = Array.from(
    groupItems(datedColumns, ({ monthIndex }) => monthIndex),
    ([monthIndex, group]): MonthColumn => ({ monthIndex, ...selectMonthIndexes(group) }),
  );
  if (monthColumns.length === 0 || hasYears)
    return monthColumns.sort((first, second) => first.monthIndex - second.monthIndex);

  const lastIndexes = rows
    .flatMap(
      (row) => monthColumns.findLast((column) => readPaidText(row, column))?.monthIndex ?? [],
    )
    .sort((first, second) => first - second);
  const usualIndex = lastIndexes[Math.floor(lastIndexes.length / 2)] ?? 0;
  // Fees are paid for past months more often than for future ones.
  const nearDate = addDaysToDate(today, -60);
  const yearOffset =
    findNearestYear((usualIndex % 12) + 1, 15, nearDate) - Math.floor(usualIndex / 12);
  const monthOffset = yearOffset * 12;
  return monthColumns.map((column) => ({
    ...column,
    monthIndex: column.monthIndex + monthOffset,
  }));
}

/** The last paid month of `row` with its payment, and what the months before it fell short by. */
export function readMonthCells(
  row: GridRow,
  monthColumns: readonly MonthColumn[],
  monthlyFeeText: string | undefined,
): { cells: RowCells; shortfallPaise: number } {
  const texts = monthColumns.map((column) => readPaidText(row, column));
  const lastIndex = texts.findLastIndex((text) => text !== '');
  const laterColumns = monthColumns.slice(lastIndex + 1);
  const hasLeft = laterColumns.some(({ index }) => isLeftLabel(row.cells[index] ?? ''));
  const cells: RowCells = { month: '', paid: '', ...(hasLeft && { status: 'Left' }) };
  const { monthIndex, dateIndex } = monthColumns[lastIndex] ?? {};
  if (monthIndex === undefined) return { cells, shortfallPaise: 0 };
  const dateText = dateIndex === undefined ? '' : cleanCell(row.cells[dateIndex] ?? '', 'paidOn');
  if (isDateText(dateText)) cells.paidOn = dateText;

  const paid = texts[lastIndex] ?? '';
  const monthlyFee = monthlyFeeText || (parseAmountCell(paid) === null ? '' : paid);
  const feePaise = parseAmountCell(monthlyFee) ?? 0;
  const shortfallPaise = texts
    .slice(texts.findIndex(Boolean), lastIndex)
    .reduce((sum, text) => sum + feePaise - (text ? (parseAmountCell(text) ?? feePaise) : 0), 0);
  const month = `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
  return {
    cells: { ...cells, month, paid, monthlyFee },
    shortfallPaise: Math.max(0, shortfallPaise),
  };
}
