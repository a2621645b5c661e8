// The iOS print view may neither repeat table headers nor print CSS page counters, so a report is
// split into pages here. Text cannot be measured before printing, so heights are upper estimates.
// Lengths are in CSS points, and follow `DOCUMENT_STYLES` and `REPORT_STYLES`.
import { sumBy, type Library } from '../../domain';
import type { TableRow } from '../../shared/documents/documentHtml';
import type { ReportColumn } from './report';

/** A4 less its margins is 523 × 770. WebKit prints content about 7% larger than Chromium does. */
const PAGE_WIDTH = 490;
const PAGE_HEIGHT = 720;

export const TABLE_FONT_SIZE = 8.5;
export const TABLE_LINE_HEIGHT = 12;
export const CELL_PADDING = 4;

const ROW_BORDER_WIDTH = 0.75;
const CAPTION_AND_TABLE_HEADER_HEIGHT = 42;
const FOOTNOTE_HEIGHT = 40;
const NOTICE_HEIGHT = 40;
const FIGURES_AND_BREAKDOWN_HEIGHT = 140;
const LETTERHEAD_SPACING = 53;
const LETTERHEAD_TITLE_HEIGHT = 54;
const LETTERHEAD_TEXT_WIDTH = 220;

/**
 * Upper bounds of glyph widths in Arial, Roboto and Mukta, as fractions of the font size. A coarser
 * bound predicts wraps that do not occur, and a page of such rows is left over a third blank.
 */
const GLYPH_WIDTHS: readonly (readonly [glyphs: string, width: number])[] = [
  // Devanagari marks above and below a letter, and joiners.
  ['\u0901\u0902\u093c\u0941\u0942\u0943\u0945\u0947\u0948\u200c\u200d', 0],
  // A virama joins two consonants, and halves the first.
  ['\u094d', -0.2],
  ['\u093e\u093f\u0940\u0949\u094b\u094c', 0.3],
  ["fijltI.,:;'’", 0.3],
  ['r-()', 0.36],
  ['गचजटठडतथदधनपबभमयरवषह', 0.6],
  ['abcdeghknopqsuvxyzJL0123456789₹', 0.56],
  ['mwMW', 0.9],
];
const DEFAULT_GLYPH_WIDTH = 0.74;

const WIDTHS_BY_GLYPH = new Map(
  GLYPH_WIDTHS.flatMap(([glyphs, width]) => Array.from(glyphs, (glyph) => [glyph, width] as const)),
);

function estimateWordWidth(word: string, fontSize: number): number {
  let width = 0;
  for (const glyph of word) width += WIDTHS_BY_GLYPH.get(glyph) ?? DEFAULT_GLYPH_WIDTH;
  return Math.max(0, width) * fontSize;
}

/** Wraps at spaces, and inside a word that is wider than `lineWidth`. */
function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  const spaceWidth = fontSize * 0.3;
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateWordWidth(word, fontSize);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + spaceWidth;
  }
  return lineCount;
}

/** Each column's fraction of the table's width. */
export function listColumnFractions(columns: readonly ReportColumn[]): number[] {
  const totalWeight = sumBy(columns, ({ widthWeight }) => widthWeight);
  return columns.map(({ widthWeight }) => widthWeight / totalWeight);
}

export interface MeasuredRow extends TableRow {
  height: number;
}

export function measureRow(row: TableRow, columns: readonly ReportColumn[]): MeasuredRow {
  const lineCounts = listColumnFractions(columns).map((fraction, index) => {
    const isSingleLine = columns[index]?.format !== undefined;
    const lineWidth = fraction * PAGE_WIDTH - 2 * CELL_PADDING;
    return isSingleLine ? 1 : estimateLineCount(row.cells[index] ?? '', TABLE_FONT_SIZE, lineWidth);
  });
  const height = Math.max(...lineCounts) * TABLE_LINE_HEIGHT + 2 * CELL_PADDING + ROW_BORDER_WIDTH;
  return { ...row, height };
}

/** The height of everything above the table on the first page. */
export function estimateSummaryHeight(
  { name, address }: Pick<Library, 'name' | 'address'>,
  hasNotice: boolean,
): number {
  const nameHeight = estimateLineCount(name, 20, LETTERHEAD_TEXT_WIDTH) * 25;
  const addressHeight = sumBy(
    address.split('\n'),
    (line) => estimateLineCount(line, 10, LETTERHEAD_TEXT_WIDTH) * 14,
  );
  const letterheadHeight =
    LETTERHEAD_SPACING + Math.max(LETTERHEAD_TITLE_HEIGHT, nameHeight + addressHeight);
  return letterheadHeight + (hasNotice ? NOTICE_HEIGHT : 0) + FIGURES_AND_BREAKDOWN_HEIGHT;
}

/** The total and the footnote stay on the page of the last record. */
function getRequiredHeight(rows: readonly MeasuredRow[], index: number): number {
  const totalRow = rows[index + 1]?.appearance === 'total' ? rows[index + 1] : undefined;
  const isLast = totalRow !== undefined || index === rows.length - 1;
  return (rows[index]?.height ?? 0) + (totalRow?.height ?? 0) + (isLast ? FOOTNOTE_HEIGHT : 0);
}

/** The first page loses `summaryHeight`. */
export function paginateRows(rows: readonly MeasuredRow[], summaryHeight: number): MeasuredRow[][] {
  const tableHeight = PAGE_HEIGHT - CAPTION_AND_TABLE_HEADER_HEIGHT;
  let pageRows: MeasuredRow[] = [];
  const pages = [pageRows];
  let remainingHeight = tableHeight - summaryHeight;
  rows.forEach((row, index) => {
    if (getRequiredHeight(rows, index) > remainingHeight) {
      pageRows = [];
      pages.push(pageRows);
      remainingHeight = tableHeight;
    }
    pageRows.push(row);
    remainingHeight -= row.height;
  });
  return pages;
}

/** A table is stretched to this height, so that wraps that do not occur leave no blank space. */
export function estimateTableHeight(rows: readonly MeasuredRow[]): number {
  return rows.reduce((sum, { height }) => sum + height, TABLE_LINE_HEIGHT + 2 * CELL_PADDING);
}
