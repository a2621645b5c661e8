import { randomUUID } from 'node:crypto';

import {
  getMonthPeriod,
  type LibraryView,
  type LocalDate,
  type Mutation,
  type MutationInput,
} from '../../../src/domain';
import {
  calculateExpectedCash,
  createClosing,
  getDrawer,
  type CashCount,
  type UnsavedCash,
} from '../../../src/domain/closings';
import { proposeBillExpense, type MonthlyBillFields } from '../../../src/domain/monthlyBills';
import { TEST_DATE } from '../mutationBuilders';

/** Hall rent of ₹32,000 by bank, due on the 5th from January 2027. */
export function buildMonthlyBill(overrides: Partial<MutationInput<'addMonthlyBill'>> = {}) {
  const input: MutationInput<'addMonthlyBill'> = {
    id: randomUUID(),
    name: 'Hall rent',
    category: 'rent',
    amountPaise: 32_000_00,
    mode: 'bank',
    dueDay: 5,
    firstMonth: getMonthPeriod(TEST_DATE).startDate,
    ...overrides,
  };
  return { type: 'addMonthlyBill', input } as const;
}

export function buildBillRecord(
  bill: MonthlyBillFields & { id: string },
  today: LocalDate,
  month = getMonthPeriod(today).startDate,
): Mutation<'recordMonthlyBill'> {
  const input = { id: randomUUID(), billId: bill.id, month, ...proposeBillExpense(bill, today) };
  return { type: 'recordMonthlyBill', input };
}

/** A first closing that covers no entry. */
export function buildClosing(overrides: Partial<MutationInput<'closeDay'>> = {}) {
  const input: MutationInput<'closeDay'> = {
    id: randomUUID(),
    previousClosingId: null,
    startDate: TEST_DATE,
    entries: [],
    cashByKind: {
      payment: 0,
      deposit: 0,
      advance: 0,
      unsaved: 0,
      expense: 0,
      refund: 0,
      heldReturn: 0,
    },
    cashlessTotals: [],
    openingPaise: 0,
    countedPaise: 500_00,
    handedOverPaise: 0,
    note: '',
    ...overrides,
  };
  return { type: 'closeDay', input } as const;
}

/** Closes what `view` shows, as the form does. By default the count matches and all of it is kept. */
export function prepareClosing(
  { view, today }: { view: LibraryView; today: LocalDate },
  userId: string,
  { unsavedCash, ...count }: Partial<CashCount> & { unsavedCash?: UnsavedCash[] } = {},
) {
  const drawer = getDrawer(view, today, { userId, unsavedCash });
  const openingPaise = count.openingPaise ?? drawer.openingPaise;
  const countedPaise = Math.max(0, calculateExpectedCash({ openingPaise, ...drawer.contents }));
  const defaults = { openingPaise, countedPaise, handedOverPaise: 0, note: '' };
  return createClosing(randomUUID(), drawer, { ...defaults, ...count });
}

export function listCashMutations({ today }: { today: LocalDate }): Mutation[] {
  const month = getMonthPeriod(today).startDate;
  const rent = buildMonthlyBill({ firstMonth: month });
  const salary = buildMonthlyBill({ firstMonth: month, name: 'Desk staff', category: 'salary' });
  const closing = buildClosing({ startDate: today, handedOverPaise: 500_00 });
  const billId = salary.input.id;
  return [
    rent,
    salary,
    buildBillRecord(rent.input, today),
    { type: 'skipMonthlyBill', input: { billId, month, isSkipped: true } },
    {
      type: 'editMonthlyBill',
      input: { billId, expectedFields: { dueDay: 5 }, changes: { dueDay: 28 } },
    },
    { type: 'deleteMonthlyBill', input: { billId, expectedFields: { amountPaise: 32_000_00 } } },
    closing,
    {
      type: 'confirmHandover',
      input: { closingId: closing.input.id, expectedReceivedPaise: null, receivedPaise: 500_00 },
    },
  ];
}
