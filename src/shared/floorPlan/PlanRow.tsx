import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components';
import type { RoomLayout } from '../../domain/rooms';
import { spacing } from '../../theme';
import type { PlanGeometry } from './planGeometry';
import { PlanTile, type TileContent, type TileRole } from './PlanTile';
import { useTileStyles } from './tileStyles';

export type RowContent = { cells: RoomLayout['cells']; geometry: PlanGeometry } | { title: string };

export interface TileHandlers {
  /** Called only for the tiles that are mounted. Without a result, the cell stays blank. */
  getTile: (id: string) => TileContent | undefined;
  onPressTile: (id: string) => void;
  tileRole?: TileRole;
  /** For a plan on which the user taps neighbouring tiles in quick succession. */
  isRepeatable?: boolean;
}

interface PlanRowProps extends TileHandlers {
  row: RowContent;
  top: number;
  height: number;
  /** Only the tiles between these two offsets are mounted. */
  minLeft: number;
  maxLeft: number;
}

export function PlanRow({
  row,
  top,
  height,
  minLeft,
  maxLeft,
  getTile,
  onPressTile,
  tileRole = 'button',
  isRepeatable = false,
}: PlanRowProps) {
  const tileStyles = useTileStyles();
  const rowStyle = [styles.row, { top, height }];
  if ('title' in row) {
    return (
      <View style={[rowStyle, styles.title]}>
        <SectionLabel>{row.title}</SectionLabel>
      </View>
    );
  }

  const { tileWidth, tileHeight, columnOffsets } = row.geometry;
  const tiles = row.cells.map((id, column) => {
    const left = columnOffsets[column] ?? 0;
    if (id === null || left + tileWidth < minLeft || left > maxLeft) return null;
    const frame = { left, width: tileWidth, height: tileHeight };
    const content = getTile(id);
    if (!content) return <View key={column} style={[styles.blank, tileStyles.inactive, frame]} />;
    return (
      <PlanTile
        key={column}
        {...content}
        {...frame}
        id={id}
        role={tileRole}
        isRepeatable={isRepeatable}
        onPress={onPressTile}
      />
    );
  });
  return <View style={rowStyle}>{tiles}</View>;
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  title: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  blank: { position: 'absolute' },
});
