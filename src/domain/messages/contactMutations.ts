import { z } from 'zod';

import { idSchema } from '../common/fieldSchemas';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound } from '../mutations/rejections';

export const recordReminder = defineMutation({
  permission: ['students', 'fees'],
  inputSchema: z.strictObject({ studentId: idSchema }),
  async applyMutation(recordReader, { studentId }, { member, today, createdAtMs }) {
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    // A reminder that syncs late must not replace a later one from another phone.
    if (student.lastReminder && student.lastReminder.openedAtMs > createdAtMs)
      return acceptChanges([], { studentId });
    const lastReminder = { openedOn: today, openedAtMs: createdAtMs, openedBy: member.userId };
    return acceptChanges([updateRecord('students', student, { lastReminder })], { studentId });
  },
});
