import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getListKey, screenListProps, SectionLabel } from '../../components';
import type { RoomLayout } from '../../domain';
import { useScrollReset } from '../../hooks/useScrollReset';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import {
  buildAutomaticLayout,
  getPlanGeometry,
  splitRows,
  TILE_GAP,
  type PlanGeometry,
} from './planGeometry';
import { PlanTile, type TileContent, type TileRole } from './PlanTile';
import { useTileStyles } from './tileStyles';

/** Columns mount in steps of this width, and one step beyond each edge of the window. */
const COLUMN_STEP_WIDTH = 120;
/** A first name needs about as much room as a label of this length. */
const NAME_LABEL_LENGTH = 9;

type PlanRow = { cells: RoomLayout['cells']; geometry: PlanGeometry } | { title: string };

interface FloorPlanProps {
  /** `null` lays `seats` out automatically, in their order. */
  layout: RoomLayout | null;
  /** A cell of `layout` whose seat is not among these stays blank. */
  seats: readonly { id: string; label: string }[];
  /** Tiles under the plan, for students who have no seat on it. */
  extraTiles?: { title: string; ids: string[] };
  /** Called only for the tiles that are mounted. */
  getTile: (id: string) => TileContent | undefined;
  onPressTile: (id: string) => void;
  tileRole?: TileRole;
  /** For a plan on which the user taps neighbouring tiles in quick succession. */
  isRepeatable?: boolean;
  /** The plan returns to its first seat when this changes. */
  resetKey?: string;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

function buildRows(layout: RoomLayout, geometry: PlanGeometry): PlanRow[] {
  return splitRows(layout).map((cells) => ({ cells, geometry }));
}

/** Fills its parent, and mounts only the rows and columns that are in view. */
export function FloorPlan({
  layout,
  seats,
  extraTiles,
  getTile,
  onPressTile,
  tileRole = 'button',
  isRepeatable = false,
  resetKey,
  footer,
  emptyState,
}: FloorPlanProps) {
  const tileStyles = useTileStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const listRef = useScrollReset<PlanRow>(resetKey);
  const scrollRef = useRef<ScrollView>(null);
  const [scroll, setScroll] = useState({ resetKey, step: 0 });
  // A phone sends no scroll event when narrower content moves the offset.
  if (scroll.resetKey !== resetKey) setScroll({ resetKey, step: 0 });

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [resetKey]);

  function handleScroll(offset: number) {
    const step = Math.round(offset / COLUMN_STEP_WIDTH);
    if (step !== scroll.step) setScroll({ resetKey, step });
  }

  const measures = {
    windowWidth,
    fontScale: Math.min(Math.max(1, fontScale), MAX_FONT_SCALE),
    labelLength: Math.max(0, ...seats.map(({ label }) => label.length)),
  };
  const seatIds = seats.map(({ id }) => id);
  const seatLayout = layout && seats.length > 0 ? layout : buildAutomaticLayout(seatIds, measures);
  const seatGeometry = getPlanGeometry(seatLayout, measures);
  const nameMeasures = { ...measures, labelLength: NAME_LABEL_LENGTH };
  const extraLayout = buildAutomaticLayout(extraTiles?.ids ?? [], nameMeasures);
  const extraRows = buildRows(extraLayout, getPlanGeometry(extraLayout, nameMeasures));
  const rows = [
    ...buildRows(seatLayout, seatGeometry),
    ...(extraTiles && extraRows.length > 0 ? [{ title: extraTiles.title }, ...extraRows] : []),
  ];

  const isWide = seatGeometry.contentWidth > windowWidth;
  const scrollOffset = isWide ? scroll.step * COLUMN_STEP_WIDTH : 0;

  function renderCell(id: string | null, column: number, geometry: PlanGeometry) {
    const { tileWidth: width, tileHeight: height, columnOffsets } = geometry;
    const left = columnOffsets[column] ?? 0;
    const isInView =
      left + width > scrollOffset - COLUMN_STEP_WIDTH &&
      left < scrollOffset + windowWidth + COLUMN_STEP_WIDTH;
    if (id === null || !isInView) return null;
    const content = getTile(id);
    if (!content) {
      const frame = { left, width, height };
      return <View key={column} style={[styles.blank, tileStyles.inactive, frame]} />;
    }
    return (
      <PlanTile
        key={column}
        {...content}
        id={id}
        role={tileRole}
        isRepeatable={isRepeatable}
        left={left}
        width={width}
        height={height}
        onPress={onPressTile}
      />
    );
  }

  function renderRow({ item: row }: { item: PlanRow }) {
    if ('title' in row) {
      return (
        <View style={[styles.inset, styles.title]}>
          <SectionLabel>{row.title}</SectionLabel>
        </View>
      );
    }
    return (
      <View style={{ height: row.geometry.tileHeight + TILE_GAP }}>
        {row.cells.map((id, column) => renderCell(id, column, row.geometry))}
      </View>
    );
  }

  const insetStyle = [styles.inset, { width: windowWidth }];
  const list = (
    <FlashList
      {...screenListProps}
      key={getListKey(rows)}
      ref={listRef}
      contentContainerStyle={styles.content}
      drawDistance={seatGeometry.tileHeight}
      data={rows}
      getItemType={(row) => ('title' in row ? 'title' : 'tiles')}
      renderItem={renderRow}
      ListEmptyComponent={emptyState && <View style={insetStyle}>{emptyState}</View>}
      ListFooterComponent={footer && <View style={insetStyle}>{footer}</View>}
    />
  );
  // The list stays inside the scroll view at any width, so a new layout does not remount it.
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      scrollEnabled={isWide}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      style={styles.fill}
    >
      <View style={{ width: Math.max(windowWidth, seatGeometry.contentWidth) }}>{list}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.gutter },
  inset: { paddingHorizontal: spacing.gutter },
  title: { paddingVertical: spacing.sm },
  blank: { position: 'absolute' },
});
