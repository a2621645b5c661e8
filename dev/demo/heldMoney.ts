import { randomUUID } from 'node:crypto';

import { addDaysToDate, buildCollection, type PaymentAct, type Plan } from '../../src/domain';
import type { DemoLibrary } from './DemoLibrary';

/** Deposits, an advance, Cash + UPI and a named charge, on seats S111 to S113. */
export function scheduleHeldMoney(library: DemoLibrary, plan: Plan): void {
  function admitStudent(name: string, seatLabel: string, daysAgo: number) {
    const startDate = addDaysToDate(library.today, -daysAgo);
    const booking = { plan, seatLabel, shiftId: null, startDate, paidShare: 0 };
    return library.admitStudent(booking, { name });
  }

  /** Pays the whole invoice on the next day, with the held money of `fields` on top. */
  function collectFee(enrolment: ReturnType<typeof admitStudent>, fields: Partial<PaymentAct>) {
    const { studentId, membership, invoice, duePaise } = enrolment;
    const paidOn = addDaysToDate(membership.startDate, 1);
    const input = buildCollection(studentId, {
      id: randomUUID(),
      amountPaise: duePaise + (fields.depositPaise ?? 0) + (fields.advancePaise ?? 0),
      mode: 'cash',
      paidOn,
      note: '',
      dues: [{ invoiceId: invoice.id, amountPaise: duePaise }],
      ...fields,
    });
    library.scheduleMutation(paidOn, { type: 'collectPayment', input });
  }

  collectFee(admitStudent('Ishita Menon', 'S111', 12), { depositPaise: 300_00, upiPaise: 600_00 });
  collectFee(admitStudent('Harsh Vardhan', 'S112', 8), { advancePaise: 200_00 });

  const charged = admitStudent('Farhan Qureshi', 'S113', 18);
  collectFee(charged, { depositPaise: 300_00, mode: 'upi' });
  const charge = { kind: 'other' as const, name: 'Lost access card', amountPaise: 100_00 };
  const changes = { amountPaise: charged.duePaise + charge.amountPaise, charges: [charge] };
  library.scheduleMutation(addDaysToDate(library.today, -3), {
    type: 'editInvoice',
    input: { invoiceId: charged.invoice.id, changes },
  });
}
