import {
  EMPTY_FEE_FILTER,
  getMonthPeriod,
  INVOICE_STATUSES,
  type FeeFilter,
  type LocalDate,
} from '../../../domain';
import { useLinkedState } from '../../../hooks/useLinkedState';
import { useToday } from '../../../hooks/useToday';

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

/** Each link replaces the filter that the user last chose. */
export function useFeeFilter({ status, period }: FeeLink) {
  const today = useToday();
  const [filter, updateFilter] = useLinkedState({ status, period }, EMPTY_FEE_FILTER, () =>
    parseFeeLink({ status, period }, today),
  );
  return { filter, updateFilter };
}
