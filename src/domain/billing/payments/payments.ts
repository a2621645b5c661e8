import { createRecord, type MutationContext } from '../../mutations/definition';
import type { RecordChange } from '../../records';
import type { Payment, PaymentFields } from '../records';
import { pickLateArrival } from './paymentDates';

type NewPayment = Pick<Payment, keyof PaymentFields | 'id' | 'invoiceId' | 'studentId'> &
  Partial<Payment>;

/** Without a `groupId`, the payment is an act of paying by itself. */
export function createPayment(payment: NewPayment, mutationContext: MutationContext): RecordChange {
  return createRecord('payments', {
    kind: 'payment',
    groupId: payment.id,
    invoiceReductionPaise: 0,
    recordedBy: mutationContext.member.userId,
    recordedAtMs: mutationContext.createdAtMs,
    voidReason: null,
    ...pickLateArrival(mutationContext),
    ...payment,
  });
}

export function isVoided(payment: Payment): boolean {
  return payment.voidReason !== null;
}

/** In release 1.0, the parts of one act of paying shared only their collector and instant. */
export function getPaymentGroupId(payment: Payment): string {
  return payment.groupId ?? `${payment.kind}/${payment.recordedBy}/${payment.recordedAtMs}`;
}

/**
 * The parts of the act of paying that `payment` belongs to, itself included. Release 1.0 could
 * void one part alone, so only the parts that share the state of `payment` are listed.
 */
export function listPaymentGroup(studentPayments: readonly Payment[], payment: Payment): Payment[] {
  const groupId = getPaymentGroupId(payment);
  return studentPayments.filter(
    (other) => getPaymentGroupId(other) === groupId && isVoided(other) === isVoided(payment),
  );
}
