import { z } from 'zod';

import {
  buildInvoiceCancellation,
  cancelInvoice,
  invoiceCancellationSchema,
  type SettlementChoice,
} from '../billing/invoices/invoiceCancellation';
import { calculateInvoiceTotal } from '../billing/invoices/invoices';
import type { LocalDate } from '../common/dates';
import { idSchema } from '../common/fieldSchemas';
import { hasAccess, type Member } from '../library/library';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { RecordChange } from '../records';
import {
  changeMembership,
  checkExpectedMembership,
  getMembershipFields,
  rejectMembershipChange,
} from './membershipChanges';
import { findMembershipInvoice, findSuccessor, listInvoiceMemberships } from './memberships';
import { membershipFieldsSchema, type Membership } from './records';
import { readStudentRecords, type StudentRecords } from './studentRecords';

export const cancellationSchema = invoiceCancellationSchema.extend({
  membershipId: idSchema,
  expectedMembership: membershipFieldsSchema,
});

export type Cancellation = z.infer<typeof cancellationSchema>;

/** The input that cancels `membership` as the user sees it. `choice` matters only if it was paid. */
export function buildCancellation(
  records: StudentRecords,
  membership: Membership,
  choice: SettlementChoice,
): Cancellation {
  const invoice = findMembershipInvoice(records, membership);
  return {
    membershipId: membership.id,
    expectedMembership: getMembershipFields(membership),
    ...(invoice
      ? buildInvoiceCancellation(invoice, records.payments, choice)
      : { settlement: null }),
  };
}

/** Cancelling used days would give them away, which needs `fees`. */
function hasCancellationAccess(member: Member, parts: readonly Membership[], today: LocalDate) {
  return hasAccess(member, 'fees') || parts.every(({ startDate }) => startDate >= today);
}

/** Days that were resumed, or changed to another plan, are cancelled through their later part. */
export function canCancelMembership(
  member: Member,
  studentMemberships: readonly Membership[],
  membership: Membership,
  today: LocalDate,
): boolean {
  if (membership.cancelledOn || findSuccessor(studentMemberships, membership)) return false;
  return hasCancellationAccess(
    member,
    listInvoiceMemberships(studentMemberships, membership),
    today,
  );
}

/** Cancels a membership, its invoice, and every other membership that the invoice bills. */
export function applyCancellation(
  records: StudentRecords,
  cancellation: Cancellation,
  mutationContext: MutationContext,
): MutationOutcome {
  const { member, today } = mutationContext;
  const membership = records.memberships.find(({ id }) => id === cancellation.membershipId);
  if (!membership) return rejectAsNotFound('memberships');
  if (membership.cancelledOn) return rejectMembershipChange('membershipChanged', membership);
  const successor = findSuccessor(records.memberships, membership);
  if (successor) return rejectMembershipChange('membershipChanged', successor);
  const conflict = checkExpectedMembership(membership, cancellation.expectedMembership);
  if (conflict) return conflict;
  const parts = listInvoiceMemberships(records.memberships, membership);
  if (!hasCancellationAccess(member, parts, today)) {
    return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
  }

  const changes: RecordChange[] = parts.map((part) => {
    const dates = { cancelledOn: today, releasedOn: part.releasedOn ?? today };
    return updateRecord(
      'memberships',
      changeMembership(part, dates, 'cancellation', mutationContext),
    );
  });
  const { studentId } = membership;
  const invoice = findMembershipInvoice(records, membership);
  if (!invoice) {
    return cancellation.settlement
      ? rejectAsNotFound('invoices')
      : acceptChanges(changes, { studentId });
  }
  const cancelled = cancelInvoice(invoice, records.payments, cancellation, mutationContext);
  if (!cancelled.isAccepted) return cancelled;
  const { settlement } = cancellation;
  return acceptChanges([...changes, ...cancelled.changes], {
    studentId,
    invoiceId: invoice.id,
    amountPaise: calculateInvoiceTotal(invoice),
    paidPaise: invoice.paidPaise,
    ...(settlement?.kind === 'refund' && { mode: settlement.mode }),
  });
}

export const cancelMembership = defineMutation({
  permission: 'students',
  inputSchema: cancellationSchema.extend({ studentId: idSchema }),
  async applyMutation(recordReader, { studentId, ...cancellation }, mutationContext) {
    const records = await readStudentRecords(recordReader, studentId);
    return applyCancellation(records, cancellation, mutationContext);
  },
});
