import { useIsFocused } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useReducer, useRef, useState } from 'react';

import { Screen, SearchField, useAndroidBack } from '../../components';
import { filterSeatRows, listActiveShifts, listSeatRows, SEAT_STATUS_FILTERS } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { usePreferences } from '../../hooks/useSession';
import { ExchangeFooter } from './ExchangeFooter';
import { SeatCollection } from './SeatCollection';
import { SeatFilters, type SeatFilter } from './SeatFilters';
import { SeatsEmptyState } from './SeatsEmptyState';
import { SeatsHeader } from './SeatsHeader';
import { SeatSheet } from './SeatSheet';
import { INITIAL_SEATS_STATE, reduceSeatsState } from './seatsState';

interface SeatsScreenProps {
  /** As given in the link. An unknown shift or status does not filter. */
  requestedFilter: { shiftId?: string; status?: string };
  onFilterChange: (filter: SeatFilter) => void;
}

export function SeatsScreen({ requestedFilter, onFilterChange }: SeatsScreenProps) {
  const layout = usePreferences((state) => state.seatLayout);
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const [{ sheet, exchange }, dispatch] = useReducer(reduceSeatsState, INITIAL_SEATS_STATE);

  const shifts = useLibraryQuery(listActiveShifts);
  const shiftId = shifts.find(({ id }) => id === requestedFilter.shiftId)?.id ?? null;
  const status = SEAT_STATUS_FILTERS.find((value) => value === requestedFilter.status) ?? 'all';
  const rows = useLibraryQuery(listSeatRows, shiftId);
  const rowsByStatus = useMemo(() => filterSeatRows(rows, searchText), [rows, searchText]);

  useAndroidBack(exchange !== null && isFocused, () => dispatch({ type: 'endExchange' }));

  // The ref keeps the handler stable, so that a save does not re-render every tile.
  const rowsRef = useRef(rows);
  useLayoutEffect(() => {
    rowsRef.current = rows;
  }, [rows]);
  const handleSeatPress = useCallback((seatId: string) => {
    const row = rowsRef.current.find(({ summary }) => summary.seat.id === seatId);
    dispatch({ type: 'pressSeat', seatId, holders: row?.holders ?? [] });
  }, []);

  return (
    <Screen
      scrollable={false}
      header={
        <SeatsHeader isExchanging={exchange !== null} dispatch={dispatch}>
          <SearchField
            label="Search seats"
            placeholder="Seat label"
            value={searchText}
            onChangeText={setSearchText}
          />
        </SeatsHeader>
      }
      footer={exchange && <ExchangeFooter first={exchange.first} />}
    >
      <SeatFilters
        filter={{ shiftId, status }}
        shifts={shifts}
        rowsByStatus={rowsByStatus}
        hasLegend={layout === 'grid'}
        onChange={onFilterChange}
      />
      <SeatCollection
        rows={rowsByStatus[status]}
        layout={layout}
        isExchanging={exchange !== null}
        selectedSeatId={exchange?.first?.seatId}
        filterKey={`${shiftId}/${status}/${searchText}`}
        onPressSeat={handleSeatPress}
        emptyState={
          <SeatsEmptyState
            status={status}
            searchText={searchText}
            rowsByStatus={rowsByStatus}
            onClearSearch={() => setSearchText('')}
            onChangeStatus={(nextStatus) => onFilterChange({ shiftId, status: nextStatus })}
            onAddSeats={() => dispatch({ type: 'openSheet', sheet: { kind: 'addSeats' } })}
          />
        }
      />
      <SeatSheet sheet={isFocused ? sheet : null} shiftId={shiftId} dispatch={dispatch} />
    </Screen>
  );
}
