import type { z } from 'zod';

import { idSchema } from '../common/fieldSchemas';
import { addEnquiryAdmission } from '../enquiries/admission';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { studentFieldsSchema, type Student } from '../students/records';
import { rejectStudentChange } from '../students/studentChanges';
import { enrolmentSchema, enrolStudent, type Enrolment, type EnrolmentOptions } from './enrolment';
import { checkMobile } from './membershipChecks';
import { checkAgreedPrice, getAgreedPriceFields } from './pricing/agreedPrice';

export const newStudentSchema = studentFieldsSchema.extend({ id: idSchema });

export function createStudent(
  fields: z.infer<typeof newStudentSchema> & Pick<Student, 'agreedPrice'>,
  dates: Pick<Student, 'joinedOn' | 'leftAt'>,
  isErased = false,
): RecordChange {
  return createRecord('students', { isErased, lastReminder: null, ...fields, ...dates });
}

export const admitStudent = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend({
    student: newStudentSchema,
    enquiryId: idSchema.optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { student, membership, enquiryId } = input;
    const [mobileRejection, enrolled] = await Promise.all([
      checkMobile(recordReader, student.id, student.mobile),
      enrolStudent(recordReader, input, mutationContext, {
        studentId: student.id,
        isFirstAdmission: true,
      }),
    ]);
    if (mobileRejection) return mobileRejection;
    if (!enrolled.isAccepted) return enrolled;
    const studentChange = createStudent(
      { ...student, ...getAgreedPriceFields(input) },
      { joinedOn: membership.startDate, leftAt: null },
    );
    const admission = acceptChanges([studentChange, ...enrolled.changes], enrolled.details);
    const admitted = { studentId: student.id, mobile: student.mobile, enquiryId };
    return addEnquiryAdmission(recordReader, admission, admitted, mutationContext);
  },
});

export async function applyRenewal(
  recordReader: RecordReader,
  input: Enrolment & { studentId: string },
  mutationContext: MutationContext,
  options: Omit<EnrolmentOptions, 'studentId' | 'isFirstAdmission'> = {},
): Promise<MutationOutcome> {
  const student = await recordReader.getRecord('students', input.studentId);
  if (!student) return rejectAsNotFound('students');
  if (student.leftAt !== null) return rejectStudentChange('studentLeft', student);
  const enrolled = await enrolStudent(recordReader, input, mutationContext, {
    ...options,
    studentId: student.id,
    isFirstAdmission: false,
  });
  if (!enrolled.isAccepted || !input.agreedPrice) return enrolled;
  const studentChange = updateRecord('students', student, getAgreedPriceFields(input));
  return (
    checkAgreedPrice(student, input) ??
    acceptChanges([studentChange, ...enrolled.changes], enrolled.details)
  );
}

export const renewMembership = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend({ studentId: idSchema }),
  applyMutation: applyRenewal,
});
