import { z } from 'zod';

import { getPaymentOrigin } from '../../closings/coverage';
import { idSchema } from '../../common/fieldSchemas';
import { sumAmounts } from '../../common/sums';
import { checkHeldBalances } from '../../heldMoney/heldBalances';
import { acceptChanges, defineMutation } from '../../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../../mutations/rejections';
import { collectionSchema, getCollectionAct } from '../collecting/collection';
import { changeInvoice, checkDue, checkNotCancelled } from '../invoices/invoiceChanges';
import { checkActAmounts, listActEntries, rejectAsEmptyAct } from '../payments/paymentAct';
import { checkPaymentDate } from '../payments/paymentDates';
import { listPaymentGroup } from '../payments/payments';
import { VOID_REASON_CODES } from './voidReasons';
import { listInvoiceChanges, voidGroup } from './voids';

/** Voids one act of paying and records it again, under the person who took the money. */
export const correctPayment = defineMutation({
  permission: 'fees',
  inputSchema: collectionSchema.extend({
    /** Any part of the wrong payment. */
    paymentId: idSchema,
    /** The sum of its parts, as the user saw it. */
    expectedAmountPaise: z.int().positive(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { paymentId, expectedAmountPaise, ...collection } = input;
    const { studentId, mode, paidOn, allocations } = collection;
    const act = getCollectionAct(collection);
    if (!act) return rejectAsEmptyAct();
    const amountRejection = checkActAmounts(act);
    if (amountRejection) return amountRejection;
    const studentPayments = await recordReader.listStudentRecords('payments', studentId);
    const original = studentPayments.find(({ id }) => id === paymentId);
    if (original?.kind !== 'payment') return rejectAsNotFound('payments');

    const entries = listPaymentGroup(studentPayments, original);
    const voidReason = VOID_REASON_CODES.corrected;
    const voided = await voidGroup(
      recordReader,
      studentPayments,
      { entries, voidReason },
      mutationContext,
    );
    if (!voided.isAccepted) return voided;
    if (sumAmounts(entries) !== expectedAmountPaise) return rejectWith({ code: 'alreadyVoided' });

    const amountPaise = act.amountPaise + (act.advanceUsedPaise ?? 0);
    // An imported payment is in nobody's drawer, so raising it would hide cash that was taken.
    const isRaised = amountPaise > expectedAmountPaise;
    if (original.isImported && isRaised && mutationContext.member.role !== 'owner') {
      return rejectWith({ code: 'permissionDenied', requirement: 'owner' });
    }
    // A manager can keep an old day, but cannot add money to it.
    const isDateChecked = paidOn !== original.paidOn || isRaised;
    const { invoices } = voided;
    for (const allocation of allocations) {
      const { invoiceId } = allocation;
      const invoice =
        invoices.get(invoiceId) ?? (await recordReader.getRecord('invoices', invoiceId));
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const cancellation = invoice.membershipId === null && checkNotCancelled(invoice);
      if (cancellation) return cancellation;
      const dateRejection =
        isDateChecked && checkPaymentDate(paidOn, mutationContext, invoice.issuedOn);
      if (dateRejection) return dateRejection;
      // A payment that overpays a lowered invoice can keep its amount.
      const previousPaise = sumAmounts(entries.filter((entry) => entry.invoiceId === invoiceId));
      const dueRejection =
        allocation.amountPaise > previousPaise && checkDue(invoice, allocation.amountPaise);
      if (dueRejection) return dueRejection;

      const paidPaise = invoice.paidPaise + allocation.amountPaise;
      invoices.set(invoiceId, changeInvoice(invoice, { paidPaise }, 'correction', mutationContext));
    }
    const dateRejection = isDateChecked && checkPaymentDate(paidOn, mutationContext);
    if (dateRejection) return dateRejection;

    const entryFields = {
      recordedBy: original.recordedBy,
      origin: getPaymentOrigin(original),
      correctedBy: mutationContext.member.userId,
      ...(original.isImported && { isImported: original.isImported }),
    };
    const duePaymentIds = allocations.map((allocation) => allocation.paymentId);
    const changes = [
      ...voided.paymentChanges,
      ...listActEntries(act, { studentId, duePaymentIds, entryFields }, mutationContext),
    ];
    const balanceRejection = checkHeldBalances(studentPayments, changes);
    if (balanceRejection) return balanceRejection;
    return acceptChanges([...changes, ...listInvoiceChanges(invoices)], {
      studentId,
      ...(original.invoiceId && { invoiceId: original.invoiceId }),
      previousAmountPaise: expectedAmountPaise,
      amountPaise,
      mode,
    });
  },
});
