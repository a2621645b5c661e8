import {
  getReceivedPayment,
  isMutationType,
  MUTATIONS,
  type ActivityDetails,
  type Mutation,
  type MutationEnvelope,
  type Rejection,
} from '../../../src/domain';
import { findMutationStudentId, getMovedMoney } from '../../../src/domain/rejectedPayments';

export function parseMutation({ type, input }: MutationEnvelope): Mutation | null {
  if (!isMutationType(type)) return null;
  try {
    return { type, input: MUTATIONS[type].inputSchema.parse(input) } as Mutation;
  } catch {
    // The input is invalid, or the schema itself throws. The rejection already says which.
    return null;
  }
}

/** The ids and amounts of a rejected mutation. */
function getRejectedDetails(mutation: Mutation): ActivityDetails {
  const rejectedPaymentId = getMovedMoney(mutation)?.id;
  if (mutation.type === 'refundPayment') {
    const { invoiceId, amountPaise, mode } = mutation.input;
    return { invoiceId, amountPaise, mode, rejectedPaymentId };
  }
  if (mutation.type === 'addExpense' || mutation.type === 'recordMonthlyBill') {
    const { amountPaise, category, mode } = mutation.input;
    return { amountPaise, category, mode, rejectedPaymentId };
  }
  const studentId = findMutationStudentId(mutation);
  const payment = getReceivedPayment(mutation);
  return {
    ...(studentId && { studentId }),
    ...(rejectedPaymentId && { rejectedPaymentId }),
    ...(payment && { paidPaise: payment.amountPaise, mode: payment.mode }),
  };
}

/** The fields of a rejected mutation's `ActivityEntry`. `mutation` is `null` for an invalid input. */
export function getRejectedFields(rejection: Rejection, mutation: Mutation | null) {
  const details = mutation ? getRejectedDetails(mutation) : {};
  return { isAccepted: false, sequenceNumber: null, rejection, details };
}
