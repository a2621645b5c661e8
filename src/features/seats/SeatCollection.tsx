import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, ScreenList } from '../../components';
import type { SeatRow } from '../../domain';
import type { Room } from '../../domain/rooms';
import { useToday } from '../../hooks/useToday';
import { FloorPlan } from '../../shared/floorPlan/FloorPlan';
import { MIN_TOUCH_SIZE } from '../../theme';
import { SeatListRow } from './SeatListRow';
import { getSeatTile } from './seatText';

interface SeatCollectionProps {
  rows: readonly SeatRow[];
  isGrid: boolean;
  /** `null` lays the grid out automatically, which keeps the matches of a filter in view. */
  room: Room | null;
  /** While true, only occupied seats can be pressed. */
  isExchanging: boolean;
  selectedSeatId: string | undefined;
  /** The list returns to its top when this changes. */
  filterKey: string;
  emptyState: ReactElement;
  onPressSeat: (seatId: string) => void;
}

/** Lets the last seats scroll clear of the Attendance button. */
function ButtonSpacer() {
  return <View style={styles.spacer} />;
}

export function SeatCollection({
  rows,
  isGrid,
  room,
  isExchanging,
  selectedSeatId,
  filterKey,
  emptyState,
  onPressSeat,
}: SeatCollectionProps) {
  const today = useToday();
  const isDisabled = (row: SeatRow) => isExchanging && row.holders.length === 0;

  if (isGrid) {
    const rowsBySeatId = new Map(rows.map((row) => [row.summary.seat.id, row]));
    const getTile = (seatId: string) => {
      const row = rowsBySeatId.get(seatId);
      if (!row) return undefined;
      return { ...getSeatTile(row, today, seatId === selectedSeatId), isDisabled: isDisabled(row) };
    };
    return (
      <FloorPlan
        layout={room}
        seats={rows.map(({ summary }) => summary.seat)}
        getTile={getTile}
        onPressTile={onPressSeat}
        resetKey={filterKey}
        footer={<ButtonSpacer />}
        emptyState={emptyState}
      />
    );
  }
  return (
    <ScreenList
      resetKey={filterKey}
      data={rows}
      keyExtractor={(row) => row.summary.seat.id}
      renderItem={({ item: row }) => (
        <SeatListRow
          row={row}
          isSelected={row.summary.seat.id === selectedSeatId}
          isDisabled={isDisabled(row)}
          onPress={onPressSeat}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      ListFooterComponent={ButtonSpacer}
    />
  );
}

const styles = StyleSheet.create({ spacer: { height: MIN_TOUCH_SIZE } });
