import { z } from 'zod';

import { idSchema } from '../common/fieldSchemas';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound } from '../mutations/rejections';
import { CONTACT_KINDS } from './records';

export const recordReminder = defineMutation({
  permission: ['students', 'fees'],
  inputSchema: z.strictObject({ studentId: idSchema, kind: z.enum(CONTACT_KINDS).optional() }),
  async applyMutation(
    recordReader,
    { studentId, kind = 'reminder' },
    { member, today, createdAtMs },
  ) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    // A reminder that syncs late must not replace a later one from another phone.
    if (student.lastReminder && student.lastReminder.openedAtMs > createdAtMs)
      return acceptChanges([], { studentId });
    const lastReminder = {
      kind,
      openedOn: today,
      openedAtMs: createdAtMs,
      openedBy: member.userId,
    };
    return acceptChanges([updateRecord('students', student, { lastReminder })], { studentId });
  },
});
