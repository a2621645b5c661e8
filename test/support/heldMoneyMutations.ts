import { randomUUID } from 'node:crypto';

import { buildCollection, type LocalDate, type Mutation, type PaymentAct } from '../../src/domain';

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
