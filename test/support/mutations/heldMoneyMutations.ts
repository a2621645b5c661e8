import { randomUUID } from 'node:crypto';

import {
  buildCollection,
  type Enrolment,
  type LocalDate,
  type Mutation,
  type PaymentAct,
} from '../../../src/domain';
import { TEST_DATE } from '../mutationBuilders';

export function buildDeposit(
  studentId: string,
  paidOn: LocalDate,
  amountPaise: number,
  fields: Partial<PaymentAct> = {},
): Mutation<'collectPayment'> {
  const act = { id: randomUUID(), amountPaise, mode: 'cash' as const, paidOn, note: '' };
  const input = buildCollection(studentId, { ...act, depositPaise: amountPaise, ...fields });
  return { type: 'collectPayment', input };
}

export function buildAdvance(studentId: string, paidOn: LocalDate, amountPaise: number) {
  return buildDeposit(studentId, paidOn, amountPaise, {
    depositPaise: undefined,
    advancePaise: amountPaise,
  });
}

/** Takes a deposit and returns it, which leaves the student as they were. */
export function listHeldMoneyMutations(studentId: string, today: LocalDate): Mutation[] {
  return [
    buildDeposit(studentId, today, 300_00),
    {
      type: 'settleHeldMoney',
      input: {
        id: randomUUID(),
        studentId,
        expectedBalances: { deposit: 300_00 },
        allocations: [],
        keptPaise: 0,
        returnedPaise: 300_00,
        mode: 'cash',
        paidOn: today,
        note: 'Private note',
      },
    },
  ];
}

/** Replaces the payment of an admission or a renewal with one in cash that has `fields`. */
export function withPayment<Sale extends { input: Enrolment }>(
  sale: Sale,
  fields: Partial<PaymentAct> & Pick<PaymentAct, 'amountPaise'>,
): Sale {
  const payment = { id: randomUUID(), mode: 'cash', paidOn: TEST_DATE, note: '', ...fields };
  return { ...sale, input: { ...sale.input, payment } };
}
