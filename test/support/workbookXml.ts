import { strToU8, zipSync } from 'fflate';

import { getColumnLetter } from '../../src/registers/reading/grid';

type Cell = string | number | null | { value: number; format: keyof typeof STYLE_INDEXES };

export interface SheetFixture {
  name?: string;
  isHidden?: boolean;
  /** A line of text is split at its commas. */
  rows?: (Cell[] | string)[];
  merges?: string[];
  hiddenRowNumbers?: number[];
  hiddenColumnNumber?: number;
  /** Further content of `sheetData`. */
  rowsXml?: string;
}

const STYLE_INDEXES = { date: 1, month: 2, percent: 3, struck: 4 };
const STYLES_XML = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="mmm\\-yy"/></numFmts>
<fonts><font/><font><strike/></font></fonts>
<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="9"/><xf fontId="1"/></cellXfs></styleSheet>`;

function buildCellXml(cell: Cell, reference: string): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'object')
    return `<c r="${reference}" s="${STYLE_INDEXES[cell.format]}"><v>${cell.value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;')}</t></is></c>`;
}

function buildSheetXml({
  rows = [],
  merges = [],
  hiddenRowNumbers = [],
  hiddenColumnNumber = 0,
  rowsXml = '',
}: SheetFixture) {
  const rowElements = rows.map((row, index) => {
    const cellElements = (typeof row === 'string' ? row.split(',') : row).map((cell, columnIndex) =>
      buildCellXml(cell, `${getColumnLetter(columnIndex)}${index + 1}`),
    );
    const hidden = hiddenRowNumbers.includes(index + 1) ? ' hidden="1"' : '';
    return `<row r="${index + 1}"${hidden}>${cellElements.join('')}</row>`;
  });
  const mergeElements = merges.map((range) => `<mergeCell ref="${range}"/>`);
  const columnsXml = hiddenColumnNumber
    ? `<cols><col min="${hiddenColumnNumber}" max="${hiddenColumnNumber}" hidden="1"/></cols>`
    : '';
  return `<worksheet>${columnsXml}<sheetData>${rowElements.join('')}${rowsXml}</sheetData><mergeCells>${mergeElements.join('')}</mergeCells></worksheet>`;
}

/** The XML of a workbook by path, with what spreadsheet libraries do not write. */
export function buildWorkbookParts(sheets: readonly SheetFixture[]): Record<string, string> {
  const sheetElements = sheets.map(
    ({ name, isHidden }, index) =>
      `<sheet name="${name ?? `Sheet${index + 1}`}" state="${isHidden ? 'hidden' : 'visible'}" r:id="s${index}"/>`,
  );
  const relationships = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="s${index}" Type="/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  return {
    'xl/workbook.xml': `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="t" Type="/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': STYLES_XML,
    ...Object.fromEntries(
      sheets.map((sheet, index) => [`xl/worksheets/${index}.xml`, buildSheetXml(sheet)]),
    ),
  };
}

export function zipParts(parts: Record<string, string>): Uint8Array {
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1, mtime: '2027-01-10' });
}

export function buildWorkbook(...sheets: SheetFixture[]): Uint8Array {
  return zipParts(buildWorkbookParts(sheets));
}
