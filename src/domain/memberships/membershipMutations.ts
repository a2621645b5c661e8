import { z } from 'zod';

import { calculateInvoiceTotal } from '../billing/invoices';
import type { Invoice } from '../billing/records';
import {
  amountPaiseSchema,
  createChangesSchema,
  idSchema,
  mobileSchema,
} from '../common/fieldSchemas';
import { hasAccess } from '../library/library';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type ActivityDetails,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { studentFieldsSchema, type Student } from '../students/records';
import { buildMembership, enrolmentSchema, enrolStudent, newMembershipSchema } from './enrolment';
import { checkMembership, checkMobile } from './membershipChecks';
import { applyMembershipEdit, findResumablePeriod, isUnreleased } from './memberships';
import { membershipFieldsSchema } from './records';

export const newStudentSchema = studentFieldsSchema.extend({ id: idSchema });

export function createStudent(
  fields: z.infer<typeof newStudentSchema>,
  dates: Pick<Student, 'joinedOn' | 'leftAt'>,
  isErased = false,
): RecordChange {
  return createRecord('students', { ...fields, ...dates, isErased, lastReminder: null });
}

export const admitStudent = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend({ student: newStudentSchema }),
  async applyMutation(recordReader, input, mutationContext) {
    const { student, membership } = input;
    const [mobileRejection, enrolled] = await Promise.all([
      checkMobile(recordReader, student.id, student.mobile),
      enrolStudent(recordReader, input, mutationContext, {
        studentId: student.id,
        isFirstAdmission: true,
      }),
    ]);
    if (mobileRejection) return mobileRejection;
    if (!enrolled.isAccepted) return enrolled;
    const studentChange = createStudent(student, { joinedOn: membership.startDate, leftAt: null });
    return acceptChanges([studentChange, ...enrolled.changes], enrolled.details);
  },
});

export const renewMembership = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend({ studentId: idSchema }),
  async applyMutation(recordReader, input, mutationContext) {
    const student = await recordReader.getRecord('students', input.studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt !== null) return rejectWith({ code: 'studentLeft' });
    return enrolStudent(recordReader, input, mutationContext, {
      studentId: student.id,
      isFirstAdmission: false,
    });
  },
});

/** `mobile` can differ from the stored number, which another student may have taken since. */
const returningStudentShape = { studentId: idSchema, mobile: mobileSchema };

async function reinstateStudent(
  recordReader: RecordReader,
  { studentId, mobile }: { studentId: string; mobile: string },
): Promise<{ isAccepted: true; change: RecordChange } | Rejected> {
  const student = await recordReader.getRecord('students', studentId);
  if (!student) return rejectAsNotFound('students');
  if (student.isErased) return rejectWith({ code: 'studentErased' });
  if (student.leftAt === null) return rejectWith({ code: 'studentNotLeft' });
  const mobileRejection = await checkMobile(recordReader, studentId, mobile);
  if (mobileRejection) return mobileRejection;
  return { isAccepted: true, change: updateRecord('students', student, { leftAt: null, mobile }) };
}

export const rejoinStudent = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend(returningStudentShape),
  async applyMutation(recordReader, input, mutationContext) {
    const reinstated = await reinstateStudent(recordReader, input);
    if (!reinstated.isAccepted) return reinstated;
    const enrolled = await enrolStudent(recordReader, input, mutationContext, {
      studentId: input.studentId,
      isFirstAdmission: false,
    });
    if (!enrolled.isAccepted) return enrolled;
    return acceptChanges([reinstated.change, ...enrolled.changes], enrolled.details);
  },
});

/** A rejoin for days that were billed before the student left: a membership with no invoice. */
export const resumeMembership = defineMutation({
  permission: 'students',
  inputSchema: z.strictObject({ ...returningStudentShape, membership: newMembershipSchema }),
  async applyMutation(recordReader, input, { today }) {
    const { studentId } = input;
    const reinstated = await reinstateStudent(recordReader, input);
    if (!reinstated.isAccepted) return reinstated;

    const [memberships, invoices, payments] = await Promise.all([
      recordReader.listStudentRecords('memberships', studentId),
      recordReader.listStudentRecords('invoices', studentId),
      recordReader.listStudentRecords('payments', studentId),
    ]);
    const membership = buildMembership(input.membership, studentId);
    const paidPeriod = findResumablePeriod(memberships, invoices, payments, today);
    if (
      !paidPeriod ||
      membership.startDate < paidPeriod.startDate ||
      membership.endDate > paidPeriod.endDate
    ) {
      return rejectWith({ code: 'noPaidDays' });
    }
    // The days were sold on this plan, so they can be resumed after it is archived.
    const samePlanMembership = memberships.find(({ planId }) => planId === membership.planId);
    const checked = await checkMembership(recordReader, membership, samePlanMembership ?? null);
    if (!checked.isAccepted) return checked;
    return acceptChanges([reinstated.change, createRecord('memberships', membership)], {
      studentId,
    });
  },
});

export const editMembership = defineMutation({
  permission: 'students',
  inputSchema: z.strictObject({
    membershipId: idSchema,
    changes: createChangesSchema(membershipFieldsSchema),
    /** The invoice's amount before discount, present only when the user changed it. */
    invoiceAmountPaise: amountPaiseSchema.optional(),
  }),
  async applyMutation(recordReader, input, { member, today }) {
    const { invoiceAmountPaise } = input;
    if (invoiceAmountPaise !== undefined && !hasAccess(member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const previous = await recordReader.getRecord('memberships', input.membershipId);
    if (!previous) return rejectAsNotFound('memberships');
    if (!isUnreleased(previous)) return rejectWith({ code: 'membershipReleased' });

    const membership = applyMembershipEdit(previous, input.changes, today);
    const checked = await checkMembership(recordReader, membership, previous);
    if (!checked.isAccepted) return checked;

    const { studentId, startDate, endDate } = membership;
    const changes: RecordChange[] = [updateRecord('memberships', membership)];
    const invoices = await recordReader.listStudentRecords('invoices', studentId);
    const invoice = invoices.find(({ membershipId }) => membershipId === membership.id);
    if (!invoice) {
      if (invoiceAmountPaise !== undefined) return rejectAsNotFound('invoices');
      return acceptChanges(changes, { studentId });
    }

    const edited: Invoice = {
      ...invoice,
      startDate,
      endDate,
      amountPaise: invoiceAmountPaise ?? invoice.amountPaise,
    };
    if (calculateInvoiceTotal(edited) < 0) return rejectWith({ code: 'discountAboveAmount' });
    const details: ActivityDetails = {
      studentId,
      invoiceId: invoice.id,
      previousAmountPaise: calculateInvoiceTotal(invoice),
      amountPaise: calculateInvoiceTotal(edited),
    };
    return acceptChanges([...changes, updateRecord('invoices', edited)], details);
  },
});
