import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  BottomSheet,
  ChipGroup,
  EmptyState,
  NoMatchesState,
  SearchField,
  SheetContent,
  TabStrip,
  Text,
} from '../../../components';
import { getSeatAvailability, searchSeats, type SeatRequest } from '../../../domain';
import { findSeatFloor, getFloor, listFloors } from '../../../domain/rooms';
import { useLibrary, useLibraryQuery } from '../../../hooks/useLibrary';
import { formatPeriod, getShiftNames, t } from '../../../i18n';
import { listFloorOptions } from '../../../shared/floorPlan/floorNames';
import { FloorPlan } from '../../../shared/floorPlan/FloorPlan';
import { spacing } from '../../../theme';
import { describeSeatConflict, getSeatOptionTile } from '../seatText';

interface SeatPickerProps {
  title?: string;
  initialFilter?: 'all' | 'free';
  request: SeatRequest;
  selectedSeatId: string | null;
  /** Called only with a seat that is free for the whole request. */
  onSelect: (seatId: string) => void;
}

/** The content of a `BottomSheet`. */
export function SeatPicker({
  title,
  initialFilter = 'all',
  request,
  selectedSeatId,
  onSelect,
}: SeatPickerProps) {
  const { view, today } = useLibrary();
  const { options, suggestedSeatId } = useLibraryQuery(getSeatAvailability, request);
  const floors = useLibraryQuery(listFloors);
  const [floorId, setFloorId] = useState(
    () => findSeatFloor(view, selectedSeatId ?? suggestedSeatId)?.id,
  );
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [conflictMessage, setConflictMessage] = useState<string>();

  const floor = getFloor(view, floorId);
  // A search covers every room.
  const isSearching = searchText.trim() !== '';
  const allOptions = isSearching
    ? searchSeats(options, searchText)
    : options.filter(({ seat }) => findSeatFloor(view, seat.id) === floor);
  const freeOptions = allOptions.filter((option) => !option.conflict);
  const matches = filter === 'free' ? freeOptions : allOptions;
  const matchesBySeatId = new Map(matches.map((option) => [option.seat.id, option]));

  function getTile(seatId: string) {
    const option = matchesBySeatId.get(seatId);
    const context = { startDate: request.startDate, isSelected: seatId === selectedSeatId };
    return option && getSeatOptionTile(view, today, option, context);
  }

  function handleSeatPress(seatId: string) {
    const option = matchesBySeatId.get(seatId);
    if (!option) return;
    setConflictMessage(describeSeatConflict(view, today, option));
    if (!option.conflict) onSelect(seatId);
  }

  function handleSearchChange(text: string) {
    setSearchText(text);
    // A search for a taken seat must show who holds it.
    if (searchText === '') setFilter('all');
    setConflictMessage(undefined);
  }

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  return (
    <SheetContent
      title={title ?? t('seats:picker.title')}
      subtitle={`${getShiftNames(view, request.shiftIds)} · ${formatPeriod(request, today)}`}
      scrollable={false}
    >
      {floors.length > 1 && !isSearching && (
        <TabStrip tabs={listFloorOptions(floors)} value={floor.id} onChange={setFloorId} />
      )}
      <View style={styles.controls}>
        <SearchField
          variant="surface"
          label={t('seats:search')}
          placeholder={t('seats:label')}
          value={searchText}
          onChangeText={handleSearchChange}
        />
        <ChipGroup
          label={t('seats:picker.filter')}
          options={[
            { value: 'all', label: t('seats:picker.all', { seatCount: allOptions.length }) },
            { value: 'free', label: t('seats:picker.free', { seatCount: freeOptions.length }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {freeOptions.some(({ recentHolder }) => recentHolder) && (
          <Text variant="caption" tone="warning">
            {t('floorPlan:heldLegend')}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('seats:title')} style={styles.list}>
        <FloorPlan
          layout={isSearching || filter === 'free' ? null : floor.room}
          seats={matches.map(({ seat }) => seat)}
          tileRole="radio"
          resetKey={`${floor.id}/${filter}/${searchText}`}
          getTile={getTile}
          onPressTile={handleSeatPress}
          emptyState={
            !isSearching ? (
              <EmptyState
                illustration="seats"
                title={t('seats:picker.emptyTitle')}
                message={t('seats:picker.emptyMessage')}
              />
            ) : (
              <NoMatchesState query={searchText} onClear={clearFilters} />
            )
          }
        />
      </View>
      {/* Inside the fixed-height body, so that the seats do not move when it appears. */}
      {conflictMessage ? (
        <View style={styles.conflict}>
          <Banner tone="error" message={conflictMessage} />
        </View>
      ) : null}
    </SheetContent>
  );
}

/** Closes itself when a free seat is chosen. */
export function SeatPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...pickerProps
}: SeatPickerProps & { isOpen: boolean; onClose: () => void }) {
  function handleSelect(seatId: string) {
    onClose();
    onSelect(seatId);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SeatPicker {...pickerProps} onSelect={handleSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: { flex: 1 },
  conflict: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
