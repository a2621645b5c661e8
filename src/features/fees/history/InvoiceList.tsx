import { useState } from 'react';

import { ScreenList } from '../../../components';
import type { FeeFilter, FeeHistory, InvoiceSummary } from '../../../domain';
import { useListPaging } from '../../../hooks/useListPaging';
import { useToday } from '../../../hooks/useToday';
import { RefundSheet } from '../corrections/RefundSheet';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceRow } from './InvoiceRow';
import { MatchingStudents } from './MatchingStudents';
import { NoInvoicesMatchState } from './NoInvoicesMatchState';

interface InvoiceListProps {
  history: FeeHistory;
  filter: FeeFilter;
  onFilterChange: (changes: Partial<FeeFilter>) => void;
}

export function InvoiceList({ history, filter, onFilterChange }: InvoiceListProps) {
  const today = useToday();
  const { rowLimit, pagingProps } = useListPaging(history.invoiceCount, filter);
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);
  // Outlasts `isMenuOpen`, so that the menu keeps its content while it closes.
  const [menuSummary, setMenuSummary] = useState<InvoiceSummary | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const summaries = history.listSummaries(rowLimit);

  const { mode, period } = filter;

  function openMenu(summary: InvoiceSummary) {
    setMenuSummary(summary);
    setIsMenuOpen(true);
  }

  function renderRow({ item }: { item: InvoiceSummary }) {
    return (
      <InvoiceRow
        summary={item}
        mode={mode}
        period={period}
        today={today}
        onOpenMenu={openMenu}
        onRefund={setRefundedSummary}
      />
    );
  }

  return (
    <>
      <ScreenList
        {...pagingProps}
        resetKey={filter}
        data={summaries}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={renderRow}
        ListHeaderComponent={<MatchingStudents searchText={filter.searchText} />}
        ListEmptyComponent={<NoInvoicesMatchState filter={filter} onChange={onFilterChange} />}
      />
      {menuSummary && (
        <InvoiceMenu
          summary={menuSummary}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <RefundSheet summary={refundedSummary} onClose={() => setRefundedSummary(null)} />
    </>
  );
}
