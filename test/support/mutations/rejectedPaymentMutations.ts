import { randomUUID } from 'node:crypto';

import type { Mutation } from '../../../src/domain';
import { buildPayment } from '../mutationBuilders';
import type { SeededLibrary } from '../seedLibrary';

/**
 * Each mutation type that acts on a rejected payment, after an admission on S1 and the payment of
 * ₹900 on its ₹800 that a new default library rejects.
 */
export function listRejectedPaymentMutations(library: SeededLibrary): Mutation[] {
  const admission = library.buildAdmission();
  const studentId = admission.input.student.id;
  const invoiceId = admission.input.invoice.id;
  const paymentId = randomUUID();
  const target = { rejectedPaymentId: paymentId, unrecordedPaise: 900_00 };
  const allocations = [{ paymentId, invoiceId, amountPaise: 800_00 }];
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
  ];
}
