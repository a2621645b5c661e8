import type { LocalDate } from '../../../domain';
import type { ColumnType, SheetContent } from './xlsx/sheetXml';

export interface SheetColumn<Row> {
  heading: string;
  type: ColumnType;
  /** In characters. */
  width: number;
  getValue: (row: Row) => string | number | null | undefined;
}

type DefineColumn<Value> = <Row>(
  heading: string,
  getValue: (row: Row) => Value | null | undefined,
  width?: number,
) => SheetColumn<Row>;

export const defineTextColumn: DefineColumn<string> = (heading, getValue, width = 14) => ({
  heading,
  type: 'text',
  width,
  getValue,
});

export const defineNumberColumn: DefineColumn<number> = (heading, getValue, width = 12) => ({
  heading,
  type: 'number',
  width,
  getValue,
});

export const defineDateColumn: DefineColumn<LocalDate> = (heading, getValue, width = 13) => ({
  heading,
  type: 'date',
  width,
  getValue,
});

/** `getPaise` returns paise, and the cell holds rupees. */
export const defineAmountColumn: DefineColumn<number> = (heading, getPaise, width = 13) => ({
  heading,
  type: 'amount',
  width,
  getValue: (row) => (getPaise(row) ?? 0) / 100,
});

export function buildSheetContent<Row>(
  rows: readonly Row[],
  columns: readonly SheetColumn<Row>[],
): SheetContent {
  return {
    columns,
    rowCount: rows.length,
    readRows: (startIndex, endIndex) =>
      rows.slice(startIndex, endIndex).map((row) => columns.map((column) => column.getValue(row))),
  };
}
