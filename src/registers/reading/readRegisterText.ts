import Papa from 'papaparse';

import { LIMITS } from '../../domain';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './columns';
import {
  buildTable,
  BYTE_LIMIT_TEXT,
  isBlankRow,
  MAX_TABLE_ROW_COUNT,
  createReadFailure,
  type TableResult,
  type TableRow,
} from './registerTable';

const DELIMITERS = ['\t', ',', ';', '|'];
const LEADING_CHARACTER_COUNT = 20_000;

/**
 * Title rows mislead Papa Parse's own guess, so the delimiter is the one that reveals a header.
 * An empty result leaves the guess to Papa Parse.
 */
function findHeaderDelimiter(text: string): string {
  const leadingText = text.slice(0, LEADING_CHARACTER_COUNT);
  let best = { delimiter: '', fieldCount: 1 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(leadingText, { delimiter, skipEmptyLines: 'greedy' });
    const { fieldCount } = findHeader(data.slice(0, HEADER_SEARCH_ROW_COUNT));
    if (fieldCount > best.fieldCount) best = { delimiter, fieldCount };
  }
  return best.delimiter;
}

/** Reads a CSV file's text, or rows pasted from a spreadsheet. */
export function readRegisterText(sourceText: string): TableResult {
  if (sourceText.length > LIMITS.importByteCount) {
    return createReadFailure(
      `This is more than ${BYTE_LIMIT_TEXT} of text. Paste one part at a time.`,
    );
  }
  const text = sourceText.replace(/\r\n?/g, '\n').trimEnd();
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let hasQuoteError = false;
  Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    delimitersToGuess: DELIMITERS,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (!isBlankRow(cells)) rows.push({ rowNumber, cells });
      hasQuoteError ||= errors.some((error) => error.type === 'Quotes');
      if (hasQuoteError || rows.length > MAX_TABLE_ROW_COUNT) parser.abort();
    },
  });
  if (hasQuoteError) {
    return createReadFailure(
      `Row ${rowNumber} has a quotation mark (") that is not closed. Remove it and try again.`,
    );
  }
  return buildTable(rows, null);
}
