import { z } from 'zod';

import {
  billingEntriesSchema,
  findMobileHolder,
  getOptionalDetails,
  ID_TYPES,
  membershipChoicesSchema,
  studentFieldsSchema,
  type LibraryView,
  type LocalDate,
} from '../../domain';
import { describeRejection } from '../../i18n';

/** A student's fields as typed, before validation. */
const studentEntriesSchema = z.object({
  name: z.string(),
  mobile: z.string(),
  altMobile: z.string(),
  address: z.string(),
  photoPath: z.string().nullable(),
  guardianName: z.string().optional(),
  guardianMobile: z.string().optional(),
  exam: z.string().optional(),
  notes: z.string().optional(),
  idType: z.enum(ID_TYPES).nullable().optional(),
  idLastFour: z.string().optional(),
});

export const studentValuesSchema = z.object({ student: studentEntriesSchema });

/** `membership` and `billing` depend on each other, so their drafts validate them. */
export const enrolmentValuesSchema = z.object({
  student: studentEntriesSchema.optional(),
  membership: membershipChoicesSchema,
  billing: billingEntriesSchema,
});

export type StudentValues = z.infer<typeof studentValuesSchema>;
export type EnrolmentValues = z.infer<typeof enrolmentValuesSchema>;

/** A student who stays marked as left may share a mobile number. */
export function createStudentSchema(
  view: LibraryView,
  today: LocalDate,
  { studentId, isLeft = false }: { studentId: string; isLeft?: boolean },
) {
  const mobile = studentFieldsSchema.shape.mobile.superRefine((parsedMobile, context) => {
    const holder = findMobileHolder(view, parsedMobile, studentId);
    if (isLeft || holder?.leftAt !== null) return;
    context.addIssue(
      describeRejection({ code: 'duplicateMobile', studentId: holder.id }, view, today),
    );
  });
  return studentFieldsSchema.extend({ mobile });
}

export function getStudentEntries(student: StudentValues['student']) {
  const { name, mobile, altMobile, address, photoPath } = student;
  return { name, mobile, altMobile, address, photoPath, ...getOptionalDetails(student) };
}
