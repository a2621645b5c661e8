import {
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_GRID_ROW_COUNT,
  type Grid,
  type GridRow,
} from '../grid';
import { formatNumberCell, type CellStyle, type DateSystem } from './cellStyles';
import { isTrueAttribute, type Attributes, type WorkbookArchive } from './WorkbookArchive';

/** What the sheets of one workbook share. */
export interface WorkbookContext {
  archive: WorkbookArchive;
  sharedStrings: readonly string[];
  cellStyles: readonly CellStyle[];
  dateSystem: DateSystem;
}

/** Collects the text of a cell or a shared string, without its phonetic guide. */
export function createTextCollector() {
  let text = '';
  let isCollecting = false;
  let isPhonetic = false;
  return {
    onOpen(name: string) {
      if (name === 'rPh') isPhonetic = true;
      isCollecting = name === 'v' || (name === 't' && !isPhonetic);
    },
    onClose(name: string) {
      if (name === 'rPh') isPhonetic = false;
      isCollecting = false;
    },
    onText(part: string) {
      if (isCollecting) text = (text + part).slice(0, MAX_CELL_LENGTH);
    },
    takeText(): string {
      // Excel writes a carriage return as _x000D_.
      const takenText = text.includes('_x000D_') ? text.replaceAll('_x000D_', '') : text;
      text = '';
      return takenText;
    },
  };
}

/** The index of the column in a reference such as `AB12`. */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= 65; index += 1)
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - 64;
  return columnNumber - 1;
}

function formatCell(text: string, { t: type, s: style }: Attributes, context: WorkbookContext) {
  if (text === '') return '';
  if (type === 's') return context.sharedStrings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  if (type !== undefined && type !== 'n') return text;
  const numberKind = context.cellStyles[Number(style)]?.numberKind ?? 'plain';
  return formatNumberCell(text, numberKind, context.dateSystem);
}

function writeCell(archive: WorkbookArchive, row: GridRow, columnIndex: number, text: string) {
  archive.spendBudget('cellCount', Math.max(1, columnIndex + 1 - row.cells.length));
  archive.spendBudget('textLength', text.length);
  row.cells[columnIndex] = text;
}

/** Repeats the text of a merged `range` in each of its rows. Its first column holds it. */
function fillMergedRange(archive: WorkbookArchive, rows: Map<number, GridRow>, range: string) {
  const [, topText, bottomText] = /^[A-Z]+(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
  const columnIndex = parseColumnIndex(range);
  const text = rows.get(Number(topText))?.cells[columnIndex];
  if (text === undefined) return;
  for (let rowNumber = Number(topText) + 1; rowNumber <= Number(bottomText); rowNumber += 1) {
    archive.spendBudget('cellCount', 1);
    const row = rows.get(rowNumber);
    if (!row) continue;
    writeCell(archive, row, columnIndex, text);
    (row.inheritedIndexes ??= []).push(columnIndex);
  }
}

export async function readWorksheet(
  path: string,
  context: WorkbookContext,
): Promise<Pick<Grid, 'rows' | 'hiddenIndexes'>> {
  const { archive } = context;
  const rowsByNumber = new Map<number, GridRow>();
  const collector = createTextCollector();
  let row: GridRow = { rowNumber: 0, cells: [] };
  let columnIndex = -1;
  let cellAttributes: Attributes = {};
  let hasNumberFormula = false;
  /** The row's cells that are struck through, less its others. */
  let struckSurplus = 0;
  const hiddenIndexes = new Set<number>();

  function isDone(): boolean {
    return rowsByNumber.size > MAX_GRID_ROW_COUNT;
  }

  function finishCell() {
    const text = formatCell(collector.takeText(), cellAttributes, context);
    // A formula without a stored result must not count as a blank amount.
    const shownText = text === '' && hasNumberFormula ? '#VALUE!' : text;
    const isInRange = columnIndex >= 0 && columnIndex < MAX_COLUMN_COUNT;
    if (!isInRange || shownText.trim() === '' || isDone()) return;
    if (row.cells.length === 0) rowsByNumber.set(row.rowNumber, row);
    writeCell(archive, row, columnIndex, shownText);
    struckSurplus += context.cellStyles[Number(cellAttributes.s)]?.isStruck ? 1 : -1;
    row.isStruck = struckSurplus > 0;
  }

  await archive.parsePart(path, {
    isDone,
    onOpen(name, getAttributes) {
      collector.onOpen(name);
      if (name === 'c') {
        archive.spendBudget('cellCount', 1);
        cellAttributes = getAttributes();
        columnIndex = cellAttributes.r ? parseColumnIndex(cellAttributes.r) : columnIndex + 1;
        hasNumberFormula = false;
      } else if (name === 'f') {
        hasNumberFormula = cellAttributes.t !== 'str';
      } else if (name === 'row') {
        const { r: numberText, hidden } = getAttributes();
        const rowNumber = Number(numberText) || row.rowNumber + 1;
        row = { rowNumber, cells: [], isHidden: isTrueAttribute(hidden) };
        columnIndex = -1;
        struckSurplus = 0;
      } else if (name === 'col') {
        const { min, max, hidden } = getAttributes();
        const endIndex = isTrueAttribute(hidden) ? Math.min(Number(max), MAX_COLUMN_COUNT) : 0;
        archive.spendBudget('cellCount', endIndex > 0 ? endIndex : 1);
        for (let index = Math.max(Number(min) - 1, 0); index < endIndex; index += 1)
          hiddenIndexes.add(index);
      } else if (name === 'mergeCell') {
        fillMergedRange(archive, rowsByNumber, getAttributes().ref ?? '');
      }
    },
    onText: collector.onText,
    onClose(name) {
      collector.onClose(name);
      if (name === 'c') finishCell();
    },
  });
  return { rows: [...rowsByNumber.values()], hiddenIndexes: [...hiddenIndexes] };
}
