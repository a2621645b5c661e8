import { listFilledTexts, MAX_GRID_ROW_COUNT, type Grid, type GridRow } from './grid';
import { findHeader, isSameHeading, listTexts, type Header } from './header';
import { recognizeHeading } from './headings';

export type Table = Grid & Header;

/** These bound the work for one sheet. No register comes near them. */
const MAX_STACKED_COUNT = 20;
const MAX_SHARED_COLUMN_COUNT = 8;

function createTable(grid: Grid): Table {
  return { ...grid, ...findHeader(grid.rows) };
}

/** The headings of the name and of the mobile, when `headings` has both. */
function findStudentHeadings(headings: readonly string[]): string[] | null {
  const [name, mobile] = (['name', 'mobile'] as const).map((field) =>
    headings.find((heading) => recognizeHeading(heading)?.field === field),
  );
  return name && mobile ? [name, mobile] : null;
}

/** Cuts where a header with other columns starts, above the title that it has. */
function splitStacked(table: Table): Table[] {
  const { rows, bodyIndex } = table;
  let headings = listTexts(rows[bodyIndex - 1]);
  const studentHeadings = findStudentHeadings(headings) ?? [];
  const candidateIndexes = [...rows.keys()]
    .slice(bodyIndex)
    .filter((index) =>
      studentHeadings.some((heading) =>
        rows[index]?.cells.some((text) => isSameHeading(text, heading)),
      ),
    );
  const startIndexes = [0];
  for (const index of candidateIndexes.slice(0, MAX_STACKED_COUNT)) {
    const texts = listTexts(rows[index]);
    const isRepeat = texts.every(
      (text, other) => text === '' || isSameHeading(text, headings[other]),
    );
    if (isRepeat || !findStudentHeadings(texts)) continue;
    const hasTitle = listFilledTexts(rows[index - 1] ?? { cells: [] }).length === 1;
    startIndexes.push(hasTitle ? index - 1 : index);
    headings = texts;
  }
  if (startIndexes.length === 1) return [table];
  return startIndexes.map((startIndex, index) =>
    createTable({ ...table, rows: rows.slice(startIndex, startIndexes[index + 1]) }),
  );
}

function selectColumns(row: GridRow, indexes: readonly number[]): GridRow {
  return {
    ...row,
    cells: indexes.filter((index) => index < row.cells.length).map((index) => row.cells[index]),
    inheritedIndexes: row.inheritedIndexes?.map((index) => indexes.indexOf(index)),
  };
}

/** Cuts a seat chart, which repeats its headings for each shift. Earlier columns are shared. */
function splitSideBySide(table: Table): Table[] {
  const { rows, bodyIndex } = table;
  const texts = listTexts(rows[bodyIndex - 1]);
  const labels = listTexts(rows[bodyIndex - 2]);
  const firstIndex = texts.findIndex((text, index) => text && texts.includes(text, index + 1));
  const startIndexes = [...texts.keys()].filter((index) => texts[index] === texts[firstIndex]);
  const blocks = startIndexes.map((startIndex, index) => ({
    label: labels.slice(startIndex, startIndexes[index + 1]).find(Boolean) ?? '',
    indexes: [...texts.keys()].slice(startIndex, startIndexes[index + 1]),
    headings: texts.slice(startIndex, startIndexes[index + 1]),
  }));
  const isChart =
    new Set(blocks.map(({ headings }) => headings.filter(Boolean).join())).size === 1 &&
    findStudentHeadings(blocks[0]?.headings ?? []) &&
    blocks.every(({ label }) => recognizeHeading(label)?.field !== 'guardianName') &&
    firstIndex <= MAX_SHARED_COLUMN_COUNT &&
    blocks.length * rows.length <= MAX_GRID_ROW_COUNT;
  if (!isChart) return [table];

  const sharedHeadings = table.headings.slice(0, firstIndex);
  return blocks.map((block) => {
    const indexes = [...sharedHeadings.keys(), ...block.indexes];
    const headings = [...sharedHeadings, ...block.headings];
    const bodyRows = rows.slice(bodyIndex).map((row) => selectColumns(row, indexes));
    return {
      ...table,
      headings,
      bodyIndex: 1,
      rows: [
        { rowNumber: 0, cells: [block.label] },
        ...bodyRows.filter((row) => listFilledTexts(row).length > 0),
      ],
      hiddenIndexes: table.hiddenIndexes?.map((index) => indexes.indexOf(index)),
    };
  });
}

/** The tables of one sheet, below or beside one another. Each is read as a sheet of its own. */
export function listTables(grid: Grid): Table[] {
  const tables = splitStacked(createTable(grid)).flatMap(splitSideBySide);
  if (tables.length === 1) return tables;
  return tables.map((table, index) => {
    const [title, otherText] = listFilledTexts(table.rows[0] ?? { cells: [] });
    const label = title && !otherText ? `: ${title.slice(0, 40)}` : '';
    return {
      ...table,
      name: `${grid.name} ${index + 1}${label}`.trim(),
      // As a title, the sheet's own name can still give a shift or a room.
      rows: [{ rowNumber: 0, cells: [grid.name] }, ...table.rows],
      bodyIndex: table.bodyIndex + 1,
    };
  });
}
