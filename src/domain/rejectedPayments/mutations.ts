import { z } from 'zod';

import { collectionSchema } from '../billing/collecting/collection';
import { recordCollection } from '../billing/payments/paymentMutations';
import { getEarlierDate } from '../common/dates';
import { sumAmounts } from '../common/sums';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { addRecordedAmount, getNextTender } from './movedMoney';
import { recordRejectedExpense, recordRejectedRefund } from './payoutMutations';
import { REJECTED_PAYMENT_OUTCOMES } from './records';
import { isUnchanged, rejectAsChanged, targetSchema } from './target';

/** Records rejected money as a payment or as held money, with its collector, modes and date. */
const recordRejectedPayment = defineMutation({
  permission: 'owner',
  inputSchema: targetSchema.extend(
    collectionSchema.pick({
      studentId: true,
      allocations: true,
      heldPaymentId: true,
      depositPaise: true,
      advancePaise: true,
    }).shape,
  ),
  async applyMutation(recordReader, input, mutationContext) {
    const { rejectedPaymentId, unrecordedPaise, ...collection } = input;
    const { allocations, depositPaise = 0, advancePaise = 0 } = collection;
    const rejectedPayment = await recordReader.getRecord('rejectedPayments', rejectedPaymentId);
    if (rejectedPayment?.kind !== 'payment') return rejectAsNotFound('rejectedPayments');
    const paidPaise = sumAmounts(allocations) + depositPaise + advancePaise;
    if (!isUnchanged(rejectedPayment, unrecordedPaise) || paidPaise > unrecordedPaise) {
      return rejectAsChanged(rejectedPayment);
    }
    // Only a phone whose clock was ahead has a date after today.
    const paidOn = getEarlierDate(rejectedPayment.paidOn, mutationContext.today);
    const outcome = await recordCollection(
      recordReader,
      { ...collection, ...getNextTender(rejectedPayment, paidPaise), paidOn, note: '' },
      mutationContext,
      {
        recordedBy: rejectedPayment.recordedBy,
        origin: { groupId: rejectedPaymentId, recordedAtMs: rejectedPayment.recordedAtMs },
      },
    );
    if (!outcome.isAccepted) return outcome;
    const recordedFields = addRecordedAmount(rejectedPayment, paidPaise, mutationContext);
    const changes = [
      ...outcome.changes,
      updateRecord('rejectedPayments', rejectedPayment, recordedFields),
    ];
    return acceptChanges(changes, { ...outcome.details, rejectedPaymentId });
  },
});

/** States why rejected money is not recorded. Only the owner writes it off or answers for others. */
const resolveRejectedPayment = defineMutation({
  permission: 'member',
  inputSchema: targetSchema.extend({ outcome: z.enum(REJECTED_PAYMENT_OUTCOMES) }),
  async applyMutation(recordReader, input, { member, today }) {
    const { rejectedPaymentId, unrecordedPaise, outcome } = input;
    const rejectedPayment = await recordReader.getRecord('rejectedPayments', rejectedPaymentId);
    const isOwnMoney = !rejectedPayment || rejectedPayment.recordedBy === member.userId;
    if (member.role !== 'owner' && (outcome === 'writtenOff' || !isOwnMoney)) {
      return rejectWith({ code: 'permissionDenied', requirement: 'owner' });
    }
    const details = { rejectedPaymentId, amountPaise: unrecordedPaise, outcome };
    // The record may not have reached this phone yet, and release 1.0 wrote none.
    if (!rejectedPayment) return acceptChanges([], details);
    if (rejectedPayment.resolution?.outcome === outcome) return acceptChanges([], details);
    if (!isUnchanged(rejectedPayment, unrecordedPaise)) return rejectAsChanged(rejectedPayment);
    const resolution = { outcome, resolvedBy: member.userId, resolvedOn: today };
    return acceptChanges(
      [updateRecord('rejectedPayments', rejectedPayment, { resolution, payer: null })],
      details,
    );
  },
});

/** Undoes a wrong resolution. A recorded payment is voided instead. */
const reopenRejectedPayment = defineMutation({
  permission: 'owner',
  inputSchema: targetSchema.extend({ outcome: z.enum(REJECTED_PAYMENT_OUTCOMES) }),
  async applyMutation(recordReader, { rejectedPaymentId, unrecordedPaise, outcome }) {
    const rejectedPayment = await recordReader.getRecord('rejectedPayments', rejectedPaymentId);
    if (!rejectedPayment) return rejectAsNotFound('rejectedPayments');
    if (rejectedPayment.resolution?.outcome !== outcome) return rejectAsChanged(rejectedPayment);
    return acceptChanges(
      [updateRecord('rejectedPayments', rejectedPayment, { resolution: null })],
      { rejectedPaymentId, amountPaise: unrecordedPaise },
    );
  },
});

export const REJECTED_PAYMENT_MUTATIONS = {
  recordRejectedPayment,
  recordRejectedRefund,
  recordRejectedExpense,
  resolveRejectedPayment,
  reopenRejectedPayment,
};
