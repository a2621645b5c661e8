import {
  createRecord,
  createRecordReader,
  rejectWith,
  updateRecord,
  type Mutation,
  type MutationContext,
  type MutationOutcome,
  type RecordChange,
  type RecordReader,
  type RecordSource,
  type Rejected,
  type Rejection,
} from '../../../src/domain';
import {
  addRecordedAmount,
  findMutationStudentId,
  getMoneyCollectionName,
  getMovedMoney,
  type MovedMoney,
} from '../../../src/domain/rejectedPayments';

async function findPayerId(recordReader: RecordReader, mutation: Mutation, rejection: Rejection) {
  if (rejection.code === 'duplicateMobile') return rejection.studentId;
  if (mutation.type !== 'refundPayment') return findMutationStudentId(mutation) ?? null;
  const invoice = await recordReader.getRecord('invoices', mutation.input.invoiceId);
  return invoice?.studentId ?? null;
}

/** The record that shows the owner a rejected mutation's money. A resend adds no second one. */
async function trackRejectedMoney(
  source: RecordSource,
  mutation: Mutation,
  rejection: Rejection,
  { member, createdAtMs }: MutationContext,
): Promise<RecordChange[]> {
  const money = getMovedMoney(mutation);
  if (!money) return [];
  const recordReader = createRecordReader(source);
  const [isRecorded, storedRecord] = await Promise.all([
    source.hasRecordId(getMoneyCollectionName(money), money.id),
    recordReader.getRecord('rejectedPayments', money.id),
  ]);
  if (isRecorded) return [];
  if (storedRecord) {
    // A correction can raise the amount. A lower one must not hide the difference.
    const isRaised =
      storedRecord.recordedBy === member.userId && money.amountPaise > storedRecord.amountPaise;
    const { amountPaise, refunds } = money;
    const changes = { amountPaise, ...(refunds && { refunds }), rejection, resolution: null };
    return isRaised ? [updateRecord('rejectedPayments', storedRecord, changes)] : [];
  }
  const student =
    rejection.code === 'notMember' && 'student' in mutation.input && mutation.input.student;
  return [
    createRecord('rejectedPayments', {
      ...money,
      studentId: await findPayerId(recordReader, mutation, rejection),
      payer: student ? { name: student.name, mobile: student.mobile } : null,
      recordedBy: member.userId,
      recordedAtMs: createdAtMs,
      rejection,
      recordedPaise: 0,
      resolution: null,
    }),
  ];
}

/** The record of an earlier rejection of `money`. */
async function findRejectedPayment(source: RecordSource, money: MovedMoney | null) {
  if (!money || !source.library.collectionSequenceNumbers.rejectedPayments) return null;
  const rejectedPayment = await createRecordReader(source).getRecord('rejectedPayments', money.id);
  return rejectedPayment?.kind === money.kind ? rejectedPayment : null;
}

/** Money that was returned, or that is a copy, cannot be saved from the phone that still lists it. */
export async function checkResolvedMoney(
  source: RecordSource,
  mutation: Mutation,
): Promise<Rejected | null> {
  const resolution = (await findRejectedPayment(source, getMovedMoney(mutation)))?.resolution;
  if (resolution?.outcome !== 'returned' && resolution?.outcome !== 'duplicate') return null;
  return rejectWith({ code: 'rejectedPaymentChanged', resolvedBy: resolution.resolvedBy });
}

/** Marks rejected money as recorded when its resend or correction is accepted. */
async function trackAcceptedMoney(
  source: RecordSource,
  mutation: Mutation,
  mutationContext: MutationContext,
): Promise<RecordChange[]> {
  const money = getMovedMoney(mutation);
  const rejectedPayment = await findRejectedPayment(source, money);
  if (!money || !rejectedPayment) return [];
  const changes = addRecordedAmount(rejectedPayment, money.amountPaise, mutationContext);
  return [updateRecord('rejectedPayments', rejectedPayment, changes)];
}

/** The changes of `rejectedPayments` that `outcome` causes. It must not be applied to `source` yet. */
export function trackMoney(
  source: RecordSource,
  mutation: Mutation,
  outcome: MutationOutcome,
  mutationContext: MutationContext,
): Promise<RecordChange[]> {
  return outcome.isAccepted
    ? trackAcceptedMoney(source, mutation, mutationContext)
    : trackRejectedMoney(source, mutation, outcome.rejection, mutationContext);
}
