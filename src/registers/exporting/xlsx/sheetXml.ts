import { DAY_MS, maskAadhaarNumbers } from '../../../domain';
import { getColumnLetter } from '../../reading/grid';
import { escapeXml, SPREADSHEET_NAMESPACE, STYLE_INDEXES } from './packageParts';

/** A `date` value is `YYYY-MM-DD`. No type is a formula. */
export type ColumnType = 'text' | 'number' | 'amount' | 'date';

type CellValue = string | number | null | undefined;

export interface SheetContent {
  columns: readonly { heading: string; type: ColumnType; width: number }[];
  rowCount: number;
  readRows(startIndex: number, endIndex: number): CellValue[][];
}

/** The date serial number of 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25569;

/** XML 1.0 has no form for these characters, and one of them makes the whole file unreadable. */
const NON_XML_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

export const SHEET_END_XML = '</sheetData></worksheet>';

/** Builds the XML of a workbook's sheets, and of the table of strings that they share. */
export function createSheetSerializer() {
  const stringIndexes = new Map<string, number>();

  function getStringIndex(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  function serializeCell(
    reference: string,
    type: ColumnType | 'heading',
    value: string | number,
  ): string {
    const start = `<c r="${reference}" s="${STYLE_INDEXES[type]}"`;
    if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
    if (type === 'date')
      return `${start}><v>${Date.parse(value) / DAY_MS + UNIX_EPOCH_SERIAL}</v></c>`;
    return `${start} t="s"><v>${getStringIndex(value)}</v></c>`;
  }

  function serializeRow(
    rowNumber: number,
    types: readonly (ColumnType | 'heading')[],
    values: readonly CellValue[],
  ): string {
    const cells = types.map((type, index) => {
      const value = values[index] ?? '';
      return value === ''
        ? ''
        : serializeCell(`${getColumnLetter(index)}${rowNumber}`, type, value);
    });
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  }

  return {
    /** Everything up to and including the heading row, which stays in view. */
    serializeSheetStart({ columns }: SheetContent): string {
      const widths = columns.map(
        ({ width }, index) =>
          `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
      );
      const headingRow = serializeRow(
        1,
        columns.map(() => 'heading'),
        columns.map((column) => column.heading),
      );
      return `<worksheet ${SPREADSHEET_NAMESPACE}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${headingRow}`;
    },

    serializeRows(sheet: SheetContent, startIndex: number, endIndex: number): string {
      const types = sheet.columns.map((column) => column.type);
      const rows = sheet.readRows(startIndex, endIndex);
      return rows
        .map((values, offset) => serializeRow(startIndex + offset + 2, types, values))
        .join('');
    },

    serializeSharedStrings(): string {
      const items = [...stringIndexes.keys()].map(
        (text) =>
          `<si><t xml:space="preserve">${escapeXml(maskAadhaarNumbers(text.replace(NON_XML_CHARACTERS, '')))}</t></si>`,
      );
      return `<sst ${SPREADSHEET_NAMESPACE} uniqueCount="${items.length}">${items.join('')}</sst>`;
    },
  };
}
