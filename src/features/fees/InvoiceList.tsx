import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { getListKey, screenListProps } from '../../components';
import type { FeeFilter, FeeHistory, InvoiceSummary } from '../../domain';
import { useListPaging } from '../../hooks/useListPaging';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useToday } from '../../hooks/useToday';
import { InvoiceCard } from './InvoiceCard';
import { NoInvoicesMatchState } from './NoInvoicesMatchState';
import { RefundSheet } from './RefundSheet';

interface InvoiceListProps {
  history: FeeHistory;
  filter: FeeFilter;
  onFilterChange: (changes: Partial<FeeFilter>) => void;
}

export function InvoiceList({ history, filter, onFilterChange }: InvoiceListProps) {
  const today = useToday();
  const listRef = useScrollReset<InvoiceSummary>(filter);
  const { rowLimit, pagingProps } = useListPaging(history.invoiceCount, filter);
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);
  const summaries = history.listSummaries(rowLimit);

  const { mode, period } = filter;

  function renderCard({ item }: { item: InvoiceSummary }) {
    return (
      <InvoiceCard
        summary={item}
        mode={mode}
        period={period}
        today={today}
        onRefund={setRefundedSummary}
      />
    );
  }

  return (
    <>
      <FlashList
        {...screenListProps}
        {...pagingProps}
        key={getListKey(summaries)}
        ref={listRef}
        data={summaries}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={renderCard}
        ListEmptyComponent={<NoInvoicesMatchState filter={filter} onChange={onFilterChange} />}
      />
      <RefundSheet summary={refundedSummary} onClose={() => setRefundedSummary(null)} />
    </>
  );
}
