import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Divider, getListKey, screenListProps } from '../../components';
import { isPendingSync, joinDetails, type SeatRow } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useScrollReset } from '../../hooks/useScrollReset';
import { getShiftNames } from '../../i18n';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { describeEndDate } from '../students/studentStatusText';
import { SeatListRow } from './SeatListRow';
import {
  describeAvailability,
  getSeatAppearance,
  getTileCaptions,
  joinHolderNames,
} from './seatText';
import { SeatTile, TILE_GAP, type SeatItemProps } from './SeatTile';

/** Fits the word "Expiring" in a tile. */
const MIN_CELL_WIDTH = 68;

interface SeatCollectionProps {
  rows: readonly SeatRow[];
  layout: 'grid' | 'list';
  /** While true, only occupied seats can be pressed. */
  isExchanging: boolean;
  selectedSeatId: string | undefined;
  /** The list returns to its top when this changes. */
  filterKey: string;
  emptyState: ReactElement;
  onPressSeat: (seatId: string) => void;
}

export function SeatCollection({
  rows,
  layout,
  isExchanging,
  selectedSeatId,
  filterKey,
  emptyState,
  onPressSeat,
}: SeatCollectionProps) {
  const { view, today } = useLibrary();
  const { width, fontScale } = useWindowDimensions();
  const listRef = useScrollReset<SeatRow>(filterKey);
  const isGrid = layout === 'grid';
  const cellWidth = MIN_CELL_WIDTH * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  const columnCount = isGrid ? Math.floor((width - 2 * spacing.gutter + TILE_GAP) / cellWidth) : 1;

  function getItemProps(row: SeatRow): SeatItemProps {
    const { summary, holders } = row;
    const isSelected = summary.seat.id === selectedSeatId;
    const isPending = isPendingSync(summary.seat) || summary.occupants.some(isPendingSync);
    return {
      summary,
      appearance: getSeatAppearance(row),
      isPendingSync: isPending,
      isSelected,
      isDisabled: isExchanging && holders.length === 0,
      onPress: onPressSeat,
    };
  }

  function renderTile({ item: row }: { item: SeatRow }) {
    const [caption, note] = getTileCaptions(row);
    return <SeatTile {...getItemProps(row)} caption={caption} note={note} />;
  }

  function renderListRow({ item: row }: { item: SeatRow }) {
    const [holder, secondHolder] = row.holders;
    const availability = describeAvailability(row, today);
    if (!holder) return <SeatListRow {...getItemProps(row)} title={availability} subtitle="" />;
    const subtitle = joinDetails([
      row.holders.map(({ membership }) => getShiftNames(view, membership.shiftIds)).join(', '),
      !secondHolder && describeEndDate(holder.studentSummary, today),
      availability,
    ]);
    return <SeatListRow {...getItemProps(row)} title={joinHolderNames(row)} subtitle={subtitle} />;
  }

  return (
    <FlashList
      {...screenListProps}
      key={`${columnCount} ${getListKey(rows)}`}
      ref={listRef}
      contentContainerStyle={isGrid ? styles.gridContent : screenListProps.contentContainerStyle}
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => row.summary.seat.id}
      renderItem={isGrid ? renderTile : renderListRow}
      ItemSeparatorComponent={isGrid ? undefined : Divider}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  gridContent: { paddingHorizontal: spacing.gutter - TILE_GAP / 2, paddingBottom: spacing.gutter },
});
