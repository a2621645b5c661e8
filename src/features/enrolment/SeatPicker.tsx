import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Banner,
  BottomSheet,
  ChipGroup,
  EmptyState,
  NoMatchesState,
  screenListProps,
  SearchField,
  SheetContent,
} from '../../components';
import { getSeatAvailability, searchSeats, type SeatOption, type SeatRequest } from '../../domain';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatPeriod, getShiftNames, t } from '../../i18n';
import { spacing } from '../../theme';
import { SEAT_TILE_GAP, SeatOptionTile } from './SeatOptionTile';
import { describeSeatConflict, getSeatCaption } from './seatText';

const MIN_CELL_WIDTH = 84;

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
  const { options, freeCount } = useLibraryQuery(getSeatAvailability, request);
  const { width, fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [conflictMessage, setConflictMessage] = useState<string>();

  const listedOptions = filter === 'free' ? options.filter((option) => !option.conflict) : options;
  const matches = searchSeats(listedOptions, searchText);

  function handleSeatPress(option: SeatOption) {
    setConflictMessage(describeSeatConflict(view, today, option));
    if (!option.conflict) onSelect(option.seat.id);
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

  const cellWidth = MIN_CELL_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(3, Math.floor((width - 2 * spacing.gutter) / cellWidth));

  return (
    <SheetContent
      title={title ?? t('seats:picker.title')}
      subtitle={`${getShiftNames(view, request.shiftIds)} · ${formatPeriod(request, today)}`}
      scrollable={false}
    >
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
            { value: 'all', label: t('seats:picker.all', { seatCount: options.length }) },
            { value: 'free', label: t('seats:picker.free', { seatCount: freeCount }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <View role="radiogroup" aria-label={t('seats:title')} style={styles.list}>
        <FlashList
          {...screenListProps}
          contentContainerStyle={styles.listContent}
          data={matches}
          numColumns={columnCount}
          keyExtractor={(option) => option.seat.id}
          renderItem={({ item }) => (
            <SeatOptionTile
              option={item}
              caption={getSeatCaption(view, today, item, request.startDate)}
              isSelected={item.seat.id === selectedSeatId}
              onPress={handleSeatPress}
            />
          )}
          ListEmptyComponent={
            searchText.trim() === '' ? (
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
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  list: { flex: 1 },
  conflict: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  listContent: { paddingHorizontal: spacing.gutter - SEAT_TILE_GAP / 2, paddingBottom: spacing.md },
});
