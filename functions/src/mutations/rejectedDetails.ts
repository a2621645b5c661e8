import {
  getReceivedPayment,
  isMutationType,
  MUTATIONS,
  type ActivityDetails,
  type Mutation,
  type MutationEnvelope,
} from '../../../src/domain';

function parseMutation({ type, input }: MutationEnvelope): Mutation | null {
  if (!isMutationType(type)) return null;
  try {
    return { type, input: MUTATIONS[type].inputSchema.parse(input) } as Mutation;
  } catch {
    // The input is invalid, or the schema itself throws. The rejection already says which.
    return null;
  }
}

function findStudentId({ input }: Mutation): string | undefined {
  if ('student' in input) return input.student.id;
  return 'studentId' in input ? input.studentId : undefined;
}

/** The ids and amounts of a rejected mutation, so that the owner sees money that was not saved. */
export function getRejectedDetails(envelope: MutationEnvelope | undefined): ActivityDetails {
  const mutation = envelope && parseMutation(envelope);
  if (!mutation) return {};
  if (mutation.type === 'refundPayment') {
    const { invoiceId, amountPaise, mode } = mutation.input;
    return { invoiceId, amountPaise, mode };
  }
  if (mutation.type === 'addExpense') {
    const { amountPaise, category, mode } = mutation.input;
    return { amountPaise, category, mode };
  }
  const studentId = findStudentId(mutation);
  const payment = getReceivedPayment(mutation);
  return {
    ...(studentId && { studentId }),
    ...(payment && { paidPaise: payment.amountPaise, mode: payment.mode }),
  };
}
