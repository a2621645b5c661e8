import { LIMITS } from '../../domain';

export interface GridRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Sparse: a blank cell can be absent. */
  cells: (string | undefined)[];
  isHidden?: boolean;
  /** Most of its cells are struck through. */
  isStruck?: boolean;
  /** The columns whose text comes from a merged cell that starts in a row above. */
  inheritedIndexes?: number[];
}

/** The text of one sheet, or of a CSV file, without its blank rows. */
export interface Grid {
  /** Empty for a CSV file. */
  name: string;
  isHidden: boolean;
  /** Of the hidden columns. */
  hiddenIndexes?: number[];
  /** Reading stops one row past `MAX_GRID_ROW_COUNT`. */
  rows: GridRow[];
}

/** How many leading rows can hold titles and the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Past this many rows, no header position brings a sheet under the limit. */
export const MAX_GRID_ROW_COUNT = LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT;

/** Cells further right are not read. */
export const MAX_COLUMN_COUNT = 200;

/** Longer than any field allows, so a cell that is cut here is still refused as too long. */
export const MAX_CELL_LENGTH = 1000;

export const MAX_SHEET_COUNT = 100;

/** Why a whole file cannot be read. */
export type FileFailure =
  | { code: 'otherFormat'; extension: string }
  | { code: 'unclosedQuote'; rowNumber: number }
  | {
      code:
        | 'notSpreadsheet'
        | 'fileTooLarge'
        | 'textTooLarge'
        | 'workbookTooLarge'
        | 'tooManySheets'
        | 'tooManyRows'
        | 'notUtf8'
        | 'notWorkbook'
        | 'damaged'
        | 'noStudents'
        | 'singleColumn'
        | 'noRequiredColumns';
    };

export function listFilledTexts({ cells }: Pick<GridRow, 'cells'>): string[] {
  return cells.filter((text): text is string => text !== undefined && text.trim() !== '');
}

/** A, B, … Z, AA: as a spreadsheet names its columns. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
