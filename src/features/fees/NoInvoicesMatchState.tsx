import { EmptyState, NoMatchesState } from '../../components';
import { EMPTY_FEE_FILTER, type FeeFilter } from '../../domain';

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
        title="Nothing to collect"
        message="Every invoice is paid in full."
        secondaryAction={{ label: 'Show all invoices', onPress: () => onChange(EMPTY_FEE_FILTER) }}
      />
    );
  }
  if (isSearching && (status || mode || period)) {
    return (
      <NoMatchesState
        message={`Nothing matches “${searchText.trim()}” with these filters.`}
        clearLabel="Search all invoices"
        onClear={() => onChange({ ...EMPTY_FEE_FILTER, searchText })}
      />
    );
  }
  return <NoMatchesState query={searchText} onClear={() => onChange(EMPTY_FEE_FILTER)} />;
}
