import { router } from 'expo-router';
import { useState } from 'react';

import {
  EMPTY_FEE_FILTER,
  getMonthPeriod,
  INVOICE_STATUSES,
  type FeeFilter,
  type LocalDate,
} from '../../domain';
import { useToday } from '../../hooks/useToday';

/** The route parameters that open Fee History already filtered. `status=all` clears the filter. */
export interface FeeLink {
  status?: string;
  period?: string;
}

const LINK_STATUSES = ['open', ...INVOICE_STATUSES] as const;

function parseFeeLink({ status, period }: FeeLink, today: LocalDate): FeeFilter {
  return {
    ...EMPTY_FEE_FILTER,
    status: LINK_STATUSES.find((candidate) => candidate === status) ?? null,
    period: period === 'thisMonth' ? getMonthPeriod(today) : null,
  };
}

/** The tab stays mounted, so each link replaces the filter that the user last chose. */
export function useFeeFilter(link: FeeLink) {
  const today = useToday();
  const linkKey = link.status || link.period ? `${link.status}/${link.period}` : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  const [filter, setFilter] = useState(() => parseFeeLink(link, today));

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey !== null) setFilter(parseFeeLink(link, today));
  }

  function updateFilter(changes: Partial<FeeFilter>) {
    setFilter((current) => ({ ...current, ...changes }));
    // The link no longer describes the filter, and must apply again when it is next opened.
    if (linkKey !== null) router.setParams({ status: undefined, period: undefined });
  }

  return { filter, updateFilter };
}
