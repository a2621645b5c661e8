const CELL_WITHOUT_REFERENCE = /<(?:\w+:)?c(?=[\s/>])(?![^<>]*\sr=)/;
const ROW_OR_CELL_TAG = /<((?:\w+:)?(row|c))(?=[\s/>])([^<>]*)>/g;
const REFERENCE = /\sr=["']([A-Z]*)(\d+)/;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A is 1, and AA is 27. */
function parseColumnName(name: string): number {
  return [...name].reduce((number, letter) => number * 26 + LETTERS.indexOf(letter) + 1, 0);
}

function formatColumnName(columnNumber: number): string {
  if (columnNumber === 0) return '';
  const index = columnNumber - 1;
  return formatColumnName(Math.floor(index / 26)) + LETTERS[index % 26];
}

/**
 * A cell without a reference such as `B7` follows the previous cell. The format allows that and the
 * app's own export relies on it, but read-excel-file fails on such a cell.
 */
export function addCellReferences(sheetXml: string): string {
  if (!CELL_WITHOUT_REFERENCE.test(sheetXml)) return sheetXml;
  let rowNumber = 0;
  let columnNumber = 0;

  function completeTag(tag: string, name: string, localName: string, attributes: string): string {
    const [, columnName, rowText] = REFERENCE.exec(attributes) ?? [];
    if (localName === 'row') {
      rowNumber = rowText ? Number(rowText) : rowNumber + 1;
      columnNumber = 0;
      return tag;
    }
    columnNumber = columnName ? parseColumnName(columnName) : columnNumber + 1;
    if (columnName) return tag;
    return `<${name} r="${formatColumnName(columnNumber)}${rowNumber}"${attributes}>`;
  }

  return sheetXml.replace(ROW_OR_CELL_TAG, completeTag);
}
