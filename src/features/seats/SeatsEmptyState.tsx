import Plus from 'lucide-react-native/icons/plus';

import { Button, EmptyState, NoMatchesState } from '../../components';
import type { SeatRow, SeatStatusFilter } from '../../domain';
import { t } from '../../i18n';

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
            label={t('seats:showInFilter', {
              matchCount: rowsByStatus[other].length,
              filter: t(`seats:filter.${other}`),
            })}
            onPress={() => onChangeStatus(other)}
          />
        ))}
      </NoMatchesState>
    );
  }
  if (status !== 'all') {
    return (
      <NoMatchesState
        message={t(`seats:emptyFilter.${status}`)}
        clearLabel={t('seats:showAll')}
        onClear={() => onChangeStatus('all')}
      />
    );
  }
  return (
    <EmptyState
      illustration="seats"
      title={t('seats:empty.title')}
      message={t('seats:empty.message')}
      action={{ label: t('seats:add.title'), icon: Plus, onPress: onAddSeats }}
    />
  );
}
