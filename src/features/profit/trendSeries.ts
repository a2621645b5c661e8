import { formatRupees, type TrendMonth } from '../../domain';
import { formatMonth, t } from '../../i18n';
import type { Colors } from '../../theme';

export interface TrendValue {
  label: string;
  color: keyof Colors;
  /** The signed height of the bar. */
  amountPaise: number;
  amountText: string;
}

/** The bars of one month, from left to right. */
export function listTrendValues(month: TrendMonth): TrendValue[] {
  const { incomePaise, expensePaise, netProfitPaise } = month;
  const isLoss = netProfitPaise < 0;
  return [
    {
      label: t('profit:trend.income'),
      color: 'primary',
      amountPaise: incomePaise,
      amountText: formatRupees(incomePaise),
    },
    {
      label: t('profit:trend.expense'),
      color: 'accent',
      amountPaise: expensePaise,
      amountText: formatRupees(expensePaise),
    },
    {
      label: isLoss ? t('profit:loss') : t('profit:profit'),
      color: isLoss ? 'error' : 'success',
      amountPaise: netProfitPaise,
      amountText: formatRupees(Math.abs(netProfitPaise)),
    },
  ];
}

/** January 2027: Income ₹10,000, Expense ₹12,000, Loss ₹2,000 */
export function describeTrendMonth(month: TrendMonth): string {
  const values = listTrendValues(month).map(({ label, amountText }) => `${label} ${amountText}`);
  return `${formatMonth(month.period.startDate)}: ${values.join(', ')}`;
}
