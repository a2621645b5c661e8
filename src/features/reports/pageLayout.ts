// The iOS print view may neither repeat table headers nor print CSS page counters, so a report is
// split into pages here. Text cannot be measured before printing, so heights are upper estimates.
// Lengths are in CSS points, and follow `DOCUMENT_STYLES` and `REPORT_STYLES`.
import type { Library } from '../../domain';
import type { TableRow } from '../documents/documentHtml';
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

/** Glyph widths as fractions of the font size. */
const NARROW_GLYPH_WIDTH = 0.56;
const WIDE_GLYPH_WIDTH = 0.78;

/** Digits, lower-case Latin letters other than m and w, and the Devanagari block. */
const NARROW_GLYPHS = /[a-ln-vx-z\d.,\u0900-\u097f]/g;

function estimateWordWidth(word: string, fontSize: number): number {
  const wideCount = word.replace(NARROW_GLYPHS, '').length;
  return (wideCount * WIDE_GLYPH_WIDTH + (word.length - wideCount) * NARROW_GLYPH_WIDTH) * fontSize;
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
  const totalWeight = columns.reduce((sum, { widthWeight }) => sum + widthWeight, 0);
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
  const addressHeight = address
    .split('\n')
    .reduce((sum, line) => sum + estimateLineCount(line, 10, LETTERHEAD_TEXT_WIDTH) * 14, 0);
  const letterheadHeight =
    LETTERHEAD_SPACING + Math.max(LETTERHEAD_TITLE_HEIGHT, nameHeight + addressHeight);
  return letterheadHeight + (hasNotice ? NOTICE_HEIGHT : 0) + FIGURES_AND_BREAKDOWN_HEIGHT;
}

/** The first page loses `summaryHeight`, and the last page keeps space for the footnote. */
export function paginateRows(rows: readonly MeasuredRow[], summaryHeight: number): TableRow[][] {
  const tableHeight = PAGE_HEIGHT - CAPTION_AND_TABLE_HEADER_HEIGHT;
  let pageRows: TableRow[] = [];
  const pages = [pageRows];
  let remainingHeight = tableHeight - summaryHeight;
  rows.forEach((row, index) => {
    const requiredHeight = row.height + (index === rows.length - 1 ? FOOTNOTE_HEIGHT : 0);
    if (requiredHeight > remainingHeight) {
      pageRows = [];
      pages.push(pageRows);
      remainingHeight = tableHeight;
    }
    pageRows.push(row);
    remainingHeight -= row.height;
  });
  return pages;
}
