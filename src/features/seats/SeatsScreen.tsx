import { router, useIsFocused } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useDeferredValue, useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Screen, useAndroidBack, useFloatingButton } from '../../components';
import { getSetupProgress, listActiveShifts, SEAT_STATUS_FILTERS } from '../../domain';
import { getFloor } from '../../domain/rooms';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { useRunningShiftId } from '../../shared/floorPlan/useRunningShiftId';
import { spacing } from '../../theme';
import { buildAttendanceHref } from '../attendance/attendanceLink';
import { ExchangeFooter } from './ExchangeFooter';
import type { SeatFilter } from './SeatFilters';
import { SeatResults } from './SeatResults';
import { SeatsHeader } from './SeatsHeader';
import { SeatSheet } from './SeatSheet';
import { INITIAL_SEATS_STATE, reduceSeatsState } from './seatsState';

/** An unknown value does not filter. Without a shift or a status, the running shift is shown. */
export type SeatsLink = { floorId?: string; shiftId?: string; status?: string };

interface SeatsScreenProps {
  link: SeatsLink;
  onLinkChange: (changes: SeatsLink) => void;
}

export function SeatsScreen({ link, onLinkChange }: SeatsScreenProps) {
  const isFocused = useIsFocused();
  const { view } = useLibrary();
  const [searchText, setSearchText] = useState<string | null>(null);
  const listSearchText = useDeferredValue(searchText ?? '');
  const [{ sheet, exchange }, dispatch] = useReducer(reduceSeatsState, INITIAL_SEATS_STATE);

  const floor = getFloor(view, link.floorId);
  const shifts = useLibraryQuery(listActiveShifts);
  const runningShiftId = useRunningShiftId(shifts, isFocused);
  const requestedShiftId = link.shiftId ?? (link.status ? null : runningShiftId);
  const shiftId = shifts.find(({ id }) => id === requestedShiftId)?.id ?? null;
  const status = SEAT_STATUS_FILTERS.find((value) => value === link.status) ?? 'all';
  const { hasStudent } = useLibraryQuery(getSetupProgress);

  const hasAttendanceButton = hasStudent && !exchange && searchText === null;
  useFloatingButton(hasAttendanceButton && isFocused);
  useAndroidBack(searchText !== null && isFocused, () => setSearchText(null));
  useAndroidBack(exchange !== null && isFocused, () => dispatch({ type: 'endExchange' }));

  function changeFilter(filter: SeatFilter) {
    onLinkChange({ shiftId: filter.shiftId ?? undefined, status: filter.status });
  }

  function openAttendance() {
    router.push(buildAttendanceHref({ floorId: floor.id, shiftId: shiftId ?? undefined }));
  }

  return (
    <Screen
      scrollable={false}
      header={
        <SeatsHeader
          floor={floor}
          isExchanging={exchange !== null}
          searchText={searchText}
          dispatch={dispatch}
          onSearchTextChange={setSearchText}
          onFloorChange={(floorId) => onLinkChange({ floorId })}
        />
      }
      footer={exchange && <ExchangeFooter first={exchange.first} />}
    >
      <SeatResults
        floor={floor}
        shifts={shifts}
        shiftId={shiftId}
        status={status}
        searchText={listSearchText}
        exchange={exchange}
        dispatch={dispatch}
        onFilterChange={changeFilter}
        onSearchTextChange={setSearchText}
      />
      {hasAttendanceButton && (
        <Button
          icon={ListChecks}
          label={t('attendance:title')}
          onPress={openAttendance}
          style={styles.attendance}
        />
      )}
      <SeatSheet sheet={isFocused ? sheet : null} shiftId={shiftId} dispatch={dispatch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  attendance: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
