import { z } from 'zod';

import { LIMITS } from './limits';
import { parseMobile } from './mobile';
import { formatRupees, parseAmountPaise } from './money';
import { formatInteger, normalizeDigits, normalizeSpaces, removeLoneSurrogates } from './text';

// Forms show these messages under the field, so they are in the user's words.

const AMOUNT_LIMIT_TEXT = formatRupees(LIMITS.amountPaise);

function getLengthMessage(maxLength: number): string {
  return `Use ${formatInteger(maxLength)} characters or fewer.`;
}

export function createLineSchema(maxLength: number, requiredMessage: string) {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .overwrite(normalizeSpaces)
    .min(1, requiredMessage)
    .max(maxLength, getLengthMessage(maxLength));
}

export function createParagraphSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .trim()
    .max(maxLength, getLengthMessage(maxLength));
}

export const idSchema = z.guid();
export const nameSchema = createLineSchema(LIMITS.nameLength, 'Enter a name.');
export const addressSchema = createParagraphSchema(LIMITS.addressLength);
export const noteSchema = createParagraphSchema(LIMITS.noteLength);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const dateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date.startsWith('20'), 'Choose a date from 2000 to 2099.');

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeSpaces(text).replace(/ /g, '').toLowerCase())
  .max(254, getLengthMessage(254))
  .pipe(z.email('Enter an email address, such as name@example.com.'));

const mobileTextSchema = z.string().overwrite((text) => parseMobile(text) ?? normalizeSpaces(text));

export const mobileSchema = mobileTextSchema.regex(
  /^[1-9]\d{9}$/,
  'Enter a 10-digit mobile number.',
);

export const optionalMobileSchema = mobileTextSchema.regex(
  /^([1-9]\d{9})?$/,
  'Enter a 10-digit mobile number, or leave this empty.',
);

export const amountPaiseSchema = z
  .int()
  .min(0, 'An amount cannot be below ₹0.')
  .max(LIMITS.amountPaise, `An amount cannot be above ${AMOUNT_LIMIT_TEXT}.`);

export const positiveAmountPaiseSchema = amountPaiseSchema.min(1, 'Enter an amount above ₹0.');

/** Reads an amount field as paise, and an empty field as 0. */
export const amountTextSchema = z.string().transform((text, context) => {
  const amountPaise = text.trim() === '' ? 0 : parseAmountPaise(text);
  if (amountPaise !== null) return amountPaise;
  context.addIssue(`Enter an amount up to ${AMOUNT_LIMIT_TEXT}, such as 800 or 1,200.50.`);
  return z.NEVER;
});

export const positiveAmountTextSchema = amountTextSchema.pipe(positiveAmountPaiseSchema);

export function createCountSchema(minimum: number, maximum: number) {
  const message = `Enter a number from ${minimum} to ${formatInteger(maximum)}.`;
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
