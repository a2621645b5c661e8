import { getMonthPeriod, type LocalDate, type Period } from '../common/dates';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { calculateProfit, type ProfitSummary } from './totals';

const TREND_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

export interface TrendMonth {
  period: Period;
  incomePaise: number;
  expensePaise: number;
  /** Negative for a loss. */
  netProfitPaise: number;
}

export interface ProfitOverview extends ProfitSummary {
  /** The current month and the five before it, oldest first, whichever period is chosen. */
  trend: TrendMonth[];
}

function calculateTrendMonth(view: LibraryView, period: Period): TrendMonth {
  const { collections, expenses, netProfitPaise } = calculateProfit(view, period);
  return {
    period,
    incomePaise: collections.totalPaise,
    expensePaise: expenses.totalPaise,
    netProfitPaise,
  };
}

const listTrendMonths = memoize((view: LibraryView, today: LocalDate) =>
  TREND_MONTH_OFFSETS.map((offset) => calculateTrendMonth(view, getMonthPeriod(today, offset))),
);

export function getProfitOverview(
  view: LibraryView,
  today: LocalDate,
  period: Period,
): ProfitOverview {
  return { ...calculateProfit(view, period), trend: listTrendMonths(view, today) };
}
