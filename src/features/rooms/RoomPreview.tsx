import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { listDraftCells, listNumberedIndexes, type RoomDraft } from '../../domain/rooms';
import { spacing, useColors } from '../../theme';

const MAX_HEIGHT = 170;
const MAX_CELL_SIZE = 28;
/** As fractions of a cell. */
const AISLE_WIDTH = 0.5;
const SEAT_SIZE = 0.82;

/** The whole room as four SVG paths, at any size. A line follows the numbering. */
export function RoomPreview({ draft }: { draft: RoomDraft }) {
  const colors = useColors();
  const { rowCount, columnCount, aisleColumns } = draft;
  const planWidth = columnCount + aisleColumns.length * AISLE_WIDTH;
  const availableWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg);
  const cellWidth = Math.min(MAX_CELL_SIZE, availableWidth / planWidth);
  const cellHeight = Math.min(cellWidth, MAX_HEIGHT / rowCount);
  const [seatWidth, seatHeight] = [cellWidth * SEAT_SIZE, cellHeight * SEAT_SIZE];
  const cells = listDraftCells(draft);
  const indexes = listNumberedIndexes(draft);
  const seatIndexes = indexes.filter((index) => cells[index]);

  function getCorner(index: number) {
    const column = index % columnCount;
    const aisleCount = aisleColumns.filter((aisle) => aisle <= column).length;
    const x = (column + aisleCount * AISLE_WIDTH) * cellWidth + 1;
    return { x, y: Math.floor(index / columnCount) * cellHeight + 1 };
  }

  function drawCells(cellIndexes: number[]): string {
    return cellIndexes
      .map(getCorner)
      .map(({ x, y }) => `M${x} ${y}h${seatWidth}v${seatHeight}h${-seatWidth}z`)
      .join('');
  }

  const lineLength = draft.numbering === 'columns' ? rowCount : columnCount;
  const numberingLine = seatIndexes
    .slice(0, 2 * lineLength)
    .map(getCorner)
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x + seatWidth / 2} ${y + seatHeight / 2}`)
    .join('');

  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={planWidth * cellWidth + 2} height={rowCount * cellHeight + 2}>
        <Path d={drawCells(seatIndexes)} fill={colors.outline} />
        <Path
          d={drawCells(indexes.filter((index) => !cells[index]))}
          fill="none"
          stroke={colors.outline}
        />
        <Path d={drawCells(seatIndexes.slice(0, 1))} fill={colors.accent} />
        <Path d={numberingLine} fill="none" stroke={colors.primary} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
