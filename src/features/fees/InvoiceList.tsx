import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { getListKey, screenListProps } from '../../components';
import type { FeeFilter, InvoiceSummary } from '../../domain';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useToday } from '../../hooks/useToday';
import { InvoiceCard } from './InvoiceCard';
import { RefundSheet } from './RefundSheet';

/** FlashList lays out every item that it is given, so it gets one more page at a time. */
const PAGE_SIZE = 100;

interface InvoiceListProps {
  summaries: readonly InvoiceSummary[];
  filter: FeeFilter;
  emptyState: ReactElement;
}

export function InvoiceList({ summaries, filter, emptyState }: InvoiceListProps) {
  const today = useToday();
  const listRef = useScrollReset<InvoiceSummary>(filter);
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);
  const pageCount = paging.filter === filter ? paging.pageCount : 1;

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
        renderItem={({ item }) => (
          <InvoiceCard
            summary={item}
            mode={filter.mode}
            period={filter.period}
            today={today}
            onRefund={setRefundedSummary}
          />
        )}
        onEndReached={showNextPage}
        onEndReachedThreshold={3}
        ListEmptyComponent={emptyState}
      />
      <RefundSheet summary={refundedSummary} onClose={() => setRefundedSummary(null)} />
    </>
  );
}
