import { listBreakdownItems, type CollectionTotals, type ExpenseTotals } from '../domain';
import { t } from './translate';

export interface LabelledAmount {
  label: string;
  amountPaise: number;
}

export function listModeBreakdown({ paiseByMode }: CollectionTotals): LabelledAmount[] {
  return listBreakdownItems(paiseByMode).map(({ code, amountPaise }) => ({
    label: t(`common:paymentMode.${code}`),
    amountPaise,
  }));
}

export function listCategoryBreakdown({ paiseByCategory }: ExpenseTotals): LabelledAmount[] {
  return listBreakdownItems(paiseByCategory).map(({ code, amountPaise }) => ({
    label: t(`common:expenseCategory.${code}`),
    amountPaise,
  }));
}
