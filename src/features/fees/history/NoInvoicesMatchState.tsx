import { EmptyState, NoMatchesState } from '../../../components';
import { EMPTY_FEE_FILTER, type FeeFilter } from '../../../domain';
import { t } from '../../../i18n';

interface NoInvoicesMatchStateProps {
  filter: FeeFilter;
  onChange: (changes: Partial<FeeFilter>) => void;
}

export function NoInvoicesMatchState({ filter, onChange }: NoInvoicesMatchStateProps) {
  const { searchText, status, mode, period } = filter;
  const isSearching = searchText.trim() !== '';

  if (status === 'open' && !isSearching && !mode && !period) {
    return (
      <EmptyState
        illustration="check"
        title={t('fees:nothingToCollect')}
        message={t('fees:history.allSettled')}
        secondaryAction={{
          label: t('fees:history.showAll'),
          onPress: () => onChange(EMPTY_FEE_FILTER),
        }}
      />
    );
  }
  if (isSearching && (status || mode || period)) {
    return (
      <NoMatchesState
        message={t('fees:history.noMatchWithFilters', { query: searchText.trim() })}
        clearLabel={t('fees:history.searchAll')}
        onClear={() => onChange({ ...EMPTY_FEE_FILTER, searchText })}
      />
    );
  }
  return <NoMatchesState query={searchText} onClear={() => onChange(EMPTY_FEE_FILTER)} />;
}
