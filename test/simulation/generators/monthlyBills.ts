import { getMonthPeriod } from '../../../src/domain';
import { listOpenBills } from '../../../src/domain/monthlyBills';
import { buildBillRecord, buildMonthlyBill } from '../../support/mutations/cashMutations';
import type { UserContext, WeightedGenerator } from './userContext';

/** Picks the first open bill, so that two phones act on the same one. */
function generateBillChange({ random, view, today }: UserContext) {
  const [openBill] = listOpenBills(view, today);
  const id = random.generateId();
  if (!openBill) {
    const firstMonth = getMonthPeriod(today, -2).startDate;
    return buildMonthlyBill({ id, firstMonth, name: `Bill ${id.slice(0, 8)}` });
  }
  const { bill, month } = openBill;
  const { type, input } = buildBillRecord(bill, today, month);
  const target = { billId: bill.id, expectedFields: { amountPaise: bill.amountPaise } };
  const changes = { amountPaise: bill.amountPaise + random.nextInteger(1, 99) * 100 };
  if (random.nextBoolean(0.6)) return { type, input: { ...input, id } };
  return random.pickItem([
    { type: 'skipMonthlyBill', input: { billId: bill.id, month, isSkipped: true } },
    { type: 'editMonthlyBill', input: { ...target, changes } },
    { type: 'deleteMonthlyBill', input: target },
  ]);
}

export const MONTHLY_BILL_GENERATORS: WeightedGenerator[] = [[2, generateBillChange]];
