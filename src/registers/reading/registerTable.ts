import { formatInteger, LIMITS } from '../../domain';
import {
  findHeader,
  getColumnLetter,
  HEADER_SEARCH_ROW_COUNT,
  type ColumnMapping,
} from './columns';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface RegisterTable {
  /** One for each column; empty where the header has no text. */
  headings: string[];
  recognisedMapping: ColumnMapping;
  /** The rows below the header that are not blank. */
  rows: TableRow[];
  /** `null` for text. `sheetNumber` counts from 1. */
  sheet: { sheetNumber: number; sheetCount: number } | null;
}

/** `reason` is in the user's words. */
export type TableResult =
  { isRead: true; table: RegisterTable } | { isRead: false; reason: string; isOverLimit?: boolean };

export function createReadFailure(reason: string): TableResult {
  return { isRead: false, reason };
}

export const ROW_LIMIT_TEXT = `${formatInteger(LIMITS.importRowCount)} rows`;
export const BYTE_LIMIT_TEXT = `${LIMITS.importByteCount / 1024 / 1024} MB`;

export const NOT_SPREADSHEET_REASON =
  'This is not a spreadsheet. Choose an Excel (.xlsx) or CSV file with one student in each row.';

/** Past this many rows that are not blank, no header position brings a table under the limit. */
export const MAX_TABLE_ROW_COUNT = LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT;

export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** `allRows` holds no blank row. */
export function buildTable(allRows: TableRow[], sheet: RegisterTable['sheet']): TableResult {
  const header = findHeader(allRows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells));
  const rows = allRows.slice(header.rowIndex + 1);
  if (rows.length > LIMITS.importRowCount) {
    const reason = `This register has more than ${ROW_LIMIT_TEXT}. Split it, and import one part at a time.`;
    return { isRead: false, reason, isOverLimit: true };
  }
  const [firstRow] = rows;
  if (!firstRow)
    return createReadFailure(
      'There are no students here. Put one in each row, under the headings.',
    );

  const headings = allRows[header.rowIndex]?.cells ?? firstRow.cells.map(() => '');
  if (headings.length < 2) {
    return createReadFailure(
      'There is only one column here. Put names and mobiles in separate columns.',
    );
  }
  return {
    isRead: true,
    table: {
      headings: headings.map((heading) => heading.trim()),
      recognisedMapping: header.mapping,
      rows,
      sheet,
    },
  };
}

function getColumnName(table: RegisterTable, columnIndex: number): string {
  return table.headings[columnIndex] || `Column ${getColumnLetter(columnIndex)}`;
}

export interface TableColumn {
  columnIndex: number;
  name: string;
  /** The first value in the column. */
  sampleText: string;
}

/** The columns that hold a value in any row. */
export function listFilledColumns(table: RegisterTable): TableColumn[] {
  return table.headings.flatMap((_heading, columnIndex) => {
    const sampleRow = table.rows.find((row) => row.cells[columnIndex]?.trim());
    const sampleText = sampleRow?.cells[columnIndex]?.trim();
    return sampleText ? [{ columnIndex, name: getColumnName(table, columnIndex), sampleText }] : [];
  });
}
