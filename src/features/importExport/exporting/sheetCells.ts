import type { Cell, SheetData } from 'write-excel-file/universal-single-thread';

import type { LocalDate } from '../../../domain';

export interface SheetColumn<Row> {
  heading: string;
  /** In characters. */
  width: number;
  buildCell: (row: Row) => Cell;
}

export interface SheetContent {
  data: SheetData;
  columns: { width: number }[];
}

type DefineColumn<Value> = <Row>(
  heading: string,
  getValue: (row: Row) => Value | null | undefined,
  width?: number,
) => SheetColumn<Row>;

/** The `@` format keeps a mobile's digits, and keeps `=…` as text even after the cell is edited. */
export const defineTextColumn: DefineColumn<string> = (heading, getText, width = 14) => ({
  heading,
  width,
  buildCell(row) {
    const value = getText(row);
    return value ? { type: String, value, format: '@' } : null;
  },
});

export const defineNumberColumn: DefineColumn<number> = (heading, getNumber, width = 12) => ({
  heading,
  width,
  buildCell: (row) => getNumber(row) ?? null,
});

/** `getPaise` returns paise, and the cell holds rupees. */
export const defineAmountColumn: DefineColumn<number> = (heading, getPaise, width = 13) => ({
  heading,
  width,
  buildCell: (row) => ({ type: Number, value: (getPaise(row) ?? 0) / 100, format: '#,##0.00' }),
});

/** A date cell has no time zone, and write-excel-file reads a `Date` in UTC. */
export const defineDateColumn: DefineColumn<LocalDate> = (heading, getDate, width = 13) => ({
  heading,
  width,
  buildCell(row) {
    const date = getDate(row);
    return date
      ? { type: Date, value: new Date(`${date}T00:00:00Z`), format: 'dd mmm yyyy' }
      : null;
  },
});

export function buildSheetContent<Row>(
  rows: readonly Row[],
  columns: readonly SheetColumn<Row>[],
): SheetContent {
  const header = columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold' }));
  return {
    data: [header, ...rows.map((row) => columns.map((column) => column.buildCell(row)))],
    columns: columns.map(({ width }) => ({ width })),
  };
}
