import type { z } from 'zod';

import { createChangesSchema, dateSchema } from '../common/fieldSchemas';
import { getAttribution } from '../mutations/attribution';
import type { MutationContext } from '../mutations/definition';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import { EMPTY_DETAILS } from './optionalDetails';
import { studentFieldsSchema, type Student, type StudentChange } from './records';

/** The values that the user saw in the fields that an entry overwrites or relies on. */
export const expectedStudentSchema = createChangesSchema(
  studentFieldsSchema.extend({ leftAt: dateSchema.nullable() }),
);

export type ExpectedStudent = z.infer<typeof expectedStudentSchema>;

/** Every change that an entry can conflict with goes through here, so that it can be named. */
export function changeStudent(
  student: Student,
  changes: Partial<Student>,
  action: StudentChange['action'],
  mutationContext: MutationContext,
): Student {
  return { ...student, ...changes, lastChange: { action, ...getAttribution(mutationContext) } };
}

export function rejectStudentChange(
  code: 'studentChanged' | 'studentLeft' | 'studentNotLeft',
  { lastChange }: Student,
): Rejected {
  return rejectWith({ code, ...(lastChange && { change: lastChange }) });
}

/** The stored values of the fields that `changes` overwrites. */
export function getExpectedStudent(student: Student, changes: ExpectedStudent): ExpectedStudent {
  const entries = Object.entries({ ...EMPTY_DETAILS, ...student });
  return Object.fromEntries(entries.filter(([fieldName]) => fieldName in changes));
}

/** An entry of release 1.0 has no `expectedStudent`, and is not checked. */
export function checkExpectedStudent(
  student: Student,
  expectedStudent?: ExpectedStudent,
  changes?: ExpectedStudent,
): Rejected | null {
  const current = { ...EMPTY_DETAILS, ...student };
  const isChanged = findOverwrittenField(current, expectedStudent, changes) !== undefined;
  return isChanged ? rejectStudentChange('studentChanged', student) : null;
}
