import type { z } from 'zod';

import {
  createCountTextSchema,
  formatAmountText,
  getMonthPeriod,
  pickChangedFields,
  positiveAmountTextSchema,
  type LocalDate,
  type Mutation,
} from '../../domain';
import {
  billMonthSchema,
  monthlyBillFieldsSchema,
  type MonthlyBill,
  type MonthlyBillFields,
} from '../../domain/monthlyBills';

export const billFormSchema = monthlyBillFieldsSchema.extend({
  amountPaise: positiveAmountTextSchema,
  dueDay: createCountTextSchema(monthlyBillFieldsSchema.shape.dueDay),
  firstMonth: billMonthSchema,
});

export type BillFormValues = z.input<typeof billFormSchema>;
export type BillFormOutput = z.output<typeof billFormSchema>;

export function getBillFormDefaults(today: LocalDate, bill?: MonthlyBill): Partial<BillFormValues> {
  return {
    name: bill?.name ?? '',
    amountPaise: bill ? formatAmountText(bill.amountPaise) : '',
    category: bill?.category,
    mode: bill?.mode ?? 'cash',
    dueDay: String(bill?.dueDay ?? 1),
    firstMonth: bill?.firstMonth ?? getMonthPeriod(today).startDate,
  };
}

/** `null` when nothing was changed. */
export function createBillEdit(
  bill: MonthlyBill,
  fields: MonthlyBillFields,
): Mutation<'editMonthlyBill'> | null {
  const changes = pickChangedFields(bill, fields);
  const expectedEntries = Object.entries(bill).filter(([name]) => name in changes);
  if (expectedEntries.length === 0) return null;
  const expectedFields = Object.fromEntries(expectedEntries);
  return { type: 'editMonthlyBill', input: { billId: bill.id, changes, expectedFields } };
}
