import { z } from 'zod';

import { LIMITS } from './limits';
import { parseMobile } from './mobile';
import { parseAmountPaise } from './money';
import { normalizeDigits, normalizeSpaces, removeLoneSurrogates } from './text';
import { encodeIssue, type ValidationCode } from './validationIssues';

const AMOUNT_LIMIT = { maximumPaise: LIMITS.amountPaise };

export function createLineSchema(maxLength: number, requiredCode: ValidationCode) {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .overwrite(normalizeSpaces)
    .min(1, encodeIssue(requiredCode))
    .max(maxLength, encodeIssue('tooLong', { maximum: maxLength }));
}

export function createParagraphSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .trim()
    .max(maxLength, encodeIssue('tooLong', { maximum: maxLength }));
}

export const idSchema = z.guid();
export const nameSchema = createLineSchema(LIMITS.nameLength, 'nameRequired');
export const addressSchema = createParagraphSchema(LIMITS.addressLength);
export const noteSchema = createParagraphSchema(LIMITS.noteLength);
export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, encodeIssue('timeRequired'));

export const dateSchema = z.iso
  .date(encodeIssue('dateRequired'))
  .refine((date) => date.startsWith('20'), encodeIssue('dateOutOfRange'));

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeSpaces(text).replace(/ /g, '').toLowerCase())
  .max(254, encodeIssue('tooLong', { maximum: 254 }))
  .pipe(z.email(encodeIssue('email')));

const mobileTextSchema = z.string().overwrite((text) => parseMobile(text) ?? normalizeSpaces(text));

export const mobileSchema = mobileTextSchema.regex(/^[1-9]\d{9}$/, encodeIssue('mobile'));

export const optionalMobileSchema = mobileTextSchema.regex(
  /^([1-9]\d{9})?$/,
  encodeIssue('optionalMobile'),
);

export const amountPaiseSchema = z
  .int()
  .min(0, encodeIssue('amountNegative'))
  .max(LIMITS.amountPaise, encodeIssue('amountTooLarge', AMOUNT_LIMIT));

export const positiveAmountPaiseSchema = amountPaiseSchema.min(1, encodeIssue('amountZero'));

/** Reads an amount field as paise, and an empty field as 0. */
export const amountTextSchema = z.string().transform((text, context) => {
  const amountPaise = text.trim() === '' ? 0 : parseAmountPaise(text);
  if (amountPaise !== null) return amountPaise;
  context.addIssue(encodeIssue('amountFormat', AMOUNT_LIMIT));
  return z.NEVER;
});

export const positiveAmountTextSchema = amountTextSchema.pipe(positiveAmountPaiseSchema);

export function createCountSchema(minimum: number, maximum: number) {
  const message = encodeIssue('outOfRange', { minimum, maximum });
  return z.int(message).min(minimum, message).max(maximum, message);
}

/** Reads a whole-number field, and checks it with `countSchema`. */
export function createCountTextSchema(countSchema: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text) => {
      const digits = normalizeDigits(normalizeSpaces(text)).replace(/,/g, '');
      return /^\d+$/.test(digits) ? Number(digits) : NaN;
    })
    .pipe(countSchema);
}

/** The `changes` of an edit. A key whose value is `undefined` is dropped, as JSON drops it. */
export function createChangesSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape, z.core.$strict>,
) {
  return fieldsSchema.partial().overwrite((changes) => {
    const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
    return Object.fromEntries(definedEntries) as typeof changes;
  });
}
