import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { createLineSchema, createParagraphSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { encodeIssue } from '../common/validationIssues';
import type { BaseRecord } from '../records';

export const TEMPLATE_PURPOSES = [
  'welcome',
  'feeDue',
  'expiring',
  'expired',
  'paymentReceived',
  'other',
] as const;

export type TemplatePurpose = (typeof TEMPLATE_PURPOSES)[number];

export const templateFieldsSchema = z.strictObject({
  title: createLineSchema(LIMITS.nameLength, 'titleRequired'),
  body: createParagraphSchema(LIMITS.templateLength).min(1, encodeIssue('messageRequired')),
  purpose: z.enum(TEMPLATE_PURPOSES),
});

export type TemplateFields = z.infer<typeof templateFieldsSchema>;

export interface Template extends BaseRecord, TemplateFields {
  /** Absent until the template is edited. */
  editedBy?: string;
}

/** `reminder` is a template, and `message` a chat that the user writes. */
export const CONTACT_KINDS = ['reminder', 'message', 'call'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** Records that WhatsApp or the dialer was opened, not that the student was reached. */
export interface Reminder {
  /** Absent means `reminder`. */
  kind?: ContactKind;
  openedOn: LocalDate;
  openedAtMs: number;
  openedBy: string;
}
