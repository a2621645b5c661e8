import { HEADER_SEARCH_ROW_COUNT, listFilledTexts, type GridRow } from './grid';
import { recognizeHeading } from './headings';
import { parseMobileCell } from './valueCells';

export interface Header {
  /** The index of the first row below the header. */
  bodyIndex: number;
  /** One for each column; empty where the header has no text. */
  headings: string[];
  /** How many different fields the headings name. */
  fieldCount: number;
}

function createHeader(bodyIndex: number, headings: string[]): Header {
  const fields = new Set(headings.flatMap((heading) => recognizeHeading(heading)?.field ?? []));
  return { bodyIndex, headings, fieldCount: fields.size };
}

export function listTexts(row: GridRow | undefined): string[] {
  return Array.from(row?.cells ?? [], (text) => text?.trim() ?? '');
}

export function isSameHeading(text: string | undefined, heading: string | undefined): boolean {
  return text?.length === heading?.length && text?.toLowerCase() === heading?.toLowerCase();
}

function hasMobile(row: GridRow): boolean {
  return listFilledTexts(row).some((text) => parseMobileCell(text.trim()) !== null);
}

/** A group heading such as "Fees" also covers the headings below the blank cells to its right. */
function joinHeaderRows(upperTexts: readonly string[], lowerTexts: readonly string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upperTexts.length, lowerTexts.length) }, (_item, index) => {
    const [upper = '', lower = ''] = [upperTexts[index], lowerTexts[index]];
    if (lower === '' || lower === upper) {
      group = '';
      return upper;
    }
    group = upper || group;
    const heading = `${group} ${lower}`.trim();
    return !recognizeHeading(heading) && recognizeHeading(lower) ? lower : heading;
  });
}

function countRecognized(headings: readonly string[]): number {
  return headings.filter((heading) => recognizeHeading(heading)).length;
}

/** Finds the one or two rows that name the most fields, else the row above the first mobile. */
export function findHeader(rows: readonly GridRow[]): Header {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasMobiles = leadingRows.map(hasMobile);
  let best = createHeader(0, []);
  leadingRows.forEach((row, index) => {
    if (hasMobiles[index]) return;
    const header = createHeader(index + 1, listTexts(row));
    if (header.fieldCount > best.fieldCount) best = header;

    const upperRow = leadingRows[index - 1];
    const isTitleAbove = !upperRow || listFilledTexts(upperRow).length < 2;
    if (isTitleAbove || countRecognized(header.headings) < 2) return;
    const joined = createHeader(index + 1, joinHeaderRows(listTexts(upperRow), header.headings));
    const fieldGain = joined.fieldCount - best.fieldCount;
    const headingGain = countRecognized(joined.headings) - countRecognized(best.headings);
    // Headings that repeat, such as Date and Amount for each month, need the row above.
    const distinctGain =
      best === header && new Set(joined.headings).size - new Set(header.headings).size;
    if ((fieldGain || headingGain) > 0 || (distinctGain && headingGain >= 0)) best = joined;
  });
  if (best.fieldCount >= 2) return best;

  const studentIndex = leadingRows.findIndex(
    (row, index) => hasMobiles[index] && listFilledTexts(row).length >= 2,
  );
  const bodyIndex = studentIndex < 0 ? 1 : studentIndex;
  return createHeader(bodyIndex, listTexts(leadingRows[bodyIndex - 1]));
}
