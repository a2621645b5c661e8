import type { RoomLayout } from '../../domain/rooms';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';

export const TILE_GAP = spacing.xs;
const AISLE_WIDTH = 10;
const MAX_TILE_WIDTH = 96;
const LABEL_CHARACTER_WIDTH = 8;

export interface PlanGeometry {
  tileWidth: number;
  tileHeight: number;
  /** The left edge of each column, from the left edge of the content. */
  columnOffsets: number[];
  /** Above `windowWidth` for a room that scrolls sideways. */
  contentWidth: number;
}

export interface PlanMeasures {
  windowWidth: number;
  fontScale: number;
  /** Of the longest seat label, which a tile never cuts short. */
  labelLength: number;
}

function getMinTileWidth({ fontScale, labelLength }: PlanMeasures): number {
  const labelWidth = labelLength * LABEL_CHARACTER_WIDTH + spacing.sm;
  return Math.ceil(Math.max(MIN_TOUCH_SIZE, labelWidth) * fontScale);
}

/** As many columns as fit in the window, with no aisle. */
export function buildAutomaticLayout(seatIds: string[], measures: PlanMeasures): RoomLayout {
  const availableWidth = measures.windowWidth - 2 * spacing.gutter + TILE_GAP;
  const columnCount = Math.floor(availableWidth / (getMinTileWidth(measures) + TILE_GAP));
  return { columnCount: Math.max(1, columnCount), aisleColumns: [], cells: seatIds };
}

/** A room that is slightly too wide uses the gutters before it scrolls sideways. */
export function getPlanGeometry(
  { columnCount, aisleColumns }: RoomLayout,
  measures: PlanMeasures,
): PlanGeometry {
  const { windowWidth, fontScale } = measures;
  const getSpaceBefore = (column: number) =>
    column * TILE_GAP + aisleColumns.filter((aisle) => aisle <= column).length * AISLE_WIDTH;
  const spaceWidth = getSpaceBefore(columnCount - 1);
  const fittingWidth = Math.floor((windowWidth - 2 * spacing.gutter - spaceWidth) / columnCount);
  const tileWidth = Math.max(getMinTileWidth(measures), Math.min(MAX_TILE_WIDTH, fittingWidth));
  const planWidth = columnCount * tileWidth + spaceWidth;
  const margin = (windowWidth - planWidth) / 2;
  const padding = margin >= spacing.xs ? margin : spacing.gutter;
  return {
    tileWidth,
    tileHeight: Math.ceil(MIN_TOUCH_SIZE * fontScale),
    columnOffsets: Array.from(
      { length: columnCount },
      (_, column) => padding + column * tileWidth + getSpaceBefore(column),
    ),
    contentWidth: planWidth + 2 * padding,
  };
}

export function splitRows({ cells, columnCount }: RoomLayout): RoomLayout['cells'][] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, row) =>
    cells.slice(row * columnCount, (row + 1) * columnCount),
  );
}
