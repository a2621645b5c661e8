import { z } from 'zod';

import { idSchema } from '../../common/fieldSchemas';
import { sumAmounts, sumBy } from '../../common/sums';
import { checkHeldBalances, rejectAsHeldMoneyChanged } from '../../heldMoney/heldBalances';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../../mutations/definition';
import type { RecordReader } from '../../mutations/recordReader';
import { rejectAsNotFound } from '../../mutations/rejections';
import { collectionSchema, getCollectionAct, type Collection } from '../collecting/collection';
import { checkRefundedPayments, refundInvoice, refundSchema } from '../corrections/refunds';
import { listInvoiceChanges, voidGroup } from '../corrections/voids';
import { checkExpectedInvoice, rejectAsInvoiceChanged } from '../invoices/invoiceChanges';
import { getSignedPaise } from '../invoices/invoices';
import { expectedInvoiceSchema, voidReasonSchema } from '../records';
import {
  getActDetails,
  recordPaymentAct,
  rejectAsEmptyAct,
  type PaymentActOptions,
} from './paymentAct';
import { listPaymentGroup } from './payments';

export async function recordCollection(
  recordReader: RecordReader,
  collection: Collection,
  mutationContext: MutationContext,
  entryFields?: PaymentActOptions['entryFields'],
): Promise<MutationOutcome> {
  const { studentId, allocations } = collection;
  const act = getCollectionAct(collection);
  if (!act) return rejectAsEmptyAct();
  // An invoice shows that its student exists.
  if (allocations.length === 0 && !(await recordReader.getRecord('students', studentId))) {
    return rejectAsNotFound('students');
  }
  const duePaymentIds = allocations.map(({ paymentId }) => paymentId);
  const options = { studentId, duePaymentIds, entryFields };
  const recorded = await recordPaymentAct(recordReader, act, options, mutationContext);
  if (!recorded.isAccepted) return recorded;
  return acceptChanges(recorded.changes, { studentId, ...getActDetails(act) });
}

export const collectPayment = defineMutation({
  permission: 'fees',
  inputSchema: collectionSchema,
  applyMutation: (recordReader, collection, mutationContext) =>
    recordCollection(recordReader, collection, mutationContext),
});

export const voidPayment = defineMutation({
  permission: 'fees',
  inputSchema: z.strictObject({
    paymentId: idSchema,
    reason: voidReasonSchema,
    /** The whole act of paying, as the user saw it. An entry of release 1.0 voids one part. */
    expectedAmountPaise: z.int().positive().optional(),
    /** For a refund, whose void can raise the invoice's amount. */
    expectedInvoice: expectedInvoiceSchema.optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const payment = await recordReader.getRecord('payments', input.paymentId);
    if (!payment) return rejectAsNotFound('payments');
    const { studentId, invoiceId, mode } = payment;
    const [invoice, studentPayments] = await Promise.all([
      invoiceId === null ? null : recordReader.getRecord('invoices', invoiceId),
      recordReader.listStudentRecords('payments', studentId),
    ]);

    const { expectedAmountPaise, reason: voidReason } = input;
    const entries = expectedAmountPaise ? listPaymentGroup(studentPayments, payment) : [payment];
    const voided = await voidGroup(
      recordReader,
      studentPayments,
      { entries, voidReason },
      mutationContext,
    );
    if (!voided.isAccepted) return voided;
    if (expectedAmountPaise && sumAmounts(entries) !== expectedAmountPaise) {
      return invoice ? rejectAsInvoiceChanged(invoice) : rejectAsHeldMoneyChanged(studentPayments);
    }
    const conflict =
      (invoice && checkExpectedInvoice(invoice, input.expectedInvoice)) ??
      checkHeldBalances(studentPayments, voided.paymentChanges);
    if (conflict) return conflict;

    const paidPaise = sumBy(entries, getSignedPaise);
    const changes = [...voided.paymentChanges, ...listInvoiceChanges(voided.invoices)];
    return acceptChanges(changes, { studentId, ...(invoiceId && { invoiceId }), mode, paidPaise });
  },
});

export const refundPayment = defineMutation({
  permission: 'fees',
  inputSchema: refundSchema.extend({
    invoiceId: idSchema,
    expectedInvoice: expectedInvoiceSchema.optional(),
  }),
  async applyMutation(recordReader, { invoiceId, expectedInvoice, ...refund }, mutationContext) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const { studentId } = invoice;
    const studentPayments = await recordReader.listStudentRecords('payments', studentId);
    const refunded =
      checkRefundedPayments(studentPayments, refund) ??
      checkExpectedInvoice(invoice, expectedInvoice) ??
      refundInvoice(invoice, studentPayments, refund, mutationContext);
    if (!refunded.isAccepted) return refunded;
    const changes = [refunded.refundChange, updateRecord('invoices', refunded.invoice)];
    const { amountPaise, mode } = refund;
    return acceptChanges(changes, { studentId, invoiceId, amountPaise, mode });
  },
});
