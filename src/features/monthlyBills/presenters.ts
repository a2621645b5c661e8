import type { LibraryView } from '../../domain';
import type { MONTHLY_BILL_MUTATIONS } from '../../domain/monthlyBills';
import { formatMonth, t } from '../../i18n';
import { FINANCE_PRESENTERS } from '../expenses/presenters';
import { describeAmount, describeRenaming } from '../syncStatus/presenterParts';
import type { Presenters } from '../syncStatus/presenterTypes';
import { MONTHLY_BILLS_SHEET } from './exportSheets';

function findBillName(view: LibraryView | null, billId: string): string | undefined {
  return view?.getRecord('monthlyBills', billId)?.name;
}

const MONTHLY_BILL_PRESENTERS: Presenters<typeof MONTHLY_BILL_MUTATIONS> = {
  addMonthlyBill: {
    icon: 'expense',
    describeEntry: ({ name, amountPaise, dueDay }) => ({
      title: t('monthlyBills:add.entry', { name }),
      details: [describeAmount(amountPaise), t('monthlyBills:dueDayText', { day: dueDay })],
    }),
    getActivityTitle: () => t('monthlyBills:add.activity'),
    findCorrection: () => null,
  },
  editMonthlyBill: {
    icon: 'expense',
    describeEntry: ({ billId, changes: { name, amountPaise, dueDay } }, { view }) => ({
      title: t('monthlyBills:edit.entry'),
      details: [
        ...describeRenaming(findBillName(view, billId), name),
        describeAmount(amountPaise),
        dueDay && t('monthlyBills:dueDayText', { day: dueDay }),
      ],
    }),
    getActivityTitle: () => t('monthlyBills:edit.activity'),
    findCorrection: () => null,
  },
  deleteMonthlyBill: {
    icon: 'expense',
    describeEntry: ({ billId }, { view }) => ({
      title: t('monthlyBills:delete.entry'),
      details: [findBillName(view, billId)],
    }),
    getActivityTitle: () => t('monthlyBills:delete.activity'),
    findCorrection: () => null,
  },
  recordMonthlyBill: {
    icon: 'expense',
    describeEntry: FINANCE_PRESENTERS.addExpense.describeEntry,
    getActivityTitle: () => t('monthlyBills:record.activity'),
    // A month that is already recorded must not be offered as a second expense.
    findCorrection: (input, context) =>
      context.rejection.code === 'billSettled' && !context.rejection.isSkipped
        ? null
        : FINANCE_PRESENTERS.addExpense.findCorrection(input, context),
  },
  skipMonthlyBill: {
    icon: 'expense',
    describeEntry: ({ billId, month, isSkipped }, { view }) => ({
      title: t(isSkipped ? 'monthlyBills:skip.entry' : 'monthlyBills:unskip.entry'),
      details: [findBillName(view, billId), formatMonth(month)],
    }),
    getActivityTitle: () => t('monthlyBills:skip.activity'),
    findCorrection: () => null,
  },
};

export const MONTHLY_BILL_PRESENTATION = {
  presenters: MONTHLY_BILL_PRESENTERS,
  exportSheets: [MONTHLY_BILLS_SHEET],
};
