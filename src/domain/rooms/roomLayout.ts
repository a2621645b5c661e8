import type { Numbering, RoomFields, RoomLayout } from './records';

export interface RoomGrid {
  rowCount: number;
  columnCount: number;
  numbering: Numbering;
}

export function listRoomSeatIds({ cells }: Pick<RoomLayout, 'cells'>): string[] {
  return cells.filter((cell) => cell !== null);
}

export function getRoomGrid({ cells, columnCount, numbering }: RoomFields): RoomGrid {
  return { rowCount: cells.length / columnCount, columnCount, numbering };
}

/** The indexes of the grid's cells, in the order of its numbering. */
export function listNumberedIndexes({ rowCount, columnCount, numbering }: RoomGrid): number[] {
  return Array.from({ length: rowCount * columnCount }, (_, position) => {
    if (numbering === 'columns')
      return (position % rowCount) * columnCount + Math.floor(position / rowCount);
    const row = Math.floor(position / columnCount);
    const offset = position % columnCount;
    const isReversed =
      numbering === 'reversedRows' || (numbering === 'alternatingRows' && row % 2 === 1);
    return row * columnCount + (isReversed ? columnCount - 1 - offset : offset);
  });
}

/** Fills the grid in the order of its numbering, around the gaps. Surplus values are left out. */
export function fillCells(
  grid: RoomGrid,
  values: readonly string[],
  gapIndexes: readonly number[] = [],
): RoomLayout['cells'] {
  const cells = Array<string | null>(grid.rowCount * grid.columnCount).fill(null);
  listNumberedIndexes(grid)
    .filter((index) => !gapIndexes.includes(index))
    .forEach((index, position) => {
      cells[index] = values[position] ?? null;
    });
  return cells;
}

/** The inverse of `fillCells`. The empty cells after the last seat are not gaps. */
export function splitCells(grid: RoomGrid, cells: RoomLayout['cells']) {
  const indexes = listNumberedIndexes(grid);
  const orderedCells = indexes.map((index) => cells[index] ?? null);
  const usedCount = orderedCells.map(Boolean).lastIndexOf(true) + 1;
  return {
    values: orderedCells.filter((cell) => cell !== null),
    gapIndexes: indexes.slice(0, usedCount).filter((index) => !cells[index]),
  };
}

/** An aisle after every `blockWidth` columns. */
export function listAisleColumns(columnCount: number, blockWidth: number): number[] {
  const aisleCount = Math.ceil(columnCount / blockWidth) - 1;
  return Array.from({ length: aisleCount }, (_, index) => (index + 1) * blockWidth);
}
