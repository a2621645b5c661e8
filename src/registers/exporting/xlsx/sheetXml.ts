import { DAY_MS, maskAadhaarNumbers } from '../../../domain';
import { getColumnLetter } from '../../reading/grid';
import { escapeXml, SPREADSHEET_NAMESPACE, STYLE_INDEXES } from './packageParts';

/** A `date` value is `YYYY-MM-DD`. No type is a formula. */
type ColumnType = 'text' | 'number' | 'amount' | 'date';

type CellValue = string | number | null | undefined;

export interface ColumnFormat {
  heading: string;
  type: ColumnType;
  /** In characters. */
  width: number;
  /** Removes Aadhaar numbers from a text. Defaults to `maskAadhaarNumbers`. */
  maskText?: (text: string) => string;
}

export interface SheetContent {
  columns: readonly ColumnFormat[];
  rowCount: number;
  readRows(startIndex: number, endIndex: number): CellValue[][];
}

/** The date serial number of 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25569;

/** XML 1.0 has no form for these characters, and one of them makes the whole file unreadable. */
const NON_XML_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

export const SHEET_END_XML = '</sheetData></worksheet>';

/** Text that starts with a letter is still text after an edit, and needs no text format. */
const LEADING_LETTER = /^[a-z\u0904-\u0939]/i;

/** Gives a cell's XML after its `r` attribute. */
type CellSerializer = (value: string | number) => string;

/** Writing takes time for each byte, so a cell omits the default style. */
function serializeStyle(styleIndex: number): string {
  return styleIndex === STYLE_INDEXES.number ? '' : ` s="${styleIndex}"`;
}

/** Builds the XML of a workbook's sheets, and of the table of strings that they share. */
export function createSheetSerializer() {
  const stringIndexes = new Map<string, number>();

  function serializeText(text: string, styleIndex: number, maskText = maskAadhaarNumbers): string {
    const safeText = maskText(text.replace(NON_XML_CHARACTERS, ''));
    const index = stringIndexes.get(safeText) ?? stringIndexes.size;
    stringIndexes.set(safeText, index);
    return `${serializeStyle(styleIndex)} t="s"><v>${index}</v></c>`;
  }

  function serializeValue({ type, maskText }: ColumnFormat, value: string | number): string {
    if (typeof value === 'string' && type !== 'date') {
      const styleIndex = STYLE_INDEXES[LEADING_LETTER.test(value) ? 'number' : 'text'];
      return serializeText(value, styleIndex, maskText);
    }
    const number =
      typeof value === 'number' ? value : Date.parse(value) / DAY_MS + UNIX_EPOCH_SERIAL;
    const isWholeAmount = type === 'amount' && Number.isInteger(number);
    return `${serializeStyle(STYLE_INDEXES[isWholeAmount ? 'number' : type])}><v>${number}</v></c>`;
  }

  /** A column repeats the same few names, dates and amounts in thousands of rows. */
  function createCellSerializer(column: ColumnFormat): CellSerializer {
    const xmlByValue = new Map<string | number, string>();
    return (value) => {
      const cachedXml = xmlByValue.get(value);
      if (cachedXml !== undefined) return cachedXml;
      const xml = serializeValue(column, value);
      xmlByValue.set(value, xml);
      return xml;
    };
  }

  function createRowSerializer(cellSerializers: readonly CellSerializer[]) {
    const columns = cellSerializers.map((serializeCell, index) => ({
      cellStart: `<c r="${getColumnLetter(index)}`,
      serializeCell,
    }));
    return function serializeRow(rowNumber: number, values: readonly CellValue[]): string {
      // `r` is optional in the standard, but several readers cannot place a cell without it.
      const referenceEnd = `${rowNumber}"`;
      let xml = `<row r="${referenceEnd}>`;
      columns.forEach(({ cellStart, serializeCell }, index) => {
        const value = values[index] ?? '';
        if (value !== '') xml += cellStart + referenceEnd + serializeCell(value);
      });
      return `${xml}</row>`;
    };
  }

  return {
    /** Everything up to and including the heading row, which stays in view. */
    serializeSheetStart({ columns }: SheetContent): string {
      const widths = columns.map(
        ({ width }, index) =>
          `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
      );
      const serializeHeadings = createRowSerializer(
        columns.map(() => (heading) => serializeText(String(heading), STYLE_INDEXES.heading)),
      );
      const headingRow = serializeHeadings(
        1,
        columns.map((column) => column.heading),
      );
      return `<worksheet ${SPREADSHEET_NAMESPACE}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${headingRow}`;
    },

    /** Returns a function that gives the XML of a range of the sheet's rows. */
    createBatchSerializer(sheet: SheetContent) {
      const serializeRow = createRowSerializer(sheet.columns.map(createCellSerializer));
      return (startIndex: number, endIndex: number): string =>
        sheet
          .readRows(startIndex, endIndex)
          .map((values, offset) => serializeRow(startIndex + offset + 2, values))
          .join('');
    },

    /** The texts of the cells so far, by the index that the cells hold. */
    listSharedStrings: (): string[] => [...stringIndexes.keys()],
  };
}

export function serializeStrings(texts: readonly string[]): string {
  const items = texts.map((text) => {
    const attribute = /^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : '';
    return `<si><t${attribute}>${escapeXml(text)}</t></si>`;
  });
  return items.join('');
}
