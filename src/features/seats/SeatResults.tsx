import type { Dispatch } from 'react';

import { filterSeatRows, listSeatRows, type Shift } from '../../domain';
import type { Floor } from '../../domain/rooms';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { usePreferences } from '../../hooks/useSession';
import { SeatCollection } from './SeatCollection';
import { SeatFilters, type SeatFilter } from './SeatFilters';
import { SeatsEmptyState } from './SeatsEmptyState';
import type { SeatsAction, SeatsState } from './seatsState';

interface SeatResultsProps extends SeatFilter, Pick<SeatsState, 'exchange'> {
  floor: Floor;
  shifts: readonly Shift[];
  searchText: string;
  dispatch: Dispatch<SeatsAction>;
  onFilterChange: (filter: SeatFilter) => void;
  onSearchTextChange: (searchText: string) => void;
}

/** The filters and the seats that match them. */
export function SeatResults({
  floor,
  shifts,
  shiftId,
  status,
  searchText,
  exchange,
  dispatch,
  onFilterChange,
  onSearchTextChange,
}: SeatResultsProps) {
  const layout = usePreferences((state) => state.seatLayout);
  const rows = useLibraryQuery(listSeatRows, shiftId);
  // A search covers every room.
  const isSearching = searchText.trim() !== '';
  const floorSeatIds = new Set(floor.seats.map(({ id }) => id));
  const rowsByStatus = filterSeatRows(
    isSearching ? rows : rows.filter(({ summary }) => floorSeatIds.has(summary.seat.id)),
    searchText,
  );

  function openSeat(seatId: string) {
    dispatch({ type: 'openSheet', sheet: { kind: 'detail', seatId } });
  }

  function pickSeat(seatId: string) {
    const row = rows.find(({ summary }) => summary.seat.id === seatId);
    dispatch({ type: 'pickSeat', seatId, holders: row?.holders ?? [] });
  }

  return (
    <>
      <SeatFilters
        filter={{ shiftId, status }}
        shifts={shifts}
        rowsByStatus={rowsByStatus}
        hasLegend={layout === 'grid' && rowsByStatus[status].length > 0}
        onChange={onFilterChange}
      />
      <SeatCollection
        rows={rowsByStatus[status]}
        isGrid={layout === 'grid'}
        room={isSearching || status !== 'all' ? null : floor.room}
        isExchanging={exchange !== null}
        selectedSeatId={exchange?.first?.seatId}
        filterKey={`${floor.id}/${shiftId}/${status}/${searchText}`}
        onPressSeat={exchange ? pickSeat : openSeat}
        emptyState={
          <SeatsEmptyState
            status={status}
            searchText={searchText}
            rowsByStatus={rowsByStatus}
            onClearSearch={() => onSearchTextChange('')}
            onChangeStatus={(nextStatus) => onFilterChange({ shiftId, status: nextStatus })}
            onAddSeats={() => dispatch({ type: 'openSheet', sheet: { kind: 'addSeats' } })}
          />
        }
      />
    </>
  );
}
