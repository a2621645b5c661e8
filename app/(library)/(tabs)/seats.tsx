import { router, useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import type { SeatFilter } from '../../../src/features/seats/SeatFilters';
import { SeatsScreen } from '../../../src/features/seats/SeatsScreen';

function setFilterParameters({ shiftId, status }: SeatFilter) {
  router.setParams({ shiftId: shiftId ?? undefined, status });
}

export default function SeatsRoute() {
  const requestedFilter = useLocalSearchParams<{ shiftId?: string; status?: string }>();
  return (
    <LibraryGate title="Seats" dataScope="desk" requirement="seats" isTab skeletonShape="panel">
      <SeatsScreen requestedFilter={requestedFilter} onFilterChange={setFilterParameters} />
    </LibraryGate>
  );
}
