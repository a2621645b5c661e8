import { randomUUID } from 'node:crypto';

import { addDaysToDate, type Mutation } from '../../../src/domain';
import { buildExpense, buildPayment, buildRefund } from '../mutationBuilders';
import type { SeededLibrary } from '../seedLibrary';

/**
 * Each mutation type that acts on a rejected payment, after an admission on S1 and the payment of
 * ₹900 on its ₹800 that a new default library rejects. It also rejects a refund and an expense that
 * are dated tomorrow.
 */
export function listRejectedPaymentMutations(library: SeededLibrary): Mutation[] {
  const admission = library.buildAdmission();
  const studentId = admission.input.student.id;
  const invoiceId = admission.input.invoice.id;
  const paymentId = randomUUID();
  const target = { rejectedPaymentId: paymentId, unrecordedPaise: 900_00 };
  const allocations = [{ paymentId, invoiceId, amountPaise: 800_00 }];
  const tomorrow = addDaysToDate(library.today, 1);
  const refund = buildRefund({ invoiceId, amountPaise: 100_00, paidOn: tomorrow });
  const expense = buildExpense({ amountPaise: 500_00, date: tomorrow });
  const expectedInvoice = { amountPaise: 800_00, discountPaise: 0, paidPaise: 800_00 };
  return [
    admission,
    buildPayment({
      id: paymentId,
      studentId,
      invoiceId,
      amountPaise: 900_00,
      paidOn: library.today,
    }),
    { type: 'resolveRejectedPayment', input: { ...target, outcome: 'writtenOff' } },
    { type: 'reopenRejectedPayment', input: { ...target, outcome: 'writtenOff' } },
    { type: 'recordRejectedPayment', input: { ...target, studentId, allocations } },
    refund,
    {
      type: 'recordRejectedRefund',
      input: {
        rejectedPaymentId: refund.input.id,
        unrecordedPaise: 100_00,
        studentId,
        refunds: [{ ...refund.input, paidOn: library.today, expectedInvoice }],
      },
    },
    expense,
    {
      type: 'recordRejectedExpense',
      input: { rejectedPaymentId: expense.input.id, unrecordedPaise: 500_00 },
    },
  ];
}
