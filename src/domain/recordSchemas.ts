import { z } from 'zod';

import {
  addressSchema,
  amountPaiseSchema,
  createCountSchema,
  createLineSchema,
  createParagraphSchema,
  dateSchema,
  idSchema,
  mobileSchema,
  nameSchema,
  noteSchema,
  optionalMobileSchema,
  positiveAmountPaiseSchema,
  timeSchema,
} from './fieldSchemas';
import { LIMITS } from './limits';
import { normalizeSpaces } from './text';

// The fields of each record that a user enters. Forms, the queue and the server share them.

export const PAYMENT_MODES = ['cash', 'upi', 'card', 'bank', 'other'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const EXPENSE_CATEGORIES = [
  'rent',
  'electricity',
  'internet',
  'salary',
  'maintenance',
  'supplies',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const TEMPLATE_PURPOSES = [
  'welcome',
  'feeDue',
  'expiring',
  'expired',
  'paymentReceived',
  'other',
] as const;
export type TemplatePurpose = (typeof TEMPLATE_PURPOSES)[number];

export const libraryProfileSchema = z.strictObject({
  name: nameSchema,
  address: addressSchema,
  expiringDays: createCountSchema(0, LIMITS.expiringDays),
  countryCode: z
    .string()
    .overwrite((text) => `+${text.replace(/\s/g, '').replace(/^(\+|00)/, '')}`)
    .regex(/^\+[1-9]\d{0,2}$/, 'Enter a country code, such as +91.'),
  upiId: z
    .string()
    .overwrite((text) => normalizeSpaces(text).replaceAll(' ', ''))
    .regex(/^([\w.-]{2,64}@[a-z][a-z\d.]{1,32})?$/i, 'Enter a UPI ID, such as name@bank.'),
});

export const shiftFieldsSchema = z.strictObject({
  name: nameSchema,
  startTime: timeSchema,
  endTime: timeSchema,
});

export const seatLabelSchema = createLineSchema(LIMITS.seatLabelLength, 'Enter a seat label.');

export const planFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(['full_day', 'shift']),
  unitCount: createCountSchema(1, LIMITS.durationDays),
  durationUnit: z.enum(['day', 'month']),
  /** The price of a `full_day` plan. */
  pricePaise: amountPaiseSchema,
  /** The prices of a `shift` plan, by shift id. */
  shiftPricesPaise: z.record(idSchema, amountPaiseSchema),
  registrationFeePaise: amountPaiseSchema,
});

export const templateFieldsSchema = z.strictObject({
  title: createLineSchema(LIMITS.nameLength, 'Enter a title.'),
  body: createParagraphSchema(LIMITS.templateLength).min(1, 'Write the message.'),
  purpose: z.enum(TEMPLATE_PURPOSES),
});

export const studentFieldsSchema = z.strictObject({
  name: nameSchema,
  mobile: mobileSchema,
  altMobile: optionalMobileSchema,
  address: addressSchema,
  photoPath: z
    .string()
    .regex(/^photos\/[\da-f-]{36}\.jpg$/)
    .nullable(),
});

export const membershipFieldsSchema = z.strictObject({
  planId: idSchema,
  seatId: idSchema,
  /** `null` holds the seat for the full day. */
  shiftId: idSchema.nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const paymentFieldsSchema = z.strictObject({
  amountPaise: positiveAmountPaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  paidOn: dateSchema,
  note: noteSchema,
});

export const voidReasonSchema = noteSchema.min(1, 'Say why this entry is wrong.');

export const expenseFieldsSchema = z.strictObject({
  date: dateSchema,
  category: z.enum(EXPENSE_CATEGORIES, 'Choose a category.'),
  amountPaise: positiveAmountPaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  note: noteSchema,
});

export type LibraryProfile = z.infer<typeof libraryProfileSchema>;
export type ShiftFields = z.infer<typeof shiftFieldsSchema>;
export type PlanFields = z.infer<typeof planFieldsSchema>;
export type TemplateFields = z.infer<typeof templateFieldsSchema>;
export type StudentFields = z.infer<typeof studentFieldsSchema>;
export type MembershipFields = z.infer<typeof membershipFieldsSchema>;
export type PaymentFields = z.infer<typeof paymentFieldsSchema>;
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;
