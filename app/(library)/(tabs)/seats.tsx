import { router, useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { SeatsScreen } from '../../../src/features/seats/SeatsScreen';

export default function SeatsRoute() {
  const requestedFilter = useLocalSearchParams<{ shiftId?: string; status?: string }>();
  return (
    <LibraryGate title="Seats" requirement="seats" isTab skeletonShape="panel">
      <SeatsScreen
        requestedFilter={requestedFilter}
        onFilterChange={({ shiftId, status }) =>
          router.setParams({ shiftId: shiftId ?? undefined, status })
        }
      />
    </LibraryGate>
  );
}
