import { z } from 'zod';

/** Each code has its text in the `validation` catalogue. */
const VALIDATION_CODES = [
  'invalid',
  'tooLong',
  'outOfRange',
  'listedTwice',
  'nameRequired',
  'titleRequired',
  'messageRequired',
  'seatLabelRequired',
  'categoryRequired',
  'reasonRequired',
  'timeRequired',
  'dateRequired',
  'dateOutOfRange',
  'email',
  'mobile',
  'optionalMobile',
  'idLastFour',
  'countryCode',
  'upiId',
  'amountFormat',
  'amountNegative',
  'amountZero',
  'amountTooLarge',
  'handoverAboveCount',
  'sameStudent',
] as const;

const validationIssueSchema = z.object({
  code: z.enum(VALIDATION_CODES),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  maximumPaise: z.number().optional(),
});

export type ValidationIssue = z.infer<typeof validationIssueSchema>;
export type ValidationCode = ValidationIssue['code'];

/** The message of a zod check. zod and react-hook-form carry only a string, so it is JSON. */
export function encodeIssue(code: ValidationCode, values?: Omit<ValidationIssue, 'code'>): string {
  return JSON.stringify({ code, ...values });
}

/** Returns `null` for a message that `encodeIssue` did not write. */
export function decodeIssue(message: string): ValidationIssue | null {
  if (!/^\{"code":"\w+"(,"\w+":-?\d+)*\}$/.test(message)) return null;
  return validationIssueSchema.safeParse(JSON.parse(message)).data ?? null;
}
