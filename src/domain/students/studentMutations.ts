import { z } from 'zod';

import { calculateInvoiceDue, sumInvoiceDues } from '../billing/invoices';
import { createChangesSchema, idSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { hasAccess } from '../library/library';
import { checkMobile } from '../memberships/membershipChecks';
import { isUnreleased } from '../memberships/memberships';
import { acceptChanges, defineMutation, deleteRecord, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { ERASED_STUDENT_FIELDS, ERASED_VOID_REASON } from './erasure';
import { studentFieldsSchema } from './records';

const studentReferenceSchema = z.strictObject({ studentId: idSchema });

export const editStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema.extend({ changes: createChangesSchema(studentFieldsSchema) }),
  async applyMutation(recordReader, { studentId, changes }) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.isErased) return rejectWith({ code: 'studentErased' });
    if (changes.mobile !== undefined && student.leftAt === null) {
      const mobileRejection = await checkMobile(recordReader, studentId, changes.mobile);
      if (mobileRejection) return mobileRejection;
    }
    return acceptChanges([updateRecord('students', student, changes)], { studentId });
  },
});

export const markStudentLeft = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema.extend({
    /** The dues that the user agreed to waive. Each becomes a discount. */
    waivers: z
      .array(z.strictObject({ invoiceId: idSchema, amountPaise: positiveAmountPaiseSchema }))
      .max(LIMITS.invoicesPerMutation),
  }),
  async applyMutation(recordReader, { studentId, waivers }, { member, today }) {
    if (waivers.length > 0 && !hasAccess(member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt !== null) return rejectWith({ code: 'studentLeft' });

    const memberships = await recordReader.listStudentRecords('memberships', studentId);
    const changes: RecordChange[] = [
      updateRecord('students', student, { leftAt: today }),
      ...memberships
        .filter(isUnreleased)
        .map((membership) => updateRecord('memberships', membership, { releasedOn: today })),
    ];
    let waivedPaise = 0;
    for (const waiver of waivers) {
      const invoice = await recordReader.getRecord('invoices', waiver.invoiceId);
      if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
      const duePaise = calculateInvoiceDue(invoice);
      if (waiver.amountPaise > duePaise) return rejectWith({ code: 'dueChanged', duePaise });
      changes.push(
        updateRecord('invoices', invoice, {
          discountPaise: invoice.discountPaise + waiver.amountPaise,
        }),
      );
      waivedPaise += waiver.amountPaise;
    }
    return acceptChanges(changes, { studentId, discountPaise: waivedPaise });
  },
});

export const deleteStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema,
  async applyMutation(recordReader, { studentId }, { member }) {
    if (!hasAccess(member, 'fees'))
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    const [student, memberships, invoices, payments] = await Promise.all([
      recordReader.getRecord('students', studentId),
      recordReader.listStudentRecords('memberships', studentId),
      recordReader.listStudentRecords('invoices', studentId),
      recordReader.listStudentRecords('payments', studentId),
    ]);
    if (!student) return rejectAsNotFound('students');
    if (payments.length > 0) return rejectWith({ code: 'studentHasPayments' });
    const changes = [
      deleteRecord('students', studentId),
      ...memberships.map(({ id }) => deleteRecord('memberships', id)),
      ...invoices.map(({ id }) => deleteRecord('invoices', id)),
    ];
    return acceptChanges(changes, { studentId, amountPaise: sumInvoiceDues(invoices) });
  },
});

/** Removes a left student's personal details and keeps the money records. */
export const eraseStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema,
  async applyMutation(recordReader, { studentId }) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt === null) return rejectWith({ code: 'studentNotLeft' });
    const payments = await recordReader.listStudentRecords('payments', studentId);
    const changes = [
      updateRecord('students', student, {
        ...ERASED_STUDENT_FIELDS,
        lastReminder: null,
        isErased: true,
      }),
      ...payments
        .filter((payment) => payment.note || payment.voidReason)
        .map((payment) =>
          updateRecord('payments', payment, {
            note: '',
            voidReason: payment.voidReason === null ? null : ERASED_VOID_REASON,
          }),
        ),
    ];
    return acceptChanges(changes, { studentId });
  },
});
