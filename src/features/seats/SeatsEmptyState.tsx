import Plus from 'lucide-react-native/icons/plus';

import { Button, EmptyState, NoMatchesState } from '../../components';
import type { SeatRow, SeatStatusFilter } from '../../domain';
import { STATUS_FILTER_LABELS } from './SeatFilters';

const EMPTY_FILTER_MESSAGES = {
  available: 'Every seat is taken. Try another shift, or add seats.',
  occupied: 'No seat is occupied today. Tap a free seat to assign a student.',
  inactive: 'Every seat is in use.',
};

interface SeatsEmptyStateProps {
  status: SeatStatusFilter;
  searchText: string;
  rowsByStatus: Record<SeatStatusFilter, readonly SeatRow[]>;
  onClearSearch: () => void;
  onChangeStatus: (status: SeatStatusFilter) => void;
  onAddSeats: () => void;
}

export function SeatsEmptyState({
  status,
  searchText,
  rowsByStatus,
  onClearSearch,
  onChangeStatus,
  onAddSeats,
}: SeatsEmptyStateProps) {
  if (searchText.trim() !== '') {
    const otherStatuses = (['all', 'inactive'] as const).filter(
      (other) => rowsByStatus[other].length > 0,
    );
    return (
      <NoMatchesState query={searchText} onClear={onClearSearch}>
        {otherStatuses.map((other) => (
          <Button
            key={other}
            label={`Show ${rowsByStatus[other].length} in ${STATUS_FILTER_LABELS[other]}`}
            onPress={() => onChangeStatus(other)}
          />
        ))}
      </NoMatchesState>
    );
  }
  if (status !== 'all') {
    return (
      <NoMatchesState
        message={EMPTY_FILTER_MESSAGES[status]}
        clearLabel="Show all seats"
        onClear={() => onChangeStatus('all')}
      />
    );
  }
  return (
    <EmptyState
      illustration="seats"
      title="No seats in use"
      message="Add seats, or reactivate one, to start admitting students."
      action={{ label: 'Add seats', icon: Plus, onPress: onAddSeats }}
    />
  );
}
