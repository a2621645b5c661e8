import { formatRupees, type FINANCE_MUTATIONS } from '../../domain';
import { formatDate, getPaymentModeLabel, t } from '../../i18n';
import {
  createFormCorrection,
  describeAmount,
  describePayment,
} from '../syncStatus/presenterParts';
import type { Presenters } from '../syncStatus/presenterTypes';
import { DELETED_EXPENSES_SHEET, EXPENSES_SHEET } from './exportSheets';

export const FINANCE_PRESENTERS: Presenters<typeof FINANCE_MUTATIONS> = {
  addExpense: {
    icon: 'expense',
    describeEntry: (input, context) => ({
      title: t('financeMutations:addExpense.entry', {
        amount: formatRupees(input.amountPaise),
        category: t(`common:expenseCategory.${input.category}`),
      }),
      details: describePayment({ ...input, paidOn: input.date }, context),
    }),
    getActivityTitle: () => t('financeMutations:addExpense.activity'),
    findCorrection: (_input, context) => createFormCorrection('/expense', context),
  },
  editExpense: {
    icon: 'expense',
    describeEntry: ({ changes: { amountPaise, category, date, mode, note } }, { today }) => ({
      title: t('financeMutations:editExpense.entry'),
      details: [
        describeAmount(amountPaise),
        category && t(`common:expenseCategory.${category}`),
        mode && getPaymentModeLabel(mode),
        date && formatDate(date, today),
        note,
      ],
    }),
    getActivityTitle: () => t('financeMutations:editExpense.activity'),
    findCorrection: ({ expenseId }, context) =>
      createFormCorrection(`/expense?expenseId=${expenseId}`, context),
  },
  deleteExpense: {
    icon: 'expense',
    describeEntry: () => ({ title: t('financeMutations:deleteExpense.entry') }),
    getActivityTitle: () => t('financeMutations:deleteExpense.activity'),
    findCorrection: () => null,
  },
};

export const FINANCE_PRESENTATION = {
  presenters: FINANCE_PRESENTERS,
  exportSheets: [EXPENSES_SHEET, DELETED_EXPENSES_SHEET],
};
