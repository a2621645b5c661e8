import { z } from 'zod';

import { waiveInvoiceDue } from '../billing/invoiceChanges';
import { sumAmounts } from '../billing/payments';
import { expectedInvoiceSchema } from '../billing/records';
import { idSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { hasAccess } from '../library/library';
import { applyCancellation, cancellationSchema } from '../memberships/cancellation';
import {
  changeMembership,
  checkExpectedMemberships,
  expectedMembershipsSchema,
} from '../memberships/membershipChanges';
import { isUnreleased } from '../memberships/memberships';
import { readStudentRecords } from '../memberships/studentRecords';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { changeStudent, rejectStudentChange } from './studentChanges';

const waiverSchema = z.strictObject({
  invoiceId: idSchema,
  amountPaise: positiveAmountPaiseSchema,
  expectedInvoice: expectedInvoiceSchema.optional(),
});

export const markStudentLeft = defineMutation({
  permission: 'students',
  inputSchema: z.strictObject({
    studentId: idSchema,
    /** The unreleased memberships that the user saw. */
    expectedMemberships: expectedMembershipsSchema.optional(),
    /** The renewals that have not started, and that the user chose to cancel. */
    cancellations: z.array(cancellationSchema).max(LIMITS.invoicesPerMutation).optional(),
    /** The dues that the user agreed to waive. Each becomes a discount. */
    waivers: z.array(waiverSchema).max(LIMITS.invoicesPerMutation),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { studentId, expectedMemberships, cancellations = [], waivers } = input;
    const { member, today } = mutationContext;
    if (waivers.length > 0 && !hasAccess(member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt !== null) return rejectStudentChange('studentLeft', student);
    const records = await readStudentRecords(recordReader, studentId);
    const unreleased = records.memberships.filter(isUnreleased);
    const conflict = checkExpectedMemberships(unreleased, expectedMemberships, records.memberships);
    if (conflict) return conflict;

    const leftStudent = changeStudent(student, { leftAt: today }, 'departure', mutationContext);
    const changes: RecordChange[] = [updateRecord('students', leftStudent)];
    for (const membership of unreleased) {
      if (cancellations.some(({ membershipId }) => membershipId === membership.id)) continue;
      const released = changeMembership(
        membership,
        { releasedOn: today },
        'release',
        mutationContext,
      );
      changes.push(updateRecord('memberships', released));
    }
    let returnedPaise = 0;
    for (const cancellation of cancellations) {
      const cancelled = applyCancellation(records, cancellation, mutationContext);
      if (!cancelled.isAccepted) return cancelled;
      changes.push(...cancelled.changes);
      returnedPaise += cancelled.details.paidPaise ?? 0;
    }
    for (const waiver of waivers) {
      const invoice = records.invoices.find(({ id }) => id === waiver.invoiceId);
      if (!invoice) return rejectAsNotFound('invoices');
      const waived = waiveInvoiceDue(invoice, waiver, mutationContext);
      if (!waived.isAccepted) return waived;
      changes.push(updateRecord('invoices', waived.invoice));
    }
    return acceptChanges(changes, {
      studentId,
      discountPaise: sumAmounts(waivers),
      ...(cancellations.length > 0 && {
        recordCount: cancellations.length,
        paidPaise: returnedPaise,
      }),
    });
  },
});
