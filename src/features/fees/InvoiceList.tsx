import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';

import { getListKey, screenListProps } from '../../components';
import type { FeeFilter, InvoiceSummary } from '../../domain';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useToday } from '../../hooks/useToday';
import { InvoiceCard } from './InvoiceCard';
import { NoInvoicesMatchState } from './NoInvoicesMatchState';
import { RefundSheet } from './RefundSheet';

/** FlashList lays out every item that it is given, so it gets one more page at a time. */
const PAGE_SIZE = 100;

interface InvoiceListProps {
  summaries: readonly InvoiceSummary[];
  filter: FeeFilter;
  onFilterChange: (changes: Partial<FeeFilter>) => void;
}

export const InvoiceList = memo(function InvoiceList({
  summaries,
  filter,
  onFilterChange,
}: InvoiceListProps) {
  const today = useToday();
  const listRef = useScrollReset<InvoiceSummary>(filter);
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);
  const pageCount = paging.filter === filter ? paging.pageCount : 1;

  const { mode, period } = filter;
  const renderCard = useCallback(
    ({ item }: { item: InvoiceSummary }) => (
      <InvoiceCard
        summary={item}
        mode={mode}
        period={period}
        today={today}
        onRefund={setRefundedSummary}
      />
    ),
    [mode, period, today],
  );

  function showNextPage() {
    if (pageCount * PAGE_SIZE < summaries.length) setPaging({ filter, pageCount: pageCount + 1 });
  }

  return (
    <>
      <FlashList
        {...screenListProps}
        key={getListKey(summaries)}
        ref={listRef}
        data={summaries.slice(0, pageCount * PAGE_SIZE)}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={renderCard}
        onEndReached={showNextPage}
        onEndReachedThreshold={3}
        ListEmptyComponent={<NoInvoicesMatchState filter={filter} onChange={onFilterChange} />}
      />
      <RefundSheet summary={refundedSummary} onClose={() => setRefundedSummary(null)} />
    </>
  );
});
