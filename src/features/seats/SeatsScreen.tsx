import { useIsFocused } from 'expo-router';
import { useDeferredValue, useReducer, useState } from 'react';

import { Screen, SearchField, useAndroidBack } from '../../components';
import { listActiveShifts, SEAT_STATUS_FILTERS } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { ExchangeFooter } from './ExchangeFooter';
import type { SeatFilter } from './SeatFilters';
import { SeatResults } from './SeatResults';
import { SeatsHeader } from './SeatsHeader';
import { SeatSheet } from './SeatSheet';
import { INITIAL_SEATS_STATE, reduceSeatsState } from './seatsState';

interface SeatsScreenProps {
  /** As given in the link. An unknown shift or status does not filter. */
  requestedFilter: { shiftId?: string; status?: string };
  onFilterChange: (filter: SeatFilter) => void;
}

export function SeatsScreen({ requestedFilter, onFilterChange }: SeatsScreenProps) {
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const listSearchText = useDeferredValue(searchText);
  const [{ sheet, exchange }, dispatch] = useReducer(reduceSeatsState, INITIAL_SEATS_STATE);

  const shifts = useLibraryQuery(listActiveShifts);
  const shiftId = shifts.find(({ id }) => id === requestedFilter.shiftId)?.id ?? null;
  const status = SEAT_STATUS_FILTERS.find((value) => value === requestedFilter.status) ?? 'all';

  useAndroidBack(exchange !== null && isFocused, () => dispatch({ type: 'endExchange' }));

  return (
    <Screen
      scrollable={false}
      header={
        <SeatsHeader isExchanging={exchange !== null} dispatch={dispatch}>
          <SearchField
            label={t('seats:search')}
            placeholder={t('seats:label')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </SeatsHeader>
      }
      footer={exchange && <ExchangeFooter first={exchange.first} />}
    >
      <SeatResults
        shifts={shifts}
        shiftId={shiftId}
        status={status}
        searchText={listSearchText}
        exchange={exchange}
        dispatch={dispatch}
        onFilterChange={onFilterChange}
        onSearchTextChange={setSearchText}
      />
      <SeatSheet sheet={isFocused ? sheet : null} shiftId={shiftId} dispatch={dispatch} />
    </Screen>
  );
}
