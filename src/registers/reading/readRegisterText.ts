import Papa from 'papaparse';

import { LIMITS } from '../../domain';
import {
  listFilledTexts,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_GRID_ROW_COUNT,
  type GridRow,
} from './grid';
import { findHeader } from './header';
import { buildRegister, refuseFile, type RegisterResult } from './register';

const DELIMITERS = ['\t', ',', ';', '|'];
const LEADING_CHARACTER_COUNT = 20_000;

/** As many as a spreadsheet has. */
const MAX_LINE_COUNT = 1_048_576;

function createRow(texts: readonly string[], rowNumber: number): GridRow {
  const cells = texts.slice(0, MAX_COLUMN_COUNT).map((text) => text.slice(0, MAX_CELL_LENGTH));
  return { rowNumber, cells };
}

function isFilledRow(row: GridRow): boolean {
  return listFilledTexts(row).length > 0;
}

/** Title rows mislead Papa Parse's own guess, so the delimiter is the one that reveals a header. */
function findDelimiter(text: string): string {
  const leadingText = text.slice(0, LEADING_CHARACTER_COUNT);
  const guess = Papa.parse(leadingText, { delimitersToGuess: DELIMITERS, skipEmptyLines: true });
  let best = { delimiter: guess.meta.delimiter, fieldCount: 1 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(leadingText, { delimiter });
    const { fieldCount } = findHeader(data.map(createRow).filter(isFilledRow));
    if (fieldCount > best.fieldCount) best = { delimiter, fieldCount };
  }
  return best.delimiter;
}

/** Reads a CSV file's text, or rows pasted from a spreadsheet. */
export function readRegisterText(sourceText: string): RegisterResult {
  if (sourceText.length > LIMITS.importByteCount) return refuseFile({ code: 'textTooLarge' });
  const text = sourceText.replace(/\r\n?/g, '\n').trimEnd();
  const rows: GridRow[] = [];
  let rowNumber = 0;
  let hasQuoteError = false;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    // The fast mode splits the whole text into lines at once.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const row = createRow(data, rowNumber);
      if (isFilledRow(row)) rows.push(row);
      hasQuoteError ||= errors.some((error) => error.type === 'Quotes');
      const isOverLimit = rows.length > MAX_GRID_ROW_COUNT || rowNumber > MAX_LINE_COUNT;
      if (hasQuoteError || isOverLimit) parser.abort();
    },
  });
  if (hasQuoteError) return refuseFile({ code: 'unclosedQuote', rowNumber });
  if (rowNumber > MAX_LINE_COUNT) return refuseFile({ code: 'tooManyRows' });
  return buildRegister([{ name: '', isHidden: false, rows }]);
}
