import { z } from 'zod';

import { sumInvoiceDues } from '../billing/invoices/invoices';
import type { Invoice, InvoiceChange } from '../billing/records';
import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { compareText } from '../common/text';
import { listEnquiryDeletions } from '../enquiries/admission';
import { hasAccess } from '../library/library';
import {
  checkExpectedMemberships,
  expectedMembershipsSchema,
} from '../memberships/membershipChanges';
import { checkMobile } from '../memberships/membershipChecks';
import { readStudentRecords } from '../memberships/studentRecords';
import { acceptChanges, defineMutation, deleteRecord, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { listErasureChanges } from './privacy/erasure';
import { studentFieldsSchema } from './records';
import {
  changeStudent,
  checkExpectedStudent,
  expectedStudentSchema,
  rejectStudentChange,
} from './studentChanges';

const studentReferenceSchema = z.strictObject({ studentId: idSchema });

export const editStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema.extend({
    changes: createChangesSchema(studentFieldsSchema),
    expectedStudent: expectedStudentSchema.optional(),
  }),
  async applyMutation(recordReader, { studentId, changes, expectedStudent }, mutationContext) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.isErased) return rejectWith({ code: 'studentErased' });
    const conflict = checkExpectedStudent(student, expectedStudent, changes);
    if (conflict) return conflict;
    if (changes.mobile !== undefined && student.leftAt === null) {
      const mobileRejection = await checkMobile(recordReader, studentId, changes.mobile);
      if (mobileRejection) return mobileRejection;
    }
    const edited = changeStudent(student, changes, 'edit', mutationContext);
    return acceptChanges([updateRecord('students', edited)], { studentId });
  },
});

function findLatestInvoiceChange(invoices: readonly Invoice[]): InvoiceChange | undefined {
  const changes = invoices.flatMap(({ lastChange }) => lastChange ?? []);
  return changes.sort((first, second) => compareText(second.date, first.date))[0];
}

export const deleteStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema.extend({
    expectedMemberships: expectedMembershipsSchema.optional(),
    expectedDuePaise: z.int().min(0).optional(),
  }),
  async applyMutation(recordReader, input, { member }) {
    const { studentId, expectedMemberships, expectedDuePaise } = input;
    if (!hasAccess(member, 'fees'))
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    const [student, { memberships, invoices, payments }, [locker]] = await Promise.all([
      recordReader.getRecord('students', studentId),
      readStudentRecords(recordReader, studentId),
      recordReader.listStudentRecords('lockers', studentId),
    ]);
    if (!student) return rejectAsNotFound('students');
    if (payments.length > 0) return rejectWith({ code: 'studentHasPayments' });
    if (locker) return rejectWith({ code: 'studentHasLocker', label: locker.label });
    const conflict = checkExpectedMemberships(memberships, expectedMemberships);
    if (conflict) return conflict;
    const duePaise = sumInvoiceDues(invoices);
    if (expectedDuePaise !== undefined && expectedDuePaise !== duePaise) {
      const change = findLatestInvoiceChange(invoices);
      return rejectWith({ code: 'dueChanged', duePaise, ...(change && { change }) });
    }
    const changes = [
      deleteRecord('students', studentId),
      ...memberships.map(({ id }) => deleteRecord('memberships', id)),
      ...invoices.map(({ id }) => deleteRecord('invoices', id)),
      ...(await listEnquiryDeletions(recordReader, studentId)),
    ];
    return acceptChanges(changes, { studentId, amountPaise: duePaise });
  },
});

/** Removes a left student's personal details and keeps the money records. */
export const eraseStudent = defineMutation({
  permission: 'students',
  inputSchema: studentReferenceSchema.extend({ expectedStudent: expectedStudentSchema.optional() }),
  async applyMutation(recordReader, { studentId, expectedStudent }) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt === null) return rejectStudentChange('studentNotLeft', student);
    const conflict = checkExpectedStudent(student, expectedStudent);
    if (conflict) return conflict;
    const changes = await listErasureChanges(recordReader, student);
    return acceptChanges(changes, { studentId });
  },
});
