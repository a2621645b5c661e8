import { z } from 'zod';

import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import { templateFieldsSchema } from './records';

export const addTemplate = defineMutation({
  permission: 'templates',
  inputSchema: templateFieldsSchema.extend({ id: idSchema }),
  async applyMutation(recordReader, template) {
    const templates = await recordReader.listAll('templates');
    if (templates.length >= LIMITS.templateCount)
      return rejectWith({ code: 'limitReached', limitName: 'templateCount' });
    return acceptChanges([createRecord('templates', template)], { recordId: template.id });
  },
});

export const editTemplate = defineMutation({
  permission: 'templates',
  inputSchema: z.strictObject({
    templateId: idSchema,
    changes: createChangesSchema(templateFieldsSchema),
    /** The values that the user saw in the changed fields. */
    expectedTemplate: createChangesSchema(templateFieldsSchema).optional(),
  }),
  async applyMutation(recordReader, { templateId, changes, expectedTemplate }, { member }) {
    const template = await recordReader.getRecord('templates', templateId);
    if (!template) return rejectAsNotFound('templates');
    if (findOverwrittenField(template, expectedTemplate, changes))
      return rejectWith({ code: 'templateChanged', userId: template.editedBy ?? null });
    return acceptChanges(
      [updateRecord('templates', template, { ...changes, editedBy: member.userId })],
      { recordId: templateId },
    );
  },
});

export const deleteTemplate = defineMutation({
  permission: 'templates',
  inputSchema: z.strictObject({ templateId: idSchema }),
  async applyMutation(recordReader, { templateId }) {
    if (!(await recordReader.getRecord('templates', templateId)))
      return rejectAsNotFound('templates');
    return acceptChanges([deleteRecord('templates', templateId)], { recordId: templateId });
  },
});
