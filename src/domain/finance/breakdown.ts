import { PAYMENT_MODES } from '../billing/records';
import { EXPENSE_CATEGORY_LABELS, PAYMENT_MODE_LABELS } from '../labels';
import { EXPENSE_CATEGORIES } from './records';
import type { CollectionTotals, ExpenseTotals } from './totals';

export interface BreakdownItem {
  label: string;
  /** Negative for a mode in which more was refunded than collected. */
  amountPaise: number;
}

function rankItems(items: BreakdownItem[]): BreakdownItem[] {
  return items
    .filter(({ amountPaise }) => amountPaise !== 0)
    .sort((first, second) => second.amountPaise - first.amountPaise);
}

/** The largest amount first, without zero amounts. */
export function listModeBreakdown({ paiseByMode }: CollectionTotals): BreakdownItem[] {
  return rankItems(
    PAYMENT_MODES.map((mode) => ({
      label: PAYMENT_MODE_LABELS[mode],
      amountPaise: paiseByMode[mode],
    })),
  );
}

/** The largest amount first, without zero amounts. */
export function listCategoryBreakdown({ paiseByCategory }: ExpenseTotals): BreakdownItem[] {
  return rankItems(
    EXPENSE_CATEGORIES.map((category) => ({
      label: EXPENSE_CATEGORY_LABELS[category],
      amountPaise: paiseByCategory[category],
    })),
  );
}
